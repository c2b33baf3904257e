import { useTranslation } from "react-i18next";
import { formatEndpoint } from "~/addresses/address";
import type { ConnectionFailure } from "~/connections/failure";
import type { Session } from "~/session/session";

const WITH_ADVICE = [
  "hostNotFound",
  "unreachable",
  "connectionRefused",
  "connectionLost",
  "notSsh",
  "noCommonAlgorithm",
  "hostKeyChanged",
  "authFailed",
  "tooManyFailures",
  "needsAnswer",
  "credentialUnavailable",
  "forwardingForbidden",
] as const;

/** What went wrong, at which hop, and what to try. */
export function useFailureText(session: Session): (failure: ConnectionFailure) => { title: string; help: string } {
  const { t } = useTranslation();
  return ({ code, host }) => {
    const advised = WITH_ADVICE.find((other) => other === code);
    const hop = host.id !== session.host.id && t("session.atJumpHost", { label: host.label });
    const advice = advised && t(`session.advice.${advised}`, { endpoint: formatEndpoint(host.host, host.port) });
    return {
      title: t(`errors.${code}`),
      help: [hop, advice].filter(Boolean).join(" "),
    };
  };
}
