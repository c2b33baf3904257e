import { test as base, expect } from "@playwright/test";
import { type PracticeServer, startPracticeServer } from "../../harness";
import { chromiumLaunchOptions } from "../../../scripts/lib/chromium";
import { App } from "./app";
import { serveApp } from "./serve-app";

export { expect };

interface Fixtures {
  app: App;
  /** An SSH server of the test's own. */
  practice: PracticeServer;
  /** Set with `test.use`. */
  practiceOptions: Parameters<typeof startPracticeServer>[0];
  /** The app's origin and engine host, also the test's own. */
  preview: Awaited<ReturnType<typeof serveApp>>;
  /** Errors logged or thrown in any page. The test fails unless this is empty at its end. */
  pageErrors: string[];
}

export const test = base.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...launchOptions, ...chromiumLaunchOptions() }),
    { scope: "worker" },
  ],

  practiceOptions: [{}, { option: true }],

  async practice({ practiceOptions }, provide) {
    const practice = await startPracticeServer(practiceOptions);
    await provide(practice);
    await practice.stop();
  },

  async preview({ practice }, provide) {
    const preview = await serveApp(practice);
    await provide(preview);
    await preview.stop();
  },

  baseURL: ({ preview }, provide) => provide(preview.origin),

  app: ({ page, practice, preview }, provide) => provide(new App(page, practice, preview.origin)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      context.on("weberror", (event) => errors.push(event.error().stack || event.error().message));
      context.on("console", (message) => {
        const { url } = message.location();
        // Chromium itself asks for the icon on each change of route, offline too.
        if (message.type() === "error" && !url.endsWith("/favicon.ico")) errors.push(`${message.text()} (${url})`);
      });
      await provide(errors);
      expect(errors, "errors in the page").toEqual([]);
    },
    { auto: true },
  ],
});
