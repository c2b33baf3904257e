import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { InterruptedSavesWithoutHost } from "~/areas/editor/interrupted-saves";
import { UnsavedEdits } from "~/areas/editor/unsaved-edits";
import { HostList, useHostSearch } from "~/areas/hosts/host-list";
import { useSelection, useSelectionHeader } from "~/areas/hosts/selection";
import { UnreadableBanner } from "~/areas/hosts/unreadable-banner";
import { SessionDock } from "~/areas/session/session-dock";
import { TunnelsButton } from "~/areas/tunnels/tunnels-button";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { Mark } from "~/components/mark";
import { NetworkBanner } from "~/areas/session/network-banner";
import { Screen } from "~/components/screen";

export default function HostsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const search = useHostSearch();
  const selection = useSelection();
  const selectionHeader = useSelectionHeader(selection, search.hosts, search.results.found);
  const add = () => router.navigate("/hosts/new");

  const actions = (
    <>
      <IconButton icon="plus" label={t("hosts.new")} onPress={add} />
      <IconButton icon="key" label={t("keychain.title")} onPress={() => router.navigate("/keychain")} />
      <IconButton icon="code" label={t("snippets.title")} onPress={() => router.navigate("/snippets")} />
      <TunnelsButton />
      <IconButton icon="settings" label={t("settings.title")} onPress={() => router.navigate("/settings")} />
    </>
  );

  return (
    <Screen {...(selectionHeader ?? { title: t("hosts.title"), onBack: null, actions })}>
      <NetworkBanner />
      <UnreadableBanner />
      <InterruptedSavesWithoutHost />
      <UnsavedEdits />
      {search.hosts.length > 0 ? (
        <HostList search={search} selection={selection} />
      ) : (
        <EmptyState figure={<Mark />} title={t("hosts.empty.title")} help={t("hosts.empty.help")}>
          <Button label={t("hosts.add")} onPress={add} />
          <Button
            kind="secondary"
            label={t("exchange.import.fromComputer")}
            onPress={() => router.navigate("/import")}
          />
        </EmptyState>
      )}
      <SessionDock />
    </Screen>
  );
}
