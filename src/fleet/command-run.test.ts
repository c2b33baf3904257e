import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { playFleetScript } from "../../test/fakes/fleet-script";
import { startRun } from "../../test/harness/command-runs";
import { addServerHost } from "../../test/harness/core-host";
import { isOneSudoCall } from "./sudo-hints";

let core, sent, commands;
beforeEach(() => {
  vi.useFakeTimers();
  [core, sent, commands] = [createTestCore(), [], {}];
});
afterEach(() => vi.useRealTimers());

async function addHost(name, script = {}) {
  const onCommand = playFleetScript((command) => {
    sent.push(name);
    commands[name] = command;
  });
  const server = core.services.transport.addServer(`${name}:22`, { onCommand, ...script });
  return addServerHost(core, { host: name, port: 22, username: "admin", hostKey: server.script.hostKey });
}

const addHosts = (names) => Promise.all([...names].map((name) => addHost(name)));

async function outcomesAfter(ms, run) {
  await vi.advanceTimersByTimeAsync(ms);
  return run.state.getState().results.map(({ outcome }) => outcome.exitCode ?? outcome.is);
}

test("each host has its own status and time, and running again reaches only the hosts named", async () => {
  const hosts = await addHosts("abc");
  const run = startRun(core, hosts, "deploy");
  expect(await outcomesAfter(1000, run)).toEqual(["running", "running", "running"]);
  commands.a.exit(0);
  commands.b.print("no space\n");
  commands.b.exit(1);
  expect(await outcomesAfter(1000, run)).toEqual([0, 1, "running"]);
  expect(run.state.getState().results[0].durationMs).toBe(1000);

  run.runAgain(hosts.slice(1));
  run.runAgain(hosts.slice(1));
  expect(await outcomesAfter(1000, run)).toEqual([0, "running", "running"]);
  expect([sent, run.state.getState().results[1].output.lines]).toEqual([["a", "b", "c", "b"], []]);
});

test("output from many hosts is published in few batches, and is not decoded until it is read", async () => {
  const names = Array.from({ length: 50 }, (_, index) => `web-${index}`);
  const run = startRun(core, await addHosts(names), "upgrade");
  await vi.advanceTimersByTimeAsync(2000);
  const [silent] = run.state.getState().results;
  const published = vi.fn();
  run.state.subscribe(published);
  using decode = vi.spyOn(TextDecoder.prototype, "decode");

  for (let line = 0; line < 20; line++) {
    for (const name of names.slice(1)) commands[name].print(`${name}\n`);
    await vi.advanceTimersByTimeAsync(100);
  }
  const { results, groups } = run.state.getState();
  expect([published.mock.calls.length, decode.mock.calls.length, groups.length]).toEqual([2, 0, 50]);
  expect(results[0]).toBe(silent);
  expect(results[1].output.lines).toContain("web-1");
});

test("in turn, the first failure stops the rest until the user goes on", async () => {
  const hosts = await addHosts("abcd");
  const run = startRun(core, hosts, "deploy", { inTurn: true });
  expect(await outcomesAfter(1000, run)).toEqual(["running", "queued", "queued", "queued"]);
  commands.a.exit(0);
  await vi.advanceTimersByTimeAsync(1000);
  commands.b.exit(2);
  expect(await outcomesAfter(60_000, run)).toEqual([0, 2, "skipped", "skipped"]);
  expect([sent, core.connections.active()]).toEqual([["a", "b"], []]);

  run.runAgain(hosts.slice(2));
  expect(await outcomesAfter(1000, run)).toEqual([0, 2, "running", "queued"]);
});

test.each([
  ["notRun", { connectError: "unreachable" }],
  ["needsAnswer", { signIn: [{ password: "pw" }] }],
  ["unknown", { onCommand: playFleetScript((command) => command.cut("connectionLost")) }],
])("in turn, a host that ends as %s stops the rest too", async (outcome, script) => {
  const run = startRun(core, [await addHost("a", script), await addHost("b")], "deploy", { inTurn: true });
  expect([await outcomesAfter(600_000, run), sent]).toEqual([[outcome, "skipped"], []]);
});

test("a host with a question prompts only after a tap", async () => {
  const prompts = core.answerPrompts({ password: () => ({ password: "pw" }) });
  const hosts = [await addHost("a", { signIn: [{ password: "pw" }] }), await addHost("b")];
  const run = startRun(core, hosts, "deploy");
  expect([await outcomesAfter(1000, run), prompts]).toEqual([["needsAnswer", "running"], []]);
  commands.b.exit(0);
  await vi.advanceTimersByTimeAsync(1000);
  hosts.forEach((host) => run.answer(host));
  expect([await outcomesAfter(1000, run), sent]).toEqual([
    ["running", 0],
    ["b", "a"],
  ]);
});

test("Stop says stopped only where the server confirms it", async () => {
  const run = startRun(core, await addHosts("abc"), "deploy");
  await vi.advanceTimersByTimeAsync(1000);
  commands.b.onInput = () => {};
  commands.c.onInput = () => commands.c.exit(0);
  run.stop();
  expect([await outcomesAfter(6000, run), core.connections.active()]).toEqual([["stopped", "unknown", 0], []]);
});

test.each([
  ["sudo systemctl restart 'nginx'", true],
  ["sudo cat /etc/shadow > copy", false],
  ["sudo apt update && git pull", false],
  ["sudo rm -r ~/cache", false],
  ["sudoedit x", false],
])("%s is run as root unasked: %s", (command, expected) => expect(isOneSudoCall(command)).toBe(expected));
