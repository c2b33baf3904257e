import { useLocalSearchParams } from "expo-router";
import { Missing } from "~/components/missing";
import { PluginPage } from "~/components/plugins/plugin-page";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function PluginRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plugin = useRecord(useCore().store.plugins, id);
  return plugin ? <PluginPage plugin={plugin} /> : <Missing />;
}
