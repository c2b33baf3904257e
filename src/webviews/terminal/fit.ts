import type { Terminal } from "@xterm/xterm";
import { post } from "./post";

/** A sliding keyboard or a dragged divider resizes the page on every frame. The server hears only of the last. */
const SETTLE_MS = 60;

/**
 * Measures a cell as xterm.js does. Its fit addon divides the rounded screen by the present size instead, so that the
 * same page can get 48 columns one time and 49 the next.
 */
function measureCell({ options }: Terminal): { width: number; height: number } {
  const context = new OffscreenCanvas(1, 1).getContext("2d")!;
  context.font = `${options.fontSize}px ${options.fontFamily}`;
  const { width, fontBoundingBoxAscent, fontBoundingBoxDescent } = context.measureText("W");
  return {
    width,
    height: Math.ceil((fontBoundingBoxAscent + fontBoundingBoxDescent) * devicePixelRatio) / devicePixelRatio,
  };
}

/**
 * Returns a function that tells the app how many cells fit, after which every change of the page's size does too. The
 * app answers with an entry of that size, so that a resize has one place in the output for every page that draws it.
 */
export function watchFit(term: Terminal, host: HTMLElement): () => void {
  function fit() {
    const cell = measureCell(term);
    const cols = Math.floor(host.clientWidth / cell.width);
    const rows = Math.floor(host.clientHeight / cell.height);
    // A hidden page keeps the size that it had.
    if (cols > 2 && rows > 0) post({ type: "fitted", size: { cols, rows } });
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
