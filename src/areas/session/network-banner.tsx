import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { stateLooks } from "~/components/session-looks";
import { TextButton } from "~/components/text-button";
import { RETRY_DELAYS_MS } from "~/connections/retry";
import { useOnline } from "~/hooks/use-online";
import { useConnections, useSessions } from "~/hooks/use-sessions";
import { findOutage, outageKind } from "~/session/outage";
import type { Session } from "~/session/session";

const kinds = {
  needsAnswer: { title: "errors.needsAnswer", look: { icon: "log-in", tone: "waiting" } },
  lost: { title: "errors.connectionLost", look: stateLooks.failed },
  reconnecting: { title: "session.states.reconnecting", look: stateLooks.reconnecting },
  stalled: { title: "session.states.stalled", look: stateLooks.stalled },
} as const;

interface NetworkBannerProps {
  /** These sessions are in view. If none of them is affected, an outage elsewhere takes no room from them. */
  inView?: readonly Session[];
}

/** This is the one banner for the network: it says what is down, whether the remote work is safe, and what comes next. */
export function NetworkBanner({ inView }: NetworkBannerProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const outage = findOutage(useConnections(outageKind), useSessions().all);
  const withWork = (next: string | false) =>
    [outage?.work && t(`session.outage.work.${outage.work}`), next].filter(Boolean).join(" ");

  if (!online) {
    const detail = withWork(t(outage ? "session.outage.offline" : "common.offline.help"));
    return <Banner tone="waiting" icon="wifi-off" text={t("common.offline.title")} detail={detail} />;
  }
  if (!outage || inView?.every(({ connection }) => !outage.connections.includes(connection))) return null;

  const { kind, connections } = outage;
  const only = connections.length === 1 ? connections[0] : undefined;
  const status = only?.status.getState();
  const attempt =
    status?.state === "reconnecting" && t("session.attempt", { attempt: status.attempt, of: RETRY_DELAYS_MS.length });
  return (
    <Banner
      {...kinds[kind].look}
      text={`${t(kinds[kind].title)} · ${only?.title ?? t("hosts.count", { count: connections.length })}`}
      detail={withWork(kind === "lost" ? t("session.outage.keepsTrying") : attempt)}
    >
      <TextButton label={t("session.reconnectAll")} onPress={() => connections.forEach((each) => each.reconnect())} />
    </Banner>
  );
}
