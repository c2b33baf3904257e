import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { Screen } from "~/components/screen";

export default function HostsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t("hosts.title")} onBack={null}>
      <EmptyState title={t("hosts.empty.title")} help={t("hosts.empty.help")} />
    </Screen>
  );
}
