import { useCallback, useSyncExternalStore } from "react";
import { isProduction } from "~/hosts/groups";
import { useCore } from "./use-core";

/** Counts how many of these hosts are production, by their own mark or their group's. */
export function useProductionCount(hostIds: readonly string[]): number {
  const { store } = useCore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [store.hosts, store.groups].map(({ state }) => state.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => hostIds.filter((id) => isProduction(store, store.hosts.get(id))).length);
}

export function useIsProduction(hostId: string): boolean {
  return useProductionCount([hostId]) > 0;
}
