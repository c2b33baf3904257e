// Text is held as cells here, and a wide character's second cell is an empty string.
import type { IBufferCell, IBufferLine, Terminal } from "@xterm/xterm";

const SIDE_BORDER = /[│┃║]/;
const TOP_BORDER = /[─━═]{2}/;

/** This is what the server has drawn around the cursor. */
export interface Screen {
  /** These are the cursor's row and the one above it. Each is as long as the terminal is wide. */
  row: string[];
  rowAbove: string[];
  column: number;
  /** These are the columns of the tmux pane or vim window that holds the cursor. `end` is past the last. */
  pane: { start: number; end: number };
  /** These are the pane's rows above and below the cursor, the nearest first. */
  textAbove: string[];
  textBelow: string[];
  /** This is all the pane's text, in no order, without the grey in which shells draw a suggestion. */
  solidText: string;
  /** This is the first column of grey text from the cursor on, or else the row's length. */
  suggestionStart: number;
  bracketedPaste: boolean;
  isAlternate: boolean;
}

/** Gives the cursor's row in the buffer. A cursor that waits to wrap counts as being on the next row already. */
export function cursorRow({ buffer: { active }, cols }: Terminal): number {
  return active.baseY + active.cursorY + Math.floor(active.cursorX / cols);
}

export function readScreen(term: Terminal): Screen {
  const buffer = term.buffer.active;
  const y = cursorRow(term);
  const column = buffer.cursorX % term.cols;
  // The buffer is a ring, in which the row after the last is the first.
  const lineAt = (row: number) => (row >= buffer.baseY && row < buffer.length ? buffer.getLine(row) : undefined);
  const cellsOf = (line?: IBufferLine) => Array.from({ length: term.cols }, (_, x) => line?.getCell(x));

  const cells = cellsOf(lineAt(y));
  const row = cells.map(textOf);
  let start = column;
  while (start > 0 && !SIDE_BORDER.test(row[start - 1]!)) start--;
  const end = findFrom(row, column, (cell) => SIDE_BORDER.test(cell));

  function paneRows(step: number): string[] {
    const rows: string[] = [];
    for (let at = y + step; ; at += step) {
      const text = lineAt(at)?.translateToString(false, start, end);
      if (text === undefined || TOP_BORDER.test(text)) return rows;
      rows.push(text);
    }
  }
  const [textAbove, textBelow] = [paneRows(-1), paneRows(1)];
  const cellsBelow = textBelow.map((text, index) => (text.trim() ? cellsOf(lineAt(y + 1 + index)) : []));
  const solidCells = [cells, ...cellsBelow].flatMap((each) => each.slice(start, end)).filter((cell) => !isGrey(cell));

  return {
    row,
    rowAbove: cellsOf(lineAt(y - 1)).map(textOf),
    column,
    pane: { start, end },
    textAbove,
    textBelow,
    solidText: textAbove.join("") + solidCells.map(textOf).join(""),
    suggestionStart: findFrom(cells, column, isGrey),
    bracketedPaste: term.modes.bracketedPasteMode,
    isAlternate: buffer.type === "alternate",
  };
}

/** Tells whether the pane has gained letters other than those of `echoed`. Digits do not count, as in vim's ruler. */
export function hasNewWords(before: Screen, after: Screen, echoed: string): boolean {
  const gained = new Map<string, number>();
  for (const character of after.solidText) gained.set(character, (gained.get(character) ?? 0) + 1);
  for (const character of before.solidText + echoed) gained.set(character, (gained.get(character) ?? 0) - 1);
  return [...gained].some(([character, count]) => count > 0 && /\p{L}/u.test(character));
}

/** Gives the first index from `start` on whose item passes `test`, or else the length of `items`. */
export function findFrom<Item>(items: Item[], start: number, test: (item: Item, index: number) => boolean): number {
  const found = items.findIndex((item, index) => index >= start && test(item, index));
  return found < 0 ? items.length : found;
}

function textOf(cell: IBufferCell | undefined): string {
  return cell?.getWidth() === 0 ? "" : cell?.getChars() || " ";
}

function isGrey(cell: IBufferCell | undefined): boolean {
  if (!cell) return false;
  const color = cell.getFgColor();
  if (cell.isDim()) return true;
  if (cell.isFgPalette()) return color === 8 || (color >= 236 && color <= 248);
  return cell.isFgRGB() && color % 0x010101 === 0 && color >= 0x303030 && color <= 0xa8a8a8;
}
