import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Language } from "~/constants/languages";
import { createFormat, type Format } from "~/utils/format";

/** Formats dates and sizes in the app's language. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormat(language as Language), [language]);
}
