import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ExportSection } from "~/areas/exchange/export-section";
import { ImportPreview } from "~/areas/exchange/import-preview";
import { ImportedBanner, ImportSection, RefusalBanner } from "~/areas/exchange/import-section";
import { useImport } from "~/areas/exchange/use-import";
import { Screen } from "~/components/screen";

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
