import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import pLimit from "p-limit";
import { Platform } from "react-native";
import type { CachedEntry, CachedFile, DeviceFiles } from "~/services/device-files";
import { SaveDialog } from "../../../modules/save-dialog";
import { adoptPickedFile } from "./picked-file";
import { chooseFolder, pickFolder } from "./picked-folder";
import { eraseCache, pathOf, readRange, ScratchFile, sweepScratch, uriInCache } from "./scratch";

export function createDeviceFiles(): DeviceFiles {
  // Neither system shows a share sheet or a save dialog while another is open.
  const inDialogQueue = pLimit(1);

  function reopen(id: string): CachedFile {
    const scratch = new ScratchFile(id);
    const { file } = scratch;
    return {
      id,
      enginePath: pathOf(file.uri),
      at: (path) => entryAt(uriInCache(path ? `${id}/${path}` : id)),
      write: async (text) => file.write(text),
      append: async (bytes) => file.write(bytes, { append: true }),
      share: () => inDialogQueue(() => shareAsync(file.uri)),
      save: () => inDialogQueue(save, file.uri),
      remove: async () => scratch.remove(),
    };
  }

  return {
    async pick({ multiple } = { multiple: false }) {
      const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
      return Promise.all((assets ?? []).map((asset) => adoptPickedFile(asset, Platform.OS === "ios")));
    },
    async pickPhotos() {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        // This turns HEIC, which few programs on a server read, into JPEG.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      const adopting = (assets ?? []).map(({ uri, fileName }) => {
        // The name and size in the library may be those of another format than the copy has.
        const { name, extension, size } = new File(uri);
        return adoptPickedFile({ uri, size, name: (fileName ?? name).replace(/(\.\w+)?$/, extension) }, true);
      });
      return Promise.all(adopting);
    },
    pickFolder: (options) => pickFolder(options, reopen),
    reserve: async (name) => reopen(ScratchFile.create("outgoing", name).id),
    reopen,
    sweep: sweepScratch,
    erase: async () => eraseCache(),
  };
}

function entryAt(uri: string): CachedEntry {
  return {
    enginePath: pathOf(uri),
    exists: async () => Paths.info(uri).exists,
    read: async (offset, length) => readRange(new File(uri), offset, length),
    makeFolder: async () => new Directory(uri).create({ intermediates: true, idempotent: true }),
    async removeFile() {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

async function save(uri: string): Promise<boolean> {
  const { exists, isDirectory } = Paths.info(uri);
  // The system may have cleared the cache, and iOS ends an app that offers a missing file to its dialog.
  if (!exists) throw new Error("The file to save does not exist");
  return isDirectory && Platform.OS === "android" ? saveFolder(new Directory(uri)) : SaveDialog.save(pathOf(uri));
}

/** Android's save dialog makes only single files, so a folder goes through the folder picker. */
async function saveFolder(source: Directory): Promise<boolean> {
  const parent = await chooseFolder();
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
