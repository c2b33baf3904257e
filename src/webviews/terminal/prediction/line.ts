// What a line editor does with a key. Text is held as cells, and a wide character's second cell is an empty string.
import type { IBufferCell, Terminal } from "@xterm/xterm";

/** What the server has drawn around the cursor. */
export interface Screen {
  /** The cursor's row and the one above it. Each is as long as the terminal is wide. */
  row: string[];
  rowAbove: string[];
  column: number;
  /** True when the row continues the one above. */
  wrapped: boolean;
  /** The first column of grey text from the cursor on, which is how shells draw a suggestion, or the row's length. */
  suggestionStart: number;
  bracketedPaste: boolean;
}

/** The text on either side of the cursor. `before` starts at column 0, and may run on into the next row. */
export interface Line {
  before: string[];
  after: string[];
}

/** A printable character, or a key that moves or deletes. */
export type Edit = { insert: string } | "backspace" | "left" | "right";

/** Cells to draw over the screen. Columns count from the start of the cursor's row, and may run on into the next. */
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
  "\x7f": "backspace",
  "\x1b[D": "left",
  "\x1bOD": "left",
  "\x1b[C": "right",
  "\x1bOC": "right",
};
const PANE_BORDER = /[│┃║]/;
const PROMPT_SIGN = /[$#%>❯»]/;
/** A prompt sign and a space, but not a percentage; or a router's prompt, which is one word with no space after it. */
const PROMPT = /(?:[$#>❯»]|(?<!\d)%) |^\S+[#>]/;

/** Splits typed text into keys. A key whose effect cannot be guessed, such as Enter, becomes null. */
export function editsOf(keys: string): (Edit | null)[] {
  return Array.from(keys.matchAll(/\x1b.*|./gsu), ([key]) =>
    NARROW.test(key) || WIDE.test(key) ? { insert: key } : (NAMED_EDITS[key] ?? null),
  );
}

/** The cursor's row in the buffer. A cursor that waits to wrap counts as being on the next row already. */
export function cursorRow({ buffer: { active }, cols }: Terminal): number {
  return active.baseY + active.cursorY + Math.floor(active.cursorX / cols);
}

export function readScreen(term: Terminal): Screen {
  const buffer = term.buffer.active;
  const y = cursorRow(term);
  // The buffer is a ring, in which the row after the last is the first.
  const lineAt = (row: number) => (row >= 0 && row < buffer.length ? buffer.getLine(row) : undefined);
  const [above, line] = [lineAt(y - 1), lineAt(y)];
  const cellsOf = (from: typeof line) => Array.from({ length: term.cols }, (_, x) => from?.getCell(x));
  const textOf = (cell?: IBufferCell) => (cell?.getWidth() === 0 ? "" : cell?.getChars() || " ");

  const cells = cellsOf(line);
  const column = buffer.cursorX % term.cols;
  return {
    row: cells.map(textOf),
    rowAbove: cellsOf(above).map(textOf),
    column,
    wrapped: line?.isWrapped === true,
    suggestionStart: findFrom(cells, column, (cell) => cell !== undefined && isGrey(cell)),
    bracketedPaste: term.modes.bracketedPasteMode,
  };
}

function isGrey(cell: IBufferCell): boolean {
  const color = cell.getFgColor();
  if (cell.isDim()) return true;
  if (cell.isFgPalette()) return color === 8 || (color >= 236 && color <= 248);
  return cell.isFgRGB() && color % 0x010101 === 0 && color >= 0x303030 && color <= 0xa8a8a8;
}

/** The first index from `start` on whose item passes `test`, or else the length of `items`. */
function findFrom<Item>(items: Item[], start: number, test: (item: Item, index: number) => boolean): number {
  const found = items.findIndex((item, index) => index >= start && test(item, index));
  return found < 0 ? items.length : found;
}

/** The columns of the tmux pane or vim window that holds the cursor. `end` is past the last. */
function paneOf({ row, column }: Screen): { start: number; end: number } {
  let start = column;
  while (start > 0 && !PANE_BORDER.test(row[start - 1]!)) start--;
  return { start, end: findFrom(row, column, (cell) => PANE_BORDER.test(cell)) };
}

/** The text that leads up to the cursor within its pane. */
export function textBeforeCursor(screen: Screen): string {
  const { row, rowAbove, column, wrapped } = screen;
  const { start } = paneOf(screen);
  // tmux and Mosh redraw rows in place, which can leave a new line marked as the continuation of an old one.
  const continues = wrapped && start === 0 && column > 0 && rowAbove.slice(-2).some((cell) => cell !== " ");
  return [...(continues ? rowAbove : []), ...row.slice(start, column)].join("");
}

export function showsPrompt(screen: Screen): boolean {
  return PROMPT.test(textBeforeCursor(screen));
}

/** The line ends at a suggestion, at its pane's edge, or at a gap such as the one before a right-hand prompt. */
function lineOf(screen: Screen): Line {
  const { row, column, suggestionStart } = screen;
  const gap = findFrom(row, column, (cell, x) => cell === " " && (row[x + 1] ?? " ") === " ");
  return { before: row.slice(0, column), after: row.slice(column, Math.min(gap, suggestionStart, paneOf(screen).end)) };
}

/** The line on `screen`, then that line after each edit in turn. The list stops at an edit that cannot be predicted. */
export function predictLines(screen: Screen, edits: (Edit | null)[]): Line[] {
  const { row, column } = screen;
  const pane = paneOf(screen);
  const promptEnd = findFrom(row, pane.start, (cell, x) => PROMPT_SIGN.test(cell) && row[x + 1] === " ") + 2;
  const leftmost = promptEnd <= column ? promptEnd : pane.start;
  // Only text that spans the terminal is known to go on at the start of the next row.
  const rightmost = (pane.end - pane.start === row.length ? 2 * row.length : pane.end) - 1;

  const lines = [lineOf(screen)];
  for (const edit of edits) {
    const next = edit && applyEdit(lines.at(-1)!, edit, row.length);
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

/** True when `screen` shows `line` with the cursor in its place. Colours, suggestions and other panes may differ. */
export function showsLine(screen: Screen, { before, after }: Line): boolean {
  const { row, rowAbove, column } = screen;
  if (before.length % row.length !== column) return false;
  const pane = paneOf(screen);
  const drawn = [...(before.length < row.length ? [] : rowAbove), ...row.slice(0, pane.end)];
  return [...before, ...after].every((cell, x) => x < pane.start || x >= drawn.length || cell === drawn[x]);
}

/** What has to be drawn over `screen` for it to show `line`. That includes a cell to hide the real cursor. */
export function guessFor(screen: Screen, line: Line): Guess {
  const { row, column: realCursor } = screen;
  const { before, after } = lineOf(screen);
  const [drawn, wanted] = [
    [...before, ...after],
    [...line.before, ...line.after],
  ];
  const cursor = line.before.length;
  const end = cursor < row.length ? paneOf(screen).end : 2 * row.length;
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
