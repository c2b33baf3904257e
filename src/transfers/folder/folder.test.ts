import { strFromU8, unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { HOME, openTransferWorld } from "../../../test/fakes/transfer-world";
import { MOST_ENTRIES } from "./plan";

const SITE = `${HOME}/site`;

async function setUp(onServer = {}) {
  const world = await openTransferWorld();
  const { disk, device, user } = world;
  for (const [path, text] of Object.entries(onServer)) disk.file(`${SITE}/${path}`, text);
  return Object.assign(world, {
    download() {
      world.core.transfers.download(user, [{ path: SITE, size: 4096, isFolder: true }]);
      return world.pass();
    },
    upload(contents) {
      world.core.transfers.uploadFolder(user, HOME, device.pickedFolder("site", contents), world.questions);
      return world.pass();
    },
    failures: ({ id }) =>
      Object.fromEntries(world.core.transfers.failuresOf(id).map(({ path, error }) => [path, error])),
    onServer: () =>
      Object.fromEntries(
        disk
          .paths(SITE)
          .flatMap((path) => (disk.find(path).kind === "file" ? [[path.slice(SITE.length + 1), disk.text(path)]] : [])),
      ),
  });
}

describe("a downloaded folder", () => {
  test("is one row, is saved as a folder and shared as one zip, and goes with its row", async () => {
    const { core, disk, sftp, device, download, onDevice, pass } = await setUp({
      "index.html": "page",
      "css/größe.css": "",
    });
    disk.folder(`${SITE}/empty`);
    const row = await download();
    expect(row).toMatchObject({ state: "done", bytesTotal: 4, files: { done: 2, failed: 0, total: 2 } });
    expect(onDevice()).toEqual({ "site/index.html": "page", "site/css/größe.css": "" });

    await core.transfers.save(row.id);
    await core.transfers.share(row.id);
    expect([...device.saved, ...device.shared]).toEqual([
      expect.stringMatching(/\/site$/),
      expect.stringMatching(/\/site\.zip$/),
    ]);
    const zipped = Object.entries(unzipSync(sftp.device.get(device.shared[0]))).map(
      ([name, bytes]) => name + strFromU8(bytes),
    );
    expect(zipped.sort()).toEqual(["site/", "site/css/", "site/css/größe.css", "site/empty/", "site/index.htmlpage"]);

    await pass(61_000);
    core.transfers.remove(row.id);
    await pass();
    expect([onDevice(), core.store.transferPlans.ids()]).toEqual([{}, []]);
  });

  test("goes past what it cannot copy, follows no symlink out of the tree, and lists both, after a relaunch too", async () => {
    const { disk, download, failures, onDevice, relaunch } = await setUp({ "available/web": "server" });
    const roots = { uid: 0, gid: 0, mode: 0o700 };
    disk.file(`${SITE}/key`, "x", roots).folder(`${SITE}/private`, roots).fifo(`${SITE}/pipe`);
    disk.file(`${SITE}-old/secret`, "outside").symlink(`${SITE}/out`, "../site-old/secret");
    disk.symlink(`${SITE}/enabled`, "available/web").symlink(`${SITE}/loop`, ".").symlink(`${SITE}/broken`, "none");

    expect(await download()).toMatchObject({ state: "done", bytesTotal: 12, files: { done: 2, failed: 6 } });
    expect(onDevice()).toEqual({ "site/available/web": "server", "site/enabled": "server" });
    expect(failures(await relaunch())).toEqual({
      key: "permissionDenied",
      private: "permissionDenied",
      pipe: "notRegularFile",
      out: "symlinkNotFollowed",
      loop: "symlinkNotFollowed",
      broken: "notFound",
    });
  });

  test("keeps nothing of a file that became a symlink after it was listed", async () => {
    const { disk, sftp, download, failures, onDevice } = await setUp({ a: "inside" });
    disk.file(`${HOME}/secret`, "outside");
    sftp.beforeStep = ({ path }) => void (path === `${SITE}/a` && disk.symlink(path, "../secret"));
    expect([failures(await download()), onDevice()]).toEqual([{ a: "symlinkNotFollowed" }, {}]);
  });

  test("gives harmless names, and keeps apart those that the device takes for one", async () => {
    const names = [
      "README",
      "readme",
      "a:b.log",
      "a_b.log",
      "caf\u00e9",
      "cafe\u0301",
      "..\\up",
      ".../x",
      "Dir/x",
      "dir/x",
    ];
    const { download, onDevice } = await setUp(Object.fromEntries(names.map((name) => [name, name])));
    await download();
    const copies = Object.fromEntries(Object.entries(onDevice()).map(([path, name]) => [name, path.slice(5)]));
    expect(names.map((name) => copies[name])).toEqual([
      "README",
      "readme (2)",
      "a_b (2).log",
      "a_b.log",
      "caf\u00e9 (2)",
      "cafe\u0301",
      ".._up",
      "_/x",
      "Dir/x",
      "dir (2)/x",
    ]);
  });

  test("goes on after the app's end, with what is unfinished or has been cleared away", async () => {
    const large = "x".repeat(400_000);
    const { sftp, download, cutHalfWay, relaunch, starts, onDevice } = await setUp({ a: "a", b: "b", large });
    cutHalfWay(/large/);
    expect(await download()).toMatchObject({ waitingFor: "connection", bytesDone: 200_002, files: { done: 2 } });
    sftp.device.delete([...sftp.device.keys()].find((path) => path.endsWith("/b")));
    expect(await relaunch()).toMatchObject({ state: "done", files: { done: 3 } });
    expect([starts.slice(3), onDevice()]).toEqual([
      [0, 200_000],
      { "site/a": "a", "site/b": "b", "site/large": large },
    ]);
  });

  test.each(["goes on", "is cut", "is cancelled"])(
    "copies small files during its listing, which then %s",
    async (what) => {
      const { core, sftp, server, download, pass, starts, onDevice } = await setUp({ a: "a", "sub/b": "b" });
      let release;
      const held = new Promise((resolve) => (release = resolve));
      sftp.beforeStep = ({ path }) => (path === `${SITE}/sub` ? held : undefined);
      const { id, files } = await download();
      expect([files, onDevice()]).toEqual([undefined, { "site/a": "a" }]);

      if (what === "is cut") server.dropLinks();
      if (what === "is cancelled") core.transfers.cancel(id);
      release();
      expect([(await pass(5000)).state, starts.length, onDevice()]).toEqual(
        what === "is cancelled"
          ? ["cancelled", 1, {}]
          : ["done", what === "is cut" ? 3 : 2, { "site/a": "a", "site/sub/b": "b" }],
      );
    },
  );

  test("leaves nothing when it is cancelled", async () => {
    const { core, download, cutHalfWay, pass, onDevice } = await setUp({ a: "a", b: "b" });
    cutHalfWay(/b$/);
    core.transfers.cancel((await download()).id);
    expect([(await pass()).state, onDevice(), core.store.transferPlans.ids()]).toEqual(["cancelled", {}, []]);
  });

  test("is refused before any copy if it holds too many entries", async () => {
    const { download, starts } = await setUp({ ...Array(MOST_ENTRIES + 1).fill("") });
    expect([(await download()).error.code, starts]).toEqual(["folderTooLarge", []]);
  }, 60_000);
});

describe("an uploaded folder", () => {
  const MINE = { "a.tar.gz": "mine", css: null, "css/.env": "mine", "css/100%": "new", empty: null };
  const THEIRS = { "a.tar.gz": "theirs", "a (2).tar.gz": "second", "css/.env": "theirs" };

  test.each([
    ["replace", { "a.tar.gz": "mine", "css/.env": "mine" }],
    ["skip", {}],
    ["keepBoth", { "a (3).tar.gz": "mine", "css/.env (2)": "mine" }],
  ])("asks once about all existing files: %s", async (choice, changes) => {
    const world = Object.assign(await setUp(THEIRS), { choice });
    world.disk.find(`${SITE}/a.tar.gz`).mode = 0o444;
    expect(await world.upload(MINE)).toMatchObject({
      state: "done",
      files: { failed: 0, skipped: choice === "skip" ? 2 : 0 },
    });
    expect(world.asked).toEqual([["a.tar.gz", "css/.env"]]);
    expect(world.onServer()).toEqual({ ...THEIRS, "css/100%25": "new", ...changes });
    expect([world.disk.find(`${SITE}/empty`).kind, world.onDevice()]).toEqual(["directory", {}]);
  });

  test("changes nothing if that question is dismissed", async () => {
    const world = Object.assign(await setUp(THEIRS), { choice: undefined });
    expect([(await world.upload(MINE)).state, world.onServer()]).toEqual(["cancelled", THEIRS]);
  });

  test("writes through no symlink, and over no file that changed or appeared after the question", async () => {
    const world = await setUp({ edited: "theirs" });
    const { disk } = world;
    disk
      .file(`${HOME}/other/file`, "outside")
      .symlink(`${SITE}/file`, "../other/file")
      .symlink(`${SITE}/dir`, "../other");
    world.questions.aboutExisting = async () => (
      disk.file(`${SITE}/edited`, "theirs, edited").file(`${SITE}/late`, "theirs"),
      "replace"
    );
    const row = await world.upload({
      file: "mine",
      dir: null,
      "dir/file": "mine",
      edited: "mine",
      late: "mine",
      free: "mine",
    });

    const notFollowed = "symlinkNotFollowed";
    expect(world.failures(row)).toEqual({
      file: notFollowed,
      dir: notFollowed,
      "dir/file": notFollowed,
      edited: "alreadyExists",
      late: "alreadyExists",
    });
    expect([world.onServer(), disk.text(`${HOME}/other/file`)]).toEqual([
      { edited: "theirs, edited", late: "theirs", free: "mine" },
      "outside",
    ]);
  });

  test("goes on after the app's end, and neither asks again nor keeps a third copy", async () => {
    const world = Object.assign(await setUp({ a: "theirs" }), { choice: "keepBoth" });
    world.cutHalfWay();
    expect(await world.upload({ a: "0123456789" })).toMatchObject({ waitingFor: "connection" });
    expect([(await world.relaunch()).state, world.asked.length, world.starts]).toEqual(["done", 1, [0, 5]]);
    expect(world.onServer()).toEqual({ a: "theirs", "a (2)": "0123456789" });
  });

  test("that had failures can be retried as root", async () => {
    const { core, disk, sftp, root, upload, failures, pass, onServer } = await setUp({ keep: "theirs" });
    sftp.sudo = {};
    disk.folder(`${SITE}/css`, { uid: 0, gid: 0 });
    const row = await upload({ css: null, "css/a": "mine" });
    expect(failures(row)).toEqual({ "css/a": "permissionDenied" });
    core.transfers.retry(row.id, root);
    expect([failures(await pass()), onServer()]).toEqual([{}, { keep: "theirs", "css/a": "mine" }]);
  });
});

test("a retry copies only what failed, in both directions", async () => {
  const world = await setUp({ whole: "1", "locked/f": "2", secret: "3" });
  const { core, disk, sftp, root, starts, asked, download, upload, pass, failures, onDevice, onServer } = world;
  sftp.sudo = {};
  Object.assign(disk.find(`${SITE}/locked`), { uid: 0, gid: 0, mode: 0o700 });
  Object.assign(disk.find(`${SITE}/secret`), { uid: 0, gid: 0, mode: 0o600 });
  async function copiesOfRetry(row) {
    starts.length = 0;
    core.transfers.retryAsRoot(row.id, root);
    expect(failures(await pass())).toEqual({});
    return starts.length;
  }

  expect(await copiesOfRetry(await download())).toBe(2);
  expect(onDevice()).toEqual({ "site/whole": "1", "site/locked/f": "2", "site/secret": "3" });
  expect((await pass()).files).toMatchObject({ done: 3, failed: 0, total: 3 });
  expect(await copiesOfRetry(await upload({ new: "4", locked: null, "locked/g": "5" }))).toBe(1);
  expect([onServer(), asked]).toMatchObject([{ new: "4", "locked/g": "5" }, []]);
});

test("sudo carries to all that is refused in a request, even later, and to no other request", async () => {
  const { core, disk, sftp, user, root, pass } = await setUp({ a: "", b: "", mine: "", late: "", other: "" });
  for (const name of ["a", "b", "late", "other"]) Object.assign(disk.find(`${SITE}/${name}`), { uid: 0, mode: 0o600 });
  sftp.sudo = {};
  let release;
  const held = new Promise((resolve) => (release = resolve));
  sftp.beforeStep = ({ path }) => (path.endsWith("late") ? held : undefined);
  for (const names of [["other"], ["a", "b", "mine", "late"]]) {
    core.transfers.download(
      user,
      names.map((name) => ({ path: `${SITE}/${name}`, size: 0 })),
    );
  }
  core.transfers.retryAsRoot((await pass()).id, root);
  await pass(5000);
  release();
  await pass();
  const rows = core.transfers.state.getState().all.map(({ state, access }) => `${state} ${access.isRoot}`);
  expect(rows).toEqual(["done true", "done true", "done false", "done true", "failed false"]);
  expect(user.connection.purposes).not.toContain("transfer");
});

test("cancelling a zip shares nothing, and keeps the download", async () => {
  const { core, device, download, pass, onDevice } = await setUp({ a: "1" });
  const { id } = await download();
  const sharing = core.transfers.share(id);
  core.transfers.cancel(id);
  await sharing;
  expect([device.shared, onDevice()]).toEqual([[], { "site/a": "1" }]);
  expect(await pass()).toMatchObject({ state: "done", bytesZipped: undefined });
});
