import { describe, expect, test } from "vitest";
import { bytesOf, connectToFakeFiles, idle } from "../../../test/fakes/remote-files";
import { contentsOf } from "./request";

const PATH = "/srv/app/app.conf";
const ROOT = { uid: 0, gid: 0 };

async function setUp(traits = {}) {
  const world = await connectToFakeFiles();
  world.disk.file(PATH, "old text", traits);
  const asked = [];
  const save = ({ access = world.user, path = PATH, text = "new", answer = () => true, ...rest } = {}) =>
    world.core.saves.write(access, {
      path,
      contents: contentsOf(bytesOf(text)),
      expected: [bytesOf("old text")],
      ask: async (question) => (asked.push(question), answer()),
      ...rest,
    });
  const leftovers = () => world.disk.paths().filter((path) => path.includes(".whelk-"));
  return { ...world, asked, save, leftovers };
}

describe.each([true, false])("with posix-rename: %s", (canReplace) => {
  test("keeps the mode, with setuid, and the owner and group", async () => {
    const { sftp, disk, root, save, asked, leftovers } = await setUp({ mode: 0o6750, uid: 33, gid: 44 });
    Object.assign(sftp, { canReplace, sudo: {} });
    await save({ access: root });
    expect(disk.find(PATH)).toMatchObject({ bytes: bytesOf("new"), mode: 0o6750, uid: 33, gid: 44 });
    expect([asked, leftovers()]).toEqual([[], []]);
  });

  test("changes the file at the end of a chain of symlinks", async () => {
    const { sftp, disk, save } = await setUp();
    sftp.canReplace = canReplace;
    disk.symlink("/etc/a", "/srv/enabled/b").symlink("/srv/enabled/b", "../app/app.conf").folder("/etc", ROOT);
    await save({ path: "/etc/a" });
    expect([disk.find("/etc/a").kind, disk.find("/srv/enabled/b").kind]).toEqual(["symlink", "symlink"]);
    expect(disk.text(PATH)).toBe("new");
  });

  test.each([
    ["readOnlyFolder", {}, ROOT],
    ["foreignOwner", { uid: 33, mode: 0o664 }, {}],
    ["unmovable", { mounted: true }, {}],
  ])("%s: writes in place only when the user agrees", async (obstacle, file, folder) => {
    const { sftp, disk, save, asked, leftovers } = await setUp(file);
    sftp.canReplace = canReplace;
    const node = disk.folder("/srv/app", folder).find(PATH);

    await expect(save({ answer: () => false })).rejects.toThrow("cancelled");
    expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
    await save();
    expect(disk.find(PATH)).toBe(node);
    expect([disk.text(PATH), asked, leftovers()]).toEqual(["new", [obstacle, obstacle], []]);
  });

  test("a full disk leaves the old file", async () => {
    const { sftp, disk, save, leftovers } = await setUp();
    sftp.canReplace = canReplace;
    disk.capacity = 10;
    await expect(save()).rejects.toThrow("remoteDiskFull");
    expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
  });
});

test("moves the old file back when the new one will not move in", async () => {
  const { sftp, disk, save, leftovers } = await setUp();
  sftp.failOnce("replace", "permissionDenied");
  sftp.failOnce("rename", "remoteFailure", /\.new$/);
  await expect(save()).rejects.toThrow("remoteFailure");
  expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
});

test("carries on when moving the old file aside took effect and still failed", async () => {
  const { sftp, disk, save, asked, leftovers } = await setUp();
  sftp.canReplace = false;
  sftp.failOnce("rename", "remoteFailure", PATH);
  sftp.beforeStep = ({ method, path }) => {
    if (method !== "rename" || path !== PATH) return;
    disk.file(leftovers()[0].replace(/new$/, "old"), "old text").find("/srv/app").children.delete("app.conf");
  };
  await save();
  expect([disk.text(PATH), asked, leftovers()]).toEqual(["new", [], []]);
});

test("writes the old contents back when writing in place fails half way", async () => {
  const { disk, save, leftovers } = await setUp({ mounted: true });
  disk.capacity = 50;
  await expect(save({ text: "n".repeat(30) })).rejects.toThrow("remoteDiskFull");
  expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
});

test("does not write in place when there is nowhere for a backup", async () => {
  const { disk, save } = await setUp();
  disk.folder("/srv/app", ROOT).folder("/home/demo", ROOT).folder("/tmp", ROOT);
  await expect(save()).rejects.toThrow("permissionDenied");
  expect(disk.text(PATH)).toBe("old text");

  disk.folder("/tmp", { mode: 0o1777 });
  await save();
  expect(disk.text(PATH)).toBe("new");
});

test.each([ROOT, {}])("root's file is denied without a question, in a folder of %o", async (folder) => {
  const { disk, save, asked, leftovers } = await setUp(ROOT);
  disk.folder("/srv/app", folder);
  await expect(save()).rejects.toThrow("permissionDenied");
  expect([disk.text(PATH), asked, leftovers()]).toEqual(["old text", [], []]);
});

test.each([true, false])("asks about a read-only file, and leaves it read-only (commands: %s)", async (commands) => {
  const { server, disk, save, asked, leftovers } = await setUp({ mode: 0o444 });
  if (!commands) server.script.onCommand = undefined;
  await expect(save({ answer: () => false })).rejects.toThrow("cancelled");
  expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
  await save();
  await save({ expected: undefined, text: "uploaded" });
  expect([disk.text(PATH), disk.find(PATH).mode, asked]).toEqual(["uploaded", 0o444, Array(3).fill("readOnly")]);
});

describe("a new file", () => {
  const NEW = { path: "/srv/app/new.txt", expected: undefined };

  test("takes one look, the write and the rename", async () => {
    const { sftp, disk, save } = await setUp();
    await save(NEW);
    // The first two share a round trip.
    expect([...new Set(sftp.steps.map(({ method }) => method))]).toEqual([
      "lstat",
      "removeFile",
      "writeFile",
      "rename",
    ]);
    expect([sftp.steps.length, disk.find(NEW.path).mode]).toEqual([6, 0o644]);
  });

  async function cutUnderOwnName() {
    const world = await setUp();
    const { sftp, save } = world;
    sftp.failOnce("rename", "permissionDenied");
    sftp.beforeStep = ({ method, path }) => {
      if (method === "writeFile" && path === NEW.path && !world.disk.find(path)) sftp.cutAtStep(1, "after");
    };
    await expect(save({ ...NEW, text: "abcd" })).rejects.toThrow("connectionLost");
    expect(world.disk.text(NEW.path)).toBe("ab");
    return world;
  }

  test("that was cut off under its own name is removed on reconnecting", async () => {
    const { disk, reconnect } = await cutUnderOwnName();
    await reconnect().then(idle);
    expect(disk.paths("/srv/app")).toEqual([PATH]);
  });

  test("that was cut off before the app ended is removed only on the user's word", async () => {
    const { disk, relaunch } = await cutUnderOwnName();
    const { core, user } = await relaunch();
    await idle();
    const [{ id, atRisk }] = core.saves.log.interrupted.getState();
    expect([disk.text(NEW.path), atRisk]).toEqual(["ab", { target: NEW.path, how: "incomplete" }]);
    await core.saves.log.finish(user, id);
    expect(disk.paths("/srv/app")).toEqual([PATH]);
  });

  test.each(["resumed", "abandoned"])("with a resume key keeps its temporary file until that is %s", async (end) => {
    const { core, user, sftp, disk, save, leftovers, reconnect } = await setUp();
    sftp.cutAtStep(4, "after");
    await expect(save({ ...NEW, text: "abcd", resumeKey: "key" })).rejects.toThrow("connectionLost");
    await reconnect().then(idle);
    expect(leftovers().map((path) => disk.text(path))).toEqual(["ab"]);

    const contents = { resume: async (_, path) => void disk.file(path, `${disk.text(path)}cd`) };
    if (end === "resumed") await core.saves.write(user, { ...NEW, contents, resumeKey: "key" });
    else core.saves.log.abandon("key");
    await core.saves.log.recover(user).then(idle);
    expect([disk.text(NEW.path), leftovers()]).toEqual([end === "resumed" ? "abcd" : undefined, []]);
  });
});

describe("asks before it destroys", () => {
  test.each([
    ["changed", "OLD TEXT"],
    ["changed", "x".repeat(100_000)],
    ["deleted", undefined],
  ])("a file that was %s, whatever its time says", async (conflict, text) => {
    const { disk, save, asked, leftovers } = await setUp({ modifiedAt: 5 });
    if (text) disk.file(PATH, text, { modifiedAt: 5 });
    else disk.find("/srv/app").children.clear();

    await expect(save({ answer: () => false })).rejects.toThrow("cancelled");
    expect([disk.text(PATH), leftovers()]).toEqual([text, []]);
    await save();
    expect([disk.text(PATH), asked]).toEqual(["new", [conflict, conflict]]);
  });

  test.each([
    ["the new contents are sent", {}, /new$/],
    ["the backup is made", { mounted: true }, /conf$/],
  ])("a change made while %s", async (_, traits, during) => {
    const { sftp, disk, save, asked } = await setUp(traits);
    sftp.beforeStep = ({ method, path }) => {
      if (["writeFile", "copyOnServer"].includes(method) && during.test(path)) disk.file(PATH, "theirs", traits);
    };
    await expect(save({ answer: () => asked.at(-1) !== "changed" })).rejects.toThrow("cancelled");
    expect(disk.text(PATH)).toBe("theirs");
  });

  test("and keeps a mode that was set while the question was open", async () => {
    const { disk, save } = await setUp();
    disk.file(PATH, "theirs");
    await save({ answer: () => Boolean(disk.file(PATH, "theirs", { mode: 0o600 })) });
    expect(disk.find(PATH)).toMatchObject({ bytes: bytesOf("new"), mode: 0o600 });
  });
});
