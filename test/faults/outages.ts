// In these rounds the user does nothing to help: the app has to recover by itself.
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, vi } from "vitest";
import { reaches } from "../fakes/core";
import { interrupt, playRounds } from "./mishaps";

/** Lets the app's clock run as usual until `passSeconds` moves it on. Call it before `openWorld`. */
export function useFastClock() {
  const toFake = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "Date"] as const;
  vi.useFakeTimers({ toFake: [...toFake], shouldAdvanceTime: true, advanceTimeDelta: 5 });
  onTestFinished(() => void vi.useRealTimers());
}

/** The engine keeps real time, so it is given a moment to answer after each step. */
async function passSeconds(seconds) {
  for (let left = seconds; left > 0; left -= 10) {
    await vi.advanceTimersByTimeAsync(1000 * Math.min(left, 10));
    await sleep(2);
  }
}

/** Stands in for a keep-alive, with less patience. */
async function noticeSilence({ session }, { pauseMs }) {
  const { ssh } = session.connection;
  while (ssh && session.connection.ssh === ssh && !ssh.stalled) await ssh.probe(pauseMs).catch(() => sleep(1));
}

async function recover(world) {
  const isBack = () =>
    world.session.isOpen &&
    !world.session.status.getState().stalled &&
    [...world.core.tunnels.state.getState().values()].every(({ state }) => state === "active");
  while (!isBack()) await passSeconds(1);
}

/** Each outage strikes before it first waits, and lasts as many minutes as the round's `pauseMs`. */
const OUTAGES = {
  async "minutes with no network"({ relay, core }, { pauseMs }) {
    relay.cut();
    core.services.network.emit({ online: false });
    await passSeconds(60 * pauseMs);
    relay.restore();
    core.services.network.emit({ online: true });
  },
  async "minutes with no route, which the device does not notice"({ relay }, { pauseMs }) {
    relay.cut();
    await passSeconds(60 * pauseMs);
    relay.restore();
  },
  async "minutes of silence"(world, round) {
    const { relay, session } = world;
    const { ssh } = session.connection;
    relay.stall();
    await noticeSilence(world, round);
    await passSeconds(60 * round.pauseMs);
    relay.restore();
    await ssh.probe(30_000);
  },
  async "a change of address"(world, round) {
    world.relay.changeAddress();
    world.core.services.network.emit({ online: true });
    const { connection } = world.session;
    for (const { ssh } = connection; connection.ssh === ssh; await passSeconds(1)) await noticeSilence(world, round);
  },
};

/** Plays an activity as `playMishaps` does, through long outages and changes of address. It needs `useFastClock`. */
export function playOutages(world, activity, count) {
  return playRounds(world, activity, { count, mishaps: Object.keys(OUTAGES) }, async (round) => {
    const { session } = world;
    const { shell } = session;
    const { run, check } = await activity(round.serial);
    const unharmed = round.mishap === "minutes of silence";
    const { outcome } = await interrupt(world.relay, round.step, run, async () => {
      await OUTAGES[round.mishap](world, round);
      if (!unharmed) await expect.poll(() => session.shell !== shell, { interval: 2 }).toBe(true);
      await recover(world);
    });
    expect(session.shell === shell).toBe(unharmed);
    await check(outcome, unharmed);
  });
}

const ENDINGS = {
  "the app's end": (world) => world.endApp(),
  "the app's end, of which the server hears nothing"(world) {
    world.relay.changeAddress();
    world.endApp();
  },
};

/**
 * Ends the app at a seeded moment of an activity, and in some rounds again while it starts. Once a new core has been
 * built from what was stored and has connected, the activity's `checkRelaunched` is called, or else its `check` with no
 * outcome. It needs `useFastClock`.
 */
export function playRelaunches(world, activity, count, fromPercent = 1) {
  const whatIsOpen = () => [
    world.core.sessions.all().map(({ title }) => title),
    [...world.core.tunnels.state.getState().keys()],
  ];

  return playRounds(world, activity, { count, mishaps: Object.keys(ENDINGS), fromPercent }, async (round) => {
    const { run, check, checkRelaunched = check } = await activity(round.serial);
    const before = whatIsOpen();
    /** What an ended app was doing never finishes. */
    async function endDuring(work, step) {
      let onEnded;
      const ended = new Promise((resolve) => (onEnded = resolve));
      await interrupt(
        world.relay,
        step,
        () => Promise.race([work(), ended]),
        () => onEnded(ENDINGS[round.mishap](world)),
      );
    }

    await endDuring(run, round.step);
    if (round.againAt)
      await endDuring(
        () =>
          world
            .launch()
            .then(() => reaches(world.session, "open"))
            .then(() => world.user.sftp()),
        round.againAt,
      );
    await world.launch();
    await recover(world);
    expect(whatIsOpen()).toEqual(before);
    await checkRelaunched();
  });
}
