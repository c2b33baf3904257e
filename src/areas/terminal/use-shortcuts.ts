import { useEffect, useEffectEvent } from "react";
import type { Shortcut } from "~/terminal/shortcuts";
import { Emitter } from "~/utils/emitter";

/** This fires when a shortcut is pressed in the terminal that has the keyboard. */
export const shortcutPressed = new Emitter<Shortcut>();

export function useShortcuts(onShortcut: (shortcut: Shortcut) => void): void {
  const handle = useEffectEvent(onShortcut);
  useEffect(() => shortcutPressed.subscribe((shortcut) => handle(shortcut)), []);
}
