import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { BUILD_DIR } from "../../../scripts/lib/paths";
import { expectNoCutOffText } from "./cut-off-text";
import { settle } from "./settle";
import { setTheme, THEMES } from "./theme";

export const SIZES = {
  390: { width: 390, height: 844 },
  360: { width: 360, height: 640 },
  "large-text": { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};
const STILL_MS = 80;

/** A browser has no font scale, so this stands for a phone's 130%. */
const LARGE_TEXT = Object.entries({ xs: [12, 16], sm: [14, 20], base: [16, 24], xl: [20, 28], "2xl": [24, 32] })
  .map(
    ([name, [size, line]]) => `.large-text .text-${name} { font-size: ${size * 1.3}px; line-height: ${line * 1.3}px }`,
  )
  .join("");

/** A toast from an earlier step would cover the scene. */
const NO_TOAST = ".pointer-events-none:has([role=status]) { display: none }";

/** The names that an environment variable lists, or all of them. */
function chosen<Name extends string>(variable: string, all: readonly Name[]) {
  const names = (process.env[variable]?.split(",") ?? [...all]) as Name[];
  if (names.some((name) => !all.includes(name))) throw new Error(`${variable} takes any of ${all.join(",")}`);
  return names;
}

/** Saves the scene in every size and theme, and leaves the window as it was. */
export async function photograph(page: Page, language: string, scene: string) {
  const folder = path.join(BUILD_DIR, "screenshots", language);
  await mkdir(folder, { recursive: true });
  const original = page.viewportSize();
  const themes = chosen("THEMES", THEMES);
  const style = await page.addStyleTag({ content: LARGE_TEXT + (scene.endsWith("toast") ? "" : NO_TOAST) });
  // Several times as quick as `page.screenshot`, which matters for thousands of pictures.
  const camera = await page.context().newCDPSession(page);

  for (const size of chosen("SIZES", ["390", "360", "large-text", "landscape", "tablet"])) {
    await page.setViewportSize(SIZES[size]);
    await page.evaluate((on) => document.body.classList.toggle("large-text", on), size === "large-text");
    await settle(page, STILL_MS);
    await expectNoCutOffText(page, `${scene} at ${size}`);
    // Each size starts in the theme that the last one ended in.
    for (const colorScheme of themes.reverse()) {
      await setTheme(page, colorScheme);
      await settle(page, 0);
      const { data } = await camera.send("Page.captureScreenshot", { optimizeForSpeed: true });
      await writeFile(path.join(folder, `${scene}.${size}.${colorScheme}.png`), data, "base64");
    }
  }
  await style.evaluate((element: Element) => element.remove());
  await page.setViewportSize(original);
  await settle(page, STILL_MS);
}
