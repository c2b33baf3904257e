import { expect, type Page } from "@playwright/test";

/** Installs plugins and runs their commands as a user does. */
export function pluginsOf(page: Page) {
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const sheet = page.getByRole("dialog");

  /** From a session's menu. The menu is a snapshot, so it is opened again until the plugin has loaded. */
  async function choose(command: string) {
    const item = sheet.getByRole("button", { name: `${command} Plugin:`, disabled: false });
    await expect(async () => {
      if (await sheet.isVisible()) await page.keyboard.press("Escape");
      await expect(sheet).toBeHidden({ timeout: 2000 });
      await button("Session menu").click();
      await expect(item).toBeVisible({ timeout: 2000 });
    }).toPass();
    await item.click();
    await expect(item).toBeHidden();
  }

  return {
    sheet,
    choose,
    host: page.locator('iframe[title="Plugins"]'),

    /** On the Plugins screen: picks the file at a path, or one that holds `text`. */
    async pick(file: string | { text: string }) {
      const chooser = page.waitForEvent("filechooser");
      await button("Install plugin").click();
      const inMemory = (text) => ({ name: "plugin.js", mimeType: "text/javascript", buffer: Buffer.from(text) });
      await (await chooser).setFiles(typeof file === "string" ? file : inMemory(file.text));
    },

    /** Chooses a command, and returns its result once that is closed again. */
    async resultOf(command: string) {
      await choose(command);
      await expect(sheet.getByRole("heading", { name: command })).toBeVisible();
      // A toast that is still showing is drawn in the sheet's window too.
      const text = await sheet
        .locator("[dir=auto]:not([role=status] *)")
        .filter({ visible: true })
        .last()
        .textContent();
      await button("Close").click();
      await expect(sheet).toBeHidden();
      return text;
    },

    /** From Hosts to the Plugins screen, and on to one plugin's page if it is named. */
    async open(name?: string) {
      await button("Settings").click();
      await page.getByRole("link", { name: "Plugins" }).click();
      if (name) await page.getByRole("link", { name: `${name} Version` }).click();
    },
  };
}
