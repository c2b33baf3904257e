import { shortcutOf } from "~/terminal/shortcuts";
import { post } from "./post";

/** Hands the app's shortcuts to the app before xterm.js or the browser can act on them. */
export function attachShortcuts(): void {
  window.addEventListener(
    "keydown",
    (event) => {
      const shortcut = shortcutOf(event);
      if (!shortcut) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) post({ type: "shortcut", shortcut });
    },
    true,
  );
}
