import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { KnownHostRow } from "~/areas/keychain/known-host-row";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { Screen } from "~/components/screen";
import { SearchableList } from "~/components/searchable-list";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { knownHostText, listKnownHosts } from "~/keychain/known-host-list";

export default function KnownHostsRoute() {
  const { t } = useTranslation();
  const { store } = useCore();
  const known = listKnownHosts(useRecords(store.knownHosts), useRecords(store.hostKeyRules), useRecords(store.hosts));
  const router = useRouter();
  const addAuthority = { label: t("signIn.authority.add"), onPress: () => router.navigate("/settings/authority") };

  return (
    <Screen title={t("keychain.knownHosts.title")} actions={<IconButton icon="plus" {...addAuthority} />}>
      {known.length > 0 ? (
        <SearchableList
          label={t("keychain.knownHosts.search")}
          items={known}
          keyOf={({ id }) => id}
          textOf={knownHostText}
          renderRow={(entry) => <KnownHostRow {...entry} />}
        />
      ) : (
        <EmptyState icon="shield" title={t("keychain.knownHosts.emptyTitle")} help={t("keychain.knownHosts.emptyHelp")}>
          <Button kind="secondary" {...addAuthority} />
        </EmptyState>
      )}
    </Screen>
  );
}
