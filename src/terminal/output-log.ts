import type { TerminalSize } from "~/ssh/transport";
import type { Content, Entry } from "./protocol";

/** In characters, not counting the snapshot: 3 MiB of output. */
export const LOG_LIMIT = 4 * 1024 * 1024;
const ENTRY_OVERHEAD = 120;

/** Roughly the memory that an entry takes. */
export function weigh(entry: Entry): number {
  return ENTRY_OVERHEAD + ("base64" in entry ? entry.base64.length : "text" in entry ? entry.text.length : 0);
}

/** All that a new page needs to rebuild the screen: the latest snapshot, and a bounded tail of what came after it. */
export class OutputLog {
  lastId = 0;
  private snapshot: Entry | null = null;
  private readonly tail = new Map<number, { entry: Entry; modesAfter?: string }>();
  private weight = 0;
  /** The modes after the last dropped entry for which they are known. */
  private dropped = { id: 0, modes: "" };

  append(content: Content, size: TerminalSize): void {
    const entry = { ...content, id: ++this.lastId, size, at: Date.now() };
    this.tail.set(entry.id, { entry });
    this.weight += weigh(entry);
    this.dropWhile(() => this.weight > LOG_LIMIT);
  }

  /** Records the modes that were on after entry `id`, so that dropping the output that set them does not lose them. */
  noteModes(id: number, modes: string): void {
    const kept = this.tail.get(id);
    if (kept) kept.modesAfter = modes;
  }

  /** Replaces every entry up to `through` with a picture of what they drew. */
  compact(through: number, text: string, size: TerminalSize): void {
    this.snapshot = { kind: "snapshot", text, id: through, size, at: 0 };
    this.dropWhile((entry) => entry.id <= through);
  }

  /** What a page that has drawn up to `id` should draw next. */
  after(id: number): Entry | undefined {
    if (this.snapshot && id < this.snapshot.id) return this.snapshot;
    const oldest = this.oldest()?.entry;
    if (!oldest || oldest.id <= id + 1) return this.tail.get(id + 1)?.entry;
    const modes = this.dropped.id > id ? this.dropped.modes : null;
    return { kind: "gap", modes, id: oldest.id - 1, size: oldest.size, at: 0 };
  }

  private oldest() {
    return this.tail.get(this.lastId - this.tail.size + 1);
  }

  private dropWhile(unwanted: (entry: Entry) => boolean): void {
    for (let kept = this.oldest(); kept && unwanted(kept.entry); kept = this.oldest()) {
      const { entry, modesAfter } = kept;
      this.tail.delete(entry.id);
      this.weight -= weigh(entry);
      if (modesAfter !== undefined) this.dropped = { id: entry.id, modes: modesAfter };
    }
  }
}
