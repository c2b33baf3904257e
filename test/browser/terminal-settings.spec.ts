import { DEFAULT_TOOLBAR_KEYS } from "~/terminal/toolbar-keys";
import { terminalOf } from "./terminal-driver";
import { expect, test } from "./terminal-support";

test("the preview and the terminal follow the settings", async ({ app, page }) => {
  await app.open({ route: "/settings/terminal", hosts: [{}], knownHosts: [{}] });
  const terminal = terminalOf(page);
  const rows = terminal.frame.locator(".xterm-rows");
  await terminal.expectText("run.sh");

  for (const [field, choice] of [
    ["Font: JetBrains Mono", "Hack"],
    ["Colour scheme: Whelk", "Dracula"],
    ["Cursor style: Block", "Bar"],
  ]) {
    await app.button(field).click();
    await page.getByRole("radio", { name: choice }).click();
  }
  await app.button("Larger text").click();

  async function expectChosenLook() {
    await expect(rows).toHaveCSS("font-family", /^Hack/);
    await expect(rows).toHaveCSS("font-size", "14px");
    await expect(rows).toHaveCSS("color", "rgb(248, 248, 242)");
    await expect(rows.locator(".xterm-cursor-bar")).toBeAttached();
  }
  await expectChosenLook();
  await app.button("Back").click();
  await app.connect();
  await expectChosenLook();

  await app.tool("Font size");
  await app.button("Smaller text").click();
  await expect(rows).toHaveCSS("font-size", "13px");
});

test("toolbar keys can be removed, added, and moved with or without dragging", async ({ app, touch }) => {
  await app.open({ route: "/settings/keys", settings: { toolbarKeys: ["esc", "ctrl", "alt", "tab"] } });
  const keys = expect.poll(async () => (await app.stored()).store.settings.get().toolbarKeys);

  await app.button("Remove Alt").click();
  await app.button("Add F5").click();
  await keys.toEqual(["esc", "ctrl", "tab", "f5"]);

  const { x, y, height } = await app.button("Move Esc").boundingBox();
  await touch.drag({ x: x + 20, y: y + 20 }, { x: x + 20, y: y + 20 + 2.4 * height }, { steps: 20 });
  await keys.toEqual(["ctrl", "tab", "esc", "f5"]);

  await app.button("Move F5").tap();
  await app.button("Move to top").click();
  await keys.toEqual(["f5", "ctrl", "tab", "esc"]);

  await app.button("Restore default keys").click();
  await app.button("Restore").click();
  await keys.toEqual(DEFAULT_TOOLBAR_KEYS);
});

test("a locked Ctrl lets go when its key is removed", async ({ app, page, terminal, listen }) => {
  const received = await listen();
  const ctrl = page.getByRole("switch", { name: "Ctrl" });
  await ctrl.tap();
  await ctrl.tap();
  await expect(ctrl).toHaveAccessibleName("Ctrl, locked");

  await app.button("Back").click();
  await app.button("Settings").click();
  await page.getByRole("link", { name: "Toolbar keys" }).click();
  await app.button("Remove Ctrl").click();
  await app.button("Back").click();
  await app.button("Back").click();
  await page.getByRole("tab").click();
  await terminal.expectText("listening");
  await terminal.type("d");
  await received("d");
});
