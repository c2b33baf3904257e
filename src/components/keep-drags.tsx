import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { useScrollHandlers } from "react-native-actions-sheet";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const FARTHER_THAN_ANY_SCREEN = 10_000;

function keepFromAncestors(event: GestureResponderEvent): boolean {
  event.stopPropagation();
  return false;
}

/**
 * Keeps a sheet from taking the drags that start on its content, which it does even while it is not draggable. Its
 * pan gesture is made to wait for one that never starts, and its responder is never asked.
 */
export function KeepDrags({ children }: { children: ReactNode }) {
  const { simultaneousHandlers: sheetPans } = useScrollHandlers();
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
