import pLimit, { type LimitFunction } from "p-limit";
import type { HostConnection } from "~/connections/host-connection";

const MIB = 1024 * 1024;

/**
 * Small files cost round trips and large ones cost bandwidth, so many of the first run at once and few of the second.
 * Each size has its own lane, and each connection its own lanes: neither a huge file nor a dead link holds up the rest.
 */
export class Lanes {
  private readonly byConnection = new WeakMap<HostConnection, Record<"small" | "medium" | "large", LimitFunction>>();

  for(connection: HostConnection, size: number | null): LimitFunction {
    const lanes = this.byConnection.get(connection) ?? { small: pLimit(64), medium: pLimit(4), large: pLimit(2) };
    this.byConnection.set(connection, lanes);
    if (size === null) return lanes.medium;
    return size <= MIB / 4 ? lanes.small : size <= 32 * MIB ? lanes.medium : lanes.large;
  }
}
