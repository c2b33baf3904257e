import { beforeEach, expect, test, vi } from "vitest";
import { createPluginWorld, settle } from "../../test/fakes/plugin-world";
import { FakeHostPage } from "../../test/fakes/plugins";
import { MESSAGE_LENGTH, MOST_MESSAGES } from "./limits";

const ID = "test.probe";
const DONE = { type: "done", commands: ["Go"] };
const KEYS = { type: "call", id: 1, method: "storage.keys", args: [] };
let core, session, page, install, load, choose, start, log;

beforeEach(async () => void ({ core, session, page, install, load, choose, start, log } = await createPluginWorld()));

const record = (id = ID) => core.store.plugins.get(id);
const menu = () => core.plugins.state.getState().loaded.map(({ plugin, commands }) => `${plugin.name}: ${commands}`);

test("between runs there is no Worker and no timer", async () => {
  const timers = vi.getTimerCount();
  const worker = await start();
  expect(await core.plugins.runCommand(ID, "Go", session), "one run at a time").toEqual({ type: "stopped" });
  worker.send({ ...DONE, result: "one\r\n\x1b[2Jtwo" });

  expect(await worker.outcome).toMatchObject({ type: "done", result: "one\n[2Jtwo" });
  expect([menu(), page.live, vi.getTimerCount()]).toEqual([["Probe: Go"], [], timers]);
});

test.each([
  ["threw", (worker) => worker.send({ type: "failed", code: "threw", detail: "Error: no" })],
  ["rejected", (worker) => worker.send({ type: "failed", code: "rejected", detail: "Error: no" })],
  ["hung", () => vi.advanceTimersByTime(10_000)],
  ["flood", ({ run }) => core.plugins.receive({ type: "cutOff", run, code: "flood" })],
  ["flood", (worker) => Array.from({ length: MOST_MESSAGES + 5 }, () => worker.send(KEYS))],
  ["tooLarge", (worker) => worker.sendRaw(" ".repeat(MESSAGE_LENGTH + 1))],
  ["badMessage", (worker) => worker.sendRaw("{")],
  ["badMessage", (worker) => worker.send(null)],
  ["badMessage", (worker) => worker.send({ ...KEYS, method: "constructor" })],
  ["badMessage", (worker) => worker.send({ ...DONE, result: { html: "<b>" } })],
  ["badMessage", (worker) => worker.send({ ...DONE, commands: ["Go\nDisconnect"] })],
  ["badMessage", (worker) => worker.send({ ...DONE, commands: [..."abcdefghijk"] })],
])("three errors disable a plugin: %s (%#)", async (code, misbehave) => {
  const announced = [];
  core.plugins.installed.disabled.subscribe(({ name }) => announced.push(name));
  await load({ permissions: "storage" });

  for (const errorCount of [1, 2, 3]) {
    const worker = await choose();
    misbehave(worker);
    expect(await worker.outcome).toMatchObject({ type: "failed", code });
    expect([worker.stopped, record()]).toMatchObject([true, { errorCount, enabled: errorCount < 3 }]);
  }
  expect(log()).toMatchObject([{ kind: "disabled" }, { kind: "error", code }]);
  expect([menu(), announced]).toEqual([[], ["Probe"]]);

  core.plugins.installed.setEnabled(ID, true);
  await settle();
  expect([record().errorCount, page.live.length]).toEqual([0, 1]);
});

test("a plugin that fails to load is tried three times, and lets the others go first", async () => {
  await install();
  await install({ name: "Good" });
  await vi.advanceTimersByTimeAsync(10_000);
  page.live[0].send(DONE);
  await vi.advanceTimersByTimeAsync(60_000);
  expect([menu(), record().enabled, page.workers.length]).toEqual([["Good: Go"], false, 4]);
});

test.each([
  ["changed", (storage, key) => storage.set(key, storage.get(key).replace("Probe", "Other"))],
  ["gone", (storage, key) => storage.remove(key)],
])("source that is %s is never run", async (_, tamper) => {
  await load();
  tamper(core.services.keyValue, `plugin/${ID}/source`);
  expect(await core.plugins.runCommand(ID, "Go", session)).toEqual({ type: "failed", code: "altered" });
  expect([page.workers.length, log()]).toEqual([1, [{ kind: "error", code: "altered" }]]);
});

test.each([
  ["turning it off", () => core.plugins.installed.setEnabled(ID, false)],
  ["uninstalling it", () => core.plugins.installed.uninstall(ID)],
  ["updating it", () => install({ version: "2", permissions: "storage" })],
])("%s stops its command, and late messages do nothing", async (_, change) => {
  const worker = await start({ permissions: "storage" });
  await change();
  worker.send({ ...KEYS, method: "storage.set", args: ["a", "1"] });

  expect(await worker.outcome).toEqual({ type: "stopped" });
  expect([worker.stopped, menu(), log(), core.plugins.installed.storageOf(ID).bytes]).toEqual([true, [], [], 0]);
});

test("time off screen is not a hang, and loading resumes on return", async () => {
  await install();
  core.services.activity.emit("background");
  await vi.advanceTimersByTimeAsync(60_000);
  expect(page.live).toEqual([]);

  core.services.activity.emit("active");
  await settle();
  page.live[0].send(DONE);
  await settle();
  expect([menu(), log()]).toEqual([["Probe: Go"], []]);
});

test("a killed page counts only against the plugin that was running, and the next page carries on", async () => {
  await load({ name: "Idle" });
  await install();
  await install({ name: "Waiting" });
  page.kill();
  const next = new FakeHostPage(core.plugins);
  await settle();

  expect([log(), log("test.idle"), log("test.waiting")]).toEqual([[{ kind: "error", code: "crashed" }], [], []]);
  expect([menu(), next.live]).toMatchObject([["Idle: Go"], [{ source: expect.stringContaining("Waiting") }]]);
});

test("a failing plugin is not tried for ever when its errors cannot be stored", async () => {
  await install();
  core.services.keyValue.set = () => {
    throw new Error("disk full");
  };
  await vi.advanceTimersByTimeAsync(60_000);
  expect(page.workers).toMatchObject([{ stopped: true }]);
});
