import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import { useSetting } from "~/hooks/use-stored";

const WAKE_TAG = "sessions";

/** While any session is live, keeps the app running off screen and, if the user wants, the screen on. */
export function useStayRunning(): void {
  const { t } = useTranslation();
  const { sessions, services } = useCore();
  const count = useStore(sessions.state, ({ live }) => live.length);
  const [keepAwake] = useSetting("keepAwake");
  const awake = keepAwake && count > 0;

  useEffect(() => {
    if (count === 0) return;
    // The notice shows on the lock screen, so it names no host.
    services.background.hold({
      channel: t("session.tabs"),
      title: t("session.background.title", { count }),
      text: t("session.background.text"),
    });
  }, [services, count, t]);

  useEffect(() => {
    if (!awake) return;
    // A system in power-saving mode may refuse, and the screen then dims as usual.
    const held = activateKeepAwakeAsync(WAKE_TAG).catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(WAKE_TAG)).catch(() => {});
  }, [awake]);
}
