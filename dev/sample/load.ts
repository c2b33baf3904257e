import { createCore } from "~/core";
import type { Services } from "~/services";
import type { PracticeLogin } from "../preview-settings";
import { sampleCredential, sampleHosts, sampleSnippets, sampleTunnels } from "./records";

/** Adds the samples that are missing. The user's own records, and their changes to the samples, stay. */
export async function loadSample(services: Services, practice: PracticeLogin): Promise<void> {
  const { store, keychain, lock } = createCore(services);
  await lock.check();
  // No secret can be saved behind App lock.
  if (lock.state.getState().phase !== "off") return;

  const hosts = sampleHosts(practice);

  store.transaction(() => {
    store.credentials.addMissing([sampleCredential]);
    store.hosts.addMissing(hosts);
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
