import type { Session } from "~/session/session";
import { hasEnded } from "~/session/status";
import { SshError } from "~/ssh/errors";

/** Waits out a connect or reconnect, or until `signal` aborts. Resolves with an error if the session ends instead. */
export function untilOpen({ status }: Session, signal: AbortSignal): Promise<SshError | undefined> {
  return new Promise((resolve) => {
    const check = () => {
      const { state } = status.getState();
      if (state !== "open" && !hasEnded(state) && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener("abort", check);
      resolve(hasEnded(state) ? new SshError(state === "closed" ? "closed" : "connectionLost") : undefined);
    };
    const unsubscribe = status.subscribe(check);
    signal.addEventListener("abort", check);
    check();
  });
}
