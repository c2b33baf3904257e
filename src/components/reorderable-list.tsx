import { memo, type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { FlatListProps } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import List, { reorderItems, useReorderableDrag } from "react-native-reorderable-list";
import { CLEAR_OF_BACK_SWIPE } from "~/constants/gestures";
import { Icon } from "./icon";
import { showActions } from "./sheets/choices";
import { Touchable } from "./touchable";

const TAP_SLOP = 8;
/** A finger moves this far as it lifts, and a drag that began then would never end. */
const JITTER = 3;

interface HandleProps {
  name: string;
  index: number;
  last: number;
  onMove: (from: number, to: number) => void;
}

/** Dragging it moves the row. Tapping it offers the same in a sheet, for those who cannot drag. */
function Handle({ name, index, last, onMove }: HandleProps) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const pressedAt = useRef(0);
  const label = t("terminal.reorder.handle", { name });
  const moves = [
    { way: "top", icon: "chevrons-up", to: 0 },
    { way: "up", icon: "chevron-up", to: Math.max(index - 1, 0) },
    { way: "down", icon: "chevron-down", to: Math.min(index + 1, last) },
    { way: "bottom", icon: "chevrons-down", to: last },
  ] as const;

  function offerMoves() {
    const actions = moves.map(({ way, icon, to }) => ({
      icon,
      label: t(`terminal.reorder.${way}`),
      disabled: to === index,
      run: () => onMove(index, to),
    }));
    void showActions(label, actions);
  }

  return (
    <Touchable
      aria-label={label}
      className="h-12 w-12 items-center justify-center web:touch-none"
      onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageY)}
      onPressMove={({ nativeEvent }) => Math.abs(nativeEvent.pageY - pressedAt.current) <= JITTER || drag()}
      onLongPress={drag}
      delayLongPress={250}
      onPress={({ nativeEvent }) => {
        // The handle travels with the pointer, so a drag also ends as a press.
        if (!(Math.abs(nativeEvent.pageY - pressedAt.current) > TAP_SLOP)) offerMoves();
      }}
    >
      <Icon name="menu" tone="muted" size={20} />
    </Touchable>
  );
}

/** A list that scrolls may ask for all its rows again whenever it adds one. */
const MemoizedRow = memo(function MemoizedRow({
  index,
  render,
}: {
  index: number;
  render: (index: number) => ReactElement;
}) {
  return render(index);
});

type Passed = "ListHeaderComponent" | "ListFooterComponent" | "ListEmptyComponent";

interface ReorderableListProps<Item> extends Pick<FlatListProps<Item>, Passed> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Names the row in its handle's accessible name. */
  nameOf: (item: Item) => string;
  /** Put `handle` in the row, as its `control` for instance. It is null while the list cannot be reordered. */
  renderRow: (item: Item, handle: ReactNode) => ReactElement;
  /** Takes the items in their new order. */
  onReorder?: (items: Item[]) => void;
}

/** A virtualised list whose rows can be moved. */
export function ReorderableList<Item>({
  items,
  keyOf,
  nameOf,
  renderRow,
  onReorder,
  ...list
}: ReorderableListProps<Item>) {
  const [pan] = useState(() => Gesture.Pan().hitSlop(CLEAR_OF_BACK_SWIPE));
  const data = items as Item[];
  const last = items.length - 1;
  const move = (from: number, to: number) => onReorder?.(reorderItems(data, from, to));

  function renderAt(index: number): ReactElement {
    const item = data[index]!;
    return renderRow(item, onReorder ? <Handle name={nameOf(item)} index={index} last={last} onMove={move} /> : null);
  }

  return (
    <List
      data={data}
      panGesture={pan}
      keyExtractor={keyOf}
      renderItem={({ index }) => <MemoizedRow index={index} render={renderAt} />}
      onReorder={({ from, to }) => move(from, to)}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={4}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
