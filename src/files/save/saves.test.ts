import { describe, expect, test } from "vitest";
import { bytesOf, connectToFakeFiles, idle } from "../../../test/fakes/remote-files";
import { contentsOf } from "./request";

const PATH = "/srv/app/app.conf";
const ROOT = { uid: 0, gid: 0 };

async function setUp(traits = {}) {
  const world = await connectToFakeFiles();
  world.disk.file(PATH, "old text", traits);
  const asked = [];
  const save = ({ access = world.user, path = PATH, text = "new", answer = () => true } = {}) =>
    world.core.saves.write(access, {
      path,
      contents: contentsOf(bytesOf(text)),
      expected: [bytesOf("old text")],
      ask: async (question) => (asked.push(question), answer()),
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
  sftp.failOnce("rename", "remoteFailure", /\/new$/);
  await expect(save()).rejects.toThrow("remoteFailure");
  expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
});

test("moves the old file back when moving it aside took effect and still failed", async () => {
  const { sftp, disk, save, leftovers } = await setUp();
  sftp.canReplace = false;
  sftp.failOnce("rename", "remoteFailure", PATH);
  sftp.beforeStep = ({ method, path }) => {
    if (method !== "rename" || path !== PATH) return;
    disk.file(`${leftovers()[0]}/old`, "old text").find("/srv/app").children.delete("app.conf");
  };
  await expect(save({ answer: () => false })).rejects.toThrow("cancelled");
  expect([disk.text(PATH), leftovers()]).toEqual(["old text", []]);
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

test.each(["lstat", "makeDirectory"])(
  "makes a staging folder private if its mode is ignored: slow %s",
  async (slow) => {
    const { sftp, disk, save, leftovers } = await setUp();
    const modes = [];
    sftp.beforeStep = async ({ method, path }) => {
      if (method === slow) await idle();
      if (method === "lstat" && path === leftovers()[0]) disk.folder(path, { mode: 0o2755 });
      if (method === "writeFile") modes.push(disk.find(leftovers()[0]).mode);
    };
    await save();
    expect(new Set(modes)).toEqual(new Set([0o2700]));
  },
);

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
    ["the backup is made", { mounted: true }, /old$/],
  ])("a change made while %s", async (_, traits, during) => {
    const { sftp, disk, save, asked } = await setUp(traits);
    sftp.beforeStep = ({ method, path }) => {
      if (method === "writeFile" && during.test(path)) disk.file(PATH, "theirs", traits);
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
