import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { CheckMark } from "./checkbox";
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
  /** This grey text stands at the right of a wide row, and is the last line of a narrow one. */
  aside?: ReactNode;
  /** Unless this is undefined, the row is a check box, which takes the place of its icon. */
  checked?: boolean;
  /** A compact row is for a menu, where no dividers set the rows apart. */
  compact?: boolean;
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
  aside,
  checked,
  compact,
  children,
  ...press
}: RowProps) {
  const height = compact ? "min-h-12 py-2" : "min-h-14 py-3";
  const layout = `flex-1 flex-row items-center gap-4 pl-4 ${height} ${control ? "" : "pr-4"}`;
  const isCheckbox = checked !== undefined;
  const lines = (
    <View className={`gap-0.5 ${aside ? "shrink grow basis-80" : "flex-1"}`}>
      <View className="flex-row items-center gap-2">
        <Text variant="label" tone={tone} numberOfLines={2} className="shrink">
          {title}
        </Text>
        {tag}
      </View>
      {detail ? <Text variant="detail">{detail}</Text> : null}
      {children}
    </View>
  );
  const content = (
    <>
      {isCheckbox ? <CheckMark checked={checked} /> : icon ? <Icon name={icon} tone={iconTone} /> : null}
      {aside ? (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-6 gap-y-0.5">
          {lines}
          {aside}
        </View>
      ) : (
        lines
      )}
      {trailing}
    </>
  );

  return (
    <View className="flex-row items-center bg-ground">
      {press.onPress ? (
        <Touchable role={isCheckbox ? "checkbox" : "button"} aria-checked={checked} className={layout} {...press}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control ? <View className="flex-row items-center px-1">{control}</View> : null}
    </View>
  );
}
