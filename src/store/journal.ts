import { z } from "zod";
import type { DeviceStorage, KeyValueStore } from "~/services/storage";
import { openEnvelope } from "./envelope";

/** An entry of the journal maps a changed key to the text that it held before, or to null. */
const entryFormat = { schema: z.record(z.string(), z.string().nullable()), migrations: [] };

/** Each entry has a key of its own, so that a transaction writes no more than it changes. */
function entryKey(index: number): string {
  return index === 0 ? "journal" : `journal/${index}`;
}

/**
 * This storage can make writes to several keys all or nothing, even if the app is killed between them. A transaction
 * is committed at the moment when the journal's first entry is removed.
 */
export class JournaledStorage implements KeyValueStore {
  /** This holds the keys that the running transaction has changed. */
  private changedKeys: Set<string> | undefined;
  private isErased = false;

  constructor(private readonly storage: DeviceStorage) {
    this.rollBack();
  }

  keys(): string[] {
    return this.storage.keys();
  }

  get(key: string): string | undefined {
    return this.storage.get(key);
  }

  set(key: string, value: string): void {
    if (this.isErased) throw new Error("The store has been erased");
    this.addEntry(key);
    this.storage.set(key, value);
  }

  remove(key: string): void {
    this.addEntry(key);
    this.storage.remove(key);
  }

  erase(): void {
    this.storage.clear();
    this.isErased = true;
  }

  transaction(change: () => void): void {
    if (this.changedKeys) return change();
    // A transaction whose storage failed may have left entries behind.
    this.rollBack();
    this.changedKeys = new Set();
    try {
      change();
      this.clearJournal();
    } catch (error) {
      this.rollBack();
      throw error;
    } finally {
      this.changedKeys = undefined;
    }
  }

  private addEntry(key: string): void {
    if (!this.changedKeys || this.changedKeys.has(key)) return;
    const entry = openEnvelope(this.storage, entryKey(this.changedKeys.size), entryFormat);
    entry.save({ [key]: this.storage.get(key) ?? null });
    this.changedKeys.add(key);
  }

  private rollBack(): void {
    const isCommitted = this.storage.get(entryKey(0)) === undefined;
    const later = this.laterEntryKeys();
    if (isCommitted && later.length === 0) return;
    for (const entry of isCommitted ? [] : [entryKey(0), ...later]) {
      for (const [key, text] of Object.entries(openEnvelope(this.storage, entry, entryFormat).data ?? {})) {
        if (text === null) this.storage.remove(key);
        else if (this.storage.get(key) !== text) this.storage.set(key, text);
      }
    }
    this.clearJournal();
  }

  /** The later entries go from last to first, so that a launch after an interruption finds all that remain. */
  private clearJournal(): void {
    for (const entry of [entryKey(0), ...this.laterEntryKeys().reverse()]) this.storage.remove(entry);
  }

  private laterEntryKeys(): string[] {
    const keys: string[] = [];
    while (this.storage.get(entryKey(keys.length + 1)) !== undefined) keys.push(entryKey(keys.length + 1));
    return keys;
  }
}
