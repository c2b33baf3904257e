import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import { useSetting } from "~/hooks/use-stored";

const WAKE_TAG = "sessions";

/** Keeps the screen on while any session is live, if the user wants that. */
export function useKeepScreenOn(): void {
  const anyLive = useStore(useCore().sessions.state, ({ live }) => live.length > 0);
  const [keepAwake] = useSetting("keepAwake");
  const awake = keepAwake && anyLive;

  useEffect(() => {
    if (!awake) return;
    // A system in power-saving mode may refuse, and the screen then dims as usual.
    const held = activateKeepAwakeAsync(WAKE_TAG).catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(WAKE_TAG)).catch(() => {});
  }, [awake]);
}
