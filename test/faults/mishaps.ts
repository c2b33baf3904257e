import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { expect } from "vitest";
import { hasEnded } from "~/connections/status";
import { messageOf, until } from "./world";

const SEED = Number(process.env.FAULT_SEED ?? 1);
const HANG_MS = 60_000;

const untilDown = ({ status }) => until(status, ({ state }) => state === "reconnecting" || hasEnded(state));

/** Cuts the wait short, and resolves once that retry has worked or failed. */
function retryNow({ connections }, { connection }) {
  const waiting = connection.status.getState();
  connections.checkAll();
  return until(connection.status, (status) => status !== waiting);
}

/** Resolves with the session's status. Meanwhile no connection on its route sleeps before a retry. */
export function untilOpenOrEnded({ connections }, session) {
  const endWait = (connection) => connection.status.getState().state === "reconnecting" && connection.check();
  const unsubscribe = connections.changed.subscribe(endWait);
  connections.active().forEach(endWait);
  return until(session.status, ({ state }) => state === "open" || hasEnded(state)).finally(unsubscribe);
}

/** Each mishap strikes before it first waits, and all but the first lose the connection. */
const MISHAPS = {
  async "a stall that passes"({ relay }, { pauseMs }) {
    relay.stall();
    await sleep(pauseMs);
    relay.restore();
  },
  "a cut"({ relay }) {
    relay.cut();
  },
  async "a stall and then a cut"({ relay }, { pauseMs }) {
    relay.stall();
    await sleep(pauseMs);
    relay.cut();
  },
  async "a cut that outlasts the retries"({ relay, core, session }) {
    relay.cut();
    let status = await untilDown(session.connection);
    while (status.state === "reconnecting") status = await retryNow(core, session);
    expect(["Connection lost", "Host unreachable"]).toContain(messageOf(status.failure));
  },
  async "a silence that is noticed, and then a cut"({ relay, session }, { pauseMs }) {
    relay.stall();
    // The probe stands in for a keep-alive. A reply that was already on its way can still open the session.
    await sleep(pauseMs);
    const { ssh } = session.connection;
    if (ssh) await expect(ssh.probe(pauseMs)).rejects.toThrow("stalled");
    relay.cut();
  },
  async "a silence that the user ends"({ relay, session }, { pauseMs }) {
    relay.stall();
    await sleep(pauseMs);
    session.disconnect();
    relay.restore();
  },
};

/**
 * Runs `work`, and `strike` once its traffic has come to `step`, or else when it is over. A step is a change of
 * direction or 32 KiB, which depends little on the machine's speed or on how it splits the data.
 */
export async function interrupt(relay, step, work, strike) {
  let [steps, sender, struck] = [0];
  const strikeOnce = () => (struck ??= Promise.resolve(strike()));
  const unsubscribe = relay.traffic.subscribe(({ from, bytes }) => {
    steps += Number(from !== sender) + bytes / 32_768;
    sender = from;
    if (steps >= step) strikeOnce();
  });
  const outcome = await work().finally(unsubscribe);
  await strikeOnce();
  return { outcome, steps };
}

/** Restores the link once both ends know that it was lost, and tries it. */
async function reconnect({ relay, server, core, session }) {
  await untilDown(session.connection);
  await untilDown(session);
  relay.restore();
  // On a busy machine, the session's own retry may come first.
  await expect.poll(() => server.connectionCount() === 0 || session.connection.ssh, { interval: 2 }).toBeTruthy();
  if (hasEnded(session.status.getState().state)) session.connect();
  return untilOpenOrEnded(core, session);
}

async function playRound(world, activity, round) {
  const { relay } = world;
  const { run, check } = await activity(round.serial);
  const { outcome } = await interrupt(relay, round.step, run, () => MISHAPS[round.mishap](world, round));
  const unharmed = round.mishap === "a stall that passes";
  // A second cut falls in the reconnect, or in the clean-up that follows it.
  const recover = () => reconnect(world).then(() => sleep(round.pauseMs));
  if (!unharmed && round.againAt) await interrupt(relay, round.againAt, recover, relay.cut);
  if (!unharmed) await reconnect(world);
  expect(world.session.status.getState()).toMatchObject({ state: "open", hasShell: true });
  await check(outcome, unharmed);
}

/** Plays an activity on a sound link, and counts its steps. */
async function rehearse({ relay }, activity, serial) {
  const { run, check } = await activity(serial);
  const { outcome, steps } = await interrupt(relay, Infinity, run, () => {});
  await check(outcome, true);
  return steps;
}

/**
 * Does `activity` `count` times, each with a mishap at a seeded moment past `fromPercent` of its traffic.
 * `FAULT_SEED` picks other ones.
 *
 * An activity prepares a round and gives its `run`, which must end whatever the link does, and its
 * `check(outcome, unharmed)`, which is called once the session is open again.
 */
export function playMishaps(world, activity, count, fromPercent = 1) {
  const mishaps = Object.keys(MISHAPS);
  return playRounds(world, activity, { count, mishaps, fromPercent }, (round) => playRound(world, activity, round));
}

/** Draws `count` seeded rounds, each with one of `mishaps` and a step of the activity's traffic, and plays them. */
export async function playRounds(world, activity, { count, mishaps, fromPercent = 1 }, play) {
  // The first time has extra work, such as starting SFTP.
  const steps = Math.min(await rehearse(world, activity, -2), await rehearse(world, activity, -1));
  const plan = fc.record({
    mishap: fc.constantFrom(...mishaps),
    percent: fc.integer({ min: fromPercent, max: 100 }),
    pauseMs: fc.integer({ min: 1, max: 20 }),
    againAt: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 35 })),
  });
  // Each test has a sequence of its own.
  const seed = SEED + fc.hash(expect.getState().currentTestName);
  for (const [index, drawn] of fc.sample(plan, { seed, numRuns: count, unbiased: true }).entries()) {
    const round = { serial: index + 1, ...drawn, step: Math.floor((steps * drawn.percent) / 100) };
    const hang = sleep(HANG_MS, undefined, { ref: false }).then(() => expect.unreachable("It hangs"));
    await Promise.race([play(round), hang]).catch((error) => {
      throw new Error(`With FAULT_SEED=${SEED}, in round ${JSON.stringify(round)}`, { cause: error });
    });
  }
}
