import { View } from "react-native";
import { useSessions, useShowSession } from "~/hooks/use-sessions";
import { SessionTabs } from "./session-tabs";

/** The open tabs at the foot of Hosts, each leading back to its session. */
export function SessionDock() {
  const showSession = useShowSession();
  if (useSessions().all.length === 0) return null;
  return (
    <View className="flex-row border-t border-line px-1">
      <SessionTabs onSelect={showSession} />
    </View>
  );
}
