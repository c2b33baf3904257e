import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { appendFile, lstat, mkdir, open, readdir, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

async function readRange(file, offset, length) {
  const handle = await open(file);
  const { buffer, bytesRead } = await handle
    .read(new Uint8Array(length), 0, length, offset)
    .finally(() => handle.close());
  return buffer.subarray(0, bytesRead);
}

const entryAt = (enginePath) => ({
  enginePath,
  exists: async () => existsSync(enginePath),
  read: (offset, length) => readRange(enginePath, offset, length),
  makeFolder: async () => void (await mkdir(enginePath, { recursive: true })),
  removeFile: () => rm(enginePath, { force: true }),
});

/**
 * The picker and share sheet work on real files, so that the real engine can open them too. An id is a path, and a
 * picked file or folder stands for its own copy.
 */
export class FakeDeviceFiles {
  /** The next pick returns these paths. */
  toPick: string[] = [];
  shared: string[] = [];
  saved: string[] = [];
  released: string[] = [];
  private reserved = new Set<string>();

  constructor(private folder = tmpdir()) {}

  pick() {
    return Promise.all(
      this.toPick.splice(0).map(async (file) => ({
        name: path.basename(file),
        size: (await stat(file)).size,
        read: (limit) => readRange(file, 0, limit),
        keep: async () => file,
        release: async () => void this.released.push(file),
      })),
    );
  }

  async pickFolder() {
    const [folder] = this.toPick.splice(0);
    if (!folder) return undefined;
    const entries = await Promise.all(
      (await readdir(folder, { recursive: true })).sort().map(async (name) => {
        const found = await lstat(path.join(folder, name));
        return { path: name, isFolder: found.isDirectory(), size: found.isDirectory() ? 0 : found.size };
      }),
    );
    return { name: path.basename(folder), entries, copy: this.reopen(folder) };
  }

  async reserve(name) {
    const folder = mkdtempSync(path.join(this.folder, "whelk-outgoing-"));
    this.reserved.add(folder);
    return this.reopen(path.join(folder, name));
  }

  reopen(id) {
    const folder = path.dirname(id);
    return {
      id,
      enginePath: id,
      at: (inside) => entryAt(path.join(id, inside)),
      write: (text) => writeFile(id, text),
      append: (bytes) => appendFile(id, bytes),
      share: async () => void this.shared.push(id),
      save: async () => this.saved.push(id) > 0,
      remove: async () =>
        this.reserved.has(folder) ? rm(folder, { recursive: true, force: true }) : void this.released.push(id),
    };
  }

  sweep(keptIds) {
    const kept = keptIds.map((id) => path.dirname(id));
    for (const folder of this.reserved) if (!kept.includes(folder)) rmSync(folder, { recursive: true, force: true });
  }

  async erase() {
    this.sweep([]);
  }
}
