import type { ErrorCode } from "~/errors/codes";
import type { TunnelStatus } from "./status";

/** Linux gives up on an unanswered write after about 15 minutes. A port that is held for longer is someone else's. */
const DEAD_LINK_MS = 20 * 60_000;
const SHORTEST_WAIT_MS = 1000;
/** A server logs each refusal, so it is asked less often than the device. */
const LONGEST_WAIT_MS = { portInUse: 4000, remoteBindRefused: 30_000 };

export interface Refusal {
  code: ErrorCode;
  /** Since the first refusal in a row. */
  waitedMs: number;
}

/** How long to wait before asking for the port again, or undefined to give up. */
export function rebindDelay({ code, waitedMs }: Refusal): number | undefined {
  if (code !== "portInUse" && code !== "remoteBindRefused") return undefined;
  return Math.min(Math.max(waitedMs, SHORTEST_WAIT_MS), LONGEST_WAIT_MS[code]);
}

/** @param orphaned Whether the port's last listener went down with its link. */
export function statusAfterRefusal(
  refusal: Refusal,
  orphaned: boolean,
): Pick<TunnelStatus, "state" | "lastError" | "awaits"> {
  const { code, waitedMs } = refusal;
  if (code === "remoteBindRefused" && orphaned && waitedMs < DEAD_LINK_MS) {
    return { state: "starting", awaits: "deadLink" };
  }
  return { state: "failed", lastError: code, awaits: rebindDelay(refusal) ? "port" : undefined };
}
