import { View } from "react-native";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { useSessions, useShowSession } from "~/hooks/use-sessions";
import { SessionTabs } from "./session-tabs";

/** What is under way, at the foot of Hosts: each tab leads back to its session. */
export function SessionDock() {
  const showSession = useShowSession();
  const hasTabs = useSessions().all.length > 0;
  return (
    <View className={`flex-row justify-end border-line px-1 ${hasTabs ? "border-t" : ""}`}>
      {hasTabs ? <SessionTabs onSelect={showSession} /> : null}
      <TransfersButton />
    </View>
  );
}
