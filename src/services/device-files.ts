export interface DeviceFiles {
  /** Opens the system's file picker. Cancelling gives an empty list. */
  pick(options?: { multiple: boolean }): Promise<PickedFile[]>;
  /**
   * Reserves a place for a file that does not exist yet, in a new private folder.
   * `name` is a single path segment that the caller has already made safe.
   */
  reserve(name: string): Promise<OutgoingFile>;
  /** Deletes every file that the app keeps for itself, from any launch. Copies that the user saved or shared stay. */
  erase(): Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  /** Null when the file's provider does not tell. */
  readonly size: number | null;
  /** Reads the file, or its first `limit` bytes. */
  read(limit: number): Promise<Uint8Array>;
  /** A path that the engine can open until `release`. */
  enginePath(): Promise<string>;
  /** Deletes any copy that was made. It never touches the user's original. */
  release(): Promise<void>;
}

export interface OutgoingFile {
  /** A path that the engine can create. */
  readonly enginePath: string;
  write(text: string): Promise<void>;
  /** Opens the share sheet. The receiver may still be reading when this resolves. */
  share(): Promise<void>;
  /**
   * Asks the user for a place on the device, and copies the file or whole folder at `enginePath` there. It replaces
   * nothing unasked, and a failure leaves no partial copy. It resolves with false if the user cancels.
   */
  save(): Promise<boolean>;
  /** Deletes the file and its folder. */
  remove(): Promise<void>;
}
