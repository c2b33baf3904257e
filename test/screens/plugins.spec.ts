import { installPlugin, pluginText } from "../fakes/plugins";
import { expect, test } from "./support";
import { showHealth } from "./support/health";
import { readSample } from "./support/samples";

const picker = readSample("examples/plugins/screen-picker.js");

test("installing", async ({ app, ui, scene }) => {
  const install = (files) => ui.pick(() => ui.press("plugins.add"), files);
  await app.open({ route: "/settings/plugins" });
  await scene("empty", ui.heading("plugins.empty.title"));
  await install({ "notes.js": "// Not a plugin\n" });
  await scene("refused", ui.text("plugins.file.noManifest"));
  await install({ "picker.js": picker });
  await scene("review", ui.text("plugins.review.sandbox"));
  await ui.choose("plugins.review.install.confirm");
  await install({ "picker.js": picker.replace("1.0.0", "1.1.0").replace("insertText", "insertText, storage") });
  await scene("update", ui.text("plugins.review.inherits"));
});

test("using", async ({ openSamples, practice, ui, scene }) => {
  await openSamples({
    route: "/settings/plugins",
    async prepare(core) {
      await installPlugin(core, picker);
      const { id } = await installPlugin(core, pluginText("", { name: "Runbook" }));
      core.plugins.installed.logs.add(id, { kind: "refusal", code: "noPermission", method: "insertText" });
      const fault = { code: "threw", detail: "TypeError: steps is not iterable", line: 12 } as const;
      for (let count = 0; count < 3; count++) core.plugins.installed.countError(id, fault);
    },
  });
  await scene("list", ui.text("Runbook"));
  await ui.press("Runbook");
  await scene("page", ui.text("plugins.disabled.help"));
  await ui.text("plugins.refusals.noPermission").scrollIntoViewIfNeeded();
  await scene("log", ui.heading("plugins.log.title"));
  await ui.press("common.back");
  await ui.press("common.back");

  const command = "List what is on screen";
  await ui.connect();
  await showHealth(ui.terminal(), practice.home);
  // The menu is a snapshot, so it is opened again until the plugin has loaded.
  await expect(async () => {
    if (await ui.sheet.isVisible()) await ui.dismiss();
    await ui.press("session.menu");
    await ui.control(command).waitFor({ timeout: 2000 });
  }).toPass();
  await scene("commands", ui.control(command));
  await ui.choose(command);
  await scene("result", ui.heading(command));
});
