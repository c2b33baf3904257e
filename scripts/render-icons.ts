import path from "node:path";
import { chromium } from "@playwright/test";
import { findChromium } from "./lib/chromium";
import { readText } from "./lib/files";
import { main } from "./lib/main";
import { ROOT } from "./lib/paths";

interface Icon {
  file: string;
  size: number;
  /** The mark's share of the picture's width. */
  scale: number;
  ink: string;
  accent?: string;
  ground?: string;
}

const ICONS: Icon[] = [
  { file: "assets/images/icon.png", size: 1024, scale: 0.76, ink: "#fff", ground: "#6d28d9" },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { file: "assets/images/adaptive-icon.png", size: 1024, scale: 0.52, ink: "#fff" },
  { file: "assets/images/splash-icon.png", size: 1024, scale: 1, ink: "#000", accent: "#6d28d9" },
  { file: "assets/images/splash-icon-dark.png", size: 1024, scale: 1, ink: "#fff", accent: "#a78bfa" },
  { file: "assets/images/mark.png", size: 256, scale: 1, ink: "#000" },
  {
    file: "modules/background-work/android/src/main/res/drawable-xxxhdpi/whelk_notification.png",
    size: 96,
    scale: 1,
    ink: "#fff",
  },
];

/** Renders the committed pictures from assets/images/mark.svg. */
main(async () => {
  const mark = readText(ROOT, "assets/images/mark.svg");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { file, size, scale, ink, accent = ink, ground = "transparent" } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; color: ${ink}; background: ${ground} }
        svg { width: ${scale * size}px }
        #prompt { stroke: ${accent} }
      </style>${mark}`);
      await page.screenshot({ path: path.join(ROOT, file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
