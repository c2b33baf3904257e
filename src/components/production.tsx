import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCore } from "~/hooks/use-core";
import { useProductionCount } from "~/hooks/use-production";
import { useRecord } from "~/hooks/use-stored";
import { Text } from "./text";

/** This tag marks the row or tab of a production host. */
export function ProductionTag() {
  const { t } = useTranslation();
  return (
    <View className="rounded bg-danger px-1">
      <Text variant="detail" tone="ground" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t("hosts.production.tag")}
      </Text>
    </View>
  );
}

/** This strip heads a screen or sheet that acts on these hosts. It is drawn only if one of them is production. */
export function ProductionStrip({ hostIds, className = "" }: { hostIds: readonly string[]; className?: string }) {
  const { t } = useTranslation();
  const marked = useProductionCount(hostIds);
  const first = useRecord(useCore().store.hosts, hostIds[0]);
  if (marked === 0) return null;
  return (
    <View accessible className={`flex-row items-center gap-3 bg-danger px-4 py-1 ${className}`}>
      <Text variant="label" tone="ground">
        {t("hosts.production.name")}
      </Text>
      <Text variant="detail" tone="ground" numberOfLines={1} ellipsizeMode="middle" className="flex-1 text-right">
        {hostIds.length === 1 ? first?.label : t("hosts.production.share", { marked, total: hostIds.length })}
      </Text>
    </View>
  );
}
