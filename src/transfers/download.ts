import type { CachedFile, DeviceFiles } from "~/services/device-files";
import type { RemotePath } from "~/ssh/sftp";
import { downloadFile } from "./download-file";
import { downloadFolder } from "./folder/download-folder";
import { zipFolder } from "./folder/zip";
import { isSmall } from "./lanes";
import { localName } from "./local-name";
import { onDevice } from "./on-device";
import type { StoredTransfer } from "./stored-transfer";
import type { Job } from "./transfer";

/** Another app may take this long to open a file that was shared with it. */
const SHARE_GRACE_MS = 60_000;

export interface RemoteFile {
  path: RemotePath;
  size: number | null;
  isFolder?: boolean;
}

/** Makes the job that brings a file or folder into the device's cache, from where the user saves or shares it. */
export function downloadJob(device: DeviceFiles, stored: StoredTransfer): Job {
  const { record } = stored;
  const cached = (): CachedFile | undefined => (record.cachedId ? device.reopen(record.cachedId) : undefined);
  let zip: CachedFile | undefined;
  let shared: { id: string; at: number } | undefined;

  async function reserve(): Promise<CachedFile> {
    const file = await onDevice(device.reserve(localName(record.remotePath)));
    record.cachedId = file.id;
    // A small file is not worth a write of its own. If the app is ended first, a later launch sweeps it away.
    if (!isSmall(record.size)) stored.save();
    return file;
  }

  async function discard(): Promise<void> {
    const removing = release().catch(() => {});
    if (record.cachedId) stored.save({ cachedId: undefined, file: undefined, folder: undefined });
    await removing;
  }

  async function release(): Promise<void> {
    // A later launch sweeps away what is spared here.
    const sparedId = shared && Date.now() - shared.at < SHARE_GRACE_MS ? shared.id : undefined;
    const files = [cached(), zip].filter((file) => file?.id !== sparedId);
    zip = undefined;
    for (const file of files) await file?.remove();
  }

  return {
    stored,
    discard,
    release,

    async run(attempt) {
      // An earlier zip lacks what this attempt adds. Another app may still be reading it, so a later launch sweeps it away.
      zip = undefined;
      // The system may have cleared the cache since the last attempt.
      const partial = cached();
      if (partial && !(await onDevice(partial.at("").exists()))) await discard();
      const target = cached() ?? (await reserve());
      if (record.isFolder) return downloadFolder(stored, target, attempt);
      const source = { path: record.remotePath, size: record.size };
      await downloadFile(source, target.at(""), { ...attempt, stored, progress: (record.file ??= {}) });
    },

    async share(onZipped, signal) {
      const download = cached();
      if (!download) return;
      if (record.isFolder) {
        zip ??= await zipFolder(device, stored, download, onZipped, signal).finally(() => onZipped(undefined));
      }
      const file = zip ?? download;
      await onDevice(file.share());
      shared = { id: file.id, at: Date.now() };
    },

    async save() {
      const download = cached();
      return download !== undefined && onDevice(download.save());
    },
  };
}
