import { AppError } from "~/errors/app-error";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { ExecResult } from "~/ssh/transport";
import type { FileCommands } from "../commands";
import { both, ifMissing, ifRefused, isAllowed, wentUnanswered } from "../refusals";
import { OWNER_WRITE } from "./attributes";
import type { Contents } from "./request";

/** Where the server cannot copy a file itself, the backup passes through this device's memory. */
const MOST_BACKUP_BYTES = 4 * 1024 * 1024;
const SHORT_CONTENTS_BYTES = 128 * 1024;
const BLOCK_BYTES = 4096;
const SETUID_AND_SETGID = 0o6000;

// In both scripts the input is opened first, so that a missing one empties nothing.
const BACK_UP = '[ -O "$backup" ] && [ -w "$target" ] && LC_ALL=C cat <"$target" >"$backup"';
/** It runs to its end even if the link is lost. */
const OVERWRITE = 'LC_ALL=C cat <"$temporary" >"$target" || { cat <"$backup" >"$target"; exit 1; }';

/** `temporary` holds the new contents, by which a rollback tells its own half-written file from somebody's later work. */
export type SavePaths = Record<"target" | "temporary" | "backup", RemotePath>;

/** Resolves with undefined when the file can be written in place. */
export async function whyNotInPlace(
  sftp: Sftp,
  commands: FileCommands | undefined,
  path: RemotePath,
  { mode, size }: RemoteStat,
  contents: Contents,
): Promise<"permissionDenied" | "tooLarge" | undefined> {
  // This is undefined on a server that can only write whole files, such as ProFTPD with HiddenStores.
  const writable = await sftp.canWrite(path).catch(ifRefused);
  // Whoever may give a read-only file the mode that it has may also make it writable.
  const canUnlock = writable === false && !(mode & OWNER_WRITE) && (await isAllowed(sftp.chmod(path, mode)));
  if (!writable && !canUnlock) return "permissionDenied";
  if (commands || sftp.canCopyOnServer) return undefined;
  const fits = size <= MOST_BACKUP_BYTES && (await contents.read(MOST_BACKUP_BYTES + 1)).length <= MOST_BACKUP_BYTES;
  return fits ? undefined : "tooLarge";
}

/** Fills the empty backup file, on the server if it can, and returns the step that writes over the target. */
export async function backUp(
  sftp: Sftp,
  commands: FileCommands | undefined,
  paths: SavePaths,
  contents: Contents,
): Promise<() => Promise<void>> {
  const { target, temporary, backup } = paths;
  if (commands && succeeded(await commands.run(BACK_UP, paths))) {
    await sftp.flush(backup);
    return async () => {
      if (!succeeded(await commands.run(OVERWRITE, paths))) throw new AppError("remoteFailure");
    };
  }

  const copying = sftp.canCopyOnServer
    ? sftp.copyOnServer(target, backup)
    : sftp.readFile(target, MOST_BACKUP_BYTES).then((old) => sftp.writeFile(backup, old, "overwrite"));
  // A copy on the server leaves the file empty for a round trip, so short contents are sent again.
  const mostResent = sftp.canCopyOnServer ? SHORT_CONTENTS_BYTES : MOST_BACKUP_BYTES;
  const [[bytes, { size }]] = await both(both(contents.read(mostResent + 1), sftp.lstat(target)), copying);
  if (bytes.length <= mostResent && size <= MOST_BACKUP_BYTES) return () => sftp.writeFile(target, bytes, "overwrite");
  if (!sftp.canCopyOnServer) throw new AppError("tooLarge");
  return () =>
    sftp.copyOnServer(temporary, target).catch(async (error: unknown) => {
      if (!wentUnanswered(error)) await sftp.copyOnServer(backup, target);
      throw error;
    });
}

function succeeded({ exitCode, stderr }: ExecResult): boolean {
  if (exitCode !== 0 && /No space left|quota exceeded/i.test(stderr)) throw new AppError("remoteDiskFull");
  return exitCode === 0;
}

/** Runs `write` and keeps the file's mode: a read-only file has to be made writable, and a write clears setuid. */
export async function keepingMode(
  sftp: Sftp,
  path: RemotePath,
  mode: number,
  write: () => Promise<void>,
): Promise<void> {
  const readOnly = !(mode & OWNER_WRITE);
  if (readOnly) await sftp.chmod(path, mode | OWNER_WRITE).catch(ifRefused);
  await write();
  if (readOnly || mode & SETUID_AND_SETGID) await sftp.chmod(path, mode).catch(ifRefused);
}

/** Makes the target whole after a write that stopped at an unknown point. It rejects while that cannot be done. */
export async function undoOverwrite(
  sftp: Sftp,
  { target, temporary, backup }: SavePaths,
  mode: number = OWNER_WRITE,
): Promise<"whole" | "superseded"> {
  const sizeOf = async (path: RemotePath): Promise<number | undefined> => {
    const stat = await sftp.lstat(path).catch(ifMissing);
    return stat?.kind === "file" ? stat.size : undefined;
  };
  const [oldSize, newSize, size] = await Promise.all([sizeOf(backup), sizeOf(temporary), sizeOf(target)]);
  if (oldSize === undefined) return "whole";
  if (newSize === undefined || size === undefined || size > Math.max(oldSize, newSize)) return "superseded";

  let repair = async (): Promise<void> => {};
  if (Math.max(oldSize, newSize) > MOST_BACKUP_BYTES) {
    // A file this large is emptied and filled in order, so its length tells. The server may still be at it.
    if (size === 0 && sftp.canCopyOnServer) repair = () => sftp.copyOnServer(backup, target);
    else if (size !== oldSize && size !== newSize) throw new AppError("remoteFailure");
  } else {
    const read = (path: RemotePath): Promise<Uint8Array> => sftp.readFile(path, MOST_BACKUP_BYTES);
    const [old, intended, found] = await Promise.all([read(backup), read(temporary), read(target)]);
    if (!isHalfWritten(found, old, intended)) return "superseded";
    if (!sameBytes(found, old) && !sameBytes(found, intended)) repair = () => sftp.writeFile(target, old, "overwrite");
  }
  await keepingMode(sftp, target, mode, repair);
  return "whole";
}

export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  for (let i = 0; i < a.length; i++) if (a[i] !== b[i]) return false;
  return true;
}

/** Tells whether `found` is what writing parts of `a` and `b` over each other can leave, holes included. */
function isHalfWritten(found: Uint8Array, a: Uint8Array, b: Uint8Array): boolean {
  const shorter = Math.min(a.length, b.length);
  // A write that empties the file first stops at the end of a block. Any other short file is somebody's edit.
  if (found.length < shorter && found.length % BLOCK_BYTES !== 0) return false;
  if (found.length > Math.max(a.length, b.length)) return false;
  return found.every((byte, i) => byte === a[i] || byte === b[i] || (byte === 0 && i >= shorter));
}
