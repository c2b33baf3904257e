import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** A count on the icon's corner, hidden at 0. */
  badge?: number;
  /** A compact button is 44 points square, for the bars around a terminal. */
  compact?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, badge = 0, compact, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center ${compact ? "h-11 w-11" : "h-12 w-12"}`}
      {...props}
    >
      <Icon name={icon} tone={tone} size={compact ? 20 : 24} />
      {badge > 0 ? (
        <View className="absolute right-1 top-1 min-w-4 items-center rounded-full bg-accent px-1">
          <Text variant="detail" tone="ground" maxFontSizeMultiplier={1.2}>
            {badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}
