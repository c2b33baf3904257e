import { Stack } from "expo-router";
import { PluginHost } from "~/components/plugins/plugin-host";
import { usePromptSheets } from "~/hooks/session/use-prompt-sheets";
import { useStayRunning } from "~/hooks/session/use-stay-running";
import { useStartupSnippets } from "~/hooks/snippets/use-startup-snippets";
import { useTransferNotices } from "~/hooks/transfers/use-transfer-notices";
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
