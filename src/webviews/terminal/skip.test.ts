import { Terminal } from "@xterm/xterm";
import fc from "fast-check";
import { expect, it } from "vitest";
import { withoutScrolledOffLines } from "./skip";

const OPTIONS = { cols: 6, rows: 2, scrollback: 3 };
const KEPT = OPTIONS.scrollback + 2 * OPTIONS.rows;

async function draw(parts: Uint8Array[]) {
  const term = new Terminal(OPTIONS);
  await Promise.all(parts.map((part) => new Promise<void>((resolve) => term.write(part, resolve))));
  const buffer = term.buffer.active;
  const lines = Array.from({ length: buffer.length }, (_, row) => buffer.getLine(row).translateToString());
  return { lines, cursor: [buffer.cursorX, buffer.cursorY] };
}

it.each(["", "\n"])("drops the middle of a run of plain lines after %j", (start) => {
  const parts = withoutScrolledOffLines(Buffer.from(`${start}1\r\n2\r\n3\r\n4\r\n5\r\n6`), 2);
  expect(Buffer.concat(parts).toString()).toBe(`${start}1\r\n4\r\n5\r\n6`);
});

it("keeps as many lines in front of an escape sequence, which may bring any of them back", () => {
  const parts = withoutScrolledOffLines(Buffer.from("1\r\n2\r\n3\r\n4\r\n\x1b[H5\r\n6\r\n7\r\n8"), 2);
  expect(Buffer.concat(parts).toString()).toBe("1\r\n3\r\n4\r\n\x1b[H5\r\n6\r\n7\r\n8");
});

it("leaves the screen and scrollback as drawing everything would", async () => {
  const piece = fc.oneof(
    { weight: 60, arbitrary: fc.constantFrom("\r\n", "a\r\n", "\n", "\r", "\t", "\b", "q", "wrapping", "你") },
    { weight: 1, arbitrary: fc.constantFrom("\x1b(0", "\x1b[?1049h", "\x9b?7l", "\x1b[H") },
  );
  const same = fc.asyncProperty(fc.array(piece, { minLength: 20, maxLength: 60 }), async (pieces) => {
    const bytes = Buffer.from(pieces.join(""));
    expect(await draw(withoutScrolledOffLines(bytes, KEPT))).toEqual(await draw([bytes]));
  });
  await fc.assert(same, { seed: 1, numRuns: 150 });
});
