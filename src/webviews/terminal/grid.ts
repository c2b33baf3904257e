import type { Terminal } from "@xterm/xterm";

export interface Point {
  clientX: number;
  clientY: number;
}

/** A run of cells, each numbered `row * cols + column` from the top of the scrollback. `end` is past the last. */
export interface Span {
  start: number;
  end: number;
}

/** Paths, addresses and options stay whole. */
const WORD_BREAK = /^$|[\s"'`()[\]{}<>|,;│]/;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Relates points on the page to the terminal's cells and their text. */
export class Grid {
  readonly screen: Element;

  constructor(private readonly term: Terminal) {
    this.screen = term.element!.querySelector(".xterm-screen")!;
  }

  get rowHeight(): number {
    return this.screen.clientHeight / this.term.rows;
  }

  /** The cell on screen that is nearest to `point`. */
  cellAt({ clientX, clientY }: Point): number {
    const { cols, rows, buffer } = this.term;
    const box = this.screen.getBoundingClientRect();
    const column = clamp(Math.floor(((clientX - box.left) / box.width) * cols), 0, cols - 1);
    const row = clamp(Math.floor((clientY - box.top) / this.rowHeight), 0, rows - 1);
    return (buffer.active.viewportY + row) * cols + column;
  }

  boxOf(cell: number): DOMRect {
    const { cols, buffer } = this.term;
    const box = this.screen.getBoundingClientRect();
    const width = box.width / cols;
    const row = Math.floor(cell / cols) - buffer.active.viewportY;
    return new DOMRect(box.left + (cell % cols) * width, box.top + row * this.rowHeight, width, this.rowHeight);
  }

  /** The word around `cell`, followed across wrapped rows, or the cell alone if it is in none. */
  wordAt(cell: number): Span {
    const span = { start: cell, end: cell + 1 };
    if (!this.inWord(cell)) return span;
    while (this.continuesLine(span.start) && this.inWord(span.start - 1)) span.start--;
    while (this.continuesLine(span.end) && this.inWord(span.end)) span.end++;
    return span;
  }

  private lineOf(cell: number) {
    return this.term.buffer.active.getLine(Math.floor(cell / this.term.cols));
  }

  private continuesLine(cell: number): boolean {
    return cell % this.term.cols !== 0 || (cell > 0 && this.lineOf(cell)?.isWrapped === true);
  }

  private inWord(cell: number): boolean {
    const content = this.lineOf(cell)?.getCell(cell % this.term.cols);
    // The second half of a wide character has no width and no text.
    return content !== undefined && (content.getWidth() === 0 || !WORD_BREAK.test(content.getChars()));
  }
}
