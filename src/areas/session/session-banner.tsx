import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { stateLooks } from "~/components/session-looks";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import { useSessionStatus } from "~/hooks/use-sessions";
import { RETRY_DELAYS_MS } from "~/connections/retry";
import type { Session } from "~/session/session";
import { useFailureText } from "./use-failure-text";
import { useReconnect } from "./use-reconnect";

/** Says what has happened to a session that was open, and leaves its screen readable. */
export function SessionBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { sessions } = useCore();
  const router = useRouter();
  const reconnect = useReconnect(session);
  const failureText = useFailureText(session);
  const status = useSessionStatus(session);
  const notice = useStore(session.notice);
  const look = stateLooks[status.state];
  const stateName = t(`session.states.${status.state}`);

  if (status.state === "open") {
    return notice ? (
      <Banner tone="waiting" icon="info" text={t(`session.notices.${notice}`)}>
        <TextButton label={t("common.dismiss")} onPress={() => session.notice.setState(null)} />
      </Banner>
    ) : null;
  }

  if (status.state !== "closed" && status.state !== "failed") {
    const attempt =
      "attempt" in status && t("session.attempt", { attempt: status.attempt, of: RETRY_DELAYS_MS.length });
    return (
      <Banner {...look} text={stateName} detail={attempt || undefined}>
        <TextButton label={t("common.cancel")} onPress={() => session.disconnect()} />
      </Banner>
    );
  }

  const { failure } = status;
  const code = "exit" in status && status.exit.exitCode;
  const { title, help } = failure
    ? failureText(failure)
    : { title: stateName, help: code ? t("session.exitCode", { code }) : "" };
  return (
    <Banner {...(failure ? stateLooks.failed : look)} text={title} detail={help}>
      {failure ? (
        <TextButton role="link" label={t("hosts.edit")} onPress={() => router.navigate(`/hosts/${failure.host.id}`)} />
      ) : null}
      <TextButton label={t("session.closeTab")} onPress={() => sessions.close(session)} />
      <TextButton {...reconnect(failure)} />
    </Banner>
  );
}
