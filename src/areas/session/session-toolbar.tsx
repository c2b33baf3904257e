import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showSnippetDrawer } from "~/areas/snippets/snippet-drawer-sheet";
import { KeyToolbar } from "~/areas/terminal/key-toolbar";
import { IconButton } from "~/components/icon-button";
import { viewIcons } from "~/components/session-looks";
import { useCore } from "~/hooks/use-core";
import type { Pane, PaneView } from "~/session/workspace";
import { useSessionActions } from "./use-session-actions";

export function SessionToolbar({ pane: { session, view } }: { pane: Pane }) {
  const { t } = useTranslation();
  const { workspace } = useCore();
  const { disconnect } = useSessionActions(session);

  const viewButton = (target: PaneView) => (
    <IconButton
      icon={viewIcons[target]}
      label={t(`session.views.${target}`)}
      tone={target === view ? "accent" : "ink"}
      onPress={() => workspace.show(session, target)}
    />
  );
  const buttons = (
    <>
      <IconButton icon="code" label={t("snippets.title")} onPress={() => void showSnippetDrawer({ session })} />
      {viewButton("files")}
      {viewButton("tunnels")}
      <IconButton icon="power" label={t("session.disconnect")} onPress={disconnect} />
    </>
  );

  return view === "terminal" ? (
    <KeyToolbar terminal={session.terminal}>{buttons}</KeyToolbar>
  ) : (
    <View className="items-center border-t border-line">
      <View className="w-full max-w-md flex-row justify-around">
        {viewButton("terminal")}
        {buttons}
      </View>
    </View>
  );
}
