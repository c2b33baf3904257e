import type { KeyName } from "./keys";
import type { Modifier } from "./latches";

export type ToolbarKey = KeyName | Modifier | "tmuxPrefix";

/** This gives what is printed on each key, in the order of the default toolbar. Six keys fit on the narrowest phone. */
export const KEY_CAPS: Record<ToolbarKey, string> = {
  esc: "Esc",
  ctrl: "Ctrl",
  tab: "Tab",
  ctrlC: "^C",
  dash: "-",
  pipe: "|",
  up: "↑",
  slash: "/",
  alt: "Alt",
  left: "←",
  down: "↓",
  right: "→",
  tilde: "~",
  tmuxPrefix: "tmux",
  home: "Home",
  end: "End",
  pageUp: "PgUp",
  pageDown: "PgDn",
  shiftEnter: "S-Enter",
  shiftTab: "S-Tab",
  ctrlD: "^D",
  ctrlR: "^R",
  ctrlZ: "^Z",
  insert: "Ins",
  delete: "Del",
  f1: "F1",
  f2: "F2",
  f3: "F3",
  f4: "F4",
  f5: "F5",
  f6: "F6",
  f7: "F7",
  f8: "F8",
  f9: "F9",
  f10: "F10",
  f11: "F11",
  f12: "F12",
};

export const TOOLBAR_KEYS = Object.keys(KEY_CAPS) as ToolbarKey[];
export const DEFAULT_TOOLBAR_KEYS = TOOLBAR_KEYS.slice(0, TOOLBAR_KEYS.indexOf("shiftTab"));

/** In tmux's own notation. */
export const TMUX_PREFIXES = ["C-b", "C-a", "C-s", "C-Space", "`"] as const;

export const TMUX_PREFIX_CODES: Record<(typeof TMUX_PREFIXES)[number], string> = {
  "C-b": "\x02",
  "C-a": "\x01",
  "C-s": "\x13",
  "C-Space": "\0",
  "`": "`",
};

export function isArrow(key: ToolbarKey): key is "left" | "down" | "up" | "right" {
  return key === "left" || key === "down" || key === "up" || key === "right";
}

export function repeatsWhenHeld(key: ToolbarKey): boolean {
  return isArrow(key) || key === "pageUp" || key === "pageDown" || key === "delete";
}
