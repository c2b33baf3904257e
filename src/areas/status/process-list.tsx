import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "~/components/chip";
import { LongList } from "~/components/long-list";
import { Row } from "~/components/row";
import { SearchField } from "~/components/search-field";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useSearch } from "~/hooks/use-search";
import { signalChange } from "~/status/commands";
import type { StatusMonitor } from "~/status/monitor";
import type { Process } from "~/status/sample";
import { search } from "~/utils/search";
import { showProcess } from "./process-sheet";
import { useChange } from "./use-change";
import { useFigures } from "./use-figures";

const keyOf = ({ pid, startTick }: Process): string => `${pid} ${startTick}`;
const ownerLine = ({ pid, user }: Process): string => (user ? `${pid} · ${user}` : String(pid));
const findProcesses = (processes: readonly Process[], query: string): readonly Process[] =>
  search(processes, query, (process) => `${process.name} ${ownerLine(process)} ${process.commandLine ?? ""}`);

export function ProcessList({ monitor, processes }: { monitor: StatusMonitor; processes: readonly Process[] }) {
  const { t } = useTranslation();
  const { percent, bytes } = useFigures();
  const attempt = useAttempt();
  const confirmChange = useChange(monitor);
  const [order, setOrder] = useState<"cpu" | "memoryBytes">("cpu");
  const [typed, setTyped] = useState("");
  const sorted = useMemo(
    () =>
      [...processes].sort((a, b) => (b[order] ?? 0) - (a[order] ?? 0) || (b.memoryBytes ?? 0) - (a.memoryBytes ?? 0)),
    [processes, order],
  );
  const { found, query } = useSearch(sorted, typed, findProcesses);

  const offerSignals = async (process: Process) => {
    const { host, title } = monitor.connection;
    const signal = await showProcess({ process, aboutHostIds: [host.id] });
    if (!signal) return;
    const question = {
      title: t("status.processes.confirm", { signal, name: process.name }),
      message: t("status.processes.runs", { pid: process.pid, host: title }),
      confirm: t("status.processes.send", { signal }),
      destructive: true,
    };
    await confirmChange({ change: signalChange(process, signal), needsSudo: monitor.needsSudoFor(process), question });
  };

  return (
    <>
      <SearchField label={t("common.search")} value={typed} onChange={setTyped} />
      <View className="flex-row flex-wrap items-center gap-x-2 border-b border-line px-4">
        <Text variant="detail" className="grow">
          {t("status.processes.count", { count: found.length })}
        </Text>
        <Chip label={t("status.cpu")} selected={order === "cpu"} onPress={() => setOrder("cpu")} />
        <Chip label={t("status.memory")} selected={order === "memoryBytes"} onPress={() => setOrder("memoryBytes")} />
      </View>
      <LongList
        items={found}
        keyOf={keyOf}
        view={`${order} ${query}`}
        renderItem={({ item }) => {
          const figures = [percent(item.cpu), bytes(item.memoryBytes)];
          const [first, second] = order === "cpu" ? figures : figures.reverse();
          return (
            <Row
              title={item.name}
              onPress={() => attempt(() => offerSignals(item))}
              trailing={
                <View className="items-end gap-0.5">
                  <Text variant="label">{first}</Text>
                  <Text variant="detail">{second}</Text>
                </View>
              }
            >
              <Text variant="detail" numberOfLines={1}>
                {item.commandLine ? `${ownerLine(item)} · ${item.commandLine}` : ownerLine(item)}
              </Text>
            </Row>
          );
        }}
      />
    </>
  );
}
