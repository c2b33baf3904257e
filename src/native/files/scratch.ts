import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

/** What an earlier launch left is kept for this long. Another app may have yet to read a file that was shared. */
const KEEP_MS = { picked: 0, outgoing: 24 * 60 * 60 * 1000 };

/** A scratch file is alone in a folder of the app's cache. Its id is its path within the cache. */
export class ScratchFile {
  readonly file: File;
  readonly folder: Directory;

  constructor(readonly id: string) {
    this.folder = new Directory(uriInCache(folderOf(id)));
    this.file = new File(uriInCache(id));
  }

  /** Makes a new folder for a file that does not exist yet. */
  static create(kind: keyof typeof KEEP_MS, name: string): ScratchFile {
    const scratch = new ScratchFile(`${kind}/${Date.now()}-${randomUUID()}/${name}`);
    scratch.folder.create({ intermediates: true });
    return scratch;
  }

  remove(): void {
    if (this.folder.exists) this.folder.delete();
  }
}

/** Expo's own joining would leave `[`, `]` and `|` unencoded, which Android rejects. */
export function uriInCache(path: string): string {
  return Paths.cache.uri.replace(/\/?$/, "/") + path.split("/").map(encodeURIComponent).join("/");
}

export function pathOf(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, "");
}

function folderOf(id: string): string {
  return id.split("/", 2).join("/");
}

export function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    if (offset > 0) handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Deletes what earlier launches left behind, except for the scratch files in `keptIds`. */
export function sweepScratch(keptIds: readonly string[]): void {
  const kept = new Set(keptIds.map(folderOf));
  for (const [kind, keepMs] of Object.entries(KEEP_MS)) {
    const parent = new Directory(Paths.cache, kind);
    try {
      for (const folder of parent.exists ? parent.list() : []) {
        const isDue = Math.abs(Date.now() - parseInt(folder.name, 10)) >= keepMs;
        if (isDue && !kept.has(`${kind}/${folder.name}`)) folder.delete();
      }
    } catch {
      // The system may be clearing the cache too. That must not stop the launch, and the next one tries again.
    }
  }
}

/** Empties the cache, with whatever a library keeps there. It throws if one of the app's own files remains. */
export function eraseCache(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      // The system keeps some folders here that the app may not delete.
      if (entry.name in KEEP_MS) throw error;
    }
  }
}
