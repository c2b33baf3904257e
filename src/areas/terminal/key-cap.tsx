import { useTranslation } from "react-i18next";
import { Icon } from "~/components/icon";
import { Text } from "~/components/text";
import type { Tone } from "~/constants/theme";
import { isArrow, KEY_CAPS, type ToolbarKey } from "~/terminal/toolbar-keys";

/** Returns a key's name in words, where its cap is a symbol or cut short. */
export function useKeyName(): (key: ToolbarKey) => string {
  const { t } = useTranslation();
  return (key) => t(`terminal.key.${key}`, { defaultValue: KEY_CAPS[key] });
}

export function KeyCap({ name, tone }: { name: ToolbarKey; tone?: Tone }) {
  if (isArrow(name)) return <Icon name={`arrow-${name}`} tone={tone} size={20} />;
  return (
    <Text variant="label" tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
      {KEY_CAPS[name]}
    </Text>
  );
}
