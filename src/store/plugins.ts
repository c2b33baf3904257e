import { z } from "zod";
import { nameField, timeField } from "./fields";

export const PERMISSIONS = ["readActiveSession", "insertText", "storage"] as const;

/** What is listed of a plugin. Its source, storage and log have keys of their own. */
export const pluginSchema = z.object({
  id: z
    .string()
    .max(64)
    .regex(/^[a-z\d][a-z\d-]*(?:\.[a-z\d][a-z\d-]*)+$/),
  name: nameField,
  version: z.string().regex(/^\w[\w.+-]{0,31}$/),
  description: z.string().max(200).optional(),
  permissions: z.array(z.enum(PERMISSIONS)),
  enabled: z.boolean(),
  /** Since it was last installed or turned on. */
  errorCount: z.int().min(0).default(0),
  sourceHash: z.string(),
  installedAt: timeField,
});

export type Plugin = z.infer<typeof pluginSchema>;
export type Permission = (typeof PERMISSIONS)[number];
