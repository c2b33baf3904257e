import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ImportPreview } from "~/areas/exchange/import-preview";
import { ImportOutcome, ImportSection } from "~/areas/exchange/import-section";
import { useImport } from "~/areas/exchange/use-import";
import { Screen } from "~/components/screen";

/** The empty Hosts screen leads here, where there is nothing to export yet. */
export default function ImportRoute() {
  const { t } = useTranslation();
  const importer = useImport();

  if (importer.state.step === "review") return <ImportPreview review={importer.state} importer={importer} />;
  return (
    <Screen title={t("exchange.import.title")}>
      <ImportOutcome importer={importer} />
      <ScrollView contentContainerClassName="pb-6">
        <ImportSection importer={importer} />
      </ScrollView>
    </Screen>
  );
}
