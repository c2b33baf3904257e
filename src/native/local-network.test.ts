import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { AppError } from "~/errors/app-error";
import { Emitter } from "~/utils/emitter";
import { withLocalNetworkRedial } from "./local-network";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts a dial whose tries end as `outcomes` say, each after `ms`. */
function dial(outcomes, { ms = 0, ...options } = {}) {
  const activity = new Emitter();
  const abort = new AbortController();
  const connect = vi.fn(async () => {
    const outcome = outcomes.shift();
    await new Promise((resolve) => setTimeout(resolve, ms));
    if (outcome !== "connected") throw new AppError(outcome);
    return outcome;
  });
  let outcome = "waiting";
  withLocalNetworkRedial({ connect }, activity)
    .connect(options, abort.signal)
    .then(
      (result) => (outcome = result),
      (error) => (outcome = error.code),
    );

  async function after(delay, state = undefined) {
    await vi.advanceTimersByTimeAsync(delay);
    if (state) activity.emit(state);
    await vi.advanceTimersByTimeAsync(1);
    return outcome;
  }
  return { after, connect, abort };
}

test.each(["unreachable", "hostNotFound"])(
  "a dial that fails as %s just before the alert is repeated after it",
  async (code) => {
    const { after } = dial([code, "connected"]);
    expect(await after(400, "inactive")).toBe("waiting");
    expect(await after(60_000)).toBe("waiting");
    expect(await after(0, "active")).toBe("connected");
  },
);

test("a dial that hung through the alert is repeated", async () => {
  const { after } = dial(["unreachable", "connected"], { ms: 15_000 });
  await after(400, "inactive");
  await after(3000, "active");
  expect(await after(30_000)).toBe("connected");
});

test("when the user refuses, the second failure is reported", async () => {
  const { after, connect } = dial(["unreachable", "unreachable"]);
  await after(400, "inactive");
  expect(await after(3000, "active")).toBe("unreachable");
  expect(connect).toHaveBeenCalledTimes(2);
});

test.each([
  ["no alert appears", "unreachable", {}, 1000],
  ["the dial timed out", "unreachable", { ms: 15_000 }, 15_000],
  ["the server answered", "connectionRefused", {}, 0],
  ["a jump host dialled", "unreachable", { via: {} }, 0],
])("the failure stands when %s", async (_, code, options, ms) => {
  expect(await dial([code, "connected"], options).after(ms)).toBe(code);
});

test("leaving the app or cancelling ends the wait, with no second dial", async () => {
  const left = dial(["unreachable", "connected"]);
  await left.after(400, "inactive");
  expect(await left.after(100, "background")).toBe("unreachable");

  const cancelled = dial(["unreachable", "connected"]);
  await cancelled.after(400, "inactive");
  cancelled.abort.abort();
  expect(await cancelled.after(100, "active")).toBe("cancelled");
  expect(cancelled.connect).toHaveBeenCalledTimes(1);
});
