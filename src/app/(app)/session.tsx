import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { OfflineBanner } from "~/components/offline-banner";
import { SafeArea } from "~/components/screen";
import { Panes } from "~/components/session/panes";
import { SessionHeader } from "~/components/session/session-header";
import { SessionToolbar } from "~/components/session/session-toolbar";
import { useCore } from "~/hooks/use-core";

export default function SessionRoute() {
  const router = useRouter();
  const pane = useStore(useCore().workspace.state, ({ panes, focused }) => panes[focused]);
  const empty = !pane;

  useFocusEffect(
    useCallback(() => {
      if (empty) router.dismissTo("/");
    }, [empty, router]),
  );
  if (!pane) return null;

  return (
    <SafeArea>
      <SessionHeader session={pane.session} />
      <OfflineBanner />
      <Panes />
      <SessionToolbar pane={pane} />
    </SafeArea>
  );
}
