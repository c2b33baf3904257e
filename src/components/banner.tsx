import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useLocked } from "~/hooks/use-lock";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const SHORT_DETAIL = 40;

interface BannerProps {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** What to do about it: `TextButton`s. */
  children?: ReactNode;
}

/** A full-width strip for a condition or an inline error. */
export function Banner({ text, detail, tone = "danger", icon = "alert-triangle", children }: BannerProps) {
  useAnnouncement(useLocked() ? undefined : text);
  // On a phone, a long text takes the whole width and its buttons go below.
  const width = (detail?.length ?? 0) > SHORT_DETAIL ? "basis-72" : "basis-52";
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4 bg-wash px-4">
      <View role="alert" className={`min-h-11 shrink grow flex-row items-center gap-3 py-2 ${width}`}>
        <Icon name={icon} tone={tone} size={20} />
        <View className="flex-1">
          <Text variant="label" tone={tone}>
            {text}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
      </View>
      {children ? <View className="shrink flex-row flex-wrap justify-end gap-x-6">{children}</View> : null}
    </View>
  );
}
