import { installPlugin, pluginText } from "../fakes/plugins";
import { pluginsOf } from "./plugin-driver";
import { expect, test } from "./support";
import { PROMPT, terminalOf } from "./terminal-driver";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("the example plugins install and work, also after their web view is killed", async ({ app, page }) => {
  const plugins = pluginsOf(page);
  const terminal = terminalOf(page);
  await app.open({ route: "/settings/plugins", hosts: [{}], knownHosts: [{}] });
  for (const name of ["picker", "diff"]) {
    await plugins.pick(`examples/plugins/screen-${name}.js`);
    await app.button("Allow and install").click();
    await expect(page.getByRole("switch", { name: `Enable Screen ${name}` })).toBeChecked();
  }
  await app.button("Back").click();
  await app.connect();

  const print = async (last) => {
    await terminal.run(`printf '\\033c%s\\n%s\\n' 'at 10.0.0.7:22, 1.2.3.400 (4f2a9c1) https://a.test/b.' '${last}'`);
    await expect.poll(async () => (await terminal.text()).split("\n").slice(-2)).toEqual([last, PROMPT]);
  };
  await print("/srv/a;id");
  expect(await plugins.resultOf("List what is on screen")).toBe(
    "Links\n  https://a.test/b\n\nIP addresses\n  10.0.0.7\n\nPaths\n  /srv/a;id\n\nHashes\n  4f2a9c1",
  );
  expect(await plugins.resultOf("Remember this screen")).toBe("Remembered the screen of Practice.");
  for (const what of ["IP address", "path", "hash"]) await plugins.choose(`Insert last ${what}`);
  await terminal.expectText(`${PROMPT} 10.0.0.7'/srv/a;id'4f2a9c1`);
  await terminal.press("Control+u");

  await plugins.host.dispatchEvent("gone");
  await print("<b>/srv/b</b>");
  await plugins.choose("Compare with remembered screen");
  await expect(plugins.sheet).toContainText("Plugin: Screen diff");
  await expect(plugins.sheet).toContainText("+ <b>/srv/b</b>");
  await app.button("Copy").click();
  await expect
    .poll(async () => (await page.evaluate(() => navigator.clipboard.readText())).split("\n").slice(1))
    .toEqual(["+++ Practice, now", "- /srv/a;id", "+ <b>/srv/b</b>"]);
  await app.button("Close").click();
  await plugins.resultOf("Forget remembered screen");
  expect((await app.stored()).plugins.installed.storageOf("whelk.screen-diff").bytes).toBe(0);
});

test("an endless loop leaves the terminal working, and three errors disable the plugin", async ({ app, page }) => {
  const plugins = pluginsOf(page);
  const terminal = terminalOf(page);
  const code = `whelk.addCommand("Spin", () => void setTimeout(() => { for (;;); }));
    whelk.addCommand("Reject", () => void Promise.reject(new Error("nobody waits")));
    whelk.addCommand("Flood", () => { for (;;) try { whelk.storage.keys(); } catch {} });`;
  await app.openSession({ prepare: (core) => installPlugin(core, pluginText(code, { permissions: "storage" })) });

  await plugins.choose("Spin");
  const failed = expect(page.getByText("Probe failed.").first()).toBeVisible();
  await expect.poll(() => page.workers().length).toBe(1);
  await terminal.run("echo $((6 * 7))");
  await terminal.expectText(/^42$/m);
  await failed;
  await expect.poll(() => page.workers().length).toBe(0);

  await plugins.choose("Reject");
  await plugins.choose("Flood");
  await expect(page.getByText("Probe was disabled after 3 errors.").first()).toBeVisible();
  await expect(plugins.host).toHaveCount(0);

  await app.button("Back").click();
  await plugins.open("Probe");
  await expect(page.getByRole("switch", { name: "Enabled" })).not.toBeChecked();
  for (const text of ["Did not finish in 10 s", "Unhandled rejection", "nobody waits", "Line 8", "too many messages"]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test("a bad file, a broken plugin, its update and its removal", async ({ app, page }) => {
  const plugins = pluginsOf(page);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.open({ route: "/settings/plugins" });
  await plugins.pick({ text: pluginText("", { permissions: "network" }) });
  await expect(page.getByRole("alert")).toContainText("Line 5: network is not a permission.");

  await plugins.pick({ text: pluginText("\nconst = 1;", { permissions: "insertText" }) });
  await app.button("Allow and install").click();
  await page.getByRole("link", { name: "Probe Version 1.0.0 Insert text Disabled after 3 errors" }).click();
  await expect(page.getByText("SyntaxError")).toBeVisible();
  await expect(page.getByText("Line 8")).toBeVisible();
  await app.button("Back").click();

  const fixed = `await whelk.storage.set("note", "stored" + "Value");`;
  const update = { text: pluginText(fixed, { version: "1.1.0", permissions: "insertText storage" }) };
  await plugins.pick(update);
  await expect(plugins.sheet).toContainText("Replaces Probe 1.0.0It inherits that plugin's stored data.");
  await expect(plugins.sheet.getByText("New", { exact: true }).locator("..")).toContainText("Store data");
  await expect(plugins.host, "nothing runs before the user agrees").toHaveCount(0);
  await app.button("Cancel").click();
  await expect(page.getByRole("link", { name: "Probe Version 1.0.0" })).toBeVisible();

  await plugins.pick(update);
  await app.button("Allow and update").click();
  await page.getByRole("link", { name: "Probe Version 1.1.0" }).click();
  await expect(page.getByText("17 B of 100 kB")).toBeVisible();
  await expect(page.getByText((await app.stored()).store.plugins.all()[0].sourceHash)).toBeVisible();
  expect(await stored()).toContain("storedValue");

  await app.button("Uninstall").click();
  await plugins.sheet.getByRole("button", { name: "Uninstall" }).click();
  await expect(page.getByText("No plugins yet")).toBeVisible();
  expect(await stored()).not.toMatch(/storedValue|test\.probe/);
});
