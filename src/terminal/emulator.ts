import "./navigator-polyfill";
import { Terminal } from "@xterm/headless";
import type { TerminalSize } from "~/ssh/transport";
import { applyWidths } from "./widths";

/** Gives an xterm.js with no page and no scrollback, in which characters are as wide as they are on a page. */
export function createEmulator({ joinsEmoji, size }: { joinsEmoji: boolean; size?: TerminalSize }): Terminal {
  const emulator = new Terminal({ ...size, allowProposedApi: true, scrollback: 0, logLevel: "off" });
  applyWidths(emulator.unicode, () => joinsEmoji);
  return emulator;
}
