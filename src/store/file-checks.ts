import { z } from "zod";
import { idField } from "./fields";

export const MOST_CHECK_CHARACTERS = 1000;

/** The editor runs this command after each save of one file. */
export const fileCheckSchema = z.object({
  id: idField,
  hostId: idField,
  path: z.string(),
  command: z.string().min(1).max(MOST_CHECK_CHARACTERS),
  asRoot: z.boolean(),
});

export type FileCheckRecord = z.infer<typeof fileCheckSchema>;
