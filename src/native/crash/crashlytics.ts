import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setAttribute,
  setCrashlyticsCollectionEnabled,
} from "@react-native-firebase/crashlytics";
import { disable as disableRejectionTracking } from "promise/setimmediate/rejection-tracking";
import { scrub } from "~/crash/scrub";
import type { CrashContext, CrashReporter } from "~/services/crash-reporter";
import { scrubUncaughtErrors } from "./uncaught";

export function createCrashlyticsReporter(): CrashReporter {
  // This installs Crashlytics's error handler, which ours must wrap, and a tracker that would record raw rejections.
  const crashlytics = getCrashlytics();
  disableRejectionTracking();

  function record(error: unknown) {
    if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, scrub(error));
  }

  function setContext({ sessionState }: CrashContext) {
    if (crashlytics.isCrashlyticsCollectionEnabled) void setAttribute(crashlytics, "sessionState", sessionState);
  }

  // A debug build never sends a report, and its error screen needs the real message.
  if (!__DEV__) scrubUncaughtErrors(record);

  return {
    async setEnabled(enabled) {
      // Crashlytics stores native crashes while it is off, and would upload them after an opt-in.
      if (!enabled || !crashlytics.isCrashlyticsCollectionEnabled) await deleteUnsentReports(crashlytics);
      await setCrashlyticsCollectionEnabled(crashlytics, enabled);
    },
    setContext,
    report(error, context) {
      setContext(context);
      record(error);
    },
  };
}
