import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { addServerHost } from "../../test/harness/core-host";
import { FleetRun } from "./fleet-run";

let core, transport;
beforeEach(() => {
  vi.useFakeTimers();
  core = createTestCore();
  transport = core.services.transport;
});
afterEach(() => vi.useRealTimers());

const pass = (ms = 10) => vi.advanceTimersByTimeAsync(ms);
const states = (run) => run.jobs.map(({ progress }) => progress.getState().state);
const dialsTo = (name) => transport.dials.filter(({ host }) => host === name).length;
const uptime = (connection, signal) => connection.exec("uptime", "", signal);

async function addServer(name, script = {}, fields = {}) {
  const server = transport.addServer(`${name}:22`, { exec: () => ({ stdout: name }), ...script });
  const address = { host: name, port: 22, username: "admin", hostKey: server.script.hostKey };
  return { server, ...(await addServerHost(core, address, fields)) };
}

test("each host has its own result, nobody is prompted, and nothing stays connected", async () => {
  const prompts = core.answerPrompts({});
  const hosts = [
    await addServer("a"),
    await addServer("b", { connectError: "unreachable" }),
    await addServer("c", { signIn: [{ password: "pw" }] }),
  ];
  const run = new FleetRun(core.connections, hosts, uptime);
  await pass(120_000);
  expect(run.jobs.map(({ progress }) => progress.getState())).toMatchObject([
    { state: "done", result: { stdout: "a" } },
    { state: "failed", error: { code: "unreachable" }, wasStarted: false },
    { state: "needsAnswer" },
  ]);
  expect([prompts, core.connections.active(), transport.dials.length]).toEqual([[], [], 3]);
  expect(run.state.getState().pending).toBe(0);
});

test("one answer to a jump host lets all the hosts behind it go on", async () => {
  const prompts = core.answerPrompts({ password: () => ({ password: "pw", save: false }) });
  const { id: jumpHostId } = await addServer("gate", { signIn: [{ password: "pw" }] });
  const hosts = await Promise.all(["a", "b", "c"].map((name) => addServer(name, {}, { jumpHostId })));
  const run = new FleetRun(core.connections, hosts, uptime, 1);
  await pass();
  expect([states(run), dialsTo("gate")]).toEqual([Array(3).fill("needsAnswer"), 1]);

  run.answer(run.jobs[1]);
  await pass();
  expect([states(run), dialsTo("gate"), prompts.length]).toEqual([Array(3).fill("done"), 2, 1]);
  expect(core.connections.active()).toEqual([]);
});

test("a passphrase that is not saved is typed once for a run, and again for the next", async () => {
  const prompts = core.answerPrompts({ passphrase: () => "phrase" });
  const key = await core.keychain.generateKey("Key", { algo: "ed25519", passphrase: "phrase", savePassphrase: false });
  const signIn = [{ publicKey: key.publicKey }];
  const fields = { credentialId: key.id, authMethod: "keyPassphrase" };
  const hosts = await Promise.all(["a", "b", "c"].map((name) => addServer(name, { signIn }, fields)));
  const settled = async (run) => {
    await vi.waitUntil(() => run.state.getState().pending === 0, { timeout: 20_000 });
    return states(run);
  };
  const run = new FleetRun(core.connections, hosts, uptime, 1);
  await settled(run);
  run.answer(run.jobs[1]);
  expect([await settled(run), prompts.length]).toEqual([Array(3).fill("done"), 1]);
  expect(await settled(new FleetRun(core.connections, hosts, uptime))).toEqual(Array(3).fill("needsAnswer"));
});

test("a server gets five sign-ins at a time, without holding up another, and Cancel ends the rest", async () => {
  const slow = await Promise.all(Array.from({ length: 20 }, () => addServer("slow", { silent: true })));
  const run = new FleetRun(core.connections, [...slow, await addServer("quick")], uptime);
  await pass();
  expect([dialsTo("slow"), states(run).at(-1)]).toEqual([5, "done"]);

  run.cancel();
  await pass();
  expect(run.jobs[19].progress.getState()).toMatchObject({ error: { code: "cancelled" }, wasStarted: false });
  expect([dialsTo("slow"), run.state.getState().pending, core.connections.active()]).toEqual([5, 0, []]);
});

test("a host that is turned away is dialled once more", async () => {
  const busy = await addServer("busy", { connectError: "notSsh" });
  const run = new FleetRun(core.connections, [busy, await addServer("web", { connectError: "notSsh" })], uptime);
  await pass();
  busy.server.script.connectError = undefined;
  await pass(120_000);
  expect([states(run), transport.dials.length]).toEqual([["done", "failed"], 4]);
});

test("work that a dropped link cut short is not started again", async () => {
  const host = await addServer("a", { exec: () => new Promise(() => {}) });
  const run = new FleetRun(core.connections, [host], uptime);
  await pass();
  host.server.dropLinks();
  await pass(120_000);
  expect(run.jobs[0].progress.getState()).toMatchObject({ state: "failed", wasStarted: true });
  expect(host.server.commands).toHaveLength(1);
});

test("hosts that take turns can be stopped at a result", async () => {
  const run = new FleetRun(core.connections, [await addServer("a"), await addServer("b")], uptime, 1);
  run.state.subscribe(() => states(run).includes("done") && run.cancel());
  await pass();
  expect([states(run), dialsTo("b")]).toEqual([["done", "failed"], 0]);
});

test("a host that is deleted before its turn is not connected to, then or on a retry", async () => {
  const run = new FleetRun(core.connections, [await addServer("a"), await addServer("b")], uptime, 1);
  core.hostBook.remove(run.jobs[1].host.id);
  await pass();
  run.retry(run.jobs);
  await pass();
  expect([states(run), dialsTo("b")]).toEqual([["done", "failed"], 0]);
});
