import { expect, type Page } from "@playwright/test";

/** Expects no text to run off the right of the screen or of a box that hides it, unless it can be scrolled to. */
export async function expectNoCutOffText(page: Page, scene: string) {
  expect.soft(await page.evaluate(findCutOffText), `cut-off text in ${scene}`).toEqual([]);
}

function findCutOffText() {
  // The viewer sizes its unwrapped lines by the phone's font scale, which large text in a browser does not set.
  return Array.from(document.querySelectorAll("[dir=auto]:not(input, textarea, [data-testid=line] *)"))
    .filter((text) => {
      const { right } = text.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        if (right <= box.getBoundingClientRect().right + 1) continue;
        const { overflowX } = getComputedStyle(box);
        if (overflowX !== "visible")
          return overflowX === "hidden" && text.checkVisibility({ visibilityProperty: true });
      }
      return false;
    })
    .map((text) => text.textContent);
}
