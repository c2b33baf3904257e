import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { LongList } from "~/components/long-list";
import { Screen } from "~/components/screen";
import { Text } from "~/components/text";
import { countRecords, type ImportPlan } from "~/exchange/plan";
import { previewOf, SECTIONS_TO_CHECK } from "~/exchange/preview";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { PreviewRow } from "./preview-row";
import { useCountsText } from "./use-counts-text";

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
  onConfirm: (plan: ImportPlan) => void;
  onCancel: () => void;
}

export function ImportPreview({ fileName, plan, onConfirm, onCancel }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { store } = useCore();
  const countsText = useCountsText();
  const { items, sections } = useMemo(() => previewOf(plan, store), [plan, store]);
  useBackHandler(true, onCancel);

  const added = countsText(countRecords(plan));
  const skipped = countsText(plan.duplicates);
  const toCheck = SECTIONS_TO_CHECK.filter((section) => sections[section].length > 0)
    .map((section) => t(`exchange.counts.${section}`, { count: sections[section].length }))
    .join("\n");

  const summary = (
    <>
      <View className="gap-1 px-4 pb-3">
        <Text variant="detail">{fileName}</Text>
        <Text variant="strong">
          {added ? t("exchange.preview.adds", { records: added }) : t("exchange.preview.nothing")}
        </Text>
        {skipped ? <Text tone="muted">{t("exchange.skipped", { records: skipped })}</Text> : null}
        {plan.notes.length > 0 ? (
          <Text tone="muted">{t("exchange.counts.notes", { count: plan.notes.length })}</Text>
        ) : null}
      </View>
      {toCheck ? <Banner tone="waiting" text={t("exchange.preview.check")} detail={toCheck} /> : null}
    </>
  );

  return (
    <Screen title={t("exchange.preview.title")} onBack={onCancel}>
      <LongList
        tabIndex={0}
        items={items}
        getItemType={(item) => item.kind}
        ItemSeparatorComponent={null}
        ListEmptyComponent={null}
        ListHeaderComponent={summary}
        renderItem={({ item }) => <PreviewRow item={item} />}
      />
      <View className="border-t border-line py-1">
        <Fields>
          {added ? (
            <Button label={t("exchange.preview.confirm")} onPress={() => onConfirm(plan)} />
          ) : (
            <Button kind="secondary" label={t("common.close")} onPress={onCancel} />
          )}
        </Fields>
      </View>
    </Screen>
  );
}
