import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTestCore, reaches } from "../../test/fakes/core";
import { MOSH_STARTED } from "../../test/fakes/mosh";
import { findOutage } from "./outage";

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function open({ script = {}, fields = async (_core) => ({}) } = {}) {
  const core = createTestCore();
  const { transport } = core.services;
  const server = transport.addServer("web.test:22", { exec: () => MOSH_STARTED, ...script });
  const prompts = core.answerPrompts({ hostKey: () => true, challenge: () => ["123456"] });
  const session = core.sessions.open(await core.addHost({ useMosh: true, ...(await fields(core)) }));
  await reaches(session, "open");
  const codesAsked = () => prompts.filter(({ kind }) => kind === "challenge").length;
  return { core, transport, server, codesAsked, session, mosh: transport.moshServers[0] };
}

test("ten minutes offline need no new code, and leave the same shell", async () => {
  const challenge = { name: "", instruction: "", questions: [{ text: "Code: ", echo: true }] };
  const script = { signIn: [{ rounds: [{ challenge, responses: ["123456"] }] }] };
  const { core, transport, server, codesAsked, session, mosh } = await open({ script });
  const { shell } = session;
  transport.blocksUdp = true;
  core.services.network.emit({ online: false });
  server.dropLinks();
  await pass(600_000);
  expect(session.status.getState()).toEqual({ state: "open", hasShell: true, stalled: true });

  transport.blocksUdp = false;
  core.services.network.emit({ online: true });
  await pass(0);
  expect(session.status.getState().stalled).toBe(false);
  session.terminal.send("ls\r");
  await pass(60_000);
  expect([session.shell, mosh.input, codesAsked()]).toEqual([shell, "ls\r", 1]);
  expect(findOutage(core.connections.active(), core.sessions.all())).toBeUndefined();

  session.connection.reconnect();
  await pass(0);
  expect([session.connection.ssh !== undefined, session.shell, codesAsked()]).toEqual([true, shell, 2]);
});

test("a startup snippet runs once at the prompt", async () => {
  const { mosh } = await open({ fields: async (core) => ({ startupSnippetId: core.addSnippet({ body: "uptime" }) }) });
  mosh.print("$ ");
  await pass(30_000);
  expect(mosh.input).toBe("uptime\r");
});

test("a tab that is closed while offline has its server ended by the next one", async () => {
  const { core, transport, server, session } = await open();
  transport.blocksUdp = true;
  core.sessions.close(session);
  await pass(10_000);
  transport.blocksUdp = false;
  await reaches(core.sessions.open(session.host), "open");
  expect(server.commands.map(({ command }) => command.includes("kill 4242"))).toEqual([false, true]);
  expect(core.store.moshServers.all()).toHaveLength(1);
});

test("the session's key is never stored", async () => {
  const { core } = await open();
  expect(JSON.stringify([...core.services.keyValue.entries])).not.toContain(
    /CONNECT \d+ (\S+)/.exec(MOSH_STARTED.stdout)[1],
  );
});

test("behind a jump host, no server is started and no datagram sent", async () => {
  const fields = async (core) => ({ jumpHostId: (await core.addHost()).id });
  const { server, session, mosh } = await open({ fields });
  expect([session.notice.getState(), server.commands, mosh]).toEqual(["moshJumpHost", [], undefined]);
});

test.each([
  ["prints something else", () => ({ stdout: "% Invalid input" })],
  ["refuses commands", undefined],
])("a device that %s still gets its shell over SSH", async (_, exec) => {
  const { server, session } = await open({ script: { exec } });
  expect([session.notice.getState(), server.shells.length]).toEqual(["moshFailed", 1]);
});
