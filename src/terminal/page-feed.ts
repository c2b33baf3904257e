import { weigh, type OutputLog } from "./output-log";
import type { Entry } from "./protocol";

/** Three full reads. With fewer the page runs dry between messages, and more would only delay Ctrl-C. */
const WINDOW = 1024 * 1024;

/** Hands one page the log from its start, no faster than the page draws it. */
export class PageFeed {
  private sent = 0;
  private inFlight: { through: number; weight: number }[] = [];
  private weightInFlight = 0;
  private missedOutput = false;

  /** `onGap` fires when the page has caught up after missing output that the log had dropped. */
  constructor(
    private readonly log: OutputLog,
    private readonly draw: (entries: Entry[]) => void,
    private readonly onGap: () => void,
  ) {}

  /** True while the log holds entries that the page has no room for. */
  get behind(): boolean {
    return this.log.after(this.sent) !== undefined;
  }

  flush(): void {
    const entries: Entry[] = [];
    let weight = 0;
    for (let entry; this.weightInFlight + weight < WINDOW && (entry = this.log.after(this.sent));) {
      this.missedOutput ||= entry.kind === "gap";
      entries.push({ ...entry });
      entry.at = 0;
      weight += weigh(entry);
      this.sent = entry.id;
    }
    if (entries.length === 0) return;
    this.inFlight.push({ through: this.sent, weight });
    this.weightInFlight += weight;
    this.draw(entries);
  }

  acknowledge(through: number): void {
    for (let batch; (batch = this.inFlight[0]) && batch.through <= through; this.inFlight.shift()) {
      this.weightInFlight -= batch.weight;
    }
    this.flush();
    if (this.missedOutput && !this.behind) {
      this.missedOutput = false;
      this.onGap();
    }
  }
}
