import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { formatEndpoint } from "~/addresses/address";
import { useRefusalText } from "~/areas/sign-in/use-refusal-text";
import { type ConnectionFailure, isNetworkFailure } from "~/connections/failure";
import { useOnline } from "~/hooks/use-online";
import type { Session } from "~/session/session";

const WITH_ADVICE = [
  "hostNotFound",
  "unreachable",
  "connectionRefused",
  "connectionLost",
  "notSsh",
  "noCommonAlgorithm",
  "hostKeyChanged",
  "hostKeyRevoked",
  "hostNotCertified",
  "passwordChangeRequired",
  "authFailed",
  "tooManyFailures",
  "needsAnswer",
  "noChannel",
  "credentialUnavailable",
  "forwardingForbidden",
] as const;

/** iOS does not tell whether Local Network access was refused, and any name may lead to a local address. */
function mayLackLocalAccess({ code, host }: ConnectionFailure): boolean {
  if (Platform.OS !== "ios" || host.jumpHostId) return false;
  return code === "unreachable" || (code === "hostNotFound" && /\.local\.?$/i.test(host.host));
}

/** Puts a failure into words: what went wrong, at which hop, and what to try. */
export function useFailureText(session: Session): (failure: ConnectionFailure) => { title: string; help: string } {
  const { t } = useTranslation();
  const online = useOnline();
  const refusalText = useRefusalText();
  return (failure) => {
    if (!online && isNetworkFailure(failure))
      return { title: t("session.notConnected"), help: t("session.outage.offline") };
    const { code, host, refusal } = failure;
    const advised = mayLackLocalAccess(failure) ? "localNetwork" : WITH_ADVICE.find((other) => other === code);
    const hop = host.id !== session.host.id && t("session.atJumpHost", { label: host.label });
    const advice = advised && t(`session.advice.${advised}`, { endpoint: formatEndpoint(host.host, host.port) });
    return {
      title: t(`errors.${code}`),
      help: [hop, refusal && refusalText(refusal), advice].filter(Boolean).join(" "),
    };
  };
}
