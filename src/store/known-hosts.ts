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
  /** The key is trusted for the hosts with this `hostKeyAlias`, whatever their address. */
  hostKeyAlias: z.string().optional(),
  /** The key is that of the authority which signs the host's certificates. */
  isAuthority: z.boolean().optional(),
  /** The key is trusted on these routes. Without the field it is trusted on every route. */
  routes: z.array(routeSchema).optional(),
  addedAt: timeField,
});

/** A rule says what one line of a `known_hosts` file says. It names no route, and overrides no known host's key. */
export const hostKeyRuleSchema = z.object({
  id: idField,
  /** An `authority` signs the certificates of the hosts. A `revoked` key is refused, as a host's or an authority's. */
  kind: z.enum(["key", "authority", "revoked"]),
  /** The hosts are one hashed name, or patterns with commas between them, such as `*.example.com,[db]:2222`. */
  hosts: z.string().min(1),
  algo: z.string(),
  fingerprintSha256: z.string(),
  addedAt: timeField,
});

export type HostKeyRule = z.infer<typeof hostKeyRuleSchema>;
export type TrustedRoute = z.infer<typeof routeSchema>;
export type KnownHost = z.infer<typeof knownHostSchema>;
