import type { LimitFunction } from "p-limit";
import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { Speedometer } from "./speedometer";
import type { Job, Transfer } from "./transfer";
import { untilOpen } from "./until-open";

/** One transfer's states: queued, running, then done, failed or cancelled. The last two can be queued again. */
export class Entry {
  private attempt = new AbortController();
  private speedometer = new Speedometer();
  /** Of the server that it was first queued for. */
  private hostKey: string | undefined;

  constructor(
    public transfer: Transfer,
    readonly job: Job,
    private readonly onChange: (now: Transfer, before: Transfer) => void,
  ) {}

  enqueue(access: FileAccess, lane: LimitFunction): void {
    this.attempt = new AbortController();
    this.speedometer = new Speedometer();
    this.hostKey ??= access.session.hostKey;
    const { signal } = this.attempt;
    this.change({ access, state: "queued", bytesDone: 0, error: undefined });
    void lane(() => this.run(access, signal));
  }

  /** A running transfer that is past the point of no return still ends as done. */
  cancel(): void {
    this.attempt.abort();
    if (this.transfer.state === "queued") this.change({ state: "cancelled" });
    else if (this.transfer.state === "running") this.change({ cancelling: true });
  }

  /** The transfer, with its speed brought up to date. */
  snapshot(now: number): Transfer {
    if (this.transfer.state === "running") {
      const bytesPerSecond = this.speedometer.read(this.transfer.bytesDone, now);
      if (bytesPerSecond !== this.transfer.bytesPerSecond) this.transfer = { ...this.transfer, bytesPerSecond };
    }
    return this.transfer;
  }

  private async run(access: FileAccess, signal: AbortSignal): Promise<void> {
    const unreachable = await untilOpen(access.session, signal);
    if (signal.aborted) return;
    if (unreachable) return this.end({ state: "failed", error: unreachable });

    this.change({ state: "running" });
    await this.copy(access, signal).then(
      () => this.end({ state: "done", bytesDone: this.transfer.bytesTotal }),
      (error: unknown) =>
        this.end(signal.aborted || hasCode(error, "cancelled") ? { state: "cancelled" } : { state: "failed", error }),
    );
  }

  private async copy(access: FileAccess, signal: AbortSignal): Promise<void> {
    access.requireServer(this.hostKey);
    await this.job.run(access, ({ bytesDone, bytesTotal }) => this.change({ bytesDone, bytesTotal }), signal);
  }

  private end(changes: Partial<Transfer>): void {
    this.change({ ...changes, cancelling: undefined, bytesPerSecond: undefined });
  }

  private change(changes: Partial<Transfer>): void {
    const before = this.transfer;
    this.transfer = { ...before, ...changes };
    this.onChange(this.transfer, before);
  }
}
