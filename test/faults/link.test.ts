import { expect, test } from "vitest";
import { addServerHost, freePort, startPracticeServer } from "../harness";
import { connecting, saving, transferring, tunnelling, typing } from "./activities";
import { startEchoTunnels } from "./echo-tunnels";
import { playMishaps } from "./mishaps";
import { openWorld } from "./world";

/** Enough for a copy to spread over several channels. */
const LARGE = 9 * 1024 * 1024;

/** From its next connection on, the host is reached through the same server, with the relay before the first hop. */
async function addJumpHost({ core, host, server, relay }) {
  const jump = await addServerHost(core, server);
  core.store.hosts.update(jump.id, { port: relay.port });
  core.store.hosts.update(host.id, { port: server.port, jumpHostId: jump.id });
}

test.each([
  [25, "connecting", connecting],
  [15, "connecting through a jump host", (world) => addJumpHost(world).then(() => connecting(world))],
  [30, "typing", typing],
  [50, "saving", (world) => saving(world)],
  [40, "transferring small files", (world) => transferring(world, [0, 5000, 300_001])],
  [10, "transferring large files", (world) => transferring(world, [LARGE])],
  [30, "tunnelling", (_, tunnels) => tunnelling(tunnels)],
])("%i cuts and stalls while %s damage nothing and leave nothing", { timeout: 180_000 }, async (count, _, activity) => {
  const world = await openWorld(startPracticeServer({ recordInput: true }));
  const { core } = world;
  const { tunnels, visitors } = await startEchoTunnels(world);
  const prompts = core.answerPrompts({});
  const tunnelErrors = new Set();
  core.tunnels.state.subscribe((all) => all.forEach(({ lastError }) => tunnelErrors.add(lastError)));

  await playMishaps(world, await activity(world, tunnels), count);

  for (const { status } of tunnels) await expect.poll(status).toMatchObject({ state: "active", connections: 0 });
  for (const untrue of ["portInUse", "remoteBindRefused", "internal"]) expect(tunnelErrors).not.toContain(untrue);
  expect([prompts, core.saves.log.interrupted.getState()]).toEqual([[], []]);
  await world.expectNothingLeft();
  await expect.poll(() => visitors.size).toBe(0);
  for (const { bindPort } of tunnels) expect(await freePort(bindPort)).toBe(bindPort);
});
