import { chromium } from "@playwright/test";
import { chromiumLaunchOptions } from "../../../scripts/lib/chromium";
import { type Browser, WINDOW } from "./browser";

/** Starts Android's browser engine. Text and touches go through Chromium's own input method and touch support. */
export async function startChromium(): Promise<Browser> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({ viewport: WINDOW, hasTouch: true });
  const cdp = await page.context().newCDPSession(page);
  const pressImeKey = (...commands: string[]) =>
    cdp.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      key: "Unidentified",
      windowsVirtualKeyCode: 229,
      commands,
    });

  return {
    visit: async (url) => void (await page.goto(url)),
    evaluate: (script, argument) => page.frames()[1].evaluate(script, argument),
    press: (key) => page.keyboard.press(key),
    click: ({ x, y }) => page.mouse.click(x, y),
    async compose(text) {
      await pressImeKey();
      await cdp.send("Input.imeSetComposition", { text, selectionStart: text.length, selectionEnd: text.length });
    },
    async commit(text) {
      await pressImeKey();
      await cdp.send("Input.insertText", { text });
    },
    deleteBackward: async () => void (await pressImeKey("deleteBackward")),
    async touch(...steps) {
      await Promise.all(
        steps.map(({ type, points, time }) =>
          cdp.send("Input.dispatchTouchEvent", { type, touchPoints: points, timestamp: time / 1000 }),
        ),
      );
    },
    screenshot: () => page.screenshot(),
    stop: () => browser.close(),
  };
}
