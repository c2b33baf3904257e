import { useLocalSearchParams } from "expo-router";
import { TunnelEditor } from "~/areas/tunnels/tunnel-editor";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function EditTunnelRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tunnel = useRecord(useCore().store.tunnels, id);
  return tunnel ? <TunnelEditor key={id} tunnel={tunnel} /> : <Missing />;
}
