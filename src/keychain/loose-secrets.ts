import { z } from "zod";
import type { KeyValueStore } from "~/services/storage";
import { type Envelope, openEnvelope } from "~/store/envelope";

/**
 * The refs of secrets that belong to no record: not yet, or no longer. The secure store cannot be listed, so
 * without this note a secret that an interrupted change left there could never be deleted.
 */
export class LooseSecrets {
  constructor(private readonly storage: KeyValueStore) {}

  all(): string[] {
    return this.open().data ?? [];
  }

  add(ref: string): void {
    this.open().save([...this.all(), ref]);
  }

  delete(ref: string): void {
    this.open().save(this.all().filter((other) => other !== ref));
  }

  private open(): Envelope<string[]> {
    return openEnvelope(this.storage, "looseSecrets", z.array(z.string()));
  }
}
