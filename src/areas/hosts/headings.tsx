import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckMark } from "~/components/checkbox";
import { Icon } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { ProductionTag } from "~/components/production";
import { type Action, showActions } from "~/components/sheets/choices";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";
import { hostsInGroup, renameGroup, updateGroup } from "~/hosts/groups";
import { sortHosts } from "~/hosts/host-list";
import { groupIdOf } from "~/store/groups";
import type { Host } from "~/store/hosts";
import type { Selection, Selector } from "./selection";
import { askGroupName } from "./use-bulk-changes";
import { useFleetActions } from "./use-fleet-actions";

interface GroupHeadingProps extends Selection {
  name: string;
  /** These are the hosts of the group that the search found. The menu acts on the whole group. */
  found: readonly Host[];
  isFolded: boolean;
  canFold: boolean;
}

export const GroupHeading = memo(function GroupHeading(props: GroupHeadingProps) {
  const { name, found, isFolded, canFold, selectedIds, selector } = props;
  const { t } = useTranslation();
  const { store } = useCore();
  const attempt = useAttempt();
  const showHostsMenu = useHostsMenu(name, selector);
  const isProduction = useRecord(store.groups, groupIdOf(name))?.isProduction ?? false;
  const selectedCount = selectedIds ? found.filter(({ id }) => selectedIds.has(id)).length : 0;
  const hasAll = selectedCount === found.length;
  const checked = hasAll || (selectedCount > 0 && "mixed");

  async function rename() {
    const newName = await askGroupName(t, t("common.rename"), name);
    if (newName) renameGroup(store, name, newName);
  }

  function showMenu() {
    return showHostsMenu(sortHosts(hostsInGroup(store.hosts.all(), name)), [
      { icon: "edit-2", label: t("common.rename"), run: rename },
      {
        icon: "alert-octagon",
        label: t(isProduction ? "hosts.production.unmark" : "hosts.production.mark"),
        run: () => updateGroup(store, name, { isProduction: !isProduction }),
      },
    ]);
  }

  return (
    <View className="flex-row items-center pr-1 pt-2">
      <Touchable
        aria-label={[name, t("hosts.count", { count: found.length }), isProduction && t("hosts.production.name")]
          .filter(Boolean)
          .join(", ")}
        aria-expanded={!isFolded}
        disabled={!canFold}
        dimmed={false}
        className="min-h-12 flex-1 flex-row items-center gap-4 pl-4"
        onPress={() => attempt(() => updateGroup(store, name, { isFolded: !isFolded }))}
        onLongPress={() => selector.set(found, true)}
      >
        <View className="flex-1 flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {name}
          </Text>
          <Text variant="detail">{found.length}</Text>
          {canFold ? <Icon name={isFolded ? "chevron-right" : "chevron-down"} tone="muted" size={20} /> : null}
        </View>
        {isProduction ? <ProductionTag /> : null}
      </Touchable>
      <View className="pl-1">
        {selectedIds ? (
          <Touchable
            role="checkbox"
            aria-label={t("hosts.groups.all", { name })}
            aria-checked={checked}
            className="h-12 w-12 items-center justify-center"
            onPress={() => selector.set(found, !hasAll)}
          >
            <CheckMark checked={checked} />
          </Touchable>
        ) : (
          <IconButton
            icon="more-vertical"
            tone="muted"
            label={t("common.moreFor", { name })}
            onPress={() => attempt(showMenu)}
          />
        )}
      </View>
    </View>
  );
});

interface SectionHeadingProps extends Selection {
  name: string;
  hosts: readonly Host[];
}

/** Heads hosts that are listed together without being a group, such as the pinned ones. */
export function SectionHeading({ name, hosts, selectedIds, selector }: SectionHeadingProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showHostsMenu = useHostsMenu(name, selector);
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1 pt-2">
      <Text role="heading" aria-level={2} variant="strong" className="flex-1">
        {name}
      </Text>
      {selectedIds ? null : (
        <IconButton
          icon="more-vertical"
          tone="muted"
          label={t("common.moreFor", { name })}
          onPress={() => attempt(() => showHostsMenu(hosts))}
        />
      )}
    </View>
  );
}

function useHostsMenu(title: string, selector: Selector): (hosts: readonly Host[], more?: Action[]) => Promise<void> {
  const { t } = useTranslation();
  const fleetActions = useFleetActions();
  return (hosts, more = []) => {
    const select: Action = {
      icon: "check-square",
      label: t("hosts.groups.select"),
      startsGroup: true,
      run: () => selector.set(hosts, true),
    };
    const ids = hosts.map(({ id }) => id);
    return showActions(title, [...fleetActions(hosts), select, ...more], ids);
  };
}
