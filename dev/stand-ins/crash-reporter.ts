import type { CrashReporter } from "~/services/crash-reporter";

let collecting = false;

/** Prints to the console what a phone would send. */
export const crashReporter: CrashReporter = {
  async setEnabled(enabled) {
    collecting = enabled;
  },
  report(error, context) {
    if (collecting) console.info("[crash report]", error.stack, JSON.stringify(context));
  },
};
