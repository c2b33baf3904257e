import { useRecyclingState } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { CLEAR_OF_BACK_SWIPE } from "~/constants/gestures";
import { useAttempt } from "~/hooks/use-attempt";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Row, type RowProps } from "./row";
import { type Action, showActions } from "./sheets/choices";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SwipeRowProps extends Omit<RowProps, "id" | "onPress" | "onLongPress"> {
  /** The record's id. A list reuses a row for another record, which must not inherit an open swipe. */
  id: string;
  actions: readonly Action[];
  /** The sheet lists these, where it has more to offer than the swipe. */
  menuActions?: readonly Action[];
  /** A long press does this, in place of showing the sheet. */
  onLongPress?: () => void;
  /** Undefined disables the press. The swipe and the button still work. */
  onPress: (() => void) | undefined;
}

const ACTION_WIDTH = 96;

/** A row whose actions appear on a swipe to the left, and in a sheet on a long press or from its button. */
export function SwipeRow({ id, actions, menuActions = actions, onPress, onLongPress, ...row }: SwipeRowProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useRecyclingState(false, [id]);
  const showMenu = () => attempt(() => showActions(row.title, menuActions));
  useEffect(() => swipeable.current?.reset(), [id]);
  // Swipeable builds its gestures again whenever these change.
  const onOpening = useCallback(() => setSwiped(true), [setSwiped]);
  const onClosed = useCallback(() => setSwiped(false), [setSwiped]);

  const renderActions = () => (
    <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {swiped
        ? actions.map(({ label, icon, destructive, run }) => (
            <Touchable
              key={label}
              className={`flex-1 items-center justify-center gap-1 ${destructive ? "bg-danger" : "bg-wash"}`}
              onPress={() => {
                swipeable.current?.close();
                attempt(run);
              }}
            >
              <Icon name={icon} tone={destructive ? "ground" : "ink"} size={20} />
              <Text
                variant="detail"
                tone={destructive ? "ground" : "ink"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </Touchable>
          ))
        : null}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      hitSlop={CLEAR_OF_BACK_SWIPE}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onOpening}
      onSwipeableClose={onClosed}
    >
      <Row
        {...row}
        disabled={!onPress}
        dimmed={false}
        // The end of a swipe also arrives as a press.
        onPress={() => swiped || onPress?.()}
        onLongPress={() => swiped || (onLongPress ?? showMenu)()}
        control={
          <IconButton
            icon="more-vertical"
            tone="muted"
            label={t("common.moreFor", { name: row.title })}
            onPress={showMenu}
          />
        }
      />
    </Swipeable>
  );
}
