import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { healthyServer } from "../../test/fakes/healthy-server";
import { CONTAINERS, sickServer } from "../../test/fakes/sick-server";
import type { FakeServer } from "../../test/fakes/transport-server";
import { addServerHost } from "../../test/harness/core-host";
import { LINGER_MS, Overview } from "./overview";
import { filterRows, FILTERS } from "./rows";

let core, transport;
beforeEach(() => {
  vi.useFakeTimers();
  core = createTestCore();
  transport = core.services.transport;
});
afterEach(() => vi.useRealTimers());

const pass = (ms = 1000) => vi.advanceTimersByTimeAsync(ms);

async function setUp(scripts) {
  const servers: Record<string, FakeServer> = {};
  const hosts = [];
  for (const label of Object.keys(scripts)) {
    const { script } = (servers[label] = transport.addServer(`${label}:22`, {
      onCommand: healthyServer(),
      ...scripts[label],
    }));
    hosts.push(
      await addServerHost(core, { host: label, port: 22, username: "admin", hostKey: script.hostKey }, { label }),
    );
  }
  const overview = new Overview(core.connections, core.services.activity, hosts);
  const rows = overview.rows.getState;
  const conditions = () => rows().map(({ host, condition }) => `${host.label} ${condition}`);
  return { overview, servers, hosts, rows, conditions, age: () => Date.now() - rows()[0].sample.takenAt };
}

test("the hosts in trouble come first, and a host with a question waits for a tap", async () => {
  const prompts = core.answerPrompts({ password: () => ({ password: "pw", save: false }) });
  const { overview, hosts, rows, conditions } = await setUp({
    locked: { signIn: [{ password: "pw" }] },
    fine: {},
    router: { onCommand: (command) => command.exit(127) },
    filling: { onCommand: healthyServer({ diskShare: 0.85 }) },
    down: { connectError: "unreachable" },
    sick: { onCommand: sickServer() },
  });
  await pass();
  expect(transport.dials).toEqual([]);

  overview.watch();
  await pass(100_000);
  expect(conditions()).toEqual([
    "sick critical",
    "down unreachable",
    "filling high",
    "locked needsAnswer",
    "router unknown",
    "fine healthy",
  ]);
  expect(FILTERS.map((filter) => filterRows(rows(), filter).length)).toEqual([6, 2, 1, 1, 1, 1]);
  expect([prompts.length, transport.dials.filter(({ host }) => host !== "down").length]).toEqual([0, 5]);

  overview.answer(hosts[0].id);
  await pass();
  expect(conditions().slice(-2)).toEqual(["locked healthy", "fine healthy"]);
  overview.disconnect();
  await pass();
  expect(core.connections.active()).toEqual([]);
});

test("it samples only while it is on screen, and disconnects after a while out of sight", async () => {
  const { overview, conditions, age } = await setUp({ web: {} });
  const stop = overview.watch();
  await pass(61_000);
  expect(age()).toBeLessThan(overview.intervalMs);

  core.services.activity.emit("background");
  await pass(60_000);
  expect([core.services.background.awake, core.connections.active()[0].hasWorkAtRisk]).toEqual([false, false]);
  core.services.activity.emit("active");
  expect(age()).toBeGreaterThan(60_000);
  expect(conditions()).toEqual(["web healthy"]);
  await pass();
  expect([age(), transport.dials.length]).toEqual([1000, 1]);

  stop();
  await pass(LINGER_MS + 1000);
  expect(core.connections.active()).toEqual([]);
  overview.watch();
  await pass();
  expect([age(), conditions()]).toEqual([800, ["web healthy"]]);
});

test("a host that falls silent comes first with its last figures, stays there, and recovers by itself", async () => {
  const play = healthyServer();
  const onCommand = (command) => {
    play(command);
    const { onInput } = command;
    command.onInput = (text) => servers.b.script.silent || onInput(text);
  };
  const { overview, servers, conditions, age } = await setUp({ a: {}, b: { onCommand } });
  overview.watch();
  await pass();
  servers.b.script.silent = true;
  await pass(overview.oldAfterMs + 1000);
  for (let second = 0; second < 600; second++) {
    expect(conditions()).toEqual(["b unreachable", "a healthy"]);
    if (second === 60) for (const connection of servers.b.connections) connection.end("connectionLost");
    await pass();
  }
  expect(age()).toBeGreaterThan(600_000);

  servers.b.script.silent = false;
  await pass(90_000);
  expect(conditions()).toEqual(["a healthy", "b healthy"]);
});

test("a dropped connection does not ask for a typed password again", async () => {
  const prompts = core.answerPrompts({ password: () => ({ password: "pw", save: false }) });
  const { overview, servers, hosts, conditions } = await setUp({ web: { signIn: [{ password: "pw" }] } });
  overview.watch();
  await pass();
  overview.answer(hosts[0].id);
  await pass();
  for (const connection of servers.web.connections) connection.end("connectionLost");
  await pass(60_000);
  expect([conditions(), prompts.length, transport.dials.length]).toEqual([["web healthy"], 1, 3]);
});

test("a failed container counts, until the host is edited to lead elsewhere", async () => {
  const { overview, hosts, rows } = await setUp({ web: { onCommand: healthyServer({ containers: CONTAINERS }) } });
  overview.watch();
  await pass();
  expect(rows()).toMatchObject([{ condition: "critical", problems: [{ container: { name: "shop-api" } }] }]);

  core.store.hosts.update(hosts[0].id, { host: "elsewhere" });
  await pass(overview.intervalMs);
  expect(rows()).toMatchObject([{ condition: "needsAnswer", sample: undefined }]);
  expect(core.connections.active()).toEqual([]);
});
