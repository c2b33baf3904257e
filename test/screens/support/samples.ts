import { readFileSync } from "node:fs";
import path from "node:path";
import { sampleCredential, sampleHosts, sampleSnippets, sampleTunnels } from "../../../dev/sample/records";
import { ROOT } from "../../../scripts/lib/paths";
import type { Seed } from "../../browser/support/seed";
import type { PracticeServer } from "../../harness";

export const readSample = (file: string) => readFileSync(path.join(ROOT, file), "utf8");

/** The preview's samples, trusted and at addresses like real ones. `changes` go to the host that has each label. */
export function sampleSeed(practice: PracticeServer, { changes = {}, prepare, ...seed }: SampleOptions): Seed {
  const hosts = sampleHosts(practice).map((host) => ({
    ...host,
    host: `${host.label}.example`,
    port: 22,
    password: null,
    ...changes[host.label],
  }));
  return {
    hosts,
    knownHosts: hosts.map(({ host, port }) => ({ host, port })),
    snippets: sampleSnippets,
    tunnels: [
      { bindPort: 8080, destPort: 80, destHost: "localhost" },
      { bindPort: 3000, destPort: 3000, destHost: "grafana" },
      ...sampleTunnels,
    ],
    ...seed,
    async prepare(core) {
      core.store.credentials.put({ ...sampleCredential, name: "deploy" });
      await core.keychain.writeSecret(sampleCredential, { password: practice.password });
      await prepare?.(core);
    },
  };
}

export interface SampleOptions extends Seed {
  route?: string;
  changes?: Record<string, Seed["hosts"][number]>;
}
