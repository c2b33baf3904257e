import { formatEndpoint } from "~/addresses/address";
import { routeTo } from "~/addresses/route";
import { hasCode } from "~/errors/app-error";
import type { HostKey } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { KnownHost, TrustedRoute } from "~/store/known-hosts";
import { sortByText } from "~/utils/sort";

/** A key is trusted for a destination: a host name and port, together with the jump hosts that lead there. */
export interface Destination {
  host: Host;
  jumpHosts: readonly Host[];
}

interface KnownKeys {
  /** These keys are trusted for the destination. While there is one, any other key counts as changed. */
  trusted: KnownHost[];
  /** These keys are trusted for the same name and port on other routes, which may lead to other servers. */
  elsewhere: KnownHost[];
}

function endpointOf({ host, port }: Host | KnownHost): string {
  return formatEndpoint(host.toLowerCase(), port);
}

function sameRoute(a: TrustedRoute, b: TrustedRoute): boolean {
  return a.join(" ") === b.join(" ");
}

function isTrustedOn({ routes }: KnownHost, route: TrustedRoute): boolean {
  return routes?.some((other) => sameRoute(other, route)) ?? true;
}

export function isSameKey(known: KnownHost, key: HostKey): boolean {
  return known.algo === key.algo && known.fingerprintSha256 === key.fingerprint;
}

export function findKnownKeys({ knownHosts }: Store, { host, jumpHosts }: Destination): KnownKeys {
  const endpoint = endpointOf(host);
  const route = jumpHosts.map(endpointOf);
  const all = knownHosts.all().filter((known) => endpointOf(known) === endpoint);
  return {
    trusted: all.filter((known) => isTrustedOn(known, route)),
    elsewhere: all.filter((known) => !isTrustedOn(known, route)),
  };
}

/** Adds the destination's route to a known key, unless the key already names it. */
export function addRoute({ knownHosts }: Store, { id, routes = [] }: KnownHost, { jumpHosts }: Destination): void {
  const route = jumpHosts.map(endpointOf);
  if (!routes.some((other) => sameRoute(other, route))) knownHosts.update(id, { routes: [...routes, route] });
}

/** Makes `key` the only one that is trusted for the destination. Other routes keep their keys. */
export function replaceKeys(store: Store, destination: Destination, key: HostKey, newId: () => string): void {
  const { knownHosts } = store;
  const { host, port } = destination.host;
  const route = destination.jumpHosts.map(endpointOf);
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  const existing = elsewhere.find((known) => isSameKey(known, key));

  store.transaction(() => {
    for (const old of trusted) {
      const routes = old.routes?.filter((other) => !sameRoute(other, route)) ?? [];
      if (routes.length > 0) knownHosts.update(old.id, { routes });
      else knownHosts.remove(old.id);
    }
    if (existing) return addRoute(store, existing, destination);
    const addedAt = new Date().toISOString();
    knownHosts.put({
      id: newId(),
      host,
      port,
      algo: key.algo,
      fingerprintSha256: key.fingerprint,
      routes: [route],
      addedAt,
    });
  });
}

/**
 * Limits each key that names no routes to those on which saved hosts have connected to its address. Otherwise another
 * server at that address, behind another jump host, would look like a changed key.
 */
export function assignRoutes({ knownHosts, hosts }: Store): void {
  const unassigned = knownHosts.all().filter(({ routes }) => !routes);
  if (unassigned.length === 0) return;
  const jumpHostIds = new Set(hosts.all().map(({ jumpHostId }) => jumpHostId));
  const saved = groupByEndpoint(hosts.all());
  const assigned = unassigned.flatMap((known) => {
    const used = saved.get(endpointOf(known))?.filter(({ host }) => host.lastConnectedAt || jumpHostIds.has(host.id));
    const routes = new Map(used?.map(({ route }) => [route.join(" "), route]));
    return routes.size > 0 ? { ...known, routes: [...routes.values()] } : [];
  });
  ifStorable(() => knownHosts.putAll(assigned));
}

/** Groups hosts by name and port, each with its route. A host whose jump hosts are missing or loop is left out. */
function groupByEndpoint(hosts: readonly Host[]): Map<string, { host: Host; route: TrustedRoute }[]> {
  const byId = new Map(hosts.map((host) => [host.id, host]));
  const groups = new Map<string, { host: Host; route: TrustedRoute }[]>();
  for (const host of hosts) {
    try {
      const route = routeTo(host, (id) => byId.get(id))
        .slice(0, -1)
        .map(endpointOf);
      const group = groups.get(endpointOf(host)) ?? [];
      group.push({ host, route });
      groups.set(endpointOf(host), group);
    } catch (error) {
      if (!hasCode(error, "jumpLoop", "jumpHostMissing")) throw error;
    }
  }
  return groups;
}

export interface ListedKnownHost extends KnownHost {
  endpoint: string;
  /** The labels name the saved hosts that this key is trusted for. */
  labels: string;
}

/** Lists the trusted keys in order of endpoint. */
export function listKnownHosts(known: readonly KnownHost[], hosts: readonly Host[]): ListedKnownHost[] {
  const saved = groupByEndpoint(hosts);
  return sortByText(known, endpointOf).map((entry) => {
    const endpoint = endpointOf(entry);
    const users = saved.get(endpoint)?.filter(({ route }) => isTrustedOn(entry, route)) ?? [];
    return { ...entry, endpoint, labels: users.map(({ host }) => host.label).join(", ") };
  });
}

/** Gives the text that a search of Known hosts looks through. */
export function knownHostText({ endpoint, routes = [], labels, algo, fingerprintSha256 }: ListedKnownHost): string {
  return [endpoint, ...routes.flat(), labels, algo, fingerprintSha256].join(" ");
}
