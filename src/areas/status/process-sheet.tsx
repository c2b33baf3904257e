import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceRow } from "~/components/choice-row";
import { CodeBlock } from "~/components/code-block";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { type Signal, SIGNALS } from "~/status/commands";
import type { Process } from "~/status/sample";
import { useFigures } from "./use-figures";

const signalIcons = { TERM: "stop-circle", HUP: "refresh-cw", KILL: "x-octagon" } as const;

function ProcessSheet({ process, close }: { process: Process } & SheetProps<Signal>) {
  const { t } = useTranslation();
  const { percent, bytes } = useFigures();
  const facts = [`PID ${process.pid}`, process.user, percent(process.cpu), bytes(process.memoryBytes)];
  return (
    <Sheet title={process.name}>
      <View className="gap-2 px-4 pb-2">
        <Text variant="detail">{facts.filter(Boolean).join(" · ")}</Text>
        {process.commandLine ? <CodeBlock>{process.commandLine}</CodeBlock> : null}
      </View>
      {SIGNALS.map((value) => {
        const label = t(`status.processes.signals.${value}`);
        const choice = { value, label, detail: value, icon: signalIcons[value], destructive: value === "KILL" };
        return <ChoiceRow key={value} choice={choice} onPress={() => close(value)} />;
      })}
    </Sheet>
  );
}

export const showProcess = defineSheet<{ process: Process }, Signal>(ProcessSheet);
