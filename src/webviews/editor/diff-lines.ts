import { diffArrays } from "diff";

/** Only thousands of moved or repeated lines take this long. Their whole stretch is then shown as replaced. */
const TIMEOUT_MS = 400;

/** At a place, `removed` rows from the row `start` on are followed by `added` rows. Rows count from 0. */
export interface Place {
  start: number;
  removed: number;
  added: number;
}

export interface LineDiff {
  /** The rows are the lines of both texts, in the order of a unified diff. */
  rows: string[];
  /** Each row has its line number in the new text or, if it was removed, in the old one. */
  numbers: number[];
  places: Place[];
}

interface Run {
  count: number;
  added?: boolean;
  removed?: boolean;
}

export function diffLines(before: string, after: string, timeout = TIMEOUT_MS): LineDiff {
  const [oldLines, newLines] = [linesOf(before), linesOf(after)];
  const runs: Run[] = diffArrays(oldLines, newLines, { timeout }) ?? replaceMiddle(oldLines, newLines);
  const diff: LineDiff = { rows: [], numbers: [], places: [] };
  const addRows = (lines: string[], from: number, count: number): number => {
    for (let index = from; index < from + count; index++) {
      diff.rows.push(lines[index]!);
      diff.numbers.push(index + 1);
    }
    return from + count;
  };

  let [oldIndex, newIndex, removed, added] = [0, 0, 0, 0];
  for (const run of [...runs, { count: 0 }]) {
    if (run.removed) removed += run.count;
    else if (run.added) added += run.count;
    else {
      if (removed + added > 0) diff.places.push({ start: diff.rows.length, removed, added });
      oldIndex = addRows(oldLines, oldIndex, removed) + run.count;
      newIndex = addRows(newLines, newIndex, added + run.count);
      removed = added = 0;
    }
  }
  return diff;
}

function linesOf(text: string): string[] {
  return text === "" ? [] : text.split("\n");
}

function replaceMiddle(oldLines: string[], newLines: string[]): Run[] {
  const shorter = Math.min(oldLines.length, newLines.length);
  let [head, tail] = [0, 0];
  while (head < shorter && oldLines[head] === newLines[head]) head++;
  while (head + tail < shorter && oldLines.at(-1 - tail) === newLines.at(-1 - tail)) tail++;
  return [
    { count: head },
    { count: oldLines.length - head - tail, removed: true },
    { count: newLines.length - head - tail, added: true },
    { count: tail },
  ];
}
