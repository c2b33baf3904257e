import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ExportSection } from "~/components/exchange/export-section";
import { ImportPreview } from "~/components/exchange/import-preview";
import { ImportSection } from "~/components/exchange/import-section";
import { ImportedBanner } from "~/components/exchange/imported-banner";
import { RefusalBanner } from "~/components/exchange/refusal-banner";
import { Screen } from "~/components/screen";
import { useImport } from "~/hooks/exchange/use-import";

export default function ExchangeRoute() {
  const { t } = useTranslation();
  const { state, choose, confirm, dismiss } = useImport();

  if (state.step === "preview") return <ImportPreview {...state} onConfirm={confirm} onCancel={dismiss} />;
  return (
    <Screen title={t("exchange.title")}>
      {state.step === "refused" ? <RefusalBanner {...state} onDismiss={dismiss} /> : null}
      {state.step === "done" ? <ImportedBanner {...state} /> : null}
      <ScrollView contentContainerClassName="pb-6">
        <ExportSection />
        <ImportSection busy={state.step === "reading"} onChoose={choose} />
      </ScrollView>
    </Screen>
  );
}
