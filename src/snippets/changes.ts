import type { Store } from "~/store";
import type { Identified } from "~/store/collection";
import type { Host } from "~/store/hosts";
import type { SnippetContent } from "~/store/snippets";
import { sortSnippets } from "./snippet-list";

/** A new snippet goes last, and an edited one keeps its place. */
export function saveSnippet({ snippets }: Store, id: string, content: SnippetContent): void {
  const last = snippets.all().reduce((most, { sortIndex }) => Math.max(most, sortIndex), -1);
  const sortIndex = snippets.get(id)?.sortIndex ?? Math.min(last + 1, Number.MAX_SAFE_INTEGER);
  snippets.put({ ...content, id, sortIndex, updatedAt: new Date().toISOString() });
}

/** Rearranges the snippets in `ordered` among the places that they hold now. No other snippet moves. */
export function reorderSnippets({ snippets }: Store, ordered: readonly Identified[]): void {
  const moved = new Set(ordered.flatMap(({ id }) => snippets.get(id) ?? []));
  const next = moved.values();
  const all = sortSnippets(snippets.all()).map((snippet) => (moved.has(snippet) && next.next().value) || snippet);
  // Counting from the middle one's index means that a move from end to end rewrites one record, not all.
  const middle = Math.floor(all.length / 2);
  const first = ((all[middle]?.sortIndex ?? 0) - middle) % 2 ** 31;
  snippets.putAll(
    all.flatMap((snippet, at) => (snippet.sortIndex === first + at ? [] : { ...snippet, sortIndex: first + at })),
  );
}

export function hostsStartingWith({ hosts }: Store, id: string): Host[] {
  return hosts.all().filter((host) => host.startupSnippetId === id);
}

/** Deletes the snippet, and takes it off the hosts that start with it. */
export function removeSnippet(store: Store, id: string): void {
  store.transaction(() => {
    store.hosts.putAll(hostsStartingWith(store, id).map(({ startupSnippetId, ...host }) => host));
    store.snippets.remove(id);
  });
}
