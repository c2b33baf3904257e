import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTunnelWorld, pass, runOutOfRetries } from "../../test/fakes/tunnel-world";
import { findOutage } from "./outage";

let world, web, db;

beforeEach(async () => {
  vi.useFakeTimers();
  world = await createTunnelWorld();
  ({ web, db } = world);
});
afterEach(() => vi.useRealTimers());

function outage() {
  const found = findOutage(world.connections.active(), world.sessions.all());
  return found && [found.kind, found.work, ...found.connections.map(({ title }) => title)];
}

test("a plain shell waits on a stalled connection, and has ended once that is lost", async () => {
  await web.open();
  expect(outage()).toBeUndefined();
  web.server.script.silent = true;
  await pass(60_000);
  expect(outage()).toEqual(["stalled", "waiting", "web"]);
  web.server.script.silent = false;
  await runOutOfRetries(web);
  expect(outage()).toEqual(["lost", "ended", "web"]);
});

test("work in tmux is safe, and all the hosts share one outage", async () => {
  web.server.script.exec = () => ({ exitCode: 1 });
  world.store.hosts.update(web.host.id, { resumeWithTmux: true });
  await web.open();
  await world.start(db.addTunnel());
  db.server.dropLinks();
  await pass();
  expect(outage()).toEqual(["reconnecting", undefined, "db"]);
  web.server.dropLinks();
  await pass();
  expect(outage()).toEqual(["reconnecting", "inTmux", "web", "db"]);
});

test("a host that was never reached, or that refuses the sign-in, is no outage", async () => {
  db.server.script.connectError = "unreachable";
  await db.open();
  await web.open();
  web.server.script.signIn = [{ password: "rotated" }];
  web.server.dropLinks();
  await pass(2000);
  expect(outage()).toBeUndefined();
});
