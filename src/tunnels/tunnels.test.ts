import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { SshError } from "~/ssh/errors";
import { createTunnelWorld, pass } from "../../test/fakes/tunnel-world";
import { isOn } from "./status";

const TYPES = ["local", "remote", "dynamic"];

let world, tunnels, web, db, start;

async function setUp(overrides) {
  world = await createTunnelWorld(overrides);
  ({ tunnels, web, db, start } = world);
}

beforeEach(() => vi.useFakeTimers() && setUp({}));
afterEach(() => vi.useRealTimers());

/** Such as "failed portInUse, awaits port". */
function shown(id) {
  const { state, lastError, awaits } = tunnels.statusOf(id);
  return `${state}${lastError ? ` ${lastError}` : ""}${awaits ? `, awaits ${awaits}` : ""}`;
}

async function runOutOfRetries(site) {
  site.server.script.connectError = "unreachable";
  site.server.dropLinks();
  await pass(14_000);
  site.server.script.connectError = undefined;
}

describe("starting", () => {
  test.each(TYPES)("a %s tunnel with no session connects first, and leaves the session open", async (type) => {
    const id = web.addTunnel({ type });
    tunnels.start(id);
    expect(shown(id)).toBe("starting, awaits connection");
    await pass();
    expect([shown(id), web.listening()]).toEqual(["active", [8080]]);

    tunnels.stop(id);
    await pass();
    expect([shown(id), web.listening(), web.server.connections.size]).toEqual(["stopped", [], 1]);
  });

  test("several at once share one connection", async () => {
    await start(web.addTunnel(), web.addTunnel({ bindPort: 8081 }));
    expect([web.listening(), web.server.connections.size]).toEqual([[8080, 8081], 1]);
  });

  test("a cancelled prompt leaves it stopped", async () => {
    world.user.trusts = false;
    const id = web.addTunnel();
    await start(id);
    expect([shown(id), world.sessions.all()]).toEqual(["stopped", []]);
  });

  test("a failed connection leaves it off with the cause, and the next start tries again", async () => {
    web.server.script.connectError = "connectionRefused";
    const id = web.addTunnel();
    await start(id);
    expect([shown(id), isOn(tunnels.statusOf(id))]).toEqual(["failed connectionRefused", false]);

    web.server.script.connectError = undefined;
    await start(id);
    expect([shown(id), world.sessions.all().length]).toEqual(["active", 1]);
  });

  test("in a closed tab reconnects that tab", async () => {
    const [first, id] = [await web.open(), web.addTunnel()];
    await web.open();
    first.disconnect();
    tunnels.start(id, first);
    await pass();
    expect(shown(id)).toBe("active");
    expect(tunnels.statusOf(id).session).toBe(first);
  });
});

describe("a port in use", () => {
  test.each(TYPES)("by another %s tunnel fails only the second, which starts once it is free", async (type) => {
    const [a, b] = [web.addTunnel({ type }), web.addTunnel({ type })];
    await start(a, b);
    expect([shown(a), shown(b)]).toEqual(["active", "failed portInUse, awaits port"]);
    tunnels.stop(a);
    await pass();
    expect([shown(a), shown(b)]).toEqual(["stopped", "active"]);
  });

  test.each([
    ["local", "portInUse", 4000],
    ["remote", "remoteBindRefused", 30_000],
  ])("by another program keeps a %s tunnel waiting", async (type, code, longestWait) => {
    const { busyPorts } = type === "remote" ? web.server : world.services.transport;
    busyPorts.add(8080);
    const id = web.addTunnel({ type });
    await start(id);
    await pass(300_000);
    expect(shown(id)).toBe(`failed ${code}, awaits port`);
    busyPorts.clear();
    await pass(longestWait);
    expect(shown(id)).toBe("active");
  });

  test("on the device is another port than on each server", async () => {
    const ids = [web.addTunnel(), web.addTunnel({ type: "remote" }), db.addTunnel({ type: "remote" })];
    await start(...ids);
    expect(ids.map(shown)).toEqual(["active", "active", "active"]);
  });

  test("is not lost to a waiting tunnel when the link drops, only to a new start", async () => {
    const [a, b] = [web.addTunnel(), db.addTunnel()];
    await start(a);
    await start(b);
    await runOutOfRetries(web);
    await start(a);
    expect([shown(a), shown(b)]).toEqual(["active", "failed portInUse, awaits port"]);

    await runOutOfRetries(web);
    tunnels.stop(b);
    await start(b);
    expect(shown(b)).toBe("active");
  });
});

describe("auto-start", () => {
  test("skips what is running, and a tunnel stops with the session that started it", async () => {
    const [auto, manual] = [web.addTunnel({ autoStart: true }), web.addTunnel({ bindPort: 8081 })];
    const elsewhere = db.addTunnel({ bindPort: 8082, autoStart: true });
    const [first, second] = [await web.open(), await web.open()];
    expect([auto, manual, elsewhere].map(shown)).toEqual(["active", "stopped", "stopped"]);

    tunnels.start(manual, second);
    world.sessions.close(first);
    await pass();
    expect([shown(auto), shown(manual), web.listening()]).toEqual(["stopped", "active", [8081]]);
  });

  test("leaves a stopped tunnel alone through reconnects, until the session starts afresh", async () => {
    const id = web.addTunnel({ autoStart: true });
    const session = await web.open();
    await web.open();
    tunnels.stop(id);
    web.server.dropLinks();
    await pass(2000);
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 2]);

    await runOutOfRetries(web);
    session.connect();
    await pass();
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 1]);

    session.disconnect();
    session.connect();
    await pass();
    expect(shown(id)).toBe("active");
  });

  test("spares a tunnel that was switched off while its session connected", async () => {
    const id = web.addTunnel({ autoStart: true });
    tunnels.start(id);
    tunnels.stop(id);
    await pass();
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 1]);
  });
});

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
    expect([shown(id), web.listening()]).toEqual(["failed unreachable, awaits reconnect", []]);
    tunnels.statusOf(id).session.connect();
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

test.each([
  ["changing its destination", "stopped", (id) => world.store.tunnels.update(id, { destPort: 81 })],
  ["changing its type", "stopped", (id) => world.store.tunnels.update(id, { type: "dynamic" })],
  ["moving it to another host", "stopped", (id) => world.store.tunnels.update(id, { hostId: db.host.id })],
  ["deleting it", "stopped", (id) => world.store.tunnels.remove(id)],
  ["deleting its host", "stopped", () => world.hostBook.remove(web.host.id)],
  ["leaving the shell", "stopped", () => web.server.shell.exit(0)],
  ["changing auto-start", "active", (id) => world.store.tunnels.update(id, { autoStart: true })],
  ["adding another", "active", () => web.addTunnel()],
])("%s leaves a running tunnel %s", async (_, state, change) => {
  const id = web.addTunnel();
  await start(id);
  change(id);
  await pass();
  expect([shown(id), web.listening()]).toEqual([state, state === "active" ? [8080] : []]);
});

describe("on returning to the app", () => {
  async function leaveAndReturn(suspends, states, onRebind) {
    await setUp({ background: { suspends, release() {} } });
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
    expect(shown(await leaveAndReturn(suspends, states, onRebind))).toBe("active");
    expect(onRebind).toHaveBeenCalledTimes(times);
  });

  test("a port that another app took meanwhile is waited for", async () => {
    const id = await leaveAndReturn(true, ["background", "active"], () => {
      throw new SshError("portInUse");
    });
    expect([shown(id), web.listening()]).toEqual(["failed portInUse, awaits port", []]);
    await pass(1000);
    expect(shown(id)).toBe("active");
  });
});
