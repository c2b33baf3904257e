import { createStore, type StoreApi } from "zustand/vanilla";
import type { TerminalSize } from "~/ssh/transport";

/** This many characters of base64 hold 12 KiB, which is more than a full-screen program needs to draw its last rows. */
const KEPT_LENGTH = 16 * 1024;
const KEPT_PIECES = 512;
/** Programs draw their screen again after a resize, which is no news. */
const REDRAW_MS = 1500;

/** This class keeps the end of a terminal's output for the tab switcher, and knows whether the user has seen it. */
export class RecentOutput {
  /** This is true from a line that was printed out of sight until the terminal is next in view. */
  readonly isUnread = createStore(() => false);
  readonly pieces: { base64: string; size: TerminalSize }[] = [];

  private length = 0;
  private resizedAt = -Infinity;

  constructor(private readonly visible: StoreApi<boolean>) {
    visible.subscribe((inView) => inView && this.isUnread.setState(false));
  }

  noteOutput(output: string, size: TerminalSize): void {
    const base64 = output.slice(-KEPT_LENGTH);
    this.pieces.push({ base64, size });
    this.length += base64.length;
    while (this.pieces.length > KEPT_PIECES || this.length - this.pieces[0]!.base64.length >= KEPT_LENGTH) {
      this.length -= this.pieces.shift()!.base64.length;
    }

    if (this.visible.getState() || this.isUnread.getState() || Date.now() - this.resizedAt < REDRAW_MS) return;
    // A spinner, or the clock in tmux's status line, prints no line feed.
    if (atob(base64).includes("\n")) this.isUnread.setState(true);
  }

  noteResize(): void {
    this.resizedAt = Date.now();
  }
}
