import type { Page } from "@playwright/test";

/** Waits until nothing but a spinner has moved for `ms`, in the app and in its web views. */
export async function settle(page: Page, ms: number) {
  await Promise.all(page.frames().map((frame) => frame.evaluate(untilStill, ms)));
}

async function untilStill(ms: number) {
  // A web view that is out of sight gets no animation frames.
  const nextFrame = () => new Promise((done) => (window === top ? requestAnimationFrame(done) : setTimeout(done, 16)));
  let [before, since] = [undefined, 0];
  for (;;) {
    await nextFrame();
    const layout = Array.from(document.querySelectorAll("div:not([role=progressbar] *)"), (element) => {
      const { x, y, height } = element.getBoundingClientRect();
      return [x, y, height].map(Math.round);
    }).join();
    if (layout !== before) [before, since] = [layout, performance.now()];
    else if (performance.now() - since >= ms) return;
  }
}
