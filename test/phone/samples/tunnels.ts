import { waitFor } from "@testing-library/react-native";
import { addHost, addSession } from "../support/records";

export function addTunnel({ store, services }, host, fields = {}) {
  const id = services.cipher.randomId();
  const usual = { type: "local", bindPort: 8080, destHost: "localhost", destPort: 80, autoStart: false };
  store.tunnels.put({ ...usual, id, hostId: host.id, ...fields });
  return id;
}

/** One active tunnel, and one whose port it has taken. Returns the first. */
async function startRivals(core) {
  const { host } = await addSession(core);
  const ids = [addTunnel(core, host), addTunnel(core, host, { type: "dynamic" })];
  for (const id of ids) core.tunnels.start(id);
  await waitFor(() => expect(ids.map((id) => core.tunnels.statusOf(id).state)).toEqual(["active", "failed"]));
  return { id: ids[0] };
}

export const routes = {
  "/tunnels": [() => {}, (core) => void addHost(core), async (core) => void (await startRivals(core))],
  "/tunnels/new": (core) => void addHost(core),
  "/tunnels/[id]": startRivals,
  "/session": async (core) => {
    await startRivals(core);
    core.workspace.show(core.sessions.all()[0], "tunnels");
  },
  "/hosts/[id]": (core) => {
    const host = addHost(core);
    addTunnel(core, host);
    return { id: host.id };
  },
};
