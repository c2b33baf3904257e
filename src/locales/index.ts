import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance, type i18n as I18n } from "i18next";
import { initReactI18next } from "react-i18next";
import type { AppActivity } from "~/services/device";
import type { SettingsStore } from "~/store/settings";
import { chooseLanguage, resources } from "./resources";

/** Loads the translations, and keeps the language in step with the setting and the device. */
export function startTranslations(settings: SettingsStore, activity: AppActivity): I18n {
  const wanted = () =>
    chooseLanguage(
      settings.get().language,
      getLocales().map((locale) => locale.languageCode),
    );
  const i18n = createInstance().use(initReactI18next);
  void i18n.init({
    resources,
    lng: wanted(),
    fallbackLng: "en",
    initAsync: false,
    // Strings are drawn as text, never as markup.
    interpolation: { escapeValue: false },
  });

  const follow = () => {
    if (i18n.language !== wanted()) void i18n.changeLanguage(wanted());
  };
  settings.state.subscribe(follow);
  // Android changes the device's language without restarting the app.
  activity.subscribe(follow);
  return i18n;
}
