import { View } from "react-native";

/** It lies on the last pixel of the row above, since FlashList can overlook a row that grows by one when it gains a divider. */
export function Divider() {
  return <View className="mx-4 -mt-px h-px bg-line" />;
}
