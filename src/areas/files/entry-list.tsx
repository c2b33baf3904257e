import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useStore } from "zustand";
import { LongList } from "~/components/long-list";
import { Text } from "~/components/text";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { usePalette } from "~/hooks/use-theme";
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

  const pull = () => {
    setPulled(true);
    void onRefresh().finally(() => setPulled(false));
  };

  return (
    <LongList
      items={rows}
      view={view}
      keyOf={keyOf}
      getItemType={typeOf}
      firstIndex={topRow}
      onScrolledTo={(index) => browser.topRows.set(location, query ? 0 : index)}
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
