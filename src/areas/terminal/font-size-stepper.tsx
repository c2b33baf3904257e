import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import { useSetting } from "~/hooks/use-stored";
import { FONT_SIZE } from "~/terminal/look";

export function FontSizeStepper() {
  const { t } = useTranslation();
  const [size, setSize] = useSetting("fontSize");
  return (
    <View role="group" aria-label={t("terminal.fontSize.title")} className="flex-row items-center">
      <IconButton
        icon="minus"
        label={t("terminal.fontSize.smaller")}
        disabled={size <= FONT_SIZE.min}
        onPress={() => setSize(size - 1)}
      />
      <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.3} className="min-w-11 text-center">
        {t("terminal.fontSize.points", { size })}
      </Text>
      <IconButton
        icon="plus"
        label={t("terminal.fontSize.larger")}
        disabled={size >= FONT_SIZE.max}
        onPress={() => setSize(size + 1)}
      />
    </View>
  );
}
