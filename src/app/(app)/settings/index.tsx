import { useTranslation } from "react-i18next";
import { ScrollScreen } from "~/components/screen";
import { SettingsIndex } from "~/components/settings/settings-index";

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.title")}>
      <SettingsIndex />
    </ScrollScreen>
  );
}
