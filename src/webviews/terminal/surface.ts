import { Terminal } from "@xterm/xterm";
import { applyWidths } from "~/terminal/widths";
import { Grid, type Point } from "./grid";
import { attachLinks } from "./links";
import { ModeWatcher } from "./modes";
import { attachSearch } from "./search";
import { TouchSelection } from "./selection";

/** A surface is an xterm.js terminal that fills the page, with all that it takes to read one. */
export interface Surface {
  host: HTMLElement;
  term: Terminal;
  modes: ModeWatcher;
  grid: Grid;
  selection: TouchSelection;
  search: ReturnType<typeof attachSearch>;
  /** Offers the link at `point` to the user, and tells whether there was one. */
  tapLink: (point: Point) => boolean;
}

export function createSurface(id: "terminal" | "history"): Surface {
  const host = document.body.appendChild(Object.assign(document.createElement("div"), { id }));
  const term = new Terminal({
    allowProposedApi: true,
    drawBoldTextInBrightColors: false,
    // Many programs print white whatever the background. This rescues such text and leaves legible colours alone.
    minimumContrastRatio: 3,
  });
  const modes = new ModeWatcher(term);
  applyWidths(term.unicode, () => modes.joinsEmoji);
  term.open(host);
  // xterm.js remembers how wide each symbol was before its font had loaded, until it is given another font family.
  document.fonts.addEventListener("loadingdone", () => (term.options.fontFamily += " "));
  const grid = new Grid(term);
  const selection = new TouchSelection(term, grid);
  return { host, term, modes, grid, selection, search: attachSearch(term), tapLink: attachLinks(term, grid) };
}
