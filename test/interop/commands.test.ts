import { describe, expect, onTestFinished, test } from "vitest";
import { runScript } from "~/ssh/commands";
import { readUntil, signIn, startDropbear, startEngine, startOpenSsh } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { isRunning } from "../harness/processes";

const engine = await forFile(startEngine());

/** The shell starts a child that ignores SIGTERM, and prints the ids of both. */
const STUBBORN = `trap '' TERM; sleep 120 & echo $$ $!; wait`;

async function connect(starting) {
  const connection = await signIn(engine.transport, await forTest(starting));
  onTestFinished(() => connection.close());
  return connection;
}

async function expectCancelToEnd(start) {
  const cancel = new AbortController();
  const command = await start(cancel.signal);
  const pids = String(Buffer.from((await command.read()).stdout))
    .split(" ")
    .map(Number);
  expect(pids.map(isRunning)).toEqual([true, true]);
  const reading = command.read();
  cancel.abort();
  await expect(reading).rejects.toThrow("cancelled");
  await expect.poll(() => pids.map(isRunning)).toEqual([false, false]);
}

// OpenSSH 9.2 passes on no signal for root.
test.skipIf(process.getuid() === 0)("OpenSSH kills a cancelled command and its child", async () => {
  const connection = await connect(startOpenSsh({ config: { ForceCommand: null } }));
  await expectCancelToEnd((signal) => connection.run(STUBBORN, signal));
});

test("OpenSSH with PermitTTY no runs the shell without a terminal", async () => {
  const connection = await connect(startOpenSsh({ config: { PermitTTY: "no" } }));
  const shell = await connection.openShell({ cols: 80, rows: 24 });
  await shell.write("tty\n");
  expect([shell.hasTerminal, await readUntil(shell, "\n")]).toEqual([false, "not a tty\n"]);
});

describe.each([
  ["OpenSSH with a forced command", startOpenSsh],
  ["Dropbear", startDropbear],
])("a script on %s", (_, start) => {
  test("ends with its child when it is cancelled", async () => {
    const connection = await connect(start());
    await expectCancelToEnd((signal) => runScript(connection, STUBBORN, signal));
  });

  test("reads no input, and gives its own exit code", async () => {
    const script = await runScript(await connect(start()), "cat; exit 6");
    expect(await script.read()).toEqual({ exitCode: 6 });
  });
});
