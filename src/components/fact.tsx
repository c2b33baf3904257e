import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { Text } from "./text";

/** Shows a named value whole and selectable. Short values line up beside their names, and a long one goes below. */
export function Fact({ name, value, tone }: { name: string; value: string; tone?: Tone }) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3 gap-y-0.5">
      <Text variant="detail" className="min-w-32 shrink">
        {name}
      </Text>
      <Text selectable tone={tone} className="shrink">
        {value}
      </Text>
    </View>
  );
}
