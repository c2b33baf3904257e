import { describe, expect, test, vi } from "vitest";
import { GATE, PASSPHRASE } from "../../test/fakes/locked-phone";
import { bytesOf } from "../../test/fakes/remote-files";
import { HOME, openTransferWorld } from "../../test/fakes/transfer-world";

const PATH = `${HOME}/a.txt`;
const TEXT = "0123456789";

/** Starts a transfer, and resolves once it has been cut half way. */
async function cut(direction, { asRoot = false, prepare = (_world) => {} } = {}) {
  const world = await openTransferWorld();
  const { core, disk, device, sftp } = world;
  sftp.sudo = {};
  await prepare(world);
  const access = asRoot ? world.root : world.user;
  world.cutHalfWay();
  if (direction === "up")
    core.transfers.upload(access, HOME, [device.picked("a.txt", TEXT)], world.questions.aboutFile);
  else {
    disk.file(PATH, TEXT);
    core.transfers.download(access, [{ path: PATH, size: 10 }]);
  }
  const row = await world.pass();
  expect(row).toMatchObject({ state: "queued", waitingFor: "connection", bytesDone: 5 });
  const copies = () =>
    direction === "up" ? disk.paths(HOME).map((path) => disk.text(path)) : Object.values(world.onDevice());
  return Object.assign(world, { id: row.id, copies });
}

describe.each(["down", "up"])("a transfer %s that is cut", (direction) => {
  test("goes on from where it stopped once the connection is back", async () => {
    const { pass, starts, copies } = await cut(direction);
    expect([(await pass(3000)).state, starts, copies()]).toEqual(["done", [0, 5], [TEXT]]);
  });

  test("goes on after an hour without a route, and after several ends of the app", async () => {
    const { server, pass, relaunch, starts, copies } = await cut(direction);
    server.script.connectError = "unreachable";
    expect(await pass(3_600_000)).toMatchObject({ waitingFor: "connection" });
    expect(await relaunch()).toMatchObject({ waitingFor: "connection", bytesDone: 5 });
    server.script.connectError = undefined;
    expect([(await relaunch()).state, starts, copies()]).toEqual(["done", [0, 5], [TEXT]]);
  });

  test.each(["source", "partial file"])("starts from zero if its %s has changed", async (side) => {
    const { sftp, disk, relaunch, starts, copies } = await cut(direction);
    const changed = "abcdefghij";
    if ((side === "source") === (direction === "down")) disk.find(disk.paths(HOME)[0]).bytes = bytesOf(changed);
    else sftp.device.set([...sftp.device.keys()][0], bytesOf(changed));
    expect([(await relaunch()).state, starts, copies()]).toEqual([
      "done",
      [0, 5, 0],
      [side === "source" ? changed : TEXT],
    ]);
  });

  test("loses its partial file to Cancel, and starts from zero on Retry", async () => {
    const { core, id, pass, starts, copies } = await cut(direction);
    core.transfers.cancel(id);
    expect([(await pass(3000)).state, copies(), core.store.transfers.all()]).toEqual(["cancelled", [], []]);
    core.transfers.retry(id);
    expect([(await pass()).state, starts, copies()]).toEqual(["done", [0, 0], [TEXT]]);
  });

  test("connects to nothing before App lock is passed", async () => {
    const world = await cut(direction, { prepare: ({ core }) => core.lock.turnOn(PASSPHRASE, GATE) });
    await world.relaunch();
    await world.relaunch();
    expect([await world.pass(600_000), world.server.connections.size]).toEqual([undefined, 0]);
    await world.core.lock.unlock(GATE);
    expect([(await world.pass()).state, world.starts]).toEqual(["done", [0, 5]]);
  });

  test.each(["the app's end", "a failed connection"])(
    "waits for the user to give sudo again after %s",
    async (what) => {
      const world = await cut(direction, { asRoot: true });
      if (what === "the app's end") await world.relaunch();
      else {
        world.server.script.connectError = "unreachable";
        await world.pass(60_000);
        world.server.script.connectError = undefined;
      }
      const stepsBefore = world.sftp.steps.length;
      const { waitingFor, access } = await world.pass(600_000);
      expect([waitingFor, world.sftp.steps.length]).toEqual(["sudo", stepsBefore]);

      await access.unlock();
      world.core.transfers.resumeAsRoot(access);
      expect([(await world.pass()).state, world.starts, world.copies()]).toEqual(["done", [0, 5], [TEXT]]);
    },
  );

  test("is not taken up under an account that its host has been edited to", async () => {
    const { core, session, relaunch, starts } = await cut(direction);
    core.store.hosts.update(session.host.id, { username: "root" });
    expect([(await relaunch()).error.code, starts]).toEqual(["otherServer", [0]]);
  });
});

test.each([
  [false, ["exists"]],
  [true, ["exists", "exists"]],
])("a resumed upload asks again only if the file in its way has changed: %s", async (hasChanged, expected) => {
  const { disk, relaunch, asked, copies } = await cut("up", { prepare: ({ disk }) => void disk.file(PATH, "theirs") });
  if (hasChanged) disk.file(PATH, "theirs, edited");
  expect([(await relaunch()).state, asked, copies()]).toEqual(["done", expected, [TEXT]]);
});

test.each([10, 2_000_000])("an upload of %i bytes whose last reply is lost is done, with no question", async (size) => {
  const { core, user, device, sftp, disk, server, questions, pass, asked, starts } = await openTransferWorld();
  sftp.beforeStep = async ({ method, path }) => {
    if (method !== "rename") return;
    sftp.beforeStep = undefined;
    await sftp.open().rename(path, PATH);
    server.dropLinks();
    await new Promise(() => {});
  };
  core.transfers.upload(user, HOME, [device.picked("a.txt", "x".repeat(size))], questions.aboutFile);
  expect([(await pass(3000)).state, asked, starts, disk.paths(HOME)]).toEqual(["done", [], [0], [PATH]]);
});

test.each([
  ["makes a new file", () => {}],
  ["replaces by a rename", ({ disk }) => disk.file(PATH, "theirs")],
  ["moves the old file aside", ({ disk, sftp }) => (disk.file(PATH, "theirs"), (sftp.canReplace = false))],
  ["writes in place", ({ disk }) => disk.file(PATH, "theirs", { uid: 0, mode: 0o666 })],
])("an upload that %s ends whole and asks nothing twice, whichever step is cut", async (_, prepare) => {
  for (let step = 1, wasCut = true; wasCut; step++) {
    const world = await openTransferWorld();
    const { core, user, device, sftp, disk, server, questions, asked, pass } = world;
    prepare(world);
    wasCut = false;
    sftp.beforeStep = () => {
      if (sftp.steps.length !== step) return undefined;
      wasCut = true;
      return new Promise(() => server.dropLinks());
    };
    // A rollback gives the file a new time, and the upload cannot tell that from somebody's edit.
    const ask = (question) => questions.aboutFile(`${question} ${disk.find(PATH).modifiedAt}`);
    core.transfers.upload(user, HOME, [device.picked("a.txt", TEXT)], ask);
    const { state, error } = await pass(3000);
    const outcome = [error?.code ?? state, disk.paths(HOME), disk.text(PATH), asked];
    expect(outcome, `step ${step}`).toEqual(["done", [PATH], TEXT, [...new Set(asked)]]);
    vi.useRealTimers();
  }
});

test("a transfer that is cancelled just before the app's end stays cancelled, and leaves nothing", async () => {
  const { core, id, relaunch, copies, onDevice } = await cut("up");
  core.transfers.cancel(id);
  expect([await relaunch(), copies(), onDevice()]).toEqual([undefined, [], {}]);
});

test("when the system has cleared the cache, a download starts again and an upload says so", async () => {
  for (const [direction, outcome, left] of [
    ["down", "done", [TEXT]],
    ["up", "pickAgain", []],
  ]) {
    const { sftp, relaunch, copies } = await cut(direction);
    sftp.device.clear();
    const { state, error } = await relaunch();
    expect([error?.code ?? state, copies()]).toEqual([outcome, left]);
    vi.useRealTimers();
  }
});

test("a transfer that ends the connection every time is given up", async () => {
  const { sftp, server, pass } = await cut("down");
  sftp.beforeStep = () => new Promise(() => server.dropLinks());
  expect((await pass(3_600_000)).error.code).toBe("connectionLost");
});

test("a finished download can still be saved after the app's end, for a day", async () => {
  const world = await cut("down");
  await world.pass(3000);
  expect(await world.relaunch()).toMatchObject({ state: "done", bytesTotal: 10 });
  expect([await world.core.transfers.save(world.id), world.copies()]).toEqual([true, [TEXT]]);
  vi.setSystemTime(Date.now() + 25 * 3_600_000);
  expect([await world.relaunch(), world.copies()]).toEqual([undefined, []]);
});

test("2,000 uploads write no more to the device's store for each than 100 do, and leave nothing there", async () => {
  const { core, user, device, disk, questions, pass } = await openTransferWorld();
  const { keyValue } = core.services;
  const { set } = keyValue;
  async function bytesForEachOf(count) {
    let bytes = 0;
    keyValue.set = (key, value) => ((bytes += key.length + value.length), set(key, value));
    const files = Array.from({ length: count }, (_, index) => device.picked(`${count}-${index}`, "text"));
    core.transfers.upload(user, HOME, files, questions.aboutFile);
    await pass();
    return bytes / count;
  }

  const [few, many] = [await bytesForEachOf(100), await bytesForEachOf(2000)];
  expect(disk.paths(HOME)).toHaveLength(2100);
  expect(many).toBeLessThan(Math.min(few * 1.1, 2000));
  expect(keyValue.keys().filter((key) => /^(transfer|staging)/.test(key))).toEqual([]);
}, 60_000);
