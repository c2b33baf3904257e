import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { pass } from "../../test/fakes/tunnel-world";

const CODE = { challenge: { name: "", instruction: "", questions: [{ text: "Code:", echo: true }] }, responses: ["1"] };
const OTHER_KEY = { algo: "ssh-ed25519", fingerprint: "SHA256:other" };
const MINUTE = 60_000;

let core, server, host, prompts, code;

beforeEach(async () => {
  vi.useFakeTimers();
  core = createTestCore();
  server = core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] });
  host = await core.addHost({ password: "pw" });
  prompts = core.answerPrompts({ hostKey: () => true, challenge: () => code });
  code = ["1"];
});
afterEach(() => vi.useRealTimers());

const dials = () => core.services.transport.dials.length;
const codesAsked = () => prompts.filter(({ kind }) => kind === "challenge").length;
const setOnline = (online) => (core.services.network.emit({ online }), pass());

/** Gives text such as "failed unreachable" or "open stalled", for a tab or a connection. */
function shown({ status }) {
  const { state, failure, stalled } = status.getState();
  return [state, failure?.code, stalled && "stalled"].filter(Boolean).join(" ");
}

async function open(target = host) {
  const session = core.sessions.open(target);
  await pass();
  return session;
}

async function runOutOfRetries(failing = server) {
  failing.script.connectError = "unreachable";
  failing.dropLinks();
  await pass(14_000);
  failing.script.connectError = undefined;
}

describe("sharing", () => {
  test("tabs share one sign-in, and the last lease closes the connection", async () => {
    server.script.signIn.push({ rounds: [CODE] });
    const tabs = [core.sessions.open(host), await open(), await open()];
    expect([tabs.map(shown), dials(), codesAsked()]).toEqual([["open", "open", "open"], 1, 1]);

    for (const tab of tabs) {
      expect(server.connections.size).toBe(1);
      core.sessions.close(tab);
    }
    await pass();
    expect([server.connections.size, core.connections.active(), vi.getTimerCount()]).toEqual([0, [], 0]);
  });

  test("shells and commands get a further connection when the server has no channel left", async () => {
    Object.assign(server.script, { maxSessions: 2, exec: () => ({ stdout: "up" }) });
    const tabs = Array.from({ length: 4 }, () => core.sessions.open(host));
    await pass();
    expect([tabs.every((tab) => tab.shell), dials()]).toEqual([true, 2]);
    expect([(await tabs[0].connection.exec("uptime")).stdout, dials()]).toEqual(["up", 3]);

    core.sessions.closeAll();
    await pass();
    expect(server.connections.size).toBe(0);
  });

  test("a shell whose further connection drops comes back alone", async () => {
    server.script.maxSessions = 1;
    const [first, second] = [await open(), await open()];
    const { shell } = first;
    [...server.connections][1].end("connectionLost");
    await pass();
    expect([shown(first), shown(second)]).toEqual(["open", "reconnecting"]);
    await pass(2000);
    expect([first.shell === shell, shown(second)]).toEqual([true, "open"]);
  });

  test("a further connection that cannot be made is not taken for an account with no shell", async () => {
    server.script.maxSessions = 1;
    const first = await open();
    server.script.connectError = "connectionRefused";
    expect([shown(await open()), shown(first)]).toEqual(["failed noChannel", "open"]);
  });

  test("a server that allows no channel at all is not signed in to again", async () => {
    server.script.maxSessions = 0;
    expect([(await open()).status.getState().hasShell, dials()]).toEqual([false, 1]);
  });

  test("a wait ends with its signal, or with the user's Disconnect", async () => {
    const tab = await open();
    server.dropLinks();
    const lease = tab.connection.lease({ purpose: "job", connect: "never" });
    const stop = new AbortController();
    const waits = [lease.whenOpen(stop.signal), lease.whenOpen()].map((wait) => wait.catch(({ code }) => code));
    await pass();
    stop.abort();
    tab.disconnect();
    expect(await Promise.all(waits)).toEqual(["cancelled", "closed"]);
  });
});

describe("connecting silently", () => {
  const connect = () => {
    const lease = core.connections.of(host).lease({ purpose: "job", connect: "silently" });
    const outcome = lease.whenOpen().then(
      () => "open",
      ({ code }) => code,
    );
    return outcome.finally(() => lease.release());
  };

  test.each([
    ["open", {}],
    ["needsAnswer", { signIn: [{ password: "pw" }, { rounds: [CODE] }] }],
    ["authFailed", { signIn: [{ password: "rotated" }] }],
    ["hostKeyChanged", { hostKey: OTHER_KEY }],
  ])("ends as %s, with no prompt", async (outcome, change) => {
    core.sessions.close(await open());
    Object.assign(server.script, change);
    expect([await connect(), prompts.length, server.shells.length]).toEqual([outcome, 1, 1]);
  });

  test("sends nothing to a server whose key is unknown", async () => {
    expect([await connect(), prompts, server.authAttempts]).toEqual(["needsAnswer", [], []]);
  });

  test("asks after all once the user opens a tab", async () => {
    const outcome = connect();
    expect([shown(await open()), await outcome, dials()]).toEqual(["open", "open", 1]);
  });
});

describe("hosts behind one jump host", () => {
  let bastion, jump, tabs;

  beforeEach(async () => {
    bastion = core.services.transport.addServer("bastion.test:22", { signIn: [{ rounds: [CODE] }] });
    core.services.transport.addServer("db.test:22");
    jump = await core.addHost({ host: "bastion.test" });
    const behind = [{ password: "pw" }, { host: "db.test" }].map((each) =>
      core.addHost({ ...each, jumpHostId: jump.id }),
    );
    tabs = (await Promise.all(behind)).map((each) => core.sessions.open(each));
    await pass();
  });

  test("need one code, and one more after a drop", async () => {
    core.sessions.close(await open(jump));
    expect([tabs.map(shown), codesAsked(), bastion.connections.size]).toEqual([["open", "open"], 1, 1]);
    bastion.dropLinks();
    await pass(2000);
    expect([tabs.map(shown), codesAsked()]).toEqual([["open", "open"], 2]);
  });

  test("wait for a tap when a restart needs a code, and one tap brings back all", async () => {
    await runOutOfRetries(bastion);
    expect(tabs.map(shown)).toEqual(["failed unreachable", "failed unreachable"]);
    await pass(10 * MINUTE);
    expect([tabs.map(shown), codesAsked()]).toEqual([["failed needsAnswer", "failed needsAnswer"], 1]);
    tabs[0].connect();
    await pass();
    expect([tabs.map(shown), codesAsked()]).toEqual([["open", "open"], 2]);
  });

  test("move to a new connection when the jump host's stays silent", async () => {
    const [old] = bastion.connections;
    old.silent = true;
    await pass(2 * MINUTE);
    expect([tabs.map(shown), bastion.connections.has(old), server.shells.length]).toEqual([["open", "open"], false, 2]);
  });
});

describe("an outage", () => {
  test("spends no retry while the device is offline", async () => {
    const tab = await open();
    await setOnline(false);
    server.dropLinks();
    await pass(30 * MINUTE);
    expect([tab.status.getState(), dials()]).toEqual([{ state: "reconnecting", attempt: 1 }, 1]);
    await setOnline(true);
    expect(shown(tab)).toBe("open");
  });

  test.each([
    ["the network returns", () => setOnline(true)],
    ["the app comes forward", () => (core.services.activity.emit("active"), pass())],
    ["a minute passes", () => pass(MINUTE)],
  ])("that outlasts the retries ends by itself when %s", async (_, event) => {
    const tab = await open();
    await runOutOfRetries();
    expect(shown(tab)).toBe("failed unreachable");
    await event();
    expect(shown(tab)).toBe("open");
  });

  test("keeps its tabs waiting when the user puts off giving a code", async () => {
    const tab = await open();
    server.script.signIn.push({ rounds: [CODE] });
    code = undefined;
    server.dropLinks();
    await pass(10 * MINUTE);
    expect([shown(tab), codesAsked()]).toEqual(["failed needsAnswer", 1]);
    code = ["1"];
    tab.connection.reconnect();
    await pass();
    expect(shown(tab)).toBe("open");
  });

  test("is tried about once a minute, and stays failed meanwhile", async () => {
    const tab = await open();
    await runOutOfRetries();
    server.script.connectError = "unreachable";
    const [before, states] = [dials(), new Set()];
    tab.status.subscribe(({ state }) => states.add(state));
    await pass(60 * MINUTE);
    expect([dials() - before, [...states]]).toEqual([61, ["failed"]]);
  });

  test.each([
    ["authFailed", { signIn: [{ password: "rotated" }] }],
    ["hostKeyChanged", { hostKey: OTHER_KEY }],
  ])("is never tried again after %s", async (failure, change) => {
    const tab = await open();
    await runOutOfRetries();
    Object.assign(server.script, change);
    const before = dials();
    await pass(10 * MINUTE);
    core.services.activity.emit("active");
    tab.connection.lease({ purpose: "job", connect: "silently" });
    await setOnline(true);
    expect([shown(tab), dials() - before]).toEqual([`failed ${failure}`, 1]);
  });
});

describe("a silent connection", () => {
  /** Silences the open connection alone, as a change of address does, and waits for that to be noticed. */
  async function changeAddress() {
    const [old] = server.connections;
    old.silent = true;
    await setOnline(true);
    await pass(5000);
    return old;
  }

  test("is shown as stalled, and keeps its shell however long that lasts", async () => {
    const tab = await open();
    server.script.silent = true;
    await pass(20 * MINUTE);
    expect(shown(tab)).toBe("open stalled");
    server.script.silent = false;
    await pass(MINUTE);
    expect([shown(tab), server.shells.length, server.connections.size]).toEqual(["open", 1, 1]);
  });

  test("is noticed within 10 s of a keystroke, even with keep-alives off", async () => {
    const tab = await open(await core.addHost({ password: "pw", keepAliveSec: 0 }));
    server.script.silent = true;
    tab.terminal.send("l");
    await pass(10_000);
    expect(shown(tab)).toBe("open stalled");
  });

  test("is kept if it answers just after a new one has been made", async () => {
    const tab = await open();
    const old = await changeAddress();
    expect(server.connections.size).toBe(2);
    old.silent = false;
    await pass(MINUTE);
    expect([shown(tab), server.shells.length, [...server.connections]]).toEqual(["open", 1, [old]]);
  });

  test.each([
    ["after a moment's grace", () => pass(2000)],
    ["at once on Reconnect", (tab) => (tab.connection.reconnect(), pass())],
  ])("gives way to a new one %s", async (_, event) => {
    const tab = await open();
    const old = await changeAddress();
    await event(tab);
    expect([shown(tab), server.shells.length, server.connections.has(old)]).toEqual(["open", 2, false]);
  });

  test("is kept when another server answers at its address, which is dialled only once", async () => {
    const tab = await open();
    server.script.hostKey = OTHER_KEY;
    await changeAddress();
    await pass(10 * MINUTE);
    await setOnline(true);
    expect([shown(tab), dials(), prompts.length]).toEqual(["open stalled", 2, 1]);
  });
});

describe("a host that changes", () => {
  test("to another address gets a new connection, and its old tab says where it still is", async () => {
    const other = core.services.transport.addServer("new.test:22");
    const old = await open();
    core.store.hosts.update(host.id, { host: "new.test" });
    expect(shown(core.connections.of(host))).toBe("closed");

    const tab = core.sessions.reach(host);
    await pass();
    expect([old.title, tab.title, other.shells.length]).toEqual(["admin@web.test:22", "Web (2)", 1]);
  });

  test("only its label keeps its connection", async () => {
    const tab = await open();
    core.store.hosts.update(host.id, { label: "Shop" });
    expect([core.sessions.reach(host) === tab, tab.title]).toEqual([true, "Shop"]);
  });

  test("after a failure is no longer tried at its old address", async () => {
    await open();
    await runOutOfRetries();
    core.store.hosts.update(host.id, { host: "new.test" });
    await pass(10 * MINUTE);
    expect(server.connections.size).toBe(0);
  });

  test("by being deleted loses its tabs and its connection", async () => {
    (await open()).connection.lease({ purpose: "transfer" });
    core.hostBook.remove(host.id);
    await pass();
    expect([core.sessions.all(), server.connections.size]).toEqual([[], 0]);
  });
});

test("a connection to where a host used to lead neither sends nor replaces the new server's password", async () => {
  const { connection } = core.connections.of(host).lease({ purpose: "transfer", connect: "silently" });
  await pass();
  core.store.hosts.update(host.id, { host: "new.test" });
  await core.keychain.setHostPassword(host, "new");
  const asked = core.answerPrompts({ password: () => ({ password: "pw", save: true }) });
  connection.reconnect();
  await vi.waitUntil(() => connection.ssh, { timeout: 20_000 });
  await pass();

  const { refused, canSave } = asked.find(({ kind }) => kind === "password").question;
  expect([refused, canSave]).toEqual([undefined, false]);
  expect(await core.keychain.readSecret(core.store.credentials.all()[0])).toEqual({ password: "new" });
});
