import { randomUUID } from "node:crypto";
import type { Host } from "~/store/hosts";

/**
 * Gives a `createTestCore` core a trusted host for one of the harness's servers, which signs in with the server's own
 * key or, on the practice server, its password. `{ port: relay.port }` goes through a relay.
 */
export async function addServerHost(core, server, fields: Partial<Host> = {}): Promise<Host> {
  const { host, port, username, privateKey, password, hostKey } = server;
  const login = async () =>
    privateKey
      ? { authMethod: "key", credentialId: (await core.keychain.addKey("Key", { privateKey })).id }
      : { password };
  const saved = await core.addHost({
    host,
    port,
    username,
    ...("credentialId" in fields || (await login())),
    ...fields,
  });
  core.store.knownHosts.put({
    id: randomUUID(),
    host: saved.host,
    port: saved.port,
    algo: hostKey.algo,
    fingerprintSha256: hostKey.fingerprint,
    addedAt: saved.createdAt,
  });
  return saved;
}
