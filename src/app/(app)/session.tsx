import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { OfflineBanner } from "~/components/offline-banner";
import { SafeArea } from "~/components/screen";
import { Panes } from "~/components/session/panes";
import { SessionHeader } from "~/components/session/session-header";
import { SessionToolbar } from "~/components/session/session-toolbar";
import { useCore } from "~/hooks/use-core";

/** A phone on its side with the keyboard up has a few rows left, and they go to the terminal. */
const CRAMPED_HEIGHT = 260;

export default function SessionRoute() {
  const router = useRouter();
  const pane = useStore(useCore().workspace.state, ({ panes, focused }) => panes[focused]);
  const empty = !pane;
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const cramped = keyboardHeight > 0 && height - keyboardHeight < CRAMPED_HEIGHT;

  useFocusEffect(
    useCallback(() => {
      if (empty) router.dismissTo("/");
    }, [empty, router]),
  );
  if (!pane) return null;

  return (
    <SafeArea>
      {cramped ? null : <SessionHeader session={pane.session} />}
      <OfflineBanner />
      <Panes />
      <SessionToolbar pane={pane} />
    </SafeArea>
  );
}
