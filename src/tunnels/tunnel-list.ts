import { sortHosts } from "~/hosts/host-list";
import type { Host } from "~/store/hosts";
import type { Tunnel } from "~/store/tunnels";
import { search } from "~/utils/search";
import { formatRoute } from "./route";

/** An item with no tunnel is its host's heading. */
export interface TunnelListItem {
  host: Host;
  tunnel?: Tunnel;
}

type TunnelEntry = Required<TunnelListItem>;

/** Lists the tunnels of `hosts`, with the hosts in the order of the Hosts screen. */
export function listTunnels(hosts: readonly Host[], tunnels: readonly Tunnel[]): TunnelEntry[] {
  const byHost = new Map<string, Tunnel[]>(hosts.map((host) => [host.id, []]));
  for (const tunnel of tunnels) byHost.get(tunnel.hostId)?.push(tunnel);
  const rowsOf = (host: Host) => byHost.get(host.id)?.map((tunnel) => ({ host, tunnel })) ?? [];
  return sortHosts(hosts.filter((host) => byHost.get(host.id)?.length)).flatMap(rowsOf);
}

export function findTunnels(rows: readonly TunnelEntry[], query: string): readonly TunnelEntry[] {
  return search(
    rows,
    query,
    ({ host, tunnel }) =>
      `${host.label} ${tunnel.name ?? ""} ${formatRoute(tunnel)} ${"destHost" in tunnel ? tunnel.destHost : ""}`,
  );
}

export function withHostHeadings(rows: readonly TunnelEntry[]): TunnelListItem[] {
  return rows.flatMap((row, index) => (row.host === rows[index - 1]?.host ? [row] : [{ host: row.host }, row]));
}
