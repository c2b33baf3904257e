import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { pass } from "../../test/fakes/tunnel-world";

let core, hosts;

beforeEach(async () => {
  vi.useFakeTimers();
  core = createTestCore();
  core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] });
  core.answerPrompts({ hostKey: () => true });
  hosts = [await core.addHost({ password: "pw" }), await core.addHost({ password: "pw" })];
});
afterEach(() => vi.useRealTimers());

const now = () => new Date().toISOString();
const times = () => core.store.hosts.all().map((host) => [host.lastConnectedAt, host.lastOpenedAt]);
const watchAll = () => hosts.map((host) => core.connections.of(host).lease({ purpose: "overview" }));

test("an overview's hosts count as connected, in one write, and only a tab makes one recent", async () => {
  const onWrite = vi.fn();
  core.store.hosts.state.subscribe(onWrite);
  const connectedAt = now();
  watchAll();
  await pass(5000);
  expect(onWrite).toHaveBeenCalledOnce();

  const openedAt = now();
  core.workspace.show(core.sessions.open(hosts[1]));
  await pass(5000);
  expect(times()).toEqual([
    [connectedAt, undefined],
    [connectedAt, openedAt],
  ]);
});

test("a host that did not connect, or that now leads elsewhere, gets no time", async () => {
  core.store.hosts.update(hosts[0].id, { host: "gone.test" });
  watchAll();
  await pass();
  expect(core.connections.of(hosts[1]).ssh).toBeDefined();
  core.store.hosts.update(hosts[1].id, { host: "other.test" });
  await pass(5000);
  expect(times().flat().filter(Boolean)).toEqual([]);
});
