import { formatAddress } from "~/addresses/address";
import type { Host } from "~/store/hosts";
import { search } from "~/utils/search";
import { sortByText } from "~/utils/sort";

export type HostListItem = { kind: "group"; key: string; name: string } | { kind: "host"; key: string; host: Host };

/** Puts ungrouped hosts first and then each group, all in natural order. */
export function sortHosts(hosts: readonly Host[]): Host[] {
  return sortByText(hosts, ({ groupName = "", label }) => `${groupName}\0${label}`);
}

export function findHosts(hosts: readonly Host[], query: string): readonly Host[] {
  return search(hosts, query, (host) => `${host.label} ${formatAddress(host)} ${host.groupName ?? ""}`);
}

/** Puts a heading before each group of the sorted hosts. */
export function withGroupHeadings(sorted: readonly Host[]): HostListItem[] {
  return sorted.flatMap((host, index): HostListItem[] => {
    const row = { kind: "host", key: host.id, host } as const;
    const name = host.groupName;
    const startsGroup = name && name.toLowerCase() !== sorted[index - 1]?.groupName?.toLowerCase();
    return startsGroup ? [{ kind: "group", key: `group:${host.id}`, name }, row] : [row];
  });
}

export function groupNames(hosts: readonly Host[]): string[] {
  return sortByText([...new Set(hosts.flatMap((host) => host.groupName ?? []))], (name) => name);
}
