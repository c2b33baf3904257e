import { expect, it } from "vitest";
import { encodeKey, withModifiers } from "./keys";

it.each([
  ["up", "\x1b[A", "\x1bOA"],
  ["home", "\x1b[H", "\x1bOH"],
  ["pageUp", "\x1b[5~", "\x1b[5~"],
] as const)("encodes %s in both cursor modes", (key, normal, application) => {
  expect([false, true].map((applicationCursor) => encodeKey(key, { applicationCursor }))).toEqual([
    normal,
    application,
  ]);
});

it.each([
  ["ctrl", "c", "\x03"],
  ["ctrl", "C", "\x03"],
  ["ctrl", " ", "\0"],
  ["ctrl", "[", "\x1b"],
  ["ctrl", "/", "\x1f"],
  ["ctrl", "\x7f", "\b"],
  ["ctrl", "é", "é"],
  ["ctrl", "bd", "\x02d"],
  ["alt", ".", "\x1b."],
  ["alt", "😀", "\x1b😀"],
  ["alt", "\x1b", "\x1b\x1b"],
  ["ctrl alt", "x", "\x1b\x18"],
  ["ctrl", "\x1b[C", "\x1b[1;5C"],
  ["ctrl", "\x1bOC", "\x1b[1;5C"],
  ["ctrl", "\x1b[1;2C", "\x1b[1;6C"],
  ["alt", "\x1bOP", "\x1b[1;3P"],
  ["ctrl alt", "\x1b[15~", "\x1b[15;7~"],
])("%s with %j sends %j", (held, typed, sent) => {
  expect(withModifiers(typed, { ctrl: held.includes("ctrl"), alt: held.includes("alt") })).toBe(sent);
});
