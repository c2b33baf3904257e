import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import type { Counts } from "~/exchange/plan";
import { useCountsText } from "./use-counts-text";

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
