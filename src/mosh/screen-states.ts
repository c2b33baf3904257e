import type { TerminalSize } from "~/ssh/transport";
import { SEPARATE_EMOJI_MODE } from "~/terminal/widths";
import { type Instruction, type ScreenDiff, SHUTDOWN } from "./instruction";
import { Screen } from "./screen";

/** A server that hears no acknowledgement frees no state. Past this many, one more is taken only now and then. */
const MANY_STATES = 256;
const INTERVAL_WHEN_MANY_MS = 5000;

/**
 * Mosh has no scrollback, so it takes the alternate screen, where a drag must not send arrows to the shell's prompt.
 * Its server expects cursor keys in application mode.
 */
const SET_UP_TERMINAL = `\x1b[?1049h\x1b[?1007l\x1b[?1h\x1b[?${SEPARATE_EMOJI_MODE}h`;

/** This holds each of the server's screens that a later diff may start from, and knows which one the terminal shows. */
export class ScreenStates {
  /** This is the state to acknowledge. */
  newestState = 0;

  private newest = new Screen();
  private readonly held = new Map([[0, this.newest]]);
  private heldAt = 0;
  private shown = this.newest;
  private needsRepaint = true;
  private preamble = SET_UP_TERMINAL;

  constructor(private size: TerminalSize) {}

  receive({ oldState, newState, oldestNeeded, diff }: Instruction<ScreenDiff>): void {
    const old = this.held.get(oldState);
    if (!old || this.held.has(newState) || this.newestState === SHUTDOWN) return;
    for (const state of this.held.keys()) if (state < oldestNeeded) this.held.delete(state);
    if (this.held.size >= MANY_STATES && Math.abs(Date.now() - this.heldAt) < INTERVAL_WHEN_MANY_MS) return;

    const screen = old.after(diff);
    // A state that is not acknowledged counts as lost, and the server sends a newer one.
    if (!screen) return;
    this.held.set(newState, screen);
    this.heldAt = Date.now();
    if (newState > this.newestState || newState === SHUTDOWN) [this.newestState, this.newest] = [newState, screen];
  }

  /** A terminal cuts its cells when it is resized, so the next output draws them all. */
  resize(size: TerminalSize): void {
    this.size = size;
    this.needsRepaint = true;
  }

  /** Gives what brings the terminal up to date. That is nothing while the newest screen has another size. */
  takeOutput(): string {
    const { newest, shown, needsRepaint, preamble, size } = this;
    const fits = newest.size.cols === size.cols && newest.size.rows === size.rows;
    if (!fits || this.newestState === 0 || (newest === shown && !needsRepaint)) return "";
    [this.shown, this.needsRepaint, this.preamble] = [newest, false, ""];
    return preamble + newest.outputFrom(shown, needsRepaint);
  }
}
