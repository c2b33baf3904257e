import type { ShellExit, SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import type { SessionFailure } from "~/connections/failure";

/** Where a session stands. Only an open one has a connection, and each reconnect brings a new one. */
export type SessionStatus =
  /** `hop` is the host being reached: a jump host, or the session's own. */
  | { state: "connecting" | "verifying" | "authenticating"; hop: Host }
  | { state: "open"; connection: SshConnection; hasShell: boolean }
  /** `attempt` counts from 1. */
  | { state: "reconnecting"; attempt: number }
  | { state: "closed"; exit?: ShellExit; failure?: SessionFailure }
  | { state: "failed"; failure: SessionFailure };

export type SessionState = SessionStatus["state"];

/** True once nothing more will happen unless the user reconnects. */
export function hasEnded(state: SessionState): boolean {
  return state === "closed" || state === "failed";
}

export function statusAfter(failure: SessionFailure): SessionStatus {
  if (failure.code === "cancelled") return { state: "closed" };
  return failure.code === "tooManyFailures" ? { state: "closed", failure } : { state: "failed", failure };
}
