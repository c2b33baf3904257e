import { type ReactNode, useImperativeHandle, useMemo, useRef } from "react";
import { WebView, type WebViewProps } from "react-native-webview";
import type { PageViewProps } from "~/services/page-view";
import { SoftKeyboard } from "../../modules/soft-keyboard";

const LOCKED_DOWN: WebViewProps = {
  // An address that this list refuses is opened in the system's browser, so the handler does the refusing.
  originWhitelist: ["*"],
  onShouldStartLoadWithRequest: ({ url }) => url === "about:blank",
  setSupportMultipleWindows: false,
  javaScriptCanOpenWindowsAutomatically: false,
  allowsLinkPreview: false,
  allowFileAccess: false,
  allowFileAccessFromFileURLs: false,
  allowUniversalAccessFromFileURLs: false,
  incognito: true,
  cacheEnabled: false,
  domStorageEnabled: false,
  thirdPartyCookiesEnabled: false,
  saveFormDataDisabled: true,
  geolocationEnabled: false,
  mediaCapturePermissionGrantType: "deny",
};

/** The page scrolls, zooms and paints by itself, as a native view would. */
const NO_BROWSER_CHROME: WebViewProps = {
  style: { backgroundColor: "transparent" },
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: "never",
  autoManageStatusBarEnabled: false,
  scrollEnabled: false,
  bounces: false,
  overScrollMode: "never",
  setBuiltInZoomControls: false,
  textZoom: 100,
};

export function PageView({ ref, html, label, onMessage, onGone }: PageViewProps): ReactNode {
  const webView = useRef<WebView>(null);
  // With no baseUrl the page has no origin, and so no storage.
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      post: (message) => webView.current?.postMessage(message),
      focus() {
        webView.current?.requestFocus();
        // On Android, a page can raise the keyboard by itself only after it has been tapped.
        void SoftKeyboard.show?.();
      },
    }),
    [],
  );

  return (
    <WebView
      {...LOCKED_DOWN}
      {...NO_BROWSER_CHROME}
      ref={webView}
      source={source}
      accessibilityLabel={label}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={() => onGone()}
      onContentProcessDidTerminate={() => onGone()}
    />
  );
}
