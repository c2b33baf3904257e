import dayjs from "dayjs";
import type { DeviceFiles, CachedFile } from "~/services/device-files";
import type { Store } from "~/store";
import { onDevice } from "~/transfers/on-device";
import { exportedHostSchema, FORMAT, FORMAT_VERSION } from "./format";

export function writeExport({ hosts, snippets, tunnels }: Store, appVersion: string): string {
  const contents = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    appVersion,
    exportedAt: new Date().toISOString(),
    hosts: hosts.all().flatMap((host) => (host.isTemporary ? [] : exportedHostSchema.parse(host))),
    snippets: snippets.all(),
    tunnels: tunnels.all().filter(({ hostId }) => !hosts.get(hostId)?.isTemporary),
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

/** Opens the share sheet. The receiver may read the file late, so it is left for a later launch to sweep away. */
export async function shareExport(files: DeviceFiles, text: string): Promise<void> {
  await onDevice((await createExportFile(files, text)).share());
}

/** Saves the export where the user chooses, and resolves with whether it did. The app keeps no copy. */
export async function saveExport(files: DeviceFiles, text: string): Promise<boolean> {
  const file = await createExportFile(files, text);
  // A later launch sweeps away what cannot be deleted now.
  return onDevice(file.save()).finally(() => file.remove().catch(() => {}));
}

async function createExportFile(files: DeviceFiles, text: string): Promise<CachedFile> {
  const file = await onDevice(files.reserve(`whelk-${dayjs().format("YYYY-MM-DD")}.json`));
  await onDevice(file.write(text));
  return file;
}
