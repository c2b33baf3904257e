import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { sickServer } from "../../test/fakes/sick-server";
import { applyChange, describeChange, serviceChange } from "./commands";
import { SAMPLE_INTERVAL_MS, StatusMonitor } from "./monitor";

afterEach(() => void vi.useRealTimers());

async function setUp(play = sickServer()) {
  const core = createTestCore();
  const commands = [];
  const onCommand = (command) => {
    commands.push(command);
    play(command);
  };
  const server = core.services.transport.addServer("web.test:22", { onCommand });
  core.answerPrompts({ hostKey: () => true });
  const connection = core.connections.of(await core.addHost());
  await connection.lease({ purpose: "tab" }).whenOpen();
  onTestFinished(() => connection.close());
  vi.useFakeTimers();
  const monitor = new StatusMonitor(connection, core.services.activity);
  const running = () => commands.filter((command) => command.running).length;
  return { core, server, connection, monitor, commands, running, state: monitor.state.getState };
}

test("it samples over one channel, and only while it is watched and the app is in front", async () => {
  const { core, monitor, commands, running, state } = await setUp();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(commands).toHaveLength(0);

  const stop = monitor.watch();
  await vi.advanceTimersByTimeAsync(2.5 * SAMPLE_INTERVAL_MS);
  expect([commands.length, state().history.length]).toEqual([1, 3]);

  core.services.activity.emit("background");
  await vi.advanceTimersByTimeAsync(20_000);
  expect([running(), state().history.length]).toEqual([0, 3]);

  core.services.activity.emit("active");
  await vi.advanceTimersByTimeAsync(100);
  expect(
    state()
      .history.map(({ cpu }) => (cpu ? "#" : " "))
      .join(""),
  ).toBe("###          #");

  stop();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([running(), commands.length, state().error]).toEqual([0, 2, undefined]);
});

test("another section is asked for at once, and only while it is shown", async () => {
  const { monitor, state } = await setUp();
  onTestFinished(monitor.watch());
  await vi.advanceTimersByTimeAsync(100);
  monitor.show("processes");
  await vi.advanceTimersByTimeAsync(100);
  const byName = (name) => state().sample.processes.find((each) => each.name === name);
  expect(byName("node")).toMatchObject({ cpu: 0.94, memoryBytes: 150_000 * 4096 });
  expect([byName("node"), byName("nginx")].map((each) => monitor.needsSudoFor(each))).toEqual([false, true]);

  monitor.show(undefined);
  await vi.advanceTimersByTimeAsync(100);
  expect(state().sample.processes).toBeUndefined();
});

test("the figures stay through a drop, and go on after the reconnect", async () => {
  const { server, monitor, commands, running, state } = await setUp();
  onTestFinished(monitor.watch());
  await vi.advanceTimersByTimeAsync(100);
  server.dropLinks();
  expect(state().sample).toBeDefined();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([commands.length, running(), state().error]).toEqual([2, 1, undefined]);
});

test("a change that the link cuts off has an unknown result, and is not sent again", async () => {
  const { server, connection, commands } = await setUp(() => {});
  const change = serviceChange({ name: "-.mount", description: "", state: "failed", health: "failed" }, "restart");
  expect(describeChange(change, true)).toBe("sudo systemctl restart -- -.mount");
  const outcome = applyChange(connection, change, {});
  await vi.advanceTimersByTimeAsync(100);
  server.dropLinks();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([await outcome, commands.length]).toEqual([{ kind: "unknown" }, 1]);
});
