import { Stack } from "expo-router";
import { PluginHost } from "~/areas/plugins/plugin-host";
import { useStayRunning } from "~/areas/session/use-stay-running";
import { usePromptSheets } from "~/areas/sign-in/use-prompt-sheets";
import { useStartupSnippets } from "~/areas/snippets/use-startup-snippets";
import { useTransferNotices } from "~/areas/transfers/use-transfer-notices";
import { usePalette } from "~/hooks/use-theme";

export const unstable_settings = { anchor: "index" };

export default function AppLayout() {
  const { ground } = usePalette();
  usePromptSheets();
  useStartupSnippets();
  useStayRunning();
  useTransferNotices();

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
    </>
  );
}
