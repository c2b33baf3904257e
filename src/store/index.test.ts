import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { openStore } from ".";
import { MemoryKeyValue } from "../../test/fakes/services";

let disk;
beforeEach(() => {
  disk = new MemoryKeyValue();
});

const known = (host) => ({
  id: randomUUID(),
  host,
  port: 22,
  algo: "a",
  fingerprintSha256: "f",
  addedAt: "2027-01-01T00:00:00Z",
});
const tunnel = () => ({ id: randomUUID(), hostId: randomUUID(), type: "dynamic", bindPort: 1080, autoStart: false });
const stored = (key) => JSON.parse(disk.get(key));

test("records and settings survive a restart", () => {
  const record = known("a.test");
  const first = openStore(disk);
  first.knownHosts.putAll([record, known("b.test")]);
  first.knownHosts.removeWhere(({ host }) => host === "b.test");
  first.settings.set("theme", "dark");

  const second = openStore(disk);
  expect(second.knownHosts.all()).toEqual([record]);
  expect(second.settings.get()).toMatchObject({ theme: "dark", scrollbackLines: 5000, crashReporting: false });
  expect(stored("knownHosts")).toEqual({ version: 1, data: [record] });
});

test("an invalid record is refused, and nothing changes", () => {
  const store = openStore(disk);
  expect(() => store.knownHosts.putAll([known("a.test"), known("not a host")])).toThrow();
  expect(store.knownHosts.all()).toEqual([]);
  expect(disk.get("knownHosts")).toBeUndefined();
});

describe("what cannot be read", () => {
  test("a record is kept and counted, and hides no other", () => {
    const [good, added] = [known("a.test"), known("b.test")];
    const bad = [{ ...known("c.test"), port: "x" }, null, { ...good, host: "same-id.test" }];
    disk.set("knownHosts", JSON.stringify({ version: 1, data: [good, ...bad] }));

    const store = openStore(disk);
    expect(store.knownHosts.all()).toEqual([good]);
    expect(store.countUnreadable()).toBe(3);
    store.knownHosts.put(added);
    expect(stored("knownHosts").data).toEqual([good, added, ...bad]);
  });

  test.each(['{"version":1,"data":[{"id"', '{"version":1,"data":7}', "[]"])("the whole key %s is kept", (text) => {
    disk.set("knownHosts", text);
    openStore(disk).knownHosts.put(known("a.test"));
    openStore(disk).knownHosts.put(known("b.test"));

    expect(stored("knownHosts").damaged).toEqual([text]);
    expect(openStore(disk).knownHosts.all()).toHaveLength(2);
    expect(openStore(disk).countUnreadable()).toBe(1);
  });

  test("a newer format is never written over", () => {
    const text = JSON.stringify({ version: 2, data: { other: "shape" } });
    disk.set("knownHosts", text);
    expect(() => openStore(disk).knownHosts.put(known("a.test"))).toThrow("newerFormat");
    expect(disk.get("knownHosts")).toBe(text);
  });

  test("a setting gives way to its default, and is kept", () => {
    disk.set("settings", JSON.stringify({ version: 1, data: { theme: "sepia", language: "de" } }));
    const store = openStore(disk);
    store.settings.set("keepAwake", true);

    expect(store.settings.get()).toMatchObject({ theme: "system", language: "de" });
    expect(store.countUnreadable()).toBe(1);
    expect(stored("settings").data).toEqual({ theme: "sepia", language: "de", keepAwake: true });
  });
});

describe("a transaction", () => {
  const change = (store) =>
    store.transaction(() => {
      store.knownHosts.put(known("b.test"));
      store.settings.set("fontSize", 20);
      store.tunnels.put(tunnel());
    });
  const counts = (store) => [
    store.knownHosts.all().length,
    store.tunnels.all().length,
    store.settings.get().fontSize === 20,
  ];

  test("is undone when a write fails", () => {
    const store = openStore(disk);
    store.knownHosts.put(known("a.test"));
    const { set } = disk;
    disk.set = (key, value) => {
      if (key === "tunnels") throw new Error("disk full");
      set(key, value);
    };

    expect(() => change(store)).toThrow("localDiskFull");
    expect(counts(store)).toEqual([1, 0, false]);
    expect(counts(openStore(disk))).toEqual([1, 0, false]);
  });

  test("is whole or absent wherever the app is killed", () => {
    const store = openStore(disk);
    store.knownHosts.put(known("a.test"));
    const moments = [];
    const { set } = disk;
    disk.set = (key, value) => {
      set(key, value);
      moments.push(new Map(disk.entries));
    };
    change(store);

    expect(moments.length).toBeGreaterThan(2);
    for (const entries of moments)
      expect(counts(openStore(Object.assign(new MemoryKeyValue(), { entries })))).toEqual([1, 0, false]);
    expect(counts(openStore(disk))).toEqual([2, 1, true]);
  });

  test("stays whole, and leaves no journal, when the app is killed while clearing it", () => {
    const store = openStore(disk);
    const moments = [];
    const { remove } = disk;
    disk.remove = (key) => {
      remove(key);
      moments.push(new Map(disk.entries));
    };
    change(store);

    expect(moments).toHaveLength(3);
    for (const entries of moments) {
      expect(counts(openStore(Object.assign(new MemoryKeyValue(), { entries })))).toEqual([1, 1, true]);
      expect([...entries.keys()]).toEqual(["knownHosts", "settings", "tunnels"]);
    }
  });
});

const folder = (fields = {}) => ({
  id: randomUUID(),
  hostId: randomUUID(),
  origin: "",
  asRoot: false,
  temporary: "/a.new",
  backup: "/a.old",
  ...fields,
});

test("a write keeps the fields that this version does not know, and drops those that were removed", () => {
  const atRisk = { target: "/b", how: "movedAside" as const };
  const records = [
    folder({ later: 1 }),
    folder({ later: 2, atRisk: { ...atRisk, later: 3 } }),
    folder({ later: 4, atRisk }),
  ];
  disk.set("stagingFolders", JSON.stringify({ version: 2, data: records }));
  const { stagingFolders } = openStore(disk);
  stagingFolders.update(records[1].id, { atRisk: { ...atRisk, how: "overwritten" } });
  stagingFolders.update(records[1].id, { asRoot: true });
  stagingFolders.update(records[2].id, { atRisk: undefined });

  expect(JSON.stringify(stagingFolders.all())).not.toContain("later");
  expect(stored("stagingFolders").data).toEqual([
    records[0],
    { ...records[1], asRoot: true, atRisk: { target: "/b", how: "overwritten", later: 3 } },
    { ...records[2], atRisk: undefined },
  ]);
});

describe("migrations", () => {
  const steps = [
    { name: "knownHosts", toVersion: 2, upgrade: (old) => ({ ...old, host: old.host.concat(".test") }) },
    { name: "looseSecrets", toVersion: 2, upgrade: (old) => old.split(",") },
    { name: "knownHosts", toVersion: 3, upgrade: (old) => ({ ...old, port: old.port + 1 }) },
  ];

  test.each([
    [1, "a.test", 23],
    [2, "a", 23],
    [3, "a", 22],
  ])("version %i takes each later step once", (version, host, port) => {
    disk.set("knownHosts", JSON.stringify({ version, data: [known("a"), null] }));
    openStore(disk, steps).knownHosts.put(known("b"));

    expect(stored("knownHosts")).toMatchObject({ version: 3, data: [{}, {}, null] });
    expect(openStore(disk, steps).knownHosts.all()).toMatchObject([
      { host, port },
      { host: "b", port: 22 },
    ]);
  });

  test("each key has a version of its own", () => {
    disk.set("looseSecrets", JSON.stringify({ version: 1, data: "a,b" }));
    const store = openStore(disk, steps);
    store.looseSecrets.set([...store.looseSecrets.get(), "c"]);
    store.tunnels.put(tunnel());

    expect(stored("looseSecrets")).toEqual({ version: 2, data: ["a", "b", "c"] });
    expect(stored("tunnels").version).toBe(1);
  });
});

describe("a key for each record", () => {
  function charactersWritten(count) {
    const keyValue = new MemoryKeyValue();
    const set = vi.spyOn(keyValue, "set");
    const { stagingFolders } = openStore(keyValue);
    stagingFolders.putAll(Array.from({ length: count }, () => folder()));
    for (const { id } of stagingFolders.all()) stagingFolders.update(id, { asRoot: true });
    expect(openStore(keyValue).stagingFolders.all()).toEqual(stagingFolders.all());
    for (const { id } of stagingFolders.all()) stagingFolders.remove(id);
    expect(keyValue.keys()).toEqual([]);
    return set.mock.calls.reduce((sum, [, text]) => sum + text.length, 0);
  }

  test("ten times the records write ten times the text", () => {
    expect(charactersWritten(2000)).toBe(10 * charactersWritten(200));
  });

  test("a damaged key hides no other record", () => {
    const [damaged, whole] = [folder(), folder()];
    openStore(disk).stagingFolders.putAll([damaged, whole]);
    disk.set(`stagingFolders/${damaged.id}`, "{ cut off");

    expect(openStore(disk).stagingFolders.all()).toEqual([whole]);
    expect(openStore(disk).countUnreadable()).toBe(1);
  });
});

test("values with a key for each id can be listed and removed", () => {
  const { pluginSource, pluginStorage } = openStore(disk);
  for (const id of ["a.b", "c.d"]) pluginSource.of(id).set(id);
  pluginStorage.of("e.f").set([]);
  pluginSource.of("a.b").remove();
  expect(pluginSource.ids()).toEqual(["c.d"]);
});

test("nothing that is still in memory is stored again after an erase", () => {
  const store = openStore(disk);
  store.knownHosts.put(known("a.test"));
  store.erase();
  expect(() => store.knownHosts.put(known("b.test"))).toThrow();
  expect(disk.keys()).toEqual([]);
});
