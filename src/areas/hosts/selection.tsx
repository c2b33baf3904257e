import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { HeaderProps } from "~/components/header";
import { IconButton } from "~/components/icon-button";
import { showActions } from "~/components/sheets/choices";
import { useAttempt } from "~/hooks/use-attempt";
import { useBackHandler } from "~/hooks/use-back-handler";
import type { Host } from "~/store/hosts";
import { useBulkChanges, useDeleteHosts } from "./use-bulk-changes";
import { useFleetActions } from "./use-fleet-actions";

/** Rows change the selection through this object, which stays the same so that they need not be drawn again. */
export interface Selector {
  /** Selects or deselects hosts, and starts selection mode if it is off. */
  set(hosts: readonly Host[], isSelected: boolean): void;
  end(): void;
}

export interface Selection {
  /** This is undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  selector: Selector;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const [selector] = useState<Selector>({
    set: (hosts, isSelected) =>
      setSelectedIds((before) => {
        const ids = new Set(before);
        for (const { id } of hosts) ids[isSelected ? "add" : "delete"](id);
        return ids;
      }),
    end: () => setSelectedIds(undefined),
  });
  useBackHandler(selectedIds !== undefined, () => selector.end());
  return { selectedIds, selector };
}

/** Gives the header of selection mode, or undefined outside it. "Select all" takes the hosts that the search `found`. */
export function useSelectionHeader(
  { selectedIds, selector }: Selection,
  hosts: readonly Host[],
  found: readonly Host[],
): HeaderProps | undefined {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const fleetActions = useFleetActions();
  const bulkChanges = useBulkChanges();
  const deleteHosts = useDeleteHosts();
  const selected = useMemo(() => hosts.filter(({ id }) => selectedIds?.has(id)), [hosts, selectedIds]);
  if (!selectedIds) return undefined;

  const count = selected.length;
  const hasAll = found.length > 0 && found.every(({ id }) => selectedIds.has(id));
  const name = t("hosts.count", { count });
  const showMenu = () => showActions(name, [...fleetActions(selected), ...bulkChanges(selected)], [...selectedIds]);

  return {
    title: t("files.select.count", { count }),
    leading: <IconButton icon="x" label={t("files.select.end")} onPress={() => selector.end()} />,
    actions: (
      <>
        <IconButton
          icon={hasAll ? "minus-square" : "check-square"}
          label={t(hasAll ? "files.select.none" : "files.select.all")}
          onPress={() => selector.set(found, !hasAll)}
        />
        <IconButton
          icon="trash-2"
          tone="danger"
          label={t("common.delete")}
          disabled={count === 0}
          onPress={() => attempt(async () => (await deleteHosts(selected)) && selector.end())}
        />
        <IconButton
          icon="more-vertical"
          label={t("common.moreFor", { name })}
          disabled={count === 0}
          onPress={() => attempt(showMenu)}
        />
      </>
    ),
  };
}
