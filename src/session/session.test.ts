import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createTestCore, reaches } from "../../test/fakes/core";

let core, server, prompts;

beforeEach(() => {
  vi.useFakeTimers();
  core = createTestCore();
  server = core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] });
  prompts = core.answerPrompts({ hostKey: () => true });
});
afterEach(() => vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const statusOf = (session) => session.status.getState();
const dials = () => core.services.transport.dials.length;
const start = async (fields = {}) => core.sessions.open(await core.addHost({ password: "pw", ...fields }));

async function open(fields = {}) {
  const session = await start(fields);
  await reaches(session, "open");
  await pass(0);
  return session;
}

describe("connecting", () => {
  test("goes through each state in order, and notes the time", async () => {
    const states = new Set();
    core.sessions.changed.subscribe((session) => states.add(statusOf(session).state));
    const session = await open();
    session.terminal.send("exit\r");
    server.shell.exit(0);

    expect(await reaches(session, "closed")).toEqual({ state: "closed", exit: { exitCode: 0 } });
    expect([...states]).toEqual(["connecting", "verifying", "authenticating", "open", "closed"]);
    expect(core.store.hosts.get(session.host.id).lastConnectedAt).toBe(new Date().toISOString());
    await pass(60_000);
    expect([dials(), server.connections.size]).toEqual([1, 0]);
  });

  test("gives up on a silent host after 15 s", async () => {
    server.script.silent = true;
    const session = await start();
    await pass(14_999);
    expect(statusOf(session).state).toBe("connecting");
    await pass(1);
    expect(statusOf(session)).toMatchObject({ state: "failed", failure: { code: "unreachable" } });
  });

  test("reports a name that does not resolve", async () => {
    const { failure } = await reaches(await start({ host: "typo.test" }), "failed");
    expect(failure.code).toBe("hostNotFound");
  });

  test("leaves no tab when it is cancelled", async () => {
    server.script.silent = true;
    const session = await start();
    await pass(1000);
    session.disconnect();
    await pass(60_000);
    expect([statusOf(session), core.sessions.all()]).toEqual([{ state: "closed" }, []]);
  });

  test("stays as a closed tab when it is cancelled among others, so that the user is not put into one of those", async () => {
    await open();
    const session = await start({ host: "db.test" });
    session.disconnect();
    expect([statusOf(session), core.sessions.all().length]).toEqual([{ state: "closed" }, 2]);
  });

  test("is blocked by a secret that cannot be read", async () => {
    const host = await core.addHost({ password: "pw" });
    await core.services.secrets.remove(core.store.credentials.get(host.credentialId).secretRef);
    const { failure } = await reaches(core.sessions.open(host), "failed");
    expect([failure.code, dials()]).toEqual(["credentialUnavailable", 0]);
  });

  test.each([
    ["refused", { refuseShell: true }],
    ["ended at once, as by nologin", { onShell: (shell) => shell.exit(1) }],
    ["ended at once, as by /bin/true", { onShell: (shell) => shell.exit(0) }],
  ])("stays open for files and tunnels when the shell is %s", async (_, script) => {
    Object.assign(server.script, script);
    expect(statusOf(await open())).toMatchObject({ state: "open", hasShell: false });
  });

  test("takes a typed `exit 1` for the user leaving", async () => {
    const session = await open();
    session.terminal.send("exit 1\r");
    server.shell.exit(1);
    expect(await reaches(session, "closed")).toMatchObject({ exit: { exitCode: 1 } });
  });
});

describe("a dropped link", () => {
  test("is retried after 2, 4 and 8 s, then fails until the user reconnects", async () => {
    const session = await open();
    server.script.connectError = "unreachable";
    server.dropLinks();

    for (const [index, delay] of [2000, 4000, 8000].entries()) {
      await pass(delay - 1);
      expect([statusOf(session), dials()]).toEqual([{ state: "reconnecting", attempt: index + 1 }, index + 1]);
      await pass(1);
    }
    expect([statusOf(session).state, dials()]).toEqual(["failed", 4]);

    server.script.connectError = undefined;
    session.connect();
    await reaches(session, "open");
  });

  test("loses the keys typed meanwhile, and does not count as a fresh shell", async () => {
    const fresh = vi.fn();
    core.sessions.freshShell.subscribe(fresh);
    server.script.onShell = (shell) => shell.print("$ ");
    const session = await open();
    server.dropLinks();
    await pass(1);
    session.terminal.send("rm -rf build\r");
    await pass(2000);
    session.terminal.send("ls\r");
    await pass(0);

    expect(server.shells.map((shell) => shell.input)).toEqual(["", "ls\r"]);
    expect(fresh).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["authFailed", { signIn: [{ password: "rotated" }] }],
    ["hostKeyChanged", { hostKey: { algo: "ssh-ed25519", fingerprint: "SHA256:other" } }],
  ])("stops at %s, without a prompt or another try", async (code, change) => {
    const session = await open();
    Object.assign(server.script, change);
    server.dropLinks();
    await pass(60_000);

    expect(statusOf(session)).toMatchObject({ state: "failed", failure: { code } });
    expect([dials(), prompts.length, server.connections.size]).toEqual([2, 1, 0]);
  });

  test("is retried again when a busy server answers in words", async () => {
    const session = await open();
    server.script.connectError = "notSsh";
    server.dropLinks();
    await pass(2000);
    server.script.connectError = undefined;
    await pass(4000);
    expect(statusOf(session).state).toBe("open");
  });

  test("is retried at the address that it had, not at one edited since", async () => {
    const session = await open();
    core.store.hosts.update(session.host.id, { host: "elsewhere.test" });
    server.dropLinks();
    await pass(2000);
    expect([statusOf(session).state, server.connections.size]).toEqual(["open", 1]);
  });
});

describe("Resume with tmux", () => {
  test("falls back to a plain shell when tmux cannot start", async () => {
    server.script.exec = () => ({ exitCode: 1 });
    server.script.onShell = (shell) => shell.options.command && shell.exit(1);
    const session = await open({ resumeWithTmux: true });
    expect([statusOf(session).hasShell, session.isInTmux, session.notice.getState()]).toEqual([
      true,
      false,
      "tmuxFailed",
    ]);
  });

  test("waits for the size of a page that is loading, but not for ever", async () => {
    server.script.exec = () => ({ exitCode: 1 });
    const { host } = await open({ resumeWithTmux: true });
    const [loading, broken] = [core.sessions.open(host), core.sessions.open(host)];
    for (const { terminal } of [loading, broken]) terminal.setVisible(true);
    await pass(1000);
    loading.terminal.receive({ type: "fitted", size: { cols: 48, rows: 40 } });
    await pass(5000);
    expect(server.shells.map(({ options }) => options.cols)).toEqual([80, 48, 80]);
  });

  test("does not blame tmux on an account with no shell", async () => {
    Object.assign(server.script, { exec: () => ({ exitCode: 0 }), onShell: (shell) => shell.exit(0) });
    const session = await open({ resumeWithTmux: true });
    expect([statusOf(session).hasShell, session.notice.getState()]).toEqual([false, "noShell"]);
  });

  test("keeps the tab open when its tmux session cannot be ended", async () => {
    server.script.exec = (command) => ({ exitCode: Number(command.includes("kill-session")) });
    const session = await open({ resumeWithTmux: true });
    await expect(session.endTmux()).rejects.toThrow("remoteFailure");
    expect(statusOf(session).state).toBe("open");
  });

  test("gives each tab its own tmux session, and the same one after a drop", async () => {
    server.script.exec = () => ({ exitCode: 1 });
    const first = await open({ resumeWithTmux: true });
    server.dropLinks();
    await pass(2000);
    await reaches(core.sessions.open(first.host), "open");

    const [before, after, other] = server.shells.map((shell) => shell.options.command);
    expect(before).toContain("new-session -A");
    expect(after).toBe(before);
    expect(other).not.toBe(before);
  });

  test.each([
    [0, { fresh: 0, notice: null, inTmux: true }],
    [1, { fresh: 1, notice: null, inTmux: true }],
    [127, { fresh: 1, notice: "noTmux", inTmux: false }],
  ])("when the listing of sessions exits with %i", async (exitCode, expected) => {
    let fresh = 0;
    core.sessions.freshShell.subscribe(() => fresh++);
    const exec = (command) => ({ exitCode, stdout: exitCode ? "" : `session $0 0 ${/whelk-\w+-1/.exec(command)}` });
    Object.assign(server.script, { exec, onShell: (shell) => shell.print("$ ") });
    const session = await open({ resumeWithTmux: true });
    expect({ fresh, notice: session.notice.getState(), inTmux: Boolean(server.shell.options.command) }).toEqual(
      expected,
    );
  });
});
