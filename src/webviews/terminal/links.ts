import { WebLinksAddon } from "@xterm/addon-web-links";
import type { Terminal } from "@xterm/xterm";
import type { Grid, Point } from "./grid";
import { post } from "./post";

/** Parsing turns look-alike letters into Punycode, and tells the host from a user name dressed up as one. */
function offer(address: string): boolean {
  try {
    const { href, host } = new URL(address);
    post({ type: "link", url: href, host });
    return true;
  } catch {
    return false;
  }
}

/** Hands clicked links to the app, which asks before opening one. The result does so for a tap, if it hit a link. */
export function attachLinks(term: Terminal, grid: Grid): (point: Point) => boolean {
  let hovered = "";
  const activate = (_: MouseEvent, url: string) => offer(url);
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
    hovered = "";
    pointAt(clientX, clientY);
    grid.screen.dispatchEvent(new MouseEvent("mouseleave"));
    return offer(hovered);
  };
}
