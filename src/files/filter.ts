import type { RemotePath } from "~/ssh/sftp";
import { search } from "~/utils/search";
import type { ListedEntry } from "./listing";

export interface Filter {
  query: string;
  showHidden: boolean;
}

export function isHidden(name: RemotePath): boolean {
  return name.startsWith(".");
}

/** A query that starts with a dot asks for hidden files, and so finds them. */
export function filterEntries(entries: readonly ListedEntry[], { query, showHidden }: Filter): readonly ListedEntry[] {
  const matches = search(entries, query, ({ label }) => label);
  return showHidden || isHidden(query.trimStart()) ? matches : matches.filter(({ name }) => !isHidden(name));
}
