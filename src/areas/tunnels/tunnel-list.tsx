import { useRouter } from "expo-router";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { LongList } from "~/components/long-list";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useSearch } from "~/hooks/use-search";
import { useRecords } from "~/hooks/use-stored";
import type { Session } from "~/session/session";
import type { Host } from "~/store/hosts";
import { findTunnels, listTunnels, type TunnelListItem, withHostHeadings } from "~/tunnels/tunnel-list";
import { TunnelRow } from "./tunnel-row";

interface TunnelListProps {
  /** This narrows the list to the session's host. */
  session?: Session;
  query?: string;
}

const keyOf = ({ host, tunnel }: TunnelListItem): string => (tunnel ?? host).id;

export const TunnelList = memo(function TunnelList({ session, query: typed = "" }: TunnelListProps) {
  const { t } = useTranslation();
  const { store, services } = useCore();
  const router = useRouter();
  const hosts = useRecords(store.hosts);
  const tunnels = useRecords(store.tunnels);
  const hostId = session?.host.id;
  const all = useMemo(
    () => listTunnels(hostId ? hosts.filter((host) => host.id === hostId) : hosts, tunnels),
    [hosts, hostId, tunnels],
  );
  const { found, query } = useSearch(all, typed, findTunnels);
  const items = useMemo(() => withHostHeadings(found), [found]);
  const add = (host?: string) => router.navigate({ pathname: "/tunnels/new", params: { host } });

  if (hosts.length === 0) {
    return (
      <EmptyState icon="shuffle" title={t("tunnels.empty.title")} help={t("tunnels.empty.noHosts")}>
        <Button label={t("hosts.add")} onPress={() => router.navigate("/hosts/new")} />
      </EmptyState>
    );
  }
  if (items.length === 0 && !query) {
    return (
      <EmptyState icon="shuffle" title={t("tunnels.empty.title")} help={t("tunnels.empty.help")}>
        <Button label={t("tunnels.add")} onPress={() => add(hostId)} />
      </EmptyState>
    );
  }

  const renderHeading = ({ id, label }: Host) => (
    <View className="flex-row items-center pl-4 pr-1 pt-1">
      <Text role="heading" aria-level={2} variant="strong" numberOfLines={1} className="flex-1">
        {session ? t("tunnels.title") : label}
      </Text>
      <IconButton
        icon="plus"
        tone={session ? "ink" : "muted"}
        label={t("tunnels.addTo", { label })}
        onPress={() => add(id)}
      />
    </View>
  );

  return (
    <LongList
      items={items}
      view={query}
      extraData={session}
      keyOf={keyOf}
      getItemType={({ tunnel }) => (tunnel ? "tunnel" : "host")}
      ListHeaderComponent={services.background.suspends ? PauseNotice : null}
      renderItem={({ item: { host, tunnel } }) => (tunnel ? <TunnelRow tunnel={tunnel} /> : renderHeading(host))}
    />
  );
});

function PauseNotice() {
  const { t } = useTranslation();
  return <Banner tone="waiting" icon="pause-circle" text={t("tunnels.pause.title")} detail={t("tunnels.pause.help")} />;
}
