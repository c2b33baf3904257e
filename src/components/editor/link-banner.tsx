import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { stateLooks } from "~/components/session/looks";
import { TextButton } from "~/components/text-button";
import { useOnline } from "~/hooks/use-online";
import { useSessionStatus } from "~/hooks/use-sessions";
import type { Session } from "~/session/session";
import { hasEnded } from "~/session/status";

/** Gets the connection back without leaving the editor. Unlike the session's own banner, it cannot close the tab. */
export function LinkBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { state } = useSessionStatus(session);
  if (state === "open") return null;

  return (
    <Banner
      {...stateLooks[state]}
      text={t(hasEnded(state) ? "errors.closed" : `session.states.${state}`)}
      detail={online ? undefined : t("common.offline.title")}
    >
      {hasEnded(state) ? (
        <TextButton label={t("session.reconnect")} disabled={!online} onPress={() => session.connect()} />
      ) : null}
    </Banner>
  );
}
