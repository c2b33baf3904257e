import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { runScript } from "~/ssh/commands";
import { readUntil, signIn, startDropbear, startEngine, startOpenSsh, startRelay } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());

/** The shell starts a child that ignores SIGTERM, and prints the ids of both. */
const STUBBORN = `trap '' TERM; sleep 120 & echo $$ $!; wait`;

async function connect(starting) {
  const connection = await signIn(engine.transport, await forTest(starting));
  onTestFinished(() => connection.close());
  return connection;
}

async function expectCancelToEnd(connection, start) {
  const cancel = new AbortController();
  const command = await start(cancel.signal);
  const pids = String(Buffer.from((await command.read()).stdout))
    .split(" ")
    .map(Number);
  const countRunning = async () => Number((await connection.exec(`ps -o stat= -p ${pids.join()} | grep -vc Z`)).stdout);
  expect(await countRunning()).toBe(2);
  const reading = command.read();
  cancel.abort();
  await expect(reading).rejects.toThrow("cancelled");
  await expect.poll(countRunning).toBe(0);
}

// OpenSSH 9.2 passes on no signal for root or under a forced command, so this needs an ordinary account.
test.runIf(process.platform === "linux")("OpenSSH kills a cancelled command and its child", async () => {
  const connection = await connect(startPrivateMachine());
  await expectCancelToEnd(connection, (signal) => connection.run(STUBBORN, signal));
});

test("Dropbear starts sessions while short commands are exiting", async () => {
  const server = await forTest(startDropbear());
  const relay = await forTest(startRelay({ port: server.port, delayMs: 30 }));
  const connection = await signIn(engine.transport, { ...server, port: relay.port });
  onTestFinished(() => connection.close());
  const outputs = ["a", "b", "c", "d"].map(async (word, index) => {
    await sleep(20 * index);
    const [{ stdout }] = await Promise.all([connection.exec(`echo ${word}`), connection.openSftp()]);
    return stdout;
  });
  expect((await Promise.all(outputs)).join("")).toBe("a\nb\nc\nd\n");
});

test.each([
  ["no", "a shell", undefined],
  ["no", "a shell that prints first", "echo hello; exec sh"],
  ["no", "a program with a bare prompt", "printf 'Code: '; read line; $line"],
  ["yes", "a program with a bare prompt", "printf 'Code: '; read line; $line"],
  ["yes", "a shell", undefined],
  ["yes", "a silent program", "read line; $line"],
])("OpenSSH with PermitTTY %s runs %s, and Whelk knows whether it has a terminal", async (PermitTTY, _, command) => {
  const connection = await connect(startOpenSsh({ config: { PermitTTY } }));
  const shell = await connection.openShell({ cols: 80, rows: 24, command });
  expect(shell.hasTerminal).toBe(PermitTTY === "yes");
  await shell.write("tty\n");
  await readUntil(shell, shell.hasTerminal ? "/dev/" : "not a tty");
});

describe.each([
  ["OpenSSH with a forced command", startOpenSsh],
  ["Dropbear", startDropbear],
  ...(process.platform === "linux" ? [["OpenSSH that passes signals on", startPrivateMachine]] : []),
])("a script on %s", (_, start) => {
  test("ends with its child when it is cancelled, and leaves the connection open", async () => {
    const connection = await connect(start());
    await expectCancelToEnd(connection, (signal) => runScript(connection, STUBBORN, signal));
  });

  test("ends a child that outlasts it", async () => {
    const connection = await connect(start());
    const script = `sh -c 'trap "" TERM; echo $PPID $$; exec sleep 120' & wait`;
    await expectCancelToEnd(connection, (signal) => runScript(connection, script, signal));
  });

  test("reads no input, and gives its own exit code", async () => {
    const script = await runScript(await connect(start()), "cat; exit 6");
    expect(await script.read()).toEqual({ exitCode: 6 });
  });
});
