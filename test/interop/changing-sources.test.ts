import { createCipheriv } from "node:crypto";
import * as fs from "node:fs";
import { describe, expect, test } from "vitest";
import { startDropbear, startEngine, startOpenSsh, startProFtpd } from "../harness";
import { forFile } from "../harness/lifetimes";
import { MIB } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
/** A file of this size keeps to one channel, which reads at most 2 MiB ahead. Its bytes do not compress. */
const BYTES = createCipheriv("aes-128-ctr", Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(6 * MIB));
const OLD = new Date("2020-02-02");
/** This time stays recent however slowly the tests run. */
const RECENT = new Date(Date.now() + 3_600_000);

/** Changes a part that has been copied by the time of `midway`, and lies in neither the first block nor the last. */
function patch(path, time) {
  const file = fs.openSync(path, "r+");
  fs.writeSync(file, "patched", 100_000);
  fs.closeSync(file);
  if (time) fs.utimesSync(path, time, time);
}

const grow = (path) => fs.appendFileSync(path, "another line\n");
const CHANGES = [
  ["grows and is patched", OLD, (path) => (grow(path), patch(path))],
  ["is patched within the second of its last change", RECENT, (path) => patch(path, RECENT)],
];

describe.each([
  ["OpenSSH", startOpenSsh, true],
  ["Dropbear", startDropbear, true],
  ["SFTP-only OpenSSH", () => startOpenSsh({ config: { ForceCommand: "internal-sftp" } }), false],
  ["ProFTPD", startProFtpd, false],
])("on %s", (_, start, runsCommands) => {
  /** Copies the file, and calls `midway` once 1 MiB has crossed the link. `share` is the traffic over the file's size. */
  async function copy({ direction = "down", time = OLD, cut = false, midway = (_path, _world) => {} }) {
    const world = await connectForSaving(engine, start(), {});
    const { core, server, relay, browser } = world;
    const [folder, local] = [`${server.home}/work`, `${fs.mkdtempSync(`${engine.scratch}/up-`)}/f`];
    const source = direction === "down" ? `${folder}/f` : local;
    fs.mkdirSync(folder);
    fs.writeFileSync(source, BYTES);
    fs.utimesSync(source, time, time);

    let moved = 0;
    // An upload is at most 2 MiB ahead of the server's disk.
    const mark = direction === "down" ? MIB : 3 * MIB;
    relay.traffic.subscribe(({ bytes }) => {
      if ((moved += bytes) < mark || moved - bytes >= mark) return;
      midway(`${folder}/${fs.readdirSync(folder)[0]}`, world);
      if (!cut) return;
      relay.cut();
      relay.restore();
    });
    const { connection } = browser.access;
    connection.status.subscribe(({ state }) => state === "reconnecting" && setTimeout(() => connection.check()));

    const ended = new Promise((resolve) => core.transfers.ended.subscribe(resolve));
    core.services.files.toPick = [local];
    if (direction === "down") core.transfers.download(browser.access, [{ path: source, size: BYTES.length }]);
    else core.transfers.upload(browser.access, folder, await core.services.files.pick(), expect.unreachable);
    const { id, error } = await ended;
    await core.transfers.share(id);
    const target = core.services.files.shared[0] ?? `${folder}/f`;
    const holds = (bytes = fs.readFileSync(source)) => !error && fs.readFileSync(target).equals(bytes);
    return { error, holds, target, share: moved / BYTES.length };
  }

  test("a file that is left alone is read once, starts no command, and keeps its time", async () => {
    const { holds, share, target } = await copy({
      midway: (_, { browser }) => (browser.access.commandsFor = expect.unreachable),
    });
    expect([holds(), Math.round(share), fs.statSync(target).mtime]).toEqual([true, 1, OLD]);
  });

  test("a file that only grows arrives as it stood at the start", async () => {
    const { holds, share } = await copy({ midway: grow });
    expect([holds(BYTES), Math.round(share)]).toEqual([true, runsCommands ? 1 : 2]);
  });

  test.each(CHANGES)("a file that %s fails", async (_, time, midway) => {
    expect((await copy({ time, midway })).error?.code).toBe("sourceChanged");
  });

  test.each(CHANGES)("a file that %s during a cut starts again", async (_, time, midway) => {
    expect((await copy({ time, midway, cut: true })).holds()).toBe(true);
  });

  test("an upload whose partial file is damaged during a cut starts again", async () => {
    expect((await copy({ direction: "up", cut: true, midway: (partial) => patch(partial) })).holds()).toBe(true);
  });

  if (!runsCommands) return;

  test.each([
    ["whose source is patched and given its old time", (path) => patch(path, OLD)],
    ["whose partial file is damaged", (_, { core }) => patch(core.store.transfers.all()[0].cachedId)],
  ])("a download %s during a cut starts again", async (_, midway) => {
    expect((await copy({ midway, cut: true })).holds()).toBe(true);
  });
});
