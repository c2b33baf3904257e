import { FitAddon } from "@xterm/addon-fit";
import type { Terminal } from "@xterm/xterm";
import { post } from "./post";

/** A sliding keyboard or a dragged divider resizes the page on every frame. The server hears only of the last. */
const SETTLE_MS = 60;

/**
 * Returns a function that tells the app how many cells fit, after which every change of the page's size does too. The
 * app answers with an entry of that size, so that a resize has one place in the output for every page that draws it.
 */
export function watchFit(term: Terminal, host: HTMLElement): () => void {
  const addon = new FitAddon();
  term.loadAddon(addon);

  function fit() {
    if (host.clientWidth === 0 || host.clientHeight === 0) return;
    // A font cannot be measured while the page is hidden. Resizing to the same size measures it if need be.
    term.resize(term.cols, term.rows);
    const size = addon.proposeDimensions();
    if (size) post({ type: "fitted", size });
  }

  let timer: number | undefined;
  const observer = new ResizeObserver(() => {
    clearTimeout(timer);
    timer = window.setTimeout(fit, SETTLE_MS);
  });

  return () => {
    fit();
    observer.observe(host);
  };
}
