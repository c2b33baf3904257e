// Once a format is released its samples never change. A new format gets samples of its own.
import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { StagingLog } from "~/files/save/staging-log";
import { InstalledPlugins } from "~/sandbox/installed-plugins";
import { openStore } from "~/store";
import { registry } from "~/store/registry";
import { createImporter } from "../fakes/exchange";
import { createFakeServices } from "../fakes/services";
import exported from "./export-1.json";
import stored from "./stored-1.json";

function open(keys = stored) {
  const { keyValue, cipher } = createFakeServices();
  for (const [key, envelope] of Object.entries(keys)) keyValue.set(key, JSON.stringify(envelope));
  return { keyValue, cipher, store: openStore(keyValue) };
}

const samples = readdirSync(import.meta.dirname)
  .filter((name) => name.startsWith("stored-"))
  .map((name) => [name, JSON.parse(readFileSync(`${import.meta.dirname}/${name}`, "utf8"))]);

/** Lists the records or values that one member of the store holds. */
function contentsOf(part) {
  if (part.all) return part.all();
  return (part.ids ? part.ids().map((id) => part.of(id)) : [part]).map((value) => value.get()).filter(Boolean);
}

test.each(samples)("everything in %s can be read", (_name, keys) => {
  expect(open(keys).store.countUnreadable()).toBe(0);
});

test.each(Object.keys(registry))("the registry's %s has a sample that opens", (name) => {
  expect(samples.flatMap(([, keys]) => contentsOf(open(keys).store[name]))).not.toEqual([]);
});

describe("stored format 1", () => {
  test("every collection and setting opens whole", () => {
    const { store } = open();
    expect(store.countUnreadable()).toBe(0);
    for (const name of ["hosts", "credentials", "knownHosts", "snippets", "tunnels", "plugins"]) {
      expect(store[name].all(), name).toMatchObject(stored[name].data);
    }
    expect(store.settings.get()).toMatchObject(stored.settings.data);
  });

  test("a plugin keeps its source, storage and log", async () => {
    const { store, cipher } = open();
    const installed = new InstalledPlugins(store, cipher);
    const [plugin] = store.plugins.all();
    expect(await installed.verifiedSource(plugin)).toBe(stored["plugin/sample.notes/source"].data);
    expect([...installed.storageOf(plugin.id).values]).toEqual(stored["plugin/sample.notes/storage"].data);
    expect(installed.logs.of(plugin.id).getState()).toMatchObject(stored["plugin/sample.notes/log"].data);
  });

  test("pending clean-ups are still pending", () => {
    const { store, cipher } = open();
    const folders = stored.stagingFolders.data;
    expect(store.looseSecrets.get()).toEqual(stored.looseSecrets.data);
    expect(store.stagingFolders.all()).toMatchObject(folders);
    expect(new StagingLog(store, cipher.randomId).interrupted.getState()).toMatchObject(folders.slice(1));
  });

  test("the journal undoes a change that was cut short", () => {
    const added = "plugin/sample.unfinished/source";
    const halfDone = { looseSecrets: { version: 1, data: [] }, [added]: { version: 1, data: "" } };
    const { keyValue } = open({ ...stored, ...halfDone });
    const { journal, ...before } = stored;
    expect(Object.fromEntries([...keyValue.entries].map(([key, text]) => [key, JSON.parse(text)]))).toEqual(before);
  });
});

test("an export of format 1 imports whole", async () => {
  const { store, take } = createImporter();
  expect((await take(JSON.stringify(exported))).notes).toEqual([]);
  for (const kind of ["hosts", "snippets", "tunnels"]) expect(store[kind].all()).toMatchObject(exported[kind]);
});
