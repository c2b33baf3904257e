import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "~/components/icon";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import type { Tone } from "~/constants/theme";

export interface Tool {
  icon: IconName | ReactElement;
  /** A label of up to eleven letters fits on the narrowest phone. */
  label: string;
  tone?: Tone;
  run: () => void;
}

/** Takes one of `columns` equal columns or, without that, shares its row by the length of its label. */
export function ToolTile({ icon, label, tone = "ink", run, columns }: Tool & { columns?: number }) {
  return (
    <Touchable
      aria-label={label}
      className="h-14 min-w-11 items-center justify-center gap-1"
      style={columns ? { width: `${Math.floor(1000 / columns) / 10}%` } : { flexGrow: 1, flexShrink: 1 }}
      onPress={run}
    >
      <View className="h-5 justify-center">
        {typeof icon === "string" ? <Icon name={icon} tone={tone} size={20} /> : icon}
      </View>
      <Text variant="detail" tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
