import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { Divider } from "~/components/divider";
import { NoMatches } from "~/components/no-matches";
import { Row } from "~/components/row";
import { SearchField } from "~/components/search-field";
import licences from "~/generated/licences.json";
import { useSettled } from "~/hooks/use-settled";
import { search } from "~/utils/search";
import { showLicence } from "./licence-sheet";

export function LicenceList() {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const settled = useSettled(query);
  const works = useMemo(() => search(licences.works, settled, ({ name, licence }) => `${name} ${licence}`), [settled]);

  return (
    <>
      <SearchField label={t("common.search")} value={query} onChange={setQuery} />
      <FlashList
        data={works}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatches}
        renderItem={({ item: { name, version, licence, text } }) => (
          <Row
            title={name}
            onPress={() => void showLicence({ name, text: licences.texts[text] || t("about.noText", { licence }) })}
          >
            <DetailLine text={version || t("about.font")} figure={licence} />
          </Row>
        )}
      />
    </>
  );
}
