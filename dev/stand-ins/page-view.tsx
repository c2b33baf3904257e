import { useEffectEvent, useImperativeHandle, useLayoutEffect, useMemo, useRef } from "react";
import type { PageViewProps } from "~/services/page-view";

// The phone's web view makes its message events inside the page, so they have no source. These are made the same way.
// The page answers through a port, which sends at once as a phone does. After a key, Chromium holds a window's
// messages until the next frame.
const bridge = `<script>
{
  const { port1, port2 } = new MessageChannel();
  parent.postMessage("", "*", [port2]);
  window.ReactNativeWebView = { postMessage: (message) => port1.postMessage(String(message)) };
}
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
  const page = useMemo(() => withBridge(html), [html]);

  useImperativeHandle(
    ref,
    () => ({
      post: (message) => frame.current?.contentWindow?.postMessage(String(message), "*"),
      focus: () => frame.current?.contentWindow?.focus(),
    }),
    [],
  );

  const receive = useEffectEvent((message: string) => onMessage(message));

  const end = useEffectEvent(() => {
    frame.current?.setAttribute("srcdoc", "");
    onGone();
  });

  useLayoutEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    function takePort({ source, ports: [port] }: MessageEvent): void {
      if (!port || source !== frame.current?.contentWindow) return;
      port.addEventListener("message", ({ data }) => receive(String(data)), { signal });
      port.start();
    }
    window.addEventListener("message", takePort, { signal });
    frame.current?.addEventListener("gone", () => end(), { signal });
    return () => listening.abort();
  }, []);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={page}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
