import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { IconButton } from "~/components/icon-button";
import { useCore } from "~/hooks/use-core";
import { useGoBack } from "~/hooks/use-go-back";
import { useOnline } from "~/hooks/use-online";
import type { Session } from "~/session/session";
import { SessionTabs } from "./session-tabs";
import { useSessionActions } from "./use-session-actions";

export function SessionHeader({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { workspace } = useCore();
  const { newTab, showMenu } = useSessionActions(session);
  const goBack = useGoBack();
  const online = useOnline();

  return (
    <View className="flex-row items-center border-b border-line px-1">
      <IconButton icon="arrow-left" label={t("common.back")} onPress={goBack} />
      <SessionTabs selected={session} onSelect={(next) => workspace.show(next)} />
      <TransfersButton />
      <IconButton icon="plus" label={t("session.newTab")} disabled={!online} onPress={newTab} />
      <IconButton icon="more-vertical" label={t("session.menu")} onPress={showMenu} />
    </View>
  );
}
