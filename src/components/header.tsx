import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGoBack } from "~/hooks/use-go-back";
import { IconButton } from "./icon-button";
import { Text } from "./text";

/** Beside actions, a longer title is set smaller. */
const LONG_TITLE = 15;

export interface HeaderProps {
  title: string;
  /** This line goes under the title, and says where the thing is. */
  subtitle?: string;
  /** `IconButton`s, on the right. */
  actions?: ReactNode;
  /** What the arrow does, if not going back a screen. Null hides it. */
  onBack?: (() => void) | null;
  /** This button takes the place of the arrow. */
  leading?: ReactNode;
}

export function Header({ title, subtitle, actions, onBack, leading }: HeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      {onBack === null
        ? null
        : (leading ?? <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack ?? goBack} />)}
      <View className={`flex-1 ${onBack === null ? "px-3" : "px-1"}`}>
        <Text
          role="heading"
          variant={subtitle || (actions && title.length > LONG_TITLE) ? "strong" : "header"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
