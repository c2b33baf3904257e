import type { LimitFunction } from "p-limit";
import { formatAddress } from "~/addresses/address";
import type { Lease, LeaseOptions } from "~/connections/lease";
import type { ConnectionStatus } from "~/connections/status";
import { AppError, codeOf, hasCode, throwIfAborted } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import type { TransferRecord } from "~/store/transfers";
import { Speedometer } from "./speedometer";
import { hasFailures, isActive, type Job, type Transfer, type TransferProgress } from "./transfer";

/** A transfer that is cut this often without getting further may itself be what ends the connection. */
const MOST_FRUITLESS_ATTEMPTS = 10;

/** A run lasts from the moment that a transfer is queued until it ends or has to wait for sudo. */
interface Run {
  access: FileAccess;
  lease: Lease;
  stop: AbortController;
  /** This says why `stop` was aborted. */
  cause?: AppError;
}

/**
 * An entry takes one transfer through its states: queued, running, then done, failed or cancelled. One that is cut goes
 * back to queued, and on from where it was.
 */
export class Entry {
  transfer: Transfer;
  /** A new entry has been listed, and since then neither enqueued nor cancelled. */
  isNew = true;
  private run: Run | undefined;
  private zipping: AbortController | undefined;
  private speedometer = new Speedometer();

  constructor(
    readonly job: Job,
    access: FileAccess,
    private readonly onChange: (now: Transfer, before: Transfer) => void,
  ) {
    const { id, direction, remotePath, isFolder, alone, shown, ended, asRoot } = job.stored.record;
    const row = { id, direction, remotePath, isFolder, alone, access, ...shown };
    if (ended?.error) this.transfer = { ...row, state: "failed", error: new AppError(ended.error) };
    else if (ended) this.transfer = { ...row, state: "done" };
    else this.transfer = { ...row, state: "queued", waitingFor: asRoot ? "sudo" : undefined };
  }

  /** A transfer that connects `silently` is not one that the user has just asked for, and goes on from its record. */
  enqueue(access: FileAccess, lane: LimitFunction, connect: LeaseOptions["connect"]): void {
    this.isNew = false;
    this.change({ access, state: "queued", waitingFor: undefined, error: undefined });
    const run = (this.run = startRun(access, connect));
    void lane(() =>
      this.copyThroughCuts(run, connect === "silently").then(
        () => this.succeed(),
        (error: unknown) => (this.run === run ? this.fail(run, error) : undefined),
      ),
    );
  }

  /** Prepares a retry that `access` carries out. A folder that is done keeps what is whole, and any other starts from zero. */
  reset(access: FileAccess): void {
    const { stored } = this.job;
    const { folder, size } = stored.record;
    const shown = { bytesDone: 0, bytesTotal: size ?? 0, files: undefined };
    this.zipping?.abort();
    if (folder && this.transfer.state === "done") folder.retriesFailed = true;
    else void this.job.discard(this.transfer.access);
    stored.keep({ ...accountOf(access), shown, ended: undefined });
    this.change(shown);
  }

  /** Stops the transfer, or the making of its zip. One that is past the point of no return still ends as done. */
  cancel(): void {
    this.isNew = false;
    this.zipping?.abort();
    if (!isActive(this.transfer)) return;
    // The app may be ended during the clean-up, and the next launch must not take the transfer up again.
    this.job.stored.forget();
    if (this.run) stopRun(this.run, new AppError("cancelled"));
    if (this.transfer.state === "running") return this.change({ cancelling: true });
    void this.job.discard(this.transfer.access);
    this.endRun({ state: "cancelled" });
  }

  async share(): Promise<void> {
    const { signal } = (this.zipping = new AbortController());
    try {
      await this.job.share?.((bytesZipped) => this.change({ bytesZipped }), signal);
    } catch (error) {
      if (!hasCode(error, "cancelled")) throw error;
    }
  }

  /** Gives the transfer, with its speed brought up to date. */
  snapshot(now: number): Transfer {
    if (this.transfer.state === "running") {
      const bytesPerSecond = this.speedometer.read(this.transfer.bytesDone, now);
      if (bytesPerSecond !== this.transfer.bytesPerSecond) this.transfer = { ...this.transfer, bytesPerSecond };
    }
    return this.transfer;
  }

  private async copyThroughCuts({ access, lease, stop: { signal } }: Run, isResumed: boolean): Promise<void> {
    const { stored } = this.job;
    const report = (shown: TransferProgress): void => {
      // A copy whose source has changed starts again.
      if (shown.bytesDone < this.transfer.bytesDone) this.speedometer = new Speedometer();
      stored.saveNowAndThen({ shown });
      this.change(shown);
    };

    throwIfAborted(signal);
    if (!access.connection.ssh) this.change({ waitingFor: "connection" });
    for (let fruitless = 0; ; isResumed = true) {
      // Waiting costs a call of the engine, which each file of a large request would pay.
      const isOpen = !isResumed && access.connection.ssh?.stalled === false;
      if (!isOpen) await lease.whenOpen(signal, { throughFailure: true });
      throwIfAborted(signal);
      access.requireServer((stored.record.hostKey ??= access.connection.hostKey));
      this.speedometer = new Speedometer();
      this.change({ state: "running", waitingFor: undefined, isChecking: false });
      const bytesBefore = this.transfer.bytesDone;
      try {
        return await this.job.run({ access, signal, isResumed, report });
      } catch (error) {
        fruitless = this.transfer.bytesDone > bytesBefore ? 0 : fruitless + 1;
        const wasCut = hasCode(error, "connectionLost", "closed") && !signal.aborted;
        if (!wasCut || fruitless === MOST_FRUITLESS_ATTEMPTS) throw error;
        stored.save();
        this.change({ state: "queued", waitingFor: "connection", bytesPerSecond: undefined });
      }
    }
  }

  private succeed(): void {
    const { stored } = this.job;
    const done = { state: "done", bytesDone: this.transfer.bytesTotal } as const;
    if (this.transfer.direction === "down" || hasFailures({ ...this.transfer, ...done })) {
      stored.keep({ ended: { at: Date.now() } });
    } else {
      this.release();
    }
    this.endRun(done);
  }

  /** Deletes the record, and whatever the transfer keeps on the device. */
  release(): void {
    this.job.stored.forget();
    // A later launch sweeps away what cannot be deleted now.
    this.job.release().catch(() => {});
  }

  private async fail(run: Run, thrown: unknown): Promise<void> {
    const error = run.cause ?? thrown;
    if (run.access.isRoot && hasCode(error, "secretNeeded"))
      return this.endRun({ state: "queued", waitingFor: "sudo" });
    // The engine can go a moment before the rest of the app does. The record then stays as it is, for the next launch.
    if (hasCode(error, "internal")) return this.endRun({ state: "failed", error });

    if (hasCode(error, "cancelled")) this.job.stored.forget();
    else this.job.stored.save({ ended: { at: Date.now(), error: codeOf(error) } });
    await this.job.discard(run.access);
    if (this.run !== run) return;
    this.endRun(hasCode(run.cause ?? error, "cancelled") ? { state: "cancelled" } : { state: "failed", error });
  }

  private endRun(changes: Partial<Transfer>): void {
    this.run?.lease.release();
    this.run = undefined;
    this.change({ waitingFor: undefined, cancelling: undefined, bytesPerSecond: undefined, ...changes });
  }

  private change(changes: Partial<Transfer>): void {
    const before = this.transfer;
    this.transfer = { ...before, ...changes };
    this.onChange(this.transfer, before);
  }
}

export function accountOf({ connection, isRoot }: FileAccess): Pick<TransferRecord, "hostId" | "address" | "asRoot"> {
  return { hostId: connection.host.id, address: formatAddress(connection.host), asRoot: isRoot };
}

/** Leases the connection. The run is stopped when the user disconnects, or on a failure that waiting will not mend. */
function startRun(access: FileAccess, connect: LeaseOptions["connect"]): Run {
  const { status } = access.connection;
  const lease = access.hold({ purpose: "transfer", connect });
  const run = { access, lease, stop: new AbortController() };

  function follow(now: ConnectionStatus): void {
    if (now.state !== "failed") return;
    if (!now.restarts && !hasCode(now.failure, "needsAnswer")) stopRun(run, now.failure);
    // Root lasts through a reconnect, but not through a failure.
    else if (access.isRoot) stopRun(run, new AppError("secretNeeded"));
  }

  follow(status.getState());
  const unsubscribe = status.subscribe(follow);
  lease.signal.addEventListener("abort", () => {
    unsubscribe();
    const now = status.getState();
    stopRun(run, (now.state === "closed" && now.failure) || new AppError("closed"));
  });
  return run;
}

function stopRun(run: Run, cause: AppError): void {
  if (!run.cause || cause.code === "cancelled") run.cause = cause;
  run.stop.abort();
}
