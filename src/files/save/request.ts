import type { RemotePath, Sftp } from "~/ssh/sftp";

/** Why a file cannot be replaced by renaming another over it. */
export type Obstacle = "readOnlyFolder" | "foreignOwner" | "unmovable";

/** What a save would destroy that its user has not seen. */
export type Conflict = "exists" | "changed" | "deleted";

/** Yes to a conflict saves regardless, and yes to an obstacle writes in place. */
export type SaveQuestion = Conflict | Obstacle;

export interface SaveRequest {
  path: RemotePath;
  contents: Contents;
  /** For an edit, what the file may hold without a question. An upload has none, and asks about any file in its way. */
  expected?: readonly Uint8Array[];
  /** No ends the save as `cancelled`. */
  ask: (question: SaveQuestion) => Promise<boolean>;
  /** Heeded until the file itself is touched. */
  signal?: AbortSignal;
  /** Fires when a rename has put the file in place, and all that is left is to remove the staging folder. */
  onPlaced?: () => void;
}

export interface Contents {
  /** Writes them to a new file. */
  stage(sftp: Sftp, path: RemotePath): Promise<void>;
  /** Gets that file onto the server's disk, where `stage` has not. */
  flush?(sftp: Sftp, path: RemotePath): Promise<void>;
  /** For writing in place. It may stop after `limit` bytes. */
  read(limit: number): Promise<Uint8Array>;
}

export function contentsOf(bytes: Uint8Array): Contents {
  return { stage: (sftp, path) => sftp.writeFile(path, bytes, "create"), read: async () => bytes };
}
