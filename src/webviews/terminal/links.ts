import { WebLinksAddon } from "@xterm/addon-web-links";
import type { Terminal } from "@xterm/xterm";
import type { Grid, Point } from "./grid";
import { post } from "./post";

/** Hands clicked links to the app, which asks before opening one. Returns a way to find the address under a finger. */
export function attachLinks(term: Terminal, grid: Grid): (point: Point) => string | null {
  let hovered: string | null = null;
  const activate = (_: MouseEvent, url: string) => post({ type: "link", url });
  const hover = (_: MouseEvent, url: string) => (hovered = url);

  term.loadAddon(new WebLinksAddon(activate, { hover }));
  // For OSC 8 links, whose text can say anything. xterm.js passes on only http and https.
  term.options.linkHandler = { activate, hover };

  // These do not bubble, so the link finder hears them and the mouse reporter does not.
  const pointAt = (clientX: number, clientY: number) =>
    grid.screen.dispatchEvent(new MouseEvent("mousemove", { clientX, clientY }));

  return ({ clientX, clientY }) => {
    // xterm.js looks for links only when the pointer comes from another row.
    pointAt(clientX, clientY > innerHeight / 2 ? 0 : innerHeight);
    hovered = null;
    pointAt(clientX, clientY);
    grid.screen.dispatchEvent(new MouseEvent("mouseleave"));
    return hovered;
  };
}
