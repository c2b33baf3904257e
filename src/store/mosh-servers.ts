import { z } from "zod";
import { idField } from "./fields";

/** This names a mosh-server that Whelk started, so that it can be ended later. Its key is never stored. */
export const moshServerSchema = z.object({
  /** The id is also among the process's arguments. */
  id: idField,
  hostId: idField,
  pid: z.int().min(2),
});

export type MoshServerRecord = z.infer<typeof moshServerSchema>;
