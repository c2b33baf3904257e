import pLimit, { type LimitFunction } from "p-limit";
import type { Session } from "~/session/session";

const MIB = 1024 * 1024;

/**
 * Small files cost round trips and large ones cost bandwidth, so many of the first run at once and few of the second.
 * Each size has its own lane, and each session its own lanes: neither a huge file nor a dead link holds up the rest.
 */
export class Lanes {
  private readonly bySession = new WeakMap<Session, Record<"small" | "medium" | "large", LimitFunction>>();

  for(session: Session, size: number | null): LimitFunction {
    const lanes = this.bySession.get(session) ?? { small: pLimit(64), medium: pLimit(4), large: pLimit(2) };
    this.bySession.set(session, lanes);
    if (size === null) return lanes.medium;
    return size <= MIB / 4 ? lanes.small : size <= 32 * MIB ? lanes.medium : lanes.large;
  }
}
