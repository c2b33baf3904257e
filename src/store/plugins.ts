import { z } from "zod";
import { nameField, timeField } from "./fields";

export const pluginSchema = z.object({
  id: z.string().min(1),
  name: nameField,
  version: z.string().min(1),
  permissions: z.array(z.enum(["readActiveSession", "insertText", "storage"])),
  enabled: z.boolean(),
  sourceHash: z.string(),
  installedAt: timeField,
});

export type Plugin = z.infer<typeof pluginSchema>;
