import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, type Ref, type RefObject, use, useMemo, useRef } from "react";
import { View, type ViewProps } from "react-native";

type ListRef<Item> = RefObject<FlashListRef<Item> | null>;

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: ListRef<Item>;
  /** FlashList fills its first screen within one task, and lays out after each batch of rows. Its own batches are of two. */
  rowsPerScreen?: number;
}

const EnclosingList = createContext<RefObject<Pick<FlashListRef<unknown>, "getLayout"> | null>>({ current: null });

/**
 * This is FlashList, for items that may become fewer. FlashList alone throws, and so ends the app, when a row reports
 * its layout just after the list has shrunk past it: https://github.com/Shopify/flash-list/issues/2291
 */
export function RecyclingList<Item>({ ref, rowsPerScreen = 12, ...props }: RecyclingListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  const firstDraw = useMemo(() => ({ initialDrawBatchSize: rowsPerScreen }), [rowsPerScreen]);
  return (
    <EnclosingList value={list}>
      {/* eslint-disable-next-line no-restricted-syntax */}
      <FlashList ref={list} overrideProps={firstDraw} {...props} CellRendererComponent={Cell} />
    </EnclosingList>
  );
}

function Cell({ index, onLayout, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
  const list = use(EnclosingList);
  return <View {...props} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}
