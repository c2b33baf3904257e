import { createStore } from "zustand/vanilla";
import type { FileAccess } from "~/files/file-access";
import { Emitter } from "~/utils/emitter";
import { Entry } from "./entry";
import { Lanes } from "./lanes";
import { isActive, type Job, type Transfer, type TransferState } from "./transfer";

const PUBLISH_EVERY_MS = 100;
/** With no news, running transfers are published this often, so that a stall shows in their speed. */
const REFRESH_EVERY_MS = 1000;

interface QueueState {
  /** The newest request first, with its files in the order given. */
  all: readonly Transfer[];
  counts: Record<TransferState, number>;
}

/** Runs jobs, and tells of them at most ten times a second however many there are. */
export class TransferQueue {
  readonly state = createStore<QueueState>(() => summarise([]));
  /** Fires when a transfer becomes done, failed or cancelled. */
  readonly ended = new Emitter<Transfer>();

  private readonly entries = new Map<string, Entry>();
  private readonly lanes = new Lanes();
  private publishing: ReturnType<typeof setTimeout> | undefined;
  private refreshing: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly newId: () => string,
    private readonly accessForRetry: (access: FileAccess) => FileAccess,
  ) {}

  add(access: FileAccess, jobs: readonly Job[]): void {
    const common = { access, alone: jobs.length === 1, state: "queued", bytesDone: 0 } as const;
    const added = jobs.map((job) => {
      const { direction, remotePath, size } = job;
      return new Entry(
        { ...common, id: this.newId(), direction, remotePath, bytesTotal: size ?? 0 },
        job,
        this.onChange,
      );
    });
    for (const entry of added) this.enqueue(entry, access);
    for (const entry of added.reverse()) this.entries.set(entry.transfer.id, entry);
  }

  cancel(id: string): void {
    this.entries.get(id)?.cancel();
  }

  /** Starts a failed or cancelled transfer from zero, as another account if `access` is given. */
  retry(id: string, access?: FileAccess): void {
    const entry = this.entries.get(id);
    if (entry?.transfer.state !== "failed" && entry?.transfer.state !== "cancelled") return;
    this.enqueue(entry, this.accessForRetry(access ?? entry.transfer.access));
  }

  /** Takes a transfer that has ended off the list, with its file on the device. */
  remove(id: string): void {
    const entry = this.entries.get(id);
    if (!entry || isActive(entry.transfer)) return;
    this.entries.delete(id);
    // A later launch sweeps away what cannot be deleted now.
    entry.job.release().catch(() => {});
    this.publishSoon();
  }

  async share(id: string): Promise<void> {
    await this.entries.get(id)?.job.share?.();
  }

  async save(id: string): Promise<boolean> {
    return (await this.entries.get(id)?.job.save?.()) ?? false;
  }

  /** The ids of the transfers that are in one of `states` at this moment. */
  idsIn(...states: TransferState[]): string[] {
    return this.inOrder().flatMap(({ transfer }) => (states.includes(transfer.state) ? transfer.id : []));
  }

  private inOrder(): Entry[] {
    return [...this.entries.values()].reverse();
  }

  private enqueue(entry: Entry, access: FileAccess): void {
    entry.enqueue(access, this.lanes.for(access.connection, entry.job.size));
  }

  private readonly onChange = (now: Transfer, before: Transfer): void => {
    this.publishSoon();
    if (isActive(before) && !isActive(now)) this.ended.emit(now);
  };

  private publishSoon(): void {
    this.publishing ??= setTimeout(() => {
      clearTimeout(this.refreshing);
      this.publishing = undefined;
      const now = Date.now();
      const next = summarise(this.inOrder().map((entry) => entry.snapshot(now)));
      if (next.counts.running > 0) this.refreshing = setTimeout(() => this.publishSoon(), REFRESH_EVERY_MS);
      this.state.setState(next);
    }, PUBLISH_EVERY_MS);
  }
}

function summarise(all: readonly Transfer[]): QueueState {
  const counts = { queued: 0, running: 0, done: 0, failed: 0, cancelled: 0 };
  for (const { state } of all) counts[state]++;
  return { all, counts };
}
