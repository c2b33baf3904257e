import { useStore } from "zustand";
import { useCore } from "./use-core";

export function useOnline(): boolean {
  return useStore(useCore().network, (network) => network.online);
}
