import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { DetailLine } from "~/components/detail-line";
import { Icon } from "~/components/icon";
import { showChoices } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import type { HostConnection } from "~/connections/host-connection";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useSessions, useShowSession } from "~/hooks/use-sessions";
import { useStoreInView } from "~/hooks/use-store-in-view";
import { shownState } from "~/session/status";
import { SessionTabs } from "./session-tabs";

/** The dock shows what is under way, at the foot of Hosts. Each tab leads back to its session. */
export function SessionDock() {
  const showSession = useShowSession();
  const hasTabs = useSessions().all.length > 0;
  return (
    <>
      <HostsWithoutTab />
      <View className={`flex-row justify-end border-line px-1 ${hasTabs ? "border-t" : ""}`}>
        {hasTabs ? <SessionTabs onSelect={showSession} /> : null}
        <TransfersButton compact />
      </View>
    </>
  );
}

/** Names the hosts that only a tunnel, a transfer or the like keeps connected, and lets the user disconnect them. */
function HostsWithoutTab() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { connections } = useCore();
  const withoutTab = () => connections.active().filter(({ purposes }) => !purposes.includes("tab"));
  const titles = useStoreInView(connections.state, () =>
    withoutTab()
      .map(({ title }) => title)
      .join(", "),
  );
  if (!titles) return null;

  const describe = ({ status, purposes }: HostConnection) => {
    const uses = purposes.flatMap((purpose) => (purpose === "tab" ? [] : t(`session.withoutTab.purposes.${purpose}`)));
    return [t(`session.states.${shownState(status.getState())}`), ...uses].join(" · ");
  };

  const disconnectOne = async () => {
    const choice = await showChoices({
      title: t("session.withoutTab.choose"),
      choices: withoutTab().map((value) => ({ value, icon: "power", label: value.title, detail: describe(value) })),
    });
    if (!choice) return;
    const isJumpHost = choice.value.purposes.includes("jump");
    const confirmed = await showConfirm({
      aboutHostIds: [choice.value.host.id],
      title: t("session.disconnectFrom", { label: choice.label }),
      message: t(isJumpHost ? "session.withoutTab.jumpHelp" : "session.stopsOtherWork"),
      confirm: t("session.disconnect"),
      destructive: true,
    });
    if (confirmed) choice.value.close();
  };

  return (
    <Touchable
      className="min-h-12 flex-row items-center gap-3 border-t border-line px-4 py-2"
      onPress={() => attempt(disconnectOne)}
    >
      <Icon name="link" size={16} />
      <View className="flex-1">
        <Text variant="label">{t("session.withoutTab.title")}</Text>
        <DetailLine text={titles} />
      </View>
      <Icon name="power" tone="muted" size={20} />
    </Touchable>
  );
}
