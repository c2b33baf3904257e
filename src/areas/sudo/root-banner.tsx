import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/icon";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";

/** Solid red, unlike any other banner, for as long as a screen acts as root. */
export function RootBanner({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-3 bg-danger px-4">
      <Icon name="hash" tone="ground" size={20} />
      <Text role="alert" variant="label" tone="ground" className="flex-1 py-2">
        {t("files.sudo.acting")}
      </Text>
      {onLeave ? (
        <Touchable className="min-h-11 min-w-11 justify-center" onPress={onLeave}>
          <Text variant="label" tone="ground" className="underline">
            {t("files.sudo.leave")}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
