import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { Panes } from "~/areas/session/panes";
import { SessionHeader } from "~/areas/session/session-header";
import { SessionToolbar } from "~/areas/session/session-toolbar";
import { NetworkBanner } from "~/areas/session/network-banner";
import { useLayout } from "~/areas/session/use-layout";
import { SafeArea } from "~/components/screen";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { mainView } from "~/session/workspace";

/** A phone on its side with the keyboard up has a few rows left, and they go to the terminal. */
const CRAMPED_HEIGHT = 260;

export default function SessionRoute() {
  const router = useRouter();
  const { workspace } = useCore();
  const { panes, focused } = useStore(workspace.state);
  const pane = panes[focused];
  const inView = (useLayout() === "single" ? [pane] : panes).flatMap((each) => each?.session ?? []);
  const empty = !pane;
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const cramped = keyboardHeight > 0 && height - keyboardHeight < CRAMPED_HEIGHT;

  useFocusEffect(
    useCallback(() => {
      if (empty) router.dismissTo("/");
    }, [empty, router]),
  );
  useBackHandler(Boolean(pane && pane.view !== mainView(pane.session)), () => pane && workspace.show(pane.session));
  if (!pane) return null;

  return (
    <SafeArea>
      {cramped ? null : <SessionHeader session={pane.session} />}
      <NetworkBanner inView={inView} />
      <Panes />
      <SessionToolbar pane={pane} />
    </SafeArea>
  );
}
