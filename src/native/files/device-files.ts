import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import pLimit from "p-limit";
import type { DeviceFiles } from "~/services/device-files";
import { adoptPickedFile } from "./picked-file";
import { ScratchFile, sweepScratch } from "./scratch";

export function createDeviceFiles(): DeviceFiles {
  sweepScratch();
  // Android rejects a share while another's sheet is open.
  const inShareQueue = pLimit(1);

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
        share: () => inShareQueue(() => shareAsync(scratch.file.uri)),
        remove: async () => scratch.remove(),
      };
    },
  };
}
