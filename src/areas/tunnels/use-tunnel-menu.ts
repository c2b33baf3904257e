import { useRouter } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { type Action, showActions } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { useShowSession } from "~/hooks/use-sessions";
import type { Tunnel } from "~/store/tunnels";
import { browserUrl, listenAddress, tunnelTitle } from "~/tunnels/route";

/** Returns the function that shows a tunnel's actions. */
export function useTunnelMenu(tunnel: Tunnel): () => void {
  const { t } = useTranslation();
  const { store, tunnels, sessions, network } = useCore();
  const router = useRouter();
  const attempt = useAttempt();
  const copy = useCopy();
  const showSession = useShowSession();
  const name = tunnelTitle(tunnel);

  const remove = async () => {
    const confirmed = await showConfirm({
      aboutHostIds: [tunnel.hostId],
      title: t("tunnels.delete.title"),
      message: t("tunnels.delete.message", { name }),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (confirmed) store.tunnels.remove(tunnel.id);
  };

  const listActions = () => {
    const { state, awaits, via } = tunnels.statusOf(tunnel.id);
    const session = sessions.all().findLast(({ connection }) => connection === via);
    const address = listenAddress(tunnel);
    const url = browserUrl(tunnel);
    const actions: Action[] = [];

    if (via && (awaits === "reconnect" || awaits === "restart")) {
      const disabled = !network.getState().online;
      actions.push({ icon: "refresh-cw", label: t("session.reconnect"), disabled, run: () => via.reconnect() });
    }
    actions.push({
      icon: "copy",
      label: t("common.copyAddress"),
      detail: tunnel.type === "remote" ? t("tunnels.onServer", { address }) : address,
      run: () => copy(address),
    });
    if (url) {
      actions.push({
        icon: "external-link",
        label: t("common.openInBrowser"),
        detail: state === "active" ? url : t("tunnels.startFirst"),
        disabled: state !== "active",
        // The page opens inside the app, since iOS would suspend the tunnel behind another browser.
        run: () => openBrowserAsync(url, { createTask: false }),
      });
    }
    if (session) {
      const run = () => showSession(session);
      actions.push({ icon: "terminal", label: t("tunnels.showSession"), detail: session.title, run });
    }
    return actions.concat(
      { icon: "edit-2", label: t("common.edit"), run: () => router.navigate(`/tunnels/${tunnel.id}`) },
      { icon: "trash-2", label: t("common.delete"), destructive: true, run: remove },
    );
  };

  return () => attempt(() => showActions(name, listActions()));
}
