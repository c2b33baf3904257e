import type { Connections } from "~/connections/connections";
import type { HostConnection } from "~/connections/host-connection";
import type { ConnectionDetails, SshConnection } from "~/ssh/transport";
import type { Sessions } from "./sessions";

const PRIVATE_ADDRESS = /^(10|127|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168)\.|^f[cde]\w\w:/;

/**
 * Names the link at which a connection's data queues. Servers on the internet share the phone's way out to it. Those on a
 * private network, such as the Wi-Fi or a VPN, share that network, which the phone's own address in it stands for.
 */
function linkOf({ address = "", localAddress = "" }: ConnectionDetails): string {
  const ipv6Network = /^(\w+:){4}/.exec(localAddress)?.[0];
  const isNearby = PRIVATE_ADDRESS.test(address) || (ipv6Network && address.startsWith(ipv6Network));
  return isNearby ? localAddress : "internet";
}

/** Has copies and tunnels hold back while a live terminal on the same link is in view, and at no other time. */
export function paceForEcho(connections: Connections, sessions: Sessions): void {
  // A Mosh tab outlives its SSH connection, so a link is remembered until the next one is known.
  const links = new WeakMap<HostConnection, string>();
  const asked = new WeakSet<SshConnection>();

  function update(): void {
    const inView = sessions.state.getState().live.filter(({ terminal }) => terminal.visible.getState());
    const typedOn = new Set(inView.map(({ connection }) => links.get(connection.firstHop)));
    typedOn.delete(undefined);
    for (const connection of connections.active()) {
      connection.setInteractive(typedOn.has(links.get(connection.firstHop)));
    }
  }

  async function findLink(connection: HostConnection): Promise<void> {
    const { ssh } = connection;
    if (!ssh || asked.has(ssh)) return;
    asked.add(ssh);
    // The details fail only if the connection has already ended.
    const details = await ssh.details().catch(() => undefined);
    if (details) links.set(connection, linkOf(details));
    update();
  }

  connections.changed.subscribe((connection) => void findLink(connection));
  sessions.state.subscribe(({ live }) => {
    // A store keeps a listener only once, however often it is given.
    for (const { terminal } of live) terminal.visible.subscribe(update);
    update();
  });
}
