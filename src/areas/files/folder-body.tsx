import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { Spinner } from "~/components/spinner";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { EntryList } from "./entry-list";
import { ListingError } from "./listing-error";
import { LoadingLine } from "./loading-line";
import type { FolderListing } from "./use-listing";

interface FolderBodyProps {
  browser: FileBrowser;
  listing: FolderListing;
  /** The entries that are not hidden, and match `query`. */
  rows: readonly ListedEntry[];
  query: string;
}

/** A folder's rows, or the reason that there are none. */
export function FolderBody({ browser, listing, rows, query }: FolderBodyProps) {
  const { t } = useTranslation();
  const { upload } = useTransferActions();
  const connected = useStore(browser.user.connection.status).state === "open";
  const isDestination = useStore(browser.state, ({ pending }) => pending !== undefined);
  const { location, entries, complete, loading, error, refresh, stop } = listing;

  // While the link is down the session's own banner says so, and the rows stay readable.
  if (error && (connected || entries.length === 0)) {
    return <ListingError browser={browser} error={error} onRetry={() => void refresh()} />;
  }

  if (!location || (!complete && entries.length === 0)) {
    return loading ? (
      <EmptyState figure={<Spinner />} title={t("files.loading.title")}>
        <Button kind="secondary" label={t("files.loading.stop")} onPress={stop} />
      </EmptyState>
    ) : (
      <EmptyState icon="pause-circle" title={t("files.loading.stopped")}>
        <Button label={t("common.retry")} onPress={() => void refresh()} />
      </EmptyState>
    );
  }

  if (entries.length === 0) {
    if (isDestination) return <EmptyState icon="folder" title={t("files.empty.title")} />;
    return (
      <EmptyState icon="folder" title={t("files.empty.title")} help={t("files.empty.help")}>
        <Button label={t("files.upload")} onPress={() => upload(browser.access, location)} />
        <Button kind="secondary" label={t("files.refresh")} busy={loading} onPress={() => void refresh()} />
      </EmptyState>
    );
  }

  if (complete && rows.length === 0 && !query.trim()) {
    return (
      <EmptyState
        icon="eye-off"
        title={t("files.empty.onlyHidden")}
        help={t("files.count.all", { count: entries.length })}
      >
        <Button label={t("files.showHidden")} onPress={() => browser.set({ showHidden: true })} />
      </EmptyState>
    );
  }

  return (
    <>
      <View className="flex-1">
        <EntryList
          browser={browser}
          location={location}
          rows={rows}
          query={query}
          total={complete ? entries.length : undefined}
          onRefresh={refresh}
        />
      </View>
      <LoadingLine listing={listing} />
    </>
  );
}
