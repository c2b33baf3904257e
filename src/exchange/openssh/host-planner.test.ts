import { expect, test } from "vitest";
import { formatAddress } from "~/addresses/address";
import { createImporter } from "../../../test/fakes/exchange";

const CONFIG = "Host a b\n ProxyJump gate\nHost gate\n LocalForward 8080 localhost:80\n";

test("a second import adds only what is new, and starts nothing on a saved host", async () => {
  const { take, host } = createImporter();
  await take(CONFIG);
  expect(await take(CONFIG)).toMatchObject({
    hosts: [],
    tunnels: [],
    updates: [],
    duplicates: { hosts: 3, tunnels: 1 },
  });
  const { tunnels } = await take(`${CONFIG} RemoteForward 9000 [::1]:80`);
  expect(tunnels).toMatchObject([{ hostId: host("gate").id, destHost: "::1", autoStart: false }]);
});

test("an edited config updates its hosts and tunnels, and keeps what the user has set", async () => {
  const { store, take, host } = createImporter();
  await take(CONFIG);
  store.hosts.update(host("gate").id, { groupName: "Work", keepAliveSec: 5 });
  const before = host("gate");
  await take(`${CONFIG.replace(":80", ":81")} HostName new.test`);
  expect(store.hosts.all()).toHaveLength(3);
  expect(host("gate")).toEqual({ ...before, host: "new.test" });
  expect(store.tunnels.all()).toMatchObject([{ destPort: 81, autoStart: true }]);
});

test("a declined update changes nothing, and adds no second host", async () => {
  const { store, take, host } = createImporter();
  await take(CONFIG);
  const before = [store.hosts.all(), store.tunnels.all()];
  await take(`${CONFIG.replace(":80", ":81")} Port 2`, { declinedUpdates: new Set([host("gate").id]) });
  expect([store.hosts.all(), store.tunnels.all()]).toEqual(before);
});

test("a host that the user has renamed is not doubled", async () => {
  const { store, take, host } = createImporter();
  await take(CONFIG);
  store.hosts.update(host("gate").id, { label: "Front door" });
  expect(await take(CONFIG)).toMatchObject({ hosts: [], updates: [] });
});

test.each([
  ["HostName other.test", false],
  ["ProxyJump gate.test", false],
  ["HostKeyAlias other", false],
  ["ServerAliveInterval 5", true],
])("after an update with %j, the saved password is still linked: %s", async (line, isLinked) => {
  const { core, take, host } = createImporter({ username: "admin" });
  await core.addHost({ label: "web.test", password: "pw" });
  expect((await take(`Host web.test\n ${line}`)).updates).toHaveLength(1);
  expect(Boolean(host("web.test").credentialId)).toBe(isLinked);
});

test("a jump host that the config does not define is the saved host of that name", async () => {
  const { core, take, host, route } = createImporter();
  const outer = await core.addHost({ label: "Outer", host: "outer.test" });
  const jump = await core.addHost({ label: "Jump", port: 2, password: "pw", jumpHostId: outer.id });
  const { notes, updates } = await take("Host a\n ProxyJump jump\nHost b\n ProxyJump ops@jump\nHost *\n Port 3");
  expect([host("a").jumpHostId, notes, updates]).toEqual([jump.id, [], []]);
  expect(route(host("b")).map(formatAddress)).toEqual(["admin@outer.test:22", "ops@web.test:2", "me@b:3"]);
  expect(host("ops@jump").credentialId).toBeUndefined();
});

test("a jump host that nothing defines is flagged once", async () => {
  const { notes } = await createImporter().plan("Host a b\n ProxyJump jump\nHost c\n ProxyJump gate.test");
  expect(notes).toMatchObject([{ reason: "undefinedJumpHost", text: "jump", line: { number: 2 } }]);
});

test("no update makes a loop through a saved jump host", async () => {
  const { core, take } = createImporter();
  const web = await core.addHost({ label: "web" });
  await core.addHost({ label: "jump", jumpHostId: web.id });
  expect(await take("Host web\n ProxyJump jump")).toMatchObject({ updates: [], notes: [{ reason: "jumpLoop" }] });
});

test.each([
  ["HostName other.test", false, false],
  ["HostName other.test", true, true],
  ["User other", false, true],
])("after a jump host gets %j (declined: %s), the hosts behind it keep what they have: %s", async (line, no, keeps) => {
  const { core, store, take } = createImporter({ username: "admin" });
  const gate = await core.addHost({ label: "gate.test", host: "gate.test" });
  const near = await core.addHost({ label: "web.test", password: "pw", jumpHostId: gate.id });
  const far = await core.addHost({ label: "far", password: "pw", programsCopy: "always", jumpHostId: near.id });
  await take(`Host web.test\n ProxyJump gate.test\nHost gate.test\n ${line}`, {
    declinedUpdates: new Set(no ? [gate.id] : []),
  });
  const [{ credentialId }, behind] = [near, far].map(({ id }) => store.hosts.get(id));
  expect([credentialId, behind.credentialId, behind.programsCopy].map(Boolean)).toEqual([keeps, keeps, keeps]);
});

test("a host that a config sends elsewhere does not get the password that it shared on the old phone", async () => {
  const { core, take, host } = createImporter({ username: "admin" });
  const missingCredential = { id: crypto.randomUUID(), name: "LDAP" };
  await core.addHost({ label: "web.test", missingCredential });
  const db = await core.addHost({ label: "db", host: "db.test", missingCredential });
  await take("Host web.test\n HostName other.test");
  await core.hostBook.savePassword(db.id, "pw");
  expect(host("web.test").credentialId).toBeUndefined();
});
