import { randomBytes, randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { checksum, MIB, ODD_BYTE, sessionsOnOpenSsh } from "./files-support";

const SLOW = { bitsPerSecond: 40_000_000 };

const connect = sessionsOnOpenSsh();
const checksums = (files) => Promise.all(files.map(checksum));

async function setUp(sizes, config = {}, link = {}) {
  const world = await connect(() => config, link);
  const { core, user, folder, device } = world;
  const { transfers } = core;
  const local = `${world.scratch}/${randomUUID()}`;
  await mkdir(local);
  const names = sizes.map((_, index) => `file ${index} 😀`);
  const [sources, remotes] = [local, folder].map((parent) => names.map((name) => `${parent}/${name}`));
  await Promise.all(sources.map((source, index) => writeFile(source, randomBytes(sizes[index]))));

  const start = {
    async up() {
      device.toPick = [...sources];
      transfers.upload(user, folder, await device.pick(), async () => true);
    },
    down: () =>
      transfers.download(
        user,
        remotes.map((remote, index) => ({ path: remote, size: sizes[index] })),
      ),
  };
  const reach = (state, count = sizes.length) => expect.poll(() => transfers.idsIn(state)).toHaveLength(count);
  async function shareAll() {
    for (const id of transfers.idsIn("done")) await transfers.share(id);
    return device.shared;
  }
  return { ...world, transfers, sources, remotes, start, reach, shareAll };
}

test.each([
  ["odd sizes", [0, 1, 32_769, 2 * MIB + 1, ...Array(50).fill(4096)], {}],
  ["256 MiB", [256 * MIB], {}],
  ["MaxSessions 1", [5 * MIB + 3, 0, 4097], { MaxSessions: 1 }],
  ["MaxSessions 2", [5 * MIB + 3, 0, 4097], { MaxSessions: 2 }],
])("checksums match up and down through the queue: %s", async (_, sizes, config) => {
  const { folder, sources, remotes, start, reach, shareAll } = await setUp(sizes, config);
  await start.up();
  await reach("done");
  await expect.poll(() => readdir(folder)).toHaveLength(sizes.length);
  start.down();
  await reach("done", 2 * sizes.length);

  const expected = await checksums(sources);
  expect(await checksums(remotes)).toEqual(expected);
  expect(await checksums(await shareAll())).toEqual(expected);
});

/** Starts a copy, and resolves once 4 MiB are done. The other 20 are more than can be in flight, so it is still running. */
async function partWay(direction) {
  const world = await setUp([24 * MIB], {}, SLOW);
  const { transfers, folder, scratch, sources, remotes } = world;
  if (direction === "down") await writeFile(remotes[0], await readFile(sources[0]));
  const everything = () => Promise.all([readdir(folder), readdir(scratch)]);
  const before = await everything();
  async function expectWhole() {
    world.relay.change({ bitsPerSecond: undefined });
    await world.reach("done");
    expect(await checksums(direction === "up" ? remotes : await world.shareAll())).toEqual(await checksums(sources));
  }

  await world.start[direction]();
  const id = await new Promise((resolve) =>
    transfers.state.subscribe(({ all: [{ id, bytesDone }] }) => bytesDone >= 4 * MIB && resolve(id)),
  );
  return { ...world, id, expectWhole, expectNothingLeft: () => expect.poll(everything).toEqual(before) };
}

test.each([
  ["up", "running"],
  ["up", "cut"],
  ["down", "running"],
  ["down", "cut"],
])(
  "a transfer %s that is cancelled while %s leaves no partial file, and its retry is whole",
  async (direction, when) => {
    const { transfers, id, relay, reach, restoreLink, expectNothingLeft, expectWhole } = await partWay(direction);
    if (when === "cut") {
      relay.cut();
      await reach("queued");
    }
    transfers.cancel(id);
    await reach("cancelled");
    if (when === "cut") await restoreLink();
    await expectNothingLeft();
    transfers.retry(id);
    await expectWhole();
  },
);

test.each(["up", "down"])("a transfer %s that is cut moves only the rest afterwards", async (direction) => {
  const { relay, restoreLink, expectWhole } = await partWay(direction);
  relay.cut();
  let bytesAfterCut = 0;
  relay.traffic.subscribe(({ bytes }) => (bytesAfterCut += bytes));
  await restoreLink();
  await expectWhole();
  expect(bytesAfterCut).toBeLessThan(20.5 * MIB);
});

test("a name that is not UTF-8 and holds a newline is downloaded under a safe one", async () => {
  const { transfers, user, folder, reach, shareAll } = await setUp([0]);
  await writeFile(Buffer.concat([Buffer.from(`${folder}/..\\a\n`), Buffer.from(ODD_BYTE, "hex")]), "contents");
  transfers.download(user, [{ path: `${folder}/..\\a\n%${ODD_BYTE}`, size: 8 }]);
  await reach("done");
  const [shared] = await shareAll();
  expect([path.basename(shared), await readFile(shared, "utf8")]).toEqual([
    expect.stringMatching(/^\.\._a_[_%]$/),
    "contents",
  ]);
});
