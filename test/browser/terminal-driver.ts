import { expect, type Page } from "@playwright/test";

export const PROMPT = "demo@practice:~$";

/** Types into and reads the terminal on screen. With split panes, `index` picks one. */
export function terminalOf(page: Page, index = 0, title = "Terminal") {
  const element = page.locator(`iframe[title^="${title}"]:visible`).nth(index);
  const frame = element.contentFrame();
  const field = frame.locator("textarea");

  /** The rows on screen, without trailing blanks. A page that is being replaced has none. */
  async function rows() {
    const texts = await frame
      .locator(".xterm-rows > div")
      .allTextContents()
      .catch((error: Error) => {
        if (/detached|context was destroyed/.test(error.message)) return [];
        throw error;
      });
    return texts.map((row) => row.replaceAll("\u00a0", " ").trimEnd());
  }

  async function text() {
    return (await rows()).join("\n").trimEnd();
  }

  async function type(keys: string) {
    await field.focus();
    await page.keyboard.insertText(keys);
  }

  return {
    element,
    frame,
    field,
    rows,
    text,
    type,

    /** Presses a key as Playwright names it, such as `Control+c`. */
    press: (key: string) => field.press(key),

    /** Waits for an empty prompt, then types `command` and presses Enter. */
    async run(command: string) {
      await this.expectText(/[$#]$/);
      await type(command);
      await field.press("Enter");
    },

    /** Waits until the screen shows `expected`. A string may wrap over rows; in a pattern, rows end in `\n`. */
    async expectText(expected: string | RegExp) {
      if (expected instanceof RegExp) return expect.poll(text).toMatch(expected);
      const squeeze = (from: string) => from.replace(/\s/g, "");
      await expect.poll(async () => squeeze(await text())).toContain(squeeze(expected));
    },

    /** The middle of the first character of the last `needle` on screen, in page coordinates. */
    async pointOf(needle: string) {
      await this.expectText(needle);
      const lines = await rows();
      const row = lines.findLastIndex((line) => line.includes(needle));
      const box = (await frame.locator(".xterm-rows > div").nth(row).boundingBox())!;
      const cell = await field.evaluate((textarea) => parseFloat(textarea.style.width));
      return { x: box.x + (lines[row].indexOf(needle) + 0.5) * cell, y: box.y + box.height / 2 };
    },

    /** Ends the page as a phone does when it is short of memory. */
    kill: () => element.dispatchEvent("gone"),
  };
}
