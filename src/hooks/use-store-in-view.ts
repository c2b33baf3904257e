import { type NativeStackNavigationProp, useNavigation } from "expo-router";
import type { ParamListBase } from "expo-router/react-navigation";
import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

/**
 * Reads a store as `useStore` does, but causes no render while another screen covers the caller's. The caller catches up
 * as its screen starts to come back. A sheet or a layout is never covered.
 */
export function useStoreInView<State, Value>(store: StoreApi<State>, select: (state: State) => Value): Value {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener("focus", onChange),
        // A swipe back shows the screen before it has the focus.
        navigation.addListener("transitionStart", ({ data }) => data.closing || onChange()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
