import { afterEach, expect, test, vi } from "vitest";
import { filterEntries, filterInSlices } from "./filter";

const named = (names) => names.map((name) => ({ name, label: name }));

afterEach(() => vi.useRealTimers());

test.each([
  [false, "", ["www", "Log2", "log10"]],
  [true, "", ["www", ".env", "Log2", "log10"]],
  [false, "LOG ", ["Log2", "log10"]],
  [false, "env", []],
  [false, ".env", [".env"]],
])("with hidden files %s, the query %j", (showHidden, query, expected) => {
  expect(filterEntries(named(["www", ".env", "Log2", "log10"]), { query, showHidden })).toEqual(named(expected));
});

test("filtering in slices finds the same entries, unless it is called off part-way", () => {
  vi.useFakeTimers();
  const entries = named(Array.from({ length: 12_001 }, (_, index) => String(index)));
  const filter = { query: "00", showHidden: false };
  const [finished, calledOff] = [vi.fn(), vi.fn()];

  const callOff = filterInSlices(entries, filter, calledOff);
  vi.runOnlyPendingTimers();
  callOff();
  filterInSlices(entries, filter, finished);
  vi.runAllTimers();
  expect(finished.mock.calls).toEqual([[filterEntries(entries, filter)]]);
  expect(calledOff).not.toHaveBeenCalled();
});
