import { useLocalSearchParams } from "expo-router";
import { TunnelEditor } from "~/areas/tunnels/tunnel-editor";

export default function NewTunnelRoute() {
  const { host } = useLocalSearchParams<{ host?: string }>();
  return <TunnelEditor hostId={host} />;
}
