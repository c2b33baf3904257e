import { readFile, writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { createTestCore } from "../fakes/core";
import { addServerHost, startDropbear, startEngine, startOpenSsh, startRelay } from "../harness";
import { startRun, whenEnded } from "../harness/command-runs";
import { forTest } from "../harness/lifetimes";
import { interrupt, playRounds } from "../faults/mishaps";

/** The link is back at once after each mishap, so that nothing but Whelk keeps the command from going again. */
const MISHAPS = {
  async "a stall that passes"({ relay }, pauseMs) {
    relay.stall();
    await sleep(pauseMs);
    relay.restore();
  },
  "a cut"({ relay }) {
    relay.cut();
    relay.restore();
  },
  async "a stall and then a cut"({ relay }, pauseMs) {
    relay.stall();
    await sleep(pauseMs);
    relay.cut();
    relay.restore();
  },
  "the user's Stop": ({ run }) => run.stop(),
};

/** Each outcome allows the command to have run this many times. */
const ALLOWED = { exited: [1], unknown: [0, 1], stopped: [0, 1], notRun: [0], skipped: [0] };

test(
  "through 24 cuts, stalls and stops, no command runs twice and each outcome is true",
  { timeout: 180_000, retry: 0 },
  async () => {
    const [engine, bastion, ...servers] = await Promise.all(
      [startEngine(), startDropbear(), startOpenSsh(), startDropbear()].map((starting) => forTest(starting)),
    );
    const relay = await forTest(startRelay({ port: bastion.port }));
    const core = createTestCore({ transport: engine.transport });
    const jumpHostId = (await addServerHost(core, bastion, { port: relay.port })).id;
    const hosts = await Promise.all(servers.map((server) => addServerHost(core, server, { jumpHostId })));
    await Promise.all(servers.map(({ home }) => writeFile(`${home}/log`, "")));
    const outcomes = new Map();

    async function play({ serial, step = Infinity, mishap, pauseMs }) {
      // The output makes the command's own traffic a large share of the round's.
      const run = startRun(core, hosts, `echo ${serial} >>log; for i in $(seq 12); do seq 9000; sleep 0.01; done`);
      // As an open tab would, this lease has its host reconnect by itself.
      const lease = core.connections.of(hosts[Math.abs(serial) % 2]).lease({ purpose: "files", connect: "silently" });
      const strike = () => MISHAPS[mishap]?.({ relay, run }, pauseMs);
      await interrupt(relay, step, () => whenEnded(run), strike);
      const hurrying = setInterval(() => core.connections.checkAll(), 20);
      await lease.whenOpen(undefined, { throughFailure: true }).finally(() => clearInterval(hurrying));
      lease.release();
      outcomes.set(
        serial,
        (await whenEnded(run)).results.map(({ outcome }) => outcome.is),
      );
    }
    const rehearsal = (serial) => ({
      run: () => play({ serial }),
      check: () => expect(outcomes.get(serial)).toEqual(["exited", "exited"]),
    });
    await playRounds({ relay }, rehearsal, { count: 24, mishaps: Object.keys(MISHAPS) }, play);

    for (const [index, server] of servers.entries()) {
      await expect.poll(server.connectionCount).toBe(0);
      const log = (await readFile(`${server.home}/log`, "utf8")).split("\n");
      for (const [serial, { [index]: outcome }] of outcomes) {
        const count = log.filter((line) => line === String(serial)).length;
        expect(ALLOWED[outcome], `round ${serial}, ${outcome}`).toContain(count);
      }
    }
    expect([...outcomes.values()].flat()).toContain("unknown");
  },
);
