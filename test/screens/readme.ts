import path from "node:path";
import type { Page } from "@playwright/test";
import { palettes } from "~/constants/theme";
import { ROOT } from "../../scripts/lib/paths";
import { test } from "./support";
import { showHealth } from "./support/health";
import { settle } from "./support/settle";
import { setTheme, type Theme } from "./support/theme";

const PHONE = { width: 360, height: 720 };
const TABLET = { width: 1080, height: 720 };

async function snap(page: Page, colorScheme: Theme) {
  await setTheme(page, colorScheme);
  await settle(page, 300);
  const png = (await page.screenshot()).toString("base64");
  return `<img style="background: ${palettes[colorScheme].ground}" src="data:image/png;base64,${png}">`;
}

/** Saves the screens side by side, each in a frame that shows on a light page and on a dark one. */
async function publish(page: Page, name: string, screens: string[]) {
  const sheet = await page.context().newPage();
  await sheet.setContent(`<style>
      main { display: inline-flex; gap: 24px }
      img { padding: 14px 4px; border: 3px solid #777; border-radius: 28px }
    </style>
    <main>${screens.join("")}</main>`);
  await sheet.locator("main").screenshot({ path: path.join(ROOT, "docs/images", name), omitBackground: true });
}

test("phone.png", async ({ openSamples, page, practice, ui }) => {
  await page.setViewportSize(PHONE);
  await openSamples();
  await ui.connect();
  await showHealth(ui.terminal(), practice.home);
  const terminal = await snap(page, "dark");

  await ui.tool("session.views.files");
  await ui.text("logs/access.log").waitFor();
  const files = await snap(page, "light");

  await ui.press("common.back");
  await ui.press("tunnels.title");
  for (const name of ["8080 → localhost:80", "15432 → 127.0.0.1:5432"]) {
    await ui.press("tunnels.run", { name });
    await ui.control(name).getByText(ui.t("tunnels.states.active")).waitFor();
  }
  const tunnels = await snap(page, "dark");

  await ui.press("common.back");
  await publish(page, "phone.png", [await snap(page, "light"), terminal, files, tunnels]);
});

test("tablet.png", async ({ openSamples, page, practice, ui }) => {
  await page.setViewportSize(TABLET);
  await openSamples({ settings: { layout: "splitH", fontSize: 14 } });
  await ui.connect();
  await showHealth(ui.terminal(), practice.home);
  await ui.text("logs/access.log").waitFor();
  await publish(page, "tablet.png", [await snap(page, "dark")]);
});
