import { describe, expect, test } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { fakeKeys } from "../../test/fakes/transport-keys";
import { publicKeyLine } from "./credential";

const newKey = async (passphrase?) => ({ ...(await fakeKeys.generate({ algo: "ed25519", passphrase })), passphrase });
const secretRefs = ({ services }) => [...services.secrets.items.keys()].filter((ref) => ref.startsWith("secret."));

test("a passphrase is kept only if the key needs it and the user wants it", async () => {
  const { keychain } = createTestCore();
  const stored = async (key) => (await keychain.readSecret(await keychain.addKey("Key", key))).passphrase;
  expect(await stored(await newKey("phrase"))).toBe("phrase");
  expect(await stored({ ...(await newKey("phrase")), savePassphrase: false })).toBeUndefined();
  expect(await stored({ ...(await newKey()), passphrase: "needless" })).toBeUndefined();
});

test("saving or dropping a passphrase takes the right one", async () => {
  const { keychain, store } = createTestCore();
  const key = await keychain.addKey("Key", await newKey("phrase"));
  const state = async () => [
    store.credentials.get(key.id).passphraseSaved,
    (await keychain.readSecret(key)).passphrase,
  ];

  await expect(keychain.setPassphraseSaved(key, false, "guess")).rejects.toThrow("wrongPassphrase");
  expect(await state()).toEqual([true, "phrase"]);
  await keychain.setPassphraseSaved(key, false, "phrase");
  expect(await state()).toEqual([false, undefined]);
  await keychain.setPassphraseSaved(key, true, "phrase");
  expect(await state()).toEqual([true, "phrase"]);
});

test("a key that does not open, or a bad name, stores nothing", async () => {
  const core = createTestCore();
  const key = await newKey("phrase");
  await expect(core.keychain.addKey("Key", { ...key, passphrase: "" })).rejects.toThrow("passphraseNeeded");
  await expect(core.keychain.addKey(" ", key)).rejects.toThrow("name");
  expect([core.store.credentials.all(), secretRefs(core)]).toEqual([[], []]);
});

test("a replaced key keeps its hosts, whose auth method follows", async () => {
  const { keychain, store, addHost } = createTestCore();
  const key = await keychain.addKey("Key", await newKey());
  const host = await addHost({ authMethod: "key", credentialId: key.id });
  await keychain.writeSecret(key, await newKey("phrase"));
  expect(store.hosts.get(host.id)).toMatchObject({ authMethod: "keyPassphrase", credentialId: key.id });
});

test("a secret that is gone can be entered again", async () => {
  const { keychain, services } = createTestCore();
  const credential = await keychain.addPassword("Root", "old");
  await services.secrets.remove(credential.secretRef);
  await expect(keychain.readSecret(credential)).rejects.toMatchObject({ code: "credentialUnavailable" });
  await keychain.writeSecret(credential, { password: "new" });
  expect(await keychain.readSecret(credential)).toEqual({ password: "new" });
});

test("a credential is deleted, with its secret, only once no host uses it", async () => {
  const core = createTestCore();
  const host = await core.addHost({ password: "pw" });
  const [credential] = core.store.credentials.all();
  await expect(core.keychain.remove(credential)).rejects.toThrow("Hosts use this credential");
  expect(await core.keychain.readSecret(credential)).toEqual({ password: "pw" });

  core.hostBook.remove(host.id);
  await core.keychain.remove(credential);
  expect([core.store.credentials.all(), secretRefs(core)]).toEqual([[], []]);
});

test("a deleted key is no longer forwarded or tried", async () => {
  const { keychain, store, addHost } = createTestCore();
  const [kept, deleted] = [await keychain.addKey("A", await newKey()), await keychain.addKey("B", await newKey())];
  const both = [kept.id, deleted.id];
  await addHost({ forwardedKeyIds: [deleted.id] });
  await addHost({ credentialId: kept.id, candidateKeyIds: both, forwardedKeyIds: both });
  await keychain.remove(deleted);
  expect(store.hosts.all().map((host) => [host.forwardedKeyIds, host.candidateKeyIds])).toEqual([
    [undefined, undefined],
    [[kept.id], [kept.id]],
  ]);
});

describe("killed at each write", () => {
  /** Lets `count` more writes through to either store, and fails the rest. Returns a way to undo that. */
  function dieAfter({ keyValue, secrets }, count) {
    const undo = [keyValue, secrets].flatMap((target) =>
      ["set", "remove"].map((method) => {
        const real = target[method];
        const write = (...args) => {
          if (count-- <= 0) throw new Error("Killed");
          return real.apply(target, args);
        };
        target[method] = target === secrets ? async (...args) => write(...args) : write;
        return () => (target[method] = real);
      }),
    );
    return { revive: () => undo.forEach((step) => step()), died: () => count < 0 };
  }

  test.each([
    ["adding", (keychain, _, next) => keychain.addKey("Next", next), ["old", "old,next"]],
    ["replacing", (keychain, old, next) => keychain.writeSecret(old, next), ["old", "next"]],
    ["dropping a passphrase", (keychain, old) => keychain.setPassphraseSaved(old, false, "phrase"), ["old"]],
    ["deleting", (keychain, old) => keychain.remove(old), ["old", ""]],
  ])("%s leaves the state before or after", async (_, change, states) => {
    const seen = new Set();
    for (let writes = 0, died = true; died; writes++) {
      const { keychain, services } = createTestCore();
      const old = await keychain.addKey("Old", await newKey("phrase"));
      const death = dieAfter(services, writes);
      await change(keychain, old, await newKey()).catch(() => {});
      death.revive();
      died = death.died();

      const restarted = createTestCore(services);
      await restarted.keychain.sweep();
      const records = restarted.store.credentials.all();
      for (const record of records) {
        const { privateKey, passphrase } = await restarted.keychain.readSecret(record);
        expect((await fakeKeys.inspect(privateKey, "phrase")).fingerprint).toBe(record.fingerprint);
        expect(passphrase !== undefined).toBe(record.passphraseSaved);
      }
      expect(secretRefs(restarted)).toEqual(records.map((record) => record.secretRef));
      seen.add(records.map((record) => (record.fingerprint === old.fingerprint ? "old" : "next")).join());
    }
    expect([...seen]).toEqual(states);
  });
});

test("a name cannot add a line to authorized_keys", () => {
  expect(publicKeyLine({ publicKey: "ssh-ed25519 AAAA", name: "a\r\nssh-rsa\0B" })).toBe(
    "ssh-ed25519 AAAA a ssh-rsa B",
  );
});

test("no two credentials get one name, however they are added or renamed", async () => {
  const { keychain, store } = createTestCore();
  const long = "x".repeat(60);
  const names = ["Root", " Root ", "Other", long, long];
  const [root, , other] = await Promise.all(names.map((name) => keychain.addPassword(name, "pw")));
  keychain.rename(other, "Root");
  keychain.rename(root, "Root");
  expect(store.credentials.all().map(({ name }) => name)).toEqual([
    "Root",
    "Root 2",
    "Root 3",
    long,
    `${long.slice(2)} 2`,
  ]);
});
