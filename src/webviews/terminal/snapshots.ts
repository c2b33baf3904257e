import { SerializeAddon } from "@xterm/addon-serialize";
import type { Terminal } from "@xterm/xterm";
import { LOG_LIMIT, weigh } from "~/terminal/output-log";
import type { Entry } from "~/terminal/protocol";
import { endsCleanly } from "./boundary";
import { ENTER_ALTERNATE, type ModeWatcher } from "./modes";
import { post } from "./post";

const DUE_AFTER = LOG_LIMIT / 4;
/** A snapshot would slow a flood and be out of date at once, so it waits for a spell with little output. */
const CALM = { ms: 500, weight: 64 * 1024 };
const TAIL_BYTES = 512;

/** Gives the app a picture of the screen and scrollback now and then, so that it can let go of the output behind it. */
export class Snapshots {
  private readonly serializer = new SerializeAddon();
  private through = 0;
  private weight = 0;
  private tail: number[] = [];
  private waiting = false;

  constructor(
    private readonly term: Terminal,
    private readonly modes: ModeWatcher,
    private readonly isDrawing: () => boolean,
  ) {
    term.loadAddon(this.serializer);
  }

  noteBytes(bytes: Uint8Array): void {
    this.tail = [...this.tail, ...bytes.subarray(-TAIL_BYTES)].slice(-TAIL_BYTES);
  }

  noteEntry(entry: Entry): void {
    this.through = entry.id;
    if (entry.kind !== "snapshot") this.weight += weigh(entry);
    if (this.weight > DUE_AFTER && !this.waiting) this.awaitCalm();
  }

  private awaitCalm(): void {
    const before = this.weight;
    this.waiting = true;
    setTimeout(() => {
      this.waiting = false;
      if (this.weight - before > CALM.weight) this.awaitCalm();
      else if (this.canResumeHere()) this.take();
    }, CALM.ms);
  }

  /** A snapshot holds neither the parser's state nor a pending wrap. The next entry brings another chance. */
  private canResumeHere(): boolean {
    return !this.isDrawing() && endsCleanly(this.tail) && this.term.buffer.active.cursorX < this.term.cols;
  }

  private take(): void {
    const { cols, rows } = this.term;
    // The addon would carry the current colours into the alternate screen, which it then draws as if from plain.
    const screens = this.serializer.serialize().replace(ENTER_ALTERNATE, `\x1b[0m${ENTER_ALTERNATE}`);
    post({ type: "snapshot", through: this.through, text: screens + this.modes.afterSnapshot(), size: { cols, rows } });
    this.weight = 0;
  }
}
