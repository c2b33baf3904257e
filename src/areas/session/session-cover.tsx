import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { RenewLink } from "~/areas/sign-in/renew-link";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { Spinner } from "~/components/spinner";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import { useSessionStatus } from "~/hooks/use-sessions";
import type { ConnectionFailure } from "~/connections/failure";
import type { Session } from "~/session/session";
import { useFailureText } from "./use-failure-text";
import { useReconnect } from "./use-reconnect";

/** Fills the pane of a session that has never been open: its progress, or why it did not get there. */
export function SessionCover({ session }: { session: Session }) {
  const { t } = useTranslation();
  const status = useSessionStatus(session);

  if ("hop" in status || status.state === "reconnecting") {
    const { state } = status;
    const hop = "hop" in status ? status.hop : session.host;
    const help = hop.id === session.host.id ? formatAddress(hop) : t("session.atJumpHost", { label: hop.label });
    return (
      <EmptyState figure={<Spinner />} title={t(`session.states.${state}`)} help={help}>
        <Button kind="secondary" label={t("common.cancel")} onPress={() => session.disconnect()} />
      </EmptyState>
    );
  }
  if (status.state !== "closed" && status.state !== "failed") return null;
  return <Ended session={session} failure={status.failure} />;
}

function Ended({ session, failure }: { session: Session; failure?: ConnectionFailure }) {
  const { t } = useTranslation();
  const { sessions } = useCore();
  const router = useRouter();
  const reconnect = useReconnect(session);
  const failureText = useFailureText(session);
  const text = failure ? failureText(failure) : { title: t("session.notConnected"), help: formatAddress(session.host) };

  return (
    <EmptyState failed {...text}>
      <Button {...reconnect(failure)} />
      <Button kind="secondary" label={t("session.closeTab")} onPress={() => sessions.close(session)} />
      <RenewLink refusal={failure?.refusal} />
      <TextButton
        role="link"
        label={t("hosts.edit")}
        className="items-center"
        onPress={() => router.navigate(`/hosts/${(failure ?? session).host.id}`)}
      />
    </EmptyState>
  );
}
