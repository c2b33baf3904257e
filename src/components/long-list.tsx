import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { type Rows, useRowsSoFar } from "~/hooks/use-rows-so-far";
import { Divider } from "./divider";
import { NoMatches } from "./no-matches";
import { RecyclingList } from "./recycling-list";

const KEEPS_NO_PLACE = { disabled: true };

interface LongListProps<Item> extends Rows<Item>, Omit<FlashListProps<Item>, "data" | "keyExtractor" | "onScroll"> {
  /** The list starts with the row of this index at its top. */
  firstIndex?: number;
  onScrolledTo?: (firstVisibleIndex: number) => void;
}

/** This list takes any number of rows, and no key press waits for them. It goes back to its top when its `view` changes. */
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
      maintainVisibleContentPosition={KEEPS_NO_PLACE}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoMatches}
      onScroll={onScrolledTo && (() => onScrolledTo(list.current?.getFirstVisibleIndex() ?? 0))}
      {...rest}
    />
  );
}
