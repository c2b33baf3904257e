import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { Text } from "./text";

/** A named value, such as a fingerprint, shown whole and selectable. */
export function Fact({ name, value, tone }: { name: string; value: string; tone?: Tone }) {
  return (
    <View className="gap-0.5">
      <Text variant="detail">{name}</Text>
      <Text selectable tone={tone}>
        {value}
      </Text>
    </View>
  );
}
