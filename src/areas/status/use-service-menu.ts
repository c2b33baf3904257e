import { useTranslation } from "react-i18next";
import { useOpenViewer } from "~/areas/viewer/use-open-viewer";
import type { IconName } from "~/components/icon";
import { type Action, showActions } from "~/components/sheets/choices";
import { hasCode } from "~/errors/app-error";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { logScript, requireSudo, serviceChange, startScript, type Sudo, type Verb, verbsFor } from "~/status/commands";
import type { StatusMonitor } from "~/status/monitor";
import type { Service } from "~/status/sample";
import { useWithSudo } from "./sudo";
import { useChange } from "./use-change";

const verbIcons: Record<Verb, IconName> = { start: "play-circle", stop: "stop-circle", restart: "refresh-cw" };

/** Returns the function that shows the actions of a unit or container. */
export function useServiceMenu(monitor: StatusMonitor, service: Service): () => void {
  const { t } = useTranslation();
  const { files } = useCore();
  const attempt = useAttempt();
  const openViewer = useOpenViewer();
  const withSudo = useWithSudo(monitor);
  const confirmChange = useChange(monitor);
  const { connection } = monitor;
  const { name } = service;

  const openLogs = (sudo?: Sudo) =>
    openViewer({
      access: files.on(connection)[sudo ? "root" : "user"],
      title: name,
      startCommand: (signal) => startScript(connection, logScript(service), sudo, signal),
    });

  const showLogs = async () => {
    if (!monitor.needsSudoForLogs(service)) return openLogs();
    await withSudo((sudo) => requireSudo(connection, sudo)).then(
      (sudo) => sudo && openLogs(sudo),
      (error: unknown) => {
        if (!hasCode(error, "sudoMissing", "sudoNotAllowed")) throw error;
        // journalctl then shows what this account may read, and says that there is more.
        openLogs();
      },
    );
  };

  const actionFor = (verb: Verb): Action => {
    const label = t(`status.actions.${verb}`);
    const destructive = verb === "stop";
    const title = t(`status.actions.confirm.${verb}`, { name });
    const question = {
      title,
      message: t("status.actions.runs", { host: connection.title }),
      confirm: label,
      destructive,
    };
    const request = {
      change: serviceChange(service, verb),
      needsSudo: monitor.needsSudoFor(service),
      question,
      showLogs,
    };
    return { icon: verbIcons[verb], label, destructive, run: () => confirmChange(request) };
  };

  return () => {
    const logs: Action = { icon: "file-text", label: t("status.actions.logs"), run: showLogs };
    attempt(() => showActions(name, [logs, ...verbsFor(service).map(actionFor)], [connection.host.id]));
  };
}
