import { beforeEach, expect, test } from "vitest";
import { isPlainLine } from "~/utils/plain-text";
import { call, createPluginWorld, settle } from "../../test/fakes/plugin-world";
import { STORAGE_BYTES } from "./limits";

const ALL = { permissions: "readActiveSession insertText storage" };
let core, session, shell, install, load, choose, start, log;

beforeEach(async () => void ({ core, session, shell, install, load, choose, start, log } = await createPluginWorld()));

test.each([
  ["readActiveSession", [], "insertText storage"],
  ["insertText", ["ls"], "readActiveSession storage"],
  ["storage.get", ["a"], "readActiveSession insertText"],
  ["storage.set", ["a", "1"], "readActiveSession insertText"],
  ["storage.remove", ["a"], "readActiveSession insertText"],
  ["storage.keys", [], "readActiveSession insertText"],
])("%s without its permission is refused and logged, and is not an error", async (method, args, permissions) => {
  expect(await call(await start({ permissions }), method, ...args)).toEqual({ id: 7, refused: "noPermission" });
  expect(log()).toEqual([{ kind: "refusal", code: "noPermission", method }]);
  expect([shell.input, core.plugins.installed.storageOf("test.probe").bytes]).toEqual(["", 0]);
  expect(core.store.plugins.all()).toMatchObject([{ errorCount: 0 }]);
});

test("a message cannot claim another plugin's identity", async () => {
  await load({ name: "Trusted", ...ALL });
  const worker = await start();
  const { run } = await choose("test.trusted");
  worker.send({ type: "call", id: 1, method: "insertText", args: ["ls"], run, plugin: "test.trusted" });
  await settle();
  expect([worker.replies, shell.input, log("test.trusted")]).toEqual([[{ id: 1, refused: "noPermission" }], "", []]);
});

test("insertText types plain text, and nothing else", async () => {
  const worker = await start(ALL);
  for (const text of ["ls\n", "ls\r", "\x03", "\x1b[201~", "a\tb", "\x7f", "\x9b", "a\u2028", "\u202esl"]) {
    expect(await call(worker, "insertText", text)).toMatchObject({ refused: "notPlain" });
  }
  for (const args of [[], [13], [["\n"]], ["a", "\n"], ["x".repeat(4001)]]) {
    expect(await call(worker, "insertText", ...args)).toMatchObject({ refused: "badArguments" });
  }
  // With Ctrl latched, a typed "m" would be Enter.
  session.terminal.latches.step("ctrl");
  await call(worker, "insertText", "m");
  await call(worker, "insertText", "v é 日本 🐚");
  expect(shell.input).toBe("mv é 日本 🐚");
});

test("no control character or line separator is plain", () => {
  const every = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  expect(every.filter((character) => /[\p{Cc}\p{Zl}\p{Zp}]/u.test(character) && isPlainLine(character))).toEqual([]);
});

test("a plugin that is only loading reaches no session", async () => {
  const worker = await install(ALL);
  expect(await call(worker, "readActiveSession")).toMatchObject({ refused: "noCommand" });
  expect(await call(worker, "insertText", "ls")).toMatchObject({ refused: "noCommand" });
});

test.each([
  ["another tab is in front", () => core.workspace.show(core.sessions.open(session.host))],
  ["its files are in front", () => core.workspace.show(session, "files")],
  ["its shell has exited", () => shell.exit(0)],
])("a command cannot type once %s, and is not blamed for failing then", async (_, change) => {
  const worker = await start(ALL);
  change();
  await settle();
  expect(await call(worker, "insertText", "ls")).toMatchObject({ refused: "noSession" });
  worker.send({ type: "failed", code: "threw", detail: "insertText was refused" });

  expect(await worker.outcome).toEqual({ type: "stopped" });
  expect([shell.input, core.store.plugins.all()[0].errorCount]).toEqual(["", 0]);
});

test("no call reaches a session while the app is locked, nor does a reply that was on its way", async () => {
  session.terminal.attach({ post() {}, setKeyboard() {} });
  const worker = await start(ALL);
  await call(worker, "readActiveSession");
  core.lock.state.setState({ phase: "locked" });
  session.terminal.receive({ type: "screen", text: "secret" });

  expect(await call(worker, "insertText", "ls")).toBeUndefined();
  expect([worker.stopped, shell.input, log()]).toEqual([true, "", []]);
  expect(await core.plugins.runCommand("test.probe", "Go", session)).toEqual({ type: "stopped" });
});

test("storage is separate for each plugin, takes any key, and has a quota", async () => {
  await load({ name: "Other", ...ALL });
  const mine = await start(ALL);
  const other = await choose("test.other");
  await call(other, "storage.set", "secret", "1");
  await call(mine, "storage.set", "__proto__", "2");

  for (const key of ["secret", "../test.other/storage", "constructor"]) {
    expect(await call(mine, "storage.get", key)).toEqual({ id: 7 });
  }
  expect(await call(mine, "storage.set", "big", "x".repeat(STORAGE_BYTES))).toMatchObject({ refused: "quota" });
  expect(await call(mine, "storage.keys")).toMatchObject({ value: ["__proto__"] });
  await call(mine, "storage.remove", "secret");
  expect(await call(other, "storage.get", "secret")).toMatchObject({ value: "1" });
});

test("storage that a newer Whelk wrote is not written over", async () => {
  const worker = await start(ALL);
  const newer = JSON.stringify({ version: 2, data: {} });
  core.services.keyValue.set("plugin/test.probe/storage", newer);
  expect(await call(worker, "storage.set", "a", "1")).toMatchObject({ refused: "notSaved" });
  expect(core.services.keyValue.get("plugin/test.probe/storage")).toBe(newer);
});
