import { z } from "zod";
import { hostField, idField, portField, timeField } from "./fields";

/** A route lists its jump hosts from first to last, each as `host:port` in lower case. The direct route is empty. */
const routeSchema = z.array(z.string());

export const knownHostSchema = z.object({
  id: idField,
  host: hostField,
  port: portField,
  algo: z.string(),
  fingerprintSha256: z.string(),
  /** The key is trusted on these routes. Without the field it is trusted on every route. */
  routes: z.array(routeSchema).optional(),
  addedAt: timeField,
});

export type TrustedRoute = z.infer<typeof routeSchema>;
export type KnownHost = z.infer<typeof knownHostSchema>;
