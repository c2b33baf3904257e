import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { listen, readUntil, signIn, startEngine, startPracticeServer, type PracticeOptions } from ".";
import { forFile, forTest } from "./lifetimes";

const engine = await forFile(startEngine());

async function openShell(options?: PracticeOptions) {
  const server = await forTest(startPracticeServer(options));
  const connection = await signIn(engine.transport, server);
  const shell = await connection.openShell({ cols: 80, rows: 24 });
  await readUntil(shell, "demo@practice");
  return { server, connection, shell };
}

test("it reports sign-in attempts, terminal sizes and input", async () => {
  const { server, shell } = await openShell({ recordInput: true });
  await shell.resize({ cols: 100, rows: 30 });
  await shell.write("你\x7f");

  await expect.poll(() => server.input().toString()).toBe("你\x7f");
  await expect.poll(() => server.eventsOf("window-change")).toMatchObject([{ cols: 100, rows: 30 }]);
  expect(server.eventsOf("pty")).toMatchObject([{ cols: 80, rows: 24 }]);
  expect(server.eventsOf("auth")).toMatchObject([
    { method: "none", result: "refused" },
    { method: "password", result: "accepted" },
  ]);
});

test("a restart keeps the port and the login, and the host key unless a new one is asked for", async () => {
  const { server, connection } = await openShell();
  const first = { ...server };

  await server.restart();
  expect(await connection.ended).toMatchObject({ code: "connectionLost" });
  expect((await signIn(engine.transport, first)).hostKey).toEqual(first.hostKey);

  await server.restart({ newKey: true });
  expect(server.fingerprint).not.toBe(first.fingerprint);
  expect((await signIn(engine.transport, first)).hostKey).toEqual(server.hostKey);
});

test.each([
  { job: "in the foreground", command: "sh -c 'echo up; exec sleep 600' > PORT" },
  { job: "in the background", command: "sh -c 'echo up; exec sleep 600' > PORT &" },
  { job: "that ignores a hang-up", command: "trap '' HUP; exec sh -c 'echo up; exec sleep 600' > PORT" },
])("stopping it ends a job $job", async ({ command }) => {
  const { server, shell } = await openShell();
  // The job holds a socket, which closes when it ends.
  const witness = createServer();
  onTestFinished(() => void witness.close());
  const port = await listen(witness);
  const connected = once(witness, "connection");
  await shell.write(`${command.replace("PORT", `/dev/tcp/127.0.0.1/${port}`)}\r`);
  const [socket] = await connected;
  await once(socket, "data");

  await server.stop();
  await expect.poll(() => socket.closed).toBe(true);
});

test("a shell's exit is reported while a background job still holds its terminal", async () => {
  const { shell } = await openShell();
  await shell.write("while [ -e README.txt ]; do sleep 0.1; done & disown; exit 7\r");
  await expect.poll(() => shell.read()).toEqual({ exitCode: 7 });
});
