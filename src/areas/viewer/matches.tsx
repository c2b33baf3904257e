import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { ProgressBar } from "~/components/progress-bar";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { useAttempt } from "~/hooks/use-attempt";
import { MOST_MATCHES } from "~/viewer/limits";
import type { Row } from "~/viewer/rows";
import type { Search } from "~/viewer/search/search";
import type { Viewer } from "~/viewer/viewer";
import { LineList } from "./line-list";

interface SearchProps {
  viewer: Viewer;
  search: Search;
}

/** Lists the matching lines, above the search's progress. While it is hidden, it remembers its place. */
export function MatchList({ viewer, search, wrap, hidden }: SearchProps & { wrap: boolean; hidden: boolean }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { following, isSearching, isJumping, selection } = useStore(viewer.state);
  const { matches, fraction } = useStore(search.state);
  const [scrolled, setScrolled] = useState<{ search: Search; offset: number }>();
  const select = useCallback((row: Row) => viewer.select(row), [viewer]);
  const open = useCallback((row: Row) => attempt(() => viewer.showContext(row)), [attempt, viewer]);
  if (hidden) return null;

  const count = t("viewer.search.count", { count: matches.length });
  const whole = search.missesEarlierText ? "viewer.search.inKept" : "viewer.search.inAll";
  const extent = t(fraction < 1 ? "viewer.search.inPart" : whole, { percent: Math.max(Math.floor(fraction * 100), 1) });

  return (
    <>
      {matches.length > 0 ? (
        <LineList
          key={`${JSON.stringify(search.query)} ${wrap}`}
          rows={matches}
          wrap={wrap}
          startAt={scrolled?.search === search && !following ? scrolled.offset : undefined}
          pinned={following}
          selection={selection}
          highlight={search.pattern.inText}
          onUnpin={() => viewer.pause()}
          onPress={selection ? select : open}
          onLongPress={select}
          onScrolledTo={({ offset }) => offset !== scrolled?.offset && setScrolled({ search, offset })}
        />
      ) : isSearching ? (
        <EmptyState figure={<Spinner />} title={t("viewer.search.running")} />
      ) : (
        <EmptyState icon="search" title={t("common.noMatches")} help={t("viewer.search.noneHelp")} />
      )}
      <View className="min-h-11 flex-row items-center gap-4 bg-wash px-4 py-1">
        <View className="flex-1">
          {isSearching ? (
            <ProgressBar label={t("viewer.search.running")} fraction={fraction} figure={count} />
          ) : (
            <View role="status">
              <Text variant="label">{count}</Text>
              <Text variant="detail">
                {matches.length < MOST_MATCHES || fraction === 1 ? extent : t("viewer.search.tooMany")}
              </Text>
            </View>
          )}
        </View>
        {isJumping ? <Spinner /> : null}
        {isSearching ? <TextButton label={t("common.cancel")} onPress={() => viewer.stopSearching()} /> : null}
        {!isSearching && fraction < 1 && matches.length < MOST_MATCHES ? (
          <TextButton label={t("viewer.search.earlier")} onPress={() => void viewer.findEarlier()} />
        ) : null}
      </View>
    </>
  );
}

/** Steps through the matches while the lines around one of them are shown. */
export function ContextBar({ viewer, search, match, onClose }: SearchProps & { match: Row; onClose: () => void }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const isJumping = useStore(viewer.state, (state) => state.isJumping);
  const { matches, fraction } = useStore(search.state);
  const index = matches.findIndex(({ offset }) => offset === match.offset);
  const stepTo = (other: Row | undefined) => ({
    disabled: !other,
    onPress: () => attempt(() => other && viewer.showContext(other)),
  });

  return (
    <View className="flex-row items-center">
      <IconButton icon="x" label={t("editor.search.close")} onPress={onClose} />
      <TextButton className="flex-1 px-1" label={t("viewer.search.all")} onPress={() => viewer.showMatches()} />
      {isJumping ? (
        <Spinner />
      ) : (
        <Text role="status" variant="detail" className="px-2">
          {`${index + 1}/${matches.length}${fraction < 1 ? "+" : ""}`}
        </Text>
      )}
      <IconButton icon="chevron-up" label={t("editor.search.previous")} {...stepTo(matches[index - 1])} />
      <IconButton icon="chevron-down" label={t("editor.search.next")} {...stepTo(matches[index + 1])} />
    </View>
  );
}
