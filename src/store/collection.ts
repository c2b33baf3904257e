import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "~/services/storage";
import { type Envelope, openEnvelope } from "./envelope";

export interface Identified {
  id: string;
}

interface Contents<Item> {
  items: readonly Item[];
  byId: ReadonlyMap<string, Item>;
  /** Stored records that do not parse. They are written back as they were. */
  unreadable: readonly unknown[];
  envelope: Omit<Envelope<unknown[]>, "data">;
}

/** Records of one kind, kept as one stored key. A write is validated and stored before anyone is told of it. */
export class Collection<Item extends Identified> {
  readonly state;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Item>,
  ) {
    this.state = createStore<Contents<Item>>(() => this.read());
  }

  all(): readonly Item[] {
    return this.state.getState().items;
  }

  get(id: string | undefined): Item | undefined {
    return id === undefined ? undefined : this.state.getState().byId.get(id);
  }

  get unreadableCount(): number {
    const { unreadable, envelope } = this.state.getState();
    return unreadable.length + envelope.damagedCount;
  }

  /** Adds the record, or replaces the one with its id. */
  put(item: Item): void {
    this.putAll([item]);
  }

  putAll(items: readonly Item[]): void {
    const byId = new Map(this.state.getState().byId);
    for (const item of items) byId.set(item.id, this.schema.parse(item));
    if (items.length > 0) this.write(byId);
  }

  /** Leaves alone each record that already has one of these ids. */
  addMissing(items: readonly Item[]): void {
    this.putAll(items.filter(({ id }) => !this.get(id)));
  }

  /** Does nothing when the record is gone. */
  update(id: string, changes: Partial<Item>): void {
    const item = this.get(id);
    if (item) this.put({ ...item, ...changes });
  }

  remove(id: string): void {
    this.removeWhere((item) => item.id === id);
  }

  removeWhere(matches: (item: Item) => boolean): void {
    const kept = this.all().filter((item) => !matches(item));
    if (kept.length < this.all().length) this.write(new Map(kept.map((item) => [item.id, item])));
  }

  reload(): void {
    this.state.setState(this.read());
  }

  private read(): Contents<Item> {
    const { data = [], ...envelope } = openEnvelope(this.storage, this.key, z.array(z.unknown()));
    const byId = new Map<string, Item>();
    const unreadable: unknown[] = [];
    for (const record of data) {
      const item = this.schema.safeParse(record).data;
      if (item && !byId.has(item.id)) byId.set(item.id, item);
      else unreadable.push(record);
    }
    return { items: [...byId.values()], byId, unreadable, envelope };
  }

  private write(byId: ReadonlyMap<string, Item>): void {
    const { envelope, unreadable } = this.state.getState();
    const items = [...byId.values()];
    envelope.save([...items, ...unreadable]);
    this.state.setState({ items, byId });
  }
}
