import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { assignRoutes, listKnownHosts } from "~/keychain/known-hosts";
import { createTestCore } from "../../../test/fakes/core";
import { refuseWrites } from "../../../test/fakes/full-disk";
import { preferredHostKeyType, trustHostKey } from "./host-trust";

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
  listKnownHosts(store.knownHosts.all(), store.hosts.all()).map((key) => [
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
  expect(preferredHostKeyType(store, paris)).toBe("ssh-rsa");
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
