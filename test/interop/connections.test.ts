import { expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { FakeTerminalPage } from "../fakes/terminal-page";
import { addServerHost, startDropbear, startEngine, startOpenSsh, startRelay } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startNat } from "../harness/nat";

const SERVERS = Object.entries({ OpenSSH: startOpenSsh, Dropbear: startDropbear });
const engine = await forFile(startEngine());

/** Gives a core that counts its dials. */
function startCore() {
  const dials = [];
  const connect = (options, signal) => (dials.push(options), engine.transport.connect(options, signal));
  const core = createTestCore({ transport: { ...engine.transport, connect } });
  onTestFinished(() => core.sessions.closeAll());
  return { core, dials };
}

async function openTab(core, host) {
  const session = core.sessions.open(host);
  const page = new FakeTerminalPage(session.terminal);
  await reaches(session, "open");
  async function answers(command, output) {
    session.terminal.send(`${command}\r`);
    await expect.poll(() => page.output).toContain(output);
  }
  return { session, answers };
}

/** Finds the silence with less patience than the app has. The real waits are checked on a fake clock. */
async function noticeStall({ connection, status }) {
  await expect.poll(() => connection.ssh.probe(50).catch(({ code }) => code)).toBe("stalled");
  await expect.poll(() => status.getState()).toMatchObject({ state: "open", stalled: true });
}

test.each(SERVERS)("on %s, two tabs on each of two hosts behind a jump host take three sign-ins", async (_, start) => {
  const { core, dials } = startCore();
  const [bastion, ...behind] = await Promise.all([start, startOpenSsh, startDropbear].map((each) => forTest(each())));
  const { id: jumpHostId } = await addServerHost(core, bastion);
  const hosts = await Promise.all(behind.map((server) => addServerHost(core, server, { jumpHostId })));
  const tabs = await Promise.all([...hosts, ...hosts].map((host) => openTab(core, host)));

  core.sessions.close(tabs.shift().session);
  for (const { answers } of tabs) await answers("echo $((6 * 7))-ok", "42-ok");
  expect(dials).toHaveLength(3);
});

test("with MaxSessions 1, tabs, files and commands each find a channel", async () => {
  const { core, dials } = startCore();
  const server = await forTest(startOpenSsh({ config: { MaxSessions: 1 } }));
  const host = await addServerHost(core, server);
  const tabs = await Promise.all([openTab(core, host), openTab(core, host)]);
  const { session } = tabs[0];

  expect(await (await core.files.of(session).user.sftp()).stat(server.home)).toMatchObject({ kind: "directory" });
  for (const word of ["one", "two"]) expect((await session.connection.exec(`echo ${word}`)).stdout).toBe(`${word}\n`);
  for (const { answers } of tabs) await answers("echo $((6 * 7))-ok", "42-ok");
  expect(dials).toHaveLength(4);
});

test.each(SERVERS)("on %s, a shell and what was typed into it survive a blackout", async (_, start) => {
  const { core, dials } = startCore();
  const server = await forTest(start());
  const relay = await forTest(startRelay({ port: server.port }));
  const { session, answers } = await openTab(core, await addServerHost(core, server, { port: relay.port }));
  await answers("kept=4; echo $kept-set", "4-set");

  relay.stall();
  session.terminal.send("kept=${kept}2\r");
  await noticeStall(session);
  await expect.poll(() => dials.length).toBeGreaterThan(1);
  relay.restore();
  await answers("echo $kept-kept", "42-kept");
  await expect.poll(() => session.status.getState()).toMatchObject({ state: "open", stalled: false });
});

test.each(SERVERS)("on %s, a connection that stays silent after a change of address is replaced", async (_, start) => {
  const { core, dials } = startCore();
  const server = await forTest(start());
  const nat = await forTest(startNat(server.port));
  const { session, answers } = await openTab(core, await addServerHost(core, server, { port: nat.port }));
  const { shell } = session;

  nat.silence();
  await expect.poll(() => session.connection.ssh.probe(50).catch(({ code }) => code)).toBe("stalled");
  await expect.poll(() => session.shell !== undefined && session.shell !== shell).toBe(true);
  await answers("echo $((6 * 7))-ok", "42-ok");
  expect(dials).toHaveLength(2);
});

test("with PermitTTY no, commands run line by line and the tab says why", async () => {
  const { core } = startCore();
  const server = await forTest(startOpenSsh({ config: { PermitTTY: "no" } }));
  const { session, answers } = await openTab(core, await addServerHost(core, server));

  await answers("echo wrong\x03echo ä$((6 * 8\x7f7))\x1b[A", "7))\r\nä42\r\n");
  expect(session.notice.getState()).toBe("noTerminal");
  session.terminal.send("\x04");
  await reaches(session, "closed");
});
