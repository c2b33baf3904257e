import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { sickServer } from "../../test/fakes/sick-server";
import { applyChange, describeChange, serviceChange } from "./commands";
import { SAMPLE_INTERVAL_MS, StatusMonitor } from "./monitor";
import type { Container } from "./sample";

afterEach(() => void vi.useRealTimers());

async function setUp(play: (command) => void = sickServer()) {
  const core = createTestCore();
  const commands = [];
  const onCommand = (command) => {
    commands.push(command);
    play(command);
  };
  const server = core.services.transport.addServer("web.test:22", { onCommand });
  core.answerPrompts({ hostKey: () => true });
  const connection = core.connections.of(await core.addHost());
  const tab = connection.lease({ purpose: "tab" });
  await tab.whenOpen();
  onTestFinished(() => connection.close());
  vi.useFakeTimers();
  const monitor = new StatusMonitor(connection, core.services.activity);
  const running = () => commands.filter((command) => command.running).length;
  return { core, server, connection, tab, monitor, commands, running, state: monitor.state.getState };
}

test("it samples over one channel, and only while it is watched and the app is in front", async () => {
  const { core, monitor, commands, running, state } = await setUp();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(commands).toHaveLength(0);

  const stop = monitor.watch();
  await vi.advanceTimersByTimeAsync(2.5 * SAMPLE_INTERVAL_MS);
  expect([commands.length, state().history.length]).toEqual([1, 4]);

  core.services.activity.emit("background");
  await vi.advanceTimersByTimeAsync(20_000);
  expect([running(), state().history.length]).toEqual([0, 4]);

  core.services.activity.emit("active");
  await vi.advanceTimersByTimeAsync(500);
  expect(
    state()
      .history.map(({ cpu }) => (cpu ? "#" : " "))
      .join(""),
  ).toBe(" ###         #");

  stop();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([running(), commands.length, state().error]).toEqual([0, 2, undefined]);
});

test("another section is asked for at once, and only while it is shown", async () => {
  const { monitor, state } = await setUp();
  onTestFinished(monitor.watch());
  await vi.advanceTimersByTimeAsync(500);
  monitor.show("processes");
  await vi.advanceTimersByTimeAsync(500);
  const byName = (name) => state().sample.processes.find((each) => each.name === name);
  expect(byName("node")).toMatchObject({ cpu: 0.94, memoryBytes: 150_000 * 4096 });
  expect([byName("node"), byName("nginx")].map((each) => monitor.needsSudoFor(each))).toEqual([false, true]);

  monitor.show(undefined);
  await vi.advanceTimersByTimeAsync(500);
  expect(state().sample.processes).toBeUndefined();
});

test("the figures stay through a drop, and go on after the reconnect", async () => {
  const { server, monitor, commands, running, state } = await setUp();
  onTestFinished(monitor.watch());
  await vi.advanceTimersByTimeAsync(500);
  server.dropLinks();
  expect(state().sample).toBeDefined();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([commands.length, running(), state().error]).toEqual([2, 1, undefined]);
});

test("a shell that is killed is replaced, and a login that hangs is not taken for an account without sh", async () => {
  const play = sickServer();
  let hangs = false;
  const { monitor, commands, running, state } = await setUp((command) => hangs || play(command));
  onTestFinished(monitor.watch());
  await vi.advanceTimersByTimeAsync(500);
  commands[0].exit(null);
  await vi.advanceTimersByTimeAsync(5000);
  expect([commands.length, running(), state().error]).toEqual([2, 1, undefined]);

  hangs = true;
  commands[1].exit(null);
  await vi.advanceTimersByTimeAsync(60_000);
  expect([commands.length, running(), state().error]).toMatchObject([3, 0, { code: "stalled" }]);
});

test("a later visit starts with the figures of the one before, while they are recent", async () => {
  const { core, connection, monitor, state } = await setUp();
  const stop = monitor.watch();
  await vi.advanceTimersByTimeAsync(500);
  stop();
  const firstSample = () => new StatusMonitor(connection, core.services.activity).state.getState().sample;
  expect(firstSample()).toEqual(state().sample);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(firstSample()).toBeUndefined();
});

test("a restart names a container by its id, and outlasts the last tab", async () => {
  const { connection, tab, commands } = await setUp(() => {});
  const container = { engine: "docker", id: "0123456789ab", name: "db" } as Container;
  const outcome = applyChange(connection, serviceChange(container, "restart"));
  await vi.advanceTimersByTimeAsync(500);
  tab.release();
  await vi.advanceTimersByTimeAsync(500);
  commands[0].exit(0);
  expect([await outcome, commands[0].command]).toEqual([{ kind: "done" }, "sh -c 'docker restart 0123456789ab'"]);
  expect(connection.status.getState().state).toBe("closed");
});

test("a change that the link cuts off has an unknown result, and is not sent again", async () => {
  const { server, connection, commands } = await setUp(() => {});
  const change = serviceChange({ name: "-.mount", description: "", state: "failed", health: "failed" }, "restart");
  expect(describeChange(change, true)).toBe("sudo systemctl restart -- -.mount");
  const outcome = applyChange(connection, change, {});
  await vi.advanceTimersByTimeAsync(500);
  server.dropLinks();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([await outcome, commands.length]).toEqual([{ kind: "unknown" }, 1]);
});
