import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { Divider } from "~/components/divider";
import { NoMatches } from "~/components/no-matches";
import { SearchField } from "~/components/search-field";
import { useSettled } from "~/hooks/use-settled";
import type { Identified } from "~/store/collection";
import { search } from "~/utils/search";

interface SearchableListProps<Item> {
  /** This labels the search field. */
  label: string;
  items: readonly Item[];
  textOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function SearchableList<Item extends Identified>({
  label,
  items,
  textOf,
  renderRow,
}: SearchableListProps<Item>) {
  const [typed, setTyped] = useState("");
  const query = useSettled(typed);
  const found = useMemo(() => search(items, query, textOf), [items, query, textOf]);
  return (
    <>
      <SearchField label={label} value={typed} onChange={setTyped} />
      <FlashList
        data={found}
        keyExtractor={(item) => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatches}
        renderItem={({ item }) => renderRow(item)}
      />
    </>
  );
}
