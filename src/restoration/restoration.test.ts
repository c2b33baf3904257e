import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { refuseWrites } from "../../test/fakes/full-disk";
import { createPhone, GATE, SECRET } from "../../test/fakes/locked-phone";
import { MemoryKeyValue } from "../../test/fakes/services";
import { FakeTransport } from "../../test/fakes/transport";

let phone, core, server, prompts;

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const tabs = () => core.sessions.all().map((tab) => `${tab.title} ${tab.status.getState().state}`);
const listening = () => [...server.forwards].map(({ request }) => request.bindPort);

/** Starts a new core on a copy of the storage and a network of its own, so that the old one can change nothing. */
async function relaunch(script = {}) {
  const keyValue = Object.assign(new MemoryKeyValue(), { entries: new Map(core.services.keyValue.entries) });
  const transport = new FakeTransport();
  server = transport.addServer("web.test:22", { signIn: [SECRET], exec: () => ({ exitCode: 0 }), ...script });
  core = await phone.launch({ keyValue, transport });
  prompts = core.answerPrompts({});
  await pass();
}

async function openTab() {
  const session = core.sessions.open(core.store.hosts.get(phone.host.id));
  core.workspace.show(session);
  await pass();
  core.prompts.state
    .getState()
    .waiting.find(({ kind }) => kind === "hostKey")
    ?.answer(true);
  await pass();
  return session;
}

function addTunnel(bindPort, autoStart = false) {
  const id = randomUUID();
  core.store.tunnels.put({ id, hostId: phone.host.id, type: "dynamic", bindPort, autoStart });
  return id;
}

beforeEach(async () => {
  vi.useFakeTimers();
  phone = await createPhone({ lockOn: false });
  core = phone.app;
  await relaunch();
});
afterEach(() => vi.useRealTimers());

test("the tabs, panes and folders come back, each tab with its own tmux session", async () => {
  core.store.hosts.update(phone.host.id, { resumeWithTmux: true });
  const [first, second, third] = [await openTab(), await openTab(), await openTab()];
  core.sessions.close(first);
  core.workspace.focus(1);
  core.workspace.setSplitPercent(67);
  core.workspace.show(second, "files");
  core.files.of(second).open("/var/log");
  core.files.of(third).set({ order: "largest", showHidden: true });
  core.restoration.setScreen("session");

  for (let launches = 0; launches < 2; launches++) {
    await relaunch();
    const { panes, focused, splitPercent } = core.workspace.state.getState();
    expect(tabs()).toEqual(["Web (2) open", "Web (3) open"]);
    expect(panes.map(({ session, view }) => `${session.number} ${view}`)).toEqual(["3 terminal", "2 files"]);
    expect([focused, splitPercent, core.restoration.screen, server.connections.size]).toEqual([1, 67, "session", 1]);
    expect(core.sessions.all().map((tab) => core.files.of(tab).state.getState())).toMatchObject([
      { folder: "/var/log", order: "name", showHidden: false },
      { folder: ".", order: "largest", showHidden: true },
    ]);
    expect(server.shells.map(({ options }) => /whelk-\w+-(\d)/.exec(options.command)[1])).toEqual(["2", "3"]);
  }
});

test("a tab that showed the user's tmux session attaches to it again, at the size that it had", async () => {
  const tab = await openTab();
  tab.terminal.receive({ type: "fitted", size: { cols: 48, rows: 40 } });
  tab.tmux.otherSession.setState("work");
  await relaunch({ exec: () => ({ exitCode: 0, stdout: "session $7 0 work\n" }) });
  expect(server.shell.options).toMatchObject({ cols: 48, command: expect.stringMatching(/attach-session.*\$7/) });
});

test("a restored shell does not count as one that the user asked for", async () => {
  await openTab();
  await relaunch();
  const fresh = vi.fn();
  core.sessions.freshShell.subscribe(fresh);
  await openTab();
  for (const shell of server.shells) shell.print("$ ");
  await pass(1000);
  expect(fresh.mock.calls.map(([tab]) => tab.number)).toEqual([2]);
});

test("the tunnels that were running start again, and no others", async () => {
  const [stopped, , byHand] = [addTunnel(2001, true), addTunnel(2002, true), addTunnel(2003), addTunnel(2004)];
  await openTab();
  core.tunnels.stop(stopped);
  core.tunnels.start(byHand);
  await relaunch();
  expect(listening()).toEqual([2002, 2003]);
});

test("a tunnel with no tab comes back with no shell", async () => {
  core.sessions.close(await openTab());
  core.tunnels.start(addTunnel(2001));
  await pass();
  await relaunch();
  expect([listening(), tabs(), server.shells]).toEqual([[2001], [], []]);
});

test("nothing connects before App lock is passed, however often the app is ended there", async () => {
  addTunnel(2001, true);
  await openTab();
  await core.lock.turnOn("a long enough passphrase", GATE);
  await relaunch();
  await relaunch();
  core.services.network.emit({ online: true });
  await pass(600_000);
  expect([core.services.transport.dials, tabs()]).toEqual([[], []]);

  await core.lock.unlock(GATE);
  await pass();
  expect([tabs(), listening()]).toEqual([["Web open"], [2001]]);
});

test("launches with no network lose nothing, and connect once it returns", async () => {
  addTunnel(2001, true);
  await openTab();
  await relaunch({ connectError: "unreachable" });
  await relaunch({ connectError: "unreachable" });
  server.script.connectError = undefined;
  core.services.network.emit({ online: true });
  await pass();
  expect([tabs(), listening()]).toEqual([["Web open"], [2001]]);
});

test("a host that needs an answer waits for Reconnect, and asks nothing", async () => {
  addTunnel(2001, true);
  await openTab();
  core.store.hosts.update(phone.host.id, { credentialId: undefined });
  await relaunch();
  await relaunch();
  expect([core.sessions.all()[0].status.getState().failure.code, prompts]).toEqual(["needsAnswer", []]);

  core.answerPrompts({ password: () => ({ ...SECRET, save: false }) });
  core.sessions.all()[0].connect();
  await pass();
  expect([tabs(), listening()]).toEqual([["Web open"], [2001]]);
});

test("a tunnel that a changed key kept from starting runs once the user has replaced the key", async () => {
  addTunnel(2001, true);
  await openTab();
  await relaunch({ hostKey: { algo: "ssh-ed25519", fingerprint: "SHA256:other" } });
  expect([prompts, server.authAttempts]).toEqual([[], []]);

  core.answerPrompts({ hostKey: () => true });
  core.sessions.all()[0].connect();
  await pass();
  expect(listening()).toEqual([2001]);
});

test.each([
  ["was disconnected", async (tab) => tab.disconnect()],
  ["was refused", () => relaunch({ signIn: [{ password: "changed" }] })],
  ["met a changed key", () => relaunch({ hostKey: { algo: "ssh-ed25519", fingerprint: "SHA256:other" } })],
])("a tab that %s comes back without connecting", async (_, end) => {
  addTunnel(2001, true);
  await end(await openTab());
  await relaunch();
  await pass(600_000);
  expect([tabs(), core.services.transport.dials]).toEqual([["Web closed"], []]);

  core.sessions.all()[0].connect();
  await pass();
  expect([tabs(), listening()]).toEqual([["Web open"], [2001]]);
});

test.each([
  ["its host is deleted", () => core.hostBook.remove(phone.host.id)],
  ["its host is edited to lead elsewhere", () => core.store.hosts.update(phone.host.id, { username: "root" })],
  ["everything is erased", () => core.lock.eraseEverything()],
  [
    "it is closed on a full device",
    (tab) => (refuseWrites(core.services.keyValue, "workspace"), core.sessions.close(tab)),
  ],
  ["the stored workspace is damaged", () => core.services.keyValue.set("workspace", "{ cut off")],
])("a tab does not come back once %s", async (_, change) => {
  addTunnel(2001, true);
  await change(await openTab());
  await relaunch();
  expect([tabs(), core.services.transport.dials]).toEqual([[], []]);
});

test("a browser that acted as root comes back as the user", async () => {
  const browser = core.files.of(await openTab());
  browser.state.setState({ access: browser.root, folder: "/root" });
  await relaunch();
  const { access, folder } = core.files.of(core.sessions.all()[0]).state.getState();
  expect([access.isRoot, folder, server.commands]).toEqual([false, "/root", []]);
});

test("a tab that has reconnected to where its edited host leads comes back there, without its old folder", async () => {
  const tab = await openTab();
  core.files.of(tab).open("/home/admin");
  core.store.hosts.update(phone.host.id, { username: "deploy" });
  tab.connect();
  await pass();
  await relaunch();
  expect(core.services.transport.dials).toMatchObject([{ username: "deploy" }]);
  expect([tabs(), core.files.of(core.sessions.all()[0]).state.getState().folder]).toEqual([["Web open"], "."]);
});

test("a viewed file comes back as the user, and signs in no further than its tab does", async () => {
  const tab = await openTab();
  core.viewers.open({ access: core.files.of(tab).root, path: "/var/log/syslog" });
  await relaunch({ signIn: [{ password: "another" }] });
  expect([core.restoration.reopenViewer(), core.restoration.reopenViewer()]).toEqual([true, false]);
  const attempts = server.authAttempts.length;
  await pass(60_000);
  const { subject } = core.viewers.state.getState().viewer;
  expect([subject.path, subject.access.isRoot]).toEqual(["/var/log/syslog", false]);
  expect([prompts, server.authAttempts.length]).toEqual([[], attempts]);
});

test.each([
  ["that was closed", { path: "/var/log/syslog" }, true],
  ["of a command", { title: "nginx", startCommand: () => new Promise(() => {}) }, false],
])("a viewer %s does not come back", async (_, subject, closes) => {
  const viewer = core.viewers.open({ access: core.files.of(await openTab()).user, ...subject });
  if (closes) core.viewers.close(viewer);
  await relaunch();
  expect(core.restoration.reopenViewer()).toBe(false);
});
