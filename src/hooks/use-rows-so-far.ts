import { useEffect, useMemo, useState } from "react";

/** Rows this near the top may each need a view, which costs as much as laying out thousands of rows beyond them. */
const DRAWN_ROWS = 30;
const OTHER_ROWS_PER_STEP = 4000;
const REMOVED_ROWS_PER_STEP = 6;

export interface Rows<Item> {
  items: readonly Item[];
  /** A list whose `view` can change needs keys. */
  keyOf?: (item: Item) => string;
  /** The view names the search or order that `items` answer. */
  view?: string;
}

interface Step<Item> {
  view: string | undefined;
  /** The rows start with this many of the items. */
  taken: number;
  /** These rows of an earlier view follow them. */
  leftOver: readonly Item[];
}

/**
 * Gives a list its `items` a few at a time, each step in a task of its own, because a list draws all that has changed at
 * once and a key press would wait for that. A new `view` replaces the old rows one by one, from the top.
 */
export function useRowsSoFar<Item>({ items, keyOf, view }: Rows<Item>, firstIndex = 0): readonly Item[] {
  const [last, setLast] = useState<Step<Item> & { rows: readonly Item[] }>({
    view,
    taken: firstIndex + DRAWN_ROWS,
    leftOver: [],
    rows: [],
  });

  const next = useMemo(() => {
    const from = last.view === view ? last : { view, taken: 0, leftOver: last.rows.slice(0, DRAWN_ROWS) };
    const step = advance(from, items.length);
    const start = step.taken === items.length ? items : items.slice(0, step.taken);
    if (!keyOf || step.leftOver.length === 0) return { ...step, rows: start };
    const keys = new Set(start.map(keyOf));
    return { ...step, rows: start.concat(step.leftOver.filter((item) => !keys.has(keyOf(item)))) };
  }, [items, keyOf, view, last]);

  useEffect(() => {
    if (next.rows === last.rows && next.view === last.view) return;
    const timer = setTimeout(setLast, 0, next);
    return () => clearTimeout(timer);
  }, [next, last]);
  return next.rows;
}

function advance<Item>({ view, taken, leftOver }: Step<Item>, count: number): Step<Item> {
  if (taken >= count) return { view, taken: count, leftOver: leftOver.slice(0, -REMOVED_ROWS_PER_STEP) };
  const added = taken < DRAWN_ROWS ? 1 : OTHER_ROWS_PER_STEP;
  return { view, taken: Math.min(taken + added, count), leftOver: leftOver.slice(added) };
}
