import type { ReactNode } from "react";
import { View } from "react-native";

/** Gives fields, text and buttons the margins that rows bring with them. */
export function Fields({ children }: { children: ReactNode }) {
  return <View className="gap-4 px-4 py-2">{children}</View>;
}
