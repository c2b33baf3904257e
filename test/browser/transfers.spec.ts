import { randomBytes } from "node:crypto";
import { mkdir, readdir, readFile, symlink, truncate, writeFile } from "node:fs/promises";
import { unzipSync } from "fflate";
import { startRelay } from "../harness";
import { filesOf } from "./files-driver";
import { expect, test } from "./support";

test("an upload asks before it replaces, and shows in the folder", async ({ app, page, practice }) => {
  const onServer = (name) => readFile(`${practice.home}/${name}`, "utf8");
  await writeFile(`${practice.home}/a.txt`, "theirs");
  await app.openSession();
  const files = filesOf(page);
  await files.show();

  const [picker] = await Promise.all([page.waitForEvent("filechooser"), files.menu("Upload files")]);
  await picker.setFiles(
    ["a.txt", "b.txt"].map((name) => ({ name, mimeType: "text/plain", buffer: Buffer.from("mine") })),
  );
  await expect(files.sheet).toContainText("Replace file?");
  await app.button("Skip").click();
  await expect(files.row("b.txt")).toBeVisible();
  expect([await onServer("a.txt"), await onServer("b.txt")]).toEqual(["theirs", "mine"]);

  await app.button("Transfers").first().click();
  await app.button("Retry a.txt").click();
  await app.button("Replace").click();
  await expect(page.getByText("Uploaded", { exact: true })).toHaveCount(2);
  expect(await onServer("a.txt")).toBe("mine");
  await expect.poll(async () => (await readdir(practice.home)).filter((name) => name.startsWith(".whelk"))).toEqual([]);

  await app.button("Actions for Transfers").click();
  await files.choose("Clear finished");
  await expect(page.getByRole("heading", { name: "No transfers" })).toBeVisible();
});

test("several downloads show progress, can be cancelled, and are shared one by one", async ({
  app,
  page,
  practice,
}) => {
  await writeFile(`${practice.home}/b.txt`, "b.txt");
  // The image starts with random bytes, or compression could finish it before it is cancelled.
  await writeFile(`${practice.home}/a.img`, randomBytes(60e6));
  await truncate(`${practice.home}/a.img`, 5e9);
  const relay = await startRelay({ port: practice.port, bitsPerSecond: 8e6 });
  const shared = [];
  page.on("download", (download) => shared.push(download.suggestedFilename()));

  try {
    await app.openSession({ hosts: [{ port: relay.port }], knownHosts: [{ port: relay.port }] });
    const files = filesOf(page);
    await files.show();
    await files.menu("Select");
    for (const name of ["a.img", "b.txt"]) await files.row(name).click();
    await app.button("Download").click();

    await app.button("Transfers, 1 in progress").first().click();
    await expect(page.getByRole("progressbar", { name: "a.img" })).toBeVisible();
    for (const figure of [/\/ 5 GB$/, /[kM]B\/s$/, /\d+ (min|s) left$/])
      await expect(page.getByText(figure)).toBeVisible();
    await app.button("Cancel a.img").click();
    await expect(app.button("Retry a.img")).toBeVisible();

    expect(shared).toEqual([]);
    await app.button("Share b.txt").click();
    await expect.poll(() => shared).toEqual(["b.txt"]);
    await app.button("Save b.txt to this device").click();
    await expect(page.getByText("Saved to this device")).toBeVisible();
    await expect.poll(() => shared).toEqual(["b.txt", "b.txt"]);
  } finally {
    await relay.stop();
  }
});

test("a download and an upload go on after the app is ended", async ({ app, page, practice }) => {
  const buffer = randomBytes(5e6);
  await writeFile(`${practice.home}/down.bin`, buffer);
  const relay = await startRelay({ port: practice.port, bitsPerSecond: 1e6 });
  try {
    await app.openSession({ hosts: [{ port: relay.port }], knownHosts: [{ port: relay.port }] });
    const files = filesOf(page);
    await files.show();
    await files.act("down.bin", "Download");
    const [picker] = await Promise.all([page.waitForEvent("filechooser"), files.menu("Upload files")]);
    await picker.setFiles({ name: "up.bin", mimeType: "application/octet-stream", buffer });
    await app.button("Transfers, 2 in progress").first().click();
    await expect(page.getByText(/^[1-9]\d%$/)).toHaveCount(2, { timeout: 30_000 });

    await page.reload();
    await expect(page.getByText(/^([5-9]|\d\d)%$/)).toHaveCount(2);
    relay.change({ bitsPerSecond: 1e9 });
    const [download] = await Promise.all([page.waitForEvent("download"), files.choose("Save to device")]);
    await expect(page.getByText("Uploaded", { exact: true })).toBeVisible();
    for (const copy of [await download.path(), `${practice.home}/up.bin`]) {
      expect(buffer.equals(await readFile(copy))).toBe(true);
    }
  } finally {
    await relay.stop();
  }
});

test("a folder goes up with one question, and comes down as a zip with a list of what failed", async ({
  app,
  page,
  practice,
}, { outputDir }) => {
  const [mine, theirs] = [`${outputDir}/site`, `${practice.home}/site`];
  for (const folder of [mine, theirs]) await mkdir(`${folder}/css`, { recursive: true });
  for (const file of [`${mine}/index.html`, `${mine}/css/a.css`, `${theirs}/css/a.css`]) await writeFile(file, file);
  await symlink("..", `${theirs}/home`);
  await app.openSession();
  const files = filesOf(page);
  await files.show();

  const [picker] = await Promise.all([page.waitForEvent("filechooser"), files.menu("Upload a folder")]);
  await picker.setFiles(mine);
  await expect(files.sheet).toContainText("css/a.css");
  await files.choose("Keep both");
  await expect(page.getByText("Uploaded site")).toBeVisible();

  await files.act("site", "Download");
  await expect(page.getByText("site: 1 item was not copied")).toBeVisible();
  await app.button("Transfers, 1 failed").first().click();
  const [zip] = await Promise.all([page.waitForEvent("download"), app.button("Share site").click()]);
  const zipped = unzipSync(await readFile(await zip.path()));
  expect(
    ["index.html", "css/a.css", "css/a (2).css"].map((name) => String(Buffer.from(zipped[`site/${name}`]))),
  ).toEqual([`${mine}/index.html`, `${theirs}/css/a.css`, `${mine}/css/a.css`]);
  await app.button("Show 1 failure").click();
  await expect(files.sheet).toContainText("This is a symlink, and it was not followed");
});
