import type { CrashReporter } from "~/services/crash-reporter";

/** Null in a build with no Firebase files, whose bundle then holds nothing of Firebase. app.config.ts sets the flag. */
export function createCrashReporter(): CrashReporter | null {
  if (process.env.EXPO_PUBLIC_FIREBASE === "true") {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the bundler drops a require in a dead branch
    const { createCrashlyticsReporter } = require("./crashlytics") as typeof import("./crashlytics");
    return createCrashlyticsReporter();
  }
  return null;
}
