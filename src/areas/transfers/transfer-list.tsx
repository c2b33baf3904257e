import { useStore } from "zustand";
import { Divider } from "~/components/divider";
import { RecyclingList } from "~/components/recycling-list";
import { useCore } from "~/hooks/use-core";
import { TransferRow } from "./transfer-row";

export function TransferList() {
  const all = useStore(useCore().transfers.state, (state) => state.all);
  return (
    <RecyclingList
      data={all}
      keyExtractor={(transfer) => transfer.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <TransferRow transfer={item} />}
    />
  );
}
