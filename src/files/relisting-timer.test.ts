import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { RelistingTimer } from "./relisting-timer";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Adds files to a folder, and gives the size of each listing. */
function addFiles({ had, added, everyMs }) {
  const listings = [];
  let size = had;
  const timer = new RelistingTimer(() => listings.push(size));
  while (size < had + added) {
    size++;
    timer.noteChange(listings.at(-1) ?? had);
    vi.advanceTimersByTime(everyMs);
  }
  vi.advanceTimersByTime(1000);
  return listings;
}

test("each change by hand shows at once, even in a huge folder", () => {
  const listAgain = vi.fn();
  new RelistingTimer(listAgain).noteChange(50_000);
  expect(listAgain).toHaveBeenCalledOnce();
  expect(addFiles({ had: 50_000, added: 3, everyMs: 1500 })).toEqual([50_001, 50_002, 50_003]);
});

test("a small folder is listed once a second while it fills", () => {
  expect(addFiles({ had: 0, added: 30, everyMs: 100 })).toEqual([1, 10, 20, 30]);
});

test("a long batch costs a few listed entries for each file, and its last file shows", () => {
  const listings = addFiles({ had: 0, added: 10_000, everyMs: 20 });
  expect(listings.at(-1)).toBe(10_000);
  expect(listings.reduce((sum, size) => sum + size)).toBeLessThan(60_000);
});
