// First, or the dev server loses the initial theme.
import "./global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { createCore } from "~/core";
import { CoreContext } from "~/hooks/use-core";
import { startTranslations } from "~/locales";
import type { Services } from "~/services";

/** Runs the app on the services that an entry point hands in. */
export function start(services: Services): void {
  const core = createCore(services);
  const i18n = startTranslations(core.store.settings, services.activity);
  // The notice shows on the lock screen, so it names no host.
  const setNotice = () =>
    core.background.setNotice((count) => ({
      channel: i18n.t("session.tabs"),
      title: i18n.t("session.background.title", { count }),
      text: i18n.t("session.background.text"),
    }));
  setNotice();
  i18n.on("languageChanged", setNotice);
  const setAlertWords = () =>
    (core.alerts.words = {
      channel: i18n.t("programs.alerts.channel"),
      bell: i18n.t("programs.alerts.bell"),
      locked: i18n.t("programs.alerts.locked"),
    });
  setAlertWords();
  i18n.on("languageChanged", setAlertWords);
  const routes = require.context("./app");

  registerRootComponent(function Whelk() {
    return (
      <CoreContext value={core}>
        <ExpoRoot context={routes} />
      </CoreContext>
    );
  });
}
