import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { AppError } from "~/errors/app-error";
import { createTunnelWorld, pass, runOutOfRetries, TYPES } from "../../test/fakes/tunnel-world";

let world, tunnels, web, start, shown;

async function setUp(overrides) {
  world = await createTunnelWorld(overrides);
  ({ tunnels, web, start, shown } = world);
}

beforeEach(() => vi.useFakeTimers() && setUp({}));
afterEach(() => vi.useRealTimers());

describe("after a dropped link", () => {
  test.each(TYPES)("a %s tunnel comes back, also once the retries have run out", async (type) => {
    const id = web.addTunnel({ type });
    await start(id);
    web.server.dropLinks();
    await pass();
    expect(shown(id)).toBe("starting, awaits connection");
    await pass(2000);
    expect(shown(id)).toBe("active");

    await runOutOfRetries(web);
    expect([shown(id), web.listening()]).toEqual(["failed unreachable, awaits restart", []]);
    world.services.network.emit({ online: true });
    await pass();
    expect([shown(id), web.listening()]).toEqual(["active", [8080]]);
  });

  test("a remote tunnel waits for the port that the server still holds, and calls that no failure at first", async () => {
    const id = web.addTunnel({ type: "remote" });
    await start(id);
    web.server.dropLinks();
    web.server.busyPorts.add(8080);
    await pass(16 * 60_000);
    expect(shown(id)).toBe("starting, awaits deadLink");
    await pass(5 * 60_000);
    expect(shown(id)).toBe("failed remoteBindRefused, awaits port");
    web.server.busyPorts.clear();
    await pass(30_000);
    expect(shown(id)).toBe("active");
  });

  test("so does one that had asked for the port, and not yet heard back", async () => {
    const id = web.addTunnel({ type: "remote" });
    await web.open();
    web.server.script.silent = true;
    await start(id);
    web.server.dropLinks();
    web.server.busyPorts.add(8080);
    web.server.script.silent = false;
    await pass(2000);
    expect(shown(id)).toBe("starting, awaits deadLink");
  });

  test("a new tab waits for that port too", async () => {
    const id = web.addTunnel({ type: "remote", autoStart: true });
    const session = await web.open();
    await runOutOfRetries(web);
    web.server.busyPorts.add(8080);
    world.sessions.close(session);
    await web.open();
    expect(shown(id)).toBe("starting, awaits deadLink");
  });

  test("the bytes go on adding up, and the old link's reports are ignored", async () => {
    const id = web.addTunnel();
    await start(id);
    const [old] = web.server.forwards;
    old.report({ connections: 2, bytesSent: 10, bytesReceived: 20, lastError: "destinationRefused" });
    expect(shown(id)).toBe("active destinationRefused");

    web.server.dropLinks();
    await pass(2000);
    [...web.server.forwards][0].report({ connections: 1, bytesSent: 1, bytesReceived: 2 });
    old.report({ connections: 9, bytesSent: 99, bytesReceived: 99 });
    expect(shown(id)).toBe("active");
    expect(tunnels.statusOf(id)).toMatchObject({ connections: 1, bytesSent: 11, bytesReceived: 22 });
  });
});

describe("on returning to the app", () => {
  async function leaveAndReturn(suspends, states, onRebind) {
    await setUp({ background: { suspends, keepAwake() {}, release() {} } });
    const id = web.addTunnel();
    await start(id);
    [...web.server.forwards][0].onRebind = onRebind;
    for (const state of states) world.services.activity.emit(state);
    await pass();
    return id;
  }

  test.each([
    [true, ["inactive", "background", "inactive", "active", "inactive", "active"], 1],
    [true, ["inactive", "active"], 0],
    [false, ["background", "active"], 0],
  ])("where suspends is %s, %j rebinds %i times", async (suspends, states, times) => {
    const onRebind = vi.fn();
    const id = await leaveAndReturn(suspends, states, onRebind);
    expect(shown(id)).toBe("active");
    expect(onRebind).toHaveBeenCalledTimes(times);
  });

  test("a port that another app took meanwhile is waited for", async () => {
    const id = await leaveAndReturn(true, ["background", "active"], () => {
      throw new AppError("portInUse");
    });
    expect([shown(id), web.listening()]).toEqual(["failed portInUse, awaits port", []]);
    await pass(1000);
    expect(shown(id)).toBe("active");
  });
});
