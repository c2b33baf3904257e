import { describe, expect, onTestFinished, test, vi } from "vitest";
import { bytesOf, connectToFakeFiles, idle } from "../../test/fakes/remote-files";
import { FakeSftpServer } from "../../test/fakes/sftp";
import { askInTurn } from "./questions";

const HOME = "/home/demo";
const PATH = `${HOME}/a.txt`;

async function setUp() {
  const world = await connectToFakeFiles();
  const { transfers } = world.core;
  const [ended, asked] = [[], []];
  transfers.ended.subscribe((transfer) => ended.push(transfer));

  const outcome = () => idle().then(() => ended.at(-1).error?.code ?? ended.at(-1).state);
  function upload({ yes = true, file = world.device.picked("a.txt", "uploaded") } = {}) {
    transfers.upload(world.user, HOME, [file], async (question) => (asked.push(question), yes));
    return outcome();
  }
  function download() {
    world.disk.file(PATH, "downloaded");
    transfers.download(world.user, [{ path: PATH, size: 10 }]);
    return outcome();
  }
  function retry(access = undefined) {
    transfers.retry(ended.at(-1).id, access);
    return outcome();
  }
  /** Runs `action` once, when half of the next copy is done. */
  function halfWay(action) {
    let steps = 0;
    world.sftp.beforeStep = ({ method }) => void (method === "copy" && ++steps === 3 && action());
  }
  const cancel = () => transfers.cancel(transfers.idsIn("running")[0]);
  return { ...world, transfers, ended, asked, upload, download, retry, halfWay, cancel };
}

describe("a download", () => {
  test("can be shared and saved, and its file goes with its row", async () => {
    const { transfers, sftp, device, download, ended } = await setUp();
    await download();
    expect(await download()).toBe("done");
    await transfers.share(ended[0].id);
    expect(sftp.device.get(device.shared[0])).toEqual(bytesOf("downloaded"));
    expect(await transfers.save(ended[0].id)).toBe(true);
    expect(device.saved).toEqual(device.shared);

    for (const { id } of ended) transfers.remove(id);
    expect([...sftp.device.keys()], "another app may still be reading the shared one").toEqual(device.shared);
  });

  test.each([
    ["cancelled", ({ cancel }) => cancel()],
    ["sourceChanged", ({ disk }) => (disk.find(PATH).bytes = bytesOf("rewritten!"))],
    ["closed", ({ session }) => session.disconnect()],
    ["closed", ({ core, session }) => core.sessions.close(session)],
  ])("that ends as %s leaves no partial file, and can be retried", async (expected, interrupt) => {
    const world = await setUp();
    world.halfWay(() => interrupt(world));
    expect(await world.download()).toBe(expected);
    expect(world.sftp.device.size).toBe(0);

    expect(await world.retry()).toBe("done");
    expect([...world.sftp.device.values()]).toEqual([world.disk.find(PATH).bytes]);
  });
});

describe("an upload", () => {
  test("appears under its name only when it is whole, and frees the device's copy", async () => {
    const { sftp, disk, upload, halfWay, asked } = await setUp();
    let meanwhile;
    halfWay(() => (meanwhile = disk.paths(HOME)));
    expect(await upload()).toBe("done");
    expect(meanwhile).toEqual([expect.stringContaining(".whelk-")]);
    expect([disk.paths(HOME), disk.text(PATH), asked, sftp.device.size]).toEqual([[PATH], "uploaded", [], 0]);
  });

  test.each(["before", "during"])("asks about a file that took its name %s it", async (when) => {
    for (const yes of [false, true]) {
      const { disk, upload, halfWay, asked } = await setUp();
      const take = () => disk.file(PATH, "theirs", { mode: 0o600 });
      if (when === "before") take();
      else halfWay(take);

      expect(await upload({ yes })).toBe(yes ? "done" : "cancelled");
      expect(disk.find(PATH)).toMatchObject({ bytes: bytesOf(yes ? "uploaded" : "theirs"), mode: 0o600 });
      expect([asked, disk.paths(HOME)]).toEqual([["exists"], [PATH]]);
    }
  });

  test("asks about a file that appears just before the rename", async () => {
    const { sftp, disk, upload, asked } = await setUp();
    sftp.beforeStep = ({ method }) => void (method === "rename" && disk.file(PATH, "theirs"));
    expect(await upload({ yes: false })).toBe("cancelled");
    expect([asked, disk.text(PATH)]).toEqual([["exists"], "theirs"]);
  });

  test("leaves nothing behind when it is cancelled, or cut at any step", async () => {
    for (let step = 0; step <= 11; step++) {
      const { sftp, disk, upload, halfWay, cancel, reconnect } = await setUp();
      if (step === 0) halfWay(cancel);
      else sftp.cutAtStep(step, "after");
      const outcome = await upload();
      await reconnect().then(idle);
      const left = disk.paths(HOME).map((path) => [path, disk.text(path)]);
      expect([[[PATH, "uploaded"]], ...(outcome === "done" ? [] : [[]])], `step ${step}`).toContainEqual(left);
    }
  });

  test("fails when the device gives fewer bytes than it promised", async () => {
    const { disk, device, upload } = await setUp();
    expect(await upload({ file: device.picked("a.txt", "short", 4096) })).toBe("sourceChanged");
    expect(disk.paths(HOME)).toEqual([]);
  });

  test("stays in its folder, and never replaces one", async () => {
    const { disk, device, upload } = await setUp();
    disk.folder(PATH);
    expect(await upload()).toBe("notRegularFile");
    expect(await upload({ file: device.picked("../100%", "x") })).toBe("done");
    expect(disk.paths(HOME)).toEqual([`${HOME}/.._100%25`, PATH]);
  });

  test("is not retried on another server after its host is edited", async () => {
    const { upload, retry, halfWay, cancel, moveHost } = await setUp();
    const other = new FakeSftpServer();
    halfWay(cancel);
    await upload();
    await moveHost("other.test", other);
    expect([await retry(), other.steps]).toEqual(["otherServer", []]);
    await moveHost("web.test");
    expect(await retry()).toBe("done");
  });

  test("goes on when its tab's shell ends, and then lets the connection go", async () => {
    const { session, server, sftp, upload, ended } = await setUp();
    let goOn;
    const held = new Promise((resolve) => (goOn = resolve));
    sftp.beforeStep = () => held;
    upload().catch(() => {});
    session.terminal.send("exit\r");
    server.shell.exit(0);
    await idle();
    expect([session.status.getState().state, server.connections.size]).toEqual(["closed", 1]);
    goOn();
    await idle();
    expect([ended[0].state, server.connections.size]).toEqual(["done", 0]);
  });

  test("that is retried as root from a closed tab opens no shell, and leaves no server of root's", async () => {
    const { core, session, server, sftp, disk, root, upload, retry } = await setUp();
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    onTestFinished(() => void vi.useRealTimers());
    sftp.sudo = {};
    disk.folder(HOME, { uid: 0, gid: 0 });
    await upload();
    core.sessions.close(session);
    root.connection.lease({ purpose: "tunnel" });
    expect([await retry(root), core.sessions.all(), server.shells.length]).toEqual(["done", [], 1]);

    sftp.sudo = { password: "needed now" };
    await vi.advanceTimersByTimeAsync(3000);
    await expect(root.sftp()).rejects.toThrow("secretNeeded");
  });

  test("that is denied can be retried as root", async () => {
    const { sftp, disk, root, upload, retry } = await setUp();
    sftp.sudo = {};
    disk.folder(HOME, { uid: 0, gid: 0 });
    expect(await upload()).toBe("permissionDenied");
    expect(await retry(root)).toBe("done");
    expect(disk.text(PATH)).toBe("uploaded");
  });
});

test("an answer for all spares the other files the same question, but not a retry", async () => {
  const shown = [];
  const ask = askInTurn(async (question, path) => (shown.push(`${question} ${path}`), { yes: false, forAll: true }));
  const { signal } = new AbortController();
  expect(await Promise.all(["a", "b", "c"].map((path) => ask("exists", path, signal)))).toEqual([false, false, false]);
  await ask("unmovable", "c", signal);
  await ask("exists", "b", signal);
  expect(shown).toEqual(["exists a", "unmovable c", "exists b"]);
});
