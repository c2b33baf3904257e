import { expect, test } from "vitest";
import { shortcutOf, tabFor } from "./shortcuts";

test.each([
  ["Dvorak's F", { key: "f", code: "KeyY", metaKey: true }, "search"],
  ["the F key of a Russian layout", { key: "А", code: "KeyF", ctrlKey: true, shiftKey: true }, "search"],
  ["the 1 key of a French layout", { key: "&", code: "Digit1", metaKey: true }, 1],
  ["a brace typed with AltGr", { key: "{", code: "Digit7", ctrlKey: true, shiftKey: true, altKey: true }, undefined],
  ["Ctrl-^", { key: "^", code: "Digit6", ctrlKey: true, shiftKey: true }, undefined],
  ["the system's Command-V", { key: "v", code: "KeyV", metaKey: true }, undefined],
])("%s", (_, press, shortcut) => {
  expect(shortcutOf(press)).toBe(shortcut);
});

test.each([
  ["nextTab", "c", "a"],
  ["previousTab", "a", "c"],
  [2, "a", "b"],
  [9, "a", "c"],
  [5, "a", undefined],
  ["search", "a", undefined],
])("%s from tab %s leads to %s", (shortcut, current, target) => {
  expect(tabFor(shortcut, ["a", "b", "c"], current)).toBe(target);
});
