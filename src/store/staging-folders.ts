import { z } from "zod";
import { idField } from "./fields";

/** The device remembers a staging folder from before it is made until it is gone. */
export const stagingRecordSchema = z.object({
  id: idField,
  hostId: idField,
  /** The origin is the account, address and host key that it was made under. The host may have been edited since. */
  origin: z.string(),
  asRoot: z.boolean(),
  folder: z.string(),
  /** This is present while the folder may hold the only whole copy of `target`. */
  atRisk: z
    .object({
      target: z.string(),
      /** `superseded`: somebody else has written the file since, so the backup is left for the user. */
      how: z.enum(["movedAside", "overwritten", "superseded"]),
    })
    .optional(),
});

export type StagingRecord = z.infer<typeof stagingRecordSchema>;
