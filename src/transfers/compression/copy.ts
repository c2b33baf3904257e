import { hasCode, throwIfAborted } from "~/errors/app-error";
import type { FileCommands } from "~/files/commands";
import type { FileAccess } from "~/files/file-access";
import type { CopyCheckpoint, CopyRequest, RemotePath, Sftp } from "~/ssh/sftp";
import { compressionPays, LEAST_FILE_BYTES, MOST_RATIO, type PlainCopy, StreamWatch } from "./decision";
import { receiveRest, sendRest } from "./scripts";

/** After compression has failed on a connection, its copies stay plain for this long. */
const REST_MS = 10 * 60_000;

/** One file at a time is compressed on each `Sftp`, which takes one channel and one of the server's cores. */
const busy = new WeakSet<Sftp>();
const restingUntil = new WeakMap<Sftp, number>();

/** This is what is learned of an upload before it starts. */
export interface Prospect {
  /** A sample of the file shrinks to this share of its size. */
  ratio: number;
  /** These are asked for in advance, since not every server could go on with an upload after a pause. */
  commands?: Promise<FileCommands | undefined>;
}

interface CopyContext {
  access: FileAccess;
  signal: AbortSignal;
  prospect?: Prospect;
  onProgress(checkpoint: CopyCheckpoint): void;
}

/** A plain copy stopped here to let compression take over. */
interface Pause {
  checkpoint: CopyCheckpoint;
  plain: PlainCopy;
}

/** Samples a file that is about to be uploaded, without a round trip. It gives undefined if the file should go plain. */
export async function assessUpload(
  access: FileAccess,
  sftp: Sftp,
  localPath: string,
  size: number,
): Promise<Prospect | undefined> {
  if (size < LEAST_FILE_BYTES || isResting(sftp)) return undefined;
  const ratio = await sftp.sampleRatio(localPath, size);
  if (ratio > MOST_RATIO) return undefined;
  // The file's folder is about to change. Only the same disk will hold the temporary file's random name.
  return { ratio, commands: commandsFor(access, sftp, "/").catch(() => undefined) };
}

/**
 * Works as `Sftp.copy`. Every copy starts plain, and so measures the link at no cost. If compression would pay, the
 * rest goes through the server's zstd or gzip, and if that fails, through SFTP again.
 */
export async function copyCompressing(sftp: Sftp, request: CopyRequest, context: CopyContext): Promise<void> {
  const pause = await copyUntilCompressionPays(sftp, request, context);
  if (!pause) return;
  const { onProgress, signal } = context;
  try {
    const resume = await compressRest(sftp, request, pause, context).finally(() => busy.delete(sftp));
    if (!resume) return;
    onProgress(resume);
    await sftp.copy({ ...request, resume, listedSize: resume.bytesTotal }, onProgress, signal);
  } catch (error) {
    if (request.direction === "down" || !hasCode(error, "sourceChanged")) throw error;
    // The server may not let a file be read back or written into, which an upload with no pause never needs.
    rest(sftp);
    await sftp.removeFile(request.remotePath);
    await sftp.copy({ ...request, resume: undefined }, onProgress, signal);
  }
}

/** Resolves with undefined if the copy finished plain. After a pause, `sftp` is marked as busy. */
async function copyUntilCompressionPays(
  sftp: Sftp,
  request: CopyRequest,
  { signal, prospect, onProgress }: CopyContext,
): Promise<Pause | undefined> {
  let start: { at: number; bytesDone: number } | undefined;
  let tripMs: number | undefined;
  let latest: Pause | undefined;
  let sampling: Promise<void> | undefined;
  let ratio: number | undefined;
  let pause: Pause | undefined;
  const stop = new AbortController();

  async function sample({ bytesDone }: CopyCheckpoint): Promise<void> {
    if (request.direction === "down") ratio = await sftp.sampleRatio(request.localPath, bytesDone);
    else if (request.temporary && (await prospect?.commands)) ratio = prospect?.ratio;
    decide();
  }

  function decide(): void {
    if (!latest || stop.signal.aborted || busy.has(sftp) || isResting(sftp)) return;
    // Nothing is sampled until even the best ratio would pay.
    if (!compressionPays(latest.plain, ratio ?? 0)) return;
    // The copy itself reports whatever made sampling fail.
    sampling ??= Promise.resolve(latest.checkpoint)
      .then(sample)
      .catch(() => {});
    if (ratio === undefined) return;
    pause = latest;
    busy.add(sftp);
    stop.abort();
  }

  function observe(checkpoint: CopyCheckpoint): void {
    onProgress(checkpoint);
    const { bytesDone, bytesTotal } = checkpoint;
    start ??= { at: Date.now(), bytesDone };
    if (bytesTotal < LEAST_FILE_BYTES || bytesDone === start.bytesDone) return;
    const elapsedMs = Date.now() - start.at;
    tripMs ??= elapsedMs;
    const plain = {
      movedBytes: bytesDone - start.bytesDone,
      remainingBytes: bytesTotal - bytesDone,
      elapsedMs,
      tripMs,
    };
    latest = { checkpoint, plain };
    decide();
  }

  try {
    await untilEitherAborts(signal, stop, () => sftp.copy(request, observe, stop.signal));
  } catch (error) {
    if (pause && hasCode(error, "cancelled") && !signal.aborted) return pause;
    if (pause) busy.delete(sftp);
    throw error;
  }
  if (pause) busy.delete(sftp);
  return undefined;
}

/** Resolves with undefined once the file is whole, or else with the checkpoint from which a plain copy must go on. */
async function compressRest(
  sftp: Sftp,
  request: CopyRequest,
  { checkpoint: resume, plain }: Pause,
  { access, signal, prospect, onProgress }: CopyContext,
): Promise<CopyCheckpoint | undefined> {
  const stop = new AbortController();
  const watch = new StreamWatch(plain);
  let [latest, streamed] = [resume, 0];

  async function stream(): Promise<CopyCheckpoint | undefined> {
    const stopped = new Promise<undefined>((resolve) =>
      stop.signal.addEventListener("abort", () => resolve(undefined)),
    );
    const commands = await Promise.race([prospect?.commands ?? commandsFor(access, sftp, request.remotePath), stopped]);
    if (!commands) return resume;
    const script = request.direction === "down" ? sendRest(resume) : receiveRest(resume);
    const through = commands.commandLine(script, { path: request.remotePath });
    await sftp.copy(
      { ...request, resume, through },
      ({ streamedBytes = streamed, ...checkpoint }) => {
        [latest, streamed] = [checkpoint, streamedBytes];
        onProgress(checkpoint);
      },
      stop.signal,
    );
    return undefined;
  }

  const watching = setInterval(() => {
    const totals = { fileBytes: latest.bytesDone - resume.bytesDone, streamedBytes: streamed };
    if (!access.connection.ssh?.stalled && !watch.stillPays(totals)) stop.abort();
  }, 1000);
  try {
    return await untilEitherAborts(signal, stop, stream);
  } catch (error) {
    throwIfAborted(signal);
    if (!hasCode(error, "cancelled", "remoteFailure")) throw error;
    rest(sftp);
    // Nothing is kept of a stream that went wrong.
    return hasCode(error, "cancelled") ? latest : resume;
  } finally {
    clearInterval(watching);
  }
}

/** Runs work that obeys `stop`, which is aborted along with `signal`, and in any case at the end. */
async function untilEitherAborts<T>(signal: AbortSignal, stop: AbortController, work: () => Promise<T>): Promise<T> {
  throwIfAborted(signal);
  const abort = (): void => stop.abort();
  signal.addEventListener("abort", abort);
  try {
    return await work();
  } finally {
    signal.removeEventListener("abort", abort);
    abort();
  }
}

async function commandsFor(access: FileAccess, sftp: Sftp, path: RemotePath): Promise<FileCommands | undefined> {
  const commands = await access.commandsFor(path);
  if (!commands) rest(sftp);
  return commands;
}

function rest(sftp: Sftp): void {
  restingUntil.set(sftp, Date.now() + REST_MS);
}

function isResting(sftp: Sftp): boolean {
  return Date.now() < (restingUntil.get(sftp) ?? 0);
}
