import type { SshConnection } from "~/ssh/transport";

const PROBE_TIMEOUT_MS = 5000;
const EXPECT_ANSWER_MS = 5000;

/** A prober finds out that a connection has stalled sooner than keep-alives would, and also where they are off. */
export class Prober {
  private callsUnderWay = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly connections: () => SshConnection[]) {}

  /** The outcome arrives as each connection's stall or end. */
  probeNow(): void {
    for (const ssh of this.connections()) if (!ssh.stalled) ssh.probe(PROBE_TIMEOUT_MS).catch(() => {});
  }

  /** Probes in a few seconds, and from then on for as long as a watched call is under way. */
  probeSoon(): void {
    if (this.connections().length === 0) return;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.probeNow();
      if (this.callsUnderWay > 0) this.probeSoon();
    }, EXPECT_ANSWER_MS);
  }

  async watch<Result>(call: Promise<Result>): Promise<Result> {
    this.callsUnderWay++;
    this.probeSoon();
    try {
      return await call;
    } finally {
      if (--this.callsUnderWay === 0) this.cancel();
    }
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
