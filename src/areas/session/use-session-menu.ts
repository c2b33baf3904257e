import { useTranslation } from "react-i18next";
import { useInstallKeyAction } from "~/areas/keychain/use-install-key";
import { usePluginCommands } from "~/areas/plugins/use-plugin-commands";
import { type Action, showActions, showChoices } from "~/components/sheets/choices";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import type { Session } from "~/session/session";
import { showConnectionDetails } from "./connection-details-sheet";
import { showTmuxSessions } from "./tmux-sheet";
import { useCanSplit, useLayoutChoices } from "./use-layout";
import { useTabActions } from "./use-tab-actions";

/** Returns the function that shows a session's menu. */
export function useSessionMenu(session: Session): () => void {
  const { t } = useTranslation();
  const { store, workspace } = useCore();
  const { disconnect } = useTabActions();
  const attempt = useAttempt();
  const copy = useCopy();
  const canSplit = useCanSplit();
  const layouts = useLayoutChoices();
  const installKey = useInstallKeyAction(session);
  const pluginCommands = usePluginCommands(session);

  const chooseLayout = async () => {
    const selected = { value: store.settings.get().layout };
    const choice = await showChoices({ title: t("session.layout.title"), choices: layouts, selected });
    if (choice) store.settings.set("layout", choice.value);
  };

  const showMenu = () => {
    const connection = session.isOpen && session.connection.ssh;
    const actions: (Action | false | undefined)[] = [
      connection && {
        icon: "info",
        label: t("session.details.title"),
        run: () => showConnectionDetails({ session, connection }),
      },
      workspace.active?.view === "terminal" &&
        session.hasOpened && {
          icon: "copy",
          label: t("terminal.copyScreen"),
          run: async () => copy(await session.terminal.readScreen()),
        },
      session.shell && { icon: "layout", label: t("tmux.title"), run: () => showTmuxSessions({ session }) },
      connection && installKey,
      canSplit && { icon: "columns", label: t("session.layout.title"), run: chooseLayout },
      ...pluginCommands,
      {
        icon: "power",
        label: t(connection ? "session.disconnect" : "session.closeTab"),
        destructive: true,
        run: () => disconnect(session),
      },
    ];
    return showActions(
      session.title,
      actions.filter((action) => typeof action === "object"),
    );
  };

  return () => attempt(showMenu);
}
