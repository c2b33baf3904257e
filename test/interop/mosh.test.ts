import { existsSync } from "node:fs";
import { mkdir, symlink, writeFile } from "node:fs/promises";
import fc from "fast-check";
import { describe, test } from "vitest";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { addServerHost, startDropbear, startEngine, startOpenSsh, startRelay } from "../harness";
import { drawings, HeadlessScreen } from "../harness/headless-screen";
import { forFile } from "../harness/lifetimes";
import { isRunning } from "../harness/processes";
import { type UdpConditions, withUdpRelays } from "../harness/udp-relay";

findProgram("Mosh", "mosh-server");
const engine = await forFile(startEngine());
const size = { cols: 50, rows: 20 };
const PATIENT = { timeout: 45_000 };

/** Opens a Mosh tab on a real server, and draws all that it prints. */
async function openTab(
  { expect, onTestFinished },
  { start = startOpenSsh, host = {}, udp = {} as UdpConditions } = {},
) {
  const server = await start();
  const tcp = await startRelay({ port: server.port });
  const transport = withUdpRelays(engine.transport, udp);
  const core = createTestCore({ transport });
  const pids = new Set<number>();
  core.store.moshServers.state.subscribe(() => core.store.moshServers.all().forEach(({ pid }) => pids.add(pid)));
  onTestFinished(async () => {
    core.sessions.closeAll();
    for (const pid of pids) if (isRunning(pid)) process.kill(pid, "SIGKILL");
    await Promise.all([tcp.stop(), server.stop()]);
  });

  const session = core.sessions.open(await addServerHost(core, server, { port: tcp.port, useMosh: true, ...host }));
  const { terminal } = session;
  const screen = new HeadlessScreen(size);
  terminal.receive({ type: "fitted", size });
  terminal.printed.subscribe((base64) => void screen.write(Buffer.from(base64, "base64")));
  await reaches(session, "open");
  const shows = (text: string) => expect.poll(() => screen.text(), PATIENT).toContain(text);
  const run = (command: string, output: string) => (terminal.send(`${command}\r`), shows(output));
  await expect.poll(() => screen.text(), PATIENT).toMatch(/[$#]/);
  return { core, session, terminal, server, tcp, udp, transport, screen, pids, shows, run };
}

function seededRandom(seed: number) {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(9999))), { seed, numRuns: 1 });
  return () => numbers.next().value / 10_000;
}

describe.concurrent("with the real mosh-server", () => {
  test.for([
    ["OpenSSH", startOpenSsh],
    ["Dropbear", startDropbear],
  ])("a shell started by %s takes keys, follows a resize and exits", async ([, start], context) => {
    const { core, session, terminal, screen, pids, run } = await openTab(context, { start });
    context.expect([session.notice.getState(), pids.size]).toEqual([null, 1]);
    await run("echo Grüß\x7fn 海 $(stty size)", "Grün 海 20 50");
    screen.terminal.resize(40, 10);
    terminal.receive({ type: "fitted", size: { cols: 40, rows: 10 } });
    await run("\x1bOA", "Grün 海 10 40");

    terminal.send("exit\r");
    await reaches(session, "closed");
    await context.expect.poll(() => [[...pids].some(isRunning), core.store.moshServers.all()]).toEqual([false, []]);
  });

  test.for([0, 0.1, 0.2, 0.3])("%f loss, reordering and duplicates end on the right screen", async (loss, context) => {
    const { terminal, server, udp, screen } = await openTab(context);
    const seed = 100 * loss;
    const random = seededRandom(seed);
    udp.alter = (datagram) => {
      const copies = random() < loss ? 0 : random() < 0.2 ? 2 : 1;
      return Array.from({ length: copies }, () => ({ datagram, delayMs: 80 * random() }));
    };
    const pieces = fc.sample(drawings(size), { seed, numRuns: 3000 }).filter((piece) => !piece.includes("海"));
    const lines = ["\x1b[H\x1b[2J"];
    while (pieces.length > 0) lines.push(pieces.splice(0, 30).join(""));
    await writeFile(`${server.home}/drawing`, `${lines.join("\0")}\0`);

    const command = `stty -opost; while IFS= read -rd '' s; do printf %s "$s"; sleep 0.03; done <drawing; read\r`;
    for (const key of command) await new Promise((resolve) => setTimeout(resolve, 5, terminal.send(key)));
    const direct = new HeadlessScreen(size);
    await direct.write(lines.join(""));
    await context.expect.poll(() => screen.cells(), PATIENT).toEqual(direct.cells());
  });

  test("a flood on a large screen ends on its last lines", async (context) => {
    const { terminal, screen, run } = await openTab(context);
    screen.terminal.resize(200, 80);
    terminal.receive({ type: "fitted", size: { cols: 200, rows: 80 } });
    await run("timeout 2 base64 -w 199 /dev/urandom; echo; seq 100000; echo do''ne", "done");
    context.expect(screen.text()).toContain(Array.from({ length: 70 }, (_, index) => 99_931 + index).join("\n"));
  });

  test("a login shell that is not a Bourne shell starts the server, and tmux in it", async (context) => {
    const start = async () => {
      const server = await startOpenSsh({ env: { SHELL: "./login-shell" } });
      await writeFile(`${server.home}/login-shell`, `#!/bin/sh\nshift; SHELL=/bin/sh exec fish "$@"`, { mode: 0o700 });
      return server;
    };
    const { session, run } = await openTab(context, { start, host: { resumeWithTmux: true } });
    context.onTestFinished(async () => void (await session.connection.exec("tmux kill-server").catch(() => {})));
    context.expect(session.shell.mosh).toBeDefined();
    await run("echo in ${TMUX:+tmux}", "in tmux");
  });

  test("a long paste arrives whole through 30% loss", async (context) => {
    const { terminal, udp, run, shows } = await openTab(context);
    await run("stty -echo; echo re''ady; cmp - <(seq 5000) && echo sa''me", "ready");
    const random = seededRandom(5);
    udp.alter = (datagram) => (random() < 0.3 ? [] : [{ datagram }]);
    terminal.send(`${Array.from({ length: 5000 }, (_, index) => `${index + 1}\r`).join("")}\x04`);
    await shows("same");
  });

  test("forged and replayed datagrams change nothing, and do not hide a silence", async (context) => {
    const seen: Buffer[] = [];
    const udp: UdpConditions = { alter: (datagram) => (seen.push(datagram), [{ datagram }]) };
    const { session, screen, run } = await openTab(context, { udp });
    await run("echo $((++count)) time", "1 time");
    await run("PS1='$ '; clear; echo cle''ared", "cleared\n$");
    const before = screen.cells();

    const random = seededRandom(6);
    const flip = (datagram: Buffer) => {
      const forged = Buffer.from(datagram);
      forged[Math.floor(random() * forged.length)] ^= 1 << Math.floor(random() * 8);
      return forged;
    };
    udp.alter = (fresh) =>
      [flip(fresh), fresh.subarray(1), ...seen, ...seen.map(flip)].map((datagram) => ({ datagram }));
    await context.expect.poll(() => session.status.getState().stalled, PATIENT).toBe(true);
    context.expect(screen.cells()).toEqual(before);
    udp.alter = undefined;
    await run("echo $((++count)) times", "2 times");
  });

  test("the shell outlasts SSH, a long silence and a change of address, and runs no key late", async (context) => {
    const { core, session, terminal, server, tcp, udp, transport, run } = await openTab(context);
    const { status } = session.shell.mosh;
    await run("kept=yes; echo se''t", "set");
    tcp.cut();
    udp.alter = () => [];
    terminal.send("touch early\r");
    await context.expect.poll(() => status.getState().typingPaused, PATIENT).toBe(true);
    terminal.send("touch late\r");

    transport.relays[0].changeAddress();
    udp.alter = undefined;
    core.services.network.emit({ online: true });
    await context.expect
      .poll(status.getState, PATIENT)
      .toEqual({ silentSince: null, typingPaused: false, keysDropped: true });
    await run("echo kept: $kept", "kept: yes");
    context.expect(["early", "late"].filter((name) => existsSync(`${server.home}/${name}`))).toEqual([]);
    context.expect([session.isOpen, session.connection.ssh]).toEqual([true, undefined]);
  });

  test("closing the tab ends the server", async (context) => {
    const { core, session, pids } = await openTab(context);
    context.expect([...pids].map(isRunning)).toEqual([true]);
    core.sessions.close(session);
    await context.expect.poll(() => [[...pids].some(isRunning), core.store.moshServers.all()]).toEqual([false, []]);
  });

  test("the next launch ends the server that a killed app left, and no other process", async (context) => {
    const { core, session, udp, pids } = await openTab(context);
    const [leftBehind] = pids;
    const bystander = await openTab(context);
    core.store.moshServers.put({ id: crypto.randomUUID(), hostId: session.host.id, pid: [...bystander.pids][0] });
    udp.alter = () => [];

    const { keyValue, secrets } = core.services;
    const relaunched = createTestCore({ transport: engine.transport, keyValue, secrets });
    context.onTestFinished(async () => {
      const shells = relaunched.sessions.all().map((tab) => tab.shell?.mosh?.finished);
      relaunched.sessions.closeAll();
      await Promise.all(shells);
    });
    await reaches(relaunched.sessions.open(session.host), "open");
    await reaches(relaunched.sessions.open(session.host), "open");
    await context.expect.poll(() => isRunning(leftBehind), PATIENT).toBe(false);
    const running = () => relaunched.store.moshServers.all().map(({ pid }) => isRunning(pid));
    await context.expect.poll(running).toEqual(relaunched.sessions.all().map(() => true));
    await bystander.run("echo al''ive", "alive");
  });

  test("in tmux, the work outlasts even the server", async (context) => {
    const { session, pids, run } = await openTab(context, { host: { resumeWithTmux: true } });
    context.onTestFinished(async () => void (await session.connection.exec("tmux kill-server").catch(() => {})));
    const first = session.shell;
    await run("kept=yes; echo in ${TMUX:+tmux}", "in tmux");
    process.kill([...pids][0], "SIGKILL");
    await context.expect.poll(() => session.shell?.mosh && session.shell !== first, PATIENT).toBe(true);
    context.expect(session.shell.tmux).toBe("reattached");
    await run("echo kept: $kept", "kept: yes");
  });

  test("tmux's own copies arrive, and its options and variables stay as they were", async (context) => {
    const { core, session, run } = await openTab(context, { host: { resumeWithTmux: true } });
    const tmux = async (command) => (await session.connection.exec(`tmux ${command}`)).stdout;
    context.onTestFinished(async () => void (await tmux("kill-server").catch(() => {})));
    const copied = (tab) => context.expect.poll(() => tab.terminal.signals.copyRequest.getState()?.text, PATIENT);
    await run("clear; echo fi''rst", "first");
    await tmux("copy-mode ';' send -X top-line ';' send -X select-line");
    await tmux("send -X copy-selection-and-cancel");
    await copied(session).toMatch(/^first\s*$/);

    await tmux("new-session -d -s work");
    const other = core.sessions.open(session.host, { tmuxSession: "work" });
    await context.expect.poll(() => tmux("list-clients -t work"), PATIENT).toContain("work");
    await tmux(`set-buffer -w -t "$(tmux list-clients -t work -F '#{client_tty}')" second`);
    await copied(other).toBe("second");
    const settings = await tmux("show -s ';' show -g ';' showenv -g ';' showenv -t work ';' show -t work");
    context.expect(settings).not.toMatch(/^TERM=whelk|^TERMINFO=b64|^terminal-.*(whelk|Ms)/m);
  });

  test("a copy that is too long for mosh-server does not arrive cut short", async (context) => {
    const { terminal, run } = await openTab(context);
    const copy = (bytes) => `printf '\\e]52;c;%s\\a' $(yes | head -c ${bytes} | base64 | tr -d '\\n')`;
    await run(`${copy(12_000)}; echo fi''ts`, "fits");
    await run(`${copy(20_000)}; echo too'' long`, "too long");
    context.expect(terminal.signals.copyRequest.getState().text.length).toBe(12_000);
  });

  async function startWithoutMosh() {
    const server = await startOpenSsh({ env: { PATH: "bin" } });
    await mkdir(`${server.home}/bin`);
    for (const name of ["sh", "env"]) await symlink(findProgram(name, name), `${server.home}/bin/${name}`);
    return server;
  }

  test.for([
    ["moshMissing", { start: startWithoutMosh }],
    ["moshNoLocale", { start: () => startOpenSsh({ env: { LC_ALL: "C" } }) }],
    ["moshNoUdp", { udp: { alter: () => [] } }],
    ["moshNoUdp", { udp: { alter: (datagram, direction) => (direction === "up" ? [{ datagram }] : []) } }],
  ])("a tab falls back to SSH and says %s (%#)", async ([reason, setup], context) => {
    // Whelk also looks in these folders, which a test cannot hide.
    const isAlwaysFound = ["/usr/local/bin", "/opt/homebrew/bin"].some((folder) => existsSync(`${folder}/mosh-server`));
    context.skip(reason === "moshMissing" && isAlwaysFound);
    const { session, pids, run } = await openTab(context, setup);
    context.expect([session.notice.getState(), session.shell.mosh]).toEqual([reason, undefined]);
    await run("echo $((6 * 7))", "42");
    await context.expect.poll(() => [...pids].some(isRunning), PATIENT).toBe(false);
  });

  test("an account with no locale gets UTF-8, and keeps its language", async (context) => {
    const { session, run } = await openTab(context, { start: () => startOpenSsh({ env: { LANG: "C", LC_ALL: "" } }) });
    context.expect(session.notice.getState()).toBeNull();
    await run("echo $LANG $(locale charmap)", "C UTF-8");
  });
});
