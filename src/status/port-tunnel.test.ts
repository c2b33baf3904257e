import { afterEach, expect, test, vi } from "vitest";
import { createTunnelWorld, pass } from "../../test/fakes/tunnel-world";
import { tunnelSchema } from "~/store/tunnels";
import { findTunnel, newTunnel, openTunnel } from "./port-tunnel";

const HOST = crypto.randomUUID();
const listening = (address, port) => ({ protocol: "tcp" as const, address, port });

afterEach(() => vi.useRealTimers());

test.each([
  ["0.0.0.0", 443, "127.0.0.1", 8443],
  ["*", 3000, "localhost", 3000],
  ["::", 80, "::1", 8080],
  ["10.0.0.5", 5432, "10.0.0.5", 5432],
])("a tunnel to %s port %i leads to %s from %i, and is found again", (address, destPort, destHost, bindPort) => {
  const port = listening(address, destPort);
  const tunnel = tunnelSchema.parse(newTunnel([], HOST, port, crypto.randomUUID()));
  expect(tunnel).toMatchObject({ type: "local", destHost, destPort, bindPort, autoStart: false });
  expect(findTunnel([tunnel], HOST, port)).toBe(tunnel);
  expect(findTunnel([tunnel], "another host", port)).toBeUndefined();
  expect(findTunnel([tunnel], HOST, listening("10.9.9.9", destPort))).toBeUndefined();
});

test("a tunnel does not take the port of another host's", () => {
  const port = listening("*", 65_535);
  expect(newTunnel([newTunnel([], "another host", port, "1")], HOST, port, "2").bindPort).toBe(1024);
});

test("a tunnel moves past the ports that other apps on the device have", async () => {
  vi.useFakeTimers();
  const world = await createTunnelWorld();
  const { web, store, services } = world;
  await web.open();
  services.transport.busyPorts.add(3000).add(3001);
  await Promise.all([openTunnel(world, web.host.id, listening("*", 3000), crypto.randomUUID()), pass()]);

  expect(store.tunnels.all()).toMatchObject([{ bindPort: 3002, destPort: 3000 }]);
  services.transport.busyPorts.delete(3000);
  await pass(60_000);
  expect(web.listening()).toEqual([3002]);
});
