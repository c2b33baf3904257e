import type { ForwardRequest } from "~/ssh/forward";
import type { Store } from "~/store";
import { nameOfCopy } from "~/store/copy-name";
import { NAME_LIMIT } from "~/store/fields";
import type { Host } from "~/store/hosts";
import { requestOf } from "~/tunnels/route";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import { emptyPlan, type ImportPlan, planTunnel } from "../plan";
import { readConfig } from "./blocks";
import { type Line, noteOn } from "./lines";
import { Resolver } from "./resolver";
import { routeOf, type Stop } from "./route";

export interface PlanContext {
  store: Store;
  newId(): string;
}

// A config has no ids, so these tell which records are the same.

function hostKey({ label, host, port, username, jumpHostId }: Stop & Pick<Host, "jumpHostId">): string {
  return JSON.stringify([label, host.toLowerCase(), port, username, jumpHostId]);
}

function tunnelKey(hostId: string, forward: ForwardRequest): string {
  return JSON.stringify([hostId, requestOf(forward)]);
}

function labelOf({ label, host }: Stop): string {
  const name = label.trim() || host;
  return name.length > NAME_LIMIT ? nameOfCopy(name, "…") : name;
}

/**
 * Makes a host of each alias and each jump host, and a tunnel of each forward. Throws `UsernameNeeded` if a host has no
 * `User` and there is no `defaultUser`.
 */
export function planConfigImport(lines: Line[], { store, newId }: PlanContext, defaultUser?: string): ImportPlan {
  const config = readConfig(lines);
  const resolver = new Resolver(config, defaultUser);
  const plan = { ...emptyPlan(), notes: config.notes };
  const createdAt = new Date().toISOString();
  const { resumeWithTmux, useMosh } = store.settings.get();
  const savedHosts = new Map(store.hosts.all().map((host) => [hostKey(host), host.id]));
  const savedTunnels = new Set(store.tunnels.all().map((tunnel) => tunnelKey(tunnel.hostId, tunnel)));
  const hostIds = new Map<string, string>();
  const tunnelKeys = new Set<string>();

  function addHost(stop: Stop, jumpHostId: string | undefined): string {
    const host = { ...stop, label: labelOf(stop), jumpHostId };
    const key = hostKey(host);
    const id = hostIds.get(key) ?? savedHosts.get(key) ?? newId();
    if (hostIds.has(key)) return id;
    if (hostIds.set(key, id).size > MOST_RECORDS) throw new ImportError("tooMany");
    if (savedHosts.has(key)) plan.duplicates.hosts++;
    else
      plan.hosts.push({
        ...host,
        id,
        createdAt,
        legacyAlgorithms: false,
        resumeWithTmux,
        useMosh: useMosh && !jumpHostId,
      });
    return id;
  }

  function addTunnel(hostId: string, forward: ForwardRequest): void {
    const key = tunnelKey(hostId, forward);
    if (tunnelKeys.has(key)) return;
    if (tunnelKeys.add(key).size > MOST_RECORDS) throw new ImportError("tooMany");
    if (savedTunnels.has(key)) plan.duplicates.tunnels++;
    // ssh opens a host's forwards with every connection.
    else planTunnel(plan, store, { ...forward, id: newId(), hostId, autoStart: true });
  }

  for (const [alias, line] of config.aliases) {
    const route = routeOf(resolver, alias);
    if (!Array.isArray(route)) {
      plan.notes.push({ reason: route.reason, line: (route.line ?? line).number, text: alias });
      continue;
    }
    const hostId = route.reduce((jumpHostId, stop) => addHost(stop, jumpHostId || undefined), "");
    const { options, forwards } = resolver.resolve(alias);
    if (["yes", "true"].includes(options.clearallforwardings?.value ?? "")) continue;
    for (const forward of forwards) addTunnel(hostId, forward);
  }

  for (const { line, uncertain } of resolver.unused) if (line && !uncertain) plan.notes.push(noteOn(line, "unmatched"));
  plan.notes.sort((a, b) => (a.line ?? 0) - (b.line ?? 0));
  return plan;
}
