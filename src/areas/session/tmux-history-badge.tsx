import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "~/components/icon";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { Unfocusable } from "~/components/unfocusable";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useConnections } from "~/hooks/use-sessions";
import type { Session } from "~/session/session";

/** Says that the terminal shows tmux's history, which stands still, and leads back to the live screen. */
export function TmuxHistoryBadge({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { history } = session.terminal;
  const status = useStore(history.status);
  const connection = useConnections().find((each) => each === session.connection);
  // A Mosh tab stays open while SSH, which carries the history, is down.
  const needsSsh = status === "failed" && connection?.status.getState().state === "failed";
  const text = status === "closed" ? undefined : t(`tmux.history.${status}`);
  useAnnouncement(status === "failed" ? text : undefined);
  if (!text) return null;

  function press() {
    history.reset();
    if (needsSsh) connection.reconnect();
  }

  return (
    <Unfocusable className="absolute bottom-2 right-2 max-w-[90%]">
      <Touchable
        className="min-h-11 flex-row items-center gap-2 rounded-lg border-2 border-ink bg-ground px-3 py-1"
        onPress={press}
      >
        {status === "loading" ? <Spinner /> : null}
        {status === "shown" ? <Icon name="chevrons-down" size={20} /> : null}
        {status === "failed" ? <Icon name="alert-triangle" tone="waiting" size={20} /> : null}
        <View className="shrink">
          <Text variant="label">{text}</Text>
          {status === "failed" ? (
            <Text variant="detail">{t(`tmux.history.${needsSsh ? "needsSsh" : "retry"}`)}</Text>
          ) : null}
        </View>
      </Touchable>
    </Unfocusable>
  );
}
