import fc from "fast-check";
import { expect, test } from "vitest";
import { FreeNames } from "./free-names";

test("no two names that are handed out are one name to a file system", () => {
  const name = fc.string({
    unit: fc.constantFrom("a", "A", "\u00e9", "e\u0301", ".", " (2)", ".txt"),
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.property(fc.array(name, { maxLength: 60, size: "max" }), (names) => {
    const free = new FreeNames();
    const taken = names.map((each) => free.take(each).normalize().toLowerCase().replace(/\.+$/, ""));
    expect(new Set(taken).size).toBe(names.length);
  });
  fc.assert(property, { seed: 3 });
});
