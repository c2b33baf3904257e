import { copyFile, rename, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";
import { ROOT } from "../../scripts/lib/paths";
import { test } from "./support";

const EVENTS = [
  "INFO  GET /api/orders 200 in 41 ms",
  "INFO  GET /health 200 in 2 ms",
  "INFO  POST /api/checkout 201 in 230 ms",
  "WARN  pool is 95% full (19 of 20)",
  "INFO  GET /api/orders/8812 200 in 38 ms",
  "ERROR upstream timed out after 30 s while reading from db-01:5432",
  "INFO  worker 3 restarted",
];
const LOG = Array.from({ length: 9000 }, (_, second) => {
  const time = new Date(second * 1000).toISOString().slice(11, 19);
  return `${time} ${EVENTS[second % EVENTS.length]}\n`;
}).join("");

test("viewing a log", async ({ openSamples, page, practice, stage, ui, scene }) => {
  const path = `${practice.home}/app.log`;
  const line = (time: string) => page.getByTestId("line").filter({ hasText: time });
  await writeFile(path, LOG);
  await openSamples();
  await ui.connect();
  await ui.tool("session.views.files");
  stage.fail("sftp.openFile", "permissionDenied");
  await ui.press("app.log");
  await ui.choose("viewer.view");
  await scene("denied", ui.control("files.sudo.continue"));
  stage.mend();
  await ui.press("common.back");
  await ui.press("app.log");
  await ui.choose("viewer.view");
  await scene("log", line("02:29:59"));

  await ui.press("common.search");
  stage.hold("file.read");
  await page.getByRole("searchbox").fill("timed out");
  await page.keyboard.press("Enter");
  await scene("searching", ui.heading("viewer.search.running"));
  stage.mend();
  await scene("matches", ui.control("viewer.search.earlier"));
  await line("02:29:04").click();
  await scene("context", ui.control("viewer.search.all"));
  await line("02:29:04").click();
  await line("02:29:06").click();
  await scene("selection", ui.control("common.copy"));
  await ui.press("files.select.end");
  await ui.press("editor.search.close");

  await ui.press("editor.wrap");
  await ui.press("viewer.follow");
  await ui.text("viewer.following").waitFor();
  await rename(path, `${path}.1`);
  await writeFile(path, "02:30:00 INFO  log reopened\n");
  await scene("rotated", ui.text("viewer.gap.rotated"));
});

test("viewing other files", async ({ openSamples, page, practice, ui, scene }) => {
  await copyFile(`${ROOT}/assets/images/icon.png`, `${practice.home}/a.png`);
  await writeFile(`${practice.home}/a.tar.gz`, gzipSync(LOG));
  await writeFile(`${practice.home}/a.txt`, "");
  await openSamples();
  await ui.connect();
  await ui.tool("session.views.files");
  for (const [file, name, sign] of [
    ["a.png", "picture", page.getByLabel(ui.t("viewer.picture"), { exact: true })],
    ["a.tar.gz", "binary", ui.control("viewer.openElsewhere")],
    ["a.txt", "empty", ui.heading("viewer.empty.title")],
  ] as const) {
    await ui.press(file);
    await ui.choose("viewer.view");
    await scene(name, sign);
    await ui.press("common.back");
  }
});
