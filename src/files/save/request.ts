import type { CreateMode, RemotePath, Sftp } from "~/ssh/sftp";
import type { Permissions } from "./attributes";

/** An obstacle keeps a file from being replaced by a rename. Yes to it writes in place. */
export type Obstacle = "readOnlyFolder" | "foreignOwner" | "unmovable";

/** A conflict is something about the file that its user may not have seen. Yes to it saves regardless. */
export type Conflict = "exists" | "changed" | "deleted" | "readOnly";

/** `mayWidenAccess` is asked when the file can be neither written in place nor given its attributes for certain. */
export type SaveQuestion = Conflict | Obstacle | "mayWidenAccess";

export interface SaveRequest {
  path: RemotePath;
  contents: Contents;
  /** An edit lists what the file may hold without a question. An upload asks about any file in its way. */
  expected?: readonly Uint8Array[];
  /** A listing has shown nothing at `path`. A file that has appeared since is found only once the contents are sent. */
  nameWasFree?: boolean;
  /** The file is given these if it has to be created again. */
  permissions?: Permissions;
  /** The answer no ends the save as `cancelled`. */
  ask: (question: SaveQuestion) => Promise<boolean>;
  /** Aborting stops the save, unless the step that `onCommit` announces has been sent. */
  signal?: AbortSignal;
  /** This is called just before a step that changes the file itself is sent. */
  onCommit?: () => void;
  /**
   * With a key, the temporary file outlasts a lost link and the app's end. The next save with that key takes it up,
   * and `StagingLog.abandon` gives it up.
   */
  resumeKey?: string;
}

export interface Contents {
  /** Writes them to a new file, which is a temporary one unless it has its `ownName`. */
  write(sftp: Sftp, path: RemotePath, how: CreateMode, options?: { ownName: boolean }): Promise<void>;
  /** Completes the file that an earlier `write` began, which may be missing. It goes with a `resumeKey`. */
  resume?(sftp: Sftp, path: RemotePath, how: CreateMode): Promise<void>;
  /** Tells whether the last `write` or `resume` got as far as opening its file. */
  hasBegun?(): boolean;
  /** Gets that file onto the server's disk, where `write` has not. */
  flush?(sftp: Sftp, path: RemotePath): Promise<void>;
  /** Reads them for writing in place. It may stop after `limit` bytes. */
  read(limit: number): Promise<Uint8Array>;
}

export function contentsOf(bytes: Uint8Array): Contents {
  return { write: (sftp, path, how) => sftp.writeFile(path, bytes, how), read: async () => bytes };
}
