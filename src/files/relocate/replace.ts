import { AppError } from "~/errors/app-error";
import { baseName, isWithin, joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { leadsTo } from "../operations";
import { ifMissing, ifRefused } from "../refusals";
import { removeAll } from "../remove";
import type { Step } from "./plan";

/** The name is not hidden: some servers refuse a leading dot, and anything that is left over should be noticed. */
export function temporaryPathBeside(path: RemotePath, ending = "part"): RemotePath {
  return joinPath(parentPath(path), `whelk-${Math.random().toString(36).slice(2)}.${ending}`);
}

/** Removes an entry with all that it holds. It does nothing if there is none. */
export async function removeTree(sftp: Sftp, path: RemotePath): Promise<void> {
  const found = await sftp.lstat(path).catch(ifMissing);
  if (found) await removeAll(sftp, [{ path, kind: found.kind }], () => {}, new AbortController().signal);
}

/** Throws unless `source` may take the place of `target`. A folder and anything else never replace each other. */
export async function requireReplaceable(
  sftp: Sftp,
  step: Step,
  source: RemoteStat,
  target: RemoteStat,
): Promise<void> {
  const { from, to, mayReplace } = step;
  const kindsDiffer = (source.kind === "directory") !== (target.kind === "directory");
  if (!mayReplace || kindsDiffer || target.kind === "special") throw new AppError("alreadyExists");
  if (source.kind === "symlink" && (await leadsTo(sftp, from, to))) throw new AppError("symlinkOverTarget");
  const looksAlike = (["size", "modifiedAt", "mode", "uid"] as const).every((field) => source[field] === target[field]);
  if (isWithin(to, from) || (looksAlike && (await isSameEntry(sftp, step, source)))) throw new AppError("intoItself");
}

/**
 * A bind mount or a file system that ignores case gives one entry two paths, and a move onto itself would delete it.
 * SFTP tells no inode numbers, so a file is made at one path and looked for at the other.
 */
async function isSameEntry(sftp: Sftp, { from, to }: Step, { kind }: RemoteStat): Promise<boolean> {
  const marker = temporaryPathBeside(kind === "directory" ? joinPath(to, "marker") : to);
  await sftp.writeFile(marker, new Uint8Array(), "createPrivate");
  const twin = joinPath(kind === "directory" ? from : parentPath(from), baseName(marker));
  const seen = sftp.lstat(twin).catch(ifMissing);
  return (await seen.finally(() => sftp.removeFile(marker).catch(ifRefused))) !== undefined;
}

/** Renames over a file. Where the server cannot do so in one step, the old file is kept until the new one is in place. */
export async function renameOver(sftp: Sftp, from: RemotePath, to: RemotePath): Promise<void> {
  if (sftp.canReplace) return sftp.replace(from, to);
  const aside = temporaryPathBeside(to, "old");
  await sftp.rename(to, aside);
  await sftp.rename(from, to).catch(async (error: unknown) => {
    await sftp.rename(aside, to);
    throw error;
  });
  await sftp.removeFile(aside).catch(ifRefused);
}
