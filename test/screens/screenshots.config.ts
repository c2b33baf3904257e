import path from "node:path";
import { defineConfig } from "@playwright/test";
import tests from "../../playwright.config";
import { ROOT } from "../../scripts/lib/paths";

/** `npm run screenshots` photographs the scenes that `npm run test:screens` audits, in each language. */
export default defineConfig({
  ...tests,
  outputDir: path.join(ROOT, tests.outputDir),
  globalSetup: path.join(ROOT, tests.globalSetup),
  tsconfig: path.join(ROOT, tests.tsconfig),
  timeout: 180_000,
  projects: [
    ...["en", "de", "es", "zh"].map((locale) => ({ name: locale, use: { locale, photographing: true } })),
    { name: "readme", testMatch: "readme.ts" },
  ],
});
