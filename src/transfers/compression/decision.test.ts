import { expect, test } from "vitest";
import { compressionPays, StreamWatch } from "./decision";

const MB = 1e6;
const after = (elapsedMs, megabits, remainingBytes) => ({
  movedBytes: megabits * 125 * elapsedMs,
  remainingBytes,
  elapsedMs,
  tripMs: 100,
});

test.each([
  ["a large log, on its first bytes", after(100, 1, 100 * MB), 0.1, true],
  ["a large log on a fast link", after(100, 150, 500 * MB), 0.1, true],
  ["a large log on a link that outruns a compressor", after(100, 900, 5000 * MB), 0.1, false],
  ["a large file that hardly shrinks", after(1000, 1, 100 * MB), 0.8, false],
  ["a small log, before the rate is known", after(100, 1, 2 * MB), 0.1, false],
  ["a small log, once the link has proved slow", after(400, 1, 2 * MB), 0.1, true],
  ["a log that is nearly all on its way", after(400, 20, 3 * MB), 0.1, false],
  ["a copy whose clock has not moved", { ...after(0, 1, 100 * MB), tripMs: 0 }, 0.1, false],
])("decides on %s", (_, copy, ratio, pays) => {
  expect(compressionPays(copy, ratio)).toBe(pays);
});

/** Gives the second at which a stream is given up on a link of 1 MB a second, or undefined if it lasts 200. */
function givenUpAt(megabytesAt, ratio = 0.1) {
  const watch = new StreamWatch(after(1000, 8, 1000 * MB));
  const totalsAt = (second) => ({
    fileBytes: megabytesAt(second) * MB,
    streamedBytes: megabytesAt(second) * MB * ratio,
  });
  return Array.from({ length: 200 }, (_, i) => i + 1).find((second) => !watch.stillPays(totalsAt(second)));
}

test("a stream is kept while it beats the plain copy", () => {
  expect(givenUpAt((second) => 2 * second)).toBeUndefined();
});

test("a stream is given up if it never starts, is too slow, gets stuck or stops shrinking", () => {
  expect(givenUpAt(() => 0)).toBe(15);
  expect(givenUpAt((second) => second / 2)).toBe(30);
  expect(givenUpAt((second) => 10 * Math.min(second, 100))).toBe(145);
  expect(givenUpAt((second) => 2 * second, 1)).toBe(5);
});
