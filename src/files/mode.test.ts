import { expect, test } from "vitest";
import { formatMode, formatOctal, keepSpecialBits, parseOctal } from "./mode";

test.each([
  ["file", 0o644, "-rw-r--r--"],
  ["file", 0o4755, "-rwsr-xr-x"],
  ["file", 0o6640, "-rwSr-S---"],
  ["directory", 0o1777, "drwxrwxrwt"],
  ["directory", 0o3770, "drwxrws--T"],
  ["symlink", 0o777, "lrwxrwxrwx"],
])("a %s of mode %i reads as %s", (kind, mode, text) => {
  expect(formatMode({ kind, mode })).toBe(text);
});

test.each([
  ["755", 0o2755],
  [" 640 ", 0o2640],
  ["0755", 0o755],
  ["4711", 0o4711],
  ["75", undefined],
  ["789", undefined],
  ["07555", undefined],
  ["", undefined],
])("%j typed over 2775", (text, mode) => {
  expect(parseOctal(text, 0o2775)).toBe(mode);
});

test("every mode comes back from its octal form", () => {
  for (let mode = 0; mode <= 0o7777; mode++) expect(parseOctal(formatOctal(mode), 0o7777)).toBe(mode);
});

test.each([
  ["keeps one set since the listing", 0o750, 0o755, 0o2755, 0o2750],
  ["does not bring back one cleared since", 0o4750, 0o4755, 0o755, 0o750],
  ["clears one that the user cleared", 0o755, 0o2755, 0o3755, 0o1755],
  ["sets one that the user set", 0o1777, 0o777, 0o777, 0o1777],
])("a change of mode %s", (_, wanted, shown, now, result) => {
  expect(keepSpecialBits(wanted, shown, now)).toBe(result);
});
