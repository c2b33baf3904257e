import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `enabled`, Android's back button calls `onBack` in place of leaving the screen. The latest one enabled wins. */
export function useBackHandler(enabled: boolean, onBack: () => void): void {
  const active = useIsFocused() && enabled;
  const handle = useEffectEvent(onBack);

  useEffect(() => {
    if (!active || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
