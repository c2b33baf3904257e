import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { showConfirm } from "~/components/sheets/confirm";
import { showToast } from "~/hooks/use-toast";
import { applyChange, type Change, describeChange, type Outcome, type Sudo } from "~/status/commands";
import type { StatusMonitor } from "~/status/monitor";
import { showCommandFailure } from "./command-failure-sheet";
import { useWithSudo } from "./sudo";

interface ChangeRequest {
  change: Change;
  needsSudo: boolean;
  question: { title: string; message: string; confirm: string; destructive: boolean };
  /** This is offered if the command fails. */
  showLogs?: () => Promise<void>;
}

export interface RunningChange {
  command: string;
  apply: () => Promise<Outcome>;
}

export function changeKey({ connection }: StatusMonitor): string[] {
  return ["statusChange", connection.id];
}

/** Returns the function that confirms a command, runs it, and tells how it went. */
export function useChange(monitor: StatusMonitor): (request: ChangeRequest) => Promise<void> {
  const { t } = useTranslation();
  const withSudo = useWithSudo(monitor);
  const { mutateAsync } = useMutation({
    mutationKey: changeKey(monitor),
    mutationFn: ({ apply }: RunningChange) => apply(),
  });

  return async ({ change, needsSudo, question, showLogs }) => {
    const aboutHostIds = [monitor.connection.host.id];
    const command = describeChange(change, needsSudo);
    if (!(await showConfirm({ ...question, aboutHostIds, detail: <CodeBlock>{command}</CodeBlock> }))) return;

    const run = (sudo?: Sudo) => mutateAsync({ command, apply: () => applyChange(monitor.connection, change, sudo) });
    const outcome = await (needsSudo ? withSudo(run) : run());
    if (!outcome) return;
    monitor.refresh();
    if (outcome.kind === "done") showToast(t("status.actions.done", { command }));
    else if (outcome.kind === "processGone") showToast(t("status.processes.gone"), "danger");
    else if (await showCommandFailure({ aboutHostIds, command, outcome, hasLogs: showLogs !== undefined }))
      await showLogs?.();
  };
}
