import { findRules, ruleAppliesTo, type RuleDraft, unknownRules } from "~/keychain/host-key-rules";
import { trustedNameOf } from "~/keychain/known-hosts";
import type { Store } from "~/store";
import { groupIdOf } from "~/store/groups";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import type { Settings } from "~/store/settings";
import { groupBy } from "~/utils/group-by";
import { takingTurns } from "~/utils/taking-turns";
import type { ImportContext, ImportPlan, Note, Planner } from "../plan";
import type { ExportContents } from "./format";
import { planJsonImport } from "./plan-import";

/** Plans an export's records, together with what it carries for a new phone. */
export async function planExport(file: ExportContents, context: ImportContext): Promise<Planner> {
  const { store } = context;
  const records = planJsonImport(file, store);
  const { hosts, groups } = planGroups(withMissingCredentials(records.hosts, file, context), file, store);
  const notes = [...records.notes];
  const knownHosts = await planKnownHosts(file, context, notes);
  const hostKeyRules = await planRules(file, store, notes);
  const saved = store.settings.get();
  const settings = Object.entries(file.settings).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name as keyof Settings]),
  );
  const offered = { hostKeys: knownHosts.length + hostKeyRules.length, settings: settings.length };

  // A device that is in use keeps its settings unless the user asks.
  return async ({ takeHostKeys, takeSettings = store.hosts.all().length === 0 }) => ({
    ...records,
    hosts,
    groups,
    offered,
    notes,
    ...(takeHostKeys && { knownHosts, hostKeyRules }),
    ...(takeSettings && { settings: Object.fromEntries(settings) }),
  });
}

/** Each shared credential gets a new id, so that a file cannot add a host to those that an earlier import brought. */
function withMissingCredentials(hosts: Host[], file: ExportContents, { newId }: ImportContext): Host[] {
  const byHostId = new Map(
    file.sharedCredentials.flatMap(({ name, hostIds }) => {
      const missingCredential = { id: newId(), name };
      return hostIds.map((id) => [id, { missingCredential }] as const);
    }),
  );
  return hosts.map((host) => ({ ...host, ...byHostId.get(host.id) }));
}

/** Marks the new production groups. Where the device has a group of that name, only the new hosts in it are marked. */
function planGroups(hosts: Host[], file: ExportContents, store: Store): Pick<ImportPlan, "hosts" | "groups"> {
  const groupOf = (host: Host): string => groupIdOf(host.groupName);
  const marked = new Set(file.groups.flatMap(({ name, isProduction }) => (isProduction ? groupIdOf(name) : [])));
  const existing = new Set(store.hosts.all().map(groupOf));
  const needsOwnMark = (id: string): boolean =>
    marked.has(id) && existing.has(id) && !store.groups.get(id)?.isProduction;
  const added = [...new Set(hosts.map(groupOf))].filter((id) => marked.has(id) && !existing.has(id));
  return {
    hosts: hosts.map((host) => (needsOwnMark(groupOf(host)) ? { ...host, isProduction: true } : host)),
    groups: added.map((id) => ({ id, isProduction: true })),
  };
}

/** Takes the keys of a name only if the device trusts nothing for it yet. */
async function planKnownHosts(
  file: ExportContents,
  { store, newId }: ImportContext,
  notes: Note[],
): Promise<KnownHost[]> {
  const taken: KnownHost[] = [];
  const trustedFor = trustedFingerprints(store, "samePort");
  const giveWay = takingTurns();
  for (const [name, keys] of groupBy(file.knownHosts, trustedNameOf)) {
    const trusted = trustedFor(keys[0]!);
    if (trusted.size === 0) {
      for (const key of keys) taken.push({ ...key, id: newId() });
    } else if (keys.some(({ fingerprintSha256 }) => !trusted.has(fingerprintSha256))) {
      notes.push({ reason: "keptHostKey", text: name });
    }
    await giveWay();
  }
  return taken;
}

/** Takes the new rules, except a key for a saved host for which the device already trusts something. */
async function planRules(file: ExportContents, store: Store, notes: Note[]): Promise<RuleDraft[]> {
  const taken = new Set(unknownRules(store, file.hostKeyRules));
  const keys = file.hostKeyRules.filter((rule) => rule.kind === "key" && taken.has(rule));
  const trustedFor = trustedFingerprints(store);
  const giveWay = takingTurns();
  for (const host of keys.length > 0 ? store.hosts.all() : []) {
    const trusted = trustedFor(host);
    const others = trusted.size > 0 ? keys.filter(({ fingerprintSha256 }) => !trusted.has(fingerprintSha256)) : [];
    const rivals = others.filter((rule) => ruleAppliesTo(rule, host));
    for (const rule of rivals) taken.delete(rule);
    if (rivals.length > 0) notes.push({ reason: "keptHostKey", text: host.label });
    await giveWay();
  }
  return [...taken];
}

/** Gives a function that lists the keys and authorities which the device trusts for a name, on any route or by any rule. */
function trustedFingerprints(store: Store, only?: "samePort"): (host: Host | KnownHost) => Set<string> {
  const known = groupBy(store.knownHosts.all(), trustedNameOf);
  return (host) => {
    const trusted = known.get(trustedNameOf(host)) ?? [
      ...findRules(store, "key", host, only),
      ...findRules(store, "authority", host),
    ];
    return new Set(trusted.map(({ fingerprintSha256 }) => fingerprintSha256));
  };
}
