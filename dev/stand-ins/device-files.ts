import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import type { CachedEntry, CachedFile, DeviceFiles, PickedEntry, PickedFile } from "~/services/device-files";
import { type EngineAddress, type ScratchFile, scratchFiles } from "../processes/engine-client";

/** A browser opens all the files of one request together. */
const COPIES_AT_ONCE = 100;

type Scratch = ReturnType<typeof scratchFiles>;

/** A file input stands for the picker, the engine host's scratch folder for the app's, and a download for sharing and saving. */
export function createDeviceFiles(engine: EngineAddress): DeviceFiles {
  const scratch = scratchFiles(engine);
  return {
    async pick({ multiple } = { multiple: false }) {
      return (await chooseFiles({ multiple })).map((file) => toPickedFile(file, scratch));
    },

    async pickPhotos() {
      return (await chooseFiles({ multiple: true, accept: "image/*" })).map((file) => toPickedFile(file, scratch));
    },

    async pickFolder({ mostEntries, mostBytes = Infinity, onChosen }) {
      const files = await chooseFiles({ webkitdirectory: true });
      const name = files[0]?.webkitRelativePath.split("/")[0];
      if (!name) return undefined;
      onChosen?.();
      const byPath = new Map(files.map((file) => [file.webkitRelativePath.slice(name.length + 1), file]));
      const entries = listEntries(byPath);
      const bytes = files.reduce((sum, { size }) => sum + size, 0);
      if (entries.length > mostEntries || bytes > mostBytes) throw new AppError("folderTooLarge");

      const copy = await scratch.reserve(name);
      await copy.makeFolder();
      const inCopy = (path: string): ScratchFile => scratch.at(`${copy.id}/${path}`);
      await pLimit(COPIES_AT_ONCE).map(entries, ({ path, isFolder }) =>
        isFolder ? inCopy(path).makeFolder() : inCopy(path).put(byPath.get(path)!),
      );
      return { name, entries, copy: toCachedFile(copy, scratch) };
    },

    reserve: async (name) => toCachedFile(await scratch.reserve(name), scratch),
    reopen: (id) => toCachedFile(scratch.at(id), scratch),
    // Other pages share the scratch folder, and it goes when the engine host stops.
    sweep() {},
    erase: () => scratch.removeAll(),
  };
}

function chooseFiles(
  options: Partial<Pick<HTMLInputElement, "accept" | "multiple" | "webkitdirectory">>,
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true }, options);
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** A browser lists only files, so the folders are taken from their paths. */
function listEntries(files: ReadonlyMap<string, File>): PickedEntry[] {
  const entries = new Map<string, PickedEntry>();
  for (const [path, { size }] of files) {
    for (const { index } of path.matchAll(/\//g)) {
      entries.set(path.slice(0, index), { path: path.slice(0, index), isFolder: true, size: 0 });
    }
    entries.set(path, { path, isFolder: false, size });
  }
  return [...entries.values()];
}

function toPickedFile(file: File, scratch: Scratch): PickedFile {
  let copy: Promise<ScratchFile> | undefined;
  let filled: Promise<void> | undefined;
  return {
    name: file.name,
    size: file.size,
    read: async (limit) => new Uint8Array(await file.slice(0, limit).arrayBuffer()),
    async keep() {
      const place = await (copy ??= scratch.reserve("picked"));
      await (filled ??= place.put(file));
      return place.id;
    },
    async release() {
      const made = copy;
      copy = filled = undefined;
      await (await made)?.remove();
    },
  };
}

function toCachedFile(place: ScratchFile, scratch: Scratch): CachedFile {
  const { id, downloadUrl } = place;
  const name = id.slice(id.indexOf("/") + 1);
  return {
    id,
    enginePath: place.path,
    at: (path) => toCachedEntry(path ? scratch.at(`${id}/${path}`) : place),
    write: (text) => place.put(text),
    append: (bytes) => place.append(new Blob([bytes.slice()])),
    share: () => download(downloadUrl, name),
    save: () => download(downloadUrl, name).then(() => true),
    remove: () => place.remove(),
  };
}

function toCachedEntry(entry: ScratchFile): CachedEntry {
  return {
    enginePath: entry.path,
    exists: async () => (await fetch(entry.downloadUrl, { method: "HEAD" })).status !== 404,
    async read(offset, length) {
      const response = await fetch(entry.downloadUrl, { headers: { Range: `bytes=${offset}-${offset + length - 1}` } });
      if (response.status === 416) return new Uint8Array();
      if (!response.ok) throw new Error("The file to read does not exist");
      return new Uint8Array(await response.arrayBuffer());
    },
    makeFolder: () => entry.makeFolder(),
    removeFile: () => entry.removeFile(),
  };
}

/** Goes through a blob, because a link to another origin counts as leaving the page and may close its sockets. */
async function download(url: string, name: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error("The file to share does not exist");
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
