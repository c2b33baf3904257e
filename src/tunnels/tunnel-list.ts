import { sortHosts } from "~/hosts/host-list";
import type { Host } from "~/store/hosts";
import type { Tunnel } from "~/store/tunnels";
import { search } from "~/utils/search";
import { formatRoute } from "./route";

/** With no tunnel, it is its host's heading. */
export interface TunnelListItem {
  host: Host;
  tunnel?: Tunnel;
}

/** The tunnels that match `query`, under their hosts, which are in the order of the Hosts screen. */
export function listTunnels(hosts: readonly Host[], tunnels: readonly Tunnel[], query: string): TunnelListItem[] {
  const byHost = new Map<string, Tunnel[]>(hosts.map((host) => [host.id, []]));
  for (const tunnel of tunnels) byHost.get(tunnel.hostId)?.push(tunnel);
  const rowsOf = (host: Host) => byHost.get(host.id)?.map((tunnel) => ({ host, tunnel })) ?? [];
  const rows = sortHosts(hosts.filter((host) => byHost.get(host.id)?.length)).flatMap(rowsOf);

  const found = search(
    rows,
    query,
    ({ host, tunnel }) => `${host.label} ${formatRoute(tunnel)} ${"destHost" in tunnel ? tunnel.destHost : ""}`,
  );
  return found.flatMap((row, index) => (row.host === found[index - 1]?.host ? [row] : [{ host: row.host }, row]));
}
