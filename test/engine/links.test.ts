import { createServer, type Socket } from "node:net";
import { expect, it, onTestFinished } from "vitest";

import { createNativeTransport } from "~/ssh/native/transport";

import { listen, readUntil, signIn, startEngine, startPracticeServer } from "../harness";
import { forFile } from "../harness/lifetimes";

const size = { cols: 80, rows: 24 };

const engine = await forFile(startEngine());
const server = await forFile(startPracticeServer());

it.each([
  ["notSsh", (socket: Socket) => socket.end("HTTP/1.1 400 Bad Request\r\n\r\n")],
  ["connectionLost", (socket: Socket) => socket.end("Please wait\r\nSSH-2.0-Brief\r\n")],
  ["connectionLost", (socket: Socket) => socket.end()],
])("gives %s for a port that hangs up (%#)", async (code, answer) => {
  const listener = createServer((socket) => answer(socket.on("error", () => {}).resume()));
  onTestFinished(() => void listener.close());
  await expect(signIn(engine.transport, { ...server, port: await listen(listener) })).rejects.toThrow(code);
});

it("passes Ctrl-C on while output is held back", async () => {
  const connection = await signIn(engine.transport, server);
  const shell = await connection.openShell({ ...size, command: "trap 'touch interrupted' INT; yes" });
  await readUntil(shell, "y");
  await shell.write("\x03");
  await expect.poll(() => connection.exec("test -e interrupted")).toMatchObject({ exitCode: 0 });
});

it("cuts a command's output at 64 KiB and lets it finish", async () => {
  const connection = await signIn(engine.transport, server);
  const { stdout, exitCode } = await connection.exec("yes | head -c 5000000; exit 7");
  expect([stdout.length, exitCode]).toEqual([64 * 1024, 7]);
});

it("drops what an earlier runtime left open, and sends queued writes as one call", async () => {
  const earlier = await signIn(engine.transport, server);
  const methods: string[] = [];
  const transport = createNativeTransport((request) => {
    methods.push(JSON.parse(request).method);
    return engine.call(request);
  });
  expect((await earlier.ended).code).toBe("closed");

  const shell = await (await signIn(transport, server)).openShell({ ...size, command: "cat" });
  await Promise.all([..."typed quickly"].map((key) => shell.write(key)));
  await readUntil(shell, "typed quickly");
  expect(methods.filter((method) => method === "shell.write")).toHaveLength(1);
});

it("ends its connections, and still closes them, when the engine is gone", async () => {
  const doomed = await startEngine();
  const connection = await signIn(doomed.transport, server).finally(doomed.stop);
  expect(["closed", "internal"]).toContain((await connection.ended).code);
  await expect(connection.close()).resolves.toBeUndefined();
});
