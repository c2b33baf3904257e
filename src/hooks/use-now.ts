import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

/** Gives the time in steps of `everyMs`. It advances only while the screen is in front. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow((before) => (Date.now() - before > 1000 ? Date.now() : before));
      const timer = setInterval(tick, everyMs);
      tick();
      return () => clearInterval(timer);
    }, [everyMs]),
  );
  return now;
}
