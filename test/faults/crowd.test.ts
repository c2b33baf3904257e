import { expect, test } from "vitest";
import { reaches } from "../fakes/core";
import { startEchoTunnels } from "./echo-tunnels";
import { openWorld } from "./world";

async function expectOwnShell({ terminal, number }) {
  let output = "";
  const unsubscribe = terminal.printed.subscribe((base64) => (output += atob(base64)));
  terminal.type(`echo tab-$((${number}))-\r`);
  await expect.poll(() => output.match(/tab-\d+-/g)).toEqual([`tab-${number}-`]);
  unsubscribe();
}

test("20 sessions and 500 tunnel connections work at once, before and after a cut", async () => {
  const world = await openWorld();
  const { core, relay } = world;
  const { tunnels, visitors } = await startEchoTunnels(world);
  const tabs = [world.session, ...Array.from({ length: 19 }, () => core.sessions.open(world.host))];
  const counted = () => tunnels.reduce((sum, { status }) => sum + status().connections, 0);
  const dial = (count) => Array.from({ length: count }, (_, index) => tunnels[index % 3].dial());

  async function fill() {
    await Promise.all(tabs.map((tab) => reaches(tab, "open")));
    for (const { status } of tunnels) await expect.poll(status).toMatchObject({ state: "active" });
    const clients = [];
    while (clients.length < 500) {
      // macOS queues only 128 connections that are yet to be accepted.
      clients.push(...dial(100));
      await expect.poll(() => visitors.size).toBe(clients.length);
    }
    await expect.poll(counted).toBe(500);
    await Promise.all(tabs.map(expectOwnShell));
    return clients;
  }

  // The cut falls while more connections are being opened.
  const doomed = [...(await fill()), ...dial(120)];
  const noticed = Promise.all(tabs.map((tab) => reaches(tab, "reconnecting")));
  let pieces = 0;
  relay.traffic.subscribe(() => ++pieces === 4 && relay.cut());
  await noticed;
  relay.restore();
  await Promise.all(doomed.map(({ echo }) => echo));
  await expect.poll(() => [visitors.size, counted()]).toEqual([0, 0]);
  core.services.network.emit({ online: true });

  const clients = await fill();
  const texts = clients.map((_, index) => `client ${index}`);
  clients.forEach(({ socket }, index) => socket.end(texts[index]));
  expect((await Promise.all(clients.map(({ echo }) => echo))).map(String)).toEqual(texts);
  await expect.poll(counted).toBe(0);
  await world.expectNothingLeft();
});

test("connections that reach a remote tunnel just as its link ends do not freeze the session", async () => {
  const world = await openWorld();
  const { tunnels } = await startEchoTunnels(world);
  world.relay.stall();
  const clients = Array.from({ length: 100 }, tunnels[1].dial);
  await Promise.all(clients.map(({ socket }) => new Promise((resolve) => socket.once("connect", resolve))));
  await world.server.shutDown();
  world.relay.restore();
  await expect.poll(() => world.session.connection.ssh).toBeUndefined();
  await world.expectNothingLeft();
});
