import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "~/components/sheets/choices";
import type { FileBrowser } from "~/files/file-browser";
import { insertPaths, openTerminalIn } from "~/files/terminal-paths";
import { useCore } from "~/hooks/use-core";
import type { Session } from "~/session/session";
import type { RemotePath } from "~/ssh/sftp";

/** This context gives the tab whose files a pane shows. */
export const PaneSession = createContext<Session | undefined>(undefined);

/** Gives the actions that take a path to the terminal. A tab without a shell has none. */
export function useTerminalActions(browser: FileBrowser): (path: RemotePath, isFolder: boolean) => Action[] {
  const { t } = useTranslation();
  const { sessions, workspace } = useCore();
  const session = use(PaneSession);

  return (path, isFolder) => {
    if (!session?.shell) return [];
    const insert: Action = {
      icon: "type",
      label: t("files.insertPath"),
      run() {
        insertPaths(session, [path]);
        workspace.show(session, "terminal");
      },
    };
    const open: Action = {
      icon: "terminal",
      label: t("files.openTerminal"),
      run: async () => workspace.show(await openTerminalIn(sessions, session, browser, path), "terminal"),
    };
    return isFolder ? [insert, open] : [insert];
  };
}
