import type { IconName } from "~/components/icon";
import type { Tone } from "~/constants/theme";
import type { Tunnel } from "~/store/tunnels";
import type { TunnelState } from "~/tunnels/status";

export const typeIcons: Record<Tunnel["type"], IconName> = {
  local: "arrow-up-right",
  remote: "arrow-down-left",
  dynamic: "globe",
};

export const stateTones: Record<TunnelState, Tone> = {
  stopped: "muted",
  starting: "waiting",
  active: "ok",
  failed: "danger",
};
