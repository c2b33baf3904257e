import { diffArrays, diffWordsWithSpace } from "diff";
import type { Output } from "./output";

/** Past these, two texts have too little in common for a closer comparison to help or to be quick. */
const MOST_LINE_EDITS = 300;
const MOST_WORD_EDITS = 40;
const PREVIEW_LINES = 10;
const PREVIEW_WIDTH = 240;

export type ShownLine =
  | { is: "same" | "missing"; text: string }
  /** `usual` is the line that the usual output has in its place, if it has one. */
  | { is: "different"; text: string; usual?: string }
  | { is: "cut"; bytes: number }
  /** A preview leaves lines out here. */
  | { is: "gap"; text: string };

/** Lists the lines of `output`, with those marked that differ from `usual`. */
export function compareLines({ lines, cut }: Output, usual?: Output): ShownLine[] {
  const shown = usual ? markLines(lines, usual.lines) : lines.map((text): ShownLine => ({ is: "same", text }));
  if (!cut) return shown;
  let ownLines = 0;
  const place = shown.findIndex(({ is }) => is !== "missing" && ownLines++ === cut.index);
  return [...shown.slice(0, place), { is: "cut", bytes: cut.bytes }, ...shown.slice(place)];
}

function markLines(lines: readonly string[], usual: readonly string[]): ShownLine[] {
  const known = new Set(usual);
  const mayBeClose = lines.filter((text) => !known.has(text)).length <= MOST_LINE_EDITS;
  const changes = mayBeClose && diffArrays([...usual], [...lines], { maxEditLength: MOST_LINE_EDITS });
  if (!changes) return lines.map((text) => ({ is: known.has(text) ? "same" : "different", text }));
  return changes.flatMap(({ added, removed, value }, index): ShownLine[] => {
    // Lines that are replaced one for one are shown once, with their words marked.
    const other = changes[removed ? index + 1 : index - 1];
    const paired = other && (other.added || other.removed) && other.count === value.length ? other.value : undefined;
    if (removed) return paired ? [] : value.map((text) => ({ is: "missing", text }));
    return value.map((text, at) => (added ? { is: "different", text, usual: paired?.[at] } : { is: "same", text }));
  });
}

/** Splits a line into the pieces that `usual` has too, and those that it lacks. */
export function compareWords(text: string, usual: string | undefined): { text: string; differs: boolean }[] {
  const changes = usual === undefined ? undefined : diffWordsWithSpace(usual, text, { maxEditLength: MOST_WORD_EDITS });
  if (!changes?.some(({ added }) => added)) return [{ text, differs: true }];
  return changes.filter(({ removed }) => !removed).map(({ value, added }) => ({ text: value, differs: added }));
}

/** Shortens an output to what a glance can take in. It gives `lines` itself if that leaves nothing out. */
export function previewLines(lines: readonly ShownLine[]): readonly ShownLine[] {
  const shown = (lines.length <= PREVIEW_LINES + 2 ? lines : pickLines(lines)).map((line) =>
    line.is === "cut" || line.text.length <= PREVIEW_WIDTH ? line : shorten(line),
  );
  return shown.length === lines.length && shown.every((line, index) => line === lines[index]) ? lines : shown;
}

function shorten(line: Exclude<ShownLine, { is: "cut" }>): ShownLine {
  const start = (text: string) => `${text.slice(0, PREVIEW_WIDTH)}…`;
  const text = start(line.text);
  return line.is === "different" ? { ...line, text, usual: line.usual && start(line.usual) } : { ...line, text };
}

/** Picks the first differences with the line before each or, if nothing differs, the last lines. A cut always shows. */
function pickLines(lines: readonly ShownLine[]): ShownLine[] {
  const differs = (index: number): boolean => lines[index]?.is === "different" || lines[index]?.is === "missing";
  const indexes = [...lines.keys()];
  const near = indexes.filter((index) => differs(index) || differs(index + 1));
  const picked = new Set(near.length > 0 ? near.slice(0, PREVIEW_LINES) : indexes.slice(-PREVIEW_LINES));
  picked.add(lines.findIndex(({ is }) => is === "cut"));
  return lines
    .flatMap((line, index): ShownLine[] => {
      if (picked.has(index)) return [line];
      return index === 0 || picked.has(index - 1) ? [{ is: "gap", text: "…" }] : [];
    })
    .filter(({ is }, index, all) => is !== "gap" || (all[index - 1]?.is !== "cut" && all[index + 1]?.is !== "cut"));
}
