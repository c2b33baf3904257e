const WINDOW_MS = 3000;
const SHORTEST_MS = 250;

/** The speed over the last few seconds, so that it is steady and still falls to 0 on a stalled link. */
export class Speedometer {
  private samples: { at: number; bytes: number }[] = [];

  /** In bytes a second. Undefined until there is enough to go by. */
  read(bytes: number, at: number): number | undefined {
    while (this.samples[1] && at - this.samples[1].at >= WINDOW_MS) this.samples.shift();
    const [first] = this.samples;
    this.samples.push({ at, bytes });
    if (!first || at - first.at < SHORTEST_MS) return undefined;
    return Math.round(((bytes - first.bytes) * 1000) / (at - first.at));
  }
}
