import type { StoredValue } from "~/store/stored-value";

/** This list holds the refs of secrets that belong to no credential, until they are claimed or deleted. */
export class LooseSecrets {
  constructor(private readonly stored: StoredValue<string[]>) {}

  all(): string[] {
    return this.stored.get() ?? [];
  }

  add(ref: string): void {
    this.stored.set([...this.all(), ref]);
  }

  delete(ref: string): void {
    this.stored.set(this.all().filter((other) => other !== ref));
  }
}
