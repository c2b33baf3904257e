import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Divider } from "./divider";
import { NoMatches } from "./no-matches";
import { RecyclingList } from "./recycling-list";

/** Rows this near the top may each need a view, which costs as much as laying out a thousand rows beyond them. */
const DRAWN_ROWS = 30;
const DRAWN_ROWS_PER_FRAME = 3;
const OTHER_ROWS_PER_FRAME = 4000;
const FRAME_MS = 16;

interface LongListProps<Item> extends Omit<FlashListProps<Item>, "data" | "keyExtractor" | "onScroll"> {
  items: readonly Item[];
  /** A list whose `view` can change needs keys. */
  keyOf?: (item: Item) => string;
  /** The view names the search or order that `items` answer. When it changes, the list goes back to its top. */
  view?: string;
  /** The list starts with the row of this index at its top. */
  firstIndex?: number;
  onScrolledTo?: (firstVisibleIndex: number) => void;
}

/** This list takes any number of rows, and draws new ones over several frames so that no key press waits for them. */
export function LongList<Item>({ items, keyOf, view, firstIndex = 0, onScrolledTo, ...rest }: LongListProps<Item>) {
  const data = useRowsSoFar({ items, keyOf, view }, firstIndex);
  const list = useRef<FlashListRef<Item>>(null);
  const shownView = useRef(view);
  useLayoutEffect(() => {
    if (shownView.current !== view) list.current?.scrollToTop({ animated: false });
    shownView.current = view;
  }, [view]);

  return (
    <RecyclingList
      ref={list}
      data={data}
      keyExtractor={keyOf}
      initialScrollIndex={firstIndex > 0 && firstIndex < data.length ? firstIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoMatches}
      onScroll={onScrolledTo && (() => onScrolledTo(list.current?.getFirstVisibleIndex() ?? 0))}
      {...rest}
    />
  );
}

/**
 * Returns the start of `items`, longer after each frame until it is whole, because FlashList takes on all new items in
 * one task. A new `view` starts again from the top, and the old rows stay until it reaches them.
 */
function useRowsSoFar<Item>(
  { items, keyOf, view }: Pick<LongListProps<Item>, "items" | "keyOf" | "view">,
  firstIndex: number,
): readonly Item[] {
  const [last, setLast] = useState({ view, taken: firstIndex + DRAWN_ROWS, rows: [] as readonly Item[] });
  const taken = last.view === view ? last.taken : 0;
  const length = Math.min(items.length, taken + (taken < DRAWN_ROWS ? DRAWN_ROWS_PER_FRAME : OTHER_ROWS_PER_FRAME));

  const rows = useMemo(() => {
    if (length === items.length) return items;
    const start = items.slice(0, length);
    if (!keyOf) return start;
    const keys = new Set(start.slice(0, DRAWN_ROWS).map(keyOf));
    const old = last.rows.slice(length, Math.min(DRAWN_ROWS, items.length));
    return start.concat(old.filter((item) => !keys.has(keyOf(item))));
  }, [items, length, last.rows, keyOf]);

  useEffect(() => {
    const timer = setTimeout(setLast, FRAME_MS, { view, taken: length, rows });
    return () => clearTimeout(timer);
  }, [view, length, rows]);
  return rows;
}
