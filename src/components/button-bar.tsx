import { Children, type ReactNode } from "react";
import { View } from "react-native";

/** This bar keeps buttons in view under a list. They share its width, and take a row each if they do not fit. */
export function ButtonBar({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-3 border-t border-line px-4 py-3">
      {Children.map(children, (button) => (button ? <View className="shrink grow">{button}</View> : null))}
    </View>
  );
}
