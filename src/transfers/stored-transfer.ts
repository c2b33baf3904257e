import { ifStorable, type Store } from "~/store";
import type { PlannedEntry, TransferRecord } from "~/store/transfers";

/** An app that is ended without warning repeats at most this much of a copy. */
const SAVE_EVERY_MS = 1000;

/**
 * This class holds a transfer's record, which is changed in place and then saved. On a device that is too full to store
 * it the transfer still runs, and only does not outlast the app.
 */
export class StoredTransfer {
  private isKept = true;
  private unsavedSince: number | undefined;
  private loadedPlan: PlannedEntry[] | undefined;

  constructor(
    private readonly store: Pick<Store, "transfers" | "transferPlans">,
    readonly record: TransferRecord,
  ) {}

  /** A folder's plan lists what is to be copied. */
  get plan(): PlannedEntry[] | undefined {
    if (this.record.isFolder) this.loadedPlan ??= this.store.transferPlans.of(this.record.id).get();
    return this.loadedPlan;
  }

  setPlan(plan: PlannedEntry[]): void {
    this.loadedPlan = plan;
    const stored = this.store.transferPlans.of(this.record.id);
    // An earlier plan would give the record's indexes another meaning.
    if (this.isKept && !ifStorable(() => stored.set(plan))) stored.remove();
  }

  save(changes: Partial<TransferRecord> = {}): void {
    Object.assign(this.record, changes);
    this.unsavedSince = undefined;
    const { transfers } = this.store;
    // An outdated record could start a transfer that has ended, which is worse than having none.
    if (this.isKept && !ifStorable(() => transfers.put(this.record)))
      ifStorable(() => transfers.remove(this.record.id));
  }

  /** Saves only if changes have been waiting for a second. */
  saveNowAndThen(changes: Partial<TransferRecord>): void {
    Object.assign(this.record, changes);
    this.unsavedSince ??= Date.now();
    if (Math.abs(Date.now() - this.unsavedSince) >= SAVE_EVERY_MS) this.save();
  }

  /** Removes the transfer from the store. Nothing of it is saved again until `keep` is called. */
  forget(): void {
    const { id } = this.record;
    this.isKept = false;
    ifStorable(() => this.store.transfers.remove(id));
    if (this.plan) this.store.transferPlans.of(id).remove();
  }

  keep(changes: Partial<TransferRecord>): void {
    const wasForgotten = !this.isKept;
    this.isKept = true;
    if (wasForgotten && this.plan) this.setPlan(this.plan);
    this.save(changes);
  }
}
