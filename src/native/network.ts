import { addEventListener, configure, NetInfoStateType } from "@react-native-community/netinfo";
import type { NetworkMonitor } from "~/services/device";

export function createNetworkMonitor(): NetworkMonitor {
  // Otherwise netinfo polls a Google address on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    // A network with no way to the internet can still reach servers, so only having none counts as offline.
    subscribe: (listener) => addEventListener(({ type }) => listener({ online: type !== NetInfoStateType.none })),
  };
}
