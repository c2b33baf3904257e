import { Stack } from "expo-router";
import { useDraftOffer } from "~/areas/editor/unsaved-edits";
import { PluginHost } from "~/areas/plugins/plugin-host";
import { ScreenRestorer } from "~/areas/session/screen-restorer";
import { useAlerts } from "~/areas/session/use-alerts";
import { useKeepScreenOn } from "~/areas/session/use-keep-screen-on";
import { usePromptSheets } from "~/areas/sign-in/use-prompt-sheets";
import { useStartupDialogue } from "~/areas/snippets/use-snippet-dialogue";
import { useTransferNotices } from "~/areas/transfers/use-transfer-notices";
import { usePalette } from "~/hooks/use-theme";

export const unstable_settings = { anchor: "index" };

export default function AppLayout() {
  const { ground } = usePalette();
  usePromptSheets();
  useStartupDialogue();
  useKeepScreenOn();
  useAlerts();
  useTransferNotices();
  useDraftOffer();

  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: ground },
          // From iOS 26, any drag to the right would go back, such as one that selects text in a terminal.
          fullScreenGestureEnabled: false,
        }}
      />
      <PluginHost />
      <ScreenRestorer />
    </>
  );
}
