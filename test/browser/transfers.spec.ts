import { readdir, readFile, truncate, writeFile } from "node:fs/promises";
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
  await Promise.all(["a.img", "b.txt"].map((name) => writeFile(`${practice.home}/${name}`, name)));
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

    await app.button("Transfers, 1 under way").first().click();
    await expect(page.getByRole("progressbar", { name: "a.img" })).toBeVisible();
    for (const figure of [/\/ 5 GB$/, /[kM]B\/s$/, /\d+[ms] left$/]) await expect(page.getByText(figure)).toBeVisible();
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
