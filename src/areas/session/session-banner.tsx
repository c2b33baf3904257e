import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { RenewLink } from "~/areas/sign-in/renew-link";
import { Banner } from "~/components/banner";
import { stateLooks } from "~/components/session-looks";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import { useConnections, useSessionStatus } from "~/hooks/use-sessions";
import { outageKind } from "~/session/outage";
import type { Session } from "~/session/session";
import { useFailureText } from "./use-failure-text";
import { useReconnect } from "./use-reconnect";

/** Says what has happened to a session that was open, and leaves its screen readable. The network has its own banner. */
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
  const connection = useConnections().find((each) => each === session.connection);

  if (connection && outageKind(connection) && status.state !== "closed") return null;
  if (status.state === "open") {
    if (connection?.isOutdated) {
      return <Banner tone="waiting" icon="info" text={t("session.outdated", { label: session.host.label })} />;
    }
    return notice ? (
      <Banner
        tone="waiting"
        icon="info"
        text={t(`session.notices.${notice}`)}
        onDismiss={() => session.notice.setState(null)}
      />
    ) : null;
  }

  if (status.state !== "closed" && status.state !== "failed") {
    return (
      <Banner {...look} text={stateName}>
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
      <RenewLink refusal={failure?.refusal} />
      {failure ? (
        <TextButton role="link" label={t("hosts.edit")} onPress={() => router.navigate(`/hosts/${failure.host.id}`)} />
      ) : null}
      <TextButton label={t("session.closeTab")} onPress={() => sessions.close(session)} />
      <TextButton {...reconnect(failure)} />
    </Banner>
  );
}
