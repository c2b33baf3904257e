import { useTranslation } from "react-i18next";
import type { Language } from "~/constants/languages";
import { createFormat, type Format } from "~/utils/format";

const formats: Partial<Record<Language, Format>> = {};

/** Formats dates and sizes in the app's language. */
export function useFormat(): Format {
  const language = useTranslation().i18n.language as Language;
  return formatFor(language);
}

function formatFor(language: Language): Format {
  return (formats[language] ??= createFormat(language));
}
