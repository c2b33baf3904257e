import { sortSnippets } from "~/snippets/snippet-list";
import type { Store } from "~/store";
import type { Identified } from "~/store/collection";
import type { Host } from "~/store/hosts";
import type { Snippet } from "~/store/snippets";
import { formatRoute } from "~/tunnels/route";
import { emptyPlan, type ImportPlan, planTunnel, type RecordKind, type Records } from "../plan";
import { fieldError } from "./read";

/** Fits an export's records to those on the device. No reference in the plan dangles. */
export function planJsonImport(file: Records, store: Store): ImportPlan {
  const plan = emptyPlan();

  function withoutDuplicates<Item extends Identified>(kind: RecordKind, records: Item[]): Map<string, Item> {
    const fresh = new Map<string, Item>();
    for (const record of records) {
      if (store[kind].get(record.id) || fresh.has(record.id)) plan.duplicates[kind]++;
      else fresh.set(record.id, record);
    }
    return fresh;
  }

  refuseDanglingIds(file, store, "hosts", "jumpHostId");
  refuseDanglingIds(file, store, "snippets", "startupSnippetId");
  const hosts = withoutDuplicates("hosts", file.hosts);
  const snippets = withoutDuplicates("snippets", file.snippets);
  const reachable = findReachableHosts(hosts, file, store);
  plan.snippets = sortAfterSavedSnippets([...snippets.values()], store);

  for (const host of hosts.values()) {
    const { startupSnippetId, ...withoutSnippet } = host;
    if (!reachable.get(host.id)) {
      plan.notes.push({ reason: "noJumpHost", text: host.label });
    } else if (startupSnippetId && !snippets.has(startupSnippetId) && !store.snippets.get(startupSnippetId)) {
      plan.notes.push({ reason: "noSnippet", text: host.label });
      plan.hosts.push(withoutSnippet);
    } else {
      plan.hosts.push(host);
    }
  }
  for (const tunnel of withoutDuplicates("tunnels", file.tunnels).values()) {
    if (reachable.get(tunnel.hostId) || store.hosts.get(tunnel.hostId)) planTunnel(plan, store, tunnel);
    else plan.notes.push({ reason: "noHost", text: formatRoute(tunnel) });
  }
  return plan;
}

/** A saved host may refer to a record that is gone. A file that filled the gap would reroute it, or run code on it. */
function refuseDanglingIds(
  file: Records,
  store: Store,
  kind: RecordKind,
  field: "jumpHostId" | "startupSnippetId",
): void {
  const referred = new Set(store.hosts.all().map((host) => host[field]));
  const index = file[kind].findIndex(({ id }) => referred.has(id) && !store[kind].get(id));
  if (index >= 0) throw fieldError(kind, index, file[kind][index], "id", `exchange.faults.${field}`);
}

/** Tells whether each new host has all its jump hosts. It visits a host once, and throws for a loop. */
function findReachableHosts(hosts: Map<string, Host>, file: Records, store: Store): Map<string, boolean> {
  const reachable = new Map<string, boolean>();
  for (const start of hosts.keys()) {
    const trail = new Set<string>();
    let id: string | undefined = start;
    while (id !== undefined && !reachable.has(id)) {
      const host = hosts.get(id);
      if (!host) break;
      if (trail.has(id)) throw fieldError("hosts", file.hosts.indexOf(host), host, "jumpHostId", "errors.jumpLoop");
      trail.add(id);
      id = host.jumpHostId;
    }
    const whole = id === undefined || (reachable.get(id) ?? store.hosts.get(id) !== undefined);
    for (const passed of trail) reachable.set(passed, whole);
  }
  return reachable;
}

/** Imported snippets keep their order, after those of the device. */
function sortAfterSavedSnippets(snippets: Snippet[], store: Store): Snippet[] {
  const last = sortSnippets(store.snippets.all()).at(-1);
  if (!last) return snippets;
  return sortSnippets(snippets).map((snippet, at) => ({
    ...snippet,
    sortIndex: Math.min(last.sortIndex + 1 + at, Number.MAX_SAFE_INTEGER),
  }));
}
