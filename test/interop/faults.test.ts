import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { saving, transferring, tunnelling } from "../faults/activities";
import { startEchoTunnels } from "../faults/echo-tunnels";
import { playMishaps } from "../faults/mishaps";
import { playRelaunches, useFastClock } from "../faults/outages";
import { openWorld } from "../faults/world";
import { startOpenSsh } from "../harness";
import { sftpServer } from "./files-support";

const SLOW = { timeout: 180_000, retry: 0 };

async function playOnOpenSsh(config, activity, fromPercent = 1) {
  const world = await openWorld(startOpenSsh({ config }));
  await playMishaps(world, await activity(world), 15, fromPercent);
  await world.expectNothingLeft();
}

test.each([
  ["saving", {}, (world) => saving(world)],
  ["transferring on a spare connection", { MaxSessions: 1 }, (world) => transferring(world, [0, 5000, 300_001])],
  ["tunnelling", {}, async (world) => tunnelling((await startEchoTunnels(world)).tunnels)],
])("cuts, stalls and rekeying while %s damage nothing and leave nothing", SLOW, (_, config, activity) =>
  playOnOpenSsh({ RekeyLimit: "128K", ...config }, activity),
);

// Only in these last steps is the file ever less than whole.
const RISKY_SAVES = [
  ["by moving aside", "posix-rename", undefined, 75],
  ["in place", "posix-rename,rename", "unmovable", 82],
] as const;

test.each(RISKY_SAVES)("cuts and stalls late in a save %s are rolled back", SLOW, (_, denied, obstacle, late) =>
  playOnOpenSsh({ Subsystem: sftpServer(`-P ${denied}`) }, (world) => saving(world, { atomic: false, obstacle }), late),
);

test.each(RISKY_SAVES)(
  "the app's end late in a save %s loses neither the file nor the edit",
  SLOW,
  async (_, denied, obstacle, late) => {
    useFastClock();
    const world = await openWorld(startOpenSsh({ config: { Subsystem: sftpServer(`-P ${denied}`) } }));
    await playRelaunches(world, saving(world, { atomic: false, obstacle }), 15, late);
  },
);

test("an upload reaches the server's disk before it replaces a file", async () => {
  const Subsystem = sftpServer("-e -l VERBOSE 2>>sftp.log");
  const { upload, server } = await openWorld(startOpenSsh({ config: { Subsystem } }));
  for (const text of ["first", "second"]) expect(await upload("file", text)).toMatchObject({ state: "done" });
  const log = await readFile(`${server.home}/sftp.log`, "utf8");
  expect(log.match(/^(fsync|(posix-)?rename)/gm)).toEqual(["rename", "fsync", "posix-rename"]);
});
