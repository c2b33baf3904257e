import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { addServerHost, freePort, startDropbear, startEngine, startOpenSsh, startRelay } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startNat } from "../harness/nat";
import { startWebServer } from "../harness/web-server";

const PAGE = randomBytes(3_000_001);
const CURL_COULD_NOT_CONNECT = 7;

const engine = await forFile(startEngine());
const web = await forFile(startWebServer(PAGE));

/** Fetches the page through `tunnel`, and tells whether it came whole. */
async function curl({ type, bindPort, destPort }) {
  const address = `127.0.0.1:${bindPort}`;
  const target = type === "dynamic" ? ["--socks5-hostname", address, `localhost:${destPort}`] : [address];
  // With no environment and no .curlrc, no proxy of the user's takes part.
  const options = { env: {}, encoding: "buffer", maxBuffer: Infinity } as const;
  const { stdout } = await promisify(execFile)(
    findProgram("curl", "curl"),
    ["--disable", "--silent", ...target],
    options,
  );
  return stdout.equals(PAGE);
}

/** Starts a tunnel of each type, with no session open. */
async function startTunnels(server, { port = server.port, destPort = web.port } = {}) {
  const core = createTestCore({ transport: engine.transport });
  const host = await addServerHost(core, server, { port });
  const all = [];
  for (const type of ["local", "remote", "dynamic"]) {
    const route = { type, bindPort: await freePort(), destHost: "localhost", destPort };
    all.push({ ...route, id: randomUUID(), hostId: host.id, autoStart: false });
  }
  core.store.tunnels.putAll(all);

  const statuses = () => all.map(({ id }) => core.tunnels.statusOf(id));
  const errorsSeen = [];
  core.tunnels.state.subscribe(() => errorsSeen.push(...statuses().flatMap(({ lastError }) => lastError ?? [])));
  for (const { id } of all) core.tunnels.start(id);
  const [session] = core.sessions.all();
  onTestFinished(() => core.sessions.close(session));

  const each = (field) => expect.poll(() => statuses().map((status) => status[field]));
  async function expectAllToCarry() {
    await each("state").toEqual(["active", "active", "active"]);
    expect(await Promise.all(all.map(curl))).toEqual([true, true, true]);
  }
  return { core, session, all, statuses, errorsSeen, each, expectAllToCarry };
}

test.each([
  ["OpenSSH", startOpenSsh],
  ["Dropbear", startDropbear],
])("curl gets through all three types on %s, until the session closes", async (_, startServer) => {
  const { core, session, all, statuses, each, expectAllToCarry } = await startTunnels(await forTest(startServer()));
  await expectAllToCarry();
  const megabytes = ({ bytesSent, bytesReceived }) =>
    [bytesSent, bytesReceived].map((bytes) => Math.floor(bytes / 1e6));
  await expect.poll(() => statuses().flatMap(megabytes)).toEqual([0, 3, 3, 0, 0, 3]);

  core.sessions.close(session);
  await each("state").toEqual(["stopped", "stopped", "stopped"]);
  for (const tunnel of all)
    await expect.poll(() => curl(tunnel).catch(({ code }) => code)).toBe(CURL_COULD_NOT_CONNECT);
});

test("forbidden forwarding shows on each tunnel, and the session stays open", async () => {
  const { session, all, each } = await startTunnels(
    await forTest(startOpenSsh({ config: { AllowTcpForwarding: "no" } })),
  );
  await each("state").toEqual(["active", "failed", "active"]);
  for (const tunnel of all) await expect(curl(tunnel)).rejects.toThrow();
  await each("lastError").toEqual(["forwardingForbidden", "remoteBindRefused", "forwardingForbidden"]);
  expect(await session.connection.exec("echo alive")).toMatchObject({ stdout: "alive\n" });
});

test("a refused destination shows on each tunnel until it answers", async () => {
  const destPort = await freePort();
  const { all, each, expectAllToCarry } = await startTunnels(await forTest(startOpenSsh()), { destPort });
  await each("state").toEqual(["active", "active", "active"]);
  for (const tunnel of all) await expect(curl(tunnel)).rejects.toThrow();
  await each("lastError").toEqual(all.map(() => "destinationRefused"));

  await forTest(startWebServer(PAGE, destPort));
  await expectAllToCarry();
  await each("lastError").toEqual([undefined, undefined, undefined]);
});

test.each([
  ["no shell", { shell: false }],
  ["no session channels", { config: { MaxSessions: 0 } }],
])("an account with %s still forwards", async (_, options) => {
  const { session, expectAllToCarry } = await startTunnels(await forTest(startOpenSsh(options)));
  await expect.poll(() => session.status.getState()).toMatchObject({ state: "open", hasShell: false });
  await expectAllToCarry();
});

test("every tunnel comes back after a cut link, with no error on the way", async () => {
  const server = await forTest(startOpenSsh());
  const relay = await forTest(startRelay({ port: server.port }));
  const { session, errorsSeen, expectAllToCarry } = await startTunnels(server, { port: relay.port });
  await expectAllToCarry();

  relay.cut();
  await reaches(session, "reconnecting");
  relay.restore();
  session.checkLink(true);
  await expectAllToCarry();
  expect(errorsSeen).toEqual([]);
});

test("a remote tunnel wins back the port that the server holds for a link that died unseen", async () => {
  const server = await forTest(startOpenSsh());
  const nat = await forTest(startNat(server.port));
  const { core, session, statuses, each, errorsSeen, expectAllToCarry } = await startTunnels(server, {
    port: nat.port,
  });
  const awaited = new Set();
  core.tunnels.state.subscribe(() => awaited.add(statuses()[1].awaits));
  await new Promise((resolve) => core.sessions.freshShell.subscribe(resolve));
  await each("state").toEqual(["active", "active", "active"]);
  // The shell's prompt is through by the time that this returns, so the server has nothing more to write.
  await session.connection.exec("true");

  nat.forget();
  await reaches(session, "reconnecting");
  await expectAllToCarry();
  expect(awaited).toContain("deadLink");
  expect(errorsSeen).toEqual([]);
});
