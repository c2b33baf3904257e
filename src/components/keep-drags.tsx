import { type ReactNode, useImperativeHandle, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { useScrollHandlers } from "react-native-actions-sheet";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const FARTHER_THAN_ANY_SCREEN = 10_000;
const NOTHING_TO_SCROLL = { scrollTo() {}, setNativeProps() {} };

function keepFromAncestors(event: GestureResponderEvent): boolean {
  event.stopPropagation();
  return false;
}

/**
 * Keeps a sheet from taking the drags that start on its content, which it does even while it is not draggable. Its
 * pan gesture is made to wait for one that never starts, and its responder is never asked.
 */
export function KeepDrags({ children }: { children: ReactNode }) {
  const { ref, simultaneousHandlers: sheetPans } = useScrollHandlers();
  // The hook enrols a scroll view, which the library calls whenever a sheet above this one is dragged.
  useImperativeHandle(ref, () => NOTHING_TO_SCROLL, []);
  const [blocker] = useState(() =>
    Gesture.Pan()
      .minDistance(FARTHER_THAN_ANY_SCREEN)
      .blocksExternalGesture(...sheetPans),
  );
  return (
    <GestureDetector gesture={blocker} touchAction="auto" userSelect="auto">
      <View collapsable={false} className="flex-1" onMoveShouldSetResponder={keepFromAncestors}>
        {children}
      </View>
    </GestureDetector>
  );
}
