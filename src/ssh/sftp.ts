import type { SshConnection } from "./transport";

/**
 * A remote path or name. Remote names are bytes, so this is UTF-8 text in which `%` and every byte that is
 * not valid UTF-8 are written `%XX`.
 */
export type RemotePath = string;

export interface SftpOptions {
  /** Starts the server by a command, as under sudo, in place of the `sftp` subsystem. */
  launch?: SftpLaunch;
  /** Signs in again, for when the server has no channel left. The `Sftp` closes what this returns. */
  spareConnection?: () => Promise<SshConnection>;
}

/** The command runs once, so this `Sftp` keeps to one channel. A command that starts no server is `sftpUnavailable`. */
export interface SftpLaunch {
  command: string;
  /** When the command prints this on stderr it is sent `secret` and a newline, once. */
  prompt: string;
  secret?: string;
  /**
   * The command prints this on stderr just before it becomes the server, and until then is sent nothing but the secret.
   * sudo quotes a command that it refuses, so the command must not hold the text whole:
   * `sudo -S -p PROMPT sh -c 'printf %s REA DY >&2; exec sftp-server'`.
   */
  ready: string;
}

/** SFTP's primitives over a pool of channels. None of them is recursive. */
export interface Sftp {
  /** Whether `replace` is available. */
  readonly canReplace: boolean;

  realPath(path: RemotePath): Promise<RemotePath>;
  stat(path: RemotePath): Promise<RemoteStat>;
  lstat(path: RemotePath): Promise<RemoteStat>;
  readLink(path: RemotePath): Promise<RemotePath>;
  /** Hands over entries as they arrive, at most ten times a second and once more at the end, without `.` and `..`. */
  list(path: RemotePath, onEntries: (entries: RemoteEntry[]) => void, signal?: AbortSignal): Promise<void>;

  /** `mode`, less the server's umask, is in force from the moment that the folder exists. */
  makeDirectory(path: RemotePath, mode?: number): Promise<void>;
  removeDirectory(path: RemotePath): Promise<void>;
  removeFile(path: RemotePath): Promise<void>;
  /** Fails with `alreadyExists` rather than replace anything. */
  rename(from: RemotePath, to: RemotePath): Promise<void>;
  /** Renames over `to` in one step (posix-rename). */
  replace(from: RemotePath, to: RemotePath): Promise<void>;
  /** Has the server write a file that `copy` made to its disk, where it can. */
  flush(path: RemotePath): Promise<void>;
  chmod(path: RemotePath, mode: number): Promise<void>;
  chown(path: RemotePath, uid: number, gid: number): Promise<void>;

  /**
   * Whether an existing regular file opens for writing, which mode bits cannot tell with ACLs and read-only mounts.
   * Always true on a server that may be a gateway to object storage, where trying would empty the file.
   */
  canWrite(path: RemotePath): Promise<boolean>;
  /** Reads a regular file to its end, in /proc and /sys too. Past `limit` bytes it fails with `tooLarge`. */
  readFile(path: RemotePath, limit: number, signal?: AbortSignal): Promise<Uint8Array>;
  /** Where the server can flush a file to its disk, it has done so by the time this resolves. */
  writeFile(path: RemotePath, bytes: Uint8Array, how: WriteMode): Promise<void>;
  /**
   * Copies a regular file between the server and the device, into a new file. `onProgress` fires at most ten
   * times a second, and once more at the end. A source that changes meanwhile, even by growing, is `sourceChanged`.
   * After a failure the caller removes the partial file, at once if it likes: it cannot come back.
   */
  copy(request: CopyRequest, onProgress: (progress: CopyProgress) => void, signal?: AbortSignal): Promise<void>;
  /** A hint that `size` bytes will soon be copied up, so that the channels for them can open meanwhile. */
  expectUpload(size: number): Promise<void>;

  close(): Promise<void>;
}

/** Both fail if the path exists. `createPrivate` asks for mode 0600 from the moment that the file exists. */
export type CreateMode = "create" | "createPrivate";

/** `overwrite` writes into the existing file and cuts it to length. */
export type WriteMode = CreateMode | "overwrite";

export interface RemoteStat {
  kind: "file" | "directory" | "symlink" | "special";
  size: number;
  /** Permission bits with setuid, setgid and sticky: at most 0o7777. */
  mode: number;
  uid: number;
  gid: number;
  /** Seconds since the epoch. */
  modifiedAt: number;
}

export interface RemoteEntry extends RemoteStat {
  /** Never empty, and never holds `/`. */
  name: RemotePath;
}

export interface CopyRequest {
  direction: "up" | "down";
  remotePath: RemotePath;
  /** An absolute path on the device, not a URI. */
  localPath: string;
  /** This says how an upload makes its file. The default is `create`. */
  how?: CreateMode;
}

export interface CopyProgress {
  bytesDone: number;
  bytesTotal: number;
}
