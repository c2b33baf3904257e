import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, type Ref, type RefObject, use, useRef } from "react";
import { View, type ViewProps } from "react-native";

type ListRef<Item> = RefObject<FlashListRef<Item> | null>;

/** FlashList fills its first screen within one task, and lays out after each batch of rows. Its own batches are of two. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const EnclosingList = createContext<RefObject<Pick<FlashListRef<unknown>, "getLayout"> | null>>({ current: null });

/**
 * This is FlashList, for items that may become fewer. FlashList alone throws, and so ends the app, when a row reports
 * its layout just after the list has shrunk past it: https://github.com/Shopify/flash-list/issues/2291
 */
export function RecyclingList<Item>({ ref, ...props }: FlashListProps<Item> & { ref?: ListRef<Item> }) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  return (
    <EnclosingList value={list}>
      {/* eslint-disable-next-line no-restricted-syntax */}
      <FlashList ref={list} overrideProps={FIRST_DRAW} {...props} CellRendererComponent={Cell} />
    </EnclosingList>
  );
}

function Cell({ index, onLayout, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
  const list = use(EnclosingList);
  return <View {...props} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}
