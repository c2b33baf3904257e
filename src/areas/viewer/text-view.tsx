import { useCallback, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { EmptyState } from "~/components/empty-state";
import { Text } from "~/components/text";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import type { RowWindow } from "~/viewer/row-window";
import type { Row } from "~/viewer/rows";
import type { Ending } from "~/viewer/sources/source";
import type { Viewer } from "~/viewer/viewer";
import { LineList } from "./line-list";
import { ContextBar, MatchList } from "./matches";
import { SearchBar } from "./search-bar";
import { SelectionBar } from "./selection-bar";
import { ViewerToolbar } from "./viewer-toolbar";

/** A match is shown below at most this much of the text that leads up to it. */
const LEAD_IN_BYTES = 240;

/** Shows a source's lines or a search's matches, above the bar that suits what the user is doing. */
export function TextView({ viewer, window }: { viewer: Viewer; window: RowWindow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wrap = useStore(useCore().viewers.state, (state) => state.wrap);
  const { following, search, openMatch, selection } = useStore(viewer.state);
  const { rows, jump, start, end, ending, canGrow } = useStore(window.state);
  const { width } = useWindowDimensions();
  const [hasSearchBar, setHasSearchBar] = useState(false);
  const [scrolled, setScrolled] = useState<{ jumpId: number; offset: number }>();
  const select = useCallback((row: Row) => viewer.select(row), [viewer]);
  // The bars are drawn first, and the lines in a task of their own.
  const hasBars = useDeferredValue(true, false);

  const jumpedTo = openMatch
    ? rows.find((row) => row.offset >= openMatch.offset - LEAD_IN_BYTES || row.end > openMatch.offset)?.offset
    : jump.offset;
  const topOffset = following ? undefined : scrolled?.jumpId === jump.id ? scrolled.offset : jumpedTo;
  const showsLines = !search || openMatch !== undefined;

  function closeSearch() {
    setHasSearchBar(false);
    void viewer.find();
  }
  useBackHandler(hasSearchBar || selection !== undefined, () => {
    if (selection) viewer.select();
    else if (openMatch) viewer.showMatches();
    else closeSearch();
  });

  return (
    <>
      <View className="flex-row gap-3 border-b border-line px-4 py-1">
        <Text variant="detail" className="grow">
          {format.bytes(end - start)}
        </Text>
        {canGrow ? (
          <Text variant="detail" tone={following ? "ok" : "muted"}>
            {t(following ? "viewer.following" : "viewer.paused")}
          </Text>
        ) : null}
      </View>

      <View className="flex-1">
        {search ? <MatchList viewer={viewer} search={search} wrap={wrap} hidden={showsLines} /> : null}
        {showsLines && rows.length === 0 ? (
          <EmptyState
            icon="file-text"
            title={t("viewer.empty.title")}
            help={canGrow ? t("viewer.empty.help") : undefined}
          />
        ) : null}
        {hasBars && showsLines && rows.length > 0 ? (
          <LineList
            // The list loses its place when every row changes height, so it then starts afresh at its top row.
            key={`${jump.id} ${wrap && width}`}
            rows={rows}
            wrap={wrap}
            startAt={topOffset}
            markAt={openMatch?.offset}
            pinned={following}
            selection={selection}
            highlight={search?.pattern.inText}
            onUnpin={() => viewer.pause()}
            onPress={select}
            onLongPress={select}
            onNearStart={() => void viewer.showEarlier()}
            onNearEnd={() => void viewer.showLater()}
            onScrolledTo={({ offset }) => offset !== scrolled?.offset && setScrolled({ jumpId: jump.id, offset })}
          />
        ) : null}
      </View>

      {ending ? <EndingBanner ending={ending} /> : null}
      <View className="items-center border-t border-line">
        <View className="w-full max-w-readable px-1">
          {selection ? <SelectionBar viewer={viewer} /> : null}
          {!selection && search && openMatch ? (
            <ContextBar viewer={viewer} search={search} match={openMatch} onClose={closeSearch} />
          ) : null}
          {hasSearchBar ? (
            <SearchBar
              viewer={viewer}
              canGrow={canGrow}
              hidden={Boolean(selection ?? openMatch)}
              onClose={closeSearch}
            />
          ) : null}
          {selection || hasSearchBar ? null : (
            <ViewerToolbar
              viewer={viewer}
              canGrow={canGrow}
              fraction={topOffset === undefined ? 1 : Math.max(topOffset - start, 0) / Math.max(end - start, 1)}
              onSearch={() => setHasSearchBar(true)}
            />
          )}
        </View>
      </View>
    </>
  );
}

function EndingBanner({ ending }: { ending: Ending }) {
  const { t } = useTranslation();
  if (ending.kind === "damaged") return <Banner tone="waiting" text={t("viewer.ending.damaged")} />;
  if (ending.exitCode) return <Banner text={t("viewer.ending.failed", { status: ending.exitCode })} />;
  return <Banner tone="muted" icon="info" text={t("viewer.ending.exited")} />;
}
