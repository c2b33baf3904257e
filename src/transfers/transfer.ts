import type { FileAccess } from "~/files/file-access";
import type { CopyProgress, RemotePath } from "~/ssh/sftp";

export type TransferState = "queued" | "running" | "done" | "failed" | "cancelled";

/** One row of the queue, as it stood at one moment. */
export interface Transfer extends CopyProgress {
  id: string;
  /** This names the host and the account. */
  access: FileAccess;
  direction: "up" | "down";
  remotePath: RemotePath;
  /** Whether it was asked for by itself, and not as one of several. */
  alone: boolean;
  state: TransferState;
  /** Told to stop, and still running until it has cleaned up. */
  cancelling?: boolean;
  bytesPerSecond?: number;
  /** Why it failed. */
  error?: unknown;
}

/** The work behind a transfer, and the file on the device that goes with it. */
export interface Job {
  direction: Transfer["direction"];
  remotePath: RemotePath;
  /** Null when it is not known beforehand. */
  size: number | null;
  /** Copies from zero. When it rejects, it has removed its partial file or arranged for that. */
  run(access: FileAccess, onProgress: (progress: CopyProgress) => void, signal: AbortSignal): Promise<void>;
  share?(): Promise<void>;
  /** Saves a finished download where the user chooses, and resolves with whether it did. */
  save?(): Promise<boolean>;
  /** Deletes whatever it keeps on the device. */
  release(): Promise<void>;
}

export function isActive({ state }: Transfer): boolean {
  return state === "queued" || state === "running";
}

/** Undefined while nothing is moving. */
export function secondsLeft({ bytesDone, bytesTotal, bytesPerSecond }: Transfer): number | undefined {
  return bytesPerSecond && bytesTotal > bytesDone ? Math.ceil((bytesTotal - bytesDone) / bytesPerSecond) : undefined;
}
