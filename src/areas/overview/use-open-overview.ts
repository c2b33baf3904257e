import { useRouter } from "expo-router";
import { createStore } from "zustand/vanilla";
import type { Host } from "~/store/hosts";

/** The hosts are not part of the route, so that a link cannot choose hosts for the app to connect to. */
export const overviewHostIds = createStore<readonly string[]>(() => []);

export function useOpenOverview(): (hosts: readonly Host[]) => void {
  const router = useRouter();
  return (hosts) => {
    const ids = hosts.map(({ id }) => id);
    overviewHostIds.setState(ids, true);
    router.push("/overview");
  };
}
