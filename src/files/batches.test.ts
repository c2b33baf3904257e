import { expect, test, vi } from "vitest";
import { AppError } from "~/errors/app-error";
import { entriesOf, openFakeBrowser } from "../../test/fakes/file-browser";

const HOME = "/home/demo";

test("a copy by SFTP that is cancelled at any step leaves each entry whole or absent", async () => {
  const whole = ["d", "d/e", "d/e/g", "d/f"].map((name) => `${HOME}/to/${name}`);
  for (let cancelAt = 1, hasCancelled = true; hasCancelled; cancelAt++) {
    const { files, disk, browser, session } = await openFakeBrowser();
    disk.file(`${HOME}/from/d/f`, "1").file(`${HOME}/from/d/e/g`, "2").folder(`${HOME}/to`);
    let steps = 0;
    files.beforeStep = () => {
      const [batch] = browser.batches.state.getState().running;
      if (batch && ++steps === cancelAt) batch.cancel();
    };
    await browser.relocate({ kind: "copy", entries: await entriesOf(browser, `${HOME}/from`) }, `${HOME}/to`, vi.fn());
    hasCancelled = steps === cancelAt;
    expect(hasCancelled ? [[], whole] : [whole]).toContainEqual(disk.paths(`${HOME}/to`).sort());
    expect(browser.batches.state.getState()).toEqual({ running: [], failed: [] });
    session.disconnect();
  }
});

test("a move by SFTP keeps a source that changes while a later entry is being copied", async () => {
  const { files, disk, browser } = await openFakeBrowser();
  disk.file(`${HOME}/from/a`, "1").file(`${HOME}/from/d/e/f`, "2").folder(`${HOME}/to`);
  files.beforeStep = ({ method, path }) => {
    if (method === "rename" && path.startsWith(`${HOME}/from`)) throw new AppError("remoteFailure");
    if (method === "chmod" && path.endsWith("/f")) disk.file(`${HOME}/from/a`, "1 and more");
  };
  await browser.relocate({ kind: "move", entries: await entriesOf(browser, `${HOME}/from`) }, `${HOME}/to`, vi.fn());
  expect(browser.batches.state.getState().failed[0].failures).toMatchObject([{ error: { code: "sourceChanged" } }]);
  expect([disk.paths(`${HOME}/from`), disk.paths(`${HOME}/to`).length]).toEqual([[`${HOME}/from/a`], 3]);
});
