import { terminalOf } from "../browser/terminal-driver";
import { test } from "./support";

const PAGES = {
  language: "settings.language",
  theme: "settings.theme.title",
  terminal: "terminal.title",
  keys: "terminal.keys.title",
  sessions: "session.tabs",
  "known-hosts": "keychain.knownHosts.title",
  "crash-reports": "about.reports.title",
};

test("the pages", async ({ openSamples, page, ui, scene }) => {
  await openSamples({ route: "/settings" });
  await scene("index", ui.heading("settings.title"));
  for (const [name, title] of Object.entries(PAGES)) {
    await ui.press(title);
    if (name === "terminal") await terminalOf(page, 0, ui.t("terminal.settings.preview")).expectText("run.sh");
    await scene(name, ui.heading(title));
    await ui.press("common.back");
  }
});

test("a fresh install, and About", async ({ app, page, ui, scene }) => {
  await app.open({ route: "/settings" });
  await ui.press("keychain.knownHosts.title");
  await scene("no-known-hosts", ui.heading("keychain.knownHosts.emptyTitle"));
  await ui.press("common.back");
  await ui.press("about.title");
  await scene("about", ui.text("about.summary"));
  await ui.press("about.licence");
  await scene("licence", ui.sheet);
  await ui.dismiss();
  await ui.press("about.licences");
  await scene("licences", page.getByRole("searchbox"));
});
