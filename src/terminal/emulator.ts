import "./navigator-polyfill";
import { Terminal } from "@xterm/headless";
import { applyWidths } from "./widths";

/** Gives an xterm.js with no page and no scrollback, in which characters are as wide as they are on a page. */
export function createEmulator({ joinsEmoji }: { joinsEmoji: boolean }): Terminal {
  const emulator = new Terminal({ allowProposedApi: true, scrollback: 0, logLevel: "off" });
  applyWidths(emulator.unicode, () => joinsEmoji);
  return emulator;
}
