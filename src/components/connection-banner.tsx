import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { HostConnection } from "~/connections/host-connection";
import { hasEnded } from "~/connections/status";
import { useOnline } from "~/hooks/use-online";
import { shownState } from "~/session/status";
import { Banner } from "./banner";
import { stateLooks } from "./session-looks";
import { TextButton } from "./text-button";

/** Gets the connection back without leaving the screen. Unlike the session's own banner, it cannot close the tab. */
export function ConnectionBanner({ connection, onReconnect }: { connection: HostConnection; onReconnect: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const status = useStore(connection.status);
  const state = shownState(status);
  if (state === "open") return null;

  return (
    <Banner
      {...stateLooks[state]}
      text={t(hasEnded(status.state) ? "errors.closed" : `session.states.${state}`)}
      detail={online ? undefined : t("common.offline.title")}
    >
      {hasEnded(status.state) ? (
        <TextButton label={t("session.reconnect")} disabled={!online} onPress={onReconnect} />
      ) : null}
    </Banner>
  );
}
