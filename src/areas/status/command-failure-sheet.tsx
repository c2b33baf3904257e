import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { Outcome } from "~/status/commands";

interface CommandFailureProps {
  command: string;
  outcome: Outcome;
  hasLogs: boolean;
}

function CommandFailure({ command, outcome, hasLogs, close }: CommandFailureProps & SheetProps<true>) {
  const { t } = useTranslation();
  const failure = outcome.kind === "failed" ? outcome : undefined;
  return (
    <Sheet
      title={t(failure ? "status.actions.failed" : "status.actions.unknown")}
      tone={failure ? "danger" : "waiting"}
    >
      <Fields>
        <Text tone="muted">
          {failure ? t("status.actions.exitCode", { code: failure.exitCode }) : t("status.actions.unknownHelp")}
        </Text>
        <CodeBlock>{`$ ${command}\n${failure?.output.slice(-2000) ?? ""}`.trim()}</CodeBlock>
        {hasLogs ? <Button label={t("status.actions.logs")} onPress={() => close(true)} /> : null}
        <Button kind="secondary" label={t("common.close")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

/** Resolves with true if the user asks for the logs. */
export const showCommandFailure = defineSheet<CommandFailureProps, true>(CommandFailure);
