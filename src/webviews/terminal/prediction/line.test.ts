import { expect, test } from "vitest";
import { applyWidths } from "~/terminal/widths";
import { HeadlessScreen } from "../../../../test/harness/headless-screen";
import { editsOf, predictLines } from "./line";
import { readScreen } from "./screen";

async function screenWith(output) {
  const screen = new HeadlessScreen({ cols: 20, rows: 2 }, { joinsEmoji: true });
  await screen.write(output);
  return readScreen(screen.terminal);
}

test("each character that is predicted gets the width that the terminal gives it", async () => {
  let widths;
  applyWidths({ register: (provider) => (widths = provider) }, () => true);
  const screen = await screenWith("");
  const disagreements = Array.from({ length: 0x20000 }, (_, code) => code).filter((code) => {
    const [edit] = editsOf(String.fromCodePoint(code));
    return edit.insert && predictLines(screen, [edit])[1].before.length !== widths.wcwidth(code);
  });
  expect(disagreements).toEqual([]);
});

test.each(["🇩🇪", "👍🏽", "❤\ufe0f", "👩\u200d💻"])(
  "keys after %s are predicted, but no move over it is",
  async (emoji) => {
    const cursors = async (output, keys) =>
      predictLines(await screenWith(output), editsOf(keys)).map(({ before }) => before.length);
    expect(await cursors(`$ ${emoji}`, "a\x7f\x7f")).toEqual([4, 5, 4]);
    expect(await cursors(`$ ${emoji}\b\b`, "\x1b[C")).toEqual([2]);
  },
);
