import { View } from "react-native";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { usePluginPage } from "./use-plugin-page";

/** The unseen web view that plugins run in. It exists only while some plugin is enabled. */
export function PluginHost() {
  const needed = useRecords(useCore().store.plugins).some((plugin) => plugin.enabled);
  return needed ? <HostPage /> : null;
}

/** It stays in the window, one point in size, since a system may suspend a web view that is not laid out. */
function HostPage() {
  return (
    <View aria-hidden collapsable={false} className="pointer-events-none invisible absolute h-px w-px overflow-hidden">
      {usePluginPage()}
    </View>
  );
}
