export const languages = ["en", "de", "es", "zh"] as const;

export type Language = (typeof languages)[number];

/** Each in its own language, so that it can be found from any other. */
export const languageNames: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  zh: "简体中文",
};
