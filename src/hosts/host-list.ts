import { formatAddress } from "~/addresses/address";
import { groupIdOf } from "~/store/groups";
import type { Host } from "~/store/hosts";
import { search } from "~/utils/search";
import { sortByText } from "~/utils/sort";

const MOST_RECENT_HOSTS = 3;
/** A list of up to this many hosts fits on a screen, and so needs no section for the recent ones. */
const SHORT_LIST = 8;

export type HostListItem = { key: string } & (
  | { kind: "group"; name: string; hosts: Host[]; isFolded: boolean; canFold: boolean }
  /** A section's menu acts on its `hosts`. Those with no group include any that are listed as pinned or recent. */
  | { kind: "section"; name: "pinned" | "recent" | "ungrouped" | "all"; hosts: readonly Host[] }
  /** A row that stands apart from its group's heading names the group itself. */
  | { kind: "host"; host: Host; namesGroup: boolean }
);

/** Puts ungrouped hosts first and then each group, all in natural order. */
export function sortHosts(hosts: readonly Host[]): Host[] {
  return sortByText(hosts, ({ groupName = "", label }) => `${groupName}\0${label}`);
}

export function findHosts(hosts: readonly Host[], query: string): readonly Host[] {
  return search(hosts, query, (host) => `${host.label} ${formatAddress(host)} ${host.groupName ?? ""}`);
}

/**
 * Puts a heading before each group of the sorted hosts, and leaves out the hosts of the folded groups. A search gives no
 * `foldedIds`, since it shows its matches in every group.
 */
export function withGroupHeadings(sorted: readonly Host[], foldedIds?: ReadonlySet<string>): HostListItem[] {
  const groups = new Map<string, Host[]>();
  for (const host of sorted) {
    const id = groupIdOf(host.groupName);
    if (!groups.get(id)?.push(host)) groups.set(id, [host]);
  }
  return [...groups].flatMap(([id, hosts]): HostListItem[] => {
    const name = hosts[0]?.groupName;
    const isFolded = foldedIds?.has(id) ?? false;
    const rows = hosts.map((host) => ({ kind: "host", key: host.id, host, namesGroup: false }) as const);
    if (!name) return rows;
    const heading = { kind: "group", key: `group:${id}`, name, hosts, isFolded, canFold: Boolean(foldedIds) } as const;
    return isFolded ? [heading] : [heading, ...rows];
  });
}

/** Lists the pinned and the recent hosts before the rest. Each stays in its group too, so that a group is always whole. */
export function withPinnedAndRecent(sorted: readonly Host[], foldedIds: ReadonlySet<string>): HostListItem[] {
  const pinned = sorted.filter((host) => host.isPinned);
  const recent = (sorted.length > SHORT_LIST ? sorted : [])
    .flatMap((host) => (host.lastOpenedAt && !host.isPinned ? { host, at: Date.parse(host.lastOpenedAt) } : []))
    .sort((a, b) => b.at - a.at)
    .slice(0, MOST_RECENT_HOSTS)
    .map(({ host }) => host);
  const first = new Set([...pinned, ...recent]);
  const others = sorted.filter((host) => host.groupName || !first.has(host));
  const rest = withGroupHeadings(others, foldedIds);
  const ungrouped = sorted.filter((host) => !host.groupName);
  if (rest[0]?.kind === "host" && (first.size > 0 || ungrouped.length > 1)) {
    const name = first.size === 0 && ungrouped.length === sorted.length ? "all" : "ungrouped";
    rest.unshift({ kind: "section", key: "rest", name, hosts: ungrouped });
  }
  return [...section("pinned", pinned), ...section("recent", recent), ...rest];
}

function section(name: "pinned" | "recent", hosts: readonly Host[]): HostListItem[] {
  const rows = hosts.map((host) => ({ kind: "host", key: `${name}:${host.id}`, host, namesGroup: true }) as const);
  return rows.length > 0 ? [{ kind: "section", key: name, name, hosts }, ...rows] : [];
}
