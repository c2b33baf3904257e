import { pluginText } from "../../fakes/plugins";
import { pluginsOf } from "../plugin-driver";
import { expect, test } from "../support";
import { terminalOf } from "../terminal-driver";

test("12. Plugin sandbox", async ({ app, page }) => {
  const plugins = pluginsOf(page);
  const terminal = terminalOf(page);
  const code = `whelk.addCommand("Type", () => whelk.insertText("smuggled").catch((error) => error.code));`;
  await app.open({ route: "/settings/plugins", hosts: [{}], knownHosts: [{}] });
  await plugins.pick({ text: pluginText(code, { permissions: "readActiveSession" }) });
  await expect(plugins.sheet).toContainText("Read the screen");
  await expect(plugins.sheet).not.toContainText("Insert text");
  await app.button("Allow and install").click();
  await expect(page.getByRole("switch", { name: "Enable Probe" })).toBeChecked();

  await app.button("Back").click();
  await app.connect();
  expect(await plugins.resultOf("Type")).toBe("noPermission");
  await terminal.run("echo $((6 * 7))");
  await terminal.expectText(/^42$/m);
  expect(await terminal.text()).not.toContain("smuggled");

  await app.button("Back").click();
  await plugins.open("Probe");
  await expect(page.getByText("Refused: insertText")).toBeVisible();
  await expect(page.getByText("The plugin does not have this permission.")).toBeVisible();
});
