import { randomBytes } from "node:crypto";
import { readdirSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { freePort, listen, startPracticeServer } from "../harness";
import { startEchoTunnels } from "./echo-tunnels";
import { messageOf, openWorld } from "./world";

const VERSION = "SSH-2.0-Odd\r\n";

test.each([
  ["speaks HTTP", "Not an SSH server", (socket) => socket.end("HTTP/1.1 400 Bad Request\r\n\r\n")],
  ["greets as a mail server", "Not an SSH server", (socket) => socket.write("220 mail.test ESMTP\r\n"), 3000],
  ["sends a megabyte with no line end", "Not an SSH server", (socket) => socket.write(Buffer.alloc(1 << 20, 0xff))],
  ["gives a version and then noise", "Connection lost", (socket) => socket.write(VERSION + "noise".repeat(99))],
  ["gives a version and no more", "Host unreachable", (socket) => socket.write(VERSION), 1000],
  ["says nothing", "Host unreachable", () => {}, 1000],
])("a port that %s gives %j, and is hung up on", async (_, message, greet, timeoutMs = 30_000) => {
  const world = await openWorld();
  const hungUp = [];
  const listener = createServer((socket) => {
    hungUp.push(new Promise((resolve) => socket.on("error", () => {}).on("close", resolve)));
    greet(socket.resume());
  });
  onTestFinished(() => void listener.close());

  // The real 15 s are checked on a fake clock, beside the session.
  const { transport } = world.engine;
  const connect = (options, signal) => transport.connect({ ...options, timeoutMs }, signal);
  const core = createTestCore({ transport: { ...transport, connect } });
  const session = core.sessions.open(await core.addHost({ host: "127.0.0.1", port: await listen(listener) }));

  expect(messageOf((await reaches(session, "failed")).failure)).toBe(message);
  await Promise.all(hungUp);
  expect(await world.session.connection.exec("echo alive")).toMatchObject({ stdout: "alive\n" });
  await world.expectNothingLeft();
});

test("a server that dies in mid-upload and restarts gets its session and tunnels back, and the rest of the file", async () => {
  const world = await openWorld(startPracticeServer({ port: await freePort() }));
  const { server, session, relay } = world;
  const { tunnels } = await startEchoTunnels(world);
  const bytes = randomBytes(9 * 1024 * 1024);
  const hasBegun = () => readdirSync(world.folder, { recursive: true }).some((name) => name.endsWith(".new"));
  const unsubscribe = relay.traffic.subscribe(() => hasBegun() && relay.stall());
  const uploading = world.upload("large", bytes);
  await expect.poll(hasBegun).toBe(true);
  relay.stall();
  unsubscribe();

  process.kill(server.pid, "SIGKILL");
  await server.restart();
  const noticed = reaches(session, "reconnecting");
  relay.restore();
  await noticed;
  session.connection.check();

  const { state, remotePath } = await uploading;
  expect([state, await world.onServer()]).toEqual(["done", ["large"]]);
  expect(bytes.equals(await readFile(remotePath))).toBe(true);
  for (const { status, dial } of tunnels) {
    await expect.poll(status).toMatchObject({ state: "active" });
    const { socket, echo } = dial();
    socket.end("back");
    expect(String(await echo)).toBe("back");
  }
  await world.expectNothingLeft();
});

test("a server that restarts with another key is sent nothing, and the session says why", async () => {
  const world = await openWorld(startPracticeServer({ port: await freePort() }));
  const { server, session, relay } = world;
  relay.stall();
  process.kill(server.pid, "SIGKILL");
  await server.restart({ newKey: true });
  const attempts = server.eventsOf("auth").length;
  relay.restore();
  await reaches(session, "reconnecting");
  session.connection.check();

  expect(messageOf((await reaches(session, "failed")).failure)).toBe("Host key changed");
  await world.expectNothingLeft();
  expect(server.eventsOf("auth")).toHaveLength(attempts);
});
