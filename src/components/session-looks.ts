import type { Tone } from "~/constants/theme";
import type { ShownState } from "~/session/status";
import type { PaneView } from "~/session/workspace";
import type { IconName } from "./icon";

const onItsWay = { icon: "loader", tone: "waiting" } as const;

/** Each state has a shape as well as a colour. */
export const stateLooks: Record<ShownState, { icon: IconName; tone: Tone }> = {
  connecting: onItsWay,
  verifying: onItsWay,
  authenticating: onItsWay,
  open: { icon: "terminal", tone: "ok" },
  stalled: { icon: "clock", tone: "waiting" },
  reconnecting: { icon: "refresh-cw", tone: "waiting" },
  closed: { icon: "minus-circle", tone: "muted" },
  failed: { icon: "alert-circle", tone: "danger" },
};

export const viewIcons: Record<PaneView, IconName> = {
  terminal: "terminal",
  files: "folder",
  tunnels: "shuffle",
  status: "activity",
};
