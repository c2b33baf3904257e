import type { Terminal } from "@xterm/headless";
import fc from "fast-check";
import type { TerminalSize } from "~/ssh/transport";
import { createEmulator } from "~/terminal/emulator";
import { textOfRows } from "~/terminal/text";

/** Generates pieces of output on which terminals agree: text, colours, moves, erasing and scrolling. */
export function drawings({ cols, rows }: TerminalSize) {
  const move = fc.tuple(fc.integer({ min: 1, max: rows }), fc.integer({ min: 1, max: cols }));
  return fc.oneof(
    fc.constantFrom("a", "word ", "grüß", "a longer run of text that may wrap", "\r\n", "\r\n\r\n"),
    fc.constantFrom("0", "1", "4", "7", "31", "44", "38;5;208", "48;2;1;2;3").map((pen) => `\x1b[${pen}m`),
    move.map(([row, column]) => `\x1b[${row};${column}H`),
    move.map(([row, column]) => `\x1b[${row};${column}H\x1b[K`),
    move.map(([row]) => `\x1b[${row}H\x1b[2K海🐚`),
  );
}

/** This draws output as the terminal's page does, with no browser. */
export class HeadlessScreen {
  readonly terminal: Terminal;

  constructor(size: TerminalSize, { joinsEmoji = false } = {}) {
    this.terminal = createEmulator({ joinsEmoji, size });
  }

  write(output: string | Uint8Array) {
    return new Promise<void>((resolve) => this.terminal.write(output, resolve));
  }

  /** Wrapped rows are joined. */
  text() {
    return textOfRows(this.terminal.buffer.active, this.terminal.rows).trim();
  }

  /** Describes the cursor, and all that can be seen of each cell. */
  cells() {
    const { cursorX, cursorY } = this.terminal.buffer.active;
    const describe = (cell) => {
      const character = cell.getChars().trim();
      const flags = [cell.isBold(), cell.isUnderline(), cell.isInverse()].map((flag) => (flag ? 1 : 0)).join("");
      return character ? `${character}/${cell.getBgColor()}/${cell.getFgColor()}/${flags}` : `_/${cell.getBgColor()}`;
    };
    const cellsOf = (row) => Array.from({ length: this.terminal.cols }, (_, column) => describe(row.getCell(column)));
    return [`${cursorX},${cursorY}`, ...this.rows().map((row) => cellsOf(row).join(" "))];
  }

  private rows() {
    return Array.from({ length: this.terminal.rows }, (_, row) => this.terminal.buffer.active.getLine(row)!);
  }
}
