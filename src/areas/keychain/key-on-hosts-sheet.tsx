import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatAddress } from "~/addresses/address";
import { Button } from "~/components/button";
import { ButtonBar } from "~/components/button-bar";
import { Checkbox } from "~/components/checkbox";
import { EmptyState } from "~/components/empty-state";
import { LongList } from "~/components/long-list";
import { ProductionTag } from "~/components/production";
import { Row } from "~/components/row";
import { ListSheet } from "~/components/sheet";
import { defineSheet, SheetHostIds, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { FleetRun } from "~/connections/fleet-run";
import { useCore } from "~/hooks/use-core";
import { isProduction } from "~/hosts/groups";
import { sortHosts } from "~/hosts/host-list";
import { installKey, removeKey } from "~/keychain/authorized-keys";
import type { NamedPublicKey } from "~/keychain/credential";
import type { Host } from "~/store/hosts";
import { type KeyResult, KeyResults } from "./key-results";

export type KeyChange = "install" | "remove";

interface KeyOnHostsProps {
  change: KeyChange;
  publicKey: NamedPublicKey;
  /** These hosts start checked. Without them, the user chooses among all. */
  hosts?: readonly Host[];
}

const idOf = ({ id }: Host): string => id;

/** Confirms the key and the hosts, and then shows how each host fared. */
function KeyOnHosts({ change, publicKey, hosts, close }: KeyOnHostsProps & SheetProps) {
  const { t } = useTranslation();
  const { store, connections } = useCore();
  const [offered] = useState(() => hosts ?? sortHosts(store.hosts.all()));
  const [checkedIds, setCheckedIds] = useState(() => hosts?.map(idOf) ?? []);
  const [run, setRun] = useState<FleetRun<KeyResult>>();
  const checked = new Set(checkedIds);

  function start() {
    const apply = change === "install" ? installKey : removeKey;
    const chosen = offered.filter(({ id }) => checked.has(id));
    setRun(new FleetRun<KeyResult>(connections, chosen, (connection, signal) => apply(connection, publicKey, signal)));
  }

  const header = (
    <View className="gap-1 px-4">
      <Text variant="label">{publicKey.name || t("keychain.publicKey")}</Text>
      <Text variant="detail">{publicKey.fingerprint}</Text>
      <Text tone="muted" className="pt-1">
        {t(`authorizedKeys.${change}.help`)}
      </Text>
      {offered.length > 1 ? (
        <Checkbox
          label={t("files.select.all")}
          value={checked.size === offered.length}
          onChange={(isOn) => setCheckedIds(isOn ? offered.map(idOf) : [])}
        />
      ) : null}
    </View>
  );
  const renderHost = ({ item: host }: { item: Host }) => {
    const isChecked = checked.has(host.id);
    return (
      <Row
        checked={isChecked}
        title={host.label}
        tag={isProduction(store, host) ? <ProductionTag /> : null}
        detail={formatAddress(host)}
        onPress={() => setCheckedIds(isChecked ? checkedIds.filter((id) => id !== host.id) : [...checkedIds, host.id])}
      />
    );
  };

  return (
    <SheetHostIds value={checkedIds}>
      <ListSheet title={t(`authorizedKeys.${change}.title`)}>
        {run ? (
          <KeyResults run={run} onDone={() => close()} />
        ) : (
          <>
            <LongList
              items={offered}
              keyOf={idOf}
              ListHeaderComponent={header}
              ListEmptyComponent={
                <EmptyState icon="server" title={t("hosts.empty.title")} help={t("hosts.empty.help")} />
              }
              renderItem={renderHost}
            />
            <ButtonBar>
              <Button
                kind={change === "remove" ? "danger" : "primary"}
                label={t(`authorizedKeys.${change}.confirm`, { count: checked.size })}
                disabled={checked.size === 0}
                onPress={start}
              />
            </ButtonBar>
          </>
        )}
      </ListSheet>
    </SheetHostIds>
  );
}

export const showKeyOnHosts = defineSheet<KeyOnHostsProps>(KeyOnHosts, { draggable: false });
