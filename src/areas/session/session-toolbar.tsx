import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showSnippetDrawer } from "~/areas/snippets/snippet-drawer-sheet";
import { KeyToolbar } from "~/areas/terminal/key-toolbar";
import { type Tool, ToolTile } from "~/areas/terminal/tool-tile";
import { useSendToTerminal } from "~/areas/transfers/use-send-to-terminal";
import { viewIcons } from "~/components/session-looks";
import { useCore } from "~/hooks/use-core";
import { type Pane, type PaneView, paneViews } from "~/session/workspace";
import { showTabSwitcher } from "./tab-switcher-sheet";
import { useSessionMenu } from "./use-session-menu";
import { useTabActions } from "./use-tab-actions";

/** Under a terminal, the session's tools are in the panel of its key row. Under any other view they are the row. */
export function SessionToolbar({ pane: { session, view } }: { pane: Pane }) {
  const { t } = useTranslation();
  const { workspace } = useCore();
  const tabs = useTabActions();
  const sendFile = useSendToTerminal(session);
  const showMenu = useSessionMenu(session);

  const viewTool = (target: PaneView): Tool => ({
    icon: viewIcons[target],
    label: t(`session.views.${target}`),
    tone: target === view ? "accent" : "ink",
    run: () => workspace.show(session, target),
  });
  const snippets: Tool = { icon: "code", label: t("snippets.title"), run: () => void showSnippetDrawer({ session }) };

  if (view === "terminal") {
    const tools: Tool[] = [
      snippets,
      ...paneViews.filter((other) => other !== view).map(viewTool),
      { icon: "paperclip", label: t("files.send.tool"), run: sendFile },
      { icon: "layers", label: t("tabs.title"), run: () => void showTabSwitcher({}) },
      { icon: "more-horizontal", label: t("toolbar.menu"), run: showMenu },
      { icon: "power", label: t("session.disconnect"), tone: "danger", run: () => tabs.disconnect(session) },
    ];
    return <KeyToolbar key={session.id} terminal={session.terminal} tools={tools} />;
  }

  return (
    <View className="items-center border-t border-line">
      <View className="w-full max-w-lg flex-row px-1">
        {[...paneViews.map(viewTool), snippets].map((tool) => (
          <ToolTile key={tool.label} {...tool} />
        ))}
      </View>
    </View>
  );
}
