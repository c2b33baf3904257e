import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { type Action, showActions } from "~/components/sheets/choices";
import { useCore } from "~/hooks/use-core";
import { useCredentials, useCredentialType } from "~/hooks/use-credentials";
import { showToast } from "~/hooks/use-toast";
import type { Session } from "~/session/session";
import type { KeyCredential } from "~/store/credentials";
import { showInstallKey } from "./install-key-sheet";
import { useAddCredential } from "./use-credential-pages";

/** Returns the session menu's "Install key on host", which has the user choose or add the key. */
export function useInstallKeyAction(session: Session): Action {
  const { t } = useTranslation();
  const typeOf = useCredentialType();
  const keys = useCredentials("privateKey");
  const install = (credential: KeyCredential) => showInstallKey({ session, credential });
  const add = useAddCredential((added) => added.type === "privateKey" && install(added));
  const label = t("keychain.install.menu");

  const toAction = (key: KeyCredential): Action => ({
    icon: "key",
    label: key.name,
    detail: typeOf(key),
    run: () => install(key),
  });
  return { icon: "key", label, run: () => showActions(label, [...keys.map(toAction), ...add.keys]) };
}

/** Returns a key's "Install on host", which has the user choose among the open sessions. */
export function useInstallOnHost(credential: KeyCredential): () => Promise<void> {
  const { t } = useTranslation();
  const { sessions } = useCore();

  const toAction = (session: Session): Action => ({
    icon: "server",
    label: session.title,
    detail: formatAddress(session.host),
    run: () => showInstallKey({ session, credential }),
  });
  return async () => {
    const open = sessions.all().filter((session) => session.isOpen);
    if (open.length === 0) showToast(t("keychain.install.noSession"), "danger");
    else await showActions(t("keychain.install.action"), open.map(toAction));
  };
}
