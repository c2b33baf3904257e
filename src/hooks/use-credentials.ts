import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Credential, CredentialOfType } from "~/store/credentials";
import { sortByText } from "~/utils/sort";
import { useCore } from "./use-core";
import { useRecords } from "./use-stored";

const ALGORITHMS = { ed25519: "Ed25519", rsa: "RSA", ecdsa: "ECDSA" };

/** Lists the credentials by name: all of them, or those of one type. */
export function useCredentials<Type extends Credential["type"]>(type?: Type): CredentialOfType<Type>[] {
  const all = useRecords(useCore().store.credentials);
  return useMemo(
    () =>
      sortByText(all, ({ name }) => name).filter((one): one is CredentialOfType<Type> => !type || one.type === type),
    [all, type],
  );
}

/** Returns the function that puts a credential's type into words, such as "Ed25519 key with passphrase". */
export function useCredentialType(): (credential: Credential) => string {
  const { t } = useTranslation();
  return useCallback(
    (credential) =>
      credential.type === "privateKey"
        ? t(credential.hasPassphrase ? "keychain.types.keyPassphrase" : "keychain.types.key", {
            algo: ALGORITHMS[credential.keyAlgo],
          })
        : t("keychain.methods.password"),
    [t],
  );
}
