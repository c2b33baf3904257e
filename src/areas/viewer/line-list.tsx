import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from "react-native";
import { RecyclingList } from "~/components/recycling-list";
import type { Row } from "~/viewer/rows";
import type { Selection } from "~/viewer/viewer";
import { columnsOf, LineRow } from "./line-row";

/** A character of Roboto Mono at 12 points is 7.2 wide. Some screens round that up. */
const COLUMN_WIDTH = 7.5;
const ROW_MARGINS = 32;
/** The list counts as being at its end within this distance. */
const END_SLACK = 24;
/** More rows are asked for when the list's edge is within this many screens. */
const SCREENS_AHEAD = 2;
/** Rows are short, so even this distance beyond the screen holds a dozen of them. */
const DRAW_DISTANCE = 200;

interface LineListProps {
  rows: readonly Row[];
  wrap: boolean;
  /** The list starts at the row that holds this offset, or else at its end. */
  startAt?: number;
  /** The row that holds this offset stands out. */
  markAt?: number;
  /** The list stays at its end until the user scrolls away from it. */
  pinned: boolean;
  selection?: Selection;
  highlight?: RegExp;
  onUnpin: () => void;
  onPress: (row: Row) => void;
  onLongPress: (row: Row) => void;
  onNearStart?: () => void;
  onNearEnd?: () => void;
  onScrolledTo?: (topRow: Row) => void;
}

/** Rows can come and go at both ends of this list without moving those in view. Give it a new `key` to start elsewhere. */
export function LineList({ rows, wrap, startAt, markAt = -1, pinned, selection, highlight, ...on }: LineListProps) {
  const list = useRef<FlashListRef<Row>>(null);
  const lastScroll = useRef({ top: 0, height: 0 });
  const { fontScale } = useWindowDimensions();
  const [firstIndex] = useState(() => (startAt === undefined ? -1 : rows.findIndex(({ end }) => end > startAt)));

  // The width never shrinks, since that would move the text sideways under the user's eyes.
  const [columns, setColumns] = useState(0);
  const widest = useMemo(() => (wrap ? 0 : Math.max(0, ...rows.map(columnsOf))), [rows, wrap]);
  if (widest > columns) setColumns(widest);

  const keepPinned = () => {
    if (pinned) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  useEffect(keepPinned, [pinned, rows]);

  const { onPress, onLongPress } = on;
  const renderRow = useCallback(
    ({ item: row }: { item: Row }) => (
      <LineRow
        row={row}
        wrap={wrap}
        highlight={highlight}
        isSelected={selection !== undefined && row.offset >= selection.from && row.offset < selection.to}
        isMarked={row.offset <= markAt && markAt < row.end}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    ),
    [wrap, highlight, selection, markAt, onPress, onLongPress],
  );

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const [top, before] = [contentOffset.y, lastScroll.current];
    lastScroll.current = { top, height: contentSize.height };
    const below = contentSize.height - layoutMeasurement.height - top;
    // The list also moves when rows are measured, but then its height changes too.
    if (pinned && top < before.top && contentSize.height === before.height && below > END_SLACK) on.onUnpin();

    const reach = SCREENS_AHEAD * layoutMeasurement.height;
    if (!pinned && top < reach) on.onNearStart?.();
    if (!pinned && below < reach) on.onNearEnd?.();
    const topRow = rows[list.current?.getFirstVisibleIndex() ?? 0];
    if (topRow && !pinned) on.onScrolledTo?.(topRow);
  }

  return (
    <ScrollView
      horizontal
      scrollEnabled={!wrap}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        minWidth: "100%",
        width: wrap ? "100%" : columns * COLUMN_WIDTH * fontScale + ROW_MARGINS,
      }}
    >
      <View className="flex-1" onLayout={keepPinned}>
        <RecyclingList
          ref={list}
          testID="lines"
          data={rows}
          keyExtractor={keyOf}
          initialScrollIndex={firstIndex < 0 ? rows.length - 1 : firstIndex}
          maintainVisibleContentPosition={{ disabled: pinned }}
          keyboardShouldPersistTaps="handled"
          renderItem={renderRow}
          drawDistance={DRAW_DISTANCE}
          rowsPerScreen={40}
          onContentSizeChange={keepPinned}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        />
      </View>
    </ScrollView>
  );
}

function keyOf({ offset }: Row): string {
  return String(offset);
}
