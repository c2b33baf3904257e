import { hmac } from "@noble/hashes/hmac.js";
import { sha1 } from "@noble/hashes/legacy.js";
import { fromUint8Array, toUint8Array } from "js-base64";
import pLimit from "p-limit";
import type { Store } from "~/store";
import { DEFAULT_PORT, type Host } from "~/store/hosts";
import type { HostKeyRule } from "~/store/known-hosts";
import { takingTurns } from "~/utils/taking-turns";
import { matchesPatternList } from "~/utils/wildcard";

export type RuleDraft = Omit<HostKeyRule, "id" | "addedAt">;
export type NamedHost = Pick<Host, "host" | "port" | "hostKeyAlias">;

/** A hashed name is a salt of 20 bytes and the name's HMAC-SHA1 under it, both in Base64. */
export const HASHED_NAME = /^\|1\|([A-Za-z\d+/]{27}=)\|([A-Za-z\d+/]{27}=)$/;

/** Gives the name under which ssh looks a host up in `known_hosts`. */
function knownHostsName({ host, port, hostKeyAlias }: NamedHost): string {
  return (hostKeyAlias ?? (port === DEFAULT_PORT ? host : `[${host}]:${port}`)).toLowerCase();
}

/** Tells whether a rule's hosts include `name`, which comes from `knownHostsName`. */
function ruleCovers({ hosts }: Pick<RuleDraft, "hosts">, name: string): boolean {
  const [, salt, hash] = HASHED_NAME.exec(hosts) ?? [];
  if (!salt) return matchesPatternList(hosts.toLowerCase().split(","), name);
  return fromUint8Array(hmac(sha1, toUint8Array(salt), new TextEncoder().encode(name))) === hash;
}

/** As in ssh, a rule that names no port also applies to a host's other ports. So does an exclusion from trust. */
export function ruleAppliesTo(rule: HostKeyRule, host: NamedHost): boolean {
  const names = [...new Set([knownHostsName(host), knownHostsName({ ...host, port: DEFAULT_PORT })])];
  const isExcluded = (name: string): boolean => !ruleCovers({ hosts: `*,${rule.hosts}` }, name);
  return names.some((name) => ruleCovers(rule, name)) && (rule.kind === "revoked" || !names.some(isExcluded));
}

/** For one state of the stored rules, this holds the rules that apply to each name that has been indexed. */
const indexes = new WeakMap<readonly HostKeyRule[], Map<string, HostKeyRule[]>>();
/** Side by side, the look-ups of fifty hosts would each take a turn between two frames, and none would end early. */
const oneAtATime = pLimit(1);

/**
 * Does the work of `findRules` for one host in advance, and lets the screen draw meanwhile. Every hashed name has its own
 * salt, so a look-up costs one HMAC for each of them.
 */
export async function indexRulesFor({ hostKeyRules }: Store, host: NamedHost): Promise<void> {
  const rules = hostKeyRules.all();
  const index = indexes.get(rules) ?? new Map<string, HostKeyRule[]>();
  indexes.set(rules, index);
  if (index.has(knownHostsName(host))) return;
  await oneAtATime(async () => {
    const giveWay = takingTurns();
    const applying: HostKeyRule[] = [];
    for (const rule of rules) {
      if (ruleAppliesTo(rule, host)) applying.push(rule);
      await giveWay();
    }
    index.set(knownHostsName(host), applying);
  });
}

/** Another port may lead to another server, so only the keys for the `samePort` can tell that a key has changed. */
export function findRules(
  { hostKeyRules }: Store,
  kind: HostKeyRule["kind"],
  host: NamedHost,
  only?: "samePort",
): HostKeyRule[] {
  const name = knownHostsName(host);
  const candidates = indexes.get(hostKeyRules.all())?.get(name) ?? hostKeyRules.all();
  return candidates.filter((rule) => rule.kind === kind && (only ? ruleCovers(rule, name) : ruleAppliesTo(rule, host)));
}

/** The fingerprint is compared first, so that hardly any name is hashed. */
export function hasRuleFor(
  { hostKeyRules }: Store,
  kind: HostKeyRule["kind"],
  host: NamedHost,
  fingerprint: string,
): boolean {
  return hostKeyRules
    .all()
    .some((rule) => rule.fingerprintSha256 === fingerprint && rule.kind === kind && ruleAppliesTo(rule, host));
}

/** Removes a host's imported keys, as `ssh-keygen -R` does. A rule with a wildcard stays, since other hosts need it. */
export function removeImportedKeys(store: Store, host: NamedHost): void {
  const found = new Set(findRules(store, "key", host, "samePort"));
  store.hostKeyRules.removeWhere((rule) => found.has(rule) && !/[*?]/.test(rule.hosts));
}

/** Removes a rule. The hosts that were trusted only through it are asked about as new ones. */
export function removeRule(store: Store, id: string): void {
  store.transaction(() => {
    store.hostKeyRules.remove(id);
    store.knownHosts.removeWhere(
      (known) => !!known.isAuthority && !hasRuleFor(store, "authority", known, known.fingerprintSha256),
    );
  });
}

/** Lists the drafts that are not stored yet, each of them once. */
export function unknownRules({ hostKeyRules }: Store, drafts: readonly RuleDraft[]): RuleDraft[] {
  const identify = ({ kind, hosts, fingerprintSha256 }: RuleDraft): string => `${kind} ${hosts} ${fingerprintSha256}`;
  const unknown = new Map(drafts.map((draft) => [identify(draft), draft]));
  for (const stored of hostKeyRules.all()) unknown.delete(identify(stored));
  return [...unknown.values()];
}

export function addRules(store: Store, drafts: readonly RuleDraft[], newId: () => string): void {
  const addedAt = new Date().toISOString();
  store.hostKeyRules.putAll(unknownRules(store, drafts).map((draft) => ({ ...draft, id: newId(), addedAt })));
}
