import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import type { TunnelStatus } from "~/tunnels/status";

export function useTunnelStatus(id: string): TunnelStatus {
  const { tunnels } = useCore();
  return useStore(tunnels.state, () => tunnels.statusOf(id));
}
