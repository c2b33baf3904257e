import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showLicence } from "~/areas/about/licence-sheet";
import { LinkRow } from "~/components/link-row";
import { Mark } from "~/components/mark";
import { Row } from "~/components/row";
import { ScrollScreen } from "~/components/screen";
import { Text } from "~/components/text";
import licences from "~/generated/licences.json";

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("about.title")}>
      <View className="items-center gap-2 p-6">
        <Mark />
        <Text variant="title">Whelk</Text>
        <Text selectable>{t("common.version", { version: Constants.expoConfig?.version })}</Text>
        <Text tone="muted" className="max-w-md text-center">
          {t("about.summary")}
        </Text>
      </View>
      <Row
        icon="file-text"
        title={t("about.licence")}
        detail={t("about.licenceHelp")}
        onPress={() => void showLicence({ name: "Whelk", text: licences.own })}
      />
      <LinkRow href="/settings/licences" icon="package" title={t("about.licences")} detail={t("about.licencesHelp")} />
    </ScrollScreen>
  );
}
