import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import pLimit from "p-limit";
import { Platform } from "react-native";
import type { DeviceFiles } from "~/services/device-files";
import { SaveDialog } from "../../../modules/save-dialog";
import { adoptPickedFile } from "./picked-file";
import { eraseCache, ScratchFile, sweepScratch } from "./scratch";

export function createDeviceFiles(): DeviceFiles {
  sweepScratch();
  // Neither system shows a share sheet or a save dialog while another is open.
  const inDialogQueue = pLimit(1);

  return {
    async pick({ multiple } = { multiple: false }) {
      const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
      return Promise.all((assets ?? []).map(adoptPickedFile));
    },

    async reserve(name) {
      const scratch = new ScratchFile("outgoing", name);
      return {
        enginePath: scratch.path,
        write: async (text) => scratch.file.write(text),
        share: () => inDialogQueue(() => shareAsync(scratch.file.uri)),
        save: () => inDialogQueue(save, scratch),
        remove: async () => scratch.remove(),
      };
    },

    erase: async () => eraseCache(),
  };
}

async function save({ file, path }: ScratchFile): Promise<boolean> {
  const { exists, isDirectory } = Paths.info(file.uri);
  // The system may have cleared the cache, and iOS ends an app that offers a missing file to its dialog.
  if (!exists) throw new Error("The file to save does not exist");
  return isDirectory && Platform.OS === "android" ? saveFolder(new Directory(file.uri)) : SaveDialog.save(path);
}

/** Android's save dialog makes only single files, so a folder goes through the folder picker. */
async function saveFolder(source: Directory): Promise<boolean> {
  const parent = await Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
    if (error.code !== "ERR_PICKER_CANCELLED") throw error;
  });
  if (!parent) return false;

  // The provider numbers the name if it is taken, so the target is always a new folder.
  const target = parent.createDirectory(source.name);
  try {
    for (const entry of source.list()) await entry.copy(target);
    return true;
  } catch (error) {
    target.delete();
    throw error;
  }
}
