import { z } from "zod";
import { hostField, idField, portField, timeField } from "./fields";

export const knownHostSchema = z.object({
  id: idField,
  host: hostField,
  port: portField,
  algo: z.string(),
  fingerprintSha256: z.string(),
  addedAt: timeField,
});

export type KnownHost = z.infer<typeof knownHostSchema>;
