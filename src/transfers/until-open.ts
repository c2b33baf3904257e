import { AppError } from "~/errors/app-error";
import type { Session } from "~/session/session";
import { hasEnded } from "~/session/status";
import type { SshConnection } from "~/ssh/transport";

/** Waits out a connect or reconnect, or until `signal` aborts. Resolves with an error if the session ends instead. */
export async function untilOpen(session: Session, signal: AbortSignal): Promise<AppError | undefined> {
  while (!signal.aborted) {
    const status = session.status.getState();
    if (hasEnded(status.state)) return new AppError(status.state === "closed" ? "closed" : "connectionLost");
    const works = status.state === "open" && (await isAlive(status.connection));
    if (signal.aborted || session.status.getState() !== status) continue;
    if (works) break;
    await nextChange(session, signal);
  }
  return undefined;
}

/** A session stays open until it has read its shell's last output, so the engine is asked. Nothing goes to the server. */
function isAlive(connection: SshConnection): Promise<boolean> {
  return connection.details().then(
    () => true,
    () => false,
  );
}

function nextChange({ status }: Session, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = () => {
      unsubscribe();
      signal.removeEventListener("abort", end);
      resolve();
    };
    const unsubscribe = status.subscribe(end);
    signal.addEventListener("abort", end);
  });
}
