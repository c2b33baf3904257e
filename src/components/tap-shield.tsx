import { usePathname } from "expo-router";
import { useId, useLayoutEffect } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { create } from "zustand";
import { useOpenSheets } from "./sheets/registry";

/** Android counts two taps as a double tap if the second starts within 300 ms. The rest is margin. */
const DOUBLE_TAP_MS = 350;
const SHIELD_SIZE = 64;

interface Tap {
  control: string;
  x: number;
  y: number;
  /** True once something else may have come under the finger. */
  shielded: boolean;
}

const useRecentTap = create<{ tap?: Tap }>(() => ({}));
let forgetting: ReturnType<typeof setTimeout> | undefined;

function rememberTap(tap: Tap): void {
  useRecentTap.setState({ tap });
  clearTimeout(forgetting);
  forgetting = setTimeout(() => useRecentTap.setState({ tap: undefined }), DOUBLE_TAP_MS);
}

function shieldRecentTap(): void {
  const { tap } = useRecentTap.getState();
  if (tap && !tap.shielded) useRecentTap.setState({ tap: { ...tap, shielded: true } });
}

/**
 * Takes the second half of a double tap. When a tap changes the screen or the sheets, or removes its own control, this
 * covers that spot for a moment. The rest of the screen stays usable, and a control that stays, such as a key, can be
 * tapped at any speed. Each native window needs one.
 */
export function TapShield() {
  const tap = useRecentTap((state) => (state.tap?.shielded ? state.tap : undefined));
  const pathname = usePathname();
  useLayoutEffect(() => shieldRecentTap(), [pathname]);
  useLayoutEffect(() => useOpenSheets.subscribe(() => shieldRecentTap()), []);
  if (!tap) return null;

  const [left, top] = [tap.x - SHIELD_SIZE / 2, tap.y - SHIELD_SIZE / 2];
  return (
    <View pointerEvents="box-none" className="absolute inset-0 z-[1000] overflow-hidden">
      <View collapsable={false} style={{ left, top, width: SHIELD_SIZE, height: SHIELD_SIZE }} />
    </View>
  );
}

/** Wraps a control's press handler so that `TapShield` learns of its taps. */
export function useShieldedPress(onPress?: ((event: GestureResponderEvent) => void) | null): typeof onPress {
  const control = useId();
  useLayoutEffect(
    () => () => {
      if (useRecentTap.getState().tap?.control === control) shieldRecentTap();
    },
    [control],
  );
  if (!onPress) return onPress;

  return (event) => {
    const { tap } = useRecentTap.getState();
    // While JavaScript is busy, the second tap can reach the same control before the shield is drawn.
    if (tap?.control === control && tap.shielded) return;
    // A press from a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) rememberTap({ control, x: pageX, y: pageY, shielded: false });
    onPress(event);
  };
}
