import type { Terminal } from "@xterm/xterm";
import type { Grid } from "../grid";
import type { Guess } from "./line";
import { Predictor } from "./predictor";
import { cursorRow, readScreen } from "./screen";

/** Draws predicted keys over the screen. They never enter xterm.js, so no copy, search, snapshot or plugin sees them. */
export class PredictionOverlay {
  private readonly element = document.createElement("div");
  private predictor: Predictor | null = null;
  private guess: Guess | null = null;

  constructor(
    private readonly term: Terminal,
    private readonly grid: Grid,
  ) {
    this.element.id = "prediction";
    this.element.setAttribute("aria-hidden", "true");
    document.body.append(this.element);
    term.onRender(() => this.guess && this.draw(this.guess));
  }

  setEnabled(enabled: boolean): void {
    if (enabled) {
      this.predictor ??= new Predictor(readScreen(this.term), (guess) => this.draw(guess));
    } else {
      this.predictor = null;
      this.draw(null);
    }
  }

  noteInput(keys: string | null): void {
    this.predictor?.noteInput(keys);
  }

  noteOutput(): void {
    this.predictor?.noteOutput(readScreen(this.term));
  }

  private draw(guess: Guess | null): void {
    this.guess = guess;
    if (!guess || !this.predictor) return this.element.replaceChildren();

    const { cols, rows, buffer, options } = this.term;
    const rowStart = cursorRow(this.term) * cols;
    const screenEnd = (buffer.active.viewportY + rows) * cols;
    const cells = guess.cells
      .filter(({ column }) => rowStart + column < screenEnd)
      .map(({ column, text, width, unconfirmed }) => {
        const box = this.grid.boxOf(rowStart + column);
        const cell = document.createElement("span");
        cell.textContent = text;
        cell.classList.toggle("unconfirmed", unconfirmed);
        cell.classList.toggle(`cursor-${options.cursorStyle}`, column === guess.cursor);
        cell.style.cssText = `left:${box.x}px;top:${box.y}px;width:${box.width * width}px;line-height:${box.height}px`;
        return cell;
      });

    // Guesses take the colours of the text that they follow.
    const drawnRows = this.grid.screen.querySelector(".xterm-rows")!;
    const model = getComputedStyle(drawnRows.querySelector(".xterm-cursor")?.previousElementSibling ?? drawnRows);
    const { color, backgroundColor, fontFamily, fontSize, fontWeight } = model;
    Object.assign(this.element.style, { color, fontFamily, fontSize, fontWeight });
    this.element.style.setProperty("--cell-background", backgroundColor);
    this.element.replaceChildren(...cells);
  }
}
