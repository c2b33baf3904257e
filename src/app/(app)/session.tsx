import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { EditorReturn } from "~/areas/editor/editor-return";
import { Panes } from "~/areas/session/panes";
import { SessionHeader } from "~/areas/session/session-header";
import { SessionToolbar } from "~/areas/session/session-toolbar";
import { NetworkBanner } from "~/areas/session/network-banner";
import { useLayout } from "~/areas/session/use-layout";
import { SafeArea } from "~/components/screen";
import { useScreenHost } from "~/components/sheets/registry";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { mainView } from "~/session/workspace";

export default function SessionRoute() {
  const router = useRouter();
  const { workspace } = useCore();
  const { panes, focused } = useStore(workspace.state);
  const pane = panes[focused];
  const inView = (useLayout() === "single" ? [pane] : panes).flatMap((each) => each?.session ?? []);
  const empty = !pane;

  useScreenHost(pane?.session.host.id);
  useFocusEffect(
    useCallback(() => {
      if (empty) router.dismissTo("/");
    }, [empty, router]),
  );
  const isFromOverview = pane?.view === "status" && pane.session.connection.purposes.includes("overview");
  const returnsToMainView = pane !== undefined && pane.view !== mainView(pane.session) && !isFromOverview;
  useBackHandler(returnsToMainView, () => pane && workspace.show(pane.session));
  if (!pane) return null;

  return (
    <SafeArea>
      <SessionHeader pane={pane} />
      <NetworkBanner inView={inView} />
      {pane.view === "terminal" ? <EditorReturn /> : null}
      <Panes />
      <SessionToolbar pane={pane} />
    </SafeArea>
  );
}
