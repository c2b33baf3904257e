import { View } from "react-native";
import type { Session } from "~/session/session";
import { TunnelList } from "./tunnel-list";

/** Lists the tunnels of a session's host. */
export function TunnelsPane({ session }: { session: Session }) {
  return (
    <View className="w-full max-w-readable flex-1 self-center">
      <TunnelList session={session} />
    </View>
  );
}
