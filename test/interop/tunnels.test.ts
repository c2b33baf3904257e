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
  onTestFinished(() => core.sessions.closeAll());

  const each = (field) => expect.poll(() => statuses().map((status) => status[field]));
  async function expectAllToCarry() {
    await each("state").toEqual(["active", "active", "active"]);
    expect(await Promise.all(all.map(curl))).toEqual([true, true, true]);
  }
  return { core, host, connection: core.connections.of(host), all, statuses, errorsSeen, each, expectAllToCarry };
}

test.each([
  ["OpenSSH", startOpenSsh],
  ["Dropbear", startDropbear],
])("curl gets through all three types on %s, until the last session closes", async (_, startServer) => {
  const { core, host, all, statuses, each, expectAllToCarry } = await startTunnels(await forTest(startServer()));
  await expectAllToCarry();
  const megabytes = ({ bytesSent, bytesReceived }) =>
    [bytesSent, bytesReceived].map((bytes) => Math.floor(bytes / 1e6));
  await expect.poll(() => statuses().flatMap(megabytes)).toEqual([0, 3, 3, 0, 0, 3]);

  const session = core.sessions.open(host);
  await reaches(session, "open");
  core.sessions.close(session);
  await each("state").toEqual(["stopped", "stopped", "stopped"]);
  for (const tunnel of all)
    await expect.poll(() => curl(tunnel).catch(({ code }) => code)).toBe(CURL_COULD_NOT_CONNECT);
});

test("forbidden forwarding shows on each tunnel, and the connection stays open", async () => {
  const { connection, all, each } = await startTunnels(
    await forTest(startOpenSsh({ config: { AllowTcpForwarding: "no" } })),
  );
  await each("state").toEqual(["active", "failed", "active"]);
  for (const tunnel of all) await expect(curl(tunnel)).rejects.toThrow();
  await each("lastError").toEqual(["forwardingForbidden", "remoteBindRefused", "forwardingForbidden"]);
  expect(await connection.exec("echo alive")).toMatchObject({ stdout: "alive\n" });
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
  ["a command that exits at once", { config: { ForceCommand: "true" } }],
  ["no session channels", { config: { MaxSessions: 0 } }],
])("an account with %s still forwards", async (_, options) => {
  const { core, host, expectAllToCarry } = await startTunnels(await forTest(startOpenSsh(options)));
  const session = core.sessions.open(host);
  await expect.poll(() => session.status.getState()).toMatchObject({ state: "open", hasShell: false });
  await expectAllToCarry();
});

test("every tunnel comes back after a cut link, with no error on the way", async () => {
  const server = await forTest(startOpenSsh());
  const relay = await forTest(startRelay({ port: server.port }));
  const { connection, errorsSeen, expectAllToCarry } = await startTunnels(server, { port: relay.port });
  await expectAllToCarry();

  relay.cut();
  await reaches(connection, "reconnecting");
  relay.restore();
  connection.check();
  await expectAllToCarry();
  expect(errorsSeen).toEqual([]);
});

test("a remote tunnel wins back the port that the server holds for a link that died unseen", async () => {
  const server = await forTest(startOpenSsh());
  const nat = await forTest(startNat(server.port));
  const { core, connection, statuses, each, errorsSeen, expectAllToCarry } = await startTunnels(server, {
    port: nat.port,
  });
  const awaited = new Set();
  core.tunnels.state.subscribe(() => awaited.add(statuses()[1].awaits));
  await each("state").toEqual(["active", "active", "active"]);
  // The server has nothing more to write by the time that this returns.
  await connection.ssh.probe(30_000);

  nat.forget();
  await reaches(connection, "reconnecting");
  await expectAllToCarry();
  expect(awaited).toContain("deadLink");
  expect(errorsSeen).toEqual([]);
});
