import { AppError } from "~/errors/app-error";
import type { CreateMode, RemotePath, Sftp } from "~/ssh/sftp";
import type { FileAtRisk } from "~/store/staging-records";
import type { FileCommands } from "../commands";
import { both, ifMissing, ifRefused, isAllowed, wentUnanswered } from "../refusals";
import type { ScriptResult } from "../script-shell";
import { OWNER_WRITE } from "./attributes";
import type { SaveRequest } from "./request";

/** Contents up to this size may be held in memory, to write them again or to compare them. */
const MOST_HELD_BYTES = 4 * 1024 * 1024;
const SHORT_CONTENTS_BYTES = 128 * 1024;
const BLOCK_BYTES = 4096;
const SETUID_AND_SETGID = 0o6000;

const CAN_OVERWRITE = '[ -O "$temporary" ] && [ -w "$target" ]';
const BACK_UP = `${CAN_OVERWRITE} && [ -O "$backup" ] && LC_ALL=C dd bs=65536 conv=fsync <"$target" >"$backup"`;
/** This runs to its end even if the link is lost. It opens its input first, so that a missing one empties nothing. */
const OVERWRITE = 'LC_ALL=C cat <"$temporary" >"$target" || { cat <"$backup" >"$target"; exit 1; }';

/** `temporary` holds the new contents, by which a rollback tells its own half-written file from somebody's later work. */
export type SavePaths = Record<"target" | "temporary" | "backup", RemotePath>;

export interface Overwrite {
  /** This step writes the new contents over the target. */
  overwrite: () => Promise<void>;
  throughDevice?: boolean;
}

export async function canWriteInPlace(sftp: Sftp, path: RemotePath, mode: number): Promise<boolean> {
  // This is undefined on a server that can only write whole files, such as ProFTPD with HiddenStores.
  const writable = await sftp.canWrite(path).catch(ifRefused);
  // Whoever may give a read-only file the mode that it has may also make it writable.
  return writable || (writable === false && !(mode & OWNER_WRITE) && isAllowed(sftp.chmod(path, mode)));
}

/** Makes the backup, and returns the step that writes over the target. */
export async function backUp(
  sftp: Sftp,
  commands: FileCommands | undefined,
  paths: SavePaths,
  how: CreateMode,
  { contents, signal }: SaveRequest,
): Promise<Overwrite> {
  const { target, temporary, backup } = paths;
  const run = async (script: string): Promise<boolean> => !!commands && succeeded(await commands.run(script, paths));
  async function byCommand(): Promise<void> {
    if (!(await run(OVERWRITE))) throw new AppError("remoteFailure");
  }

  const commandCopies = commands && !sftp.canCopyOnServer;
  if (commandCopies) {
    // A shell could not make the backup private in a folder that has a default ACL.
    await sftp.writeFile(backup, new Uint8Array(), how);
    if (await run(BACK_UP)) return { overwrite: byCommand };
  }

  // A copy leaves the file empty for a round trip, so short contents are sent again.
  const mostResent = sftp.canCopyOnServer ? SHORT_CONTENTS_BYTES : MOST_HELD_BYTES;
  const [[, commandCanWrite], [{ size }, { size: newSize }]] = await both(
    both(sftp.copyOnServer(target, backup, commandCopies ? "overwrite" : how, signal), run(CAN_OVERWRITE)),
    both(sftp.lstat(target), sftp.lstat(temporary)),
  );
  if (commandCanWrite) return { overwrite: byCommand };
  if (newSize <= mostResent && size <= MOST_HELD_BYTES) {
    const bytes = await contents.read(newSize + 1);
    if (bytes.length !== newSize) throw new AppError("sourceChanged");
    return { overwrite: () => sftp.writeFile(target, bytes, "overwrite") };
  }
  return {
    throughDevice: !sftp.canCopyOnServer,
    overwrite: () =>
      sftp.copyOnServer(temporary, target, "overwrite").catch(async (error: unknown) => {
        // A rollback could not tell that the server has stopped copying.
        if (sftp.canCopyOnServer && !wentUnanswered(error)) await sftp.copyOnServer(backup, target, "overwrite");
        throw error;
      }),
  };
}

function succeeded({ exitCode, output }: ScriptResult): boolean {
  if (exitCode !== 0 && /No space left|quota exceeded/i.test(output)) throw new AppError("remoteDiskFull");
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
  { mode = OWNER_WRITE, throughDevice }: FileAtRisk,
): Promise<"whole" | "superseded"> {
  const sizeOf = async (path: RemotePath): Promise<number | undefined> => {
    const stat = await sftp.lstat(path).catch(ifMissing);
    return stat?.kind === "file" ? stat.size : undefined;
  };
  const [oldSize, newSize, size] = await Promise.all([sizeOf(backup), sizeOf(temporary), sizeOf(target)]);
  if (oldSize === undefined) return "whole";
  if (newSize === undefined || size === undefined || size > Math.max(oldSize, newSize)) return "superseded";

  let repair = async (): Promise<void> => {};
  const restore = (): Promise<void> => sftp.copyOnServer(backup, target, "overwrite");
  if (throughDevice) {
    const [found, ...sources] = await Promise.all(
      [target, backup, temporary].map((path) => readEnds(sftp, path, size)),
    );
    const [startsAsOld, startsAsNew] = sources.map((ends) => ends.every((block, i) => sameBytes(block, found![i]!)));
    if (!startsAsOld && !startsAsNew) return "superseded";
    // Where the samples match both, the length proves nothing.
    if (startsAsOld === startsAsNew || size !== (startsAsOld ? oldSize : newSize)) repair = restore;
  } else if (Math.max(oldSize, newSize) > MOST_HELD_BYTES) {
    // A file this large is emptied and filled in order, so its length tells. The server may still be at it.
    if (size === 0 && sftp.canCopyOnServer) repair = restore;
    else if (size !== oldSize && size !== newSize) throw new AppError("remoteFailure");
  } else {
    const read = (path: RemotePath): Promise<Uint8Array> => sftp.readFile(path, MOST_HELD_BYTES);
    const [old, intended, found] = await Promise.all([read(backup), read(temporary), read(target)]);
    if (!isHalfWritten(found, old, intended)) return "superseded";
    if (!sameBytes(found, old) && !sameBytes(found, intended)) repair = () => sftp.writeFile(target, old, "overwrite");
  }
  await keepingMode(sftp, target, mode, repair);
  return "whole";
}

/** Reads the first and the last block of a file's first `length` bytes. */
async function readEnds(sftp: Sftp, path: RemotePath, length: number): Promise<Uint8Array[]> {
  const file = await sftp.openFile(path, { listed: true });
  const block = Math.min(length, BLOCK_BYTES);
  const ranges = await both(file.read(0, block), file.read(length - block, block)).finally(() => file.close());
  return ranges.map(({ bytes }) => bytes);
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
