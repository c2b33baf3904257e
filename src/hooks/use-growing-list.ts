import { useEffect, useMemo, useState } from "react";

const PAUSE_MS = 50;

/**
 * The start of `items`, longer by `step` after each pause until it is whole. FlashList lays out all new items in one
 * go, which for tens of thousands would hold up a key press.
 */
export function useGrowingList<Item>(items: readonly Item[], step: number, atFirst: number): readonly Item[] {
  const [laidOut, setLaidOut] = useState(atFirst);
  const length = Math.min(items.length, laidOut + step);
  useEffect(() => {
    const timer = setTimeout(setLaidOut, PAUSE_MS, length);
    return () => clearTimeout(timer);
  }, [length]);
  return useMemo(() => (length < items.length ? items.slice(0, length) : items), [items, length]);
}
