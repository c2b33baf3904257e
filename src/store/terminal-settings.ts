import { z } from "zod";
import { COLOR_SCHEMES } from "~/terminal/color-schemes";
import { CURSORS, FONT_SIZE, SCROLLBACK_LINES, TERMINAL_FONTS } from "~/terminal/look";
import { DEFAULT_TOOLBAR_KEYS, TMUX_PREFIXES, TOOLBAR_KEYS } from "~/terminal/toolbar-keys";

function within({ min, max, initial }: typeof FONT_SIZE) {
  return z.int().min(min).max(max).default(initial);
}

/** The terminal's share of the settings. Every field has a default. */
export const terminalSettings = {
  fontSize: within(FONT_SIZE),
  terminalFont: z.enum(TERMINAL_FONTS).default("JetBrains Mono"),
  colorScheme: z.enum(COLOR_SCHEMES).default("whelk"),
  cursor: z.enum(CURSORS).default("block"),
  scrollbackLines: within(SCROLLBACK_LINES),
  predictEcho: z.boolean().default(true),
  announceOutput: z.boolean().default(false),
  toolbarKeys: z.array(z.enum(TOOLBAR_KEYS)).default(DEFAULT_TOOLBAR_KEYS),
  tmuxPrefix: z.enum(TMUX_PREFIXES).default("C-b"),
};
