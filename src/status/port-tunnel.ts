import type { Store } from "~/store";
import { NAME_LIMIT } from "~/store/fields";
import type { Tunnel } from "~/store/tunnels";
import type { TunnelStatus } from "~/tunnels/status";
import type { Tunnels } from "~/tunnels/tunnels";
import type { ListeningPort } from "./sample";

const FIRST_UNPRIVILEGED_PORT = 1024;
const LAST_PORT = 65535;
const MOST_PORTS_TRIED = 20;
/** This turns 80 into 8080 and 443 into 8443. */
const PRIVILEGED_PORT_SHIFT = 8000;
const WILDCARD_DESTINATIONS: Partial<Record<string, string>> = {
  "*": "localhost",
  "0.0.0.0": "127.0.0.1",
  "::": "::1",
};

export function listensEverywhere({ address }: ListeningPort): boolean {
  return address in WILDCARD_DESTINATIONS;
}

function destinationOf({ address }: ListeningPort): string {
  return WILDCARD_DESTINATIONS[address] ?? address;
}

/** Finds a saved local tunnel of the host that already leads to the port. */
export function findTunnel(saved: readonly Tunnel[], hostId: string, port: ListeningPort): Tunnel | undefined {
  const destination = destinationOf(port);
  const isLoopback = Object.values(WILDCARD_DESTINATIONS).includes(destination);
  const names = [destination, isLoopback && "localhost", port.address === "*" && "127.0.0.1"];
  return saved.find(
    (tunnel) =>
      tunnel.hostId === hostId &&
      tunnel.type === "local" &&
      tunnel.destPort === port.port &&
      names.includes(tunnel.destHost),
  );
}

/** Makes a local tunnel to the port. It listens on the same number, or on the next that no saved tunnel has. */
export function newTunnel(saved: readonly Tunnel[], hostId: string, port: ListeningPort, id: string): Tunnel {
  const taken = new Set(saved.filter(({ type }) => type !== "remote").map(({ bindPort }) => bindPort));
  let bindPort = port.port < FIRST_UNPRIVILEGED_PORT ? port.port + PRIVILEGED_PORT_SHIFT : port.port;
  while (taken.has(bindPort)) bindPort = bindPort === LAST_PORT ? FIRST_UNPRIVILEGED_PORT : bindPort + 1;
  const name = port.program?.slice(0, NAME_LIMIT).trim() || undefined;
  return {
    id,
    hostId,
    name,
    type: "local",
    bindPort,
    destHost: destinationOf(port),
    destPort: port.port,
    autoStart: false,
  };
}

/** Saves and starts a new tunnel to the port. If another app on the device has its number, it moves on to the next. */
export async function openTunnel(
  { store, tunnels }: { store: Store; tunnels: Tunnels },
  hostId: string,
  port: ListeningPort,
  id: string,
): Promise<void> {
  const tried: Tunnel[] = [];
  while (tried.length < MOST_PORTS_TRIED) {
    const tunnel = newTunnel([...store.tunnels.all(), ...tried], hostId, port, id);
    store.tunnels.put(tunnel);
    tunnels.start(id);
    if ((await outcomeOfStart(tunnels, id)).lastError !== "portInUse") return;
    tried.push(tunnel);
  }
}

function outcomeOfStart(tunnels: Tunnels, id: string): Promise<TunnelStatus> {
  return new Promise((resolve) => {
    const unsubscribe = tunnels.state.subscribe(() => {
      const status = tunnels.statusOf(id);
      if (status.state === "starting") return;
      unsubscribe();
      resolve(status);
    });
  });
}
