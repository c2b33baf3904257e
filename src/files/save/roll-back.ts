import { hasCode } from "~/errors/app-error";
import { baseName, joinPath, parentPath } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, Sftp } from "~/ssh/sftp";
import type { FileAtRisk, StagingRecord } from "~/store/staging-records";
import { both, ifMissing, ifRefused, isAllowed } from "../refusals";
import { type SavePaths, undoOverwrite } from "./in-place";

/** A renamed folder is looked for among this many of its neighbours, the most recently changed first. */
const MOST_NEIGHBOURS = 200;
/** Where files cannot be removed, every spare one of a folder is renamed to this. */
const SPARE_NAME = ".whelk-empty";

/**
 * Makes a file whole after a save that stopped at an unknown step: old again, or new if the last step did take
 * effect. It can itself be cut off and run again, and it never writes over what somebody else has put there since.
 */
export function rollBack(
  sftp: Sftp,
  { temporary, backup }: StagingRecord,
  atRisk: FileAtRisk,
): Promise<"whole" | "superseded"> {
  const paths = { target: atRisk.target, temporary, backup };
  return atRisk.how === "movedAside" ? moveBack(sftp, paths) : undoOverwrite(sftp, paths, atRisk);
}

async function moveBack(sftp: Sftp, { target, temporary, backup }: SavePaths): Promise<"whole" | "superseded"> {
  const [aside, unused] = await Promise.all([backup, temporary].map((path) => sftp.lstat(path).catch(ifMissing)));
  try {
    if (aside) await sftp.rename(backup, target);
    return "whole";
  } catch (error) {
    if (!hasCode(error, "alreadyExists")) throw error;
    return unused ? "superseded" : "whole";
  }
}

/** Resolves with whether either file was there. A refusal is passed over, since it would only come again. */
export async function removeStagedFiles(sftp: Sftp, { temporary, backup }: StagingRecord): Promise<boolean> {
  const removed = await both(isAllowed(removeOrEmpty(sftp, temporary)), isAllowed(removeOrEmpty(sftp, backup)));
  return removed.includes(true);
}

async function removeOrEmpty(sftp: Sftp, path: RemotePath): Promise<void> {
  try {
    await sftp.removeFile(path);
  } catch (error) {
    if (!hasCode(error, "permissionDenied") || !sftp.canReplace) throw error;
    // A file that was moved aside may have other names, so an empty file takes its place, and it is not cut.
    const spare = joinPath(parentPath(path), SPARE_NAME);
    await sftp.replace(path, spare);
    await sftp.writeFile(path, new Uint8Array(), "create");
    await sftp.replace(path, spare);
  }
}

/**
 * Resolves with the record as it is now, or with undefined if neither of its files exists. They move when a folder
 * above them is renamed or moved, by Whelk or anybody else, and `search` says when to look for that folder's new name.
 */
export async function findStagedFiles(
  sftp: Sftp,
  record: StagingRecord,
  search: "always" | "ifFolderMissing" | "never",
): Promise<StagingRecord | undefined> {
  const exists = async (path: RemotePath): Promise<boolean> => Boolean(await sftp.lstat(path).catch(ifMissing));
  const hasFiles = async ({ temporary, backup }: StagingRecord): Promise<boolean> =>
    (await both(exists(temporary), exists(backup))).includes(true);
  if (await hasFiles(record)) return record;
  if (search === "never") return undefined;

  for (let folder = parentPath(record.temporary); folder !== parentPath(folder); folder = parentPath(folder)) {
    if (search === "ifFolderMissing" && (await exists(folder))) break;
    const guesses = (await likelyNewPaths(sftp, folder)).map((path) => withFolderRenamed(record, folder, path));
    const hits = await Promise.all(guesses.map((guess) => hasFiles(guess).catch(ifRefused)));
    if (hits.includes(true)) return guesses[hits.indexOf(true)];
  }
  return undefined;
}

/** A folder may have been renamed, moved into a neighbour or its parent's neighbour, or moved up. */
async function likelyNewPaths(sftp: Sftp, folder: RemotePath): Promise<RemotePath[]> {
  const parent = parentPath(folder);
  const [neighbours, parentNeighbours] = await both(neighboursOf(sftp, folder), neighboursOf(sftp, parent));
  const newParents = [...neighbours, ...parentNeighbours, parentPath(parent)];
  return [...neighbours, ...newParents.map((path) => joinPath(path, baseName(folder)))];
}

async function neighboursOf(sftp: Sftp, folder: RemotePath): Promise<RemotePath[]> {
  const parent = parentPath(folder);
  const folders: RemoteEntry[] = [];
  await sftp
    .list(parent, (entries) => entries.forEach((entry) => entry.kind === "directory" && folders.push(entry)))
    .catch(ifRefused);
  folders.sort((a, b) => b.modifiedAt - a.modifiedAt);
  return folders.slice(0, MOST_NEIGHBOURS).map(({ name }) => joinPath(parent, name));
}

function withFolderRenamed(record: StagingRecord, from: RemotePath, to: RemotePath): StagingRecord {
  const moved = (path: RemotePath): RemotePath => (path.startsWith(`${from}/`) ? to + path.slice(from.length) : path);
  const atRisk = record.atRisk && { ...record.atRisk, target: moved(record.atRisk.target) };
  return { ...record, temporary: moved(record.temporary), backup: moved(record.backup), atRisk };
}
