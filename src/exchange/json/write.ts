import dayjs from "dayjs";
import { groupNames } from "~/hosts/groups";
import type { DeviceFiles, CachedFile } from "~/services/device-files";
import type { Store } from "~/store";
import { groupIdOf } from "~/store/groups";
import type { Host } from "~/store/hosts";
import { onDevice } from "~/transfers/on-device";
import { groupBy } from "~/utils/group-by";
import { EXPORTED_SETTINGS, type ExportContents, exportedHostSchema, FORMAT, FORMAT_VERSION } from "./format";

/** An export `forNewPhone` also carries known hosts, settings and which hosts share a credential. None has a secret. */
export function writeExport(store: Store, appVersion: string, { forNewPhone = false } = {}): string {
  const { hosts, groups, snippets, tunnels } = store;
  const saved = hosts.all().filter(({ isTemporary }) => !isTemporary);
  const productionGroups = groupNames(saved).filter((name) => groups.get(groupIdOf(name))?.isProduction);
  const contents = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    appVersion,
    exportedAt: new Date().toISOString(),
    hosts: saved.map((host) => exportedHostSchema.parse(host)),
    ...(productionGroups.length > 0 && { groups: productionGroups.map((name) => ({ name, isProduction: true })) }),
    snippets: snippets.all(),
    tunnels: tunnels.all().filter(({ hostId }) => !hosts.get(hostId)?.isTemporary),
    ...(forNewPhone && {
      sharedCredentials: listSharedCredentials(store, saved),
      knownHosts: store.knownHosts.all(),
      hostKeyRules: store.hostKeyRules.all(),
      settings: Object.fromEntries(EXPORTED_SETTINGS.map((name) => [name, store.settings.get()[name]])),
    }),
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

function listSharedCredentials({ credentials }: Store, hosts: readonly Host[]): ExportContents["sharedCredentials"] {
  const uses = hosts.flatMap((host) => {
    const credential = credentials.get(host.credentialId) ?? host.missingCredential;
    return credential ? { hostId: host.id, credential } : [];
  });
  return [...groupBy(uses, ({ credential }) => credential.id).values()]
    .filter((alike) => alike.length > 1)
    .map((alike) => ({ name: alike[0]!.credential.name, hostIds: alike.map(({ hostId }) => hostId) }));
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
