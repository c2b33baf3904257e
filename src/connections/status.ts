import type { SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import type { ConnectionFailure } from "./failure";

export type DialStep = "connecting" | "verifying" | "authenticating";

/** A connection and a tab share these states. */
export type PendingOrEnded =
  /** `hop` is the host being reached: a jump host, or the connection's own. */
  | { state: DialStep; hop: Host }
  /** `attempt` counts from 1. */
  | { state: "reconnecting"; attempt: number }
  | { state: "closed"; failure?: ConnectionFailure }
  /** With `restarts`, the network was to blame, and the connection goes on trying by itself. */
  | { state: "failed"; failure: ConnectionFailure; restarts: boolean };

/** Each reconnect brings a new `ssh`. A `stalled` one has stopped answering, and may yet recover. */
export type ConnectionStatus = PendingOrEnded | { state: "open"; ssh: SshConnection; stalled: boolean };

export type ConnectionState = ConnectionStatus["state"];

export function hasEnded(state: ConnectionState): boolean {
  return state === "closed" || state === "failed";
}
