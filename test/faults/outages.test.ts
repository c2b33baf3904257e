import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { startPracticeServer } from "../harness";
import { saving, transferring, tunnelling, typing } from "./activities";
import { startEchoTunnels } from "./echo-tunnels";
import { playOutages, playRelaunches, useFastClock } from "./outages";
import { openWorld } from "./world";

/** Gives the host a startup snippet, and lets it run. Returns the function that counts its runs. */
async function runStartupSnippet({ core, host, session, server }) {
  const id = randomUUID();
  const countRuns = () => String(server.input()).split("# startup\r").length - 1;
  core.store.snippets.put({
    id,
    name: "Start",
    body: "# startup",
    tags: [],
    runOnTap: false,
    sortIndex: 0,
    updatedAt: host.createdAt,
  });
  core.store.hosts.update(host.id, { startupSnippetId: id });
  session.connect();
  await expect.poll(countRuns, { interval: 5 }).toBe(1);
  return countRuns;
}

describe.each([
  ["long outages and changes of address", playOutages],
  ["ends of the app", playRelaunches],
])("%s", (_, play) => {
  test.each([
    [12, "typing", typing],
    [16, "saving", (world) => saving(world)],
    [12, "transferring", (world) => transferring(world, [0, 5000, 300_001])],
    [6, "transferring large files", (world) => transferring(world, [5_000_001])],
    [
      10,
      "transferring folders",
      (world) => transferring(world, [0, 1, 700, 5000, 40_000, 1_200_001], { inFolders: true }),
    ],
    [8, "tunnelling", (_, tunnels) => tunnelling(tunnels)],
  ])(
    "%i of them while %s lose nothing, repeat nothing and need no tap",
    { timeout: 180_000 },
    async (count, _, activity) => {
      useFastClock();
      const world = await openWorld(startPracticeServer({ recordInput: true }));
      const countStartupRuns = await runStartupSnippet(world);
      const { tunnels, visitors } = await startEchoTunnels(world);

      await play(world, activity(world, tunnels), count);

      expect([world.prompts, countStartupRuns(), world.core.store.countUnreadable()]).toEqual([[], 1, 0]);
      expect(world.core.saves.log.interrupted.getState()).toEqual([]);
      world.relay.timeOutOldAddresses();
      await world.expectNothingLeft();
      await expect.poll(() => visitors.size).toBe(0);
    },
  );
});
