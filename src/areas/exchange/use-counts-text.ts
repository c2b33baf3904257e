import { useTranslation } from "react-i18next";
import { type Counts, RECORD_KINDS } from "~/exchange/plan";

/** Returns the function that writes "2 hosts, 1 tunnel", or nothing when every count is zero. */
export function useCountsText(): (counts: Counts) => string {
  const { t } = useTranslation();
  return (counts) =>
    RECORD_KINDS.filter((kind) => counts[kind] > 0)
      .map((kind) => t(`exchange.counts.${kind}`, { count: counts[kind] }))
      .join(t("exchange.separator"));
}
