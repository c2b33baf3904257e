import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createTunnelWorld, pass, runOutOfRetries, TYPES } from "../../test/fakes/tunnel-world";
import { isOn } from "./status";

let world, tunnels, web, db, start, shown;

beforeEach(async () => {
  vi.useFakeTimers();
  world = await createTunnelWorld();
  ({ tunnels, web, db, start, shown } = world);
});
afterEach(() => vi.useRealTimers());

describe("starting", () => {
  test.each(TYPES)("a %s tunnel with no session connects for as long as it runs, and opens no shell", async (type) => {
    const id = web.addTunnel({ type });
    tunnels.start(id);
    expect(shown(id)).toBe("starting, awaits connection");
    await pass();
    expect([shown(id), web.listening(), web.server.shells]).toEqual(["active", [8080], []]);

    tunnels.stop(id);
    await pass();
    expect([shown(id), web.listening(), web.server.connections.size]).toEqual(["stopped", [], 0]);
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
    web.server.script.connectError = "noCommonAlgorithm";
    const id = web.addTunnel();
    await start(id);
    expect([shown(id), isOn(tunnels.statusOf(id))]).toEqual(["failed noCommonAlgorithm", false]);

    web.server.script.connectError = undefined;
    await start(id);
    expect(shown(id)).toBe("active");
  });

  test("a host that cannot be reached leaves it on, and it starts by itself", async () => {
    world.sessions.close(await web.open());
    web.server.script.connectError = "unreachable";
    const id = web.addTunnel();
    await start(id);
    expect(shown(id)).toBe("failed unreachable, awaits restart");
    web.server.script.connectError = undefined;
    await pass(60_000);
    expect(shown(id)).toBe("active");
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
  test("skips what is running, and tunnels stop with their host's last session", async () => {
    const [auto, manual] = [web.addTunnel({ autoStart: true }), web.addTunnel({ bindPort: 8081 })];
    const elsewhere = db.addTunnel({ bindPort: 8082, autoStart: true });
    const [first, second] = [await web.open(), await web.open()];
    expect([auto, manual, elsewhere].map(shown)).toEqual(["active", "stopped", "stopped"]);

    tunnels.start(manual);
    world.sessions.close(first);
    await pass();
    expect([shown(auto), shown(manual), web.listening()]).toEqual(["active", "active", [8080, 8081]]);
    world.sessions.close(second);
    await pass();
    expect([shown(auto), shown(manual), web.server.connections.size]).toEqual(["stopped", "stopped", 0]);
  });

  test("leaves a stopped tunnel alone through reconnects, until the session starts afresh", async () => {
    const id = web.addTunnel({ autoStart: true });
    const session = await web.open();
    tunnels.stop(id);
    web.server.dropLinks();
    await pass(2000);
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 1]);

    await runOutOfRetries(web);
    session.connect();
    await pass();
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 1]);

    session.disconnect();
    session.connect();
    await pass();
    expect(shown(id)).toBe("active");
  });

  test("does not apply to a host that is connected only as a jump host", async () => {
    const id = web.addTunnel({ autoStart: true });
    world.store.hosts.update(db.host.id, { jumpHostId: web.host.id });
    await db.open();
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 1]);
    await web.open();
    expect(shown(id)).toBe("active");
  });

  test("spares a tunnel that was switched off while its session connected", async () => {
    const id = web.addTunnel({ autoStart: true });
    world.sessions.open(web.host);
    tunnels.start(id);
    tunnels.stop(id);
    await pass();
    expect([shown(id), web.server.connections.size]).toEqual(["stopped", 1]);
  });
});

async function leaveShell() {
  const session = await web.open();
  session.terminal.send("exit\r");
  web.server.shell.exit(0);
  await pass();
  world.sessions.close(session);
}

test.each([
  ["changing its destination", "stopped", (id) => world.store.tunnels.update(id, { destPort: 81 })],
  ["changing its type", "stopped", (id) => world.store.tunnels.update(id, { type: "dynamic" })],
  ["moving it to another host", "stopped", (id) => world.store.tunnels.update(id, { hostId: db.host.id })],
  ["deleting it", "stopped", (id) => world.store.tunnels.remove(id)],
  ["deleting its host", "stopped", () => world.hostBook.remove(web.host.id)],
  ["changing its host's address", "stopped", () => world.store.hosts.update(web.host.id, { port: 2222 })],
  ["leaving the shell and closing its tab", "active", leaveShell],
  ["changing auto-start", "active", (id) => world.store.tunnels.update(id, { autoStart: true })],
  ["adding another", "active", () => web.addTunnel()],
])("%s leaves a running tunnel %s", async (_, state, change) => {
  const id = web.addTunnel();
  await start(id);
  await change(id);
  await pass();
  expect([shown(id), web.listening()]).toEqual([state, state === "active" ? [8080] : []]);
});
