import type { ConnectionStatus, PendingOrEnded } from "~/connections/status";
import type { ShellExit } from "~/ssh/transport";

/** A tab is open while it has a shell, or knows that the account has none. Otherwise it shows its connection's state. */
export type SessionStatus =
  | PendingOrEnded
  | { state: "open"; hasShell: boolean; stalled: boolean }
  | { state: "closed"; exit: ShellExit; failure?: undefined };

export type SessionState = SessionStatus["state"];

/** On screen, a connection that is open but does not answer has a state of its own. */
export type ShownState = SessionState | "stalled";

export function shownState(status: SessionStatus | ConnectionStatus): ShownState {
  return status.state === "open" && status.stalled ? "stalled" : status.state;
}
