import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import type { Fault, ImportError } from "~/exchange/import-error";
import { FILE_BYTES, MOST_RECORDS } from "~/exchange/limits";
import { useFormat } from "~/hooks/use-format";
import { useValidationText } from "~/hooks/use-validation-text";

interface RefusalBannerProps {
  fileName: string;
  error: ImportError;
  onDismiss: () => void;
}

export function RefusalBanner({ fileName, error: { code, fault }, onDismiss }: RefusalBannerProps) {
  const { t } = useTranslation();
  const limit = useFormat().bytes(FILE_BYTES);
  const message = useValidationText()(fault?.message);

  function placeOf({ record, field }: Fault) {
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
