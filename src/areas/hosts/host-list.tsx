import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { LongList } from "~/components/long-list";
import { SearchField } from "~/components/search-field";
import { useCore } from "~/hooks/use-core";
import { useNow } from "~/hooks/use-now";
import { useSearch } from "~/hooks/use-search";
import { useStoreInView } from "~/hooks/use-store-in-view";
import { useRecords } from "~/hooks/use-stored";
import { findHosts, type HostListItem, sortHosts, withGroupHeadings, withPinnedAndRecent } from "~/hosts/host-list";
import { parseTypedHost } from "~/hosts/typed-host";
import type { Host } from "~/store/hosts";
import { GroupHeading, SectionHeading } from "./headings";
import { HostRow } from "./host-row";
import type { Selection } from "./selection";
import { TypedHostRow, useConnectToTyped } from "./typed-host-row";

interface HostSearch {
  /** These are all the hosts, sorted. */
  hosts: readonly Host[];
  query: string;
  setQuery: (query: string) => void;
  results: { found: readonly Host[]; query: string };
}

export function useHostSearch(): HostSearch {
  const { store } = useCore();
  const saved = useStoreInView(store.hosts.state, () => store.hosts.all());
  const [query, setQuery] = useState("");
  const hosts = useMemo(() => sortHosts(saved), [saved]);
  // The search field goes with the last host, and its text must not hide the next one.
  if (hosts.length === 0 && query) setQuery("");
  return { hosts, query, setQuery, results: useSearch(hosts, query, findHosts) };
}

export function HostList({ search, selection }: { search: HostSearch; selection: Selection }) {
  const { t } = useTranslation();
  const { hosts, query, setQuery, results } = search;
  const typed = selection.selectedIds ? undefined : parseTypedHost(query, hosts);
  const connectToTyped = useConnectToTyped(typed, () => setQuery(""));
  const hasMatches = results.found.length > 0;
  return (
    <>
      <SearchField
        label={t("hosts.search")}
        value={query}
        onChange={setQuery}
        onGo={hasMatches ? undefined : connectToTyped}
      />
      {typed ? <TypedHostRow typed={typed} onPress={connectToTyped} /> : null}
      {hasMatches || !typed ? <Results {...results} {...selection} /> : null}
    </>
  );
}

const keyOf = ({ key }: HostListItem) => key;

const Results = memo(function Results({ found, query, ...selection }: HostSearch["results"] & Selection) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const groups = useRecords(useCore().store.groups);
  const isSearching = query.trim() !== "";
  const items = useMemo(() => {
    if (isSearching) return withGroupHeadings(found);
    return withPinnedAndRecent(found, new Set(groups.flatMap(({ id, isFolded }) => (isFolded ? id : []))));
  }, [found, groups, isSearching]);

  const renderItem = ({ item }: { item: HostListItem }) => {
    if (item.kind === "section") {
      return <SectionHeading name={t(`hosts.list.${item.name}`)} hosts={item.hosts} {...selection} />;
    }
    if (item.kind === "group") {
      return (
        <GroupHeading
          name={item.name}
          found={item.hosts}
          isFolded={item.isFolded}
          canFold={item.canFold}
          {...selection}
        />
      );
    }
    const { host, namesGroup } = item;
    const isSelected = selection.selectedIds?.has(host.id);
    return (
      <HostRow host={host} now={now} namesGroup={namesGroup} isSelected={isSelected} selector={selection.selector} />
    );
  };
  return (
    <LongList items={items} view={query} keyOf={keyOf} getItemType={(item) => item.kind} renderItem={renderItem} />
  );
});
