import { describe, expect, test } from "vitest";
import { reaches } from "../../../test/fakes/core";
import { bytesOf, connectToFakeFiles, idle } from "../../../test/fakes/remote-files";
import { FakeSftpServer } from "../../../test/fakes/sftp";
import { contentsOf } from "./request";

const PATH = "/srv/app/app.conf";
const OLD = "listen 80; # the old text";

const ways = {
  "posix-rename": () => {},
  "moving aside": ({ sftp }) => void (sftp.canReplace = false),
  "a read-only folder": ({ disk }) => void disk.folder("/srv/app", { uid: 0, gid: 0 }),
  "another owner": ({ disk }) => void (disk.find(PATH).uid = 33),
  "no commands": ({ server }) => void (server.script.onCommand = undefined),
  "no commands and a read-only file": ({ server, disk }) => {
    server.script.onCommand = undefined;
    disk.find(PATH).mode = 0o440;
  },
  "a bind mount": ({ disk }) => void (disk.find(PATH).mounted = true),
};

async function setUp(way) {
  const world = await connectToFakeFiles();
  world.disk.file(PATH, OLD, { mode: 0o660 });
  ways[way](world);
  const save = (text, access = world.user) =>
    world.core.saves
      .write(access, {
        path: PATH,
        contents: contentsOf(bytesOf(text)),
        expected: [bytesOf(OLD)],
        ask: async () => true,
      })
      .then(
        () => "saved",
        (error) => error.code,
      );
  const staged = () => world.disk.paths().filter((path) => path.includes(".whelk-"));
  return { ...world, save, staged };
}

/** Stops a save at the first step after which the file is not whole. */
async function tear(way, asRoot = false) {
  for (let step = 1; step < 100; step++) {
    const world = await setUp(way);
    world.sftp.sudo = { password: "secret" };
    if (asRoot) await world.root.unlock("secret");
    world.sftp.cutAtStep(step, "after");
    await world.save("THE NEW TEXT", asRoot ? world.root : world.user);
    if (![OLD, "THE NEW TEXT"].includes(world.disk.text(PATH))) return world;
  }
  throw new Error("The file was whole at every step");
}

describe.each(Object.keys(ways))("a link cut at any step of a save by way of %s", (way) => {
  test.each(["SHORTER", "A TEXT THAT IS LONGER THAN THE OLD ONE WAS"])("loses nothing: %s", async (text) => {
    const uncut = await setUp(way);
    const { mode, uid } = uncut.disk.find(PATH);
    expect(await uncut.save(text)).toBe("saved");

    for (let step = 1; step <= uncut.sftp.steps.length; step++) {
      for (const when of ["before", "after"] as const) {
        const { sftp, disk, save, staged, server, reconnect, openTab, relaunch } = await setUp(way);
        const at = `${when} step ${step}`;
        sftp.cutAtStep(step, when);
        const whole = (await save(text)) === "saved" ? [text] : [OLD, text];

        const backups = way === "posix-rename" ? [] : staged().filter((path) => path.endsWith(".old"));
        expect(
          [PATH, ...backups].some((path) => whole.includes(disk.text(path))),
          at,
        ).toBe(true);
        const readable = staged().filter((path) => disk.find(path).mode & ~(mode | 0o600));
        expect(readable, at).toEqual([]);

        server.dropLinks();
        await idle();
        await [reconnect, openTab, relaunch][(step + when.length) % 3]();
        await idle();
        expect(whole, at).toContain(disk.text(PATH));
        expect(disk.find(PATH), at).toMatchObject({ mode, uid });
        expect(staged(), at).toEqual([]);
      }
    }
  });
});

describe.each(["moving aside", "a read-only folder"])("the rollback after %s", (way) => {
  test("can itself be cut at any step", async () => {
    for (let step = 1; step <= 12; step++) {
      for (const when of ["before", "after"] as const) {
        const { sftp, disk, staged, reconnect, relaunch } = await tear(way);
        sftp.cutAtStep(step, when);
        await reconnect().then(idle);
        await relaunch().then(idle);
        expect([disk.text(PATH), staged()], `${when} step ${step}`).toEqual([OLD, []]);
      }
    }
  });

  test("leaves somebody's later work alone, and tells where the backup is", async () => {
    const { core, disk, reconnect } = await tear(way);
    disk.file(PATH, "repaired by hand");
    await reconnect().then(idle);

    const [left] = core.saves.log.interrupted.getState();
    expect(left.atRisk).toMatchObject({ target: PATH, how: "superseded" });
    expect([disk.text(PATH), disk.text(left.backup)]).toEqual(["repaired by hand", OLD]);
    core.saves.log.forget(left.id);
    expect(core.saves.log.interrupted.getState()).toEqual([]);
  });

  test("waits for sudo's password when root was saving", async () => {
    const { disk, staged, relaunch } = await tear(way === "moving aside" ? way : "a bind mount", true);
    const { core, root } = await relaunch();
    await idle();
    expect(core.saves.log.interrupted.getState()).toMatchObject([{ asRoot: true }]);

    await root.unlock("secret").then(idle);
    expect([disk.text(PATH), staged(), core.saves.log.interrupted.getState()]).toEqual([OLD, [], []]);
  });

  test("waits while the host leads to another server, and finds its own at a new address", async () => {
    const { core, sftp, disk, staged, moveHost } = await tear(way);
    const other = new FakeSftpServer();
    await moveHost("other.test", other);
    expect(other.steps.map(({ method }) => method)).toEqual(["lstat", "lstat"]);
    expect(core.saves.log.interrupted.getState()).toHaveLength(1);

    await moveHost("renamed.test", sftp);
    expect([disk.text(PATH), staged(), core.saves.log.interrupted.getState()]).toEqual([OLD, [], []]);
  });

  test("outlives its host, and finishes when the host is added again", async () => {
    const { core, session, disk, staged } = await tear(way);
    core.hostBook.remove(session.host.id);
    await idle();
    expect(core.saves.log.interrupted.getState()).toMatchObject([{ atRisk: { target: PATH } }]);

    const again = core.sessions.open(await core.addHost());
    await reaches(again, "open").then(idle);
    expect([disk.text(PATH), staged(), core.saves.log.interrupted.getState()]).toEqual([OLD, [], []]);
    again.disconnect();
  });

  test("comes before the editor reads the file", async () => {
    const { core, user, reconnect } = await tear(way);
    await reconnect();
    const file = core.editor.open(user, PATH);
    await idle();
    expect(file.text).toBe(OLD);
  });
});

test("a new tab does not clear away a save that is under way", async () => {
  const { sftp, disk, save, openTab } = await setUp("moving aside");
  sftp.beforeStep = ({ method }) => (method === "rename" ? openTab().then(idle) : undefined);
  expect(await save("new")).toBe("saved");
  expect(disk.text(PATH)).toBe("new");
});

test("a save that is under way when its host is deleted is still rolled back", async () => {
  const { core, session, sftp, disk, save, staged } = await setUp("moving aside");
  sftp.failOnce("rename", "remoteDiskFull", /\.new$/);
  sftp.beforeStep = ({ method }) => void (method === "rename" && core.hostBook.remove(session.host.id));
  expect([await save("new"), disk.text(PATH), staged()]).toEqual(["remoteDiskFull", OLD, []]);
});

test.each(["moving aside", "no commands"])("a rollback after %s follows a folder that was renamed", async (way) => {
  const { disk, staged, reconnect } = await tear(way);
  const { children } = disk.find("/srv");
  children.set("renamed", children.get("app")).delete("app");
  await reconnect().then(idle);
  expect([disk.text("/srv/renamed/app.conf"), staged()]).toEqual([OLD, []]);
});

test("a rollback that version 1 left in a staging folder finishes, and the folder goes", async () => {
  const { core, disk, staged, relaunch } = await tear("moving aside");
  const [{ temporary, backup, ...record }] = core.store.stagingFolders.all();
  const folder = "/srv/app/.whelk-1";
  disk.find("/srv/app").children.clear();
  disk.file(`${folder}/old`, OLD).file(`${folder}/new`, "new");
  core.store.stagingFolders.remove(record.id);
  core.services.keyValue.set("stagingFolders", JSON.stringify({ version: 1, data: [{ ...record, folder }] }));
  await relaunch().then(idle);
  expect([disk.text(PATH), staged()]).toEqual([OLD, []]);
});

test.each([
  [5_000_000, 10],
  [10, 200_000],
  [10, 5_000_000],
])("a link cut while the server copies loses nothing: %i bytes to %i", async (oldSize, newSize) => {
  const [old, text] = ["o".repeat(oldSize), "n".repeat(newSize)];
  for (const step of [1, 2]) {
    const { core, user, sftp, disk, staged, reconnect } = await setUp("no commands");
    sftp.canCopyOnServer = true;
    disk.file(PATH, old);
    sftp.beforeStep = ({ method, path }) => {
      if (method !== "copyOnServer" || !path.endsWith(".new")) return;
      sftp.beforeStep = undefined;
      sftp.cutAtStep(step, "after");
    };
    const request = { path: PATH, contents: contentsOf(bytesOf(text)), ask: async () => true };
    await expect(core.saves.write(user, request)).rejects.toThrow("connectionLost");
    await reconnect().then(idle);
    expect([disk.text(PATH) === (step === 1 ? old : text), staged()]).toEqual([true, []]);
  }
});

test.each([
  ["is rolled back", 5_000_000, undefined],
  ["is rolled back although it has the old length", 3 * 2 ** 20, undefined],
  ["leaves somebody's later work alone", 5_000_000, "repaired by hand"],
])("a large file that was cut off while this device filled it %s", async (_, oldSize, theirs) => {
  const { core, user, sftp, disk, staged, reconnect } = await setUp("no commands");
  const old = "o".repeat(oldSize);
  disk.file(PATH, old);
  sftp.beforeStep = ({ method, path }) => {
    if (method !== "copyOnServer" || !path.endsWith(".new")) return;
    sftp.beforeStep = undefined;
    sftp.cutAtStep(2, "after");
  };
  const request = { path: PATH, contents: contentsOf(bytesOf("n".repeat(6 * 2 ** 20))), ask: async () => true };
  await expect(core.saves.write(user, request)).rejects.toThrow("connectionLost");
  expect(disk.text(PATH)).toHaveLength(3 * 2 ** 20);
  if (theirs) disk.file(PATH, theirs);
  await reconnect().then(idle);
  expect([disk.text(PATH) === (theirs ?? old), staged().length]).toEqual([true, theirs ? 2 : 0]);
});
