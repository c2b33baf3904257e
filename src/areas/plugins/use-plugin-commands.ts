import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Action } from "~/components/sheets/choices";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { Session } from "~/session/session";
import type { Plugin } from "~/store/plugins";
import { sortByText } from "~/utils/sort";
import { showPluginResult } from "./plugin-result-sheet";

/** What plugins add to a terminal's menu. Each names its plugin, so that none can pass for the app's own. */
export function usePluginCommands(session: Session): Action[] {
  const { t } = useTranslation();
  const { plugins, store, workspace } = useCore();
  const { loaded, running } = useStore(plugins.state);
  const inTerminal = useStore(workspace.state, () => workspace.active?.view === "terminal");

  async function run({ id, name }: Plugin, command: string) {
    const outcome = await plugins.runCommand(id, command, session);
    if (outcome.type === "done") {
      if (outcome.result) await showPluginResult({ name, command, text: outcome.result });
    } else if (store.plugins.get(id)?.enabled) {
      showToast(t(`plugins.toast.${outcome.type}`, { name }), "danger");
    }
  }

  if (!inTerminal) return [];
  return sortByText(loaded, ({ plugin }) => plugin.name).flatMap(({ plugin, commands }) =>
    commands.map((command): Action => ({
      icon: "package",
      label: command,
      detail: t("plugins.from", { name: plugin.name }),
      disabled: running.some((other) => other.plugin.id === plugin.id),
      run: () => run(plugin, command),
    })),
  );
}
