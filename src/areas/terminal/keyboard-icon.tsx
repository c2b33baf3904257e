import { View } from "react-native";

/** Feather has no keyboard icon, so this draws one in its style. */
export function KeyboardIcon() {
  return (
    <View className="h-[18px] w-6 items-center justify-evenly rounded border-2 border-ink">
      <View className="flex-row gap-0.5">
        {[1, 2, 3, 4].map((key) => (
          <View key={key} className="h-0.5 w-0.5 bg-ink" />
        ))}
      </View>
      <View className="h-0.5 w-2.5 bg-ink" />
    </View>
  );
}
