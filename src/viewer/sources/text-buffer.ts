import { AppError } from "~/errors/app-error";
import { MOST_BUFFERED_BYTES } from "../limits";
import { NEWLINE } from "../rows";
import type { Ending, Gap, Source } from "./source";

/** A full buffer shrinks to this, so that it does not move all its bytes for each new line. */
const KEPT_BYTES = MOST_BUFFERED_BYTES * 0.75;
const LINE_START_REACH = 4096;

/** This source holds the newest part of a stream in memory. */
export class TextBuffer implements Source {
  start = 0;
  end = 0;
  gap?: Gap;
  ending?: Ending;

  private bytes = new Uint8Array();

  /** `added` has to be much smaller than the buffer's limit. */
  append(added: Uint8Array): void {
    if (this.length + added.length > MOST_BUFFERED_BYTES) this.drop(this.length + added.length - KEPT_BYTES);
    const needed = this.length + added.length;
    if (needed > this.bytes.length) {
      const larger = new Uint8Array(Math.min(2 * needed, MOST_BUFFERED_BYTES));
      larger.set(this.bytes);
      this.bytes = larger;
    }
    this.bytes.set(added, this.length);
    this.end += added.length;
  }

  async read(from: number, to: number): Promise<Uint8Array> {
    if (from < this.start) throw new AppError("sourceChanged");
    return this.bytes.slice(from - this.start, to - this.start);
  }

  private get length(): number {
    return this.end - this.start;
  }

  private drop(least: number): void {
    const next = this.bytes.subarray(least, Math.min(least + LINE_START_REACH, this.length));
    const count = least + next.indexOf(NEWLINE) + 1;
    this.bytes.copyWithin(0, count, this.length);
    this.start += count;
    this.gap = "dropped";
  }
}
