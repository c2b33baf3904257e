import type { Palette } from "./color-schemes";

/** The families that the terminal page's stylesheet declares. */
export const TERMINAL_FONTS = ["JetBrains Mono", "Hack"] as const;
export const CURSORS = ["block", "bar", "underline"] as const;
export const FONT_SIZE = { min: 6, max: 32, initial: 13 };
export const SCROLLBACK_LINES = { min: 1_000, max: 50_000, initial: 5_000 };
export const SCROLLBACK_CHOICES = [1_000, 2_000, 5_000, 10_000, 20_000, 50_000];

/** How a page should draw. It comes from the settings and the theme. */
export interface Look {
  font: (typeof TERMINAL_FONTS)[number];
  fontSize: number;
  cursor: (typeof CURSORS)[number];
  scrollbackLines: number;
  palette: Palette;
  /** The accessible name of the field that takes the keyboard. */
  inputLabel: string;
  announceOutput: boolean;
  /** Whether keys show ahead of their echo on a slow link. */
  predictEcho: boolean;
}

export function clampFontSize(size: number): number {
  return Math.min(FONT_SIZE.max, Math.max(FONT_SIZE.min, size));
}
