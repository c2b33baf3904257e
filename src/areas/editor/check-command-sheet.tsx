import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { useSheetGuard } from "~/components/sheets/use-sheet-guard";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { TextField } from "~/components/text-field";
import type { CheckCommand } from "~/files/text/check";
import { suggestCheck } from "~/files/text/check-suggestions";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { MOST_CHECK_CHARACTERS } from "~/store/file-checks";

interface CheckCommandProps {
  file: TextFile;
}

function CheckCommandSheet({ file, close }: CheckCommandProps & SheetProps<true>) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { access } = file.state.getState();
  const [saved] = useState(file.check.saved);
  const [command, setCommand] = useState(saved?.command ?? "");
  const [asRoot, setAsRoot] = useState(saved?.asRoot ?? access.isRoot);
  const [error, setError] = useState<string>();
  const suggestion = suggestCheck(file.path);
  const { data: runsCommands } = useQuery({
    queryKey: ["runsCommands", file.id, access.isRoot],
    queryFn: async () => (await access.commandsFor(file.path)) !== undefined,
  });
  useSheetGuard(command !== (saved?.command ?? ""));

  function change(text: string) {
    setCommand(text);
    setError(undefined);
  }

  function store(check: CheckCommand | undefined) {
    attempt(() => {
      file.check.set(check);
      close(check && true);
    });
  }

  function submit() {
    const trimmed = command.trim();
    if (!trimmed) setError(t("validation.required"));
    else if (trimmed.length > MOST_CHECK_CHARACTERS)
      setError(t("editor.check.tooLong", { most: MOST_CHECK_CHARACTERS }));
    else store({ command: trimmed, asRoot });
  }

  return (
    <Sheet title={t("editor.check.title")}>
      {runsCommands === false ? <Banner tone="waiting" text={t("editor.check.noCommands")} /> : null}
      <Fields>
        <Text tone="muted">{t("editor.check.help")}</Text>
        <TextField
          autoFocus={!saved && !suggestion}
          label={t("editor.check.command")}
          // This keyboard keeps iOS from curling quotes and joining two hyphens.
          keyboardType="ascii-capable"
          value={command}
          error={error}
          submitBehavior="submit"
          onChangeText={change}
          onSubmitEditing={submit}
        />
        {suggestion && !command ? (
          <TextButton label={t("editor.check.use", { command: suggestion })} onPress={() => change(suggestion)} />
        ) : null}
        <Checkbox label={t("editor.check.asRoot")} value={asRoot} onChange={setAsRoot} />
        <Button label={t("editor.check.confirm")} onPress={submit} />
        {saved ? (
          <Button kind="dangerSecondary" label={t("editor.check.remove")} onPress={() => store(undefined)} />
        ) : null}
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

/** Resolves with true if the file now has a command, which should be tried at once. */
export const showCheckCommand = defineSheet<CheckCommandProps, true>(CheckCommandSheet, { isConfirmation: true });
