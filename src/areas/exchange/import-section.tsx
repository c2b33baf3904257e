import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { TextButton } from "~/components/text-button";
import type { FieldFault, ImportError } from "~/exchange/import-error";
import { MOST_FILE_BYTES, MOST_RECORDS } from "~/exchange/limits";
import type { Counts } from "~/exchange/plan";
import { useFormat } from "~/hooks/use-format";
import { useValidationText } from "~/hooks/use-validation-text";
import { useCountsText } from "./use-counts-text";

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

export function ImportedBanner({ added, duplicates }: { added: Counts; duplicates: Counts }) {
  const { t } = useTranslation();
  const router = useRouter();
  const countsText = useCountsText();
  const skipped = countsText(duplicates);
  return (
    <Banner
      tone="ok"
      icon="check-circle"
      text={t("exchange.imported", { records: countsText(added) })}
      detail={skipped && t("exchange.skipped", { records: skipped })}
    >
      <TextButton role="link" label={t("common.missing.action")} onPress={() => router.dismissTo("/")} />
    </Banner>
  );
}

interface RefusalBannerProps {
  fileName: string;
  error: ImportError;
  onDismiss: () => void;
}

export function RefusalBanner({ fileName, error: { code, fault }, onDismiss }: RefusalBannerProps) {
  const { t } = useTranslation();
  const limit = useFormat().bytes(MOST_FILE_BYTES);
  const message = useValidationText()(fault?.message);

  function placeOf({ record, field }: FieldFault) {
    const name = record?.name ? ` (${record.name})` : "";
    const where = record && t(`exchange.records.${record.kind}`, { number: record.number }) + name;
    return [where, field && t("exchange.field", { field })].filter(Boolean).join(t("exchange.separator"));
  }

  const cause = t(`exchange.problems.${code}`, { limit, most: MOST_RECORDS, message, place: fault && placeOf(fault) });
  return (
    <Banner text={t("exchange.refused", { name: fileName })} detail={cause}>
      <TextButton label={t("common.dismiss")} onPress={onDismiss} />
    </Banner>
  );
}
