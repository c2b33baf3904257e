import { waitFor } from "@testing-library/react-native";

export function addHost({ store, services }, fields = {}) {
  const id = services.cipher.randomId();
  const usual = { label: "web-1", host: "web.example", port: 22, username: "admin", authMethod: "password" };
  store.hosts.put({ ...usual, id, keepAliveSec: 30, createdAt: new Date().toISOString(), ...fields });
  return store.hosts.get(id);
}

/** Connects to a trusted, scripted server and shows the session, once it has reached `state`. */
export async function addSession(core, script = {}, state = "open", hostFields = {}) {
  const host = addHost(core, hostFields);
  const { algo, fingerprint } = core.services.transport.addServer(`${host.host}:${host.port}`, script).script.hostKey;
  core.store.knownHosts.put({ ...host, algo, fingerprintSha256: fingerprint, addedAt: host.createdAt });

  const session = core.sessions.open(host);
  core.workspace.show(session);
  await waitFor(() => expect(session.status.getState().state).toBe(state));
  return session;
}
