import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { Text } from "./text";

interface DetailLineProps {
  text: string;
  /** Aligned right, and never cut short. */
  figure?: string;
  tone?: Tone;
}

/** One grey line of a `Row`. */
export function DetailLine({ text, figure, tone }: DetailLineProps) {
  return (
    <View className="flex-row gap-3">
      <Text variant="detail" tone={tone} numberOfLines={1} className="flex-1">
        {text}
      </Text>
      {figure ? <Text variant="detail">{figure}</Text> : null}
    </View>
  );
}
