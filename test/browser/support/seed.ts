import { randomUUID } from "node:crypto";
import type { Core } from "~/core";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import type { Settings } from "~/store/settings";
import type { Snippet } from "~/store/snippets";
import type { Tunnel } from "~/store/tunnels";
import type { PracticeServer } from "../../harness";

/** What is already stored when the app starts. Each record needs only the fields that the test cares about. */
export interface Seed {
  /** By default labelled "Practice", at the practice server, with its password saved. A null password saves none. */
  hosts?: (Partial<Host> & { password?: string | null })[];
  /** By default the practice server's own key, so `[{}]` trusts it. */
  knownHosts?: Partial<KnownHost>[];
  /** By default named after their body. */
  snippets?: Partial<Snippet>[];
  /** By default local, on the first host, and started by hand. */
  tunnels?: Partial<Tunnel>[];
  settings?: Partial<Settings>;
  /** Writes anything else, after the records above. */
  prepare?: (core: Core) => unknown;
}

export async function applySeed(core: Core, seed: Seed, practice: PracticeServer) {
  const { store, keychain } = core;
  const { host, port, username, hostKey } = practice;
  const now = new Date().toISOString();
  const put = (collection, defaults, fields) => collection.put({ id: randomUUID(), ...defaults, ...fields });

  for (const { password = practice.password, label = "Practice", ...fields } of seed.hosts ?? []) {
    const credentialId = password === null ? undefined : (await keychain.addPassword(label, password)).id;
    const login = { host, port, username, authMethod: "password", credentialId };
    put(store.hosts, { ...login, label, keepAliveSec: 30, createdAt: now }, fields);
  }
  for (const fields of seed.knownHosts ?? []) {
    const key = { algo: hostKey.algo, fingerprintSha256: hostKey.fingerprint };
    put(store.knownHosts, { ...key, host, port, addedAt: now }, fields);
  }
  for (const [sortIndex, fields] of (seed.snippets ?? []).entries()) {
    put(store.snippets, { name: fields.body, tags: [], runOnTap: false, sortIndex, updatedAt: now }, fields);
  }
  for (const fields of seed.tunnels ?? []) {
    const hostId = store.hosts.all()[0]?.id;
    put(store.tunnels, { hostId, type: "local", destHost: "127.0.0.1", autoStart: false }, fields);
  }
  for (const [name, value] of Object.entries(seed.settings ?? {})) store.settings.set(name as keyof Settings, value);

  await seed.prepare?.(core);
}
