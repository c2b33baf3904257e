import { useTranslation } from "react-i18next";
import { LinkRow } from "~/components/link-row";
import { ScrollScreen } from "~/components/screen";

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.title")}>
      <LinkRow href="/settings/language" icon="globe" title={t("settings.language")} />
      <LinkRow href="/settings/theme" icon="moon" title={t("settings.theme.title")} />
      <LinkRow href="/settings/terminal" icon="terminal" title={t("terminal.title")} />
      <LinkRow href="/settings/keys" icon="command" title={t("terminal.keys.title")} />
      <LinkRow href="/settings/sessions" icon="columns" title={t("session.tabs")} />
      <LinkRow href="/keychain" icon="key" title={t("keychain.title")} />
      <LinkRow href="/settings/known-hosts" icon="shield" title={t("keychain.knownHosts.title")} />
      <LinkRow href="/settings/plugins" icon="package" title={t("plugins.title")} />
      <LinkRow href="/settings/security" icon="lock" title={t("lock.security")} />
      <LinkRow href="/settings/exchange" icon="repeat" title={t("exchange.title")} />
      <LinkRow href="/settings/crash-reports" icon="alert-octagon" title={t("about.reports.title")} />
      <LinkRow href="/settings/about" icon="info" title={t("about.title")} />
    </ScrollScreen>
  );
}
