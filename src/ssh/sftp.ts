import type { Launch } from "./transport";

/**
 * A remote path or name. Remote names are bytes, so this is UTF-8 text in which `%` and every byte that is
 * not valid UTF-8 are written `%XX`.
 */
export type RemotePath = string;

export interface SftpOptions {
  /**
   * Starts the server by a command, as under sudo, in place of the `sftp` subsystem. The command runs once, so this
   * `Sftp` keeps to one channel. A command that starts no server is `sftpUnavailable`.
   */
  launch?: Launch;
}

/**
 * These are SFTP's primitives, over a pool of channels. None of them is recursive.
 *
 * If the server's process stops answering while the connection still does, as on a hung mount, new calls go to a new
 * channel after a few seconds. A call that was already waiting fails with `sftpEnded` after 15 seconds, or after ten
 * minutes if it copies, writes or flushes a file's contents. It may still take effect later.
 */
export interface Sftp {
  /** Whether `replace` is available. */
  readonly canReplace: boolean;
  /** The server has copy-data. Without it, the bytes of `copyOnServer` come down to the engine and go up again. */
  readonly canCopyOnServer: boolean;
  /** The server says how many files it can hold open, so any number of copies may be started at once. */
  readonly statesLimits: boolean;

  realPath(path: RemotePath): Promise<RemotePath>;
  stat(path: RemotePath): Promise<RemoteStat>;
  lstat(path: RemotePath): Promise<RemoteStat>;
  readLink(path: RemotePath): Promise<RemotePath>;
  /** Hands over entries as they arrive, at most ten times a second and once more at the end, without `.` and `..`. */
  list(path: RemotePath, onEntries: (entries: RemoteEntry[]) => void, signal?: AbortSignal): Promise<void>;

  /** `mode`, less the server's umask, is in force from the moment that the folder exists. */
  makeDirectory(path: RemotePath, mode?: number): Promise<void>;
  /** `target` is written into the symlink as it is. */
  makeSymlink(path: RemotePath, target: RemotePath): Promise<void>;
  removeDirectory(path: RemotePath): Promise<void>;
  removeFile(path: RemotePath): Promise<void>;
  /** Fails with `alreadyExists` rather than replace anything. */
  rename(from: RemotePath, to: RemotePath): Promise<void>;
  /** Renames over `to` in one step (posix-rename). */
  replace(from: RemotePath, to: RemotePath): Promise<void>;
  /**
   * Fills `to` in order from another file, which is known to be regular, and flushes it. `overwrite` empties `to` first,
   * once `from` is open.
   */
  copyOnServer(from: RemotePath, to: RemotePath, how: WriteMode, signal?: AbortSignal): Promise<void>;
  /** Has the server write a file that `copy` made to its disk, where it can. */
  flush(path: RemotePath, signal?: AbortSignal): Promise<void>;
  chmod(path: RemotePath, mode: number): Promise<void>;
  chown(path: RemotePath, uid: number, gid: number): Promise<void>;
  setModifiedAt(path: RemotePath, seconds: number): Promise<void>;

  /**
   * Whether an existing regular file opens for writing, which mode bits cannot tell with ACLs and read-only mounts.
   * Always true on a server that may be a gateway to object storage, where trying would empty the file.
   */
  canWrite(path: RemotePath): Promise<boolean>;
  /**
   * Reads a regular file as `copy` does, in /proc and /sys too. Past `limit` bytes it fails with `tooLarge`. `listed` saves
   * a round trip, as it does for `openFile`.
   */
  readFile(path: RemotePath, limit: number, signal?: AbortSignal, options?: { listed?: boolean }): Promise<Uint8Array>;
  /** Where the server can flush a file to its disk, it has done so by the time this resolves. */
  writeFile(path: RemotePath, bytes: Uint8Array, how: WriteMode, signal?: AbortSignal): Promise<void>;
  /** Opens an existing regular file for ranged reads, in two round trips. The caller must close it. */
  openFile(path: RemotePath, options?: OpenFileOptions, signal?: AbortSignal): Promise<OpenFile>;
  /**
   * Copies a regular file between the server and the device, up to the length that it had at the start. A download
   * gets its source's time. That source may grow meanwhile, but any other change of size or time is `sourceChanged`.
   * `onProgress` fires at most ten times a second, and once more at the end. After a failure the caller resumes or
   * removes the partial file, at once if it likes.
   */
  copy(request: CopyRequest, onProgress: (checkpoint: CopyCheckpoint) => void, signal?: AbortSignal): Promise<void>;
  /** Reads a file's first `length` bytes, and fails with `sourceChanged` unless the device's file starts with them. */
  compare(path: RemotePath, localPath: string, length: number, signal?: AbortSignal): Promise<void>;
  /** Gives the SHA-256, in hexadecimal, of the first `length` bytes of a device's file. A shorter one is `sourceChanged`. */
  hashLocal(localPath: string, length: number, signal?: AbortSignal): Promise<string>;
  /** Gives the share of its size that a sample from the first `length` bytes of a device's file keeps when compressed. */
  sampleRatio(localPath: string, length: number): Promise<number>;
  /** Hints that `size` bytes will soon be copied up, so that the channels for them can open meanwhile. */
  expectUpload(size: number): Promise<void>;

  close(): Promise<void>;
}

export interface OpenFileOptions {
  /** A listing has just shown that the path is a regular file. Knowing that saves a round trip. */
  listed?: boolean;
}

/**
 * An open file stays the same file when its path is renamed or replaced. A read moves at most 4 MiB, and takes
 * one round trip if the link holds that much. After `sftpEnded` the file has to be opened again.
 */
export interface OpenFile {
  /** This describes the file as it was when it was opened. */
  readonly stat: RemoteStat;
  /** Gives fewer than `length` bytes only at the end of the file. `stat` describes the file just after the read. */
  read(offset: number, length: number, signal?: AbortSignal): Promise<{ bytes: Uint8Array; stat: RemoteStat }>;
  close(): Promise<void>;
}

/** Both fail if the path exists. `createPrivate` asks for mode 0600 from the moment that the file exists. */
export type CreateMode = "create" | "createPrivate";

/** `overwrite` writes into the existing file and cuts it to length. */
export type WriteMode = CreateMode | "overwrite";

export type SftpExtensions = Pick<Sftp, "canReplace" | "canCopyOnServer" | "statesLimits">;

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
  /** This is `user:group` by name, if the server tells. */
  owner?: string;
}

export interface CopyRequest {
  direction: "up" | "down";
  remotePath: RemotePath;
  /** An absolute path on the device, not a URI. */
  localPath: string;
  /** This says how an upload makes its file. The default is `create`. */
  how?: CreateMode;
  /**
   * The upload's file is of no use under any other path. If it is large and its folder is moved meanwhile, it is emptied
   * where the server allows, and the copy fails with `notFound`.
   */
  temporary?: boolean;
  /** A listing has just shown that a download's source is a regular file of this size. It saves a round trip. */
  listedSize?: number;
  /** A download ends with `symlinkNotFollowed` if its source's real path is outside this folder. It costs no round trip. */
  within?: RemotePath;
  /** A download whose source has this `modifiedAt` or a later one `mayBeMixed`. */
  recentFrom?: number;
  /** Nothing is reported for this long. A copy that ends meanwhile costs one call of the engine, in place of four. */
  quietMs?: number;
  /**
   * Continues the partial file of the copy that reported this, on any connection and after any delay. It fails with
   * `sourceChanged` if the source's size or time forbids that, the partial file's last block is missing or differs, or
   * the server cannot write into a file. The caller then removes the partial file and starts from zero.
   */
  resume?: CopyCheckpoint;
  /**
   * The bytes from `resume.bytesDone` to `resume.bytesTotal` pass through this command, compressed. An upload has to be
   * `temporary`. A fault of the command or its data is `remoteFailure`, after which `resume` still holds.
   *
   * The command prints the line `whelk-stream zstd` or `whelk-stream gzip`. For a download it then reads numbers, one to
   * a line, and for each prints that many 4 KiB blocks of the stream, until that ends. For an upload it reads the stream,
   * and prints `whelk-stream done` once the checksum has matched and all is written.
   */
  through?: Launch;
}

export interface CopyProgress {
  bytesDone: number;
  bytesTotal: number;
}

/**
 * A checkpoint can be stored as JSON. The first `bytesDone` bytes are all in the partial file. What lies beyond them may
 * have holes, so that file's length says nothing.
 */
export interface CopyCheckpoint extends CopyProgress {
  /** For a download this is the source's `modifiedAt`. For an upload it is in microseconds. */
  sourceModifiedAt: number;
  /** A copy `through` a command has moved this many compressed bytes. */
  streamedBytes?: number;
  /**
   * The download's source has grown or has a recent time, so it may also have been written where it had already been
   * read. The caller must compare the finished copy with it.
   */
  mayBeMixed?: boolean;
}
