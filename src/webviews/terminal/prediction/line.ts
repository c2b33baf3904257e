// This file works out what a line editor does with a key.
import { findFrom, type Screen } from "./screen";

/** A line is the text on either side of the cursor. `before` starts at column 0, and may run on into the next row. */
export interface Line {
  before: string[];
  after: string[];
}

/** An edit is what a key does. Nothing can be guessed of `enter`, or of `unknown`, which is any other input. */
export type Edit = { insert: string } | "backspace" | "left" | "right" | "enter" | "unknown";

/** A guess is drawn over the screen. Columns count from the start of the cursor's row, and may run on into the next. */
export interface Guess {
  cells: { column: number; text: string; width: number; unconfirmed: boolean }[];
  cursor: number;
}

// Servers and terminals disagree on the width of emoji, marks and much else, so only these characters are predicted.
const NARROW = /^(?![\p{C}\p{M}])[ -\u052f\u1e00-\u1fff\u2010-\u2027\u20ac]$/u;
const WIDE = /^(?![\p{C}\p{M}])[\u3000-\u303e\u3041-\u30ff\u3400-\u4db5\u4e00-\u9fef\uac00-\ud7a3\uff01-\uff60]$/u;
/** An emoji sequence fills one wide cell, but most line editors delete it, and move through it, a part at a time. */
const EMOJI_SEQUENCE = /\u200d|\ufe0f|\p{Emoji_Modifier}|\p{Regional_Indicator}/u;
const NAMED_EDITS: Record<string, Edit> = {
  "\r": "enter",
  "\n": "enter",
  "\x7f": "backspace",
  "\x1b[D": "left",
  "\x1bOD": "left",
  "\x1b[C": "right",
  "\x1bOC": "right",
};
const PROMPT_SIGN = /[$#%>❯»]/;

/** Splits typed text into keys. */
export function editsOf(keys: string): Edit[] {
  return Array.from(keys.matchAll(/\x1b.*|./gsu), ([key]) =>
    NARROW.test(key) || WIDE.test(key) ? { insert: key } : (NAMED_EDITS[key] ?? "unknown"),
  );
}

export function isControl(edit: Edit): boolean {
  return edit === "enter" || edit === "unknown";
}

/** The line ends at a suggestion, at its pane's edge, or at a gap such as the one before a right-hand prompt. */
function lineOf({ row, column, pane, suggestionStart }: Screen): Line {
  const gap = findFrom(row, column, (cell, x) => cell === " " && (row[x + 1] ?? " ") === " ");
  return { before: row.slice(0, column), after: row.slice(column, Math.min(gap, suggestionStart, pane.end)) };
}

/** Gives the line on `screen`, then that line after each edit in turn, up to one that cannot be predicted. */
export function predictLines(screen: Screen, edits: Edit[]): Line[] {
  const { row, column, pane } = screen;
  const promptEnd = findFrom(row, pane.start, (cell, x) => PROMPT_SIGN.test(cell) && row[x + 1] === " ") + 2;
  const leftmost = promptEnd <= column ? promptEnd : pane.start;
  // Only text that spans the terminal is known to go on at the start of the next row.
  const rightmost = (pane.end - pane.start === row.length ? 2 * row.length : pane.end) - 1;

  const lines = [lineOf(screen)];
  for (const edit of edits) {
    const next = !isControl(edit) && applyEdit(lines.at(-1)!, edit, row.length);
    if (!next || next.before.length < leftmost || next.before.length > rightmost) break;
    lines.push(next);
  }
  return lines;
}

function applyEdit({ before, after }: Line, edit: Edit, columns: number): Line | null {
  if (typeof edit === "object") {
    if (!WIDE.test(edit.insert)) return { before: [...before, edit.insert], after };
    const padding = before.length % columns === columns - 1 ? [" "] : [];
    return { before: [...before, ...padding, edit.insert, ""], after };
  }
  const passed = edit === "right" ? after[0] : before.at(-1) || before.at(-2);
  if (EMOJI_SEQUENCE.test(passed ?? "")) return null;
  if (edit === "right") {
    const width = after[1] === "" ? 2 : 1;
    return after.length > 0 ? { before: [...before, ...after.slice(0, width)], after: after.slice(width) } : null;
  }
  const width = before.at(-1) === "" ? 2 : 1;
  if (before.length === 0) return null;
  return { before: before.slice(0, -width), after: edit === "left" ? [...before.slice(-width), ...after] : after };
}

/** Tells whether `screen` shows `line` with the cursor in its place. Colours, suggestions and other panes may differ. */
export function showsLine({ row, rowAbove, column, pane }: Screen, { before, after }: Line): boolean {
  if (before.length % row.length !== column) return false;
  const drawn = [...(before.length < row.length ? [] : rowAbove), ...row.slice(0, pane.end)];
  return [...before, ...after].every((cell, x) => x < pane.start || x >= drawn.length || cell === drawn[x]);
}

/** Gives what has to be drawn over `screen` for it to show `line`. That includes a cell to hide the real cursor. */
export function guessFor(screen: Screen, line: Line): Guess {
  const { row, column: realCursor } = screen;
  const { before, after } = lineOf(screen);
  const [drawn, wanted] = [
    [...before, ...after],
    [...line.before, ...line.after],
  ];
  const cursor = line.before.length;
  const end = cursor < row.length ? screen.pane.end : 2 * row.length;
  const textAt = (column: number) => wanted[column] ?? (column > drawn.length ? row[column] : undefined) ?? " ";

  const cells: Guess["cells"] = [];
  for (let column = 0; column < end; column++) {
    const text = textAt(column);
    const changed = wanted[column] !== drawn[column];
    if (text === "" || !(changed || column === cursor || column === realCursor)) continue;
    const width = textAt(column + 1) === "" ? 2 : 1;
    cells.push({ column, text, width, unconfirmed: changed && column < wanted.length });
  }
  return { cells, cursor };
}
