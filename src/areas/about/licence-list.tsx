import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { Row } from "~/components/row";
import { SearchableList } from "~/components/searchable-list";
import licences from "~/generated/licences.json";
import { showLicence } from "./licence-sheet";

export function LicenceList() {
  const { t } = useTranslation();
  return (
    <SearchableList
      label={t("common.search")}
      items={licences.works}
      keyOf={({ name, version }) => `${name}@${version}`}
      textOf={({ name, licence }) => `${name} ${licence}`}
      renderRow={({ name, version, licence, text }) => (
        <Row
          title={name}
          onPress={() => void showLicence({ name, text: licences.texts[text] || t("about.noText", { licence }) })}
        >
          <DetailLine text={version || t("about.font")} figure={licence} />
        </Row>
      )}
    />
  );
}
