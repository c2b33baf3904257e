import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useLocked } from "~/hooks/use-lock";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

const SHORT_DETAIL = 40;

interface BannerProps {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** This gives the banner a button that dismisses it. */
  onDismiss?: () => void;
  /** These `TextButton`s are the remedies. */
  children?: ReactNode;
}

/** This full-width strip tells of a condition or an inline error. */
export function Banner({ text, detail, tone = "danger", icon = "alert-triangle", onDismiss, children }: BannerProps) {
  const { t } = useTranslation();
  useAnnouncement(useLocked() ? undefined : text);
  // On a phone, a long text takes the whole width and its buttons go below.
  const width = (detail?.length ?? 0) > SHORT_DETAIL ? "basis-72" : onDismiss && !detail ? "basis-36" : "basis-52";
  return (
    <View className="flex-row items-start border-t border-ground bg-wash">
      <View
        className={`flex-1 flex-row flex-wrap items-center justify-end gap-x-4 py-2 pl-4 ${onDismiss ? "" : "pr-4"}`}
      >
        <View role="alert" className={`min-h-7 shrink grow flex-row items-center gap-3 ${width}`}>
          <Icon name={icon} tone={tone} size={20} />
          <View className="flex-1">
            <Text variant="label" tone={tone}>
              {text}
            </Text>
            {detail ? <Text variant="detail">{detail}</Text> : null}
          </View>
        </View>
        {children ? <View className="-my-2 shrink flex-row flex-wrap justify-end gap-x-6">{children}</View> : null}
      </View>
      {onDismiss ? <IconButton compact icon="x" tone="muted" label={t("common.dismiss")} onPress={onDismiss} /> : null}
    </View>
  );
}
