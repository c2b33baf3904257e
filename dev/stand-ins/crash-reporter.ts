import { scrub } from "~/crash/scrub";
import type { CrashReporter } from "~/services/crash-reporter";

let collecting = false;

/** Prints to the console what a phone would send. */
export const crashReporter: CrashReporter = {
  async setEnabled(enabled) {
    collecting = enabled;
  },
  setContext(context) {
    if (collecting) console.info("[crash context]", JSON.stringify(context));
  },
  report(thrown, context) {
    if (collecting) console.info("[crash report]", scrub(thrown).stack, JSON.stringify(context));
  },
};
