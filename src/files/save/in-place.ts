import { AppError, hasCode } from "~/errors/app-error";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { ExecResult } from "~/ssh/transport";
import type { FileCommands } from "../commands";
import type { FileAccess } from "../file-access";
import { both, ifMissing, ifRefused, isAllowed } from "../refusals";
import { OWNER_WRITE } from "./attributes";
import type { Contents } from "./request";

/** Where no commands run, the backup passes through this device's memory. */
const MOST_BACKUP_BYTES = 4 * 1024 * 1024;
const BLOCK_BYTES = 4096;
const SETUID_AND_SETGID = 0o6000;

// In both scripts the input is opened first, so that a missing one empties nothing.
const BACK_UP = '[ -O "$backup" ] && [ -w "$target" ] && LC_ALL=C cat <"$target" >"$backup"';
/** It runs to its end even if the link is lost. */
const OVERWRITE = 'LC_ALL=C cat <"$temporary" >"$target" || { cat <"$backup" >"$target"; exit 1; }';
const IS_WHOLE = 'cmp -s "$target" "$temporary" || cmp -s "$target" "$backup"';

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
  if (commands) return undefined;
  const fits = size <= MOST_BACKUP_BYTES && (await contents.read(MOST_BACKUP_BYTES + 1)).length <= MOST_BACKUP_BYTES;
  return fits ? undefined : "tooLarge";
}

/** Copies the target to its backup, on the server if it can, and returns the step that writes over the target. */
export async function backUp(
  sftp: Sftp,
  commands: FileCommands | undefined,
  paths: SavePaths,
  contents: Contents,
): Promise<() => Promise<void>> {
  if (commands) {
    // A shell cannot make a private file in a folder that has a default ACL.
    await sftp.writeFile(paths.backup, new Uint8Array(), "createPrivate");
    if (succeeded(await commands.run(BACK_UP, paths))) {
      await sftp.flush(paths.backup);
      return async () => {
        if (!succeeded(await commands.run(OVERWRITE, paths))) throw new AppError("remoteFailure");
      };
    }
    await sftp.removeFile(paths.backup);
  }

  const [old, bytes] = await both(sftp.readFile(paths.target, MOST_BACKUP_BYTES), contents.read(MOST_BACKUP_BYTES + 1));
  if (bytes.length > MOST_BACKUP_BYTES) throw new AppError("tooLarge");
  await sftp.writeFile(paths.backup, old, "createPrivate");
  return () => sftp.writeFile(paths.target, bytes, "overwrite");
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
  access: FileAccess,
  paths: SavePaths,
  mode: number = OWNER_WRITE,
): Promise<"whole" | "superseded"> {
  const sftp = await access.sftp();
  const read = (path: RemotePath): Promise<Uint8Array | "tooLarge" | undefined> =>
    sftp.readFile(path, MOST_BACKUP_BYTES).catch((error: unknown) => {
      if (hasCode(error, "tooLarge")) return "tooLarge" as const;
      return hasCode(error, "notRegularFile") ? undefined : ifMissing(error);
    });
  const [old, intended, found] = await Promise.all([paths.backup, paths.temporary, paths.target].map(read));
  if (!old) return "whole";

  let repair = async (): Promise<void> => {};
  if (old === "tooLarge" || intended === "tooLarge") {
    // Only OVERWRITE writes a file this large. It may still be running, and it undoes its own failure.
    const compared = await (await access.commandsFor(paths.backup))?.run(IS_WHOLE, paths);
    if (compared?.exitCode !== 0) throw new AppError("remoteFailure");
  } else if (!found || found === "tooLarge" || !intended || !isHalfWritten(found, old, intended)) {
    return "superseded";
  } else if (!sameBytes(found, old) && !sameBytes(found, intended)) {
    repair = () => sftp.writeFile(paths.target, old, "overwrite");
  }
  await keepingMode(sftp, paths.target, mode, repair);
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
