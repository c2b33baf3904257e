import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeText, encodeText } from "./codec";

const bytesOf = (text) => new TextEncoder().encode(text);

test("any text comes back byte for byte", () => {
  const unit = fc.constantFrom("a", "\n", "\r", "\r\n", "\ufeff", "é", "😀", "\u2028", "\t");
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(encodeText(decodeText(bytesOf(text)))).toEqual(bytesOf(text));
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test.each([
  ["a\nb", "a\nb\nc"],
  ["\ufeffa\r\nb", "\ufeffa\r\nb\r\nc"],
  ["a\rb", "a\rb\rc"],
  ["a\r\nb\rb", "a\r\nb\rb\r\nc"],
  ["a\r\nb\nb", "a\r\nb\nb\nc"],
  ["", "\nc"],
])("a line added to %j takes the file's own ending", (before, after) => {
  const { text, format } = decodeText(bytesOf(before));
  expect(encodeText({ text: `${text}\nc`, format })).toEqual(bytesOf(after));
});

test.each([
  ["an ELF header", [0x7f, 0x45, 0x4c, 0x46, 2, 1, 0], "binary"],
  ["Latin-1", [0x63, 0x61, 0x66, 0xe9, 0x0a], "notUtf8"],
  ["UTF-16", [0xff, 0xfe, 0x61, 0], "notUtf8"],
  ["a cut-off character", [0x61, 0xf0, 0x9f], "notUtf8"],
])("%s is refused", (_, bytes, refusal) => {
  expect(decodeText(Uint8Array.from(bytes))).toBe(refusal);
});
