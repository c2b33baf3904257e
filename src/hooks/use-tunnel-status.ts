import { useStore } from "zustand";
import type { TunnelStatus } from "~/tunnels/status";
import { useCore } from "./use-core";

export function useTunnelStatus(id: string): TunnelStatus {
  const { tunnels } = useCore();
  return useStore(tunnels.state, () => tunnels.statusOf(id));
}
