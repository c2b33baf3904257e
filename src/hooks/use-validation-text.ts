import type { ParseKeys } from "i18next";
import { useTranslation } from "react-i18next";

/** Translates a schema's message, which is a key under `validation` or a whole key such as `snippets.errors.quoted`. */
export function useValidationText(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (message) => message && t([`validation.${message}`, message, "validation.invalid"] as ParseKeys[]);
}
