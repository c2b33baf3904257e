import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

interface Toast {
  text: string;
  /** The accent is for a program's notification. */
  tone: "ok" | "danger" | "accent";
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Confirms an action that leaves nothing else to see, or reports a failure that has no place of its own. */
export function showToast(text: string, tone: Toast["tone"] = "ok"): void {
  clearTimeout(timer);
  useToast.setState({ toast: { text, tone } });
  timer = setTimeout(() => useToast.setState({ toast: undefined }), tone === "ok" ? 2500 : 6000);
}

/** Reads toasts out to a screen reader, until the function that it returns is called. App lock silences them so. */
export function announceToasts(): () => void {
  return useToast.subscribe(({ toast }) => toast && AccessibilityInfo.announceForAccessibility(toast.text));
}
