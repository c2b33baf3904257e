import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TunnelList } from "~/areas/tunnels/tunnel-list";
import { IconButton } from "~/components/icon-button";
import { NetworkBanner } from "~/areas/session/network-banner";
import { Screen } from "~/components/screen";
import { SearchField } from "~/components/search-field";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";

const MOST_WITHOUT_SEARCH = 8;

export default function TunnelsRoute() {
  const { t } = useTranslation();
  const { store } = useCore();
  const router = useRouter();
  const hasHosts = useRecords(store.hosts).length > 0;
  const many = useRecords(store.tunnels).length > MOST_WITHOUT_SEARCH;
  const [query, setQuery] = useState("");
  const add = <IconButton icon="plus" label={t("tunnels.new")} onPress={() => router.navigate("/tunnels/new")} />;

  return (
    <Screen title={t("tunnels.title")} actions={hasHosts ? add : null}>
      <NetworkBanner />
      {many || query ? <SearchField label={t("tunnels.search")} value={query} onChange={setQuery} /> : null}
      <TunnelList query={query} />
    </Screen>
  );
}
