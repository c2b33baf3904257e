import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createTestCore, reaches } from "../../test/fakes/core";

let core, server;

beforeEach(() => {
  vi.useFakeTimers();
  core = createTestCore();
  server = core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] });
});
afterEach(() => vi.useRealTimers());

const start = async (fields = {}) => core.sessions.open(await core.addHost({ password: "pw", ...fields }));

async function nextPrompt() {
  await vi.advanceTimersByTimeAsync(0);
  return core.prompts.state.getState().waiting[0];
}

async function trust(session) {
  (await nextPrompt()).answer(true);
  await reaches(session, "open");
}

describe("host keys", () => {
  test("nothing is sent before trust, however long the user takes", async () => {
    const session = await start();
    await vi.advanceTimersByTimeAsync(60_000);
    expect([session.status.getState().state, server.authAttempts]).toEqual(["verifying", []]);
    await trust(session);
  });

  test("declining stores nothing and hangs up", async () => {
    const session = await start();
    (await nextPrompt()).answer(undefined);
    await reaches(session, "closed");
    expect([core.store.knownHosts.all(), server.authAttempts, server.connections.size]).toEqual([[], [], 0]);
  });

  test("trust is asked once, for one host and port", async () => {
    core.services.transport.addServer("web.test:2222", server.script);
    await trust(await start());
    await reaches(await start(), "open");
    await start({ port: 2222 });
    expect(await nextPrompt()).toMatchObject({ kind: "hostKey", question: { known: undefined } });
  });

  test("Abort at a changed key leaves the tab, which says what happened", async () => {
    const session = await start();
    await trust(session);
    core.sessions.close(session);
    server.script.hostKey = { algo: "ssh-ed25519", fingerprint: "SHA256:impostor" };
    const next = core.sessions.open(session.host);
    (await nextPrompt()).answer(undefined);
    expect([(await reaches(next, "failed")).failure.code, core.sessions.all().length]).toEqual(["hostKeyChanged", 1]);
  });

  test("a key of another type counts as changed", async () => {
    await trust(await start());
    const [known] = core.store.knownHosts.all();
    server.script.hostKey = { algo: "ssh-rsa", fingerprint: "SHA256:rsa" };
    const session = await start();

    expect((await nextPrompt()).question).toMatchObject({ known, offered: server.script.hostKey });
    await trust(session);
    expect(core.store.knownHosts.all()).toMatchObject([{ algo: "ssh-rsa", fingerprintSha256: "SHA256:rsa" }]);
  });

  test("a key trusted in another tab meanwhile is not replaced without the warning", async () => {
    const first = await start();
    await nextPrompt();
    server.script.hostKey = { algo: "ssh-ed25519", fingerprint: "SHA256:impostor" };
    await start();
    await trust(first);
    (await nextPrompt()).answer(true);
    expect((await nextPrompt()).question.known).toEqual(core.store.knownHosts.all()[0]);
  });

  test("a server that hangs up during the prompt is dialled again", async () => {
    const session = await start();
    await nextPrompt();
    server.dropLinks();
    await trust(session);
    expect(core.services.transport.dials).toHaveLength(2);
  });
});

describe("jump hosts", () => {
  let edge, inner, hop;

  beforeEach(async () => {
    const { transport } = core.services;
    edge = transport.addServer("edge.test:22", { signIn: [{ password: "edge" }] });
    inner = transport.addServer("inner.test:22", { signIn: [{ password: "inner" }] });
    const first = await core.addHost({ label: "Edge", host: "edge.test", password: "edge" });
    hop = await core.addHost({ label: "Inner", host: "inner.test", password: "inner", jumpHostId: first.id });
  });

  test("each hop has its own key check and credential, and all close together", async () => {
    const prompts = core.answerPrompts({ hostKey: () => true });
    const session = await start({ jumpHostId: hop.id });
    await reaches(session, "open");

    expect(prompts.map(({ question }) => question.host.label)).toEqual(["Edge", "Inner", "Web"]);
    expect([edge, inner, server].map(({ authAttempts }) => authAttempts.at(-1).password)).toEqual([
      "edge",
      "inner",
      "pw",
    ]);
    expect(core.services.transport.dials.map(({ via }) => Boolean(via))).toEqual([false, true, true]);
    session.disconnect();
    await vi.advanceTimersByTimeAsync(0);
    expect([edge, inner, server].map(({ connections }) => connections.size)).toEqual([0, 0, 0]);
  });

  test("a hop's accepted password is saved although the next hop fails", async () => {
    core.store.hosts.update(hop.id, { credentialId: undefined });
    core.answerPrompts({ hostKey: () => true, password: () => ({ password: "inner", save: true }) });
    server.script.connectError = "connectionRefused";
    await reaches(await start({ jumpHostId: hop.id }), "failed");
    await vi.advanceTimersByTimeAsync(0);
    expect(await core.keychain.readSecret(core.keychain.ownPasswordOf(hop.id))).toEqual({ password: "inner" });
  });

  describe("trying a key", () => {
    let key, connection, prompts;
    const tryKey = () => connection.tryKey(key, new AbortController().signal);

    beforeEach(async () => {
      key = await core.keychain.generateKey("Key", { algo: "ed25519", passphrase: "phrase", savePassphrase: false });
      prompts = core.answerPrompts({ hostKey: () => true, passphrase: () => "phrase" });
      const session = await start({ jumpHostId: hop.id });
      await reaches(session, "open");
      connection = session.connection;
      server.authAttempts.length = prompts.length = 0;
    });

    test.each([
      ["accepted", (publicKey) => [{ publicKey, password: "pw" }], ["publickey"]],
      ["partial", (publicKey) => [{ publicKey }, { password: "pw" }], ["publickey"]],
      ["refused", () => [{ publicKey: "another", password: "pw" }], ["publickey"]],
      ["refused", () => [{ password: "pw" }], []],
    ])("it is %s, over the same route and with no fallback to the password", async (outcome, stages, sent) => {
      server.script.signIn = stages(key.publicKey);
      expect(await tryKey()).toBe(outcome);
      expect(server.authAttempts.map(({ kind }) => kind)).toEqual(["none", ...sent]);
      expect(prompts.map(({ kind }) => kind)).toEqual(["passphrase"]);
      const [, , session, trial] = core.services.transport.dials;
      expect(trial.via).toBe(session.via);
      expect(server.connections.size).toBe(1);
    });

    test("it is not shown to a server with another host key", async () => {
      server.script.hostKey = { algo: "ssh-ed25519", fingerprint: "SHA256:impostor" };
      await expect(tryKey()).rejects.toThrow("hostKeyChanged");
      expect(server.authAttempts).toEqual([]);
    });
  });

  test("a failure names the hop", async () => {
    core.answerPrompts({ hostKey: () => true });
    inner.script.connectError = "connectionRefused";
    const { failure } = await reaches(await start({ jumpHostId: hop.id }), "failed");
    expect([failure.code, failure.host.label]).toEqual(["connectionRefused", "Inner"]);
    core.sessions.close(core.sessions.all()[0]);
    expect(edge.connections.size).toBe(0);
  });
});
