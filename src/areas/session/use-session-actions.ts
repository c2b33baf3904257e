import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { useInstallKeyAction } from "~/areas/keychain/use-install-key";
import { usePluginCommands } from "~/areas/plugins/use-plugin-commands";
import { type Action, showActions, showChoices } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { sortHosts } from "~/hosts/host-list";
import type { Session } from "~/session/session";
import { shownState } from "~/session/status";
import { showConnectionDetails } from "./connection-details-sheet";
import { useCanSplit, useLayoutChoices } from "./use-layout";

type SessionActions = Record<"newTab" | "disconnect" | "showMenu", () => void>;

export function useSessionActions(session: Session): SessionActions {
  const { t } = useTranslation();
  const { store, sessions, workspace } = useCore();
  const attempt = useAttempt();
  const copy = useCopy();
  const canSplit = useCanSplit();
  const layouts = useLayoutChoices();
  const installKey = useInstallKeyAction(session);
  const pluginCommands = usePluginCommands(session);

  const newTab = async () => {
    const hosts = sortHosts(store.hosts.all());
    // Another shell on the same host is the likeliest wish.
    hosts.sort((a, b) => Number(b.id === session.host.id) - Number(a.id === session.host.id));
    const choice = await showChoices({
      title: t("session.newTab"),
      choices: hosts.map((host) => ({ value: host, icon: "server", label: host.label, detail: formatAddress(host) })),
    });
    if (choice) workspace.show(sessions.open(choice.value));
  };

  const disconnect = async () => {
    const title = t("session.disconnectFrom", { label: session.title });
    const isLastTab = !sessions.state
      .getState()
      .live.some((other) => other !== session && other.connection === session.connection);
    const hasOtherWork = session.connection.purposes.some((purpose) => purpose === "tunnel" || purpose === "transfer");
    const help = (text: string) => (isLastTab && hasOtherWork ? `${text} ${t("session.stopsOtherWork")}` : text);
    if (session.shell && session.isInTmux) {
      return showActions(title, [
        {
          icon: "log-out",
          label: t("session.tmux.detach"),
          detail: help(t("session.tmux.detachHelp")),
          run: () => sessions.close(session),
        },
        {
          icon: "power",
          label: t("session.tmux.end"),
          detail: help(t("session.tmux.endHelp")),
          destructive: true,
          disabled: shownState(session.status.getState()) !== "open",
          run: () => session.endTmux().then(() => sessions.close(session)),
        },
      ]);
    }
    const question = {
      title,
      message: help(t(session.shell ? "session.disconnectHelp" : "session.closesTab")),
      confirm: t("session.disconnect"),
      destructive: true,
    };
    if (!session.isOpen || (await showConfirm(question))) sessions.close(session);
  };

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
      connection && installKey,
      canSplit && { icon: "columns", label: t("session.layout.title"), run: chooseLayout },
      ...pluginCommands,
      {
        icon: "power",
        label: t(connection ? "session.disconnect" : "session.closeTab"),
        destructive: true,
        run: disconnect,
      },
    ];
    return showActions(
      session.title,
      actions.filter((action) => typeof action === "object"),
    );
  };

  return { newTab: () => attempt(newTab), disconnect: () => attempt(disconnect), showMenu: () => attempt(showMenu) };
}
