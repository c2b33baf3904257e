import { expect, test } from "vitest";
import { HeadlessScreen } from "../../test/harness/headless-screen";

async function cellsTaken(text, joinsEmoji) {
  const screen = new HeadlessScreen({ cols: 20, rows: 2 }, { joinsEmoji });
  await screen.write(`>${text}`);
  expect(screen.text()).toBe(`>${text}`);
  return screen.terminal.buffer.active.cursorX - 1;
}

test.each([
  ["letters and digits", "a1ß", 3, 3],
  ["a combining accent", "e\u0301", 1, 1],
  ["Chinese", "海", 2, 2],
  ["Hangul in parts", "\u1112\u1161\u11ab", 2, 2],
  ["a zero-width space", "a\u200bb", 2, 2],
  ["a Nerd Font symbol", "\ue725\u{f0219}", 2, 2],
  ["a recent emoji", "🫠", 2, 2],
  ["two flags and half of one", "🇩🇪🇪🇸🇨", 5, 5],
  ["Scotland's flag", "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}", 2, 2],
  ["a sign as text", "⚠", 1, 1],
  ["a sign as an emoji", "⚠\ufe0f", 2, 1],
  ["a selector after a letter", "a\ufe0f", 1, 1],
  ["a keycap", "1\ufe0f\u20e3", 2, 1],
  ["a skin tone", "👍🏽", 2, 4],
  ["a family", "👨\u200d👩\u200d👧", 2, 6],
  ["a sequence of every kind", "🏃🏽\u200d♀\ufe0f", 2, 5],
  ["a joiner before a letter", "👍\u200dä", 3, 3],
])("%s has its width, joined and in parts", async (_, text, joined, inParts) => {
  expect([await cellsTaken(text, true), await cellsTaken(text, false)]).toEqual([joined, inParts]);
});
