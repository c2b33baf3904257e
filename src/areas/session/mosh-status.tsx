import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { Icon } from "~/components/icon";
import { showConfirm } from "~/components/sheets/confirm";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { Touchable } from "~/components/touchable";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useAttempt } from "~/hooks/use-attempt";
import { useLocked } from "~/hooks/use-lock";
import { useOnline } from "~/hooks/use-online";
import { useConnections } from "~/hooks/use-sessions";
import type { MoshShell } from "~/mosh/mosh-shell";
import type { Session } from "~/session/session";

/**
 * Says how long a Mosh server has been silent. It lies over the terminal, because a banner would resize that, and only
 * the server can draw it at a new size.
 */
export function MoshSilence({ session, mosh }: { session: Session; mosh: MoshShell }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { silentSince, typingPaused, keysDropped } = useStore(mosh.status);
  const isSilent = silentSince !== null;
  const warning = typingPaused ? t("mosh.typingPaused") : keysDropped ? t("mosh.keysDropped") : undefined;
  useAnnouncement(useLocked() ? undefined : warning);
  if (!isSilent && !warning) return null;

  async function offerNewShell() {
    const confirmed = await showConfirm({
      title: t("errors.stalled"),
      message: t(session.isInTmux ? "mosh.newShell.helpInTmux" : "mosh.newShell.help"),
      confirm: t("mosh.newShell.confirm"),
      destructive: !session.isInTmux,
    });
    if (confirmed && session.shell?.mosh === mosh) session.connect();
  }

  return (
    <Touchable
      className="absolute right-2 top-2 min-h-11 max-w-[90%] flex-row items-center gap-3 rounded-lg border-2 border-ink bg-ground px-3 py-1"
      onPress={() => (isSilent ? attempt(offerNewShell) : mosh.status.setState({ keysDropped: false }))}
    >
      <Icon name={isSilent ? "wifi-off" : "alert-triangle"} tone="waiting" size={20} />
      <View className="shrink">
        {isSilent ? <SilentFor since={silentSince} /> : null}
        {warning ? <Text variant={isSilent ? "detail" : "label"}>{warning}</Text> : null}
      </View>
    </Touchable>
  );
}

function SilentFor({ since }: { since: number }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(0, (now - since) / 1000);
  const [unit, length] =
    seconds < 120
      ? (["seconds", 1] as const)
      : seconds < 7200
        ? (["minutes", 60] as const)
        : (["hours", 3600] as const);
  const time = t(`mosh.time.${unit}`, { amount: Math.floor(seconds / length) });
  return <Text variant="label">{t("mosh.silentFor", { time })}</Text>;
}

/** A Mosh tab's terminal does not need SSH, so only its other views say that SSH is down. */
export function SshDownBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { connection } = session;
  const isDown = useConnections().includes(connection) && !connection.isNeeded && (connection.ssh?.stalled ?? true);
  return online && isDown ? (
    <Banner tone="waiting" icon="info" text={t("mosh.sshDown")} detail={t("mosh.sshDownHelp")}>
      <TextButton label={t("session.reconnect")} onPress={() => connection.reconnect()} />
    </Banner>
  ) : null;
}
