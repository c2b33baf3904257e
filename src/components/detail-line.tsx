import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { Text } from "./text";

interface DetailLineProps {
  text: string;
  /** Aligned right, and never cut short. */
  figure?: string;
  tone?: Tone;
}

/** A grey line of a `Row`. It wraps once before it is cut short. */
export function DetailLine({ text, figure, tone }: DetailLineProps) {
  return (
    <View className="flex-row gap-3">
      <Text variant="detail" tone={tone} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      {figure ? <Text variant="detail">{figure}</Text> : null}
    </View>
  );
}
