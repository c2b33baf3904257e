import type { ITheme, Terminal } from "@xterm/xterm";
import type { Palette } from "~/terminal/color-schemes";
import type { Look } from "~/terminal/look";

export const SYMBOLS_FONT = "NerdFontSymbols";

const HUES = ["Black", "Red", "Green", "Yellow", "Blue", "Magenta", "Cyan", "White"];
const ANSI_NAMES = [...HUES.map((hue) => hue.toLowerCase()), ...HUES.map((hue) => `bright${hue}`)];

function themeOf({ background, foreground, accent, ansi }: Palette): ITheme {
  return {
    ...Object.fromEntries(ANSI_NAMES.map((name, index) => [name, ansi[index]])),
    background,
    foreground,
    cursor: accent,
    cursorAccent: background,
    selectionBackground: `${accent}55`,
  };
}

export function applyLook(term: Terminal, look: Look): void {
  term.options = {
    fontFamily: `"${look.font}", ${SYMBOLS_FONT}, monospace`,
    fontSize: look.fontSize,
    cursorStyle: look.cursor,
    cursorInactiveStyle: look.cursor === "block" ? "outline" : look.cursor,
    scrollback: look.scrollbackLines,
    screenReaderMode: look.announceOutput,
    theme: themeOf(look.palette),
  };
  term.textarea?.setAttribute("aria-label", look.inputLabel);
  // xterm.js hides its rows from screen readers even when it gives them no copy of its own.
  term.element?.querySelector(".xterm-rows")?.setAttribute("aria-hidden", String(look.announceOutput));
  document.documentElement.style.setProperty("--background", look.palette.background);
  document.documentElement.style.setProperty("--accent", look.palette.accent);
}
