import { readFile, writeFile } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { createTestCore } from "../fakes/core";
import { addServerHost, startDropbear, startEngine, startOpenSsh, startRelay } from "../harness";
import { startRun, whenEnded } from "../harness/command-runs";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());
const core = createTestCore({ transport: engine.transport });

const resultsOf = async (run) => (await whenEnded(run)).results;
const outcomesOf = async (run) => (await resultsOf(run)).map(({ outcome }) => outcome.code ?? outcome.is);
const firstLine = async (run) => {
  await expect.poll(() => run.state.getState().results[0].outcome.is).toBe("running");
  await expect.poll(() => run.state.getState().results[0].output.lines).not.toEqual([]);
  return run.state.getState().results[0].output.lines[0];
};

describe.each([
  ["OpenSSH", startOpenSsh],
  ["Dropbear", startDropbear],
])("on %s", (_, startServer) => {
  async function setUp() {
    const server = await forTest(startServer());
    const relay = await forTest(startRelay({ port: server.port }));
    const host = await addServerHost(core, server, { port: relay.port });
    const start = (command) => startRun(core, [host], command);
    return { server, relay, start, run: async (command) => (await resultsOf(start(command)))[0] };
  }

  test("a long script runs as written in the login shell, and its two outputs keep their order", async () => {
    const { run } = await setUp();
    const text = String.raw`it's "$HOME" \n \c \0101 100% !! ü 你好`;
    const script = `# ${"x".repeat(20_000)}\ncat <<'END'\n${text}\nEND\n[[ a ]] && echo second >&2\ncat; echo third\nexit 3`;
    expect(await run(script)).toMatchObject({
      outcome: { is: "exited", exitCode: 3 },
      output: { lines: [text, "second", "third"] },
    });
  });

  test("a search for a process does not find the command itself, and a daemon does not hold the run up", async () => {
    const { run } = await setUp();
    expect((await run("pgrep -f no-process-has-this-name")).outcome).toEqual({ is: "exited", exitCode: 1 });
    const [pid] = (await run("nohup sleep 60 >/dev/null 2>&1 & echo $!")).output.lines;
    expect((await run(`kill ${pid}`)).outcome).toEqual({ is: "exited", exitCode: 0 });
  });

  test("a flood keeps its start and end, and counts the rest", async () => {
    const { lines, cut } = (await (await setUp()).run("seq 500000")).output;
    expect([lines[0], lines.at(-1), lines.length]).toEqual(["1", "500000", 1000]);
    expect(lines.join("\n").length + 1 + cut.bytes).toBe(3_388_895);
  });

  test("output streams, and Stop ends the command and a child that ignores SIGTERM", async () => {
    const { start, run } = await setUp();
    const running = start("trap '' TERM; sleep 60 & echo $$,$!; wait");
    const pids = await firstLine(running);
    running.stop();
    expect(await outcomesOf(running)).toEqual(["stopped"]);
    await expect.poll(async () => (await run(`ps -o stat= -p ${pids} | grep -vc Z`)).output.lines).toEqual(["0"]);
  });

  test("a command whose link drops is unknown, and runs on to its end", async () => {
    const { server, relay, start } = await setUp();
    const running = start(
      "echo started; for i in $(seq 300); do [ -e go ] || sleep 0.1; done; seq 99999 && echo ran >>log",
    );
    await firstLine(running);
    relay.cut();
    expect(await resultsOf(running)).toMatchObject([{ outcome: { is: "unknown" }, output: { lines: ["started"] } }]);
    await expect.poll(server.connectionCount).toBe(0);
    await writeFile(`${server.home}/go`, "");
    await expect.poll(() => readFile(`${server.home}/log`, "utf8")).toBe("ran\n");
  });
});

test("hosts of both makes behind a bastion fold together, whatever their logins print", async () => {
  const noisy = { ForceCommand: 'echo Welcome; echo Warning >&2; exec sh -c "$SSH_ORIGINAL_COMMAND"' };
  const [bastion, ...servers] = await Promise.all(
    [startOpenSsh(), startOpenSsh({ config: noisy }), startDropbear(), startDropbear({ env: { USED: "97%" } })].map(
      (starting) => forTest(starting),
    ),
  );
  const jumpHostId = (await addServerHost(core, bastion)).id;
  const hosts = await Promise.all(servers.map((server) => addServerHost(core, server, { jumpHostId })));
  const { groups } = await whenEnded(startRun(core, hosts, 'echo "disk ${USED:-40%}"'));
  expect(groups.map(({ output, results }) => [output.lines, results.length])).toEqual([
    [["disk 97%"], 1],
    [["disk 40%"], 2],
  ]);
  expect(bastion.log().match(/Accepted publickey/g)).toHaveLength(1);
});

test("an account with a forced command is never said to have run the command", async () => {
  const host = await addServerHost(core, await forTest(startOpenSsh({ config: { ForceCommand: "echo Git only" } })));
  expect(await resultsOf(startRun(core, [host], "true"))).toMatchObject([
    { outcome: { is: "notRun" }, output: { lines: ["Git only"] } },
  ]);
});

test.runIf(process.platform === "linux")("a sudo password goes only to the hosts that it was given for", async () => {
  const startMachine = (rule) =>
    forTest(startPrivateMachine({ sudoers: ["root ALL=(ALL) ALL", `admin ALL=(ALL) ${rule}`] }));
  const [asking, free] = await Promise.all(["ALL", "NOPASSWD: ALL"].map(startMachine));
  const [open, a, b, c] = await Promise.all([free, asking, asking, asking].map((each) => addServerHost(core, each)));
  const run = startRun(core, [open, a, b, c], "sudo id -un | tee -a /root/log; cat", { asRoot: true });
  expect(await outcomesOf(run)).toEqual(["exited", "secretNeeded", "secretNeeded", "secretNeeded"]);

  // Either host may be the one that tries the password.
  run.runAgain([a, b], "mistyped");
  expect((await outcomesOf(run)).sort()).toEqual(["exited", "secretNeeded", "secretNeeded", "secretRefused"]);

  run.runAgain([a, b], asking.password);
  expect(await outcomesOf(run)).toEqual(["exited", "exited", "exited", "secretNeeded"]);
  expect(run.state.getState().groups.at(-1)).toMatchObject({ output: { lines: ["root"] }, results: { length: 3 } });

  run.runAgain([b, c]);
  expect(await outcomesOf(run)).toEqual(["exited", "exited", "secretNeeded", "secretNeeded"]);
  expect((await asking.asRoot("wc -l </root/log")).trim()).toBe("2");
});

test.runIf(process.platform === "linux")("Stop ends a command that runs as root", async () => {
  const machine = await forTest(startPrivateMachine({ sudoers: ["admin ALL=(ALL) NOPASSWD: ALL"] }));
  const run = startRun(core, [await addServerHost(core, machine)], "sleep 60 & echo $$,$!; wait", { asRoot: true });
  const pids = await firstLine(run);
  const countRunning = async () => Number(await machine.asRoot(`ps -o stat= -p ${pids} | grep -v Z | wc -l`));
  expect(await countRunning()).toBe(2);
  run.stop();
  expect(await outcomesOf(run)).toEqual(["stopped"]);
  await expect.poll(countRunning).toBe(0);
});
