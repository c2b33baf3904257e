import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { FakeTransport } from "../../test/fakes/transport";
import { createTunnelWorld, pass } from "../../test/fakes/tunnel-world";
import { isOn } from "./status";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** A bind is answered late and a close takes effect late, so that steps overlap with both. */
class SlowTransport extends FakeTransport {
  async connect(options, signal) {
    const connection = await super.connect(options, signal);
    const open = connection.forward.bind(connection);
    connection.forward = async (request, report) => {
      const forward = await open(request, report);
      await sleep(10);
      return { ...forward, close: () => sleep(20).then(forward.close) };
    };
    return connection;
  }
}

const steps = {
  start: ({ tunnels }, id) => tunnels.start(id),
  stop: ({ tunnels }, id) => tunnels.stop(id),
  toggle: ({ tunnels }, id) => [tunnels.stop(id), tunnels.start(id)],
  edit: ({ store }, id) => store.tunnels.update(id, { destPort: store.tunnels.get(id).destPort + 1 }),
  open: ({ sessions }, _, site) => sessions.open(site.host),
  reconnect: ({ sessions }, _, site) => sessions.reach(site.host),
  close: ({ sessions }, _, site) =>
    sessions
      .all()
      .filter(({ host }) => host.id === site.host.id)
      .forEach((tab, at) => at || sessions.close(tab)),
  drop: (_, __, site) => site.server.dropLinks(),
  down: (_, __, { server }) => [(server.script.connectError = "unreachable"), server.dropLinks()],
  up: (_, __, { server }) => (server.script.connectError = undefined),
  resume: ({ services }) => ["background", "active"].forEach((state) => services.activity.emit(state)),
};

const script = fc.array(
  fc.record({
    step: fc.constantFrom("start", "start", ...Object.keys(steps)),
    target: fc.nat(3),
    waitMs: fc.constantFrom(undefined, 0, 5, 15, 2000, 15_000),
  }),
  { maxLength: 30, size: "max" },
);

test("whatever happens, each state is true and no listener leaks", async () => {
  const property = fc.asyncProperty(script, async (moves) => {
    vi.clearAllTimers();
    const world = await createTunnelWorld({
      transport: new SlowTransport(),
      background: { suspends: true, keepAwake() {}, release() {} },
    });
    const { tunnels, sessions, store, web, db } = world;
    const alone = [
      web.addTunnel({ type: "remote" }),
      web.addTunnel({ type: "dynamic", bindPort: 1080, autoStart: true }),
    ];
    const rivals = [web.addTunnel({ destPort: 1000 }), db.addTunnel({ destPort: 2000, autoStart: true })];
    const ids = [...alone, ...rivals];
    const errors = new Set();
    tunnels.state.subscribe(() => alone.forEach((id) => errors.add(tunnels.statusOf(id).lastError)));

    for (const { step, target, waitMs } of moves) {
      const id = ids[target];
      steps[step](world, id, target === 3 ? db : web);
      if (step === "start" || step === "stop") expect(isOn(tunnels.statusOf(id))).toBe(step === "start");
      if (waitMs !== undefined) await pass(waitMs);
    }
    await pass(20_000);

    const active = ids.filter((id) => tunnels.statusOf(id).state === "active").map((id) => store.tunnels.get(id));
    const listening = [...web.server.forwards, ...db.server.forwards].map(({ request }) => request);
    const describe = (all) => all.map(({ type, destPort }) => `${type} ${destPort}`).sort();
    expect(describe(listening)).toEqual(describe(active));
    expect([...errors].filter((code) => code && code !== "unreachable")).toEqual([]);
    for (const { state, awaits, via } of tunnels.state.getState().values()) {
      expect(state).toMatch(/active|failed/);
      expect(via.status.getState().state).toBe(state === "active" || awaits === "port" ? "open" : "failed");
      if (awaits !== "port") continue;
      const holders = rivals
        .map((id) => tunnels.statusOf(id))
        .filter((rival) => isOn(rival) && rival.awaits !== "port");
      expect(holders).toHaveLength(1);
    }

    sessions.closeAll();
    await pass(1000);
    const left = [tunnels.state.getState(), world.services.transport.busyPorts, web.server.busyPorts];
    expect([...left.map(({ size }) => size), vi.getTimerCount()]).toEqual([0, 0, 0, 0]);
  });
  await fc.assert(property, { seed: 8080, numRuns: 100 });
});
