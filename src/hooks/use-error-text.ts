import type { ParseKeys } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { SudoError } from "~/files/sudo";
import { RouteError } from "~/hosts/route";
import { CredentialUnavailableError } from "~/keychain/vault";
import { SshError } from "~/ssh/errors";
import { NewerFormatError } from "~/store/envelope";

/** The string for an error that any part of the app can meet. One that nobody expected is `errors.internal`. */
export function errorKey(error: unknown): ParseKeys {
  if (error instanceof SshError || error instanceof RouteError) return `errors.${error.code}`;
  if (error instanceof SudoError) return `files.sudo.errors.${error.code}`;
  if (error instanceof CredentialUnavailableError) return "errors.credentialUnavailable";
  if (error instanceof NewerFormatError) return "errors.newerFormat";
  return "errors.internal";
}

/** An error's own message is never shown. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(errorKey(error)), [t]);
}
