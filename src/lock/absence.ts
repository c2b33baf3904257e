import type { Services } from "~/services";

const LOCK_AFTER_MS = 5 * 60_000;

interface Presence {
  inFront: boolean;
  /** The app has just come back from five minutes or more in the background. */
  overdue: boolean;
}

/** Timers stop in the background, so the time away is read from two clocks on return, and the longer reading counts. */
export function watchAbsence({ activity, uptime }: Services, listener: (presence: Presence) => void): void {
  let left: { date: number; uptime: number } | undefined;

  activity.subscribe((state) => {
    if (state === "background") left ??= { date: Date.now(), uptime: uptime() };
    if (state !== "active") return listener({ inFront: false, overdue: false });

    const away = left ? Math.max(Date.now() - left.date, uptime() - left.uptime) : 0;
    left = undefined;
    listener({ inFront: true, overdue: away >= LOCK_AFTER_MS });
  });
}
