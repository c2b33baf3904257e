import type { Store } from "~/store";
import { type Group, groupIdOf } from "~/store/groups";
import type { Host } from "~/store/hosts";
import { sortByText } from "~/utils/sort";

export function groupNames(hosts: readonly Host[]): string[] {
  const names = new Map(hosts.flatMap(({ groupName }) => (groupName ? [[groupIdOf(groupName), groupName]] : [])));
  return sortByText([...names.values()], (name) => name);
}

export function hostsInGroup(hosts: readonly Host[], name: string): Host[] {
  const id = groupIdOf(name);
  return hosts.filter(({ groupName }) => groupIdOf(groupName) === id);
}

/** A host is production when it is marked itself, or its group is. */
export function isProduction({ groups }: Store, host: Host | undefined): boolean {
  return Boolean(host?.isProduction || groups.get(groupIdOf(host?.groupName))?.isProduction);
}

export function updateGroup({ groups }: Store, name: string, changes: Omit<Group, "id">): void {
  const id = groupIdOf(name);
  groups.put({ ...groups.get(id), ...changes, id });
}

/** Renames a group, or merges it into the one that has the new name. No host loses its production mark by that. */
export function renameGroup(store: Store, name: string, newName: string): void {
  const { hosts, groups } = store;
  const old = groups.get(groupIdOf(name));
  const merges = groupIdOf(name) !== groupIdOf(newName) && hostsInGroup(hosts.all(), newName).length > 0;
  const mark = merges && old?.isProduction ? { isProduction: true } : {};
  store.transaction(() => {
    hosts.putAll(hostsInGroup(hosts.all(), name).map((host) => ({ ...host, ...mark, groupName: newName })));
    groups.remove(groupIdOf(name));
    if (!merges) groups.put({ ...old, id: groupIdOf(newName) });
  });
}
