import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useSearch } from "~/hooks/use-search";
import { search } from "~/utils/search";
import { LongList } from "./long-list";
import { SearchField } from "./search-field";

interface SearchableListProps<Item> {
  /** The label names the search field. */
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  textOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function SearchableList<Item>({ label, items, keyOf, textOf, renderRow }: SearchableListProps<Item>) {
  const [typed, setTyped] = useState("");
  const find = useCallback((some: readonly Item[], text: string) => search(some, text, textOf), [textOf]);
  const { found, query } = useSearch(items, typed, find);
  const results = useMemo(
    () => <LongList items={found} keyOf={keyOf} view={query} renderItem={({ item }) => renderRow(item)} />,
    [found, keyOf, query, renderRow],
  );
  return (
    <>
      <SearchField label={label} value={typed} onChange={setTyped} />
      {results}
    </>
  );
}
