import { expect, test } from "vitest";
import { connectToFakeFiles, idle } from "../../../test/fakes/remote-files";
import { FakeSftpServer } from "../../../test/fakes/sftp";

const PATH = "/home/demo/notes.txt";
const MIB = 1024 * 1024;
const neverAsk = async (question) => expect.unreachable(question);

async function open(prepare = (disk) => disk.file(PATH, "one\r\ntwo")) {
  const world = await connectToFakeFiles();
  prepare(world.disk);
  const file = world.core.editor.open(world.user, PATH);
  await idle();
  return { ...world, file, state: file.state.getState };
}

test.each([
  [undefined, (disk) => disk.file(PATH, "x".repeat(MIB))],
  ["tooLarge", (disk) => disk.file(PATH, "x".repeat(MIB + 1))],
  ["binary", (disk) => disk.file(PATH, "a\0b")],
  ["special", (disk) => disk.fifo(PATH)],
])("the refusal is %s", async (refusal, prepare) => {
  const { state } = await open(prepare);
  expect(state()).toMatchObject({ refusal, version: refusal ? 0 : 1 });
});

test("edits are saved, and undoing them by hand leaves nothing to save", async () => {
  const { file, state, disk } = await open();
  file.edit(1, [[0, 1, "O"]]);
  expect(state().dirty).toBe(true);
  file.edit(1, [[0, 1, "o"]]);
  expect(state().dirty).toBe(false);

  file.edit(1, [
    [0, 3, "1"],
    [7, 7, "\nthree"],
  ]);
  expect(await file.save(neverAsk)).toBe(true);
  expect([disk.text(PATH), state().dirty]).toEqual(["1\r\ntwo\r\nthree", false]);
});

test("what is typed during a save is still unsaved after it", async () => {
  const { file, state, disk } = await open();
  file.edit(1, [[0, 0, "a"]]);
  const saving = file.save(neverAsk);
  file.edit(1, [[1, 1, "b"]]);
  await saving;
  expect([disk.text(PATH), state().dirty]).toEqual(["aone\r\ntwo", true]);

  expect(await file.save(neverAsk)).toBe(true);
  expect(disk.text(PATH)).toBe("abone\r\ntwo");
});

test("a save whose last reply was lost is not taken for somebody else's change", async () => {
  const { file, state, sftp, disk, reconnect } = await open();
  file.edit(1, [[0, 0, "a"]]);
  sftp.beforeStep = ({ method, path }) => {
    const isStaged = disk.paths().some((other) => other.endsWith(".new"));
    if (method === "lstat" && path === PATH && isStaged) sftp.cutAtStep(1, "after");
  };
  expect(await file.save(neverAsk)).toBe(false);
  expect([disk.text(PATH), state().failure.error.code]).toEqual(["aone\r\ntwo", "connectionLost"]);
  expect(file.mayBeSaved).toBe(true);

  sftp.beforeStep = undefined;
  await reconnect();
  file.edit(1, [[0, 1, ""]]);
  expect(state().dirty).toBe(true);
  expect(await file.save(neverAsk)).toBe(true);
  expect(disk.text(PATH)).toBe("one\r\ntwo");
});

test.each([true, false])("text discarded during a stalled save is not written (commands: %s)", async (commands) => {
  for (let step = 1, sent = false; !sent; step++) {
    const { core, server, file, sftp, disk } = await open();
    if (!commands) server.script.exec = undefined;
    const stallAt = sftp.steps.length + step;
    let recover;
    const stall = new Promise((resolve) => (recover = resolve));
    sftp.beforeStep = () => (sftp.steps.length >= stallAt ? stall : undefined);
    file.edit(1, [[0, 0, "a"]]);
    const saving = file.save(neverAsk);
    await idle();

    sent = file.mayBeSaved;
    core.editor.close(file);
    recover();
    expect([await saving, disk.paths("/home/demo")], `step ${step}`).toEqual([sent, [PATH]]);
    expect(disk.text(PATH), `step ${step}`).toBe(sent ? "aone\r\ntwo" : "one\r\ntwo");
  }
});

test("a reload that fails keeps the text, and one that works drops edits meant for the old text", async () => {
  const { file, state, disk } = await open();
  file.edit(1, [[0, 0, "mine "]]);
  disk.file(PATH, "\0");
  await file.load();
  expect([file.text, state().dirty]).toEqual(["mine one\ntwo", true]);

  disk.file(PATH, "theirs");
  await file.load();
  file.edit(1, [[0, 0, "late"]]);
  expect([file.text, state().dirty]).toEqual(["theirs", false]);
});

test("a reload does not replace what is typed while it runs", async () => {
  const { file } = await open();
  const loading = file.load();
  file.edit(1, [[0, 0, "mine "]]);
  await loading;
  expect(file.text).toBe("mine one\ntwo");
});

test("only the user's word lets go of unsaved changes", async () => {
  const { core, user, file } = await open();
  file.edit(1, [[0, 0, "a"]]);
  core.editor.closeIfSaved(file);
  expect(core.editor.open(user, "/other")).toBe(file);
  core.editor.close(file);
  expect(core.editor.open(user, "/other").path).toBe("/other");
});

test("after its host is edited, text is saved only to the server that it came from", async () => {
  const { core, file, state, sftp, disk, moveHost } = await open();
  const reconnect = () => core.editor.reconnect(core.files.forRetry(state().access));
  const twin = new FakeSftpServer();
  twin.disk.file(PATH, "one\r\ntwo");
  file.edit(1, [[0, 3, "1"]]);
  await moveHost("twin.test", twin).then(reconnect);
  expect([await file.save(neverAsk), state().failure.error.code, twin.steps]).toEqual([false, "otherServer", []]);

  await moveHost("renamed.test", sftp).then(reconnect);
  expect([await file.save(neverAsk), disk.text(PATH)]).toEqual([true, "1\r\ntwo"]);
});
