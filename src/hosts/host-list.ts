import { formatAddress } from "~/addresses/address";
import type { Host } from "~/store/hosts";
import { search } from "~/utils/search";
import { sortByText } from "~/utils/sort";

export type HostListItem = { kind: "group"; key: string; name: string } | { kind: "host"; key: string; host: Host };

/** Puts ungrouped hosts first and then each group, all in natural order. */
export function sortHosts(hosts: readonly Host[]): Host[] {
  return sortByText(hosts, ({ groupName = "", label }) => `${groupName}\0${label}`);
}

/** Lists the sorted hosts that match `query`, with a heading before each group. */
export function listHosts(sorted: readonly Host[], query: string): HostListItem[] {
  const found = search(sorted, query, (host) => `${host.label} ${formatAddress(host)} ${host.groupName ?? ""}`);
  return found.flatMap((host, index): HostListItem[] => {
    const row = { kind: "host", key: host.id, host } as const;
    const name = host.groupName;
    const startsGroup = name && name.toLowerCase() !== found[index - 1]?.groupName?.toLowerCase();
    return startsGroup ? [{ kind: "group", key: `group:${host.id}`, name }, row] : [row];
  });
}

export function groupNames(hosts: readonly Host[]): string[] {
  return sortByText([...new Set(hosts.flatMap((host) => host.groupName ?? []))], (name) => name);
}
