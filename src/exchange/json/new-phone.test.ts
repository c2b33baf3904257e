import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { isProduction, updateGroup } from "~/hosts/groups";
import { addRules } from "~/keychain/host-key-rules";
import { createTestCore } from "../../../test/fakes/core";
import { createImporter } from "../../../test/fakes/exchange";
import { refuseWrites } from "../../../test/fakes/full-disk";
import sample from "../../../test/formats/export-new-phone.json";
import { addServerHost } from "../../../test/harness/core-host";
import { writeExport } from "./write";

const file = (changes = {}) => JSON.stringify({ ...sample, ...changes });
const exportOf = ({ store }) => writeExport(store, sample.appVersion, { forNewPhone: true });
const [known] = sample.knownHosts;

test("a new phone gets no secret, and asks once for each credential and about no host key", async () => {
  const old = createTestCore();
  const { transport } = old.services;
  const password = await old.keychain.addPassword("LDAP", "marker-password");
  const key = await old.keychain.generateKey("Old phone", { algo: "ed25519" });
  const { core, take } = createImporter({ core: createTestCore({ transport }) });
  const newKey = await core.keychain.generateKey("New phone", { algo: "ed25519" });
  for (const [at, { id, type }] of [password, password, password, key, key].entries()) {
    const signIn = [type === "password" ? { password: "marker-password" } : { publicKey: newKey.publicKey }];
    const { hostKey } = transport.addServer(`h${at}:22`, { signIn }).script;
    const fields = { credentialId: id, authMethod: type === "password" ? "password" : "key" } as const;
    await addServerHost(old, { host: `h${at}`, port: 22, username: "me", hostKey }, fields);
  }
  // The first host of each credential is behind a jump host that shares it.
  const ids = old.store.hosts.all().map(({ id }) => id);
  for (const at of [0, 3]) old.store.hosts.update(ids[at], { jumpHostId: ids[at + 1] });
  const text = exportOf(old);
  const { privateKey } = await old.keychain.readSecret(key);
  for (const hidden of ["marker", "secret", key.id, JSON.stringify(privateKey)]) expect(text).not.toContain(hidden);

  await take(text);
  expect(core.store.hosts.all().filter((host) => host.credentialId)).toEqual([]);
  const prompts = core.answerPrompts({
    password: () => ({ password: "marker-password", save: true }),
    key: () => ({ credentialId: newKey.id, save: true }),
  });
  for (const host of core.store.hosts.all()) {
    await core.connections.of(host).lease({ purpose: "job" }).whenOpen();
    await vi.waitUntil(() => core.store.hosts.get(host.id).credentialId, { timeout: 20_000 });
  }
  core.connections.closeAll();
  expect(prompts.map(({ kind }) => kind)).toEqual(["password", "key"]);
  expect(core.store.credentials.all().map(({ name }) => name)).toEqual(["New phone", "LDAP"]);
});

test("the sample imports whole, and is written again as it was", async () => {
  const phone = createImporter();
  expect((await phone.take(file())).notes).toEqual([]);
  const withoutIds = (records) => records.map(({ id, addedAt, ...fields }) => fields);
  expect(JSON.parse(exportOf(phone))).toMatchObject({
    ...sample,
    exportedAt: expect.any(String),
    knownHosts: withoutIds(sample.knownHosts),
    hostKeyRules: withoutIds(sample.hostKeyRules),
  });
  expect(writeExport(phone.store, "")).not.toMatch(/knownHosts|hostKeyRules|settings|Credential/);
});

test.each([
  [
    "a key on another route",
    (store) => store.knownHosts.put({ ...known, fingerprintSha256: "mine", routes: [["gate:22"]] }),
  ],
  [
    "an imported key",
    (store) => addRules(store, [{ ...known, kind: "key", hosts: known.host, fingerprintSha256: "mine" }], randomUUID),
  ],
  [
    "an authority",
    (store) => addRules(store, [{ ...known, kind: "authority", hosts: "*", fingerprintSha256: "mine" }], randomUUID),
  ],
])("a host that is trusted by %s gets no key from the file", async (_, trust) => {
  const { store, take } = createImporter();
  trust(store);
  const before = store.knownHosts.all();
  expect((await take(file())).notes).toEqual([{ reason: "keptHostKey", text: "web-01.example.com:22" }]);
  expect(store.knownHosts.all()).toEqual(before);
});

test("a trusted key outlasts a record with its id, and one that was trusted during the review", async () => {
  const { store, plan, apply } = createImporter();
  const planned = await plan(file({ knownHosts: [known, { ...known, host: "other.test" }] }));
  store.knownHosts.put({ ...known, fingerprintSha256: "mine" });
  await apply(planned);
  expect(store.knownHosts.all()).toMatchObject([{ fingerprintSha256: "mine" }, { host: "other.test" }]);
});

test("a file changes neither App lock nor crash reporting, and an unknown value stops nothing", async () => {
  const { store, take } = createImporter();
  store.settings.set("appLock", true);
  const before = store.settings.get();
  const { settings } = await take(
    file({ settings: { appLock: false, crashReporting: true, cursor: "star", theme: "dark" } }),
  );
  expect(settings).toEqual({ theme: "dark" });
  expect(store.settings.get()).toMatchObject({ crashReporting: false, cursor: before.cursor, theme: "dark" });
});

test("a device in use keeps its settings and groups, and can decline the host keys", async () => {
  const { core, store, take } = createImporter();
  await core.addHost({ groupName: "shop" });
  updateGroup(store, "shop", { isFolded: true });
  await take(file(), { takeHostKeys: false });
  expect([store.settings.get().theme, store.knownHosts.all(), store.hostKeyRules.all()]).toEqual(["system", [], []]);
  expect(store.hosts.all().map((host) => isProduction(store, host))).toEqual([false, true, true]);
  await take(file(), { takeSettings: true });
  expect([store.settings.get().theme, store.knownHosts.all().length]).toEqual(["dark", 1]);
});

test("a later file cannot put its host among those that wait for a password", async () => {
  const { core, store, take } = createImporter();
  await take(file());
  const [first] = store.hosts.all();
  const other = { ...first, id: randomUUID(), host: "other.test" };
  await take(file({ hosts: [first, other], sharedCredentials: [{ name: "LDAP", hostIds: [first.id, other.id] }] }));
  await core.hostBook.savePassword(first.id, "pw");
  expect(store.hosts.all().map((host) => Boolean(host.credentialId))).toEqual([true, true, false]);
});

test("an import that cannot be stored leaves no key or setting behind", async () => {
  const { keyValue, store, take } = createImporter();
  refuseWrites(keyValue, "hosts");
  await expect(take(file())).rejects.toThrow("localDiskFull");
  expect([store.settings.get().theme, store.knownHosts.all(), store.groups.all()]).toEqual(["system", [], []]);
});

test("a saved host with an imported key gets no second one from the file's rules", async () => {
  const { core, store, take } = createImporter();
  const { host } = await core.addHost();
  const rule = { ...sample.hostKeyRules[0], kind: "key" as const };
  addRules(store, [{ ...rule, hosts: host, fingerprintSha256: "mine" }], randomUUID);
  await take(file({ hostKeyRules: [{ ...rule, hosts: "*.test" }, rule] }));
  expect(store.hostKeyRules.all().map(({ hosts }) => hosts)).toEqual([host, rule.hosts]);
});

test.each([
  ["its key", (store, host) => store.knownHosts.put({ ...known, host, fingerprintSha256: "mine" })],
  [
    "an authority",
    (store) => addRules(store, [{ ...known, kind: "authority", hosts: "*", fingerprintSha256: "mine" }], randomUUID),
  ],
])("a file's rules cannot have a password sent past %s that the device trusts", async (_, trust) => {
  const { core, store, take } = createImporter();
  const host = await core.addHost({ password: "pw" });
  const { hostKey } = core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] }).script;
  trust(store, host.host);
  const rule = { ...sample.hostKeyRules[0], kind: "key", hosts: host.host };
  await take(file({ hostKeyRules: ["mine", hostKey.fingerprint].map((key) => ({ ...rule, fingerprintSha256: key })) }));
  const lease = core.connections.of(host).lease({ purpose: "job", connect: "silently" });
  await expect(lease.whenOpen().then(() => "open")).rejects.toThrow(/hostKeyChanged|needsAnswer/);
});
