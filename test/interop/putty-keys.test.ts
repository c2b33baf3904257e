import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { conversionCommand, keyProblem } from "~/keychain/key-problem";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";
import { createTestCore } from "../fakes/core";
import { createImporter, looseFiles } from "../fakes/exchange";
import { addServerHost, startEngine, startOpenSsh, tempFolder } from "../harness";
import { forFile } from "../harness/lifetimes";

const PASSPHRASE = "pässphrase 密";

const engine = await forFile(startEngine());
const openssh = await forFile(startOpenSsh());
const core = createTestCore({ transport: engine.transport });
const folder = await tempFolder();
afterAll(folder.remove);

const puttygen = (...args) => capture(findProgram("PuTTY's tools", "puttygen"), args, { cwd: folder.path });
const add = (key) => core.keychain.addKey("Key", key);
const problemWith = (key) => add(key).catch((error) => keyProblem(error).message);

async function generate(flags, passphrase = "", comment = "Jürgen's key: #1") {
  await writeFile(path.join(folder.path, "passphrase"), passphrase);
  await puttygen("-q", ...flags.split(" "), "-C", comment, "--new-passphrase", "passphrase", "-o", "KEY");
  const publicKey = (await puttygen("KEY", "-L")).split(/\s/, 2).join(" ");
  return { privateKey: await readFile(path.join(folder.path, "KEY"), "utf8"), publicKey, passphrase };
}

describe.each([
  [2, ""],
  [2, PASSPHRASE],
  [3, ""],
  [3, PASSPHRASE],
])("version %i with the passphrase %j", (version, passphrase) => {
  test.each(["ed25519", "rsa -b 2048", "ecdsa -b 256", "ecdsa -b 384", "ecdsa -b 521"])("%s signs in", async (type) => {
    const made = await generate(`-t ${type} --ppk-param version=${version},passes=5`, passphrase);
    const key = await add(made);
    expect(key).toMatchObject({ publicKey: made.publicKey, hasPassphrase: Boolean(passphrase) });

    await openssh.authorize(made.publicKey);
    const host = await addServerHost(core, openssh, { authMethod: "key", credentialId: key.id });
    const lease = core.connections.of(host).lease({ purpose: "job", connect: "silently" });
    expect((await (await lease.whenOpen()).exec("echo in")).stdout).toBe("in\n");
    lease.release();
  });

  test.each(["", "ends in a space ", "rsa-key-20270108"])("survives a paste, with the comment %j", async (comment) => {
    const { privateKey: text, publicKey } = await generate(
      `-t ed25519 --ppk-param version=${version},passes=1`,
      passphrase,
      comment,
    );
    for (const lineBreak of ["\r\n", "\r", " ", "\n\n", "\n> ", "\n    "]) {
      const privateKey = `\ufeffHere it is: ${text.replaceAll("\n", lineBreak)} Regards`;
      expect(await add({ privateKey, passphrase }), lineBreak).toMatchObject({ publicKey });
    }
  });
});

test.each(["version=2", "kdf=argon2id", "kdf=argon2i,parallelism=3,memory=1000,passes=2"])(
  "%s needs its passphrase",
  async (settings) => {
    const { privateKey, publicKey } = await generate(`-t ed25519 --ppk-param ${settings}`, PASSPHRASE);
    expect(await problemWith({ privateKey })).toBe("errors.passphraseNeeded");
    expect(await problemWith({ privateKey, passphrase: "guess" })).toBe("errors.wrongPassphrase");
    expect(await add({ privateKey, passphrase: PASSPHRASE })).toMatchObject({ publicKey });
  },
);

test("a key that is altered, cut off or of an obsolete type is refused", async () => {
  const { privateKey: text } = await generate("-t ecdsa");
  for (const privateKey of [text.replace("#1", "#2"), text.slice(0, -80), text.replace(/^AAAA.*\n/m, "")]) {
    expect(await problemWith({ privateKey })).toBe("keychain.problems.damaged");
  }
  expect(await problemWith(await generate("-t dsa -b 1024"))).toBe("keychain.problems.dsa");
});

test("Argon2d, and a cost that would freeze a phone, get the command that converts the key", async () => {
  const made = await generate("-t ed25519 --ppk-param kdf=argon2d,passes=1", PASSPHRASE);
  const costly = made.privateKey.replace("Argon2d", "Argon2id").replace("Passes: 1", "Passes: 100000");
  for (const privateKey of [made.privateKey, costly]) {
    expect(conversionCommand(await problemWith({ ...made, privateKey }), privateKey)).toContain("puttygen");
  }
});

test("a PuTTY key comes in with a config, and only once", async () => {
  const { privateKey, publicKey } = await generate("-t ed25519", PASSPHRASE);
  const { store, take, host } = createImporter({
    core: createTestCore({ transport: engine.transport }),
    passphrases: { "work.ppk": PASSPHRASE },
  });
  const files = { config: "Host web\r\n IdentityFile C:\\keys\\work.ppk", "work.ppk": privateKey };
  await take(looseFiles(files));
  await take(looseFiles(files));
  expect(store.credentials.all()).toMatchObject([{ id: host("web").credentialId, publicKey }]);
});
