import { useEffect, useEffectEvent, useMemo, useState } from "react";

const TYPING_PAUSE_MS = 60;
/** A slow phone searches this many items in a few milliseconds. */
const SLICE_LENGTH = 4000;

type Find<Item, Query> = (items: readonly Item[], query: Query) => readonly Item[];

interface Answer<Item, Query> {
  query: Query;
  result?: { items: readonly Item[]; found: readonly Item[] };
}

/**
 * Searches a list without holding up a key press: once typing pauses, and a slice at a time. It returns the matches and
 * the query that they answer, which trails `typed`. Memoize a query that is an object.
 *
 * React's transitions cannot do this job. FlashList changes its layout while it renders, and throws when such a render
 * is abandoned.
 */
export function useSearch<Item, Query>(
  items: readonly Item[],
  typed: Query,
  find: Find<Item, Query>,
): { found: readonly Item[]; query: Query } {
  const [{ query, result }, setAnswer] = useState<Answer<Item, Query>>({ query: typed });

  // Items that change meanwhile do not restart the search, or a folder that is still loading could never be searched.
  const startSearch = useEffectEvent((next: Query) => {
    const found: Item[] = [];
    const searchSlice = (start: number): void => {
      found.push(...find(items.slice(start, start + SLICE_LENGTH), next));
      if (start + SLICE_LENGTH < items.length) timer = setTimeout(searchSlice, 0, start + SLICE_LENGTH);
      else setAnswer({ query: next, result: { items, found } });
    };
    let timer = setTimeout(searchSlice, TYPING_PAUSE_MS, 0);
    return () => clearTimeout(timer);
  });
  useEffect(() => (typed === query ? undefined : startSearch(typed)), [typed, query]);

  const found = useMemo(
    () => (result?.items === items ? result.found : find(items, query)),
    [items, query, result, find],
  );
  return { found, query };
}
