import { createStore } from "zustand/vanilla";
import type { Lease, LeaseOptions } from "~/connections/lease";
import { AppError } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { sudoMayHelp } from "~/files/sudo";
import { Emitter } from "~/utils/emitter";
import { takingTurns } from "~/utils/taking-turns";
import { Entry } from "./entry";
import { type FailedEntry, failuresOf } from "./folder/plan";
import { Lanes } from "./lanes";
import { canRetry, hasFailures, isActive, type Job, type Transfer, type TransferState } from "./transfer";

/** A request of up to this many transfers is stored whole before anything else can happen. */
const QUEUED_AT_ONCE = 20;
const PUBLISH_EVERY_MS = 100;
/** With no news, running transfers are published this often, so that a stall shows in their speed. */
const REFRESH_EVERY_MS = 1000;

interface QueueState {
  /** The newest request comes first, with its files in the order given. */
  all: readonly Transfer[];
  counts: Record<TransferState, number>;
}

/** Runs jobs, and tells of them at most ten times a second however many there are. */
export class TransferQueue {
  readonly state = createStore<QueueState>(() => summarise([]));
  /** This fires when a transfer becomes done, failed or cancelled. */
  readonly ended = new Emitter<Transfer>();

  private readonly entries = new Map<string, Entry>();
  private readonly lanes = new Lanes();
  /** The user has given sudo for these requests, by number. It holds until none of their transfers goes on. */
  private readonly sudoByRequest = new Map<number, { root: FileAccess; lease: Lease; entries: Entry[] }>();
  private ordered: Entry[] | undefined;
  private publishing: ReturnType<typeof setTimeout> | undefined;
  private refreshing: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly accessForRetry: (access: FileAccess) => FileAccess) {}

  /** Lists the jobs that the user has just asked for. Storing and queuing very many takes several turns. */
  async add(access: FileAccess, jobs: readonly Job[]): Promise<void> {
    const entries = jobs.map((job) => this.list(access, job));
    // Only the request itself connects, so that a later turn cannot undo a disconnect or ask for a password again.
    const lease = access.hold({ purpose: "transfer", connect: entries.length > 0 ? "asking" : "never" });
    const giveWay = takingTurns();
    try {
      for (const [index, entry] of entries.entries()) {
        if (index >= QUEUED_AT_ONCE) await giveWay();
        if (!entry.isNew) continue;
        entry.job.stored.save();
        this.enqueue(entry, access, "never");
      }
    } finally {
      lease.release();
    }
  }

  /** Lists the job of an earlier launch, and queues it unless it has ended or needs sudo. */
  protected addRestored(access: FileAccess, job: Job): void {
    if (this.entries.has(job.stored.record.id)) return;
    const entry = this.list(access, job);
    if (isActive(entry.transfer) && !access.isRoot) this.enqueue(entry, access, "silently");
  }

  cancel(id: string): void {
    this.entries.get(id)?.cancel();
  }

  /**
   * Starts a failed or cancelled transfer from zero, as another account if `access` is given. Of a folder that is done,
   * it tries only the entries that failed.
   */
  retry(id: string, access?: FileAccess): void {
    const entry = this.entries.get(id);
    if (!entry || !canRetry(entry.transfer)) return;
    const current = this.accessForRetry(access ?? entry.transfer.access);
    entry.reset(current);
    this.enqueue(entry, current, "asking");
  }

  /** Retries a transfer as root, and so each other one of its request that has been refused or is yet to be. */
  retryAsRoot(id: string, root: FileAccess): void {
    const request = this.entries.get(id)?.job.stored.record.request;
    if (request === undefined) return;
    const entries = this.inOrder().filter(({ job }) => job.stored.record.request === request);
    const lease = this.sudoByRequest.get(request)?.lease ?? root.hold({ purpose: "transfer", connect: "never" });
    this.sudoByRequest.set(request, { root, lease, entries });
    this.carrySudo(request, entries);
  }

  /** Resolves when an active transfer becomes done, failed or cancelled. */
  whenEnded(id: string): Promise<Transfer> {
    return new Promise((resolve) => {
      const unsubscribe = this.ended.subscribe((transfer) => {
        if (transfer.id !== id) return;
        unsubscribe();
        resolve(transfer);
      });
    });
  }

  /** Goes on with every transfer that was waiting for the user to unlock `root`. */
  resumeAsRoot(root: FileAccess): void {
    for (const entry of this.entries.values()) {
      const { waitingFor, access } = entry.transfer;
      if (waitingFor === "sudo" && access === root) this.enqueue(entry, root, "silently");
    }
  }

  /** Takes a transfer that has ended off the list, with its file on the device. */
  remove(id: string): void {
    const entry = this.entries.get(id);
    if (!entry || isActive(entry.transfer)) return;
    this.entries.delete(id);
    this.ordered = undefined;
    entry.release();
    this.publishSoon();
  }

  /** Lists what could not be copied of a folder. */
  failuresOf(id: string): FailedEntry[] {
    const entry = this.entries.get(id);
    return entry ? failuresOf(entry.job.stored) : [];
  }

  /** Shares a finished download. A folder goes as one zip. */
  async share(id: string): Promise<void> {
    await this.entries.get(id)?.share();
  }

  async save(id: string): Promise<boolean> {
    return (await this.entries.get(id)?.job.save?.()) ?? false;
  }

  /** Gives the ids of the transfers that are in one of `states` at this moment. */
  idsIn(...states: TransferState[]): string[] {
    return this.inOrder().flatMap(({ transfer }) => (states.includes(transfer.state) ? transfer.id : []));
  }

  protected stateOf(id: string): TransferState | undefined {
    return this.entries.get(id)?.transfer.state;
  }

  private inOrder(): Entry[] {
    return (this.ordered ??= [...this.entries.values()].sort((first, second) => {
      const [a, b] = [first.job.stored.record, second.job.stored.record];
      return b.request - a.request || a.index - b.index;
    }));
  }

  private list(access: FileAccess, job: Job): Entry {
    const entry = new Entry(job, access, this.onChange);
    this.entries.set(entry.transfer.id, entry);
    this.ordered = undefined;
    this.publishSoon();
    return entry;
  }

  private enqueue(entry: Entry, access: FileAccess, connect: LeaseOptions["connect"]): void {
    entry.enqueue(access, this.lanes.for(access.connection, entry.job.stored.record), connect);
  }

  private readonly onChange = (now: Transfer, before: Transfer): void => {
    this.publishSoon();
    const entry = this.entries.get(now.id);
    if (!entry || !isActive(before) || goesOnByItself(now)) return;
    this.carrySudo(entry.job.stored.record.request, [entry]);
    if (!isActive(entry.transfer)) this.ended.emit(now);
  };

  /** Only what the user was refused runs as root, so that the other files keep the user as their owner. */
  private carrySudo(request: number, candidates: readonly Entry[]): void {
    const sudo = this.sudoByRequest.get(request);
    if (!sudo) return;
    for (const { transfer } of candidates) {
      const errors = [transfer.error, ...this.failuresOf(transfer.id).map(({ error }) => new AppError(error))];
      const wasRefused = hasFailures(transfer) && errors.some((error) => sudoMayHelp(transfer.access, error));
      if (wasRefused) this.retry(transfer.id, sudo.root);
    }
    if (sudo.entries.some(({ transfer }) => goesOnByItself(transfer))) return;
    this.sudoByRequest.delete(request);
    sudo.lease.release();
  }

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

function goesOnByItself(transfer: Transfer): boolean {
  return isActive(transfer) && transfer.waitingFor !== "sudo";
}

function summarise(all: readonly Transfer[]): QueueState {
  const counts = { queued: 0, running: 0, done: 0, failed: 0, cancelled: 0 };
  for (const { state } of all) counts[state]++;
  return { all, counts };
}
