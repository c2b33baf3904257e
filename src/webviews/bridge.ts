import type { PageName } from "~/services/page-view";

declare const ReactNativeWebView: { postMessage(message: string): void };

/** Sends a message to the app. JSON escapes NUL, at which iOS would cut the string. */
export function postToApp<Outgoing extends { type: string }>(message: Outgoing): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Starts taking the app's messages and tells it that the page is ready. The other end is `usePage`. */
export function listenToApp<Incoming>(onMessage: (message: Incoming) => void): void {
  // Android sends the event to the document and iOS to the window. Capturing on the window sees both.
  window.addEventListener(
    "message",
    (event: MessageEvent<string>) => {
      const message = JSON.parse(event.data) as PageName;
      if (message.type !== "pageName") return onMessage(message as Incoming);
      document.title = message.title;
      document.documentElement.lang = message.language;
    },
    true,
  );
  postToApp({ type: "ready" });
}
