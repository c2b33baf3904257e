import { writeFile } from "node:fs/promises";
import path from "node:path";
import { PROMPT } from "./terminal-driver";
import { expect, test } from "./terminal-support";

test.use({ viewport: { width: 360, height: 640 } });

const tab = (page, name) => page.getByRole("tab", { name: `${name}, Connected` });

async function openTab(page, terminal, name) {
  await terminal.press("Control+Shift+T");
  await page.getByRole("dialog").getByRole("button", { name: "Practice" }).click();
  await expect(tab(page, name)).toBeVisible();
  await terminal.expectText(PROMPT);
}

test("three tabs fit, and the switcher shows their news and closes them", async ({ app, page, terminal, practice }) => {
  const sheet = page.getByRole("dialog");
  await terminal.run("until [ -e go ]; do sleep 0.1; done; while sleep 0.3; do echo built-$((6*7)); done");
  await openTab(page, terminal, "Practice (2)");
  await openTab(page, terminal, "Practice (3)");
  for (const each of await page.getByRole("tab").all()) await expect(each).toBeInViewport({ ratio: 0.98 });

  await app.button("All tabs (3)").click();
  await writeFile(path.join(practice.home, "go"), "");
  await sheet.getByRole("button", { name: /^Practice, Connected, New output, .*built-42$/ }).click();
  await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName("Practice, Connected");

  await app.tool("Tabs");
  await app.button("Close Practice (2)").click();
  await app.button("Disconnect").click();
  await app.button("Close all").click();
  await expect(sheet.getByRole("heading", { name: "Close 2 tabs?" })).toBeVisible();
  await app.button("Close all").click();
  await expect(sheet).toBeHidden();
  await expect(app.hostRow()).toBeVisible();
  await expect.poll(practice.connectionCount).toBe(0);
});

test("a hardware keyboard switches tabs, pastes and searches", async ({ page, terminal }) => {
  await terminal.run("echo first-$((1+0))");
  await openTab(page, terminal, "Practice (2)");
  await terminal.press("Control+Tab");
  await terminal.expectText("first-1");
  await expect(terminal.field).toBeFocused();

  await page.evaluate(() => navigator.clipboard.writeText("pasted"));
  await page.keyboard.press("Control+Shift+V");
  await terminal.expectText(/\$ pasted$/);

  await page.keyboard.press("Control+Shift+F");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("searchbox")).toBeHidden();
  await expect(terminal.field).toBeFocused();
});
