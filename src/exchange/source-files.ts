import { unzipSync } from "fflate";
import { hasCode } from "~/errors/app-error";
import type { DeviceFiles, PickedFile } from "~/services/device-files";
import { onDevice } from "~/transfers/on-device";
import { ImportError } from "./import-error";
import { MOST_FILE_BYTES, MOST_FILES } from "./limits";

/** An import holds its files in memory only, since they may be private keys. */
export interface SourceFile {
  /** The path starts in the picked folder or zip, and has `/` between its names. */
  path: string;
  bytes: Uint8Array;
  /** A loose file was picked by itself, so nothing tells which folder it came from. */
  isLoose: boolean;
}

/** Finder and git put these files among the user's own. */
const CLUTTER = /(?:^|\/)(?:__MACOSX\/|\.git\/|\.DS_Store$|\._)/;
const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

/** An allowance refuses an import as soon as its files pass the limits. */
class Allowance {
  bytesLeft = MOST_FILE_BYTES;
  private filesLeft = MOST_FILES;

  take(size: number): void {
    this.bytesLeft -= size;
    if (this.bytesLeft < 0 || --this.filesLeft < 0) throw new ImportError("tooLarge");
  }
}

/** Reads picked files, and unpacks each zip among them. Whatever happens, the picker's copies are deleted. */
export async function readPickedFiles(picked: readonly PickedFile[]): Promise<SourceFile[]> {
  const allowance = new Allowance();
  const files: SourceFile[] = [];
  try {
    for (const file of picked) {
      const limit = allowance.bytesLeft;
      const bytes = (file.size ?? 0) > limit ? undefined : await onDevice(file.read(limit + 1));
      if (!bytes || bytes.length > limit) throw new ImportError("tooLarge");
      if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        files.push(...unzip(bytes, allowance));
      } else {
        allowance.take(bytes.length);
        files.push({ path: file.name, bytes, isLoose: true });
      }
    }
    return files;
  } finally {
    await onDevice(Promise.all(picked.map((file) => file.release())));
  }
}

/** Has the user pick a folder, reads it, and deletes the picker's copy. Cancelling gives undefined. */
export async function pickSourceFolder(
  device: DeviceFiles,
  onChosen?: () => void,
): Promise<{ name: string; files: SourceFile[] } | undefined> {
  const folder = await device
    .pickFolder({ mostEntries: MOST_FILES, mostBytes: MOST_FILE_BYTES, onChosen })
    .catch((cause: unknown) => {
      throw hasCode(cause, "folderTooLarge") ? new ImportError("tooLarge", undefined, { cause }) : cause;
    });
  if (!folder) return undefined;
  try {
    const files: SourceFile[] = [];
    for (const { path, isFolder, size } of folder.entries) {
      if (isFolder || CLUTTER.test(path)) continue;
      // A socket, such as ControlMaster's, has no size and cannot be opened.
      const bytes = size > 0 ? await onDevice(folder.copy.at(path).read(0, size)) : new Uint8Array();
      files.push({ path, bytes, isLoose: false });
    }
    return { name: folder.name, files };
  } finally {
    await onDevice(folder.copy.remove());
  }
}

function unzip(zip: Uint8Array, allowance: Allowance): SourceFile[] {
  // Windows PowerShell writes backslashes between the names.
  const pathOf = (name: string): string => name.replaceAll("\\", "/").replace(/^\.?\//, "");
  try {
    const entries = unzipSync(zip, {
      filter({ name, size, originalSize }) {
        const isWanted = !/[/\\]$/.test(name) && !CLUTTER.test(pathOf(name));
        allowance.take(isWanted ? Math.max(size, originalSize) : 0);
        return isWanted;
      },
    });
    return Object.entries(entries).map(([name, bytes]) => ({ path: pathOf(name), bytes, isLoose: false }));
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError("badZip", undefined, { cause });
  }
}
