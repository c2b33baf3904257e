import { useTranslation } from "react-i18next";
import { useEnterSecretAgain } from "~/areas/keychain/use-credential-pages";
import { useOnline } from "~/hooks/use-online";
import type { ConnectionFailure } from "~/connections/failure";
import type { Session } from "~/session/session";

interface ReconnectButton {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The button that gets an ended session going again. A secret that could not be read is entered first. */
export function useReconnect(session: Session): (failure?: ConnectionFailure) => ReconnectButton {
  const { t } = useTranslation();
  const enterAgain = useEnterSecretAgain();
  const online = useOnline();
  const connect = () => session.connect();

  return (failure) =>
    failure?.code === "credentialUnavailable"
      ? { label: t("keychain.enterAgain"), onPress: () => enterAgain(failure.host, connect) }
      : { label: t("session.reconnect"), disabled: !online, onPress: connect };
}
