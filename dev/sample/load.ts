import { createCore } from "~/core";
import { updateGroup } from "~/hosts/groups";
import type { Services } from "~/services";
import { groupIdOf } from "~/store/groups";
import type { PracticeLogin, Shop } from "../preview-settings";
import { sampleCredential, sampleHosts, sampleShop, sampleSnippets, sampleTunnels } from "./records";

/** Adds the samples that are missing. The user's own records, and their changes to the samples, stay. */
export async function loadSample(services: Services, practice: PracticeLogin, shop?: Shop): Promise<void> {
  const { store, keychain, lock } = createCore(services);
  await lock.check();
  // No secret can be saved behind App lock.
  if (lock.state.getState().phase !== "off") return;

  const shopRecords = shop && sampleShop(shop);
  const hosts = [...sampleHosts(practice), ...(shopRecords?.hosts ?? [])];

  store.transaction(() => {
    store.credentials.addMissing([sampleCredential]);
    store.hosts.addMissing(hosts);
    store.knownHosts.putAll(shopRecords?.knownHosts ?? []);
    if (!store.groups.get(groupIdOf("Production"))) updateGroup(store, "Production", { isProduction: true });
    store.snippets.addMissing(sampleSnippets);
    store.tunnels.addMissing(sampleTunnels);

    // The browser's storage outlives a checkout, and the next one has another port and password.
    for (const { id, host, port } of hosts) {
      const stored = store.hosts.get(id);
      if (stored?.host === host && stored.credentialId === sampleCredential.id) store.hosts.update(id, { port });
    }
  });

  const secret = { password: practice.password };
  const saved = await keychain.readSecret(sampleCredential).catch(() => undefined);
  if (JSON.stringify(saved) !== JSON.stringify(secret)) await keychain.writeSecret(sampleCredential, secret);
}
