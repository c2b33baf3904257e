import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { FakeMoshServer } from "../../test/fakes/mosh";
import { decodeInstruction, encodeFields } from "./instruction";
import { MoshShell } from "./mosh-shell";

const MINUTE = 60_000;
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function open() {
  const server = new FakeMoshServer();
  server.delayMs = () => 50;
  const shell = new MoshShell(server.socket, () => server.socket.dial("host", 60001), { cols: 50, rows: 20 });
  await pass(1000);
  return { server, shell, status: () => shell.status.getState() };
}

test("keys and a long paste arrive once and in order through loss and reordering", async () => {
  const fates = fc.infiniteStream(fc.noBias(fc.nat(99)));
  const property = fc.asyncProperty(fates, async (random) => {
    const { server, shell } = await open();
    server.drops = () => random.next().value < 30;
    server.delayMs = () => 1 + 2 * random.next().value;
    const paste = Array.from({ length: 6000 }, (_, index) => index).join();
    for (const keys of [..."before", paste, ..."after"]) await Promise.all([shell.write(keys), pass(30)]);
    await pass(MINUTE);
    expect([server.input === `before${paste}after`, server.forked]).toEqual([true, false]);
    await Promise.all([shell.close(), pass(10_000)]);
  });
  await fc.assert(property, { seed: 14, numRuns: 20 });
});

test("keys typed into a short silence arrive", async () => {
  const { server, shell, status } = await open();
  server.drops = () => true;
  await shell.write("ls\r");
  await pass(7000);
  expect(status()).toMatchObject({ silentSince: expect.any(Number), typingPaused: false });
  server.drops = () => false;
  await pass(1000);
  expect([server.input, status()]).toEqual(["ls\r", { silentSince: null, typingPaused: false, keysDropped: false }]);
});

test.each([
  ["both ways", () => true, ""],
  ["towards the server", (direction) => direction === "up", ""],
  ["from the server", (direction) => direction === "down", "first\r"],
])("after ten minutes with no path %s, no old key runs late", async (_, drops, arrivedAtOnce) => {
  const { server, shell, status } = await open();
  const cutAt = Date.now();
  server.drops = drops;
  await shell.write("first\r");
  await pass(5 * MINUTE);
  await shell.write("reboot\r");
  await pass(5 * MINUTE);
  expect(status().typingPaused).toBe(true);
  expect(Math.abs(status().silentSince - cutAt)).toBeLessThan(3000);

  server.drops = () => false;
  await pass(10_000);
  expect(status()).toEqual({ silentSince: null, typingPaused: false, keysDropped: true });
  await Promise.all([shell.write("next\r"), pass(200)]);
  expect([server.input, server.forked, status().keysDropped]).toEqual([`${arrivedAtOnce}next\r`, false, false]);
});

test("keys that a stalled network delivers late are not denied afterwards", async () => {
  const { server, shell } = await open();
  const releaseAt = Date.now() + 20_000;
  let direction = "up";
  const { send } = server.socket;
  server.socket.send = (instructions) => ((direction = "up"), send(instructions).finally(() => (direction = "down")));
  server.delayMs = () => (direction === "up" ? Math.max(50, releaseAt - Date.now()) : 50);
  await Promise.all([shell.write("late"), pass(30_000)]);
  await Promise.all([shell.write(" next"), pass(200)]);
  expect([server.input, server.forked]).toEqual(["late next", false]);
});

test("keys that were waiting when the app was suspended do not run when it wakes", async () => {
  const { server, shell, status } = await open();
  server.drops = () => true;
  await shell.write("reboot\r");
  server.drops = () => false;
  vi.setSystemTime(Date.now() + 10 * MINUTE);
  await pass(10_000);
  expect([server.input, status()]).toEqual(["", { silentSince: null, typingPaused: false, keysDropped: true }]);
});

test.each([10 * MINUTE, -10 * MINUTE])("a jump of the clock by %d ms is no silence", async (jump) => {
  const { server, shell } = await open();
  const changes = vi.fn();
  shell.status.subscribe(changes);
  vi.setSystemTime(Date.now() + jump);
  await Promise.all([shell.write("ls"), pass(500)]);
  expect([server.input, changes.mock.calls]).toEqual(["ls", []]);
});

test("it takes a new source port after each ten seconds of silence", async () => {
  const { server } = await open();
  await pass(MINUTE);
  expect(server.dials).toBe(1);
  server.drops = () => true;
  await pass(30_000);
  expect(server.dials).toBe(3);
});

test("a size that is taken back at once repaints the screen, and never reaches the server", async () => {
  const { server, shell } = await open();
  server.print("text");
  await pass(100);
  await shell.read();
  await shell.resize({ cols: 49, rows: 20 });
  await shell.resize({ cols: 50, rows: 20 });
  expect(atob((await shell.read()).base64)).toContain("text");
  for (let ms = 0; ms < 200; ms += 10) await pass(10).then(() => expect(server.size.cols).toBe(50));
});

test.each([true, false])("closing says whether the server agreed to end (%s)", async (reachable) => {
  const { server, shell } = await open();
  server.drops = () => !reachable;
  await Promise.all([shell.close(), pass(6000)]);
  expect([await shell.finished, server.ended, vi.getTimerCount()]).toEqual([reachable, reachable, 0]);
  await expect(shell.read()).rejects.toThrow("closed");
});

test("any bytes, at any depth of an instruction, are either decoded or ignored", () => {
  const nested = fc.tuple(fc.uint8Array(), fc.constantFrom([], [6], [1, 6], [2, 1, 6], [3, 1, 6]));
  const property = fc.property(nested, ([bytes, path]) => {
    const wrapped = path.reduce((inner, field) => encodeFields([[field, inner]]), bytes);
    const { size = { cols: 1, rows: 1 } } =
      decodeInstruction(Buffer.concat([encodeFields([[1, 2]]), wrapped]))?.diff ?? {};
    expect(Math.min(size.cols, size.rows)).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 14, numRuns: 5000 });
});
