import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  outputDir: ".build/browser-results",
  globalSetup: "./test/browser/support/global-setup.ts",
  tsconfig: "tsconfig.json",
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    // Sheets are then in place at once, which saves a fifth of the work.
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "axe", testDir: "test/screens" },
  ],
});
