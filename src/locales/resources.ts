import type { Language } from "~/constants/languages";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { zh } from "./zh";

export const resources = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  zh: { translation: zh },
} satisfies Record<Language, object>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** The chosen language, else the first of the device's that Whelk speaks, else English. */
export function chooseLanguage(setting: Language | "system", device: readonly (string | null)[]): Language {
  if (setting !== "system") return setting;
  return device.find((code): code is Language => code !== null && code in resources) ?? "en";
}
