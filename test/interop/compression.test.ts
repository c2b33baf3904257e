import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { findProgram } from "../../scripts/lib/programs";
import { startDropbear, startEngine, startOpenSsh, startRclone, tempFolder } from "../harness";
import { forFile } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";
import { MIB, sftpServer } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const LINK = { bitsPerSecond: 40e6 };
const NAME = "it's a $(log) 😀";
const LOG = Buffer.from(
  Array.from({ length: 400_001 }, (_, i) => `${i} GET /shop/page/${i % 97} HTTP/1.1 200\n`).join(""),
);
const TOOLS = ["sh", "stat", "printf", "dd", "head", "tail", "gzip"];

const program = (name) => findProgram(name, name);
const linksTo = (target, names) => Object.fromEntries(names.map((name) => [name, target(name)]));
const GNU = linksTo(program, TOOLS);

/** Gives the options of a server whose commands find only `programs`. Each is a path or the text of a script. */
async function withOnly(programs) {
  const bin = await tempFolder();
  onTestFinished(bin.remove);
  for (const [name, target] of Object.entries(programs)) {
    if (fs.existsSync(target)) fs.symlinkSync(target, `${bin.path}/${name}`);
    else fs.writeFileSync(`${bin.path}/${name}`, `#!/bin/sh\nPATH=${process.env.PATH}\n${target}\n`, { mode: 0o755 });
  }
  return { env: { PATH: bin.path } };
}

async function connect(starting, link = LINK) {
  const world = await connectForSaving(engine, starting, link);
  const { transfers, services } = world.core;
  let sent = 0;
  world.relay.traffic.subscribe(({ bytes }) => (sent += bytes));

  /** Resolves with the transfer's last row, and the share of the log's size that crossed the link. */
  async function run(start) {
    sent = 0;
    const ended = new Promise((resolve) => transfers.ended.subscribe(resolve));
    await start(world.browser.access);
    return { ...(await ended), share: sent / LOG.length };
  }

  async function download(remote) {
    // A file that has only just changed would be checked once it has arrived.
    await (await world.browser.access.sftp()).setModifiedAt(remote, 1e9);
    const row = await run((access) => transfers.download(access, [{ path: remote, size: LOG.length }]));
    await transfers.share(row.id);
    return { ...row, bytes: row.state === "done" ? fs.readFileSync(services.files.shared.pop()) : undefined };
  }

  const upload = (remote, bytes = LOG) =>
    run(async (access) => {
      const local = `${fs.mkdtempSync(`${engine.scratch}/up-`)}/${path.basename(remote)}`;
      fs.writeFileSync(local, bytes);
      services.files.toPick = [local];
      transfers.upload(access, path.dirname(remote), await services.files.pick(), async () => true);
    });

  /** Sends the log up and fetches it again, and resolves with how each copy went. */
  async function roundTrip(remote = `${world.server.home}/${NAME}`, bytes = LOG) {
    const rows = [await upload(remote, bytes), await download(remote)];
    expect(rows.map(({ error }) => error)).toEqual([undefined, undefined]);
    expect(rows[1].bytes.equals(bytes)).toBe(true);
    return rows.map(({ share }) => (share < 0.7 ? "compressed" : "plain"));
  }

  /** Runs `action` once, when a compressed stream is under way. */
  async function midStream(action) {
    const { access } = world.browser;
    const [sftp, original] = [await access.sftp(), access.sftp];
    const watching = (onProgress) => (checkpoint) => {
      onProgress(checkpoint);
      if (!checkpoint.streamedBytes || access.sftp === original) return;
      access.sftp = original;
      action();
    };
    const watched = {
      ...sftp,
      copy: (request, onProgress, signal) => sftp.copy(request, watching(onProgress), signal),
    };
    access.sftp = async () => watched;
  }

  return { ...world, transfers, download, upload, roundTrip, midStream };
}

describe.each([
  ["OpenSSH", startOpenSsh],
  ["Dropbear", startDropbear],
])("on %s", (_, start) => {
  test.each([
    ["zstd", { ...GNU, zstd: program("zstd") }],
    ["gzip", GNU],
    ["BusyBox", linksTo(() => program("busybox"), TOOLS)],
    ["a login that prints text", { sh: 'printf "Welcome\\n\\377"; echo warning >&2; exec sh "$@"' }],
  ])("a log is compressed each way with %s", async (_, programs) => {
    const { roundTrip } = await connect(start(await withOnly(programs)));
    expect(await roundTrip()).toEqual(["compressed", "compressed"]);
  });
});

test.each([
  ["an SFTP-only account", async () => startOpenSsh({ config: { ForceCommand: "internal-sftp" } })],
  ["rclone", startRclone],
  ["a server with no compressor", async () => startOpenSsh(await withOnly(linksTo(program, TOOLS.slice(0, -1))))],
])("a log takes plain SFTP on %s", async (_, start) => {
  const { roundTrip } = await connect(start(), { bitsPerSecond: 80e6 });
  expect(await roundTrip()).toEqual(["plain", "plain"]);
});

test.each([
  ["zstd", { ...GNU, zstd: program("zstd") }],
  ["BusyBox", linksTo(() => program("busybox"), TOOLS)],
])("an upload that is large enough to change its level of compression arrives whole with %s", async (_, programs) => {
  const { server, upload } = await connect(startOpenSsh(await withOnly(programs)), { bitsPerSecond: 5e6 });
  const bytes = Buffer.concat(Array(5).fill(LOG));
  const { error, share } = await upload(`${server.home}/f`, bytes);
  expect([error, share < 2, fs.readFileSync(`${server.home}/f`).equals(bytes)]).toEqual([undefined, true, true]);
});

test("random bytes start no command", async () => {
  const { server, roundTrip, browser } = await connect(startOpenSsh(), { bitsPerSecond: 80e6 });
  const asked = [];
  browser.access.commandsFor = async (remote) => void asked.push(remote);
  await roundTrip(`${server.home}/f`, randomBytes(LOG.length));
  expect(asked).toEqual([]);
});

test("a log reaches a server that lets nothing be read back", async () => {
  const { server, upload } = await connect(startOpenSsh({ config: { Subsystem: sftpServer("-P read") } }));
  expect((await upload(`${server.home}/f`)).state).toBe("done");
  expect(fs.readFileSync(`${server.home}/f`).equals(LOG)).toBe(true);
});

test.each([undefined, ["admin ALL=(ALL) NOPASSWD: ALL"]])(
  "root's file keeps its ACL, with sudoers %j",
  async (sudoers) => {
    const { server, browser, roundTrip } = await connect(startPrivateMachine({ sudoers }));
    await server.asRoot("echo old >/root/log; chmod 600 /root/log; setfacl -m u:33:r /root/log");
    const attributes = () => server.asRoot("ls -A /root; getfacl -np /root/log");
    const before = await attributes();
    await browser.actAsRoot(sudoers ? undefined : server.password);
    expect([await roundTrip("/root/log"), await attributes()]).toEqual([["compressed", "compressed"], before]);
  },
);

test.each([
  ["down", "never ends", "zstd -c </dev/zero"],
  [
    "down",
    "is empty frames without end",
    "zstd -c </dev/null >e; for i in 1 2 3 4 5; do cat e e e e e >g; mv g e; done; while cat e; do :; done",
  ],
  ["down", "goes on past the file", "cat - /dev/zero | zstd -c"],
  ["down", "asks for a window of 1 GiB", "zstd -c --long=30"],
  ["down", "holds other text", "tr G P | zstd -c"],
  ["down", "has the wrong checksum", "zstd -c | head -c -4; printf 1234"],
  ["down", "is cut short", "head -c 3000000 | zstd -c"],
  ["down", "never starts", "exec sleep 25"],
  ["up", "is cut short with no error", "zstd -dc | { head -c 3000000; cat >/dev/null; }"],
  ["up", "turns into other text", "zstd -dc | tr G P"],
])("a copy %s is exact although its stream %s", async (direction, _, script) => {
  const { server, upload, download } = await connect(
    startOpenSsh(await withOnly({ ...GNU, zstd: `: >"$HOME/ran"; ${script}` })),
  );
  const remote = `${server.home}/f`;
  if (direction === "down") fs.writeFileSync(remote, LOG);
  const { error, bytes = fs.readFileSync(remote) } = await (direction === "down" ? download : upload)(remote);
  expect([error, bytes.equals(LOG), fs.existsSync(`${server.home}/ran`)]).toEqual([undefined, true, true]);
});

describe("in the middle of a stream", () => {
  async function setUp(direction, action) {
    const world = await connect(startOpenSsh(), { bitsPerSecond: 2e6 });
    const folder = `${world.server.home}/work`;
    fs.mkdirSync(folder);
    const remote = `${folder}/f`;
    if (direction === "down") fs.writeFileSync(remote, LOG);
    await world.midStream(() => action({ ...world, remote, folder }));
    const row = await (direction === "down" ? world.download : world.upload)(remote);
    return { ...world, folder, remote, row };
  }

  test.each(["down", "up"])("a copy %s that is cut goes on, compressed", async (direction) => {
    const { row, remote } = await setUp(direction, ({ relay }) => (relay.cut(), relay.restore()));
    expect([(row.bytes ?? fs.readFileSync(remote)).equals(LOG), row.share < 0.5]).toEqual([true, true]);
  });

  test.each(["down", "up"])(
    "Cancel ends a copy %s on a silent link, and leaves no process or file",
    async (direction) => {
      const { row, relay, folder } = await setUp(direction, ({ relay, transfers }) => {
        relay.stall();
        transfers.cancel(transfers.idsIn("running")[0]);
      });
      expect(row.state).toBe("cancelled");
      relay.restore();
      await expect.poll(() => fs.readdirSync(folder)).toEqual(direction === "down" ? ["f"] : []);
      await expect.poll(() => execFileSync("ps", ["-Awwo", "args"], { encoding: "utf8" }).includes(folder)).toBe(false);
    },
  );

  test("a log that grows arrives as it stood at the start", async () => {
    const { row } = await setUp("down", ({ remote }) => fs.appendFileSync(remote, "another line\n"));
    expect([row.bytes.equals(LOG), row.share < 0.5]).toEqual([true, true]);
  });

  test("a file that is rewritten fails", async () => {
    const { row } = await setUp("down", ({ remote }) => fs.writeFileSync(remote, "x".repeat(LOG.length + MIB)));
    expect(row.error.code).toBe("sourceChanged");
  });

  test("an upload whose folder is moved far away strands no bytes", async () => {
    const { row, server } = await setUp("up", ({ server, folder }) => {
      fs.mkdirSync(`${server.home}/x/y`, { recursive: true });
      fs.renameSync(folder, `${server.home}/x/y/z`);
    });
    const moved = `${server.home}/x/y/z`;
    expect(row.error.code).toBe("notFound");
    await expect.poll(() => fs.readdirSync(moved).filter((name) => fs.statSync(`${moved}/${name}`).size)).toEqual([]);
  });
});
