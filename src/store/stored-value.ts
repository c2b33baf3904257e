import type { KeyValueStore } from "~/services/storage";
import { type Format, openEnvelope, withUnknownFields } from "./envelope";

/** A stored value is the whole data of one key. It keeps no copy, so it always says what is stored. */
export class StoredValue<Data> {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly key: string,
    private readonly format: Format<Data>,
  ) {}

  /** Returns undefined when nothing readable is stored. */
  get(): Data | undefined {
    return openEnvelope(this.storage, this.key, this.format).data;
  }

  set(value: Data): void {
    const envelope = openEnvelope(this.storage, this.key, this.format);
    envelope.save(withUnknownFields(this.format.schema.parse(value), envelope.raw, envelope.data));
  }

  remove(): void {
    this.storage.remove(this.key);
  }
}

/** These values share a format, and each has a key of its own. None is read until it is asked for. */
export class StoredValues<Data> {
  private readonly prefix: string;
  private readonly suffix: string;

  /** `pattern` is the key with `<id>` in place of the id. */
  constructor(
    private readonly storage: KeyValueStore,
    pattern: string,
    private readonly format: Format<Data>,
  ) {
    [this.prefix = "", this.suffix = ""] = pattern.split("<id>");
  }

  of(id: string): StoredValue<Data> {
    return new StoredValue(this.storage, this.prefix + id + this.suffix, this.format);
  }

  ids(): string[] {
    return this.storage
      .keys()
      .filter((key) => key.startsWith(this.prefix) && key.endsWith(this.suffix))
      .map((key) => key.slice(this.prefix.length, key.length - this.suffix.length));
  }
}
