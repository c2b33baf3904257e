import { useCallback } from "react";
import { useCore } from "./use-core";
import { errorKey, useErrorText } from "./use-error-text";
import { showToast } from "./use-toast";

/** Runs what a press asks for, and shows a toast if it fails: `onPress={() => attempt(() => remove(host))}`. */
export function useAttempt(): (action: () => unknown) => void {
  const { crashes } = useCore();
  const errorText = useErrorText();
  return useCallback(
    (action) => {
      new Promise((resolve) => resolve(action())).catch((error: unknown) => {
        if (errorKey(error) === "errors.internal") crashes.report(error);
        showToast(errorText(error), "danger");
      });
    },
    [crashes, errorText],
  );
}
