import { z } from "zod";
import { hostField, idField, nameField, portField } from "./fields";

const common = z.object({
  id: idField,
  hostId: idField,
  name: nameField.optional(),
  bindPort: z.int("bindPort").min(1024, "bindPort").max(65535, "bindPort"),
  autoStart: z.boolean(),
});

export const tunnelSchema = z.discriminatedUnion("type", [
  common.extend({ type: z.enum(["local", "remote"]), destHost: hostField, destPort: portField }),
  common.extend({ type: z.literal("dynamic") }),
]);

export type Tunnel = z.infer<typeof tunnelSchema>;
