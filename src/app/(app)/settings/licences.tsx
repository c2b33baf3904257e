import { useTranslation } from "react-i18next";
import { LicenceList } from "~/areas/about/licence-list";
import { Screen } from "~/components/screen";

export default function LicencesRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t("about.licences")}>
      <LicenceList />
    </Screen>
  );
}
