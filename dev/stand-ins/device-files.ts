import type { DeviceFiles, PickedFile } from "~/services/device-files";
import { scratchFiles, type EngineAddress } from "../processes/engine-client";

type Scratch = ReturnType<typeof scratchFiles>;

/** A file input stands for the picker, the engine host's scratch folder for the app's, and a download for sharing and saving. */
export function createDeviceFiles(engine: EngineAddress): DeviceFiles {
  const scratch = scratchFiles(engine);
  return {
    async pick({ multiple } = { multiple: false }) {
      return (await chooseFiles(multiple)).map((file) => toPickedFile(file, scratch));
    },
    async reserve(name) {
      const place = await scratch.reserve(name);
      return {
        enginePath: place.path,
        write: (text) => place.put(text),
        share: () => download(place.downloadUrl, name),
        save: () => download(place.downloadUrl, name).then(() => true),
        remove: () => place.remove(),
      };
    },
    erase: () => scratch.removeAll(),
  };
}

function chooseFiles(multiple: boolean) {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple, hidden: true });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function toPickedFile(file: File, scratch: Scratch): PickedFile {
  let copy: ReturnType<Scratch["reserve"]> | undefined;
  let filled: Promise<void> | undefined;
  return {
    name: file.name,
    size: file.size,
    read: async (limit) => new Uint8Array(await file.slice(0, limit).arrayBuffer()),
    async enginePath() {
      const place = await (copy ??= scratch.reserve("picked"));
      await (filled ??= place.put(file));
      return place.path;
    },
    async release() {
      const made = copy;
      copy = filled = undefined;
      await (await made)?.remove();
    },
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
