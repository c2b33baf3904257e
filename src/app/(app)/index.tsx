import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { InterruptedSavesWithoutHost } from "~/areas/editor/interrupted-saves";
import { UnsavedEdits } from "~/areas/editor/unsaved-edits";
import { HostList } from "~/areas/hosts/host-list";
import { UnreadableBanner } from "~/areas/hosts/unreadable-banner";
import { SessionDock } from "~/areas/session/session-dock";
import { TunnelsButton } from "~/areas/tunnels/tunnels-button";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { Mark } from "~/components/mark";
import { NetworkBanner } from "~/areas/session/network-banner";
import { Screen } from "~/components/screen";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";

export default function HostsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const hosts = useRecords(useCore().store.hosts);
  const add = () => router.navigate("/hosts/new");

  return (
    <Screen
      title={t("hosts.title")}
      onBack={null}
      actions={
        <>
          <IconButton icon="plus" label={t("hosts.new")} onPress={add} />
          <IconButton icon="key" label={t("keychain.title")} onPress={() => router.navigate("/keychain")} />
          <IconButton icon="code" label={t("snippets.title")} onPress={() => router.navigate("/snippets")} />
          <TunnelsButton />
          <IconButton icon="settings" label={t("settings.title")} onPress={() => router.navigate("/settings")} />
        </>
      }
    >
      <NetworkBanner />
      <UnreadableBanner />
      <InterruptedSavesWithoutHost />
      <UnsavedEdits />
      {hosts.length > 0 ? (
        <HostList hosts={hosts} />
      ) : (
        <EmptyState figure={<Mark />} title={t("hosts.empty.title")} help={t("hosts.empty.help")}>
          <Button label={t("hosts.add")} onPress={add} />
        </EmptyState>
      )}
      <SessionDock />
    </Screen>
  );
}
