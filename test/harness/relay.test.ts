import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { buffer, text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { listen, startRelay } from ".";

async function relayToEcho(options = {}) {
  const echo = createServer({ allowHalfOpen: true }, (socket) => socket.on("error", () => {}).pipe(socket));
  const port = await listen(echo);
  const relay = await startRelay({ port, ...options });
  onTestFinished(() => relay.stop().then(() => void echo.close()));
  return { relay, dial: () => connect(relay.port, relay.host), dialDirectly: () => connect(port, relay.host) };
}

const closed = (socket: Socket) => new Promise((resolve) => socket.on("error", resolve).on("close", resolve).resume());

test("a slow link keeps bytes in order, and is no faster than its delay and rate", async () => {
  const { dial } = await relayToEcho({ delayMs: 50, bitsPerSecond: 8_000_000 });
  const sent = randomBytes(200_000);
  const start = performance.now();
  expect(sent.equals(await buffer(dial().end(sent)))).toBe(true);
  expect(performance.now() - start).toBeGreaterThanOrEqual(300);
});

test("an uneven link keeps bytes in order, and is no faster than its slower direction", async () => {
  const { dial } = await relayToEcho({ delayMs: 30, jitterMs: 30, bitsPerSecond: 80e6, upBitsPerSecond: 8e6 });
  const sent = randomBytes(300_000);
  const start = performance.now();
  expect(sent.equals(await buffer(dial().end(sent)))).toBe(true);
  expect(performance.now() - start).toBeGreaterThanOrEqual(300);
});

test("one connection's backlog does not hold up another, and a change of rate applies to it", async () => {
  const { relay, dial } = await relayToEcho({ bitsPerSecond: 200_000 });
  const sent = randomBytes(5_000_000);
  const echoed = buffer(dial().end(sent));
  await new Promise((resolve) => relay.traffic.subscribe(resolve));
  expect(await text(dial().end("overtakes"))).toBe("overtakes");

  relay.change({ bitsPerSecond: Infinity });
  expect(sent.equals(await echoed)).toBe(true);
});

test("a stalled link holds bytes until it is restored", async () => {
  const { relay, dial, dialDirectly } = await relayToEcho();
  relay.stall();
  const socket = dial().end("held");
  for (let trip = 0; trip < 10; trip++) await text(dialDirectly().end("overtakes"));
  expect(socket.bytesRead).toBe(0);

  relay.restore();
  expect(await text(socket)).toBe("held");
});

test("a cut link drops old and new connections until it is restored", async () => {
  const { relay, dial } = await relayToEcho();
  const socket = dial();
  socket.write("up");
  await once(socket, "data");

  relay.cut();
  await Promise.all([closed(socket), closed(dial())]);
  relay.restore();
  expect(await text(dial().end("back"))).toBe("back");
});
