import { formatEndpoint } from "~/addresses/address";
import { routeTo } from "~/addresses/route";
import { hasCode } from "~/errors/app-error";
import type { HostKey } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { KnownHost, TrustedRoute } from "~/store/known-hosts";
import { removeImportedKeys } from "./host-key-rules";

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

/** This is a host's own key, or that of the authority which certified it. */
type TrustedKey = HostKey & Pick<KnownHost, "isAuthority">;

function endpointOf({ host, port }: Host | KnownHost): string {
  return formatEndpoint(host.toLowerCase(), port);
}

/** Gives the name under which a key is trusted: the alias if there is one, and otherwise the address and port. */
export function trustedNameOf(host: Host | KnownHost): string {
  return host.hostKeyAlias?.toLowerCase() ?? endpointOf(host);
}

function sameRoute(a: TrustedRoute, b: TrustedRoute): boolean {
  return a.join(" ") === b.join(" ");
}

export function isTrustedOn({ routes }: KnownHost, route: TrustedRoute): boolean {
  return routes?.some((other) => sameRoute(other, route)) ?? true;
}

export function isSameKey(known: KnownHost, key: TrustedKey): boolean {
  return (
    !known.isAuthority === !key.isAuthority && known.algo === key.algo && known.fingerprintSha256 === key.fingerprint
  );
}

export function findKnownKeys({ knownHosts }: Store, { host, jumpHosts }: Destination): KnownKeys {
  const name = trustedNameOf(host);
  const route = jumpHosts.map(endpointOf);
  const all = knownHosts.all().filter((known) => trustedNameOf(known) === name);
  return {
    trusted: all.filter((known) => isTrustedOn(known, route)),
    elsewhere: all.filter((known) => !isTrustedOn(known, route)),
  };
}

/** Trusts `key` for the destination, beside any others. It writes nothing if that is so already. */
export function trustKey(store: Store, destination: Destination, key: TrustedKey, newId: () => string): void {
  const { host, port, hostKeyAlias } = destination.host;
  const route = destination.jumpHosts.map(endpointOf);
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  const { routes = [], ...known }: KnownHost = [...trusted, ...elsewhere].find((other) => isSameKey(other, key)) ?? {
    id: newId(),
    host,
    port,
    hostKeyAlias,
    algo: key.algo,
    fingerprintSha256: key.fingerprint,
    isAuthority: key.isAuthority,
    addedAt: new Date().toISOString(),
  };
  if (!routes.some((other) => sameRoute(other, route))) store.knownHosts.put({ ...known, routes: [...routes, route] });
}

/** Makes `key` the only one that is trusted for the destination. Other routes keep their keys. */
export function replaceKeys(store: Store, destination: Destination, key: HostKey, newId: () => string): void {
  const { knownHosts } = store;
  const route = destination.jumpHosts.map(endpointOf);
  const { trusted, elsewhere } = findKnownKeys(store, destination);

  store.transaction(() => {
    for (const old of trusted) {
      const routes = old.routes?.filter((other) => !sameRoute(other, route)) ?? [];
      if (routes.length > 0) knownHosts.update(old.id, { routes });
      else knownHosts.remove(old.id);
    }
    // Where other routes lead to the same name, the imported keys may be those of their servers.
    if (elsewhere.length === 0) removeImportedKeys(store, destination.host);
    trustKey(store, destination, key, newId);
  });
}

/** Forgets a trusted key, and the imported keys that would let the next connection trust its host without a question. */
export function forgetKey(store: Store, id: string): void {
  const known = store.knownHosts.get(id);
  if (!known) return;
  store.transaction(() => {
    store.knownHosts.remove(id);
    removeImportedKeys(store, known);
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
  const saved = groupByName(hosts.all());
  const assigned = unassigned.flatMap((known) => {
    const used = saved
      .get(trustedNameOf(known))
      ?.filter(({ host }) => host.lastConnectedAt || jumpHostIds.has(host.id));
    const routes = new Map(used?.map(({ route }) => [route.join(" "), route]));
    return routes.size > 0 ? { ...known, routes: [...routes.values()] } : [];
  });
  ifStorable(() => knownHosts.putAll(assigned));
}

/** Groups hosts by their trusted name, each with its route. A host whose jump hosts are missing or loop is left out. */
export function groupByName(hosts: readonly Host[]): Map<string, { host: Host; route: TrustedRoute }[]> {
  const byId = new Map(hosts.map((host) => [host.id, host]));
  const groups = new Map<string, { host: Host; route: TrustedRoute }[]>();
  for (const host of hosts) {
    try {
      const route = routeTo(host, (id) => byId.get(id))
        .slice(0, -1)
        .map(endpointOf);
      const group = groups.get(trustedNameOf(host)) ?? [];
      group.push({ host, route });
      groups.set(trustedNameOf(host), group);
    } catch (error) {
      if (!hasCode(error, "jumpLoop", "jumpHostMissing")) throw error;
    }
  }
  return groups;
}
