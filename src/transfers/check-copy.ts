import pLimit, { type LimitFunction } from "p-limit";
import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import { collectOutput } from "~/ssh/commands";
import type { CopyCheckpoint, CopyRequest, RemotePath, Sftp } from "~/ssh/sftp";
import { withVariables } from "~/ssh/variables";
import type { Attempt } from "./transfer";

/** Reading this much again takes no longer than running a command. */
const MOST_REREAD_BYTES = 128 * 1024;
const PRINTED_HASH = /^whelk-hash .*?([0-9a-f]{64})/m;

/** One file at a time is hashed on each `Sftp`, since large copies leave the server only one channel. */
const hashQueues = new WeakMap<Sftp, LimitFunction>();

/**
 * Throws `sourceChanged` if a finished copy differs from its source. It compares only what sizes and times cannot vouch
 * for: all of a download that `mayBeMixed`, and otherwise the part that was kept from an earlier attempt.
 */
export async function checkCopy(
  sftp: Sftp,
  request: CopyRequest,
  last: CopyCheckpoint,
  attempt: Attempt,
): Promise<void> {
  const { direction, remotePath, localPath, resume } = request;
  const { bytesDone, bytesTotal, mayBeMixed } = last;
  const length = mayBeMixed ? bytesDone : resume?.bytesDone;
  if (!length) return;
  attempt.report({ bytesDone, bytesTotal, isChecking: true });

  if (length > MOST_REREAD_BYTES) {
    const hashing = sftp.hashLocal(localPath, length, attempt.signal);
    const [ours, theirs] = await Promise.all([hashing, hashOnServer(sftp, remotePath, length, attempt)]);
    if (theirs === ours) return;
    if (theirs) throw new AppError("sourceChanged");
    // Reading it again would cost as much as not resuming. Its size and time vouch for it, as they do for an uncut copy.
    if (direction === "down" && !mayBeMixed) return;
  }
  await sftp.compare(remotePath, localPath, length, attempt.signal).catch((cause: unknown) => {
    const isUnreadable = hasCode(cause, "notFound", "permissionDenied", "remoteFailure");
    throw isUnreadable ? new AppError("sourceChanged", { cause }) : cause;
  });
}

/** Resolves with undefined if the server cannot hash the file. Cancelling does not wait for the server. */
function hashOnServer(
  sftp: Sftp,
  path: RemotePath,
  length: number,
  { access, signal }: Attempt,
): Promise<string | undefined> {
  const inTurn = hashQueues.get(sftp) ?? pLimit(1);
  hashQueues.set(sftp, inTurn);
  let stopCommand: (() => unknown) | undefined;

  async function hash(): Promise<string | undefined> {
    const commands = signal.aborted ? undefined : await access.commandsFor(path);
    if (!commands || signal.aborted) return undefined;
    try {
      const command = await commands.startLong(withVariables(printHash(length), { path }));
      stopCommand = () => command.close();
      if (signal.aborted) stopCommand();
      return PRINTED_HASH.exec((await collectOutput(command, "")).stdout)?.[1];
    } catch (error) {
      if (hasCode(error, "connectionLost", "closed")) throw error;
      return undefined;
    }
  }

  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    function cancel(): void {
      reject(new AppError("cancelled"));
      stopCommand?.();
    }
    signal.addEventListener("abort", cancel);
    inTurn(hash)
      .finally(() => signal.removeEventListener("abort", cancel))
      .then(resolve, reject);
  });
}

/** The script prints nothing unless it can read the file. OpenSSL comes first, since it is several times as fast. */
function printHash(length: number): string {
  return [
    '[ -f "$path" ] && head -c 1 <"$path" >/dev/null || exit',
    'for tool in "openssl dgst -sha256" sha256sum "shasum -a 256"',
    "do $tool </dev/null || continue",
    `echo whelk-hash $(head -c ${length} <"$path" | $tool)`,
    "break",
    "done",
  ].join("; ");
}
