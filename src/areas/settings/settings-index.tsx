import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { LinkRow } from "~/components/link-row";
import { SectionTitle } from "~/components/section-title";
import { languageNames } from "~/constants/languages";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";

/** A link to each page of settings, with what is set there. */
export function SettingsIndex() {
  const { t } = useTranslation();
  const { store } = useCore();
  const { terminalFont, fontSize, theme, language, appLock, crashReporting } = useStore(store.settings.state);
  const credentials = useRecords(store.credentials).length;
  const knownHosts = useRecords(store.knownHosts).length;
  const plugins = useRecords(store.plugins).length;

  const font = `${terminalFont} · ${t("terminal.fontSize.points", { size: fontSize })}`;
  const themeName = theme === "system" ? t("settings.system") : t(`settings.theme.${theme}`);
  const languageName = language === "system" ? t("settings.system") : languageNames[language];
  const state = (on: boolean) => t(on ? "common.on" : "common.off");

  return (
    <>
      <LinkRow href="/settings/terminal" icon="terminal" title={t("terminal.title")} detail={font} />
      <LinkRow href="/settings/keys" icon="command" title={t("terminal.keys.title")} />
      <LinkRow href="/settings/sessions" icon="columns" title={t("session.tabs")} detail={t("settings.sessionsHelp")} />
      <LinkRow href="/settings/plugins" icon="package" title={t("plugins.title")} value={plugins} />

      <SectionTitle>{t("settings.security")}</SectionTitle>
      <LinkRow href="/settings/app-lock" icon="lock" title={t("lock.title")} value={state(appLock)} />
      <LinkRow href="/keychain" icon="key" title={t("keychain.title")} value={credentials} />
      <LinkRow href="/settings/known-hosts" icon="shield" title={t("keychain.knownHosts.title")} value={knownHosts} />

      <SectionTitle>{t("settings.general")}</SectionTitle>
      <LinkRow href="/settings/theme" icon="moon" title={t("settings.theme.title")} value={themeName} />
      <LinkRow href="/settings/language" icon="globe" title={t("settings.language")} value={languageName} />
      <LinkRow href="/settings/exchange" icon="archive" title={t("exchange.title")} />
      <LinkRow
        href="/settings/crash-reports"
        icon="alert-octagon"
        title={t("about.reports.title")}
        value={state(crashReporting)}
      />
      <LinkRow href="/settings/about" icon="info" title={t("about.title")} value={Constants.expoConfig?.version} />
    </>
  );
}
