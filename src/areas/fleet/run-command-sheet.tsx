import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showSnippetValues } from "~/areas/snippets/snippet-values-sheet";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { CodeBlock } from "~/components/code-block";
import { IconButton } from "~/components/icon-button";
import { Sheet } from "~/components/sheet";
import { showChoices } from "~/components/sheets/choices";
import { defineSheet, SheetHostIds, type SheetProps } from "~/components/sheets/registry";
import { useSheetGuard } from "~/components/sheets/use-sheet-guard";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { TextField } from "~/components/text-field";
import type { CommandRequest } from "~/fleet/command-run";
import { isOneSudoCall } from "~/fleet/sudo-hints";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { excerpt, sortSnippets } from "~/snippets/snippet-list";
import { fillIn, findMisplaced, placeholder } from "~/snippets/variables";
import { inertText } from "~/terminal/text";

/** This many characters fit in one argument on Linux, at three bytes each. */
const LONGEST_COMMAND = 30_000;
/** A command that matches may not be wholly in view in its field. */
const LONG_COMMAND = /[^]{55}|\n/;

interface RunCommandProps extends Pick<CommandRequest, "hosts">, Partial<Pick<CommandRequest, "command" | "inTurn">> {
  onShowLastRun?: () => void;
}

function RunCommand(props: RunCommandProps & SheetProps<CommandRequest>) {
  const { hosts, command: initial = "", onShowLastRun, close } = props;
  const { t } = useTranslation();
  const attempt = useAttempt();
  const snippets = useRecords(useCore().store.snippets);
  const [typed, setTyped] = useState<{ text: string; problem?: string }>({ text: initial });
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const [inTurn, setInTurn] = useState(props.inTurn ?? false);
  const [rootChoice, setRootChoice] = useState<boolean>();
  useSheetGuard(typed.text !== initial);

  const command = inertText(typed.text, "\n").trim();
  const asRoot = rootChoice ?? isOneSudoCall(command);
  const chosen = hosts.filter(({ id }) => !leftOut.includes(id));
  const isTooLong = command.length > LONGEST_COMMAND;

  function showLastRun() {
    close();
    onShowLastRun?.();
  }

  async function chooseSnippet() {
    const choices = sortSnippets(snippets).map((value) => ({ value, label: value.name, detail: excerpt(value) }));
    const snippet = (await showChoices({ title: t("snippets.title"), choices }))?.value;
    if (!snippet) return;
    const misplaced = findMisplaced(snippet);
    if (misplaced) {
      const place = t("snippets.place", { line: misplaced.line, variable: placeholder(misplaced.name) });
      return setTyped({ ...typed, problem: `${place} ${t(`snippets.hazards.${misplaced.hazard}`)}` });
    }
    const target = t("hosts.count", { count: chosen.length });
    const values = snippet.variables.length > 0 ? await showSnippetValues({ snippet, delivery: "insert", target }) : [];
    if (values) setTyped({ text: fillIn(snippet, values) });
  }

  return (
    <SheetHostIds value={chosen.map(({ id }) => id)}>
      <Sheet
        title={t("fleet.action")}
        actions={<IconButton icon="x" label={t("common.cancel")} onPress={() => close()} />}
      >
        <View className="gap-1 px-4">
          <TextField
            multiline
            autoFocus={snippets.length === 0}
            label={t("fleet.command")}
            style={{ minHeight: 72 }}
            value={typed.text}
            error={isTooLong ? t("fleet.tooLong", { limit: LONGEST_COMMAND }) : typed.problem}
            onChangeText={(text) => setTyped({ text })}
          />
          <View className="flex-row flex-wrap justify-between gap-x-4">
            {snippets.length > 0 ? (
              <TextButton label={t("fleet.chooseSnippet")} onPress={() => attempt(chooseSnippet)} />
            ) : null}
            {onShowLastRun && !typed.text ? <TextButton label={t("fleet.lastRun")} onPress={showLastRun} /> : null}
          </View>
          {LONG_COMMAND.test(command) && !isTooLong ? <CodeBlock>{command}</CodeBlock> : null}
          <Text variant="label" className="pt-2">
            {t("hosts.title")}
          </Text>
          <View className="flex-row flex-wrap gap-x-5">
            {hosts.map(({ id, label }) => (
              <View key={id} className="max-w-full">
                <Checkbox
                  label={label}
                  value={!leftOut.includes(id)}
                  onChange={(isOn) => setLeftOut(isOn ? leftOut.filter((other) => other !== id) : [...leftOut, id])}
                />
              </View>
            ))}
          </View>
        </View>
        <SwitchRow title={t("fleet.inTurn")} detail={t("fleet.inTurnHelp")} value={inTurn} onChange={setInTurn} />
        <SwitchRow title={t("fleet.asRoot")} value={asRoot} onChange={setRootChoice} />
        <Button
          className="mx-4 mt-2"
          label={t("fleet.confirm", { count: chosen.length })}
          disabled={!command || isTooLong || chosen.length === 0}
          onPress={() => close({ command, hosts: chosen, inTurn, asRoot })}
        />
      </Sheet>
    </SheetHostIds>
  );
}

/** Has the user write a command, and confirm it along with each of its hosts. */
export const showRunCommand = defineSheet<RunCommandProps, CommandRequest>(RunCommand);
