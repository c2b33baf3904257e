import { useLocalSearchParams } from "expo-router";
import { PluginPage } from "~/areas/plugins/plugin-page";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function PluginRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plugin = useRecord(useCore().store.plugins, id);
  return plugin ? <PluginPage plugin={plugin} /> : <Missing />;
}
