import { useCallback } from "react";
import { useErrorText } from "./use-error-text";
import { showToast } from "./use-toast";

/** Runs what a press asks for, and shows a toast if it fails: `onPress={() => attempt(() => remove(host))}`. */
export function useAttempt(): (action: () => unknown) => void {
  const errorText = useErrorText();
  return useCallback(
    (action) => {
      new Promise((resolve) => resolve(action())).catch((error: unknown) => showToast(errorText(error), "danger"));
    },
    [errorText],
  );
}
