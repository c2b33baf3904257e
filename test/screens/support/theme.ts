import { expect, type Page } from "@playwright/test";

const GROUNDS = { light: "rgb(255, 255, 255)", dark: "rgb(0, 0, 0)" };

export type Theme = keyof typeof GROUNDS;
export const THEMES = Object.keys(GROUNDS) as Theme[];

/** Changes the device's theme, and waits for the app and its web views to follow. */
export async function setTheme(page: Page, colorScheme: Theme) {
  const followed = async () =>
    (await Promise.all(page.frames().map((frame) => frame.evaluate(hasGround, GROUNDS[colorScheme])))).every(Boolean);

  let tries = 0;
  await expect(async () => {
    // react-native-web misses a change that comes during a render, so it may have to be made again.
    if (tries++ > 0) {
      await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.emulateMedia({ colorScheme });
    await expect.poll(followed, { intervals: [16], timeout: 2000 }).toBe(true);
  }).toPass();
}

function hasGround(ground: string) {
  if (!document.querySelector("#root, .xterm, .cm-editor")) return true;
  return [document.querySelector(".bg-ground") ?? document.documentElement, document.body].some(
    (part) => getComputedStyle(part).backgroundColor === ground,
  );
}
