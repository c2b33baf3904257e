import { type Level, levelOf, toLineText } from "./line-text";
import type { Gap, Source } from "./sources/source";

export const NEWLINE = 10;

/** A long line breaks at multiples of this offset, so its rows are the same from whichever side they are reached. */
const BREAK_BYTES = 2048;
/** A break moves forward by at most this much, to the start of a character. */
const CHARACTER_SLACK = 3;
const LONGEST_ROW_BYTES = 2 * BREAK_BYTES + CHARACTER_SLACK;

const PAGE_BYTES = 32 * 1024;
const PAGE_ROWS = 400;

/** A row is a line, or a part of a long one. */
export interface Row {
  offset: number;
  /** The next row starts here. */
  end: number;
  text: string;
  level?: Level;
  /** A row that ends with `nothing` is the source's last, and may yet grow. */
  endsWith: "newline" | "break" | "nothing";
  /** The row is its source's first, and this is why. */
  gap?: Gap;
}

type Bounds = Pick<Row, "offset" | "end" | "endsWith">;

/** Reads a page of rows up to `to`, which is the start of a row or the source's end. */
export function readRowsBefore(source: Source, to: number, signal: AbortSignal): Promise<Row[]> {
  const from = Math.max(source.start, to - PAGE_BYTES);
  const firstWhole = from === source.start ? 0 : 1;
  // The byte after a break shows that the break is not in the middle of a character.
  return readRows(source, from, Math.min(to + 1, source.end), signal, (rows) =>
    rows
      .slice(firstWhole)
      .filter((row) => row.offset < to)
      .slice(-PAGE_ROWS),
  );
}

/** Reads a page of rows from `from`, which is the start of a row. */
export function readRowsFrom(source: Source, from: number, signal: AbortSignal): Promise<Row[]> {
  const { end } = source;
  return readRows(source, from, Math.min(from + PAGE_BYTES, end), signal, (rows) =>
    withoutCutRow(rows, end).slice(0, PAGE_ROWS),
  );
}

/** Reads the rows on both sides of any offset. */
export function readRowsAround(source: Source, offset: number, signal: AbortSignal): Promise<Row[]> {
  const { start, end } = source;
  const from = Math.max(start, offset - PAGE_BYTES / 2 - LONGEST_ROW_BYTES);
  return readRows(source, from, Math.min(offset + PAGE_BYTES, end), signal, (rows) => {
    const whole = withoutCutRow(rows, end).slice(from === start ? 0 : 1);
    const index = whole.findIndex((row) => row.end > offset);
    return whole.slice(Math.max(index - PAGE_ROWS / 2, 0), index + PAGE_ROWS);
  });
}

/** `choose` picks the rows that are worth decoding. */
export async function readRows(
  source: Source,
  from: number,
  to: number,
  signal: AbortSignal,
  choose = (rows: Bounds[]): Bounds[] => rows,
): Promise<Row[]> {
  if (to <= from) return [];
  const { start, gap } = source;
  const bytes = await source.read(from, to, signal);
  return choose(findBounds(bytes, from)).map((bounds) => {
    const text = toLineText(bytes.subarray(bounds.offset - from, bounds.end - from));
    return { ...bounds, text, level: levelOf(text), gap: bounds.offset === start ? gap : undefined };
  });
}

/** Tells whether one read from `from` reaches the source's end. */
export function isWithinPage(source: Source, from: number): boolean {
  return source.end - from <= PAGE_BYTES;
}

/** Gives the rows' text with each long line in one piece again. */
export function joinRows(rows: readonly Row[]): string {
  return rows
    .map((row, index) => (row.endsWith === "break" || index === rows.length - 1 ? row.text : `${row.text}\n`))
    .join("");
}

function withoutCutRow(rows: Bounds[], sourceEnd: number): Bounds[] {
  return rows.filter((row) => row.endsWith !== "nothing" || row.end === sourceEnd);
}

/** If `base` is not the start of a row, the first row is only the end of one, and all the others are still right. */
function findBounds(bytes: Uint8Array, base: number): Bounds[] {
  const rows: Bounds[] = [];
  for (let from = 0; from < bytes.length;) {
    const multiple = Math.ceil((base + from + BREAK_BYTES - CHARACTER_SLACK) / BREAK_BYTES) * BREAK_BYTES - base;
    let limit = multiple;
    while (limit < multiple + CHARACTER_SLACK && ((bytes[limit] ?? 0) & 0xc0) === 0x80) limit++;

    const newline = bytes.subarray(from, limit + 1).indexOf(NEWLINE);
    const to = newline < 0 ? Math.min(limit, bytes.length) : from + newline + 1;
    const unended = limit < bytes.length ? "break" : "nothing";
    rows.push({ offset: base + from, end: base + to, endsWith: newline < 0 ? unended : "newline" });
    from = to;
  }
  return rows;
}
