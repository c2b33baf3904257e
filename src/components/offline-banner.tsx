import { useTranslation } from "react-i18next";
import { useOnline } from "~/hooks/use-online";
import { Banner } from "./banner";

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <Banner tone="waiting" icon="wifi-off" text={t("common.offline.title")} detail={t("common.offline.help")} />;
}
