import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { ButtonBar } from "~/components/button-bar";
import { LongList } from "~/components/long-list";
import { Screen } from "~/components/screen";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { countChanges } from "~/exchange/plan";
import { previewOf, revealMarks, SECTIONS_TO_CHECK } from "~/exchange/preview";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { RefusalBanner } from "./import-section";
import { PreviewRow } from "./preview-row";
import { useCountsText } from "./use-counts-text";
import type { Importer, Review } from "./use-import";

interface ImportPreviewProps {
  review: Review;
  importer: Importer;
}

/** Each answer brings up the next missing `Include`, so that a config with thousands does not draw them all. */
const MOST_OPEN_INCLUDES = 5;

export function ImportPreview({ review, importer }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { store } = useCore();
  const countsText = useCountsText();
  const { fileName, plan, choices, refusal, isStoring } = review;
  const { items, counts } = useMemo(() => previewOf(plan, store), [plan, store]);
  useBackHandler(true, importer.dismiss);

  const changes = countChanges(plan);
  const [added, updated, skipped] = [changes.added, changes.updated, plan.duplicates].map(countsText);
  const toCheck = SECTIONS_TO_CHECK.filter((section) => counts[section] > 0)
    .map((section) => t(`exchange.counts.${section}`, { count: counts[section] }))
    .join("\n");

  function changeUpdate(hostId: string, isAccepted: boolean): void {
    const declinedUpdates = new Set(choices.declinedUpdates).add(hostId);
    if (isAccepted) declinedUpdates.delete(hostId);
    importer.revise(review, { declinedUpdates });
  }

  const summary = (
    <View className="gap-0.5">
      <View className="gap-1 px-4 pb-3">
        <Text variant="detail">{fileName}</Text>
        {added ? <Text variant="strong">{t("exchange.preview.adds", { records: added })}</Text> : null}
        {updated ? <Text variant="strong">{t("exchange.preview.updates", { records: updated })}</Text> : null}
        {added || updated ? null : <Text variant="strong">{t("exchange.preview.nothing")}</Text>}
        {skipped ? <Text tone="muted">{t("exchange.skipped", { records: skipped })}</Text> : null}
      </View>
      {plan.missingIncludes.slice(0, choices.includes.size + MOST_OPEN_INCLUDES).map((path) => (
        <MissingInclude key={path} path={path} review={review} importer={importer} />
      ))}
      {toCheck ? <Banner tone="waiting" text={t("exchange.preview.check")} detail={toCheck} /> : null}
      {plan.offered.hostKeys > 0 ? (
        <SwitchRow
          icon="shield"
          title={t("exchange.newPhone.hostKeys")}
          detail={t("exchange.newPhone.hostKeysHelp")}
          value={choices.takeHostKeys}
          onChange={(takeHostKeys) => importer.revise(review, { takeHostKeys })}
        />
      ) : null}
      {plan.offered.settings > 0 ? (
        <SwitchRow
          icon="settings"
          title={t("exchange.newPhone.settings")}
          detail={t("exchange.newPhone.settingsHelp")}
          value={Boolean(changes.updated.settings)}
          onChange={(takeSettings) => importer.revise(review, { takeSettings })}
        />
      ) : null}
      {plan.hostsForSavedKeys > 0 ? (
        <SwitchRow
          icon="key"
          title={t("exchange.savedKeys.title")}
          detail={t("exchange.savedKeys.help", { count: plan.hostsForSavedKeys })}
          value={choices.offerSavedKeys}
          onChange={(offerSavedKeys) => importer.revise(review, { offerSavedKeys })}
        />
      ) : null}
    </View>
  );

  return (
    <Screen title={t("exchange.preview.title")} onBack={importer.dismiss}>
      {refusal ? <RefusalBanner {...refusal} onDismiss={() => importer.revise(review, {})} /> : null}
      <LongList
        tabIndex={0}
        items={items}
        getItemType={(item) => item.kind}
        ItemSeparatorComponent={null}
        ListEmptyComponent={null}
        ListHeaderComponent={summary}
        renderItem={({ item }) => <PreviewRow item={item} onChangeUpdate={changeUpdate} />}
      />
      <ButtonBar>
        {added || updated ? (
          <Button label={t("exchange.preview.confirm")} busy={isStoring} onPress={() => importer.confirm(review)} />
        ) : (
          <Button kind="secondary" label={t("common.close")} onPress={importer.dismiss} />
        )}
      </ButtonBar>
    </Screen>
  );
}

/** Asks what an `Include` stands for when its files are not among those picked, and then shows the answer. */
function MissingInclude({ path, review, importer }: ImportPreviewProps & { path: string }) {
  const { t } = useTranslation();
  const text = `Include ${revealMarks(path.slice(0, 200))}`;
  const answer = review.choices.includes.get(path);
  const others = [...review.choices.includes].filter(([other]) => other !== path);

  if (answer) {
    const names = answer.map((file) => file.path).join(t("exchange.separator"));
    return (
      <Banner
        tone="ink"
        icon="file-text"
        text={text}
        detail={t(names ? "exchange.include.chosen" : "exchange.include.ignored", { names })}
      >
        <TextButton
          label={t("exchange.include.undo")}
          onPress={() => importer.revise(review, { includes: new Map(others) })}
        />
      </Banner>
    );
  }
  return (
    <Banner text={text} detail={t("exchange.include.missing")}>
      <TextButton label={t("common.chooseFiles")} onPress={() => importer.chooseIncluded(review, path)} />
      <TextButton
        label={t("exchange.include.ignore")}
        onPress={() => importer.revise(review, { includes: new Map(others).set(path, []) })}
      />
    </Banner>
  );
}
