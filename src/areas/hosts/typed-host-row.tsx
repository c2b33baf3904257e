import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Row } from "~/components/row";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useOnline } from "~/hooks/use-online";
import { useShowSession } from "~/hooks/use-sessions";
import type { TypedHost } from "~/hosts/typed-host";

/** Returns the function that connects to the address in the search, or undefined while that cannot be done. */
export function useConnectToTyped(typed: TypedHost | undefined, clearSearch: () => void): (() => void) | undefined {
  const { hostBook, sessions } = useCore();
  const attempt = useAttempt();
  const online = useOnline();
  const showSession = useShowSession();
  if (!typed || !online) return undefined;
  return () =>
    attempt(() => {
      showSession(sessions.open(hostBook.addTemporary(typed)));
      clearSearch();
    });
}

export function TypedHostRow({ typed, onPress }: { typed: TypedHost; onPress: (() => void) | undefined }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={onPress ? "log-in" : "cloud-off"}
      tone={onPress ? "accent" : "muted"}
      title={t("hosts.connectTo", { label: formatAddress(typed) })}
      detail={t("signIn.temporary.saveLater")}
      onPress={onPress}
    />
  );
}
