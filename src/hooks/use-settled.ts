import { useEffect, useState } from "react";

const SETTLE_MS = 60;

/**
 * A search query that trails the field, so that a key is drawn before the list is. React's own deferral cannot
 * serve: FlashList changes its layout while rendering, and throws when such a render is interrupted.
 */
export function useSettled(query: string): string {
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return settled;
}
