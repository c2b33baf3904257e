import { z } from "zod";
import { AppError } from "~/errors/app-error";
import type { KeyValueStore } from "~/services/storage";
import type { Migration } from "./migrations";

const envelopeSchema = z.object({
  version: z.int().min(1),
  data: z.unknown(),
  /** `damaged` holds earlier contents of the key that could not be read at all. */
  damaged: z.array(z.string()).default([]),
});

/** A format says how the data of a key is checked, and how older versions of it are converted. */
export interface Format<Data> {
  schema: z.ZodType<Data>;
  migrations: readonly Omit<Migration, "name">[];
}

export interface Envelope<Data> {
  /** The data is undefined when nothing readable is stored. */
  data: Data | undefined;
  /** This is `data` as it was before the schema removed the fields that it does not know. */
  raw: unknown;
  damagedCount: number;
  save(data: unknown): void;
  /** Removes the key, unless that would lose text that cannot be read. Then it saves `empty`. */
  discard(empty: Data): void;
}

/**
 * Reads one stored key and migrates its data in memory. The next save writes the current version, and carries along any
 * text that could not be read. What a newer Whelk wrote is never written over.
 */
export function openEnvelope<Data>(storage: KeyValueStore, key: string, format: Format<Data>): Envelope<Data> {
  const version = format.migrations.at(-1)?.toVersion ?? 1;
  const text = storage.get(key);
  let isNewer = false;
  let damaged: string[] = [];
  let raw: unknown;
  let data: Data | undefined;

  if (text !== undefined) {
    try {
      const stored = envelopeSchema.parse(JSON.parse(text));
      isNewer = stored.version > version;
      const steps = format.migrations.filter(({ toVersion }) => toVersion > stored.version);
      raw = steps.reduce((old, step) => step.upgrade(old), stored.data);
      data = format.schema.parse(raw);
      damaged = stored.damaged;
    } catch {
      damaged = [text];
    }
  }

  function write(change: () => void): void {
    if (isNewer) throw new AppError("newerFormat");
    try {
      change();
    } catch (cause) {
      // MMKV does not say why a write failed. It fails when its file cannot grow.
      throw new AppError("localDiskFull", { cause });
    }
  }

  function save(next: unknown): void {
    const json = JSON.stringify({ version, data: next, ...(damaged.length > 0 && { damaged }) });
    write(() => storage.set(key, json));
  }

  return {
    data,
    raw,
    damagedCount: damaged.length,
    save,
    discard: (empty) => (damaged.length > 0 ? save(empty) : write(() => storage.remove(key))),
  };
}

/**
 * Adds to `next` the fields of `raw` that its schema left out of `parsed`, so that a write keeps what this version does
 * not know. The items of a list have no identity, so a list keeps such fields only while it is unchanged.
 */
export function withUnknownFields(next: unknown, raw: unknown, parsed: unknown): unknown {
  if (Array.isArray(next)) return JSON.stringify(next) === JSON.stringify(parsed) ? (raw ?? next) : next;
  if (!isObject(next) || !isObject(raw) || !isObject(parsed)) return next;
  return Object.fromEntries([
    ...Object.entries(raw).filter(([name]) => !Object.hasOwn(parsed, name)),
    ...Object.entries(next).map(([name, value]) => [name, withUnknownFields(value, raw[name], parsed[name])]),
  ]);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}
