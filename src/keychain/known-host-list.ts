import type { Host } from "~/store/hosts";
import type { HostKeyRule, KnownHost, TrustedRoute } from "~/store/known-hosts";
import { sortByText } from "~/utils/sort";
import { HASHED_NAME, ruleAppliesTo } from "./host-key-rules";
import { groupByName, isTrustedOn, trustedNameOf } from "./known-hosts";

/** This is one row of Known hosts: a key that a connection has `trusted`, or a rule. */
export interface KnownHostEntry extends Pick<KnownHost, "id" | "algo" | "fingerprintSha256" | "addedAt"> {
  kind: "trusted" | HostKeyRule["kind"];
  /** The name is an address, an alias or a list of patterns. It is empty if it is hashed. */
  name: string;
  routes?: TrustedRoute[];
  /** The labels name the saved hosts that the entry is used for. */
  labels: string;
  hostIds: string[];
}

const MOST_LABELS = 12;

function usedFor(hosts: readonly Host[]): Pick<KnownHostEntry, "labels" | "hostIds"> {
  const labels = hosts.slice(0, MOST_LABELS).map(({ label }) => label);
  const more = hosts.length > MOST_LABELS ? ` +${hosts.length - MOST_LABELS}` : "";
  return { labels: labels.join(", ") + more, hostIds: hosts.map(({ id }) => id) };
}

/** Lists authorities, revoked keys, trusted keys, and last the imported keys that no connection has used yet. */
export function listKnownHosts(
  known: readonly KnownHost[],
  rules: readonly HostKeyRule[],
  hosts: readonly Host[],
): KnownHostEntry[] {
  const saved = groupByName(hosts);
  const trusted = known
    .filter(({ isAuthority }) => !isAuthority)
    .map((key): KnownHostEntry => {
      const name = trustedNameOf(key);
      const users = saved.get(name)?.flatMap(({ host, route }) => (isTrustedOn(key, route) ? host : []));
      return { ...key, kind: "trusted", name, ...usedFor(users ?? []) };
    });
  const used = new Set(trusted.map(({ fingerprintSha256 }) => fingerprintSha256));
  const ofKind = (kind: HostKeyRule["kind"]): KnownHostEntry[] =>
    rules
      .filter((rule) => rule.kind === kind)
      .map((rule) => ({
        ...rule,
        name: HASHED_NAME.test(rule.hosts) ? "" : rule.hosts.replaceAll(",", ", "),
        ...usedFor(kind === "authority" ? hosts.filter((host) => ruleAppliesTo(rule, host)) : []),
      }));
  const unused = ofKind("key").filter(({ fingerprintSha256 }) => !used.has(fingerprintSha256));
  return [ofKind("authority"), ofKind("revoked"), trusted, unused].flatMap((group) => [
    ...sortByText(
      group.filter(({ name }) => name),
      ({ name }) => name,
    ),
    ...group.filter(({ name }) => !name),
  ]);
}

/** Gives the text that a search of Known hosts looks through. */
export function knownHostText({ name, routes = [], labels, algo, fingerprintSha256 }: KnownHostEntry): string {
  return [name, ...routes.flat(), labels, algo, fingerprintSha256].join(" ");
}
