import type { DeviceFiles, OutgoingFile } from "~/services/device-files";
import type { RemotePath } from "~/ssh/sftp";
import { localName } from "./local-name";
import { onDevice } from "./on-device";
import type { Job } from "./transfer";

/** How long another app may take to open a file that was shared with it. */
const SHARE_GRACE_MS = 60_000;

export interface RemoteFile {
  path: RemotePath;
  size: number | null;
}

export function downloadJob(device: DeviceFiles, { path: remotePath, size }: RemoteFile): Job {
  let finished: OutgoingFile | undefined;
  let sharedAt = -Infinity;

  return {
    direction: "down",
    remotePath,
    size,

    async run(access, onProgress, signal) {
      const sftp = await access.sftp();
      const file = await onDevice(device.reserve(localName(remotePath)));
      try {
        await sftp.copy(
          { direction: "down", remotePath, localPath: file.enginePath, listedSize: size ?? undefined },
          onProgress,
          signal,
        );
        finished = file;
      } catch (error) {
        await file.remove().catch(() => {});
        throw error;
      }
    },

    async share() {
      if (finished) await onDevice(finished.share());
      sharedAt = Date.now();
    },

    save: async () => finished !== undefined && onDevice(finished.save()),

    async release() {
      // A later launch sweeps away what is spared here.
      if (Date.now() - sharedAt > SHARE_GRACE_MS) await finished?.remove();
    },
  };
}
