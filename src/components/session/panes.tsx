import { useIsFocused } from "expo-router";
import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import { PaneBody } from "./pane-body";

export function Panes() {
  const { workspace } = useCore();
  const { panes, focused } = useStore(workspace.state);
  const inFront = useIsFocused();
  const pane = panes[focused];
  return pane ? (
    <PaneBody pane={pane} visible={inFront} focused={inFront} onFocus={() => workspace.focus(focused)} />
  ) : null;
}
