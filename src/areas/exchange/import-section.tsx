import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";

export function ImportSection({ busy, onChoose }: { busy: boolean; onChoose: () => void }) {
  const { t } = useTranslation(undefined, { keyPrefix: "exchange.import" });
  return (
    <>
      <SectionTitle>{t("title")}</SectionTitle>
      <Row icon="file-text" title={t("whelk")} detail={t("whelkHelp")} />
      <Row icon="terminal" title={t("openssh")} detail={t("opensshHelp")} />
      <Fields>
        <Button kind="secondary" label={t("choose")} busy={busy} onPress={onChoose} />
      </Fields>
    </>
  );
}
