import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";
import { AppError } from "~/errors/app-error";
import type { PickedFile } from "~/services/device-files";
import { readRange, ScratchFile } from "./scratch";

/**
 * The photo picker and iOS's file picker give a copy, which is moved at once to where a later launch would sweep it.
 * Android's file picker gives the user's original as a `content://` URI, which is copied only when it has to be.
 */
export async function adoptPickedFile(
  { uri, name, size }: Pick<DocumentPickerAsset, "uri" | "name" | "size">,
  isCopy: boolean,
): Promise<PickedFile> {
  let copy: Promise<ScratchFile> | undefined;
  const ownCopy = () =>
    (copy ??= makeOwnCopy(uri, isCopy).catch((error: unknown) => {
      copy = undefined;
      throw error;
    }));
  if (isCopy) await ownCopy();

  return {
    name: composeAccents(name),
    size: size ?? null,

    async read(limit) {
      try {
        if (!copy) return readRange(new File(uri), 0, limit);
      } catch {
        // A provider that streams its file, as cloud drives may, gives no handle that can be read in place.
      }
      return readRange((await ownCopy()).file, 0, limit);
    },

    async keep(spareBytes = 0) {
      if (!copy && (size ?? 0) + spareBytes > Paths.availableDiskSpace) throw new AppError("localDiskFull");
      return (await ownCopy()).id;
    },

    async release() {
      const made = copy?.catch(() => undefined);
      copy = undefined;
      (await made)?.remove();
    },
  };
}

/**
 * iOS reports the "ü" in a path as "u" and a combining mark, and opens the file under either spelling. A server tells
 * them apart, so an upload would otherwise make a second file whose name looks the same and cannot be typed.
 */
export function composeAccents(path: string): string {
  return Platform.OS === "ios" ? path.normalize("NFC") : path;
}

async function makeOwnCopy(uri: string, isCopy: boolean): Promise<ScratchFile> {
  const scratch = ScratchFile.create("picked", "file");
  try {
    if (isCopy) {
      await new File(uri).move(scratch.file);
    } else {
      await new File(uri).copy(scratch.file);
      // `copy` takes a streamed file for an empty one. `copyAsync` reads to the end, but blocks Expo's shared queue.
      if (scratch.file.size === 0) await copyAsync({ from: uri, to: scratch.file.uri });
    }
    return scratch;
  } catch (error) {
    scratch.remove();
    throw error;
  }
}
