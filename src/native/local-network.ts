import { createStore } from "zustand/vanilla";
import { hasCode, throwIfAborted } from "~/errors/app-error";
import type { ActivityState, AppActivity } from "~/services/device";
import type { SshTransport } from "~/ssh/transport";

/** An alert that a dial has caused appears within this time of the dial's start. */
const ALERT_APPEARS_MS = 1000;

/**
 * iOS asks for the Local Network permission at the first dial to a local address, and may fail that dial before the user
 * has answered. No API tells of the alert, but it makes the app inactive. The transport that this returns therefore
 * repeats a dial that failed under an alert once the alert has gone, and its caller sees only the second outcome.
 */
export function withLocalNetworkRedial(transport: SshTransport, activity: AppActivity): SshTransport {
  const app = createStore<ActivityState>(() => "active");
  let alertsAnswered = 0;
  activity.subscribe((state) => {
    if (app.getState() === "inactive" && state === "active") alertsAnswered++;
    app.setState(state, true);
  });

  /** Resolves when the app's state changes, when `signal` aborts, or after `ms` if that is given. */
  function nextChange(signal: AbortSignal | undefined, ms?: number): Promise<void> {
    throwIfAborted(signal);
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        unsubscribe();
        signal?.removeEventListener("abort", finish);
        resolve();
      };
      const timer = ms === undefined ? undefined : setTimeout(finish, ms);
      const unsubscribe = app.subscribe(finish);
      signal?.addEventListener("abort", finish);
    });
  }

  return {
    ...transport,
    async connect(options, signal) {
      const alertDueAt = Date.now() + ALERT_APPEARS_MS;
      const answeredBefore = alertsAnswered;
      try {
        return await transport.connect(options, signal);
      } catch (error) {
        // Looking up a name that ends in .local needs the permission too.
        if (options.via || !hasCode(error, "unreachable", "hostNotFound")) throw error;
        if (app.getState() === "active" && Date.now() < alertDueAt) await nextChange(signal, alertDueAt - Date.now());
        if (app.getState() === "inactive") await nextChange(signal);
        throwIfAborted(signal);
        if (alertsAnswered === answeredBefore) throw error;
        return transport.connect(options, signal);
      }
    },
  };
}
