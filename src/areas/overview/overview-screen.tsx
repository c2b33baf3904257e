import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRunOnHosts } from "~/areas/fleet/use-run-on-hosts";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import type { IconName } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { LongList } from "~/components/long-list";
import { Screen } from "~/components/screen";
import { showChoices } from "~/components/sheets/choices";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import { useNow } from "~/hooks/use-now";
import { Overview } from "~/overview/overview";
import { type Filter, filterRows, FILTERS, type OverviewRow } from "~/overview/rows";
import type { Host } from "~/store/hosts";
import { HostFiguresRow } from "./host-figures-row";

const AGE_STEP_MS = 5000;
const NO_BREAK_SPACE = "\u00a0";

const filterIcons: Record<Filter, IconName> = {
  all: "list",
  trouble: "alert-triangle",
  unreachable: "cloud-off",
  needsAnswer: "help-circle",
  healthy: "check",
  noFigures: "minus-circle",
};

const keyOf = ({ host }: OverviewRow): string => host.id;

export function OverviewScreen({ hosts }: { hosts: readonly Host[] }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const runOnHosts = useRunOnHosts();
  const overview = useWatchedOverview(hosts);
  const rows = useStore(overview.rows);
  const now = useNow(AGE_STEP_MS);
  const [filter, setFilter] = useState<Filter>("all");
  const shown = useMemo(() => filterRows(rows, filter), [rows, filter]);
  const groupNames = new Set(hosts.map(({ groupName }) => groupName));

  async function chooseFilter() {
    const choices = FILTERS.map((value) => ({
      value,
      icon: filterIcons[value],
      label: t(`overview.filters.${value}`),
      count: filterRows(rows, value).length,
    }));
    const choice = await showChoices({ title: t("common.filter"), choices, selected: { value: filter } });
    if (choice) setFilter(choice.value);
  }

  const counts = (filter === "all" ? FILTERS.slice(1) : [filter])
    .map((each) => ({ name: t(`overview.filters.${each}`), number: filterRows(rows, each).length }))
    .filter(({ number }) => number > 0 || filter !== "all");

  return (
    <Screen
      title={t("overview.title")}
      subtitle={[groupNames.size === 1 && hosts[0]?.groupName, t("hosts.count", { count: hosts.length })]
        .filter(Boolean)
        .join(" · ")}
      actions={
        <>
          <IconButton
            icon="play"
            label={t("fleet.action")}
            disabled={shown.length === 0}
            onPress={() => attempt(() => runOnHosts(shown.map(({ host }) => host)))}
          />
          <IconButton
            icon="filter"
            tone={filter === "all" ? "ink" : "accent"}
            label={t("common.filter")}
            onPress={() => attempt(chooseFilter)}
          />
        </>
      }
    >
      <Text variant="detail" className="border-b border-line px-4 pb-3 pt-1">
        {counts.map((count) => t("overview.count", count).replaceAll(" ", NO_BREAK_SPACE)).join(" · ")}
      </Text>
      {shown.length > 0 ? (
        <LongList
          items={shown}
          view={filter}
          keyOf={keyOf}
          getItemType={({ sample }) => (sample ? "figures" : "words")}
          renderItem={({ item }) => {
            const isOld = item.sample && now - item.sample.takenAt > overview.oldAfterMs;
            return <HostFiguresRow row={item} overview={overview} oldAt={isOld ? now : undefined} />;
          }}
        />
      ) : null}
      {shown.length === 0 && filter !== "all" ? (
        <EmptyState
          icon="filter"
          title={t("overview.empty.title")}
          help={t("overview.empty.help", { name: t(`overview.filters.${filter}`) })}
        >
          <Button label={t("overview.empty.showAll")} onPress={() => setFilter("all")} />
        </EmptyState>
      ) : null}
    </Screen>
  );
}

/** The overview samples only while its screen is in front and unlocked, and disconnects when the screen closes. */
function useWatchedOverview(hosts: readonly Host[]): Overview {
  const { connections, services } = useCore();
  const [overview] = useState(() => new Overview(connections, services.activity, hosts));
  const isLocked = useLocked();
  useFocusEffect(useCallback(() => (isLocked ? undefined : overview.watch()), [overview, isLocked]));
  useEffect(() => () => overview.disconnect(), [overview]);
  return overview;
}
