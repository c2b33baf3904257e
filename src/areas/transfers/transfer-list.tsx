import { FlashList } from "@shopify/flash-list";
import { useStore } from "zustand";
import { Divider } from "~/components/divider";
import { useCore } from "~/hooks/use-core";
import { TransferRow } from "./transfer-row";

export function TransferList() {
  const all = useStore(useCore().transfers.state, (state) => state.all);
  return (
    <FlashList
      data={all}
      keyExtractor={(transfer) => transfer.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <TransferRow transfer={item} />}
    />
  );
}
