import pLimit from "p-limit";
import { AppError, hasCode } from "~/errors/app-error";
import { baseName, joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { FileAccess } from "./file-access";
import type { ListedEntry } from "./listing";
import { keepSpecialBits } from "./mode";
import { ifRefused } from "./refusals";
import { followSymlinks } from "./symlinks";

/** This is about a screenful. */
export const LINKS_AT_ONCE = 32;

export interface LinkTarget {
  /** This is the path as it is written in the symlink. */
  path: RemotePath;
  /** This is undefined when the target is missing or out of the user's reach. */
  stat?: RemoteStat;
  broken: boolean;
}

export async function readLinkTarget(access: FileAccess, link: RemotePath): Promise<LinkTarget> {
  const sftp = await access.sftp();
  const reached = sftp.stat(link).then(
    (stat) => ({ stat, broken: false }),
    (error: unknown) => {
      if (!hasCode(error, "notFound", "permissionDenied", "remoteFailure")) throw error;
      return { broken: !hasCode(error, "permissionDenied") };
    },
  );
  const [path, target] = await Promise.all([sftp.readLink(link), reached]);
  return { path, ...target };
}

/** Gives those of `entries` that are regular files or folders, or symlinks to one. */
export async function filesAndFolders(
  access: FileAccess,
  entries: readonly ListedEntry[],
): Promise<{ path: RemotePath; size: number; isFolder: boolean }[]> {
  const contents = await pLimit(LINKS_AT_ONCE).map(entries, async (entry) =>
    entry.kind === "symlink" ? (await readLinkTarget(access, entry.path)).stat : entry,
  );
  return entries.flatMap(({ path }, index) => {
    const content = contents[index];
    if (content?.kind !== "file" && content?.kind !== "directory") return [];
    return { path, size: content.size, isFolder: content.kind === "directory" };
  });
}

/**
 * Finds an absolute path, one under `~`, or one relative to `from`. What `cd` could enter gives that folder. Anything
 * else gives its own folder and name, so that a symlink is never taken for its target.
 */
export async function locate(
  access: FileAccess,
  from: RemotePath,
  typed: RemotePath,
): Promise<{ folder: RemotePath; name?: RemotePath }> {
  const sftp = await access.sftp();
  const path = /^~(\/|$)/.test(typed) ? `.${typed.slice(1)}` : typed.startsWith("/") ? typed : joinPath(from, typed);
  const [, target, realPath, parent] = await Promise.all([
    sftp.lstat(path),
    sftp.stat(path).catch(ifRefused),
    sftp.realPath(path).catch(ifRefused),
    sftp.realPath(parentPath(path)).catch(ifRefused),
  ]);
  if (target?.kind === "directory") return { folder: realPath ?? path };
  return { folder: parent ?? parentPath(path), name: baseName(path) };
}

/** Makes an empty file or folder. It replaces nothing. */
export async function createEntry(access: FileAccess, path: RemotePath, kind: "file" | "directory"): Promise<void> {
  const sftp = await access.sftp();
  await (kind === "file" ? sftp.writeFile(path, new Uint8Array(), "create") : sftp.makeDirectory(path));
  access.folderChanged(parentPath(path));
}

/**
 * Renames within a folder. A file that has the name is replaced if `mayReplace` agrees and the server can do it in one
 * step. Otherwise, and always when either entry is a folder, it rejects with `alreadyExists`. A symlink never replaces
 * what it leads to.
 */
export async function renameEntry(
  access: FileAccess,
  from: RemotePath,
  name: RemotePath,
  mayReplace: () => Promise<boolean | undefined>,
): Promise<void> {
  const sftp = await access.sftp();
  const to = joinPath(parentPath(from), name);
  if (to === from) return;
  try {
    await sftp.rename(from, to);
  } catch (error) {
    if (!hasCode(error, "alreadyExists") || !sftp.canReplace) throw error;
    const both = await Promise.all([sftp.lstat(from), sftp.lstat(to)]);
    if (both.some(({ kind }) => kind === "directory")) throw error;
    if (both[0].kind === "symlink" && (await leadsTo(sftp, from, to))) throw new AppError("symlinkOverTarget");
    if (!(await mayReplace())) throw error;
    // The session may have reconnected while the user was deciding.
    await (await access.sftp()).replace(from, to);
  }
  access.folderChanged(parentPath(from));
}

/** Tells whether following `symlink` passes `path`. Case is ignored, as the file system may ignore it. */
export async function leadsTo(sftp: Sftp, symlink: RemotePath, path: RemotePath): Promise<boolean> {
  const resolve = async (name: RemotePath): Promise<RemotePath | undefined> => {
    const folder = await sftp.realPath(parentPath(name)).catch(ifRefused);
    return folder && joinPath(folder, baseName(name)).toLowerCase();
  };
  const chain = (await followSymlinks(sftp, symlink).catch(ifRefused)) ?? [];
  const [wanted, ...passed] = await Promise.all([path, ...chain.slice(1).map((found) => found.path)].map(resolve));
  return passed.includes(wanted);
}

/** Changes the mode of an entry, or of a symlink's target, from the one that was `shown` to the user. */
export async function changeMode(access: FileAccess, path: RemotePath, shown: number, wanted: number): Promise<void> {
  const sftp = await access.sftp();
  const { mode } = await sftp.stat(path);
  const newMode = keepSpecialBits(wanted, shown, mode);
  await sftp.chmod(path, newMode);
  access.folderChanged(parentPath(path));
  // rclone and some file systems report success and change nothing.
  if (newMode !== mode && (await sftp.stat(path)).mode === mode) throw new AppError("remoteFailure");
}
