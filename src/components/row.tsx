import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface RowProps extends Omit<TouchableProps, "children"> {
  title: string;
  /** A grey line under the title. It wraps. */
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  iconTone?: Tone;
  /** This small label stands beside the title. */
  tag?: ReactNode;
  /** Decoration at the right end, inside the pressed area. */
  trailing?: ReactNode;
  /** A control of its own at the right end. */
  control?: ReactNode;
  /** Further lines, such as `DetailLine`s or a `ProgressBar`. */
  children?: ReactNode;
}

/** A list row. Without `onPress` it is plain content. */
export function Row({
  title,
  detail,
  icon,
  tone,
  iconTone = tone,
  tag,
  trailing,
  control,
  children,
  ...press
}: RowProps) {
  const layout = `min-h-14 flex-1 flex-row items-center gap-4 py-3 pl-4 ${control ? "" : "pr-4"}`;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={iconTone} /> : null}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone={tone} numberOfLines={2} className="shrink">
            {title}
          </Text>
          {tag}
        </View>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <View className="flex-row items-center bg-ground">
      {press.onPress ? (
        <Touchable className={layout} {...press}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control ? <View className="flex-row items-center px-1">{control}</View> : null}
    </View>
  );
}
