import { expect, test } from "vitest";
import { candidateKeyIdsOf } from "~/keychain/credential";
import { createImporter, folderOf, looseFiles } from "../../../test/fakes/exchange";
import { refuseWrites } from "../../../test/fakes/full-disk";
import { fakeKeys } from "../../../test/fakes/transport-keys";

const newKey = async (passphrase) => (await fakeKeys.generate({ algo: "ed25519", passphrase })).privateKey;
const keys = { a: await newKey(), id_ed25519: await newKey(), id_rsa: await newKey(), "keys/web": await newKey() };

function offeredTo({ store, host }, label = "web") {
  const ids = new Set([host(label).credentialId, ...candidateKeyIdsOf(host(label))]);
  return [...ids].flatMap((id) => store.credentials.get(id)?.name ?? []);
}

test.each([
  ["IdentityFile ~/.ssh/a", ["a"]],
  ["IdentityFile %d/.ssh/keys/%h", ["web"]],
  ["IdentityFile /home/ada/.ssh/a.pub", ["a"]],
  ["IdentityFile ~/.ssh/a\nHost *\n IdentityFile ~/.ssh/gone\n IdentityFile ~/.ssh/id_rsa", ["a", "id_rsa"]],
  ["IdentityFile ~/elsewhere/id_rsa", []],
  ["", ["id_rsa", "id_ed25519", "a", "web"]],
  ["IdentitiesOnly yes", ["id_rsa", "id_ed25519"]],
  ["PubkeyAuthentication no", []],
  ["PreferredAuthentications password", []],
])("with %j a host is offered %j", async (lines, expected) => {
  const importer = createImporter();
  await importer.take(folderOf({ ...keys, config: `Host web\n${lines}` }));
  expect(offeredTo(importer)).toEqual(expected);
});

test("ForwardAgent forwards the folder's keys, and none that the keychain held before", async () => {
  const { core, store, take, host } = createImporter();
  await core.keychain.addKey("Mine", { privateKey: await newKey() });
  await take(looseFiles({ a: keys.a, config: "Host off\n ForwardAgent no\nHost web off\n ForwardAgent yes" }));
  expect(host("web").forwardedKeyIds.map((id) => store.credentials.get(id).name)).toEqual(["a"]);
  expect(host("off").forwardedKeyIds).toBeUndefined();
});

test("a saved key is linked only when the user asks, even if a config names it", async () => {
  const importer = createImporter();
  for (const name of ["a", "id_rsa"]) await importer.core.keychain.addKey(name, { privateKey: keys[name] });
  const config = "Host web\n IdentityFile ~/.ssh/id_rsa\nHost db";
  const unasked = await importer.plan(config);
  expect(unasked.hosts.map(({ authMethod, credentialId }) => [authMethod, credentialId])).toEqual(
    Array(2).fill(["key", undefined]),
  );
  expect(unasked.hostsForSavedKeys).toBe(2);

  await importer.take(config, { offerSavedKeys: true });
  expect(offeredTo(importer)).toEqual(["id_rsa", "a"]);
  expect(offeredTo(importer, "db")).toEqual(["a", "id_rsa"]);
});

test("a passphrase is asked for once, and a key that is skipped or unusable stops nothing", async () => {
  const { store, take, asked } = createImporter({ passphrases: { a: "one" } });
  const [a, b, c] = await Promise.all(["one", "one", "two"].map(newKey));
  const config = "Host web\n User ada\n IdentityFile ~/.ssh/c";
  const { notes } = await take(folderOf({ a, "a.bak": a, b, c, cut: a.slice(0, 80), config }));
  expect(asked).toEqual(["a", "c"]);
  expect(store.credentials.all()).toMatchObject(["a", "b"].map((name) => ({ name, passphraseSaved: true })));
  expect(notes).toMatchObject([
    { reason: "skippedKey", text: "c" },
    { reason: "badKey", text: "cut", message: "keychain.problems.cutOff" },
    { reason: "missingKey", text: "web" },
  ]);
});

test("nothing is stored before the review is accepted, and no secret stays if storing fails", async () => {
  const { core, keyValue, store, plan, apply } = createImporter();
  const secrets = () => [...core.services.secrets.items.keys()].filter((key) => key.startsWith("secret."));
  const planned = await plan(folderOf({ ...keys, config: "Host web" }));
  expect([store.credentials.all(), secrets()]).toEqual([[], []]);

  const freeDisk = refuseWrites(keyValue, "hosts");
  await expect(apply(planned)).rejects.toThrow("localDiskFull");
  expect([store.credentials.all(), secrets()]).toEqual([[], []]);
  freeDisk();
  await apply(planned);
  expect([store.credentials.all().length, secrets().length]).toEqual([4, 4]);
});
