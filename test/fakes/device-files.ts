import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** The picker and share sheet over real files, so that the real engine can open them too. */
export class FakeDeviceFiles {
  /** The paths that the next pick returns. */
  toPick: string[] = [];
  shared: string[] = [];
  saved: string[] = [];
  released: string[] = [];
  private reserved: string[] = [];

  constructor(private folder = tmpdir()) {}

  pick() {
    return Promise.all(
      this.toPick.splice(0).map(async (file) => ({
        name: path.basename(file),
        size: (await stat(file)).size,
        read: async (limit) => new Uint8Array((await readFile(file)).subarray(0, limit)),
        enginePath: async () => file,
        release: async () => void this.released.push(file),
      })),
    );
  }

  async reserve(name) {
    const folder = await mkdtemp(path.join(this.folder, "whelk-outgoing-"));
    this.reserved.push(folder);
    const enginePath = path.join(folder, name);
    return {
      enginePath,
      write: (text) => writeFile(enginePath, text),
      share: async () => void this.shared.push(enginePath),
      save: async () => this.saved.push(enginePath) > 0,
      remove: () => rm(folder, { recursive: true, force: true }),
    };
  }

  async erase() {
    for (const folder of this.reserved.splice(0)) await rm(folder, { recursive: true, force: true });
  }
}
