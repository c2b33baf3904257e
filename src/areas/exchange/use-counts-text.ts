import { useTranslation } from "react-i18next";
import { COUNTED_KINDS, type PlanCounts } from "~/exchange/plan";

/** Returns the function that writes "2 hosts, 1 tunnel", or nothing when every count is zero. */
export function useCountsText(): (counts: PlanCounts) => string {
  const { t } = useTranslation();
  return (counts) =>
    COUNTED_KINDS.filter((kind) => counts[kind])
      .map((kind) => t(`exchange.counts.${kind}`, { count: counts[kind] }))
      .join(t("exchange.separator"));
}
