import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ExportSection } from "~/areas/exchange/export-section";
import { ImportPreview } from "~/areas/exchange/import-preview";
import { ImportOutcome, ImportSection } from "~/areas/exchange/import-section";
import { useImport } from "~/areas/exchange/use-import";
import { Screen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";

export default function ExchangeRoute() {
  const { t } = useTranslation();
  const importer = useImport();

  if (importer.state.step === "review") return <ImportPreview review={importer.state} importer={importer} />;
  return (
    <Screen title={t("exchange.title")}>
      <ImportOutcome importer={importer} />
      <ScrollView contentContainerClassName="pb-6">
        <ExportSection />
        <SectionTitle>{t("exchange.import.title")}</SectionTitle>
        <ImportSection importer={importer} />
      </ScrollView>
    </Screen>
  );
}
