import { useLockState } from "~/hooks/use-lock";
import { Mark } from "./mark";
import { Themed } from "./themed";

/**
 * With App lock on, hides its window from the moment that the app leaves the front. It is therefore already drawn
 * when the app comes back, before the time away is known. Each native window needs one.
 */
export function Cover() {
  const covered = useLockState(({ phase, inFront }) => phase === "locked" || (phase === "open" && !inFront));
  if (!covered) return null;

  return (
    <Themed testID="cover" className="absolute inset-0 z-[1000] items-center justify-center bg-ground">
      <Mark />
    </Themed>
  );
}
