import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { buffer } from "node:stream/consumers";
import { expect, it, onTestFinished } from "vitest";

import type { ForwardRequest, ForwardStatus } from "~/ssh/forward";

import { freePort, listen, type PracticeOptions, signIn, startEngine, startPracticeServer } from "../harness";
import { forFile } from "../harness/lifetimes";

const SOCKS = { connect: 1, bind: 2, udp: 3, succeeded: 0 };

const engine = await forFile(startEngine());

/** Answers only once it has seen the end of the stream, so a tunnel with no half-close gets nothing back. */
function echoAtEnd(socket: Socket) {
  const chunks: Buffer[] = [];
  socket.on("data", (chunk) => chunks.push(chunk)).on("end", () => socket.end(Buffer.concat(chunks)));
}

async function openTunnel(type: ForwardRequest["type"], serve = echoAtEnd, options?: PracticeOptions) {
  const server = await startPracticeServer(options);
  const connection = await signIn(engine.transport, server);
  const destination = createServer({ allowHalfOpen: true }, (socket) => serve(socket.on("error", () => {})));
  onTestFinished(async () => {
    destination.close();
    await connection.close();
    await server.stop();
  });
  const [destPort, bindPort] = [await listen(destination), await freePort()];
  let status: ForwardStatus | undefined;
  const request = { type, bindPort, destHost: "127.0.0.1", destPort };
  const forward = await connection.forward(request, (next) => (status = next));

  function dial() {
    const socket = connect({ host: "127.0.0.1", port: bindPort, allowHalfOpen: true }).on("error", () => {});
    onTestFinished(() => void socket.destroy());
    return socket;
  }

  /** The greeting and the request together, as an eager client sends them. Their replies take 12 bytes. */
  const socks = (command: number) =>
    Buffer.from([5, 1, 0, 5, command, 0, 3, 9, ...Buffer.from("localhost"), destPort >> 8, destPort & 0xff]);

  return { server, connection, destination, destPort, forward, dial, socks, status: () => status };
}

it.each(["local", "remote"] as const)(
  "carries and counts bytes through a %s tunnel, past a half-close",
  async (type) => {
    const { dial, status } = await openTunnel(type, (socket) => {
      socket.write("hello");
      echoAtEnd(socket);
    });
    const sent = randomBytes(3_000_000);
    const received = await buffer(dial().end(sent));
    expect(received.equals(Buffer.concat([Buffer.from("hello"), sent]))).toBe(true);
    const [bytesSent, bytesReceived] = type === "local" ? [3_000_000, 3_000_005] : [3_000_005, 3_000_000];
    await expect.poll(status).toEqual({ connections: 0, bytesSent, bytesReceived });
  },
);

it("leaves SOCKS names to the server, and allows only CONNECT", async () => {
  const { dial, socks, server, destPort } = await openTunnel("dynamic");
  const reply = await buffer(dial().end(Buffer.concat([socks(SOCKS.connect), Buffer.from("hello")])));
  expect(reply[3]).toBe(SOCKS.succeeded);
  expect(reply.subarray(12).toString()).toBe("hello");
  for (const command of [SOCKS.bind, SOCKS.udp]) {
    expect((await buffer(dial().end(socks(command))))[3]).toBeGreaterThan(SOCKS.succeeded);
  }
  await expect.poll(() => server.eventsOf("direct-tcpip")).toMatchObject([{ host: "localhost", port: destPort }]);
});

it("reports a refused destination until a connection succeeds", async () => {
  const { dial, destination, destPort, status } = await openTunnel("local");
  await once(destination.close(), "close");
  dial();
  await expect.poll(() => status()?.lastError).toBe("destinationRefused");
  await listen(destination, destPort);
  dial();
  await expect.poll(status).toEqual({ connections: 1, bytesSent: 0, bytesReceived: 0 });
});

it("reports that the server forbids forwarding", async () => {
  const { dial, status, server, connection } = await openTunnel("local", echoAtEnd, { forwarding: false });
  dial();
  await expect.poll(() => status()?.lastError).toBe("forwardingForbidden");
  await expect(signIn(engine.transport, server, { via: connection })).rejects.toThrow("forwardingForbidden");
});

it.each(["local", "remote"] as const)("keeps a %s tunnel's connections when it listens afresh", async (type) => {
  const { dial, status, forward } = await openTunnel(type);
  const earlier = dial();
  await expect.poll(() => status()?.connections).toBe(1);
  await forward.rebind();
  expect(String(await buffer(earlier.end("old")))).toBe("old");
  expect(String(await buffer(dial().end("new")))).toBe("new");

  await Promise.allSettled([forward.rebind(), forward.close(), forward.rebind()]);
  await expect(once(dial(), "connect")).rejects.toThrow("ECONNREFUSED");
});

it("lets a client that stops reading stall nothing else", async () => {
  const flood = Buffer.alloc(32 << 20);
  const { dial, status, connection } = await openTunnel("local", (socket) => void socket.end(flood));
  dial().pause();
  await expect.poll(() => status()?.bytesReceived).toBeGreaterThan(0);
  expect(await buffer(dial())).toHaveLength(flood.length);
  expect(await connection.exec("echo alive")).toMatchObject({ stdout: "alive\n" });
});

it("resets one of 17 clients that stop reading, says so, and keeps all the data of the others", async () => {
  const flood = Buffer.alloc(16 << 20);
  const { dial, status } = await openTunnel("local", (socket) => void socket.once("data", () => socket.end(flood)));
  const clients = Array.from({ length: 17 }, () => dial().pause());
  await expect.poll(() => status()?.connections).toBe(17);
  for (const client of clients) client.write("go");
  await expect.poll(status, { timeout: 60_000 }).toMatchObject({ connections: 16, lastError: "tooManyPaused" });

  const sizes = clients.map((client) => client.reduce((size, chunk) => size + chunk.length, 0).catch(() => 0));
  expect((await Promise.all(sizes)).filter((size) => size === flood.length)).toHaveLength(16);
}, 120_000);

it.each(["local", "remote"] as const)("holds 500 %s connections, and leaves nothing behind", async (type) => {
  const { dial, status, forward } = await openTunnel(type, (socket) => void socket.pipe(socket));
  const before = await engine.stats();
  // macOS queues only 128 connections that are yet to be accepted.
  for (let batch = 0; batch < 5; batch++) {
    const echoes = Array.from({ length: 100 }, async (_, index) => {
      const socket = dial();
      socket.write(`${batch}.${index}`);
      expect(String(await once(socket, "data"))).toBe(`${batch}.${index}`);
    });
    await Promise.all(echoes);
  }
  await expect.poll(() => status()?.connections).toBe(500);
  await forward.close();
  await expect.poll(async () => (await engine.stats()).goroutines).toBeLessThanOrEqual(before.goroutines);
  await expect.poll(async () => (await engine.stats()).descriptors).toBeLessThanOrEqual(before.descriptors);
});
