import { useEffect, useMemo, useState } from "react";

/** Rows this near the top may each need a view, which costs as much as laying out a thousand beyond them. */
const DRAWN_ROWS = 40;
const DRAWN_STEP = 5;
const STEP = 4000;
const PAUSE_MS = 16;

/**
 * The start of `items`, at first reaching past `firstIndex`, and longer after each frame until it is whole. FlashList
 * takes on all new items in one go, which would hold up a key press.
 */
export function useGrowingList<Item>(items: readonly Item[], firstIndex: number): readonly Item[] {
  const [taken, setTaken] = useState(firstIndex + DRAWN_ROWS);
  const length = Math.min(items.length, taken + (taken < DRAWN_ROWS ? DRAWN_STEP : STEP));
  useEffect(() => {
    const timer = setTimeout(setTaken, PAUSE_MS, length);
    return () => clearTimeout(timer);
  }, [length]);
  return useMemo(() => (length < items.length ? items.slice(0, length) : items), [items, length]);
}
