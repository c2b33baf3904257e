// A save's files move when a folder above them is renamed or moved, by Whelk or by anybody else. This file finds them.
import pLimit from "p-limit";
import { baseName, joinPath, parentPath } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, Sftp } from "~/ssh/sftp";
import type { StagingRecord } from "~/store/staging-records";
import { both, ifMissing, ifRefused } from "../refusals";

/** This many folders inside any one are looked at, the most recently changed first. */
const MOST_SUBFOLDERS = 200;
/** A wide search goes this far up from the missing folder and this far down again, and lists this many folders in all. */
const MOST_HEIGHT = 3;
const MOST_DEPTH = 5;
const MOST_LISTINGS = 300;
const LISTINGS_AT_ONCE = 64;
const KERNEL_FOLDERS = ["/proc", "/sys", "/dev"];

/** The uploads of a batch lose their folder together, and share the search for it that is under way. */
const wideSearches = new WeakMap<Sftp, Map<RemotePath, Promise<RemotePath | undefined>>>();

/** This resolves with the one of `paths` that a moved folder now has. */
type PickNewPath = (paths: readonly RemotePath[]) => Promise<RemotePath | undefined>;

/** Resolves with the record as it is now, or with undefined if neither file is found. `search` says when to look elsewhere. */
export async function findStagedFiles(
  sftp: Sftp,
  record: StagingRecord,
  search: "always" | "ifFolderMissing" | "never",
): Promise<StagingRecord | undefined> {
  const exists = async (path: RemotePath): Promise<boolean> => Boolean(await sftp.lstat(path).catch(ifMissing));
  const hasFiles = async ({ temporary, backup }: StagingRecord): Promise<boolean> =>
    (await both(exists(temporary), exists(backup))).includes(true);
  const pickFor =
    (folder: RemotePath): PickNewPath =>
    async (paths) => {
      const hits = paths.map((path) => hasFiles(withFolderRenamed(record, folder, path)).catch(ifRefused));
      return paths[(await Promise.all(hits)).indexOf(true)];
    };
  if (await hasFiles(record)) return record;
  if (search === "never") return undefined;

  let highestMissing: RemotePath | undefined;
  for (let folder = parentPath(record.temporary); folder !== parentPath(folder); folder = parentPath(folder)) {
    if (!(await exists(folder))) highestMissing = folder;
    // A folder that exists may have been moved and then made anew.
    else if (highestMissing || search === "ifFolderMissing") break;
    const near = await pickFor(folder)(await likelyNewPaths(sftp, folder));
    if (near) return withFolderRenamed(record, folder, near);
  }
  if (!highestMissing) return undefined;
  const far = await searchWidelyOnce(sftp, highestMissing, pickFor(highestMissing));
  return far === undefined ? undefined : withFolderRenamed(record, highestMissing, far);
}

/** A folder is most often renamed, moved into a neighbour or its parent's neighbour, or moved up. */
async function likelyNewPaths(sftp: Sftp, folder: RemotePath): Promise<RemotePath[]> {
  const [parent, grandparent] = [parentPath(folder), parentPath(parentPath(folder))];
  const [neighbours, parentNeighbours] = await both(subfoldersOf(sftp, parent), subfoldersOf(sftp, grandparent));
  const newParents = [...neighbours, ...parentNeighbours, grandparent];
  return [...neighbours, ...newParents.map((path) => joinPath(path, baseName(folder)))];
}

function searchWidelyOnce(sftp: Sftp, missing: RemotePath, pick: PickNewPath): Promise<RemotePath | undefined> {
  const underWay = wideSearches.get(sftp) ?? new Map<RemotePath, Promise<RemotePath | undefined>>();
  const search = underWay.get(missing) ?? searchWidely(sftp, missing, pick).finally(() => underWay.delete(missing));
  wideSearches.set(sftp, underWay.set(missing, search));
  return search;
}

/** Walks down from the folders above `missing`, the nearest first. */
async function searchWidely(sftp: Sftp, missing: RemotePath, pick: PickNewPath): Promise<RemotePath | undefined> {
  let listingsLeft = MOST_LISTINGS;
  for (let searched = missing, height = 0; height < MOST_HEIGHT && searched !== parentPath(searched); height++) {
    let level = [parentPath(searched)];
    for (let depth = 0; depth < MOST_DEPTH; depth++) {
      const listed = level.slice(0, listingsLeft);
      listingsLeft -= listed.length;
      const below = await pLimit(LISTINGS_AT_ONCE).map(listed, (folder) => subfoldersOf(sftp, folder));
      level = below.flat().filter((path) => path !== searched && !KERNEL_FOLDERS.includes(path));
      const found = await pick(level.slice(0, MOST_LISTINGS));
      if (found) return found;
    }
    searched = parentPath(searched);
  }
  return undefined;
}

async function subfoldersOf(sftp: Sftp, parent: RemotePath): Promise<RemotePath[]> {
  const folders: RemoteEntry[] = [];
  await sftp
    .list(parent, (entries) => entries.forEach((entry) => entry.kind === "directory" && folders.push(entry)))
    .catch(ifRefused);
  folders.sort((a, b) => b.modifiedAt - a.modifiedAt);
  return folders.slice(0, MOST_SUBFOLDERS).map(({ name }) => joinPath(parent, name));
}

function withFolderRenamed(record: StagingRecord, from: RemotePath, to: RemotePath): StagingRecord {
  const moved = (path: RemotePath): RemotePath => (path.startsWith(`${from}/`) ? to + path.slice(from.length) : path);
  const atRisk = record.atRisk && { ...record.atRisk, target: moved(record.atRisk.target) };
  return { ...record, temporary: moved(record.temporary), backup: moved(record.backup), atRisk };
}
