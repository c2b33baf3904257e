import fc from "fast-check";
import { expect, test } from "vitest";
import { diffLines } from "./diff-lines";

test.each([60_000, -1])("a diff holds both texts whole, with a time limit of %i ms", (timeout) => {
  const text = fc.string({ unit: fc.constantFrom("a\n", "b\n", "c", "\n", "\r"), maxLength: 20 });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const { rows, numbers, places } = diffLines(before, after, timeout);
      const signs = rows.map(() => " ");
      for (const { start, removed, added } of places) {
        signs.fill("-", start, start + removed).fill("+", start + removed, start + removed + added);
      }
      const without = (sign) => rows.filter((_, row) => signs[row] !== sign).join("\n");
      expect([without("+"), without("-")]).toEqual([before, after]);
      expect(numbers.map((line, row) => (signs[row] === "-" ? before : after).split("\n")[line - 1])).toEqual(rows);
      expect(places.length === 0).toBe(before === after);
    }),
    { seed: 17, numRuns: 500 },
  );
});
