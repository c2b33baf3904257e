import { hasCode } from "~/errors/app-error";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, Sftp } from "~/ssh/sftp";
import type { FileAtRisk, StagingRecord } from "~/store/staging-records";
import { both, ifMissing, ifRefused } from "../refusals";
import { type SavePaths, undoOverwrite } from "./in-place";

/** A renamed folder is looked for among this many of its neighbours, the most recently changed first. */
const MOST_NEIGHBOURS = 200;

/**
 * Makes a file whole after a save that stopped at an unknown step: old again, or new if the last step did take
 * effect. It can itself be cut off and run again, and it never writes over what somebody else has put there since.
 */
export function rollBack(
  sftp: Sftp,
  { temporary, backup }: StagingRecord,
  { target, how, mode }: FileAtRisk,
): Promise<"whole" | "superseded"> {
  const paths = { target, temporary, backup };
  return how === "movedAside" ? moveBack(sftp, paths) : undoOverwrite(sftp, paths, mode);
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

/** A refusal is passed over, since it would only come again. */
export async function removeStagedFiles(sftp: Sftp, { temporary, backup }: StagingRecord): Promise<void> {
  await both(sftp.removeFile(temporary).catch(ifRefused), sftp.removeFile(backup).catch(ifRefused));
}

/**
 * Resolves with the record as it is now, or with undefined if neither of its files exists. They move when a folder
 * above them is renamed, by Whelk or anybody else, and `search` says when to look for that folder's new name.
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
    const guesses = (await neighboursOf(sftp, folder)).map((neighbour) => withFolderRenamed(record, folder, neighbour));
    const hits = await Promise.all(guesses.map((guess) => hasFiles(guess).catch(ifRefused)));
    if (hits.includes(true)) return guesses[hits.indexOf(true)];
  }
  return undefined;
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
