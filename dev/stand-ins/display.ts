import type { Display } from "~/services/device";

export const display: Display = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
  },
  // A browser has no app switcher, so the request is only marked on the page.
  setPreviewHidden(hidden) {
    document.documentElement.toggleAttribute("data-preview-hidden", hidden);
  },
};
