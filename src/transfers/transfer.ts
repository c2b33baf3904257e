import type { FileAccess } from "~/files/file-access";
import type { RemotePath } from "~/ssh/sftp";
import type { TransferRecord } from "~/store/transfers";
import type { StoredTransfer } from "./stored-transfer";

export type TransferState = "queued" | "running" | "done" | "failed" | "cancelled";

/** A folder has `files` once it has been listed. A file `isChecking` while its copy is compared with its source. */
export type TransferProgress = TransferRecord["shown"] & { isChecking?: boolean };

/** This is one row of the queue, as it stood at one moment. */
export interface Transfer extends TransferProgress, Pick<TransferRecord, "id" | "direction" | "isFolder" | "alone"> {
  /** This names the host and the account. */
  access: FileAccess;
  remotePath: RemotePath;
  state: TransferState;
  /** A queued transfer may need more than its turn. It keeps what it has copied meanwhile. */
  waitingFor?: "connection" | "sudo";
  /** The transfer has been told to stop, and is still running until it has cleaned up. */
  cancelling?: boolean;
  bytesPerSecond?: number;
  /** While a downloaded folder is being zipped for sharing, this many of its bytes are in the zip. */
  bytesZipped?: number;
  /** This says why it failed. */
  error?: unknown;
}

/** An attempt is one run of a job on one connection. */
export interface Attempt {
  access: FileAccess;
  signal: AbortSignal;
  /** This is true when an earlier attempt may have got further than the record says. */
  isResumed: boolean;
  report(progress: TransferProgress): void;
}

/** A job carries out a stored transfer. All that it must remember from one attempt to the next is in the record. */
export interface Job {
  stored: StoredTransfer;
  /** Copies from where the record has got to. When it rejects, it may leave a partial copy for the next attempt. */
  run(attempt: Attempt): Promise<void>;
  /** Sets the record back to zero at once, and removes the partial copy or arranges for that. It never rejects. */
  discard(access: FileAccess): Promise<void>;
  share?(onZipped: (bytes: number | undefined) => void, signal: AbortSignal): Promise<void>;
  /** Saves a finished download where the user chooses, and resolves with whether it did. */
  save?(): Promise<boolean>;
  /** Deletes whatever it keeps on the device. */
  release(): Promise<void>;
}

export function isActive({ state }: Transfer): boolean {
  return state === "queued" || state === "running";
}

/** A folder is done even if some of its files failed. */
export function hasFailures({ state, files }: Transfer): boolean {
  return state === "failed" || (state === "done" && Boolean(files?.failed));
}

export function canRetry(transfer: Transfer): boolean {
  return transfer.state === "cancelled" || hasFailures(transfer);
}

/** Gives undefined while nothing is moving. */
export function secondsLeft({ bytesDone, bytesTotal, bytesPerSecond }: Transfer): number | undefined {
  return bytesPerSecond && bytesTotal > bytesDone ? Math.ceil((bytesTotal - bytesDone) / bytesPerSecond) : undefined;
}
