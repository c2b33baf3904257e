import { useMutationState } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { RootBanner } from "~/areas/sudo/root-banner";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { hasCode } from "~/errors/app-error";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useFormat } from "~/hooks/use-format";
import { useLocked } from "~/hooks/use-lock";
import { useNow } from "~/hooks/use-now";
import type { Session } from "~/session/session";
import { OLD_AFTER_MS, StatusMonitor } from "~/status/monitor";
import type { Detail } from "~/status/sample";
import { LargestEntries } from "./largest-entries";
import { PortList } from "./port-list";
import { ProcessList } from "./process-list";
import { ContainerList, ServiceList } from "./service-list";
import { SystemSummary } from "./system-summary";
import { changeKey, type RunningChange } from "./use-change";

/** The first section is the summary alone. */
const SECTIONS = [undefined, "processes", "units", "containers", "ports"] as const;

/** Give this a `key` for each connection. Its figures, and any sudo password, last only as long as it is mounted. */
export function StatusPane({ session, visible }: { session: Session; visible: boolean }) {
  const { services } = useCore();
  const [monitor] = useState(() => new StatusMonitor(session.connection, services.activity));
  const [measuredMount, setMeasuredMount] = useState<string>();
  const detail = useStore(monitor.state, (state) => state.detail);
  const usesSudo = useStore(monitor.state, (state) => state.usesSudo);
  const isOnScreen = !useLocked() && visible;
  useEffect(() => (isOnScreen ? monitor.watch() : undefined), [monitor, isOnScreen]);

  const showSection = (section: Detail | undefined) => {
    setMeasuredMount(undefined);
    monitor.show(section);
  };

  return (
    <View className="flex-1">
      {usesSudo ? <RootBanner onLeave={() => monitor.setUsesSudo(false)} /> : null}
      <View className="w-full max-w-readable flex-1 self-center">
        <SectionTabs selected={detail} onSelect={showSection} />
        {measuredMount ? (
          <LargestEntries
            session={session}
            monitor={monitor}
            mount={measuredMount}
            onClose={() => showSection(undefined)}
          />
        ) : (
          <Section monitor={monitor} onMeasure={setMeasuredMount} />
        )}
        <Notices monitor={monitor} />
      </View>
    </View>
  );
}

function SectionTabs({ selected, onSelect }: { selected?: Detail; onSelect: (section?: Detail) => void }) {
  const { t } = useTranslation();
  return (
    <View className="border-b border-line">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="radiogroup" aria-label={t("session.views.status")} className="grow flex-row">
          {SECTIONS.map((section) => (
            <Touchable
              key={section ?? "system"}
              role="radio"
              aria-checked={section === selected}
              className={`min-h-11 min-w-11 grow items-center justify-center border-b-2 px-1 ${section === selected ? "border-accent" : "border-ground"}`}
              onPress={() => onSelect(section)}
            >
              <Text variant="detail" tone={section === selected ? "accent" : "ink"}>
                {t(`status.sections.${section ?? "system"}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/**
 * Says which commands are under way, and how old the figures are once they have stopped coming. Notices come and go by
 * themselves, so they stand at the foot, where they move no row from under a finger.
 */
function Notices({ monitor }: { monitor: StatusMonitor }) {
  const { t } = useTranslation();
  const { ago } = useFormat();
  const now = useNow(OLD_AFTER_MS / 2);
  const takenAt = useStore(monitor.state, ({ sample }) => sample?.takenAt ?? Infinity);
  const running = useMutationState({
    filters: { mutationKey: changeKey(monitor), status: "pending" },
    select: ({ state }) => (state.variables as RunningChange).command,
  });
  return (
    <>
      {now - takenAt > OLD_AFTER_MS ? (
        <Banner icon="clock" tone="waiting" text={t("status.old", { ago: ago(takenAt, now) })} />
      ) : null}
      {running.length > 0 ? (
        <Banner icon="loader" tone="waiting" text={t("status.actions.running")} detail={running.join("\n")} />
      ) : null}
    </>
  );
}

function Section({ monitor, onMeasure }: { monitor: StatusMonitor; onMeasure: (mount: string) => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { detail, sample, history, error } = useStore(monitor.state);
  const isConnected = useStore(monitor.connection.status, ({ state }) => state === "open");

  if (error) {
    const help = hasCode(error, "shellRefused") && !sample ? t("status.noShell") : errorText(error);
    return (
      <EmptyState failed title={t("status.failed")} help={help}>
        <Button label={t("common.retry")} onPress={() => monitor.restart()} />
      </EmptyState>
    );
  }
  const hasSection = !detail || sample?.detail === detail || (detail === "containers" && sample?.isComplete);
  if (!sample || !hasSection) {
    return isConnected ? (
      <EmptyState figure={<Spinner />} title={t("status.loading")} />
    ) : (
      <EmptyState icon="activity" title={t("session.notConnected")} help={t("status.notConnected.help")} />
    );
  }

  const { processes, units, containers, ports, isRoot } = sample;
  if (!detail) return <SystemSummary monitor={monitor} sample={sample} history={history} onMeasure={onMeasure} />;
  if (detail === "containers" && containers) return <ContainerList monitor={monitor} containers={containers} />;
  if (detail === "processes" && processes) return <ProcessList monitor={monitor} processes={processes} />;
  if (detail === "units" && units) return <ServiceList monitor={monitor} services={units} />;
  if (detail === "ports" && ports) return <PortList monitor={monitor} ports={ports} isRoot={isRoot} />;
  return <EmptyState icon="help-circle" title={t("status.unknown")} help={t(`status.${detail}.unknown`)} />;
}
