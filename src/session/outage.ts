import type { HostConnection } from "~/connections/host-connection";
import type { Session } from "./session";

/** The kinds are in the order of how much they need the user. */
const KINDS = ["needsAnswer", "lost", "reconnecting", "stalled"] as const;

/** An outage sums up what the network has done to all the connections, for the one banner that tells of it. */
export interface Outage {
  kind: (typeof KINDS)[number];
  /** This leaves out a jump host that is connected only for the hosts behind it. */
  connections: HostConnection[];
  /**
   * This is the worst that has happened to the work in any shell: it has `ended`, it is `waiting` on a stalled
   * connection, or it is `inTmux` and safe. It is undefined if no shell is affected.
   */
  work: "ended" | "waiting" | "inTmux" | undefined;
}

/** Gives undefined for a connection that works, is not needed, is being made for the first time, or has its own fault. */
export function outageKind({ status, wasOpen, isNeeded }: HostConnection): Outage["kind"] | undefined {
  const current = status.getState();
  if (current.state === "closed" || !isNeeded) return undefined;
  if (current.state === "open") return current.stalled ? "stalled" : undefined;
  if (current.state === "failed" && current.failure.code === "needsAnswer") return "needsAnswer";
  if (!wasOpen) return undefined;
  if (current.state === "failed") return current.restarts ? "lost" : undefined;
  return "reconnecting";
}

export function findOutage(active: readonly HostConnection[], sessions: readonly Session[]): Outage | undefined {
  const connections = active.filter((each) => outageKind(each) && each.purposes.some((purpose) => purpose !== "jump"));
  const kind = KINDS.find((worst) => connections.some((each) => outageKind(each) === worst));
  if (!kind) return undefined;

  const fates = sessions
    .filter(({ connection, status, hasOpened, shell }) => {
      const hadShell = hasOpened && connection.allowsShell && status.getState().state !== "closed";
      return hadShell && !shell?.mosh && connections.includes(connection);
    })
    .map(({ isInTmux, shell }) => (isInTmux ? "inTmux" : shell ? "waiting" : "ended"));
  return { kind, connections, work: (["ended", "waiting", "inTmux"] as const).find((fate) => fates.includes(fate)) };
}
