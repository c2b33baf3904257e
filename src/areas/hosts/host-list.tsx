import { useFocusEffect } from "expo-router";
import { memo, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { LongList } from "~/components/long-list";
import { SearchField } from "~/components/search-field";
import { SectionTitle } from "~/components/section-title";
import { useSearch } from "~/hooks/use-search";
import { findHosts, type HostListItem, sortHosts, withGroupHeadings } from "~/hosts/host-list";
import { parseTypedHost } from "~/hosts/typed-host";
import type { Host } from "~/store/hosts";
import { HostRow } from "./host-row";
import { TypedHostRow, useConnectToTyped } from "./typed-host-row";

export function HostList({ hosts }: { hosts: readonly Host[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const sorted = useMemo(() => sortHosts(hosts), [hosts]);
  const results = useSearch(sorted, query, findHosts);
  const typed = parseTypedHost(query, hosts);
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
      {hasMatches || !typed ? <Results {...results} /> : null}
    </>
  );
}

const keyOf = ({ key }: HostListItem) => key;

const Results = memo(function Results({ found, query }: { found: readonly Host[]; query: string }) {
  const now = useNow();
  const items = useMemo(() => withGroupHeadings(found), [found]);
  return (
    <LongList
      items={items}
      view={query}
      keyOf={keyOf}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === "group" ? <SectionTitle>{item.name}</SectionTitle> : <HostRow host={item.host} now={now} />
      }
    />
  );
});

/** Gives the time to the minute. It advances only while the screen is in front. */
function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow((before) => (Date.now() - before > 1000 ? Date.now() : before));
      const timer = setInterval(tick, 60_000);
      tick();
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
