import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { addRules } from "~/keychain/host-key-rules";
import { listKnownHosts } from "~/keychain/known-host-list";
import { assignRoutes, forgetKey } from "~/keychain/known-hosts";
import { createTestCore } from "../../../test/fakes/core";
import { refuseWrites } from "../../../test/fakes/full-disk";
import { preferredHostKeyTypes, trustHostKey } from "./host-trust";

let core, store, berlin, paris, direct;

async function addDestination(label, jumpName?) {
  const jumpHosts = jumpName ? [await core.addHost({ label: jumpName, host: jumpName })] : [];
  return { jumpHosts, host: await core.addHost({ label, host: "10.0.0.5", jumpHostId: jumpHosts[0]?.id }) };
}

beforeEach(async () => {
  core = createTestCore();
  ({ store } = core);
  berlin = await addDestination("Berlin", "Berlin.test");
  paris = await addDestination("Paris", "paris.test");
  direct = await addDestination("Direct");
});

/** Offers a key, agrees to whatever is asked, and says what that was. */
async function offer(destination, fingerprint) {
  let outcome = "trusted";
  const ask = vi.fn().mockImplementation((_kind, { known, knownElsewhere }) => {
    outcome = known ? `changed from ${known.fingerprintSha256}` : knownElsewhere ? "new on this route" : "new";
  });
  await trustHostKey({ store, newId: randomUUID }, destination, { algo: "ssh-rsa", fingerprint }, ask);
  return outcome;
}

const listed = () =>
  listKnownHosts(store.knownHosts.all(), store.hostKeyRules.all(), store.hosts.all()).map((key) => [
    key.fingerprintSha256,
    key.routes,
    key.labels,
  ]);

test("servers with one address behind different jump hosts each keep their key", async () => {
  expect(await offer(berlin, "B")).toBe("new");
  expect(await offer(paris, "P")).toBe("new on this route");
  expect(await offer(direct, "D")).toBe("new on this route");
  expect([await offer(berlin, "B"), await offer(paris, "P"), await offer(direct, "D")]).toEqual(
    Array(3).fill("trusted"),
  );
  expect(listed()).toEqual([
    ["B", [["berlin.test:22"]], "Berlin"],
    ["P", [["paris.test:22"]], "Paris"],
    ["D", [[]], "Direct"],
  ]);
});

test("the key of another route counts as changed on a route that has its own", async () => {
  await offer(berlin, "B");
  await offer(paris, "P");
  expect(await offer(paris, "B")).toBe("changed from P");
  expect(listed()).toEqual([["B", [["berlin.test:22"], ["paris.test:22"]], "Berlin, Paris"]]);
});

test("a known server is not asked about on a new route, and a later change there warns", async () => {
  await offer(berlin, "B");
  expect(preferredHostKeyTypes(store, paris)).toEqual(["ssh-rsa"]);
  expect(await offer(paris, "B")).toBe("trusted");
  expect(await offer(paris, "X")).toBe("changed from B");
  expect(await offer(berlin, "B")).toBe("trusted");
});

describe("a key that was stored without routes", () => {
  const connected = ({ host }) => store.hosts.update(host.id, { lastConnectedAt: host.createdAt });
  beforeEach(() => {
    const addedAt = "2027-01-01T00:00:00Z";
    store.knownHosts.put({
      id: randomUUID(),
      host: "10.0.0.5",
      port: 22,
      algo: "ssh-rsa",
      fingerprintSha256: "B",
      addedAt,
    });
  });

  test("keeps working and warning on each route that had used it, and raises no alarm on another", async () => {
    [berlin, paris].forEach(connected);
    ({ store } = createTestCore({ keyValue: core.services.keyValue }));
    expect(await offer(direct, "D")).toBe("new on this route");
    expect(await offer(paris, "P")).toBe("changed from B");
    expect([await offer(berlin, "B"), await offer(paris, "P")]).toEqual(["trusted", "trusted"]);
  });

  test("warns on every route when no saved host is known to have used it", async () => {
    assignRoutes(store);
    expect(await offer(paris, "P")).toBe("changed from B");
    expect(store.knownHosts.all()).toHaveLength(1);
  });

  test("works on a full device", async () => {
    connected(berlin);
    refuseWrites(core.services.keyValue, "knownHosts");
    assignRoutes(store);
    expect(await offer(berlin, "B")).toBe("trusted");
  });
});

describe("imported keys", () => {
  const importKeys = (hosts, fingerprints, kind = "key") =>
    addRules(
      store,
      [...fingerprints].map((fingerprintSha256) => ({ kind, hosts, algo: "ssh-rsa", fingerprintSha256 })),
      randomUUID,
    );

  test("are all trusted, and any other key counts as changed", async () => {
    importKeys("db,10.0.0.5", "AB");
    expect(preferredHostKeyTypes(store, direct)).toEqual(["ssh-rsa"]);
    expect([await offer(direct, "B"), await offer(direct, "A")]).toEqual(["trusted", "trusted"]);
    expect(await offer(direct, "X")).toBe("changed from B");
    expect(await offer(paris, "A")).toBe("new on this route");
  });

  test("warn at the first connection, and raise no alarm on a second route", async () => {
    importKeys("10.0.0.*", "A");
    expect(await offer(direct, "X")).toBe("changed from A");
    expect(await offer(paris, "P")).toBe("new on this route");
  });

  test("never override a trusted key", async () => {
    await offer(direct, "D");
    importKeys("10.0.0.5", "A");
    expect([await offer(direct, "D"), await offer(direct, "A")]).toEqual(["trusted", "changed from D"]);
  });

  test.each([
    ["accepted", () => offer(direct, "D"), "changed from D"],
    ["accepted on another route", () => offer(berlin, "D"), "new on this route"],
    ["imported", () => importKeys("10.0.0.5", "D"), "changed from D"],
  ])("add no rival to a key that was %s earlier, even by listing both", async (_, trust, outcome) => {
    onTestFinished(() => void vi.useRealTimers());
    await trust();
    vi.setSystemTime(Date.now() + 1000);
    importKeys("10.0.0.5", "DA");
    expect(await offer(direct, "A")).toBe(outcome);
  });

  test("keep to the routes on which they were first seen", async () => {
    importKeys("10.0.0.5", "BP");
    expect([await offer(berlin, "B"), await offer(paris, "P")]).toEqual(["trusted", "trusted"]);
    expect(await offer(paris, "B")).toBe("changed from P");
  });

  test("with no port vouch for another port, and raise no alarm there", async () => {
    importKeys("10.0.0.5", "A");
    const atPort = (port) => ({ ...direct, host: { ...direct.host, port } });
    expect([await offer(atPort(23), "A"), await offer(atPort(24), "X")]).toEqual(["trusted", "new"]);
  });

  test("do not count for a name that they exclude", async () => {
    importKeys("*,!10.0.0.?", "A");
    expect(await offer(direct, "A")).toBe("new");
  });

  test("are found by a host's alias, which keeps servers at one address apart", async () => {
    importKeys("one", "A");
    const as = (hostKeyAlias) => ({ ...direct, host: { ...direct.host, hostKeyAlias } });
    expect([await offer(as("One"), "A"), await offer(as("two"), "B")]).toEqual(["trusted", "new"]);
    expect(await offer(as("one"), "B")).toBe("changed from A");
  });

  test("are listed once, and forgotten with their host", async () => {
    importKeys("10.0.0.5", "A");
    await offer(direct, "A");
    expect(listed()).toEqual([["A", [[]], "Direct"]]);
    forgetKey(store, store.knownHosts.all()[0].id);
    expect(await offer(direct, "A")).toBe("new");
  });

  test("that are revoked are refused, even once trusted", async () => {
    await offer(direct, "D");
    importKeys("*", "D", "revoked");
    await expect(offer(direct, "D")).rejects.toThrow("hostKeyRevoked");
  });
});
