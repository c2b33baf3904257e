import { expect, test } from "vitest";
import { filterEntries } from "./filter";

const named = (names) => names.map((name) => ({ name, label: name }));

test.each([
  [false, "", ["www", "Log2", "log10"]],
  [true, "", ["www", ".env", "Log2", "log10"]],
  [false, "LOG ", ["Log2", "log10"]],
  [false, "env", []],
  [false, ".env", [".env"]],
])("with hidden files %s, the query %j", (showHidden, query, expected) => {
  expect(filterEntries(named(["www", ".env", "Log2", "log10"]), { query, showHidden })).toEqual(named(expected));
});
