import { z } from "zod";
import type { KeyValueStore } from "~/services/storage";
import { openEnvelope } from "./envelope";

const JOURNAL_KEY = "journal";

/** Each changed key, with what it held before. */
const undoSchema = z.record(z.string(), z.string().nullable());
type Undo = z.infer<typeof undoSchema>;

/** Storage whose writes to several keys can be made all or nothing, even if the app is killed between them. */
export class JournaledStorage implements KeyValueStore {
  private undo: Undo | undefined;

  constructor(private readonly storage: KeyValueStore) {
    this.rollBack();
  }

  get(key: string): string | undefined {
    return this.storage.get(key);
  }

  set(key: string, value: string): void {
    this.remember(key);
    this.storage.set(key, value);
  }

  remove(key: string): void {
    this.remember(key);
    this.storage.remove(key);
  }

  transaction(change: () => void): void {
    if (this.undo) return change();
    this.undo = {};
    try {
      change();
      this.storage.remove(JOURNAL_KEY);
    } catch (error) {
      this.rollBack();
      throw error;
    } finally {
      this.undo = undefined;
    }
  }

  private remember(key: string): void {
    if (!this.undo || key in this.undo) return;
    this.undo[key] = this.storage.get(key) ?? null;
    openEnvelope(this.storage, JOURNAL_KEY, undoSchema).save(this.undo);
  }

  private rollBack(): void {
    const undo = openEnvelope(this.storage, JOURNAL_KEY, undoSchema).data;
    if (!undo) return;
    for (const [key, value] of Object.entries(undo)) {
      if (value === null) this.storage.remove(key);
      else if (this.storage.get(key) !== value) this.storage.set(key, value);
    }
    this.storage.remove(JOURNAL_KEY);
  }
}
