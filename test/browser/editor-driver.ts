import { expect, type Page } from "@playwright/test";
import { filesOf } from "./files-driver";

/** Works the editor, starting from the Files pane. */
export function editorOf(page: Page) {
  const element = page.locator('iframe[title="Editor"]');
  const frame = element.contentFrame();
  const field = frame.getByRole("textbox", { name: "File contents" });
  const button = (name: string) => page.getByRole("button", { name, exact: true });

  return {
    frame,
    field,
    open: (name: string) => filesOf(page).act(name, "Open in editor"),
    close: () => button("Back").click(),

    async choose(action: string) {
      await expect(button("Save")).toBeVisible();
      await page.getByRole("button", { name: /^Actions for / }).click();
      await page.getByRole("dialog").getByRole("button", { name: action }).click();
      await expect(page.getByRole("dialog").getByRole("button", { name: action })).toBeHidden();
    },

    /** Presses keys as Playwright names them, and types whatever is `{ text }`. */
    async press(...keys: (string | { text: string })[]) {
      await expect(field).toHaveAttribute("contenteditable", "true");
      await field.focus();
      for (const key of keys) await (typeof key === "string" ? page.keyboard.press(key) : page.keyboard.type(key.text));
    },

    async save() {
      await button("Save").click();
      await expect(button("Save")).toBeDisabled();
    },

    /** Ends the page as a phone does when it is short of memory. */
    kill: () => element.dispatchEvent("gone"),
  };
}
