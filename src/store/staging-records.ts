import { z } from "zod";
import { idField } from "./fields";

const fileAtRiskSchema = z.object({
  target: z.string(),
  /**
   * An `incomplete` file is a new one that was being written under its own name, and has no backup. A `superseded` file
   * has been written by somebody else since, so its backup is left for the user.
   */
  how: z.enum(["movedAside", "overwritten", "incomplete", "superseded"]),
  /** An `overwritten` file had this mode before the save. */
  mode: z.number().optional(),
  /** This device was filling the `overwritten` file, so the writing stopped with the link. */
  throughDevice: z.boolean().optional(),
});

/** The device remembers a save's temporary file and backup from before they are made until they are gone. */
export const stagingRecordSchema = z.object({
  id: idField,
  hostId: idField,
  /** The origin is the account, address and host key that they were made under. The host may have been edited since. */
  origin: z.string(),
  asRoot: z.boolean(),
  temporary: z.string(),
  backup: z.string(),
  /** Version 1 kept both files in this folder, which is removed after them. */
  folder: z.string().optional(),
  /** While this is present, the temporary file is kept for a later save with the same key. */
  resumeKey: z.string().optional(),
  /** This is present while `target` may not be whole. */
  atRisk: fileAtRiskSchema.optional(),
});

export type FileAtRisk = z.infer<typeof fileAtRiskSchema>;
export type StagingRecord = z.infer<typeof stagingRecordSchema>;
