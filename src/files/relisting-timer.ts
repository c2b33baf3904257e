const LEAST_GAP_MS = 1000;
/** While changes keep coming, a listing may cost this many entries for each change that it shows. */
const ENTRIES_PER_CHANGE = 4;

/** This class says when to list a folder again. A batch of uploads changes its folder with every file. */
export class RelistingTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private listedAt = -Infinity;
  private changes = 0;

  constructor(private readonly listAgain: () => void) {}

  /** A single change shows at once. A run of them shows when it pauses, or has grown large beside the folder. */
  noteChange(entryCount: number): void {
    const isWorthListing = ++this.changes === 1 || this.changes * ENTRIES_PER_CHANGE >= entryCount;
    const wait = isWorthListing ? this.listedAt + LEAST_GAP_MS - performance.now() : LEAST_GAP_MS;
    this.stop();
    if (wait > 0) this.timer = setTimeout(() => this.listNow(), wait);
    else this.listNow();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private listNow(): void {
    this.listedAt = performance.now();
    this.changes = 0;
    this.listAgain();
  }
}
