import { expect, test } from "vitest";
import { nameFault, typedPath } from "./names";

test.each([
  ["notes.txt ", "", "notes.txt"],
  ["100%.txt", "", "100%25.txt"],
  ["a\\nb", "", "a\\nb"],
  ["caf\\xE9.bak", "caf%E9.txt", "caf%E9.bak"],
  ["two\\nlines 🐚.md", "two\nlines 🐚", "two\nlines 🐚.md"],
  ["%E9 \\xE9", "%E9", "%25E9 %E9"],
  [" padded ", " padded ", " padded "],
])("%j typed over %j", (text, original, path) => {
  expect(typedPath(text, original)).toBe(path);
});

test.each([
  ["", "empty"],
  ["a/b", "slash"],
  [".", "reserved"],
  ["..", "reserved"],
  ["é".repeat(128), "tooLong"],
  ["%E9".repeat(255), undefined],
  ["...", undefined],
])("a name is checked before the server sees it (%#)", (name, fault) => {
  expect(nameFault(name)).toBe(fault);
});
