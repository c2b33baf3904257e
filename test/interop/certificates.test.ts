import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { authorityFormSchema } from "~/keychain/authority-form";
import { needsRenewal, parseCertificate } from "~/keychain/certificate";
import { addRules, removeRule } from "~/keychain/host-key-rules";
import { parsePublicKey } from "~/keychain/public-key";
import { createTestCore, reaches } from "../fakes/core";
import { addServerHost, startDropbear, startEngine, startOpenSsh } from "../harness";
import { startAuthority } from "../harness/authority";
import { forFile, forTest } from "../harness/lifetimes";
import { sshKeygen } from "../harness/ssh-keygen";

const TYPES = ["ed25519", "ecdsa", "rsa"];
const EXPIRED = "-V -2d:-1d";
const engine = await forFile(startEngine());
const authority = await forFile(startAuthority("rsa"));
const stranger = await forFile(startAuthority());

function startCore() {
  const core = createTestCore({ transport: engine.transport });
  onTestFinished(() => core.sessions.closeAll());
  return core;
}

describe("reading a certificate", () => {
  test.each(TYPES)("of an %s key agrees with ssh-keygen", async (type) => {
    const { algo, fingerprint, publicKey } = await authority.generateKey(type);
    const { text } = await authority.sign({ publicKey }, "-n ana,josé -V 20270101000000Z:20270102030405Z");
    expect(parsePublicKey(publicKey)).toEqual({ algo, fingerprint });
    expect(parseCertificate(text)).toMatchObject({
      line: text.split(" ", 2).join(" ").trim(),
      kind: "user",
      key: { algo, fingerprint },
      keyId: "ana@example.com",
      principals: ["ana", "josé"],
      validAfter: Date.UTC(2027, 0, 1),
      validBefore: Date.UTC(2027, 0, 2, 3, 4, 5),
      authority: { algo: "ssh-rsa", fingerprint: authority.fingerprint },
    });
  });

  test("takes it as people paste it, and names what is wrong with anything else", async () => {
    const { keychain, store } = startCore();
    const key = await authority.generateKey();
    const credential = await keychain.addKey("Key", key);
    const { text } = await authority.sign(key, "-n ana");
    const { line, validBefore } = parseCertificate(text);
    expect(validBefore).toBe(Infinity);
    for (const pasted of [
      `\ufeff${text}\r\n`,
      `$ cat id-cert.pub\n${line} me\n$ `,
      text.replace(/.{1,61}/g, "> $&\r\n"),
      JSON.stringify({ signed_key: text }),
      text + text,
    ]) {
      expect(parseCertificate(pasted).line).toBe(line);
    }

    keychain.setCertificate(credential, text);
    const wrong = {
      notACertificate: key.publicKey,
      utf16: Buffer.from(text, "utf16le").toString(),
      damaged: line.slice(0, -20),
      several: text + (await authority.sign(key, "-n bo")).text,
      hostCertificate: (await authority.sign(key, "-h -n db")).text,
      otherKey: (await authority.sign(stranger, "-n ana")).text,
    };
    for (const [code, other] of Object.entries(wrong))
      expect(() => keychain.setCertificate(credential, other)).toThrow(code);
    await keychain.writeSecret(credential, key);
    expect(store.credentials.get(credential.id).certificate).toBe(line);
    await keychain.writeSecret(credential, await authority.generateKey());
    expect(store.credentials.get(credential.id).certificate).toBeUndefined();
  });
});

describe("a user certificate", async () => {
  const server = await forFile(startOpenSsh({ config: { TrustedUserCAKeys: authority.publicKeyFile } }));

  async function setUp(key, target = server) {
    const core = startCore();
    const credential = await core.keychain.addKey("Work", key);
    const host = await addServerHost(core, target, { credentialId: credential.id, authMethod: "key" });
    const certify = async (flags) => core.keychain.setCertificate(credential, (await authority.sign(key, flags)).text);
    return { core, certify, open: () => core.sessions.open(host) };
  }

  test.each(TYPES)("signs in with an %s key that the server does not list", async (type) => {
    const { certify, open } = await setUp(await authority.generateKey(type));
    await certify(`-n ${server.username}`);
    await reaches(open(), "open");
  });

  test("that has expired is named as the cause, and its renewal is used at the next reconnect", async () => {
    const { core, certify, open } = await setUp(await authority.generateKey());
    await certify(`-n ${server.username} ${EXPIRED}`);
    const prompts = core.answerPrompts({ key: () => undefined });
    await reaches(open(), "closed");
    expect(needsRenewal(prompts[0].question.refused.key)).toBe(true);

    await certify(`-n ${server.username}`);
    const session = open();
    await reaches(session, "open");
    await certify(`-n ${server.username} ${EXPIRED}`);
    await session.connection.ssh.close();
    const { failure } = await reaches(session, "failed");
    expect([failure.code, needsRenewal(failure.refusal.key)]).toEqual(["authFailed", true]);
  });

  test.each([
    ["OpenSSH", startOpenSsh],
    ["Dropbear", startDropbear],
  ])("that %s does not accept leaves the plain key working", async (_, start) => {
    const plain = await forTest(start());
    const { certify, open } = await setUp(plain, plain);
    await certify(`-n ${plain.username}`);
    await reaches(open(), "open");
  });
});

describe("a host certificate", () => {
  const trust = (core, { publicKey }, hosts = "127.0.0.*", kind = "authority") =>
    addRules(core.store, [{ ...authorityFormSchema.parse({ hosts, publicKey }), kind }], randomUUID);

  /** The server also has a plain key of another type, which Whelk would otherwise prefer. */
  async function serve(flags, { signer = authority, type = "ecdsa", alter = (text) => text } = {}) {
    const key = await authority.generateKey(type);
    const { file, text } = await signer.sign(key, `-h ${flags}`.trim());
    await writeFile(file, alter(text));
    const hostKeyTypes = [type === "ed25519" ? "ecdsa" : "ed25519"];
    return {
      ...(await forTest(startOpenSsh({ hostKeyTypes, config: { HostKey: key.file, HostCertificate: file } }))),
      key,
    };
  }

  /** Connects, declines any question, and gives that question or else how the connection ended up. */
  async function connect(core, server, fields = {}) {
    const { host, port, username } = server;
    const credentialId = (await core.keychain.addKey("Key", server)).id;
    const prompts = core.answerPrompts({});
    const session = core.sessions.open(await core.addHost({ host, port, username, credentialId, ...fields }));
    const isSettled = () => prompts.length > 0 || ["open", "failed"].includes(session.status.getState().state);
    await expect.poll(isSettled).toBe(true);
    const { state, failure } = session.status.getState();
    core.sessions.close(session);
    return prompts[0]?.question ?? failure?.code ?? state;
  }

  test.each(TYPES)("for an %s key is trusted with no question, until its authority is removed", async (type) => {
    const core = startCore();
    const server = await serve("-n db,127.0.0.1", { type });
    trust(core, authority);
    expect([await connect(core, server), await connect(core, server)]).toEqual(["open", "open"]);
    removeRule(core.store, core.store.hostKeyRules.all()[0].id);
    expect(await connect(core, server)).toMatchObject({ known: undefined, certificateProblem: undefined });
  });

  test.each([
    ["expired", `-n 127.0.0.1 ${EXPIRED}`, authority],
    ["notYetValid", "-n 127.0.0.1 -V +1d:+2d", authority],
    ["otherName", "-n db.example", authority],
    ["otherName", "", authority],
    ["otherAuthority", "-n 127.0.0.1", stranger],
    ["sha1", "-n 127.0.0.1 -t ssh-rsa", authority],
  ])(
    "with the problem %s leads to the question about its plain key (%j)",
    async (certificateProblem, flags, signer) => {
      const core = startCore();
      const server = await serve(flags, { signer });
      trust(core, authority);
      trust(core, stranger, "*, !127.*");
      const offered = { algo: server.key.algo, fingerprint: server.key.fingerprint };
      expect(await connect(core, server)).toMatchObject({ offered, certificateProblem });
    },
  );

  test("lets a host change its key, and warns when the host loses it or changes its authority", async () => {
    const core = startCore();
    const named = { hostKeyAlias: "db.example" };
    for (const signer of [authority, stranger]) trust(core, signer, "*.example");
    expect(await connect(core, await serve("-n db.example"), named)).toBe("open");
    expect(await connect(core, await serve("-n *.example"), named)).toBe("open");
    for (const other of [await forTest(startDropbear()), await serve("-n db.example", { signer: stranger })]) {
      expect(await connect(core, other, named)).toMatchObject({ known: { isAuthority: true } });
    }
  });

  test("does not replace a key that is already trusted", async () => {
    const core = startCore();
    const server = await serve("-n 127.0.0.1");
    await addServerHost(core, server);
    trust(core, authority);
    expect(await connect(core, server)).toBe("open");
    core.store.knownHosts.update(core.store.knownHosts.all()[0].id, { algo: server.key.algo });
    expect(await connect(core, server)).toMatchObject({ known: { fingerprintSha256: server.fingerprint } });
  });

  test.each(["key", "authority"])("whose %s is revoked is refused", async (which) => {
    const core = startCore();
    const server = await serve("-n 127.0.0.1");
    trust(core, authority);
    trust(core, which === "key" ? server.key : authority, "*", "revoked");
    expect(await connect(core, server)).toBe("hostKeyRevoked");
  });

  test("is not needed by a host whose key is imported under a name that ssh-keygen hashed", async () => {
    const core = startCore();
    const server = await serve("-n other");
    const file = `${server.home}/known_hosts`;
    await writeFile(file, `[${server.host}]:${server.port} ${server.key.publicKey}\n`);
    await sshKeygen("-q", "-H", "-f", file);
    const [hosts, algo] = (await readFile(file, "utf8")).split(" ");
    addRules(core.store, [{ kind: "key", hosts, algo, fingerprintSha256: server.key.fingerprint }], randomUUID);
    expect([hosts.slice(0, 3), await connect(core, server)]).toEqual(["|1|", "open"]);
  });
});
