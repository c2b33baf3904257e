import type { RemotePath } from "~/ssh/sftp";
import { search } from "~/utils/search";
import type { ListedEntry } from "./listing";

/** A few milliseconds of work on a slow phone. */
const SLICE = 4000;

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

/** As `filterEntries`, with room for key presses between slices. Returns the function that calls it off. */
export function filterInSlices(
  entries: readonly ListedEntry[],
  filter: Filter,
  onDone: (matches: readonly ListedEntry[]) => void,
): () => void {
  const matches: ListedEntry[] = [];
  const takeSlice = (start: number) => {
    matches.push(...filterEntries(entries.slice(start, start + SLICE), filter));
    if (start + SLICE < entries.length) timer = setTimeout(takeSlice, 0, start + SLICE);
    else onDone(matches);
  };
  let timer = setTimeout(takeSlice, 0, 0);
  return () => clearTimeout(timer);
}
