import type { TerminalSize } from "~/ssh/transport";
import type { Content, Entry } from "./protocol";

/** In characters, not counting the snapshot: 3 MiB of output. */
export const LOG_LIMIT = 4 * 1024 * 1024;
const ENTRY_OVERHEAD = 80;

/** Roughly the memory that an entry takes. */
export function weigh(entry: Entry): number {
  return ENTRY_OVERHEAD + ("base64" in entry ? entry.base64.length : "text" in entry ? entry.text.length : 0);
}

/** All that a new page needs to rebuild the screen: the latest snapshot, and a bounded tail of what came after it. */
export class OutputLog {
  lastId = 0;
  private snapshot: Entry | null = null;
  private readonly tail = new Map<number, Entry>();
  private weight = 0;

  append(content: Content, size: TerminalSize): void {
    const entry = { ...content, id: ++this.lastId, size, at: Date.now() };
    this.tail.set(entry.id, entry);
    this.weight += weigh(entry);
    this.dropWhile(() => this.weight > LOG_LIMIT);
  }

  /** Replaces every entry up to `through` with a picture of what they drew. */
  compact(through: number, text: string, size: TerminalSize): void {
    this.snapshot = { kind: "snapshot", text, id: through, size, at: 0 };
    this.dropWhile((entry) => entry.id <= through);
  }

  /** The oldest entry after `id` that is still kept. */
  after(id: number): Entry | undefined {
    if (this.snapshot && id < this.snapshot.id) return this.snapshot;
    return this.tail.get(Math.max(id + 1, this.oldestId()));
  }

  private oldestId(): number {
    return this.lastId - this.tail.size + 1;
  }

  private dropWhile(unwanted: (entry: Entry) => boolean): void {
    for (let entry; (entry = this.tail.get(this.oldestId())) && unwanted(entry);) {
      this.tail.delete(entry.id);
      this.weight -= weigh(entry);
    }
  }
}
