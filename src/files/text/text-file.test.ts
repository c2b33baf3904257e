import { expect, test, vi } from "vitest";
import { connectToFakeFiles, idle } from "../../../test/fakes/remote-files";
import { FakeSftpServer } from "../../../test/fakes/sftp";

const PATH = "/home/demo/notes.txt";
const MIB = 1024 * 1024;
const neverAsk = async (question) => expect.unreachable(question);

async function open(prepare = (disk) => disk.file(PATH, "one\r\ntwo")) {
  const world = await connectToFakeFiles();
  prepare(world.disk);
  const file = world.core.editor.open(world.user, PATH);
  await file.whenIdle().then(idle);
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
    if (!commands) server.script.onCommand = undefined;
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

test("undoing a save restores the server's bytes, and leaves the user's text unsaved", async () => {
  const { file, state, disk } = await open();
  expect(await file.undoSave(neverAsk)).toBe(false);
  for (const letter of "ab") {
    file.edit(1, [[0, 0, letter]]);
    await file.save(neverAsk);
  }
  await file.load();
  expect(await file.undoSave(neverAsk)).toBe(true);
  expect([disk.text(PATH), file.text, state().dirty]).toEqual(["aone\r\ntwo", "baone\ntwo", true]);
  expect(await file.undoSave(neverAsk)).toBe(false);
  expect([await file.save(neverAsk), disk.text(PATH)]).toEqual([true, "baone\r\ntwo"]);
});

test("an undo never drops a later change by somebody else without a question", async () => {
  const { file, disk } = await open();
  file.edit(1, [[0, 0, "a"]]);
  await file.save(neverAsk);
  disk.file(PATH, "theirs");
  expect(await file.undoSave(async (question) => question !== "changed")).toBe(false);
  await file.openReview("undo");
  expect(file.review.state.getState().comparison).toMatchObject({ before: "theirs", after: "one\ntwo" });
  await file.load();
  expect([await file.undoSave(neverAsk), disk.text(PATH)]).toEqual([false, "theirs"]);
});

test("a review shows the last seen text at once, and then what the server holds", async () => {
  const { file, disk, session } = await open();
  const shown = () => file.review.state.getState().comparison;
  file.edit(1, [[0, 3, "1"]]);
  disk.file(PATH, "theirs");
  const opening = file.openReview("save");
  expect(shown()).toMatchObject({ before: "one\ntwo", after: "1\ntwo", server: { is: "reading" } });
  await opening;
  expect(shown()).toMatchObject({ before: "theirs", server: { is: "changed" } });

  disk.file(PATH, "\0");
  await file.openReview("save");
  expect(shown()).toMatchObject({ before: undefined, server: { is: "notText" } });

  await Promise.all([file.openReview("save"), file.review.close()]);
  expect(shown()).toBeUndefined();

  session.connection.disconnect();
  await file.openReview("save");
  expect(shown()).toMatchObject({ before: "one\ntwo", server: { is: "unknown" } });
});

test("overwriting agrees only to the version that was reviewed, and undo brings that version back", async () => {
  const { file, disk } = await open();
  file.edit(1, [[0, 3, "1"]]);
  disk.file(PATH, "theirs\n");
  await file.openReview("save");
  const { theirs } = file.review.state.getState().comparison.server;

  disk.file(PATH, "theirs again\n");
  expect(await file.save(async (question) => question !== "changed", theirs)).toBe(false);
  disk.file(PATH, "theirs\n");
  expect([await file.save(neverAsk, theirs), disk.text(PATH)]).toEqual([true, "1\r\ntwo"]);
  expect([await file.undoSave(neverAsk), disk.text(PATH)]).toEqual([true, "theirs\n"]);
});

test("a file that would not come back exactly takes no edit and no save", async () => {
  const { file, state } = await open((disk) => disk.file(PATH, "€"));
  await file.load("GB18030");
  const { text } = file;
  file.edit(2, [[0, 0, "a"]]);
  expect([state().readOnly, file.text, await file.save(neverAsk)]).toEqual([true, text, false]);
});

test("a file that is set aside stays open although it is saved", async () => {
  const { core, file } = await open();
  core.editor.setAside(true);
  core.editor.closeIfSaved(file);
  expect(core.editor.state.getState().file).toBe(file);
});

test("a check command belongs to one file, and goes with its host", async () => {
  const { core, user, file } = await open();
  file.check.set({ command: "nginx -t", asRoot: false });
  expect(core.editor.open(user, "/other").check.saved).toBeUndefined();
  expect(core.editor.open(user, PATH).check.saved.command).toBe("nginx -t");
  core.hostBook.remove(user.connection.host.id);
  expect(core.store.fileChecks.all()).toEqual([]);
});

test("root is let go once the check no longer runs with sudo", async () => {
  const { root, user, file } = await open();
  const hold = vi.spyOn(root, "hold");
  const isRootHeld = () => hold.mock.results.some(({ value }) => !value.signal.aborted);
  file.check.set({ command: "nginx -t", asRoot: true });
  await file.check.run(user.connection);
  expect([isRootHeld(), file.check.holdsRoot.getState()]).toEqual([true, true]);
  file.check.set({ command: "nginx -t", asRoot: false });
  expect([isRootHeld(), file.check.holdsRoot.getState()]).toEqual([false, false]);
});
