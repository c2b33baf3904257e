import { FlashList } from "@shopify/flash-list";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useStore } from "zustand";
import { Divider } from "~/components/divider";
import { NoMatches } from "~/components/no-matches";
import { Text } from "~/components/text";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { useGrowingList } from "~/hooks/use-growing-list";
import { usePalette } from "~/hooks/use-theme";
import { useTopOnChange } from "~/hooks/use-top-on-change";
import type { RemotePath } from "~/ssh/sftp";
import { EntryRow, SymlinkRow } from "./entry-row";
import { useEntryPress } from "./use-entry-press";

interface EntryListProps {
  browser: FileBrowser;
  location: RemotePath;
  rows: readonly ListedEntry[];
  query: string;
  /** How many entries the folder has, once that is known. */
  total: number | undefined;
  onRefresh: () => Promise<unknown>;
}

const keyOf = ({ name }: ListedEntry) => name;
const typeOf = ({ kind }: ListedEntry) => kind;

export const EntryList = memo(function EntryList({ browser, location, rows, query, total, onRefresh }: EntryListProps) {
  const { t } = useTranslation();
  const { ink, ground } = usePalette();
  const onPress = useEntryPress(browser, location);
  const [pulled, setPulled] = useState(false);
  const [topRow] = useState(() => Math.min(browser.topRows.get(location) ?? 0, rows.length - 1));
  const view = `${useStore(browser.state, ({ order }) => order)} ${query}`;
  const data = useGrowingList(rows, { firstIndex: topRow, view, keyOf });
  const list = useTopOnChange<ListedEntry>(view);

  const pull = () => {
    setPulled(true);
    void onRefresh().finally(() => setPulled(false));
  };

  return (
    <FlashList
      ref={list}
      data={data}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={topRow > 0 && topRow < data.length ? topRow : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      onScroll={() => browser.topRows.set(location, query ? 0 : (list.current?.getFirstVisibleIndex() ?? 0))}
      refreshControl={
        <RefreshControl
          refreshing={pulled}
          tintColor={ink}
          colors={[ink]}
          progressBackgroundColor={ground}
          onRefresh={pull}
        />
      }
      renderItem={({ item }) => {
        const Row = item.kind === "symlink" ? SymlinkRow : EntryRow;
        return <Row browser={browser} entry={item} onPress={onPress} />;
      }}
      ListEmptyComponent={NoMatches}
      ListFooterComponent={
        total === undefined || rows.length === 0 ? null : (
          <Text variant="detail" className="p-4 text-center">
            {total === rows.length
              ? t("files.count.all", { count: total })
              : t("files.count.some", { shown: rows.length, total })}
          </Text>
        )
      }
    />
  );
});
