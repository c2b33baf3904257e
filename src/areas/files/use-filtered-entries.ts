import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { FileBrowser } from "~/files/file-browser";
import { type Filter, filterEntries, filterInSlices } from "~/files/filter";
import type { ListedEntry } from "~/files/listing";

type Entries = readonly ListedEntry[];

interface Settled {
  filter: Filter;
  found?: { among: Entries; rows: Entries };
}

function filterOf({ filter = "", showHidden }: { filter?: string; showHidden: boolean }): Filter {
  return { query: filter, showHidden };
}

/** The entries to show, and the query that they answer. It trails what is typed, so that no key press waits for it. */
export function useFilteredEntries(browser: FileBrowser, entries: Entries): { rows: Entries; query: string } {
  const [{ filter, found }, settle] = useState<Settled>(() => ({ filter: filterOf(browser.state.getState()) }));

  // Not a transition: FlashList changes its layouts as it renders, and throws if that render is abandoned.
  const start = useEffectEvent((next: Filter) =>
    filterInSlices(entries, next, (rows) => settle({ filter: next, found: { among: entries, rows } })),
  );
  useEffect(() => {
    let callOff: (() => void) | undefined;
    const unsubscribe = browser.state.subscribe((now, before) => {
      if (now.filter === before.filter && now.showHidden === before.showHidden) return;
      callOff?.();
      callOff = start(filterOf(now));
    });
    return () => {
      unsubscribe();
      callOff?.();
    };
  }, [browser]);

  const rows = useMemo(
    () => (found?.among === entries ? found.rows : filterEntries(entries, filter)),
    [entries, filter, found],
  );
  return { rows, query: filter.query };
}
