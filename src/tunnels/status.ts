import type { HostConnection } from "~/connections/host-connection";
import type { ErrorCode } from "~/errors/codes";

export type TunnelState = "stopped" | "starting" | "active" | "failed";

export interface TunnelStatus {
  state: TunnelState;
  /** This says why the tunnel failed or, while it is active, why its latest client did. */
  lastError?: ErrorCode;
  /**
   * The tunnel listens unasked once this has happened: its host's `connection` opens, its `port` comes free, the server
   * lets go of the port of a `deadLink`, a failed connection makes its own `restart`, or the user asks for a `reconnect`.
   */
  awaits?: "connection" | "port" | "deadLink" | "restart" | "reconnect";
  /** The tunnel runs over this connection. */
  via?: HostConnection;
  connections: number;
  /** This counts the bytes from the device to the server since the tunnel was switched on. */
  bytesSent: number;
  bytesReceived: number;
}

export const STOPPED: TunnelStatus = { state: "stopped", connections: 0, bytesSent: 0, bytesReceived: 0 };

/** The tunnel's switch is on while it listens, or is going to. */
export function isOn({ state, awaits }: TunnelStatus): boolean {
  return state === "active" || awaits !== undefined;
}
