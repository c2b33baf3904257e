import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

/** The time to the minute, kept up only while the screen is in front. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow((before) => (Date.now() - before > 1000 ? Date.now() : before));
      const timer = setInterval(tick, 60_000);
      tick();
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
