import type { RemotePath } from "~/ssh/sftp";

/** This many entries are worked on at once, so that they share round trips. */
export const ENTRIES_AT_ONCE = 512;

/** `from` is copied, with all that it holds, to `to`. Nothing has that name yet. */
export interface Copy {
  from: RemotePath;
  to: RemotePath;
}

export interface CopyOptions {
  /** The source will be removed. So the copy has to reach the disk, and fails if the source changes meanwhile. */
  isMove: boolean;
  onProgress(bytesDone: number, bytesTotal: number): void;
  signal: AbortSignal;
}

export interface EntryFailure {
  /** This may lie inside the entry that was asked for. */
  path: RemotePath;
  error: unknown;
  /** A command on the server said this. */
  serverText?: string;
}
