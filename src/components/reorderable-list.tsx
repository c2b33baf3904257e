import { memo, type ReactElement, type ReactNode, type RefObject, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { FlatListProps } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import List, { reorderItems, useReorderableDrag } from "react-native-reorderable-list";
import { CLEAR_OF_BACK_SWIPE } from "~/constants/gestures";
import { type Rows, useRowsSoFar } from "~/hooks/use-rows-so-far";
import { Icon } from "./icon";
import { showActions } from "./sheets/choices";
import { Touchable } from "./touchable";

const TAP_SLOP = 8;
/** A finger moves this far as it lifts, and a drag that began then would never end. */
const JITTER = 3;

interface Order {
  items: readonly unknown[];
  move: (from: number, to: number) => void;
}

interface HandleProps {
  item: unknown;
  name: string;
  /** The order is read on a tap, so that a change to it draws no row again. */
  order: RefObject<Order>;
}

/** Dragging it moves the row. Tapping it offers the same in a sheet, for those who cannot drag. */
function Handle({ item, name, order }: HandleProps) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const pressedAt = useRef(0);
  const label = t("terminal.reorder.handle", { name });

  function offerMoves() {
    const { items, move } = order.current;
    const [index, last] = [items.indexOf(item), items.length - 1];
    if (index < 0) return;
    const moves = [
      { way: "top", icon: "chevrons-up", to: 0 },
      { way: "up", icon: "chevron-up", to: Math.max(index - 1, 0) },
      { way: "down", icon: "chevron-down", to: Math.min(index + 1, last) },
      { way: "bottom", icon: "chevrons-down", to: last },
    ] as const;
    const actions = moves.map(({ way, icon, to }) => ({
      icon,
      label: t(`terminal.reorder.${way}`),
      disabled: to === index,
      run: () => move(index, to),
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

type RenderRow<Item> = (item: Item, handle: ReactNode) => ReactElement;

function RowWithHandle<Item>({ renderRow, ...handle }: HandleProps & { item: Item; renderRow: RenderRow<Item> }) {
  return renderRow(handle.item, <Handle {...handle} />);
}

/** The list asks for all its rows again whenever it adds one. */
const MemoizedRow = memo(RowWithHandle) as typeof RowWithHandle;

type Passed = "ListHeaderComponent" | "ListFooterComponent" | "ListEmptyComponent";

interface ReorderableListProps<Item> extends Rows<Item>, Pick<FlatListProps<Item>, Passed> {
  keyOf: (item: Item) => string;
  /** Names the row in its handle's accessible name. */
  nameOf: (item: Item) => string;
  /** Put `handle` in the row, as its `control` for instance. In a long list, memoize this function. */
  renderRow: RenderRow<Item>;
  /** Takes the items in their new order. */
  onReorder: (items: Item[]) => void;
}

/** This list draws only the rows near the screen, and lets the user move them. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { items, keyOf, view, nameOf, renderRow, onReorder, ...list } = props;
  const [pan] = useState(() => Gesture.Pan().hitSlop(CLEAR_OF_BACK_SWIPE));
  const rows = useRowsSoFar({ items, keyOf, view });
  const move = (from: number, to: number) => onReorder(reorderItems(items as Item[], from, to));
  const order = useRef<Order>({ items, move });
  useEffect(() => void (order.current = { items, move }));

  return (
    <List
      data={rows as Item[]}
      panGesture={pan}
      keyExtractor={keyOf}
      renderItem={({ item }) => <MemoizedRow item={item} name={nameOf(item)} order={order} renderRow={renderRow} />}
      onReorder={({ from, to }) => move(from, to)}
      initialNumToRender={8}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={0}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
