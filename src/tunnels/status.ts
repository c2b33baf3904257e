import type { FailureCode } from "~/connections/failure";
import type { Session } from "~/session/session";

export type TunnelState = "stopped" | "starting" | "active" | "failed";

export interface TunnelStatus {
  state: TunnelState;
  /** Why it failed or, while it is active, why its latest connection did. */
  lastError?: FailureCode;
  /**
   * What must happen before it listens, which it then does unasked: its session's `connection` opens, its `port` comes
   * free, the server lets go of the port of a `deadLink`, or the user asks for a `reconnect`.
   */
  awaits?: "connection" | "port" | "deadLink" | "reconnect";
  /** The session that started it. */
  session?: Session;
  connections: number;
  /** From the device to the server, since it was switched on. */
  bytesSent: number;
  bytesReceived: number;
}

export const STOPPED: TunnelStatus = { state: "stopped", connections: 0, bytesSent: 0, bytesReceived: 0 };

/** Where the tunnel's switch stands: on while it listens, or is going to. */
export function isOn({ state, awaits }: TunnelStatus): boolean {
  return state === "active" || awaits !== undefined;
}
