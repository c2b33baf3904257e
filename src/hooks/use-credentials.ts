import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Credential } from "~/store/credentials";
import { sortByText } from "~/utils/sort";
import { useCore } from "./use-core";
import { useRecords } from "./use-stored";

const ALGORITHMS = { ed25519: "Ed25519", rsa: "RSA", ecdsa: "ECDSA" };

/** The credentials by name: all of them, or those of one type. */
export function useCredentials(type?: Credential["type"]): Credential[] {
  const all = useRecords(useCore().store.credentials);
  return useMemo(() => sortByText(all, ({ name }) => name).filter((one) => !type || one.type === type), [all, type]);
}

/** A credential's type in words, such as "Ed25519 key with passphrase". */
export function useCredentialType(): (credential: Credential) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ keyAlgo, hasPassphrase }) =>
      keyAlgo
        ? t(hasPassphrase ? "keychain.types.keyPassphrase" : "keychain.types.key", { algo: ALGORITHMS[keyAlgo] })
        : t("keychain.methods.password"),
    [t],
  );
}
