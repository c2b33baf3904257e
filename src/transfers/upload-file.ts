import { AppError, hasCode } from "~/errors/app-error";
import { ifRefused } from "~/files/refusals";
import { sameBytes } from "~/files/save/in-place";
import type { Contents, SaveQuestion, SaveRequest } from "~/files/save/request";
import type { Saves } from "~/files/save/saves";
import type { CachedEntry } from "~/services/device-files";
import type { CopyRequest, CreateMode, RemotePath, RemoteStat } from "~/ssh/sftp";
import { assessUpload } from "./compression/copy";
import { copyFile, type FileAttempt, quietMsFor, resumeFile } from "./copy-file";
import { isSmall } from "./lanes";
import { onDevice } from "./on-device";

/** A resumed upload compares this much of a file that it finds under its name. */
const COMPARED_BYTES = 1024 * 1024;

export interface FileUpload extends Pick<SaveRequest, "nameWasFree"> {
  source: CachedEntry;
  /** This is the size that the picker promised, if it did. */
  size: number | null;
  path: RemotePath;
  /** The partial file on the server is kept under this key from one attempt to the next. */
  resumeKey: string;
  ask(question: SaveQuestion): Promise<boolean>;
}

/** A yes holds for as long as the file in the way has this version. */
export function versionOf(stat: RemoteStat | undefined): string {
  return stat ? `${stat.size} ${stat.modifiedAt}` : "";
}

/** Saves one file to the server. A resumed upload repeats no question unless the file in its way has changed. */
export async function uploadFile(saves: Saves, upload: FileUpload, attempt: FileAttempt): Promise<void> {
  const { path, size, resumeKey, nameWasFree } = upload;
  const { access, signal, stored, progress } = attempt;
  const sftp = await access.sftp();
  let hasArrived = false;

  async function ask(question: SaveQuestion): Promise<boolean> {
    const found = await sftp.stat(path).catch(ifRefused);
    const version = versionOf(found);
    let questions = progress.agreed?.version === version ? progress.agreed.questions : [];
    if (questions.length === 0 && found && (await looksLikeEarlierAttempt(upload, found, attempt))) {
      // A large file that was to be replaced may have been rolled back, and differ only past the part that was compared.
      hasArrived = found.size <= COMPARED_BYTES || !progress.agreed?.version;
      if (hasArrived) return false;
      questions = progress.agreed!.questions;
    }
    if (questions.includes(question)) return true;
    if (!(await upload.ask(question))) return false;
    progress.agreed = { version, questions: [...questions, question] };
    stored.save();
    return true;
  }

  function onCommit(): void {
    if ((progress.checkpoint?.bytesTotal ?? 0) > COMPARED_BYTES) stored.save();
  }

  const prospect = await assessUpload(access, sftp, upload.source.enginePath, size ?? 0);
  if (size && !isSmall(size) && !prospect) await sftp.expectUpload(size - (progress.checkpoint?.bytesDone ?? 0));
  const contents = contentsOf(upload, { ...attempt, prospect });
  await saves
    .write(access, { path, contents, signal, resumeKey, nameWasFree, ask, onCommit })
    .catch((error: unknown) => {
      if (!(hasArrived && hasCode(error, "cancelled"))) throw error;
    });
}

/** The last step of an earlier attempt may have taken effect without its reply arriving. */
async function looksLikeEarlierAttempt(
  { source, size, path }: FileUpload,
  found: RemoteStat,
  { access, signal, isResumed, progress: { checkpoint } }: FileAttempt,
): Promise<boolean> {
  if (!isResumed || found.size !== (checkpoint?.bytesTotal ?? size)) return false;
  if (found.size > COMPARED_BYTES && checkpoint?.bytesDone !== found.size) return false;

  const file = await (await access.sftp()).openFile(path, { listed: true }, signal).catch(ifRefused);
  if (!file) return false;
  const { bytes } = await file.read(0, COMPARED_BYTES, signal).finally(() => file.close());
  return sameBytes(bytes, await onDevice(source.read(0, COMPARED_BYTES)));
}

function contentsOf({ source, size }: FileUpload, attempt: FileAttempt): Contents {
  /** A cloud drive can end its stream early with no error. */
  function expectWhole(length = 0, limit = Infinity): void {
    if (length < Math.min(size ?? 0, limit)) throw new AppError("sourceChanged");
  }

  function requestFor(remotePath: RemotePath, how: CreateMode, ownName = false): CopyRequest {
    return {
      direction: "up",
      remotePath,
      localPath: source.enginePath,
      how,
      temporary: !ownName,
      quietMs: quietMsFor(size),
    };
  }

  return {
    async write(sftp, path, how, options) {
      await copyFile(sftp, requestFor(path, how, options?.ownName), attempt);
      expectWhole(attempt.progress.checkpoint?.bytesDone);
    },

    async resume(sftp, path, how) {
      await resumeFile(sftp, requestFor(path, how), attempt, () => sftp.removeFile(path).catch(ifRefused));
      expectWhole(attempt.progress.checkpoint?.bytesDone);
    },

    hasBegun: () => attempt.progress.checkpoint !== undefined,

    flush: (sftp, path) => sftp.flush(path, attempt.signal),

    async read(limit) {
      const bytes = await onDevice(source.read(0, limit));
      expectWhole(bytes.length, limit);
      return bytes;
    },
  };
}
