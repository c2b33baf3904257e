import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { Screen, ScrollScreen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useSetting } from "~/hooks/use-stored";

export default function CrashReportsRoute() {
  const { t } = useTranslation(undefined, { keyPrefix: "about.reports" });
  const { crashReporter } = useCore().services;
  const [enabled, setEnabled] = useSetting("crashReporting");

  if (!crashReporter) {
    return (
      <Screen title={t("title")}>
        <EmptyState icon="alert-octagon" title={t("absent")} help={t("absentHelp")} />
      </Screen>
    );
  }

  return (
    <ScrollScreen title={t("title")}>
      <SwitchRow icon="send" title={t("send")} detail={t("sendHelp")} value={enabled} onChange={setEnabled} />
      <SectionTitle>{t("sent")}</SectionTitle>
      <Row icon="code" title={t("error")} detail={t("errorHelp")} />
      <Row icon="activity" title={t("state")} detail={t("stateHelp")} />
      <Row icon="smartphone" title={t("device")} detail={t("deviceHelp")} />
      <SectionTitle>{t("never")}</SectionTitle>
      <Fields>
        <Text>{t("neverHelp")}</Text>
        <Text variant="detail">{t("service")}</Text>
      </Fields>
    </ScrollScreen>
  );
}
