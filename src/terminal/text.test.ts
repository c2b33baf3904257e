import { expect, it } from "vitest";
import { encodePaste } from "./text";

it.each([
  ["every kind of line break", "a\r\nb\nc\rd", "a\rb\rc\rd"],
  ["tabs, accents and emoji", "\té 你好 😀", "\té 你好 😀"],
  ["an attempt to end the bracket", "a\x1b[201~reboot", "a[201~reboot"],
  ["other control characters", "a\x03\x04\x0f\x7f\x9b\0b", "ab"],
])("pastes %s", (_, text, body) => {
  expect(encodePaste(text, false)).toBe(body);
  expect(encodePaste(text, true)).toBe(`\x1b[200~${body}\x1b[201~`);
});
