import { beforeEach, expect, test } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { refuseWrites } from "../../test/fakes/full-disk";
import { installPlugin, pluginText } from "../../test/fakes/plugins";
import { STORAGE_BYTES } from "./limits";

const ID = "test.probe";
const UPDATE = pluginText("// new", { version: "2.0.0", permissions: "insertText" });
let core, installed, keyValue;

beforeEach(async () => {
  core = createTestCore();
  ({ installed } = core.plugins);
  ({ keyValue } = core.services);
  await installPlugin(core, pluginText("// old", { permissions: "storage" }));
  installed.storageOf(ID).set("note", '"kept"');
  installed.countError(ID, { code: "hung" });
});

const record = () => core.store.plugins.get(ID);

test("the record, source, storage and log outlive a restart", async () => {
  const { plugins, store } = createTestCore({ keyValue });
  expect(store.plugins.get(ID)).toEqual(record());
  expect(await plugins.installed.verifiedSource(record())).toContain("// old");
  expect(plugins.installed.storageOf(ID).values.get("note")).toBe('"kept"');
  expect(plugins.installed.logs.of(ID).getState()).toMatchObject([{ event: { code: "hung" } }]);
});

test("an update replaces the source and permissions, inherits the storage, and forgives the errors", async () => {
  installed.countError(ID, { code: "hung" });
  installed.countError(ID, { code: "hung" });
  await installPlugin(core, UPDATE);

  expect(core.store.plugins.all()).toMatchObject([{ permissions: ["insertText"], enabled: true, errorCount: 0 }]);
  expect(await installed.verifiedSource(record())).toBe(UPDATE);
  expect(installed.storageOf(ID).values.get("note")).toBe('"kept"');
});

test("an update leaves off a plugin that the user turned off", async () => {
  installed.setEnabled(ID, false);
  expect(await installPlugin(core, UPDATE)).toMatchObject({ version: "2.0.0", enabled: false });
});

test("uninstalling leaves nothing of it", () => {
  const log = installed.logs.of(ID);
  installed.uninstall(ID);
  expect(JSON.stringify([...keyValue.entries])).not.toContain("probe");
  expect(log.getState()).toEqual([]);
});

test.each([
  ["an update", () => installPlugin(core, UPDATE)],
  ["uninstalling", async () => installed.uninstall(ID)],
  ["an error", async () => installed.countError(ID, { code: "flood" })],
])("when the record cannot be written, %s changes nothing", async (_, change) => {
  const snapshot = () => [new Map(keyValue.entries), record(), installed.logs.of(ID).getState()];
  const before = snapshot();
  refuseWrites(keyValue, "plugins");

  await expect(change()).rejects.toThrow("localDiskFull");
  expect(snapshot()).toEqual(before);
});

test("the quota counts the bytes of keys and values, and a replaced value only once", () => {
  const storage = installed.storageOf(ID);
  const full = "é".repeat((STORAGE_BYTES - "note".length) / 2);
  expect([storage.set("note", full), storage.set("note", `${full}x`), storage.set("x", "")]).toEqual([
    true,
    false,
    false,
  ]);
  expect(installed.storageOf(ID).values).toEqual(new Map([["note", full]]));
});

test("the log counts repeats and keeps the newest 50 entries", () => {
  for (let line = 1; line <= 60; line++) {
    installed.logs.add(ID, { kind: "error", code: "threw", line });
    installed.logs.add(ID, { kind: "refusal", code: "quota", method: "storage.set" });
  }
  const entries = installed.logs.of(ID).getState();
  expect(entries).toHaveLength(50);
  expect(entries.slice(0, 2)).toMatchObject([{ times: 60 }, { times: 1, event: { line: 60 } }]);
});
