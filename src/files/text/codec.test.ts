import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeText, encodeText } from "./codec";
import { ENCODINGS } from "./encodings";

const bytesOf = (text) => new TextEncoder().encode(text);

test("any text comes back byte for byte", async () => {
  const unit = fc.constantFrom("a", "\n", "\r", "\r\n", "\ufeff", "é", "😀", "\u2028", "\t");
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(await encodeText(await decodeText(bytesOf(text)))).toEqual(bytesOf(text));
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
])("a line added to %j takes the file's own ending", async (before, after) => {
  const { text, format } = await decodeText(bytesOf(before));
  expect(await encodeText({ text: `${text}\nc`, format })).toEqual(bytesOf(after));
});

test.each([
  ["an ELF header", [0x7f, 0x45, 0x4c, 0x46, 2, 1, 0], "binary"],
  ["Latin-1", [0x63, 0x61, 0x66, 0xe9, 0x0a], "notUtf8"],
  ["UTF-16", [0xff, 0xfe, 0x61, 0], "notUtf8"],
  ["a cut-off character", [0x61, 0xf0, 0x9f], "notUtf8"],
])("%s is refused", async (_, bytes, refusal) => {
  expect(await decodeText(Uint8Array.from(bytes))).toBe(refusal);
});

test("in any encoding, a file either comes back byte for byte or is known not to", async () => {
  const byte = fc.oneof(
    fc.constantFrom(0x0a, 0x0d, 0x30, 0x5c, 0x80, 0x81, 0xfe, 0xff),
    fc.integer({ min: 1, max: 255 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(byte), fc.constantFrom(...ENCODINGS), async (values, encoding) => {
      const decoded = await decodeText(Uint8Array.from(values), encoding);
      fc.pre(typeof decoded === "object");
      const encoded = await encodeText(decoded);
      const comesBack = !encoded.character && Buffer.from(values).equals(encoded);
      expect(decoded.isExact).toBe(comesBack);
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test.each([
  ["Windows-1252", "80e9810d0a", "€é\x81\n", true],
  ["GB18030", "d6d09439fc36", "中😀", true],
  ["Shift-JIS", "955c5c", "表\\", true],
  ["UTF-16 LE", "fffe61000d000a00", "a\n", true],
  ["UTF-16 LE", "feff0061", "a", true],
  ["UTF-16 BE", "0061d83dde00", "a😀", true],
  ["Shift-JIS", "8790", "≒", false],
  ["GB18030", "80", "€", false],
  ["GB18030", "61ff", "a\ufffd", false],
  ["UTF-16 LE", "610062", "a\ufffd", false],
  ["UTF-16 LE", "3dd86100", "\ufffda", false],
])("%s reads %s as %j (exact: %s)", async (encoding, hex, text, isExact) => {
  expect(await decodeText(Buffer.from(hex, "hex"), encoding)).toMatchObject({ text, isExact });
});

test("UTF-16 is not taken for text in a narrower encoding", async () => {
  expect(await decodeText(Buffer.from("\ufeffab", "utf16le"), "Windows-1252")).toBe("binary");
});

test.each([
  ["Windows-1252", "é\n€ ł 中", { character: "ł", line: 2 }],
  ["Shift-JIS", "😀", { character: "😀", line: 1 }],
  ["Shift-JIS", "表\n\n¥100", { character: "¥", line: 3 }],
])("%s lacks, of %j, %j", async (encoding, text, missing) => {
  expect(await encodeText({ text, format: { encoding, lineEnding: "\r\n" } })).toEqual(missing);
});

test.each(["", "a", "ab", "abc"])("no character of a long GB18030 text is cut in two, after %j", async (start) => {
  const bytes = Buffer.concat([Buffer.from(start), Buffer.from("9439fc36".repeat(6000), "hex")]);
  const decoded = await decodeText(bytes, "GB18030");
  expect(decoded).toMatchObject({ text: start + "😀".repeat(6000), isExact: true });
  expect(bytes.equals(await encodeText(decoded))).toBe(true);
});
