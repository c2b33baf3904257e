import type { WebView } from "./web-view";

/**
 * Records every guess that the terminal page draws, and takes over the page's clock so that no result depends on the
 * machine's speed. The clock moves 250 ms after each write to the shell, which makes any link a slow one.
 */
export async function watchGuesses(view: WebView) {
  await view.evaluate(() => {
    const overlay = document.getElementById("prediction");
    const watch = {
      clock: performance.now(),
      drawn: [],
      text: () => [...overlay.querySelectorAll(".unconfirmed")].map((cell) => cell.textContent).join(""),
    };
    window.watch = watch;
    performance.now = () => watch.clock;
    const tick = (json) => (watch.clock += ["keys", "predict"].includes(JSON.parse(json).type) ? 250 : 0);
    const { postMessage } = window.ReactNativeWebView;
    window.ReactNativeWebView.postMessage = (json) => (tick(json), postMessage(json));
    addEventListener("message", ({ data }) => tick(data));
    const record = () => overlay.hasChildNodes() && watch.drawn.push(watch.text());
    new MutationObserver(record).observe(overlay, { childList: true });
  });

  return {
    /** The unconfirmed text on screen now. */
    current: (): Promise<string> => view.evaluate(() => window.watch.text()),
    /** The unconfirmed text of each guess drawn since the last call. A guess that only moves the cursor has none. */
    take: (): Promise<string[]> => view.evaluate(() => window.watch.drawn.splice(0)),
    cells: () => view.boxes("#prediction > span"),
    pass: (ms: number) => view.evaluate((passed) => (window.watch.clock += passed), ms),
  };
}
