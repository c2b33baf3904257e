import { z } from "zod";
import { idField } from "./fields";

/** This record holds the folders that Files remembers for one host, whose id it has. */
export const hostFoldersSchema = z.object({
  id: idField,
  /** A new tab's Files opens here, in place of the home folder. */
  start: z.string().optional(),
  bookmarks: z.array(z.string()),
  /** The latest comes first. */
  recent: z.array(z.string()),
});

export type HostFolders = z.infer<typeof hostFoldersSchema>;
