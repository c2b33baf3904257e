import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { SudoError } from "~/files/sudo";
import { RouteError } from "~/hosts/route";
import { CredentialUnavailableError } from "~/keychain/vault";
import { SshError } from "~/ssh/errors";
import { NewerFormatError } from "~/store/envelope";

/** Words for the errors that any part of the app can meet. An error's own message is never shown. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof SshError || error instanceof RouteError) return t(`errors.${error.code}`);
      if (error instanceof SudoError) return t(`files.sudo.errors.${error.code}`);
      if (error instanceof CredentialUnavailableError) return t("errors.credentialUnavailable");
      if (error instanceof NewerFormatError) return t("errors.newerFormat");
      return t("errors.internal");
    },
    [t],
  );
}
