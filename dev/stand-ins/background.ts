import type { BackgroundWork } from "~/services/device";
import { openStorageArea } from "./key-value";

/** A hidden tab keeps its sockets, so there is nothing to hold. The console stands for the notification. */
export const background: BackgroundWork = {
  // Set `device:suspends` in localStorage to see what the app says on iOS.
  suspends: Boolean(openStorageArea("device").get("suspends")),
  hold: ({ title, text }) => console.info(`[background] ${title}: ${text}`),
  keepAwake: (awake) => console.info(`[background] wake lock ${awake ? "taken" : "released"}`),
  release: () => console.info("[background] released"),
};
