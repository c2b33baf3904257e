import { z } from "zod";
import { AppError } from "~/errors/app-error";
import type { KeyValueStore } from "~/services/storage";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.int().min(1),
  data: z.unknown(),
  /** Earlier contents of the key that could not be read at all. */
  damaged: z.array(z.string()).default([]),
});

export interface Envelope<Data> {
  /** Undefined when nothing readable is stored. */
  data: Data | undefined;
  damagedCount: number;
  save(data: Data): void;
}

/**
 * Opens one stored key. Text that cannot be read is carried along by every later save, and what a newer
 * Whelk wrote is never written over.
 */
export function openEnvelope<Data>(storage: KeyValueStore, key: string, shape: z.ZodType<Data>): Envelope<Data> {
  const text = storage.get(key);
  let version = FORMAT_VERSION;
  let damaged: string[] = [];
  let data: Data | undefined;

  if (text !== undefined) {
    try {
      const envelope = envelopeSchema.parse(JSON.parse(text));
      ({ version, damaged } = envelope);
      data = shape.parse(envelope.data);
    } catch {
      damaged = [text];
    }
  }

  return {
    data,
    damagedCount: damaged.length,
    save(next) {
      if (version > FORMAT_VERSION) throw new AppError("newerFormat");
      const json = JSON.stringify({ version, data: next, ...(damaged.length > 0 && { damaged }) });
      try {
        storage.set(key, json);
      } catch {
        // MMKV gives no cause. It fails when its file cannot grow.
        throw new AppError("localDiskFull");
      }
    },
  };
}
