import fc from "fast-check";
import { expect, test } from "vitest";
import { compareLines, compareWords, previewLines } from "./difference";
import { groupResults } from "./groups";
import { OutputBuffer } from "./output";

function outputOf(text, pieceSize = Infinity) {
  const [buffer, bytes] = [new OutputBuffer(), Buffer.from(text)];
  for (let at = 0; at < bytes.length; at += pieceSize) buffer.add(bytes.subarray(at, at + pieceSize));
  return buffer.read();
}

/** Gives the groups' hosts, which are named a, b, c and so on. */
function fold(...results) {
  const groups = groupResults(
    results.map(([text, end = 0], index) => ({
      host: { id: "abcdefgh"[index] },
      output: outputOf(text),
      outcome: typeof end === "number" ? { is: "exited", exitCode: end } : { is: end },
    })),
  );
  return groups.map((group) => group.results.map(({ host }) => host.id).join(""));
}

const numbered = (count) => Array.from({ length: count }, (_, index) => `line ${index}\n`).join("");

test("equal results fold, and unknown, failed and rare ones come before the usual", () => {
  const results = [["ok"], ["ok"], ["slow"], ["ok", 1], ["ok"], ["ok", "unknown"], ["", "queued"], ["ok", 1]];
  expect(fold(...results)).toEqual(["f", "dh", "c", "abe", "g"]);
});

test("where all outputs differ, the one with the most unusual lines is first", () => {
  expect(fold(["a\nactive"], ["b\nactive"], ["c\nfailed"], ["d\nactive"])[0]).toBe("c");
});

test("outputs that differ only where they were cut do not fold", () => {
  const long = numbered(20_000);
  expect(fold([long], [long.replace("line 9000", "LINE 9000")], [long])).toEqual(["b", "ac"]);
});

test("output is plain text", () => {
  const { lines } = outputOf("\x1b[31mred\x1b[0m\r\n1%\r50%\rdone\n\x1b]0;title\x07\x00tab\there\n\n");
  expect(lines).toEqual(["red", "done", "tab\there", ""]);
});

test("output is bounded, counts what it cuts, and does not depend on how it arrived", () => {
  const sizes = [fc.integer({ min: 1, max: 3000 }), fc.nat(200), fc.integer({ min: 3001, max: 90_000 })];
  const property = fc.property(...sizes, (count, width, pieceSize) => {
    const text = `${"é".repeat(width)}.\n`.repeat(count);
    const output = outputOf(text, pieceSize);
    const keptBytes = Buffer.byteLength(`${output.lines.join("\n")}\n`);
    expect(output).toEqual(outputOf(text));
    expect([keptBytes <= 65_536, output.lines.length <= 1000]).toEqual([true, true]);
    expect(keptBytes + (output.cut?.bytes ?? 0)).toBe(Buffer.byteLength(text));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
  expect(outputOf("x".repeat(100_000)).cut).toMatchObject({ index: 1, bytes: 100_000 - 65_536 });
});

test("changed words, added lines and missing lines are marked", () => {
  expect(compareLines(outputOf("a\n/var 98% used\nb\nc\nnew"), outputOf("a\n/var 41% used\nb\ngone\nc"))).toEqual([
    { is: "same", text: "a" },
    { is: "different", text: "/var 98% used", usual: "/var 41% used" },
    { is: "same", text: "b" },
    { is: "missing", text: "gone" },
    { is: "same", text: "c" },
    { is: "different", text: "new" },
  ]);
  const marked = (...lines) => compareWords(...lines).flatMap(({ text, differs }) => (differs ? text : []));
  expect([marked("/var 98% used", "/var 41% used"), marked("is up", "is not up")]).toEqual([["98"], ["is up"]]);
});

test("a preview shows a difference wherever it is, and the cut", () => {
  const usual = numbered(2000);
  const lines = compareLines(outputOf(usual.replace("line 50\n", "oops\n")), outputOf(usual));
  expect(previewLines(lines).map(({ is, text }) => text ?? is)).toEqual(["…", "line 49", "oops", "cut"]);
  expect(previewLines(compareLines(outputOf("x".repeat(9000))))[0].text).toBe(`${"x".repeat(240)}…`);
});
