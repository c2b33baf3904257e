import { FlashList } from "@shopify/flash-list";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "~/components/divider";
import { NoMatches } from "~/components/no-matches";
import { SearchField } from "~/components/search-field";
import { SectionTitle } from "~/components/section-title";
import { useGrowingList } from "~/hooks/use-growing-list";
import { useNow } from "~/hooks/use-now";
import { useSettled } from "~/hooks/use-settled";
import { useTopOnChange } from "~/hooks/use-top-on-change";
import { type HostListItem, listHosts, sortHosts } from "~/hosts/host-list";
import type { Host } from "~/store/hosts";
import { HostRow } from "./host-row";

export function HostList({ hosts }: { hosts: readonly Host[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchField label={t("hosts.search")} value={query} onChange={setQuery} />
      <Results hosts={hosts} query={useSettled(query)} />
    </>
  );
}

const keyOf = ({ key }: HostListItem) => key;

const Results = memo(function Results({ hosts, query }: { hosts: readonly Host[]; query: string }) {
  const now = useNow();
  const sorted = useMemo(() => sortHosts(hosts), [hosts]);
  const items = useMemo(() => listHosts(sorted, query), [sorted, query]);
  const data = useGrowingList(items, { view: query, keyOf });
  const list = useTopOnChange<HostListItem>(query);
  return (
    <FlashList
      ref={list}
      data={data}
      keyExtractor={keyOf}
      getItemType={(item) => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoMatches}
      renderItem={({ item }) =>
        item.kind === "group" ? <SectionTitle>{item.name}</SectionTitle> : <HostRow host={item.host} now={now} />
      }
    />
  );
});
