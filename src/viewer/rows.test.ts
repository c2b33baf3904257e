import fc from "fast-check";
import { expect, test } from "vitest";
import { joinRows, readRowsAround, readRowsBefore, readRowsFrom } from "./rows";
import { Search } from "./search/search";
import { TextBuffer } from "./sources/text-buffer";

const { signal } = new AbortController();
const SEEDED = { seed: 17, numRuns: 60 };

const run = fc
  .tuple(fc.constantFrom("a", "é", "日", "🐚", "\n", "ab\n"), fc.constantFrom(1, 2, 3, 700, 2045, 2047, 2048, 9000))
  .map(([piece, count]) => piece.repeat(piece.includes("\n") ? Math.min(count, 700) : count));
const texts = fc.array(run, { minLength: 1, maxLength: 24, size: "max" }).map((runs) => runs.join(""));

function sourceOf(text: string) {
  const source = new TextBuffer();
  source.append(Buffer.from(text));
  return source;
}

test("any text gives the same short rows forwards, backwards and from the middle", () =>
  fc.assert(
    fc.asyncProperty(texts, fc.nat(), async (text, place) => {
      const source = sourceOf(text);
      const [forwards, backwards] = [[], []];
      while (forwards.at(-1)?.end !== source.end) {
        forwards.push(...(await readRowsFrom(source, forwards.at(-1)?.end ?? 0, signal)));
      }
      while (backwards[0]?.offset !== 0) {
        backwards.unshift(...(await readRowsBefore(source, backwards[0]?.offset ?? source.end, signal)));
      }
      expect(joinRows(forwards)).toBe(text.replace(/\n$/, ""));
      expect(JSON.stringify(backwards)).toBe(JSON.stringify(forwards));
      expect(forwards.filter(({ offset, end }) => end - offset > 4100)).toEqual([]);

      const wanted = place % source.end;
      const around = await readRowsAround(source, wanted, signal);
      expect(around.some(({ offset, end }) => offset <= wanted && wanted < end)).toBe(true);
      expect(JSON.stringify(forwards)).toContain(JSON.stringify(around).slice(1, -1));
    }),
    SEEDED,
  ));

test("a search finds each matching line once, however its steps and pauses fall", () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 60 }), fc.nat(300), async (every, width) => {
      const lines = Array.from(
        { length: 4000 },
        (_, n) => `${n}${".".repeat((n * 7) % (width + 1))}${n % every ? "" : "x"}`,
      );
      const search = new Search(sourceOf(lines.join("\n")), { text: "X", matchCase: false, problemsOnly: false });
      while (search.state.getState().fraction < 1) await search.findEarlier(signal);
      expect(search.state.getState().matches.map(({ text }) => text)).toEqual(
        lines.filter((line) => line.endsWith("x")),
      );
    }),
    { ...SEEDED, numRuns: 25 },
  ));
