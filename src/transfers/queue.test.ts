import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { Lease } from "~/connections/lease";
import { AppError } from "~/errors/app-error";
import { TransferQueue } from "./queue";
import { secondsLeft } from "./transfer";

const GIB = 1024 ** 3;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function newAccess() {
  const connection = {
    host: { username: "demo", host: "web.test", port: 22 },
    status: createStore(() => ({ state: "open", ssh: { details: async () => ({}) } })),
  };
  return { connection, hold: (options) => new Lease(connection, options), requireServer() {} };
}

const newQueue = () => new TransferQueue((access) => access);

/** A job that runs until the test ends it through `running`. */
function newJob(size, id = randomUUID()) {
  const record = { id, request: 1, index: 0, direction: "down", size, shown: { bytesDone: 0, bytesTotal: size } };
  const job = {
    stored: { record, save() {}, saveNowAndThen() {}, keep() {}, forget() {} },
    discard: async () => {},
    running: undefined,
    overlapped: false,
    successes: 0,
    releases: 0,
    run: ({ report, signal }) =>
      new Promise((succeed, fail) => {
        job.overlapped ||= job.running !== undefined;
        job.running = { succeed, fail, report, signal };
      })
        .then(() => void job.successes++)
        .finally(() => (job.running = undefined)),
    release: async () => void job.releases++,
  };
  return job;
}

const newJobs = (count, size) => Array.from({ length: count }, () => newJob(size));
const countRunning = (jobs) => jobs.filter((job) => job.running).length;
const publish = () => vi.advanceTimersByTimeAsync(100);

test("huge files hold up neither small ones nor another session", async () => {
  const [queue, access] = [newQueue(), newAccess()];
  const [huge, small, elsewhere] = [newJobs(5, 5 * GIB), newJobs(70, 4096), newJobs(1, 5 * GIB)];
  queue.add(access, [...huge, ...small]);
  queue.add(newAccess(), elsewhere);
  await publish();
  expect([huge, small, elsewhere].map(countRunning)).toEqual([2, 64, 1]);
});

test("thousands of transfers are published ten times a second at most, and then it falls silent", async () => {
  const [queue, jobs] = [newQueue(), newJobs(3200, 4096)];
  const times = [];
  queue.state.subscribe(() => times.push(Date.now()));
  queue.add(newAccess(), jobs);
  for (let first = 0; first < jobs.length; first += 32) {
    await vi.advanceTimersByTimeAsync(7);
    for (const job of jobs.slice(first, first + 32)) job.running.succeed();
  }
  await vi.advanceTimersByTimeAsync(200);

  expect(queue.state.getState().counts.done).toBe(3200);
  expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBeGreaterThanOrEqual(100);
  expect(vi.getTimerCount()).toBe(0);
});

test("speed and time left follow the last few seconds, past 4 GiB and into a stall", async () => {
  const [queue, job] = [newQueue(), newJob(8 * GIB)];
  const shown = () => queue.state.getState().all[0];
  queue.add(newAccess(), [job]);
  await publish();
  for (let tick = 1; tick <= 80; tick++) {
    job.running.report({ bytesDone: (tick * GIB) / 16, bytesTotal: 10 * GIB });
    await publish();
  }
  expect([shown().bytesDone, shown().bytesPerSecond, secondsLeft(shown())]).toEqual([5 * GIB, (10 * GIB) / 16, 8]);

  await vi.advanceTimersByTimeAsync(5000);
  expect([shown().bytesPerSecond, secondsLeft(shown())]).toEqual([0, undefined]);
});

test("queued transfers wait out a reconnect, and fail when the sign-in does", async () => {
  const [queue, access] = [newQueue(), newAccess()];
  const after = async (state) => {
    access.connection.status.setState({ state, failure: new AppError("authFailed") });
    await publish();
    return queue.state.getState().counts;
  };
  access.connection.status.setState({ state: "reconnecting" });
  queue.add(access, newJobs(72, 1));
  expect(await after("reconnecting")).toMatchObject({ queued: 72 });
  expect(await after("failed")).toMatchObject({ failed: 72 });

  await after("connecting");
  for (const id of queue.idsIn("failed")) queue.retry(id);
  expect(await after("open")).toMatchObject({ running: 64, queued: 8 });
});

test("whatever happens in whatever order, each state shown is true", async () => {
  const actions = {
    cancel: ({ queue, id }) => queue.cancel(id),
    retry: ({ queue, id }) => queue.retry(id),
    remove: ({ queue, id }) => queue.remove(id),
    progress: ({ job }) => job.running?.report({ bytesDone: 1, bytesTotal: GIB }),
    succeed: ({ job }) => job.running?.succeed(),
    fail: ({ job }) => job.running?.fail(new AppError("remoteFailure")),
    cut: ({ job }) => job.running?.fail(new AppError("connectionLost")),
    drop: ({ status }) => status.setState({ state: "reconnecting" }),
    open: ({ status }) => status.setState({ state: "open" }),
    close: ({ status }) => status.setState({ state: "closed" }),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(3));
  const bursts = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { maxLength: 25, size: "max" });

  const property = fc.asyncProperty(bursts, async (script) => {
    const [queue, access, jobs] = [newQueue(), newAccess(), ["0", "1", "2", "3"].map((id) => newJob(GIB, id))];
    const { status } = access.connection;
    queue.add(access, jobs);
    const drain = jobs.map(() => [["open", 0], ...jobs.map((_, index) => ["succeed", index])]);

    for (const burst of [...script, ...drain]) {
      for (const [name, index] of burst) actions[name]({ queue, status, id: String(index), job: jobs[index] });
      await vi.advanceTimersByTimeAsync(200);

      expect(countRunning(jobs)).toBeLessThanOrEqual(2);
      for (const [index, job] of jobs.entries()) {
        const shown = queue.state.getState().all.find(({ id }) => id === String(index));
        expect([job.overlapped, job.releases]).toEqual([false, shown ? 0 : 1]);
        expect(shown?.state === "running").toBe(job.running !== undefined);
        if (!shown) continue;
        expect(job.successes).toBe(shown.state === "done" ? 1 : 0);
        expect(shown.error !== undefined).toBe(shown.state === "failed");
        expect(Boolean(shown.cancelling)).toBe(Boolean(job.running?.signal.aborted));
        if (!shown.waitingFor) expect(shown.bytesDone).toBe({ queued: 0, done: GIB }[shown.state] ?? shown.bytesDone);
      }
    }
    expect(queue.idsIn("queued", "running")).toEqual([]);
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});

test("a large request is listed at once and queued in turns, which neither connect nor undo a cancel", async () => {
  const [queue, access, jobs] = [newQueue(), newAccess(), newJobs(60, 1)];
  for (const job of jobs) job.stored.save = () => vi.setSystemTime(Date.now() + 5);
  const hold = vi.spyOn(access, "hold");
  queue.add(access, jobs);
  expect([queue.idsIn("queued").length, hold.mock.calls.length < 60]).toEqual([60, true]);

  queue.cancel(jobs.at(-1).stored.record.id);
  await publish();
  expect([countRunning(jobs), queue.idsIn("cancelled").length]).toEqual([59, 1]);
  expect(hold.mock.calls.filter(([{ connect }]) => connect !== "never")).toHaveLength(1);
});
