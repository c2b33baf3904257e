import { useEffect, useMemo, useState } from "react";

/** Rows this near the top may each need a view, which costs as much as laying out a thousand beyond them. */
const DRAWN_ROWS = 30;
const DRAWN_STEP = 3;
const STEP = 4000;
const PAUSE_MS = 16;

interface GrowingOptions<Item> {
  /** The row that the list starts at. */
  firstIndex?: number;
  /** Names the search or order that `items` answer. */
  view?: string;
  keyOf?: (item: Item) => unknown;
}

const itself = (item: unknown) => item;

/**
 * The start of `items`, longer after each frame until it is whole. FlashList takes on all new items in one go, which
 * would hold up a key press. A new `view` starts again from the top, and the old rows stay until it reaches them.
 */
export function useGrowingList<Item>(
  items: readonly Item[],
  { firstIndex = 0, view, keyOf = itself }: GrowingOptions<Item> = {},
): readonly Item[] {
  const [last, setLast] = useState({ view, taken: firstIndex + DRAWN_ROWS, rows: [] as readonly Item[] });
  const taken = last.view === view ? last.taken : 0;
  const length = Math.min(items.length, taken + (taken < DRAWN_ROWS ? DRAWN_STEP : STEP));

  const rows = useMemo(() => {
    if (length === items.length) return items;
    const start = items.slice(0, length);
    const keys = new Set(start.slice(0, DRAWN_ROWS).map(keyOf));
    const old = last.rows.slice(length, Math.min(DRAWN_ROWS, items.length));
    return start.concat(old.filter((item) => !keys.has(keyOf(item))));
  }, [items, length, last.rows, keyOf]);

  useEffect(() => {
    const timer = setTimeout(setLast, PAUSE_MS, { view, taken: length, rows });
    return () => clearTimeout(timer);
  }, [view, length, rows]);
  return rows;
}
