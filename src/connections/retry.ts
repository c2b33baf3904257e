import { throwIfAborted } from "~/errors/app-error";

/** A dropped connection is retried after each of these waits, and has then failed. */
export const RETRY_DELAYS_MS = [2000, 4000, 8000] as const;

const LONGEST_DELAY_MS = 60_000;

/** Gives the wait before the next try. It begins with `RETRY_DELAYS_MS`, and goes on doubling up to a minute. */
export function retryDelay(triesMade: number): number {
  return Math.min(RETRY_DELAYS_MS[0] * 2 ** triesMade, LONGEST_DELAY_MS);
}

/** A pause is a wait that news can cut short, such as the network's return or a tap on Reconnect. */
export class Pause {
  private wake: (() => void) | undefined;

  /** With no `ms`, only `end` ends the wait. It rejects with `cancelled` once `signal` aborts. */
  async wait(signal: AbortSignal, ms?: number): Promise<void> {
    throwIfAborted(signal);
    await new Promise<void>((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        signal.removeEventListener("abort", wake);
        resolve();
      };
      const timer = ms === undefined ? undefined : setTimeout(wake, ms);
      signal.addEventListener("abort", wake);
      this.wake = wake;
    });
    throwIfAborted(signal);
  }

  end(): void {
    this.wake?.();
  }
}
