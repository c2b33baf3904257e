import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { type Envelope, type Format, openEnvelope, withUnknownFields } from "./envelope";
import type { JournaledStorage } from "./journal";

export interface Identified {
  id: string;
}

/**
 * `oneKey` stores all records as one list, in order. `keyPerRecord` stores each new record under `<name>/<id>`, so that
 * a write costs the same however many there are. Their order is then not kept from one launch to the next.
 */
export type Layout = "oneKey" | "keyPerRecord";

/** A page is one stored key of a collection. It holds a list of records. */
interface Page {
  key: string;
  envelope: Pick<Envelope<unknown[]>, "save" | "discard">;
  /** The records by id, as they are stored: with any fields that the schema does not know. */
  records: ReadonlyMap<string, unknown>;
  /** The stored records that do not parse. They are written back as they were. */
  unreadable: readonly unknown[];
}

/** A collection holds the records of one kind. A write is validated and stored before anyone is told of it. */
export class Collection<Item extends Identified> {
  /** The revision rises with each change. Subscribers read the records with `all` and `get`. */
  readonly state = createStore(() => ({ revision: 0 }));
  unreadableCount = 0;

  private readonly byId = new Map<string, { item: Item; page: Page }>();
  private items: readonly Item[] | undefined;
  private mainPage: Page;
  private readonly pageFormat: Format<unknown[]>;

  constructor(
    private readonly storage: JournaledStorage,
    private readonly name: string,
    private readonly format: Format<Item>,
    private readonly layout: Layout,
  ) {
    this.pageFormat = listFormat(format);
    this.mainPage = this.readPages();
  }

  /** Returns the same array until the collection changes. */
  all(): readonly Item[] {
    return (this.items ??= Array.from(this.byId.values(), ({ item }) => item));
  }

  get(id: string | undefined): Item | undefined {
    return id === undefined ? undefined : this.byId.get(id)?.item;
  }

  /** Adds the record, or replaces the one with its id. */
  put(item: Item): void {
    this.putAll([item]);
  }

  putAll(items: readonly Item[]): void {
    this.write(new Map(items.map((item) => [item.id, this.format.schema.parse(item)])));
  }

  /** Adds each record whose id is not stored yet. */
  addMissing(items: readonly Item[]): void {
    this.putAll(items.filter(({ id }) => !this.get(id)));
  }

  /** Changes some fields of a record. It does nothing when the record is gone. */
  update(id: string, changes: Partial<Item>): void {
    const item = this.get(id);
    if (item) this.put({ ...item, ...changes });
  }

  remove(id: string): void {
    if (this.byId.has(id)) this.write(new Map([[id, undefined]]));
  }

  removeWhere(matches: (item: Item) => boolean): void {
    const removed = this.all().filter(matches);
    this.write(new Map(removed.map(({ id }) => [id, undefined])));
  }

  reload(): void {
    this.byId.clear();
    this.unreadableCount = 0;
    this.mainPage = this.readPages();
    this.announceChange();
  }

  /** Reads every page, whatever the layout is now, and returns the one that is stored under the collection's name. */
  private readPages(): Page {
    const mainPage = this.readPage(this.name);
    for (const key of this.storage.keys()) if (key.startsWith(`${this.name}/`)) this.readPage(key);
    return mainPage;
  }

  private readPage(key: string): Page {
    const { data = [], damagedCount, save, discard } = openEnvelope(this.storage, key, this.pageFormat);
    const records = new Map<string, unknown>();
    const unreadable: unknown[] = [];
    const page = { key, envelope: { save, discard }, records, unreadable };
    for (const record of data) {
      const item = this.format.schema.safeParse(record).data;
      if (item && !this.byId.has(item.id)) {
        records.set(item.id, record);
        this.byId.set(item.id, { item, page });
      } else unreadable.push(record);
    }
    this.unreadableCount += unreadable.length + damagedCount;
    return page;
  }

  private pageFor(id: string): Page {
    const page = this.byId.get(id)?.page;
    return page ?? (this.layout === "oneKey" ? this.mainPage : this.readPage(`${this.name}/${id}`));
  }

  /** Stores all of the changes or none. An undefined item removes its record. */
  private write(items: ReadonlyMap<string, Item | undefined>): void {
    if (items.size === 0) return;
    const changes = Array.from(items, ([id, item]) => ({ id, item, page: this.pageFor(id) }));
    const pages = new Map<Page, Map<string, unknown>>();
    for (const { id, item, page } of changes) {
      const records = pages.get(page) ?? new Map(page.records);
      pages.set(page, records);
      if (item) records.set(id, withUnknownFields(item, records.get(id), this.get(id)));
      else records.delete(id);
    }

    const savePages = (): void => {
      for (const [{ key, envelope, unreadable }, records] of pages) {
        const list = [...records.values(), ...unreadable];
        if (list.length === 0 && key !== this.name) envelope.discard(list);
        else envelope.save(list);
      }
    };
    if (pages.size > 1) this.storage.transaction(savePages);
    else savePages();

    for (const [page, records] of pages) page.records = records;
    for (const { id, item, page } of changes) {
      if (item) this.byId.set(id, { item, page });
      else this.byId.delete(id);
    }
    this.announceChange();
  }

  private announceChange(): void {
    this.items = undefined;
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}

/** Applies a record's migrations to a list. A record that a step cannot convert stays as it is, and hides no other. */
function listFormat({ migrations }: Format<unknown>): Format<unknown[]> {
  const schema = z.array(z.unknown());
  return {
    schema,
    migrations: migrations.map((step) => ({
      toVersion: step.toVersion,
      upgrade: (list) =>
        schema.parse(list).map((record) => {
          try {
            return step.upgrade(record);
          } catch {
            return record;
          }
        }),
    })),
  };
}
