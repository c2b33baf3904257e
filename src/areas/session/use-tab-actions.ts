import { useTranslation } from "react-i18next";
import { hostChoice } from "~/components/host-choice";
import { type Action, showActions, showChoices } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { sortHosts } from "~/hosts/host-list";
import type { Session } from "~/session/session";
import { shownState } from "~/session/status";

interface TabActions {
  newTab: () => void;
  disconnect: (session: Session) => void;
  closeAll: () => void;
}

function hasOtherWork({ connection }: Session): boolean {
  return connection.purposes.some((purpose) => purpose === "tunnel" || purpose === "transfer");
}

/** Opens and closes tabs. Closing asks first wherever it would end something. */
export function useTabActions(): TabActions {
  const { t } = useTranslation();
  const { store, sessions, workspace } = useCore();
  const attempt = useAttempt();

  const newTab = async () => {
    const hosts = sortHosts(store.hosts.all());
    // Another shell on the same host is the likeliest wish.
    const current = workspace.active?.session.host.id;
    hosts.sort((a, b) => Number(b.id === current) - Number(a.id === current));
    const choice = await showChoices({
      title: t("session.newTab"),
      choices: hosts.map((host) => ({ ...hostChoice(host), value: host, icon: "server" })),
    });
    if (choice) workspace.show(sessions.open(choice.value));
  };

  const disconnect = async (session: Session) => {
    const title = t("session.disconnectFrom", { label: session.title });
    const aboutHostIds = [session.host.id];
    const isLastTab = !sessions.state
      .getState()
      .live.some((other) => other !== session && other.connection === session.connection);
    const help = (text: string) =>
      isLastTab && hasOtherWork(session) ? `${text} ${t("session.stopsOtherWork")}` : text;
    if (session.shell && session.isInTmux) {
      const detach: Action = {
        icon: "log-out",
        label: t("session.tmux.detach"),
        detail: help(t("session.tmux.detachHelp")),
        run: () => sessions.close(session),
      };
      const end: Action = {
        icon: "power",
        label: t("session.tmux.end"),
        detail: help(t("session.tmux.endHelp")),
        destructive: true,
        disabled: shownState(session.status.getState()) !== "open",
        run: () => session.endTmux().then(() => sessions.close(session)),
      };
      // Whelk ends only a tab's own session.
      return showActions(
        title,
        session.tmux.otherSession.getState() === undefined ? [detach, end] : [detach],
        aboutHostIds,
      );
    }
    const question = {
      aboutHostIds,
      title,
      message: help(t(session.shell ? "session.disconnectHelp" : "session.closesTab")),
      confirm: t("session.disconnect"),
      destructive: true,
    };
    if (!session.isOpen || (await showConfirm(question))) sessions.close(session);
  };

  const closeAll = async () => {
    const tabs = sessions.all();
    const open = tabs.filter(({ isOpen }) => isOpen);
    const consequences = [
      open.some(({ shell, isInTmux }) => shell && !isInTmux) && t("tabs.closeAll.shellsEnd"),
      open.some(({ isInTmux }) => isInTmux) && t("session.tmux.detachHelp"),
      open.some(hasOtherWork) && t("tabs.closeAll.otherWorkStops"),
    ];
    const message = consequences.filter(Boolean).join(" ");
    const title = t("tabs.closeAll.title", { count: tabs.length });
    const aboutHostIds = [...new Set(open.map(({ host }) => host.id))];
    const question = { aboutHostIds, title, message, confirm: t("tabs.closeAll.action"), destructive: true };
    if (message && !(await showConfirm(question))) return;
    for (const session of tabs) sessions.close(session);
  };

  return {
    newTab: () => attempt(newTab),
    disconnect: (session) => attempt(() => disconnect(session)),
    closeAll: () => attempt(closeAll),
  };
}
