import { useEffectEvent, useImperativeHandle, useLayoutEffect, useMemo, useRef } from "react";
import type { PageViewProps } from "~/services/page-view";

// The phone's web view makes its message events inside the page, so they have no source. These are made the same way.
const bridge = `<script>
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(String(message), "*") };
addEventListener("message", (event) => {
  if (event.source !== parent) return;
  event.stopImmediatePropagation();
  dispatchEvent(new MessageEvent("message", { data: event.data }));
}, true);
</script>`;

/** A policy in a meta tag governs only what follows it, so the bridge goes first. */
function withBridge(html: string) {
  return html.replace(/^\s*(<!doctype html>)?/i, (doctype) => doctype + bridge);
}

/** A `gone` event dispatched on the iframe stands for the system ending the page's process. */
export function PageView({ ref, html, label, onMessage, onGone }: PageViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => withBridge(html), [html]);

  useImperativeHandle(
    ref,
    () => ({
      post: (message) => frame.current?.contentWindow?.postMessage(String(message), "*"),
      focus: () => frame.current?.contentWindow?.focus(),
    }),
    [],
  );

  const receive = useEffectEvent((event: MessageEvent<unknown>) => {
    if (event.source === frame.current?.contentWindow && typeof event.data === "string") onMessage(event.data);
  });

  const end = useEffectEvent(() => {
    frame.current?.setAttribute("srcdoc", "");
    onGone();
  });

  useLayoutEffect(() => {
    const listening = new AbortController();
    window.addEventListener("message", (event) => receive(event), { signal: listening.signal });
    frame.current?.addEventListener("gone", () => end(), { signal: listening.signal });
    return () => listening.abort();
  }, []);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={source}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
