import { appendFile, mkdir, rename, symlink, truncate, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";
import { describe, expect, onTestFinished, test } from "vitest";
import { runScript } from "~/ssh/commands";
import { toRemotePath } from "~/ssh/remote-path";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { numberedLines, openViewer } from "../fakes/viewer";
import {
  addServerHost,
  startDropbear,
  startEngine,
  startOpenSsh,
  startProFtpd,
  startRclone,
  startRelay,
} from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());

const ODD_LINES = ["-e 'it' \"is\" $(echo x) `id` \\ 100%41 ! ; &", "a.*[b]{1}(c|d)^$+?", "Überlauf 日本語"];
const FILLER = numberedLines(1, 100_000);
const LOG = Buffer.concat([
  Buffer.from(`${ODD_LINES.join("\n")}\n\x1b[31mERROR\x1b[0m disk\r\n`),
  Buffer.from("bad \xff\0 bytes\n", "latin1"),
  Buffer.from(`${"x".repeat(300_000)}deep inside${"x".repeat(300_000)}\n${FILLER}`),
]);

async function connect(starting) {
  const server = await forTest(starting);
  const relay = await forTest(startRelay({ port: server.port }));
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, server, { port: relay.port }));
  onTestFinished(() => core.sessions.close(session));
  await reaches(session, "open");
  const { user, root } = core.files.of(session);
  let moved = 0;
  relay.traffic.subscribe(({ bytes }) => (moved += bytes));

  return {
    core,
    server,
    user,
    root,
    moved: () => moved,
    async view(name: string, content) {
      const path = `${server.home}/${name}`;
      await writeFile(path, content);
      return { path, ...(await openViewer(core, { access: user, path: toRemotePath(path) })) };
    },
    async whileCut(action = async () => {}) {
      relay.cut();
      await reaches(session, "reconnecting");
      await action();
      relay.restore();
      session.connection.check();
    },
  };
}

async function startWithBusyBox() {
  const tools = `${engine.scratch}/busybox-${crypto.randomUUID()}`;
  await mkdir(tools);
  for (const name of ["sh", "grep", "dd", "head", "tail", "cut", "awk", "gzip", "od", "tr", "wc"]) {
    await symlink(findProgram("BusyBox", "busybox"), `${tools}/${name}`);
  }
  return startOpenSsh({ env: { PATH: `${tools}:${process.env.PATH}` } });
}

describe.each([
  { name: "OpenSSH", start: () => startOpenSsh(), greps: true, unpacks: true },
  { name: "Dropbear", start: () => startDropbear(), greps: true, unpacks: true },
  ...(process.platform === "linux" ? [{ name: "BusyBox", start: startWithBusyBox, greps: false, unpacks: true }] : []),
  { name: "SFTP-only OpenSSH", start: () => startOpenSsh({ config: { ForceCommand: "internal-sftp" } }) },
  { name: "ProFTPD", start: () => startProFtpd() },
  { name: "rclone", start: () => startRclone({ flags: ["--dir-cache-time=0"] }) },
])("$name", ({ name, start, greps = false, unpacks = false }) => {
  test("a log is followed through growth, a reconnect, a rotation and a truncation", async () => {
    const { view, whileCut } = await connect(start());
    const { path, tail } = await view("app.log", FILLER);
    await appendFile(path, "grown\n");
    await expect.poll(() => tail(2)).toEqual(["line 100000", "grown"]);

    await whileCut(() => appendFile(path, "while away\n"));
    await expect.poll(() => tail(3)).toEqual(["line 100000", "grown", "while away"]);

    await rename(path, `${path}.1`);
    await writeFile(path, "second file\n");
    // rclone describes an open file by its path, so there the two causes cannot be told apart.
    const after = (gap, text) => (name === "rclone" ? expect.stringContaining(`] ${text}`) : `[${gap}] ${text}`);
    await expect.poll(() => tail(2)).toEqual(["while away", after("rotated", "second file")]);
    await writeFile(path, "cut\n");
    await expect.poll(() => tail(1)).toEqual([after("truncated", "cut")]);
  });

  test(`a search finds text as typed, ${greps ? "without moving the file" : "by reading"}`, async () => {
    const { view, moved } = await connect(start());
    const { viewer, find, matches, rows } = await view("it's $HOME.log", LOG);
    for (const line of ODD_LINES) expect(await find(line, { matchCase: true })).toEqual([line]);
    expect(await find("üBERLAUF")).toEqual([ODD_LINES[2]]);
    expect(await find("überlauf", { matchCase: true })).toEqual([]);
    expect(await find("l.ne")).toEqual([]);
    expect(await find("bytes")).toEqual(["bad \ufffd^@ bytes"]);
    expect(await find("", { problemsOnly: true })).toEqual(["ERROR disk"]);

    expect(await find("deep inside")).toEqual([`…${"x".repeat(80)}deep inside${"x".repeat(309)}…`]);
    await viewer.showContext(matches()[0]);
    expect(rows().find(({ end }) => end > matches()[0].offset).text).toContain("deep inside");

    await find("line 99");
    for (let step = 0; step < 3; step++) await viewer.findEarlier();
    expect(matches().map(({ text }) => text)).toEqual(FILLER.match(/line 99.*/g));
    expect(moved() < LOG.length / 4).toBe(greps);
  });

  test(`a gzip file is unpacked ${unpacks ? "on the server" : "on the device"}, as far as it is whole`, async () => {
    const { view } = await connect(start());
    const packed = gzipSync(LOG);
    const { viewer, state, tail, rows, find, ending } = await view("app.log.2.gz", packed);
    expect([...tail(1), ending()]).toEqual(["line 100000", undefined]);
    expect("onServer" in state().shown.window.source).toBe(unpacks);
    await viewer.jumpTo(0);
    expect(rows()[0].text).toBe(ODD_LINES[0]);
    expect(await find("line 54321")).toEqual(["line 54321"]);

    const damaged = await view("cut.gz", packed.subarray(0, packed.length / 2));
    expect([damaged.tail(2)[0], damaged.ending()]).toEqual([
      expect.stringMatching(/^line \d{5}$/),
      { kind: "damaged" },
    ]);
  });
});

test("a gzip file that a rotation replaces is not mixed with its successor", async () => {
  const { view } = await connect(startOpenSsh());
  const { viewer, path, state } = await view("app.log.2.gz", gzipSync(LOG));
  await writeFile(path, gzipSync(FILLER));
  await viewer.jumpTo(0);
  expect(state().failure.error.code).toBe("sourceChanged");
});

test("grep searches a log that starts with a hole larger than its memory", async () => {
  const { view, moved } = await connect(startOpenSsh());
  const { path, find } = await view("app.log", "needle 1\n");
  await truncate(path, 500_000_000);
  await appendFile(path, "\nneedle 2\n");
  expect(await find("needle")).toEqual(["needle 1", "needle 2"]);
  expect(moved()).toBeLessThan(500_000);
});

test.runIf(process.platform === "linux")("a file in /proc is shown, though its size is zero", async () => {
  const { core, user } = await connect(startOpenSsh());
  expect((await openViewer(core, { access: user, path: "/proc/meminfo" })).rows()[0].text).toContain("MemTotal");
});

test("a command's output streams, starts again after a reconnect, and ends with its status", async () => {
  const { core, server, user, whileCut } = await connect(startOpenSsh());
  const script = `echo started; until [ -e ${server.home}/stop ]; do sleep 0.1; done; echo failed >&2; exit 3`;
  const startCommand = (signal) => user.connection.withChannel((ssh) => runScript(ssh, script, signal));
  const { tail, ending, find } = await openViewer(core, { access: user, title: "unit", startCommand });
  await expect.poll(() => tail(9)).toEqual(["started"]);
  await whileCut();
  await expect.poll(() => tail(9)).toEqual(["started", "[restarted] started"]);
  await writeFile(`${server.home}/stop`, "");
  await expect.poll(ending).toEqual({ kind: "exited", exitCode: 3 });
  expect([tail(1), await find("FAIL")]).toEqual([["failed"], ["failed"]]);
});

test("root's log is read, searched and followed under sudo, which asks again after a reconnect", async () => {
  const { core, server: machine, user, root, moved, whileCut } = await connect(startPrivateMachine());
  const path = "/var/log/secret.log";
  await machine.asRoot(`umask 077; seq 500000 >${path}; gzip -k ${path}`);
  expect((await openViewer(core, { access: user, path })).state().failure.error.code).toBe("permissionDenied");

  await root.unlock(machine.password);
  expect((await openViewer(core, { access: root, path: `${path}.gz` })).tail(1)).toEqual(["500000"]);
  const { viewer, state, find, tail } = await openViewer(core, { access: root, path });
  expect(await find("123456")).toEqual(["123456"]);
  expect(moved()).toBeLessThan(500_000);

  await whileCut(() => machine.asRoot(`echo later >>${path}`));
  await expect.poll(() => state().failure?.error.code).toBe("secretNeeded");
  await root.unlock(machine.password);
  viewer.retry();
  await expect.poll(() => tail(2)).toEqual(["500000", "later"]);
});
