import { expect, onTestFinished, test, vi } from "vitest";
import { createTestCore } from "../../../test/fakes/core";
import { connectToFakeFiles, idle } from "../../../test/fakes/remote-files";
import sample from "../../../test/formats/stored-saves.json";
import { Vault } from "~/keychain/vault";
import { Drafts } from "./drafts";

const PATH = "/home/demo/secrets.env";
const neverAsk = async (question) => expect.unreachable(question);
const waitingIn = (core) => core.editor.drafts.state.getState().waiting;

/** Types into a file, and sends the app to the background. */
async function leaveUnsaved() {
  const world = await connectToFakeFiles();
  world.disk.file(PATH, "one\r\ntwo", { mode: 0o604 });
  const file = world.core.editor.open(world.user, PATH);
  await idle();
  file.edit(1, [[3, 3, "=hunter2"]]);
  world.core.services.activity.emit("background");
  await idle();

  async function reopen() {
    const { core, user } = await world.relaunch();
    await idle();
    return { core, file: core.editor.open(user, PATH) };
  }
  return { ...world, file, reopen };
}

test("unsaved text comes back after the app's end, and saves with its line endings", async () => {
  const { disk, reopen } = await leaveUnsaved();
  const { core, file } = await reopen();
  expect([file.text, file.cursor, file.state.getState().dirty]).toEqual(["one=hunter2\ntwo", 11, true]);
  expect([await file.save(neverAsk), disk.text(PATH)]).toEqual([true, "one=hunter2\r\ntwo"]);
  expect([core.store.drafts.ids(), waitingIn(core)]).toEqual([[], []]);
});

test("neither the text nor its path is stored in the clear", async () => {
  const { store, services } = (await leaveUnsaved()).core;
  const sealed = Buffer.from(store.drafts.of(store.drafts.ids()[0]).get(), "base64");
  expect(`${sealed}${[...services.keyValue.entries]}`).not.toMatch(/hunter2|secrets\.env/);
});

test("typing is stored without the app going to the background", async () => {
  const { file, reopen } = await leaveUnsaved();
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  file.edit(1, [[0, 0, "#"]]);
  await vi.advanceTimersByTimeAsync(1000).then(idle);
  expect((await reopen()).file.text).toBe("#one=hunter2\ntwo");
});

test.each([
  ["changed", (disk) => disk.file(PATH, "ONE\r\ntwo", { mode: 0o604 })],
  ["deleted", (disk) => disk.find("/home/demo").children.clear()],
])("a file that was %s meanwhile is a conflict, also after a second end", async (conflict, change) => {
  const { disk, reopen } = await leaveUnsaved();
  change(disk);
  await (await reopen()).core.editor.drafts.flush();
  const asked = [];
  await (await reopen()).file.save(async (question) => asked.push(question) > 0);
  expect([asked, disk.text(PATH), disk.find(PATH).mode]).toEqual([[conflict], "one=hunter2\r\ntwo", 0o604]);
});

test("a save that arrived just before the app's end is no conflict", async () => {
  const { disk, reopen } = await leaveUnsaved();
  disk.file(PATH, "one=hunter2\r\ntwo");
  expect(await (await reopen()).file.save(neverAsk)).toBe(true);
});

test.each([
  ["saving", ({ file }) => file.save(neverAsk)],
  ["discarding", ({ core, file }) => core.editor.close(file)],
  ["reloading", ({ file }) => file.load()],
  ["undoing", ({ file }) => file.edit(1, [[0, file.text.length, "one\ntwo"]])],
  ["erasing everything", ({ core }) => core.lock.eraseEverything()],
])("%s deletes the draft, and one that was being sealed does not come back", async (_, end) => {
  const world = await leaveUnsaved();
  const { core, file, device } = world;
  device.erase = async () => {};
  file.edit(1, [[0, 0, "a"]]);
  const sealing = core.editor.drafts.flush();
  file.edit(1, [[0, 0, "b"]]);
  await end(world);
  await Promise.all([sealing, core.editor.drafts.flush()]);
  expect(core.services.keyValue.keys().filter((key) => key.startsWith("draft/"))).toEqual([]);
});

test("a draft waits while other files are edited", async () => {
  const { disk, relaunch } = await leaveUnsaved();
  const later = await relaunch();
  disk.file("/home/demo/other", "other");
  const other = later.core.editor.open(later.user, "/home/demo/other");
  await idle();
  later.core.editor.close(other);
  expect([other.text, waitingIn(later.core)]).toMatchObject(["other", [{ path: PATH }]]);
});

test("under App lock, a draft is read only once the lock is passed", async () => {
  const { core } = await leaveUnsaved();
  await core.lock.turnOn("a long recovery passphrase", { prompt: "" });
  const launched = createTestCore(core.services);
  await idle();
  expect(waitingIn(launched)).toEqual([]);
  await launched.lock.unlock({ prompt: "" }).then(idle);
  expect(waitingIn(launched)).toHaveLength(1);
});

test("a full device is reported until the text has been stored", async () => {
  const { core, file } = await leaveUnsaved();
  vi.spyOn(core.services.keyValue, "set").mockImplementationOnce(() => {
    throw new Error("Failed to set value");
  });
  for (const failed of [true, false]) {
    file.edit(1, [[0, 0, "a"]]);
    await core.editor.drafts.flush();
    expect(core.editor.drafts.state.getState().failed).toBe(failed);
  }
});

test("the sample draft opens, beside one that cannot be read and is kept", async () => {
  const { store, services } = createTestCore();
  for (const [key, envelope] of Object.entries(sample)) services.keyValue.set(key, JSON.stringify(envelope));
  store.drafts.of("damaged").set("AAAA");
  const vault = new Vault(services.secrets, services.cipher, store.settings);
  vault.openWith(new Uint8Array(32).fill(7));
  const drafts = new Drafts(store.drafts, vault);
  await drafts.load();
  expect(drafts.state.getState().waiting).toMatchObject([{ path: "/etc/caf%E9.conf", text: "port = 81\n" }]);
  expect(store.drafts.ids()).toHaveLength(2);
});

test("a draft keeps its encoding, and also a character that the encoding lacks", async () => {
  const { core, file: first, disk, reopen } = await leaveUnsaved();
  disk.find(PATH).bytes = Buffer.from("café", "latin1");
  await first.load("Windows-1252");
  first.edit(2, [[0, 0, "łü"]]);
  await core.editor.drafts.flush();

  const { file } = await reopen();
  expect([await file.save(neverAsk), file.state.getState().missing]).toEqual([false, { character: "ł", line: 1 }]);
  file.edit(1, [[0, 1, ""]]);
  const onServer = () => Buffer.from(disk.find(PATH).bytes).toString("latin1");
  expect([await file.save(neverAsk), onServer()]).toEqual([true, "ücafé"]);
  expect([await file.undoSave(neverAsk), onServer()]).toEqual([true, "café"]);
});
