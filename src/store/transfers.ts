import { z } from "zod";
import type { ErrorCode } from "~/errors/codes";
import { idField } from "./fields";

const errorCodeSchema = z.custom<ErrorCode>((code) => typeof code === "string");

const fileProgressSchema = z.object({
  /** This is the last `CopyCheckpoint` that the engine reported. */
  checkpoint: z
    .object({
      bytesDone: z.number(),
      bytesTotal: z.number(),
      sourceModifiedAt: z.number(),
      mayBeMixed: z.boolean().optional(),
    })
    .optional(),
  /** The user has said yes to these questions about this version of the file that an upload replaces. */
  agreed: z.object({ version: z.string(), questions: z.array(z.string()) }).optional(),
  /** This says why a file of a folder was given up. */
  error: errorCodeSchema.optional(),
});

/** A transfer's record holds all that a later launch needs to show it and to go on with it. */
export const transferRecordSchema = z.object({
  id: idField,
  /** Requests are numbered in the order in which they were made, and `index` is the place within one. */
  request: z.int(),
  index: z.int(),
  /** This is true when the request holds no other transfer. */
  alone: z.boolean(),
  hostId: idField,
  /** The host had this account and address. It may have been edited since. */
  address: z.string(),
  /** This is the fingerprint of the server that the transfer was first queued for. */
  hostKey: z.string().optional(),
  asRoot: z.boolean(),
  direction: z.enum(["up", "down"]),
  remotePath: z.string(),
  isFolder: z.boolean(),
  /** The size is null when it is not known beforehand. */
  size: z.number().nullable(),
  /** A downloaded folder has this mode on the server. */
  mode: z.number().optional(),
  /** This is the id of the `CachedFile` at the device's end. */
  cachedId: z.string().optional(),
  /** The row shows these figures. */
  shown: z.object({
    bytesDone: z.number(),
    bytesTotal: z.number(),
    files: z.object({ done: z.int(), failed: z.int(), skipped: z.int(), total: z.int() }).optional(),
  }),
  file: fileProgressSchema.optional(),
  /** The first `begun` entries of a folder's plan are whole, except for those whose indexes are in `unfinished`. */
  folder: z
    .object({
      begun: z.int(),
      unfinished: z.record(z.string(), fileProgressSchema),
      /** The next attempt plans the entries that failed afresh. */
      retriesFailed: z.boolean().optional(),
    })
    .optional(),
  /** A transfer that has ended without an error is done. `at` is in milliseconds since the epoch. */
  ended: z.object({ at: z.number(), error: errorCodeSchema.optional() }).optional(),
});

const plannedEntrySchema = z.object({
  /** Both paths are relative to the transferred folder: `from` at the source, and `to` at the destination. */
  from: z.string(),
  to: z.string(),
  isFolder: z.boolean(),
  size: z.number(),
  /** A download's entry has this mode and time on the server. */
  mode: z.number().optional(),
  modifiedAt: z.number().optional(),
  /** The user chose to replace this version of the file at the destination. */
  replaces: z.string().optional(),
  /** The user chose to leave the file at the destination alone. */
  skipped: z.boolean().optional(),
  /** This says why the entry is not even tried. */
  error: errorCodeSchema.optional(),
});

/** A folder's plan is large, so it is stored once and apart from the record, which changes every second. */
export const transferPlanSchema = z.array(plannedEntrySchema);

export type FileProgress = z.infer<typeof fileProgressSchema>;
export type TransferRecord = z.infer<typeof transferRecordSchema>;
export type PlannedEntry = z.infer<typeof plannedEntrySchema>;
