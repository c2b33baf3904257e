import { hasCode } from "~/errors/app-error";
import type { CopyCheckpoint, CopyRequest, Sftp } from "~/ssh/sftp";
import type { FileProgress } from "~/store/transfers";
import { checkCopy } from "./check-copy";
import { copyCompressing, type Prospect } from "./compression/copy";
import { isSmall } from "./lanes";
import type { StoredTransfer } from "./stored-transfer";
import type { Attempt } from "./transfer";

/**
 * A file that has changed this lately can change again with no new time. Times are in whole seconds, a write to mapped
 * memory or over NFS shows late, and the two clocks may differ.
 */
const RECENT_SECONDS = 60;

/** This is an attempt at one file, which may be one of a folder. */
export interface FileAttempt extends Attempt {
  stored: StoredTransfer;
  /** This is the file's part of the stored record. */
  progress: FileProgress;
  /** An upload without this is never compressed. */
  prospect?: Prospect;
}

/** A small file's progress is worth its calls of the engine only if the link turns out to be slow. */
export function quietMsFor(size: number | null): number {
  return isSmall(size) ? 1000 : 0;
}

/** Copies a file from zero or from `request.resume`, and notes each checkpoint. Every transfer's bytes pass here. */
export async function copyFile(sftp: Sftp, request: CopyRequest, attempt: FileAttempt): Promise<void> {
  const { stored, progress } = attempt;
  if (progress.checkpoint && !request.resume) {
    // A later launch must not apply the old checkpoint to the new partial file.
    progress.checkpoint = undefined;
    stored.save();
  }
  const onProgress = (checkpoint: CopyCheckpoint): void => {
    progress.checkpoint = checkpoint;
    attempt.report({ bytesDone: checkpoint.bytesDone, bytesTotal: checkpoint.bytesTotal, isChecking: false });
  };
  const recentFrom = Math.floor(Date.now() / 1000) - RECENT_SECONDS;
  await copyCompressing(sftp, { ...request, recentFrom }, { ...attempt, onProgress });
  await checkCopy(sftp, request, progress.checkpoint!, attempt);
}

/** Goes on from the checkpoint if both sides prove unchanged, and otherwise starts from zero. */
export async function resumeFile(
  sftp: Sftp,
  request: CopyRequest,
  attempt: FileAttempt,
  removePartial: () => Promise<void>,
): Promise<void> {
  const resume = attempt.progress.checkpoint;
  try {
    if (resume) return await copyFile(sftp, { ...request, resume }, attempt);
  } catch (error) {
    if (!hasCode(error, "sourceChanged")) throw error;
  }
  await removePartial();
  await copyFile(sftp, request, attempt);
}
