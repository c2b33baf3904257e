import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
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
      store.tunnels.put(tunnel());
    });
  const counts = (store) => [store.knownHosts.all().length, store.tunnels.all().length];

  test("is undone when a write fails", () => {
    const store = openStore(disk);
    store.knownHosts.put(known("a.test"));
    const { set } = disk;
    disk.set = (key, value) => {
      if (key === "tunnels") throw new Error("disk full");
      set(key, value);
    };

    expect(() => change(store)).toThrow("localDiskFull");
    expect(counts(store)).toEqual([1, 0]);
    expect(counts(openStore(disk))).toEqual([1, 0]);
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
      expect(counts(openStore(Object.assign(new MemoryKeyValue(), { entries })))).toEqual([1, 0]);
    expect(counts(openStore(disk))).toEqual([2, 1]);
  });
});
