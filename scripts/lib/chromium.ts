import { findProgram } from "./programs";

const USUAL_PLACES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/usr/bin/chromium",
  "/snap/bin/chromium",
  "/opt/google/chrome/chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  return findProgram("Chromium (on PATH, or named by CHROMIUM_PATH)", ...(chosen ? [chosen] : USUAL_PLACES));
}

const DISABLED_FEATURES = [
  // Even with no window to show, each new context would load two pages for the address bar, at a second of CPU.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Chromium reads only the last list, so this one repeats what Playwright turns off to keep it steady and offline.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

/** Gives the options with which tests have Playwright launch the installed Chromium. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return { executablePath: findChromium(), args: [`--disable-features=${DISABLED_FEATURES.join()}`] };
}
