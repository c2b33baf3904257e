import { expect, it } from "vitest";

import type { FakeCommand } from "../fakes/transport-command";
import { readUntil } from "../harness";
import { describeContract } from "./worlds";

const size = { cols: 80, rows: 24 };

describeContract("shells and commands", (world) => {
  it("delivers writes and the last size in order, awaited or not", async () => {
    const server = await world.serve();
    const shell = await (await world.signIn(server)).openShell({ ...size, command: "cat" });
    const lines = Array.from({ length: 300 }, (_, index) => `${index} é 海 🐚\n`);
    for (const [index, line] of lines.entries()) {
      void shell.write(index % 2 ? line : new TextEncoder().encode(line));
      void shell.resize({ cols: index + 1, rows: 30 });
      if (index % 7 === 0) await new Promise(setImmediate);
    }
    await expect.poll(server.input).toBe(lines.join(""));
    await expect.poll(() => server.sizes().at(-1)).toMatchObject({ cols: 300, rows: 30 });
    expect(server.sizes()[0]).toMatchObject(size);
  });

  it("gives all of the output in bounded reads, and then the exit code", async () => {
    const server = await world.serve({
      pretend: {
        onShell(shell) {
          shell.print(new Uint8Array(3_000_000));
          shell.exit(3);
        },
      },
    });
    const connection = await world.signIn(server);
    const shell = await connection.openShell({ ...size, command: "head -c 3000000 /dev/zero; exit 3" });
    const lengths: number[] = [];
    let next = await shell.read();
    for (; "base64" in next; next = await shell.read()) lengths.push(Buffer.byteLength(next.base64, "base64"));
    expect(next).toEqual({ exitCode: 3 });
    expect(lengths.reduce((sum, length) => sum + length)).toBe(3_000_000);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(256 * 1024);
    await expect(shell.write("late")).rejects.toThrow("closed");
  });

  it("has no exit code after a signal", async () => {
    const connection = await world.signIn(await world.serve({ pretend: { onShell: (shell) => shell.exit(null) } }));
    const shell = await connection.openShell({ ...size, command: "kill -9 $$" });
    expect(await shell.read()).toEqual({ exitCode: null });
  });

  it("does not mistake a dropped link for an exit, whether or not a read is waiting", async () => {
    const server = await world.serve();
    const connection = await world.signIn(server);
    const [reading, idle] = await Promise.all([connection.openShell(size), connection.openShell(size)]);
    const waiting = readUntil(reading, "never printed");
    server.drop();
    await expect(waiting).rejects.toThrow("connectionLost");
    await expect(idle.write("late")).rejects.toThrow("connectionLost");
    await expect(readUntil(idle, "never printed")).rejects.toThrow("connectionLost");
  });

  it.each(["shell", "connection"] as const)("ends a waiting read when the %s is closed", async (which) => {
    const connection = await world.signIn(await world.serve());
    const shell = await connection.openShell({ ...size, command: "cat" });
    const [read] = await Promise.allSettled([shell.read(), { shell, connection }[which].close()]);
    expect(read).toMatchObject({ reason: { code: "closed" } });
  });

  it("keeps the connection when a shell is refused", async () => {
    const connection = await world.signIn(await world.serve({ shell: false }));
    await expect(connection.openShell(size)).rejects.toThrow("shellRefused");
    await expect(connection.exec("id")).rejects.toThrow("shellRefused");
    expect(await connection.probe(30_000)).toBeGreaterThan(0);
  });

  it.each([true, false])(
    "says whether the server gave a terminal (%s), and runs the shell either way",
    async (given) => {
      const server = await world.serve({ noTerminal: !given, pretend: { onShell: (shell) => shell.print("42") } });
      const shell = await (await world.signIn(server)).openShell(size);
      expect(shell.hasTerminal).toBe(given);
      await shell.write("echo $((6 * 7)) >&2\n");
      await readUntil(shell, "42");
    },
  );

  it("runs a command with its input, and keeps its two outputs apart", async () => {
    const exec = (_: string, stdin: string) => ({ stdout: stdin, stderr: "oops\n", exitCode: 2 });
    const connection = await world.signIn(await world.serve({ pretend: { exec } }));
    const result = await connection.exec("cat; echo oops >&2; exit 2", "grüß");
    expect(result).toEqual({ stdout: "grüß", stderr: "oops\n", exitCode: 2 });
  });

  it("streams a command's output while its input is still open", async () => {
    const onCommand = (command: FakeCommand) => {
      command.onInput = (text) => command.print(text);
      command.onInputEnd = () => command.exit(4);
    };
    const connection = await world.signIn(await world.serve({ pretend: { onCommand } }));
    const command = await connection.run("cat; exit 4");
    for (const line of ["one\n", "two\n"]) {
      await command.write(line);
      expect(await command.read()).toEqual({ stdout: new TextEncoder().encode(line), stderr: new Uint8Array() });
    }
    await command.endInput();
    expect(await command.read()).toEqual({ exitCode: 4 });
  });

  it("cancels a running command, and keeps the connection", async () => {
    const server = await world.serve({ pretend: { onCommand() {} } });
    const connection = await world.signIn(server);
    const cancel = new AbortController();
    const running = connection.exec("sleep 600", "", cancel.signal);
    await expect.poll(server.commands).toHaveLength(1);
    cancel.abort();
    await expect(running).rejects.toThrow("cancelled");
    expect(await connection.probe(30_000)).toBeGreaterThan(0);
  });

  it("never runs a command that was cancelled while the server was silent", async () => {
    const server = await world.serve({ pretend: { exec: () => ({}) } });
    const connection = await world.signIn(server);
    const cancel = new AbortController();
    server.silence();
    const waiting = connection.exec("echo cancelled", "", cancel.signal);
    await expect(connection.probe(50)).rejects.toThrow("stalled");
    cancel.abort();
    await expect(waiting).rejects.toThrow("cancelled");
    server.restore();
    await connection.exec("true");
    expect(server.commands()).toEqual(["true"]);
  });
});
