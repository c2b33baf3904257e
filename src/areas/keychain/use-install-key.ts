import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { type Action, showActions } from "~/components/sheets/choices";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { useCore } from "~/hooks/use-core";
import { useCredentials, useCredentialType } from "~/hooks/use-credentials";
import type { NamedPublicKey } from "~/keychain/credential";
import { readPastedPublicKey } from "~/keychain/pasted-public-key";
import type { Session } from "~/session/session";
import type { KeyCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import { showInstallKey } from "./install-key-sheet";
import { type KeyChange, showKeyOnHosts } from "./key-on-hosts-sheet";
import { useAddCredential } from "./use-credential-pages";

/** Returns the session menu's "Install key on host", which has the user choose or add the key. */
export function useInstallKeyAction(session: Session): Action {
  const { t } = useTranslation();
  const typeOf = useCredentialType();
  const keys = useCredentials("privateKey");
  const install = (credential: KeyCredential) =>
    showInstallKey({ session, credential, aboutHostIds: [session.host.id] });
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

/** Returns a key's "Install on host", which has the user choose an open session or any number of hosts. */
export function useInstallOnHost(credential: KeyCredential): () => Promise<void> {
  const { t } = useTranslation();
  const { sessions } = useCore();
  const chooseHosts = () => showKeyOnHosts({ change: "install", publicKey: credential });

  const toAction = (session: Session): Action => ({
    icon: "server",
    label: session.title,
    detail: formatAddress(session.host),
    run: () => showInstallKey({ session, credential, aboutHostIds: [session.host.id] }),
  });
  return async () => {
    const open = sessions.all().filter((session) => session.isOpen);
    if (open.length === 0) return chooseHosts();
    const others: Action = { icon: "check-square", label: t("authorizedKeys.chooseHosts"), run: chooseHosts };
    await showActions(t("keychain.install.action"), [...open.map(toAction), others]);
  };
}

/** Returns the function that has the user paste or choose a key, and then install it on hosts or remove it from them. */
export function useChangeKeyOnHosts(): (change: KeyChange, hosts?: readonly Host[]) => Promise<void> {
  const { t } = useTranslation();
  const typeOf = useCredentialType();
  const keys = useCredentials("privateKey");

  async function paste(change: KeyChange, hosts?: readonly Host[]) {
    let publicKey: NamedPublicKey | undefined;
    await showTextPrompt({
      title: t(`authorizedKeys.${change}.action`),
      message: t("authorizedKeys.pasteHelp"),
      label: t("keychain.publicKey"),
      multiline: true,
      confirm: t("common.continue"),
      submit(text) {
        const read = readPastedPublicKey(text);
        if ("problem" in read) return t(`authorizedKeys.problems.${read.problem}`);
        publicKey = read;
      },
    });
    if (publicKey) await showKeyOnHosts({ change, publicKey, hosts });
  }

  return (change, hosts) =>
    showActions(t(`authorizedKeys.${change}.action`), [
      {
        icon: "clipboard",
        label: t("authorizedKeys.paste"),
        detail: t("authorizedKeys.pasteDetail"),
        run: () => paste(change, hosts),
      },
      ...keys.map((key): Action => {
        const run = () => showKeyOnHosts({ change, publicKey: key, hosts });
        return { icon: "key", label: key.name, detail: typeOf(key), run };
      }),
    ]);
}
