import { useTranslation } from "react-i18next";
import { SettingsIndex } from "~/areas/settings/settings-index";
import { ScrollScreen } from "~/components/screen";

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.title")}>
      <SettingsIndex />
    </ScrollScreen>
  );
}
