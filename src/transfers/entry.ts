import type { LimitFunction } from "p-limit";
import type { Lease } from "~/connections/lease";
import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { Speedometer } from "./speedometer";
import type { Job, Transfer } from "./transfer";

/** One transfer's states: queued, running, then done, failed or cancelled. The last two can be queued again. */
export class Entry {
  private attempt = new AbortController();
  private speedometer = new Speedometer();
  private lease: Lease | undefined;
  /** This is the fingerprint of the server that the transfer was first queued for. */
  private hostKey: string | undefined;

  constructor(
    public transfer: Transfer,
    readonly job: Job,
    private readonly onChange: (now: Transfer, before: Transfer) => void,
  ) {}

  enqueue(access: FileAccess, lane: LimitFunction): void {
    this.attempt = new AbortController();
    this.speedometer = new Speedometer();
    this.hostKey ??= access.connection.hostKey;
    const { signal } = this.attempt;
    this.change({ access, state: "queued", bytesDone: 0, error: undefined });
    const lease = (this.lease = access.hold({ purpose: "transfer" }));
    void lane(() => this.run(access, lease, signal));
  }

  /** A running transfer that is past the point of no return still ends as done. */
  cancel(): void {
    this.attempt.abort();
    if (this.transfer.state === "queued") this.end({ state: "cancelled" });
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

  private async run(access: FileAccess, lease: Lease, signal: AbortSignal): Promise<void> {
    await lease.whenOpen(signal).catch((error: unknown) => signal.aborted || this.end({ state: "failed", error }));
    if (signal.aborted || this.lease !== lease) return;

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
    this.lease?.release();
    this.lease = undefined;
    this.change({ ...changes, cancelling: undefined, bytesPerSecond: undefined });
  }

  private change(changes: Partial<Transfer>): void {
    const before = this.transfer;
    this.transfer = { ...before, ...changes };
    this.onChange(this.transfer, before);
  }
}
