import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** How long a folder that an earlier launch left is kept. Another app may have yet to read a file that was shared. */
const KEEP_MS = { picked: 0, outgoing: 24 * 60 * 60 * 1000 };

/** A file that does not exist yet, alone in a new folder of the app's cache. */
export class ScratchFile {
  readonly file: File;
  private readonly folder: Directory;

  constructor(kind: keyof typeof KEEP_MS, name: string) {
    this.folder = new Directory(Paths.cache, kind, `${Date.now()}-${randomUUID()}`);
    this.folder.create({ intermediates: true });
    // Joining would leave `[`, `]` and `|` unencoded, which Android rejects.
    this.file = new File(this.folder.uri.replace(/\/?$/, "/") + encodeURIComponent(name));
  }

  get path(): string {
    return decodeURIComponent(new URL(this.file.uri).pathname);
  }

  remove(): void {
    if (this.folder.exists) this.folder.delete();
  }
}

/** Deletes what earlier launches left behind. */
export function sweepScratch(): void {
  for (const [kind, keepMs] of Object.entries(KEEP_MS)) {
    const parent = new Directory(Paths.cache, kind);
    try {
      for (const folder of parent.exists ? parent.list() : []) {
        if (Math.abs(Date.now() - parseInt(folder.name, 10)) >= keepMs) folder.delete();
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
