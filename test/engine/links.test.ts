import { createServer, type Socket } from "node:net";
import { expect, it, onTestFinished } from "vitest";

import { scrub } from "~/crash/scrub";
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

it("holds a command back while its output is unread", async () => {
  const connection = await signIn(engine.transport, server);
  const command = await connection.run("head -c 8000000 /dev/zero; touch all-written");
  let total = 0;
  for (let output = await command.read(); "stdout" in output; output = await command.read()) {
    expect(output.stdout.length).toBeLessThanOrEqual(256 * 1024);
    total += output.stdout.length;
    if (total < 2_000_000) expect(await connection.exec("test -e all-written")).toMatchObject({ exitCode: 1 });
  }
  expect(total).toBe(8_000_000);
});

it("reports a panic once, with the frames that a crash report keeps", async () => {
  const reply = { error: "internal", stack: ["core.(*program).write:160", "core.method[...].func1:48"] };
  const transport = createNativeTransport(async (request) => JSON.stringify(request.includes("reset") ? {} : reply));
  const stacks: unknown[] = [];
  transport.onPanic((error) => stacks.push(scrub(error).stack?.split("\n")));
  for (const key of ["a", "b"]) await expect(transport.keys.inspect(key)).rejects.toThrow("internal");
  expect(stacks).toEqual([
    [
      "Error: AppError.internal",
      "    at go_core_program_write (bundle:160:0)",
      "    at go_core_method_func1 (bundle:48:0)",
    ],
  ]);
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
  expect(methods.filter((method) => method === "program.write")).toHaveLength(1);
});

it("ends its connections, and still closes them, when the engine is gone", async () => {
  const doomed = await startEngine();
  const connection = await signIn(doomed.transport, server).finally(doomed.stop);
  expect(["closed", "internal"]).toContain((await connection.ended).code);
  await expect(connection.close()).resolves.toBeUndefined();
});
