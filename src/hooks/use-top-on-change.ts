import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect, useRef } from "react";

/** The ref for a list that goes back to its top when `view`, its search or order, changes. */
export function useTopOnChange<Item>(view: string): RefObject<FlashListRef<Item> | null> {
  const list = useRef<FlashListRef<Item>>(null);
  const shownView = useRef(view);
  useLayoutEffect(() => {
    if (shownView.current !== view) list.current?.scrollToTop({ animated: false });
    shownView.current = view;
  }, [view]);
  return list;
}
