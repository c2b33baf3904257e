import { generateKeyPairSync } from "node:crypto";
import { chmod, readFile, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { authMethodOf, publicKeyLine } from "~/keychain/credential";
import { installKey } from "~/keychain/authorized-keys";
import { conversionCommand, keyProblem } from "~/keychain/key-problem";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";
import { createTestCore, reaches } from "../fakes/core";
import { addServerHost, startEngine, startOpenSsh, tempFolder } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { describeKeyFile } from "../harness/ssh-keygen";

const PASSPHRASE = "pässphrase 密";
const PubkeyAcceptedAlgorithms = "ssh-ed25519,ecdsa-sha2-nistp*,rsa-sha2-512,rsa-sha2-256";

const engine = await forFile(startEngine());
const openssh = await forFile(startOpenSsh({ config: { PubkeyAcceptedAlgorithms } }));
let core, folder;

beforeEach(async () => {
  core = createTestCore({ transport: engine.transport });
  core.answerPrompts({ key: () => undefined });
  folder = await tempFolder();
});
afterEach(() => {
  for (const session of core.sessions.all()) core.sessions.close(session);
  return folder.remove();
});

const ownServer = (options = {}) => forTest(startOpenSsh(options));

async function connect(server, fields = {}) {
  return core.connections
    .of(await addServerHost(core, server, fields))
    .lease({ purpose: "job" })
    .whenOpen();
}

async function expectSignIn(server, key) {
  const connection = await connect(server, { authMethod: authMethodOf(key), credentialId: key.id });
  expect((await connection.exec("echo in")).stdout).toBe("in\n");
}

async function sshKeygen(flags, passphrase = "") {
  const file = path.join(folder.path, "KEY");
  await capture(findProgram("OpenSSH's client", "ssh-keygen"), [
    "-q",
    ...flags.split(" "),
    "-N",
    passphrase,
    "-f",
    file,
  ]);
  const [privateKey, publicKey] = await Promise.all([readFile(file, "utf8"), readFile(`${file}.pub`, "utf8")]);
  return { privateKey, publicKey, ...(await describeKeyFile(`${file}.pub`)) };
}

describe.each([
  ["plain", ""],
  ["encrypted", PASSPHRASE],
])("%s keys", (_, passphrase) => {
  const formats = (type) => [type, `${type} -m PEM`, `${type} -m PKCS8`];
  const types = ["-t rsa -b 2048", "-t ecdsa -b 256", "-t ecdsa -b 384", "-t ecdsa -b 521"];

  test.each(["-t ed25519", ...types.flatMap(formats)])("ssh-keygen %s, mangled by mail", async (flags) => {
    const made = await sshKeygen(flags, passphrase);
    const privateKey = `\ufeffHere it is: ${made.privateKey.replaceAll("\n", " > ")}\r\nRegards`;
    const key = await core.keychain.addKey("Key", { privateKey, passphrase });
    expect(key).toMatchObject({ fingerprint: made.fingerprint, hasPassphrase: Boolean(passphrase) });
    await openssh.authorize(made.publicKey);
    await expectSignIn(openssh, key);
  });

  test("Ed25519 in PKCS#8, which OpenSSL writes", async () => {
    const encryption = passphrase && { cipher: "aes-256-cbc", passphrase };
    const privateKey = generateKeyPairSync("ed25519").privateKey.export({
      format: "pem",
      type: "pkcs8",
      ...encryption,
    });
    const key = await core.keychain.addKey("Key", { privateKey, passphrase });
    await openssh.authorize(key.publicKey);
    await expectSignIn(openssh, key);
  });

  test.each([
    ["ed25519", 256],
    ["rsa", 4096],
  ])("%s made by the app", async (algo, bits) => {
    const key = await core.keychain.generateKey("My phone", { algo, passphrase });
    const file = path.join(folder.path, "key.pub");
    await writeFile(file, publicKeyLine(key));
    const listed = await capture(findProgram("OpenSSH's client", "ssh-keygen"), ["-l", "-f", file]);
    expect(listed).toContain(`${bits} ${key.fingerprint} My phone`);
    await openssh.authorize(publicKeyLine(key));
    await expectSignIn(openssh, key);
  });
});

describe("a key that cannot be imported", () => {
  const problemWith = (key) => core.keychain.addKey("Key", key).catch((error) => keyProblem(error).message);

  test.each(["-t ed25519", "-t ecdsa -m PEM", "-t ecdsa -m PKCS8"])("%s, for its passphrase", async (flags) => {
    const { privateKey } = await sshKeygen(flags, PASSPHRASE);
    expect(await problemWith({ privateKey })).toBe("errors.passphraseNeeded");
    expect(await problemWith({ privateKey, passphrase: "guess" })).toBe("errors.wrongPassphrase");
  });

  test("with a line missing", async () => {
    const lines = (await sshKeygen("-t rsa -b 2048 -m PEM")).privateKey.split("\n");
    expect(await problemWith({ privateKey: lines.toSpliced(5, 1).join("\n") })).toBe("keychain.problems.damaged");
  });

  test("with a cipher that the engine lacks", async () => {
    const { privateKey } = await sshKeygen("-t ed25519 -Z aes256-gcm@openssh.com", PASSPHRASE);
    expect(conversionCommand(await problemWith({ privateKey }), privateKey)).toContain("ssh-keygen -p");
  });

  test("in ssh.com's format, until the command shown is run", async () => {
    const { fingerprint } = await sshKeygen("-t rsa -b 2048");
    const here = { cwd: folder.path };
    const read = async (name) => ({ privateKey: await readFile(path.join(folder.path, name), "utf8") });
    await capture(findProgram("PuTTY's tools", "puttygen"), ["KEY", "-O", "private-sshcom", "-o", "KEY"], here);

    await capture("/bin/sh", ["-c", conversionCommand(await problemWith(await read("KEY")), "")], here);
    expect(await core.keychain.addKey("Key", await read("NEW_KEY"))).toMatchObject({ fingerprint });
  });
});

test("a session goes through two jump hosts, each with its own key and host key", async () => {
  const closed = { config: { AllowTcpForwarding: "no" } };
  const servers = await Promise.all([ownServer(), ownServer(), ownServer(closed)]);
  let target;
  for (const [hop, server] of servers.entries()) {
    target = await addServerHost(core, server, { label: `Hop ${hop}`, jumpHostId: target?.id });
  }
  core.store.knownHosts.removeWhere(() => true);
  const prompts = core.answerPrompts({ hostKey: () => true });

  const { ssh: connection } = await reaches(core.sessions.open(target).connection, "open");
  expect((await connection.exec("pwd")).stdout.trim()).toBe(servers[2].home);
  expect(prompts.map(({ question }) => question.offered)).toEqual(servers.map(({ hostKey }) => hostKey));
  // A direct dial would reach this one, so the refusal shows that the route is taken.
  await expect(connect(openssh, { jumpHostId: target.id })).rejects.toThrow("forwardingForbidden");
});

describe("installing a key", () => {
  const NAME = "it's $(touch x) `touch x`; \\n %s ! \"";
  let key;
  beforeEach(async () => void (key = await core.keychain.generateKey(NAME, { algo: "ed25519" })));

  async function signedIn(options = {}) {
    const server = await ownServer(options);
    return { server, connection: await connect(server), file: path.join(server.home, ".ssh/authorized_keys") };
  }
  const modes = (file) => Promise.all([path.dirname(file), file].map(async (at) => (await stat(at)).mode & 0o777));

  test("makes the folder and the file, keeps the name as text, and adds the key once", async () => {
    const { server, connection, file } = await signedIn();
    await rm(path.dirname(file), { recursive: true });

    expect(await installKey(connection, key)).toEqual({ outcome: "added" });
    expect(await installKey(connection, { ...key, name: "Renamed" })).toEqual({ outcome: "present" });
    expect(await readFile(file, "utf8")).toBe(`${key.publicKey} ${NAME}\n`);
    expect(await modes(file)).toEqual([0o700, 0o600]);
    await expectSignIn(server, key);
  });

  test("keeps a last line with no newline, sees past a commented-out copy, and mends the modes", async () => {
    const { server, connection, file } = await signedIn();
    const before = `  # ${key.publicKey}\n${server.publicKey}`;
    await writeFile(file, before);
    await Promise.all([chmod(file, 0o666), chmod(path.dirname(file), 0o777)]);

    await installKey(connection, key);
    expect(await readFile(file, "utf8")).toBe(`${before}\n${publicKeyLine(key)}\n`);
    expect(await modes(file)).toEqual([0o700, 0o600]);
  });

  test.each([
    ["accepted", "ssh-ed25519,ecdsa-sha2-nistp256"],
    ["refused", "ssh-ed25519"],
  ])("a trial of an installed ECDSA key is %s by a server that takes %s", async (outcome, PubkeyAcceptedAlgorithms) => {
    const ecdsa = await core.keychain.addKey("ECDSA", await sshKeygen("-t ecdsa"));
    const { connection } = await signedIn({ config: { PubkeyAcceptedAlgorithms } });
    expect(await installKey(connection, ecdsa)).toEqual({ outcome: "added" });
    const [host] = core.store.hosts.all();
    expect(await core.connections.of(host).tryKey(ecdsa, new AbortController().signal)).toBe(outcome);
    expect((await connection.exec("echo still in")).stdout).toBe("still in\n");
  });

  test("passes on why the file could not be written", async () => {
    const { connection, file } = await signedIn();
    await rm(path.dirname(file), { recursive: true });
    await writeFile(path.dirname(file), "");
    expect(await installKey(connection, key)).toEqual({
      outcome: "failed",
      serverSaid: expect.stringContaining(".ssh"),
    });
  });

  test("does not take a forced command's success for its own", async () => {
    const { connection } = await signedIn({ config: { ForceCommand: "cat >/dev/null" } });
    expect(await installKey(connection, key)).toMatchObject({ outcome: "failed" });
  });
});
