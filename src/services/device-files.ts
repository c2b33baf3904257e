export interface DeviceFiles {
  /** Opens the system's file picker. Cancelling gives an empty list. */
  pick(options?: { multiple: boolean }): Promise<PickedFile[]>;
  /** Opens the system's photo picker, which needs no permission. Cancelling gives an empty list. */
  pickPhotos(): Promise<PickedFile[]>;
  /**
   * Opens the system's folder picker, and copies the chosen folder into the cache. Cancelling gives undefined. A folder
   * that is past a limit is refused with `folderTooLarge` before anything is copied.
   */
  pickFolder(options: PickFolderOptions): Promise<PickedFolder | undefined>;
  /**
   * Reserves a place for a file or folder that does not exist yet, in a new private folder.
   * `name` is a single path segment that the caller has already made safe.
   */
  reserve(name: string): Promise<CachedFile>;
  /** Finds a place again by its id, in any launch. The system may have cleared its contents away. */
  reopen(id: string): CachedFile;
  /** Deletes what earlier launches left in the cache, except for the places in `keptIds`. Call it once, at launch. */
  sweep(keptIds: readonly string[]): void;
  /** Deletes every file that the app keeps for itself, from any launch. Copies that the user saved or shared stay. */
  erase(): Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  /** This is null when the file's provider does not tell. */
  readonly size: number | null;
  /** Reads the file, or its first `limit` bytes. */
  read(limit: number): Promise<Uint8Array>;
  /**
   * Gives the id of the file's copy in the cache, which lasts until `release`. It rejects rather than make a copy that
   * would leave less than `spareBytes` of the device's storage free.
   */
  keep(spareBytes?: number): Promise<string>;
  /** Deletes any copy that was made. It never touches the user's original. */
  release(): Promise<void>;
}

export interface PickFolderOptions {
  /** This counts the files and folders at every depth. */
  mostEntries: number;
  mostBytes?: number;
  /** This is called once the user has chosen. The copy that follows may take a while. */
  onChosen?: () => void;
}

export interface PickedFolder {
  readonly name: string;
  /** Each folder comes before what it holds. */
  readonly entries: readonly PickedEntry[];
  /** The caller removes this copy when it has finished with it. */
  readonly copy: CachedFile;
}

export interface PickedEntry {
  /** These are the names from the picked folder down, joined by `/`. */
  path: string;
  isFolder: boolean;
  size: number;
}

/** This is a file or folder of the app's own, in its cache. */
export interface CachedFile {
  /** The id can be stored. A path cannot, since iOS moves the app's folders between launches. */
  readonly id: string;
  /** The engine can create and open this path. */
  readonly enginePath: string;
  /** Reaches into a folder. The caller has made each name in `path` safe. The empty path is the place itself. */
  at(path: string): CachedEntry;
  write(text: string): Promise<void>;
  /** Adds to the end of the file, which is created if need be. */
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet. The receiver may still be reading when this resolves. */
  share(): Promise<void>;
  /**
   * Asks the user for a place on the device, and copies the file or whole folder at `enginePath` there. It replaces
   * nothing unasked, and a failure leaves no partial copy. It resolves with false if the user cancels.
   */
  save(): Promise<boolean>;
  /** Deletes the place with all that it holds. */
  remove(): Promise<void>;
}

export interface CachedEntry {
  readonly enginePath: string;
  exists(): Promise<boolean>;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** It does nothing if the folder exists. */
  makeFolder(): Promise<void>;
  /** It does nothing if there is no file. */
  removeFile(): Promise<void>;
}
