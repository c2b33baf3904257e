import { expect, it } from "vitest";
import { keysForEdit } from "./edit";

it.each([
  ["l", "ls", "s"],
  ["ls", "ls", ""],
  ["ls", "ls\n", "\r"],
  ["teh", "the ", "\x7f\x7fhe "],
  ["ni", "你", "\x7f\x7f你"],
  ["하", "한", "\x7f한"],
  ["😀", "😁", "\x7f😁"],
])("turns %j into %j with %j", (before, after, keys) => {
  expect(keysForEdit(before, after)).toBe(keys);
});
