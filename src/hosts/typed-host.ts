import { formatAddress, parseAddress } from "~/addresses/address";
import { typedNumber } from "~/store/fields";
import { DEFAULT_PORT, type Host, hostSchema } from "~/store/hosts";
import { pastedRouteValues, UNKNOWN_ROUTE } from "./host-form";

export type TypedHost = Pick<Host, "host" | "port" | "username" | "jumpHostId">;

const typedHostSchema = hostSchema
  .pick({ host: true, username: true, jumpHostId: true })
  .extend({ port: typedNumber(hostSchema.shape.port).default(DEFAULT_PORT) });

/**
 * Reads a search as `user@host`, or as a whole `ssh` command. It gives undefined for other text, for an address that is
 * already saved, and for a route through anything but saved hosts.
 */
export function parseTypedHost(text: string, saved: readonly Host[]): TypedHost | undefined {
  const { jumps = [], ...address } = parseAddress(text);
  const jumpHostId = pastedRouteValues(jumps, saved, () => UNKNOWN_ROUTE).jumpHostId || undefined;
  const typed = typedHostSchema.safeParse({ ...address, jumpHostId }).data;
  if (!typed || /\s/.test(typed.username)) return undefined;
  const isSame = (host: Host): boolean =>
    formatAddress(host) === formatAddress(typed) && (!jumpHostId || host.jumpHostId === jumpHostId);
  return saved.some(isSame) ? undefined : typed;
}
