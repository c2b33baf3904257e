import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTunnelWorld, pass, runOutOfRetries } from "../../test/fakes/tunnel-world";

let world, system;

beforeEach(async () => {
  vi.useFakeTimers();
  system = { held: undefined, awake: false };
  world = await createTunnelWorld({
    background: {
      hold: ({ title }) => (system.held = title),
      keepAwake: (awake) => (system.awake = awake),
      release: () => (system = { held: undefined, awake: false }),
    },
  });
  world.background.setNotice((count) => ({ title: count }));
});
afterEach(() => vi.useRealTimers());

test("the app is held while any host is connected, with or without a tab", async () => {
  const [tab, tunnel] = [await world.web.open(), world.db.addTunnel()];
  await world.start(tunnel);
  await pass(1000);
  expect(system).toEqual({ held: 2, awake: false });
  world.sessions.close(tab);
  await pass(1000);
  expect(system.held).toBe(1);
  world.tunnels.stop(tunnel);
  expect(system.held).toBeUndefined();
});

test("the hold lasts from one host's job to the next, since Android allows no new one from the background", async () => {
  const startJob = ({ host }) => world.connections.of(host).lease({ purpose: "job" });
  const first = startJob(world.web);
  await pass(1000);
  const calls = ["hold", "release"].map((name) => vi.spyOn(world.services.background, name));
  first.release();
  startJob(world.db);
  await pass(1000);
  expect([system.held, calls.flatMap(({ mock }) => mock.calls)]).toEqual([1, []]);
});

test("the processor stays awake for a transfer or a tunnel's client, and for no longer", async () => {
  await world.start(world.web.addTunnel());
  const [forward] = world.web.server.forwards;
  const lease = world.connections.of(world.web.host).lease({ purpose: "transfer" });
  const steps = [
    () => {},
    () => lease.release(),
    ...[1, 0].map((connections) => () => forward.report({ connections })),
  ];
  expect(steps.map((step) => (step(), system.awake))).toEqual([true, false, true, false]);
});

test("the processor stays awake for the retries, but not while offline or after them", async () => {
  await world.web.open();
  world.web.server.dropLinks();
  await pass();
  expect(system.awake).toBe(true);
  world.services.network.emit({ online: false });
  expect(system.awake).toBe(false);

  world.services.network.emit({ online: true });
  await pass();
  await runOutOfRetries(world.web);
  expect(system).toEqual({ held: 1, awake: false });
});

test("a transfer on a connection that stays silent lets the processor sleep", async () => {
  (await world.web.open()).connection.lease({ purpose: "transfer" });
  world.web.server.script.silent = true;
  await pass(2 * 60_000);
  expect(system.awake).toBe(true);
  await pass(5 * 60_000);
  expect(system.awake).toBe(false);
  world.web.server.script.silent = false;
  await pass();
  expect(system.awake).toBe(true);
});
