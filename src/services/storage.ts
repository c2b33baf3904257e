/** Synchronous storage for everything that is not secret. One `set` is atomic. */
export interface KeyValueStore {
  /** Lists every key, in no particular order. */
  keys(): string[];
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface DeviceStorage extends KeyValueStore {
  clear(): void;
}
