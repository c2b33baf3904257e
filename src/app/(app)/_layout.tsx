import { Stack } from "expo-router";
import { PluginHost } from "~/components/plugins/plugin-host";
import { usePromptSheets } from "~/hooks/use-prompt-sheets";
import { useStartupSnippets } from "~/hooks/use-startup-snippets";
import { useStayRunning } from "~/hooks/use-stay-running";
import { usePalette } from "~/hooks/use-theme";
import { useTransferNotices } from "~/hooks/use-transfer-notices";

export const unstable_settings = { anchor: "index" };

export default function AppLayout() {
  const { ground } = usePalette();
  usePromptSheets();
  useStartupSnippets();
  useStayRunning();
  useTransferNotices();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
      <PluginHost />
    </>
  );
}
