import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { palettes } from "~/constants/theme";
import { ROOT } from "../../scripts/lib/paths";
import { healthyServer } from "../fakes/healthy-server";
import { sickServer } from "../fakes/sick-server";
import { test } from "./support";
import { showHealth } from "./support/health";
import { settle } from "./support/settle";
import { setTheme, type Theme } from "./support/theme";

const PHONE = { width: 360, height: 720 };
const TABLET = { width: 1080, height: 720 };

const EVENTS = [
  "INFO  GET /api/orders 200 41 ms",
  "INFO  GET /healthz 200 2 ms",
  "INFO  POST /api/cart 201 63 ms",
  "INFO  GET /api/stock 200 18 ms",
  "INFO  backup started",
  "INFO  GET /api/orders 200 38 ms",
  "WARN  /var is 97% full",
  "INFO  POST /api/pay 201 230 ms",
  "INFO  GET /healthz 200 3 ms",
  "ERROR cannot write /var/backups/shop.sql: No space left on device",
  "INFO  worker 3 restarted",
  "INFO  GET /api/cart 200 12 ms",
  "WARN  slow query took 2.4 s",
  "INFO  GET /api/stock 200 22 ms",
  "INFO  sent 14 invoices",
  "INFO  GET /healthz 200 2 ms",
];
const LOG = Array.from({ length: 11_535 }, (_, second) => {
  const time = new Date(second * 1000).toISOString().slice(11, 19);
  return `${time} ${EVENTS[second % EVENTS.length]}\n`;
}).join("");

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

test("phone.png", async ({ openSamples, page, practice, stage, ui }) => {
  await writeFile(`${practice.home}/app.log`, LOG);
  await page.setViewportSize(PHONE);
  const inProduction = (label) => ({ label, host: `${label}.example`, groupName: "Production" });
  await openSamples({
    changes: {
      "db-primary": { isProduction: true },
      "api-staging": inProduction("web-02"),
      "ci-runner": inProduction("web-03"),
    },
  });
  await ui.connect();
  await showHealth(ui.terminal(), practice.home);
  const terminal = await snap(page, "dark");

  await ui.tool("session.views.files");
  await ui.press("app.log");
  await ui.choose("viewer.view");
  await ui.text("03:12:14").waitFor();
  const viewer = await snap(page, "dark");

  await ui.press("common.back");
  await ui.text("logs/access.log").waitFor();
  await ui.press("common.back");
  await ui.heading("hosts.title").waitFor();
  const hosts = await snap(page, "light");

  // Each host plays the part that is next when it is ready, so web-01, which is already connected, is the sick one.
  const parts = [
    sickServer(),
    healthyServer({ diskShare: 0.84, scale: 0.2 }),
    healthyServer({ diskShare: 0.61, scale: 0.75 }),
    healthyServer({ diskShare: 0.37, scale: 0.4 }),
    healthyServer({ diskShare: 0.48, scale: 0.55 }),
  ];
  stage.playCommands((command) => parts.shift()(command));
  await ui.press("common.moreFor", { name: "Production" });
  await ui.choose("overview.title");
  for (const figure of ["84%", "61%", "37%", "48%"]) await ui.text(figure).waitFor();
  await publish(page, "phone.png", [hosts, terminal, await snap(page, "light"), viewer]);
});

test("tablet.png", async ({ openSamples, page, practice, stage, ui }) => {
  await page.setViewportSize(TABLET);
  await openSamples({ settings: { layout: "splitH", fontSize: 14 } });
  await ui.connect();
  await showHealth(ui.terminal(), practice.home);
  await ui.text("logs/access.log").waitFor();
  const server = sickServer();
  stage.playCommands(server);
  await ui.press(`web-01 · ${ui.t("session.views.files")}`);
  await ui.choose(`web-01 · ${ui.t("session.views.status")}`);
  // Each press cuts the pause between samples short, which fills the charts.
  while (server.sampleCount() <= 30) await ui.press("status.sections.system");
  await publish(page, "tablet.png", [await snap(page, "dark")]);
});
