import type { ParseKeys } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { codeOf } from "~/errors/app-error";

/** Gives the locale key for any error. One that nobody expected is `errors.internal`. */
export function errorKey(error: unknown): ParseKeys {
  return `errors.${codeOf(error)}`;
}

/** An error's own message is never shown. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(errorKey(error)), [t]);
}
