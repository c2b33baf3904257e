import { fromBase64 } from "@exodus/bytes/base64.js";
import { concatBytes } from "@noble/hashes/utils.js";
import type { Terminal } from "@xterm/xterm";
import type { Entry } from "~/terminal/protocol";
import type { ModeWatcher } from "./modes";
import { post } from "./post";
import { isPlainText, withoutScrolledOffLines } from "./skip";
import { Snapshots } from "./snapshots";

/**
 * xterm.js yields to the browser only between writes. A hidden page should yield often. A visible one paints each time,
 * which costs more than parsing this much, so it takes each of the engine's reads whole.
 */
const HIDDEN_SLICE_BYTES = 64 * 1024;
/** A program that asked the terminal something longer ago than this has given up, and the shell would get the answer. */
const QUERY_LIFETIME_MS = 3_000;
/** A hidden page rests this many times as long as it works, since it may share its thread with a visible one. */
const HIDDEN_REST = 5;
const LONGEST_REST_MS = 500;

const CANCEL_SEQUENCE = "\x18";
const LEAVE_ALTERNATE = "\x1b[?1049l";
/** A soft reset, then what it leaves alone: the mouse, newline mode and changed colours. */
const RESET_MODES = "\x1b[!p\x1b[?1000;1006l\x1b[20l\x1b]104\x07\x1b]110\x07\x1b]111\x07\x1b]112\x07";

type Writes = Generator<string | Uint8Array, void>;

/** Draws the app's entries in order, and tells it of each batch that is done. */
export class Painter {
  /** True while old output is being drawn, whose queries must go unanswered. */
  replaying = false;

  private readonly batches: Entry[][] = [];
  private readonly snapshots: Snapshots;
  private visible = true;
  private rest: number | undefined;
  /** The last lines of a flood wait here for the output that is queued behind them, which may push them off too. */
  private heldBack: Uint8Array | undefined;

  /** `onDrawn` fires when the buffer holds all of a batch. */
  constructor(
    private readonly term: Terminal,
    private readonly modes: ModeWatcher,
    private readonly onDrawn: () => void,
  ) {
    this.snapshots = new Snapshots(term, this.modes, () => this.batches.length > 0);
  }

  setVisible(visible: boolean): void {
    this.visible = visible;
  }

  draw(entries: Entry[]): void {
    if (this.batches.push(entries) > 1) return;
    const writes = this.drawBatches();
    // Each step runs once the one before is parsed. A write made from the callback joins the same turn of the parser.
    const step = () => {
      const next = writes.next();
      if (!next.done) this.term.write(next.value, step);
    };
    step();
  }

  private *drawBatches(): Writes {
    for (let batch; (batch = this.batches[0]); this.batches.shift()) {
      const started = performance.now();
      let through = 0;
      for (const [index, entry] of batch.entries()) {
        this.replaying = Date.now() - entry.at > QUERY_LIFETIME_MS;
        this.term.resize(entry.size.cols, entry.size.rows);
        yield* this.drawEntry(entry, batch[index + 1] ?? this.batches[1]?.[0]);
        this.snapshots.noteEntry(entry);
        through = entry.id;
      }
      this.replaying = false;
      this.onDrawn();
      this.acknowledge(through, performance.now() - started);
    }
  }

  private *drawEntry(entry: Entry, next: Entry | undefined): Writes {
    switch (entry.kind) {
      case "output": {
        const { cols, rows } = entry.size;
        const isContinued = next?.kind === "output" && next.size.cols === cols && next.size.rows === rows;
        return yield* this.drawOutput(fromBase64(entry.base64), isContinued);
      }
      case "snapshot":
        return yield entry.text;
      case "line":
        return yield `${this.freshLine()}${entry.text}\r\n`;
      case "reset":
        yield this.reset();
        return yield this.freshLine();
      case "gap":
        return yield entry.modes === null ? CANCEL_SEQUENCE : this.reset() + entry.modes;
      case "resize":
        return;
    }
  }

  private *drawOutput(bytes: Uint8Array, isContinued: boolean): Writes {
    // The cursor may have a whole screen to cross before anything scrolls.
    const keptLines = this.term.options.scrollback! + 2 * this.term.rows;
    const parts = withoutScrolledOffLines(this.heldBack ? concatBytes(this.heldBack, bytes) : bytes, keptLines);
    this.heldBack = isContinued && parts[1] && isPlainText(parts[1]) ? parts.pop() : undefined;
    for (const part of parts) {
      const slice = this.visible ? part.length : HIDDEN_SLICE_BYTES;
      for (let at = 0; at < part.length; at += slice) yield part.subarray(at, at + slice);
    }
    this.snapshots.noteBytes(bytes);
  }

  private freshLine(): string {
    return this.term.buffer.active.cursorX > 0 ? "\r\n" : "";
  }

  /** Leaving the alternate screen moves the cursor even when it was not in use. */
  private reset(): string {
    return CANCEL_SEQUENCE + (this.term.buffer.active.type === "alternate" ? LEAVE_ALTERNATE : "") + RESET_MODES;
  }

  private acknowledge(through: number, workedMs: number): void {
    const event = { type: "drawn", through, modes: this.modes.current() } as const;
    clearTimeout(this.rest);
    if (this.visible) post(event);
    else this.rest = window.setTimeout(() => post(event), Math.min(workedMs * HIDDEN_REST, LONGEST_REST_MS));
  }
}
