import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createPhone, GATE, SECRET } from "../../test/fakes/locked-phone";

const MINUTE = 60_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

async function openApp({ lockOn = true } = {}) {
  const { launch, device } = await createPhone({ lockOn });
  let uptime = 0;
  const app = await launch({ uptime: () => uptime });
  await app.lock.unlock(GATE);

  /** A step is an activity state, time that passes, or a change of the device's date. */
  function live(...steps) {
    for (const step of steps) {
      if (typeof step === "string") app.services.activity.emit(step);
      else vi.setSystemTime(Date.now() + (step.date ?? step));
      if (typeof step === "number") uptime += step;
    }
  }
  return { ...app, device, live };
}

test.each([
  ["just under five minutes away", "open", ["background", 5 * MINUTE - 1]],
  ["five minutes away", "locked", ["background", 5 * MINUTE]],
  ["two short absences", "open", ["background", 4 * MINUTE, "active", "background", 4 * MINUTE]],
  ["a glimpse in the app switcher", "locked", ["background", 4 * MINUTE, "inactive", "background", MINUTE]],
  ["a long system prompt", "open", ["inactive", 10 * MINUTE]],
  ["a clock set back a day", "locked", ["background", 6 * MINUTE, { date: -1440 * MINUTE }]],
  ["a clock set back to just after leaving", "locked", ["background", 60 * MINUTE, { date: -59 * MINUTE }]],
  ["sleep that the uptime missed", "locked", ["background", { date: 60 * MINUTE }]],
])("after %s the app is %s", async (_, phase, steps) => {
  const app = await openApp();
  app.live(...steps, "active");
  expect(app.phase()).toBe(phase);
});

test("with the lock off, no absence locks", async () => {
  const app = await openApp({ lockOn: false });
  app.live("background", 60 * MINUTE, "active");
  expect(app.phase()).toBe("off");
});

test("no state between leaving and the lock shows the screens", async () => {
  const app = await openApp();
  const states = [];
  app.lock.state.subscribe(({ phase, inFront }) => states.push([phase, inFront]));
  app.live("background", 5 * MINUTE, "active");
  expect(states).toEqual([
    ["open", false],
    ["locked", true],
  ]);
});

test("beneath a later lock, a reconnect reads its secret with no prompt", async () => {
  const app = await openApp();
  app.device.prompts = 0;
  app.live("background", 5 * MINUTE, "active");
  expect(await app.secret()).toEqual(SECRET);
  expect(app.device.prompts).toBe(0);
});

test("a finger enrolled while the app was away does not open it", async () => {
  const app = await openApp();
  app.device.enrolment++;
  app.live("background", 5 * MINUTE, "active");
  await expect(app.lock.unlock(GATE)).rejects.toThrow("changed");
  await expect(app.lock.renewBiometrics(GATE)).rejects.toThrow("notConfirmed");
  expect(app.phase()).toBe("locked");
});
