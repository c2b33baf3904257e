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
