import type { BackgroundWork } from "~/services/device";

/** A hidden tab keeps its sockets, so there is nothing to hold. The console stands for the notification. */
export const background: BackgroundWork = {
  suspends: false,
  hold: ({ title, text }) => console.info(`[background] ${title}: ${text}`),
  release: () => console.info("[background] released"),
};
