import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { IconName } from "~/components/icon";
import { stateLooks } from "~/components/session-looks";
import type { Tone } from "~/constants/theme";
import { useIsProduction } from "~/hooks/use-production";
import { useSessionStatus } from "~/hooks/use-sessions";
import type { Session } from "~/session/session";
import { shownState } from "~/session/status";

interface TabLook {
  icon: IconName;
  tone: Tone;
  /** This names the state, the bell or the unread output. It is undefined for a connected tab with nothing to report. */
  news: string | undefined;
  /** This is true when the icon says more than that the tab is connected. */
  needsIcon: boolean;
  isUnread: boolean;
  isProduction: boolean;
  windowTitle: string;
  accessibleName: string;
}

export function useTabLook(session: Session): TabLook {
  const { t } = useTranslation();
  const { signals, recent } = session.terminal;
  const state = shownState(useSessionStatus(session));
  const wantsAttention = useStore(signals.wantsAttention);
  const isUnread = useStore(recent.isUnread);
  const isProduction = useIsProduction(session.host.id);
  const stateName = t(`session.states.${state}`);
  const mark = wantsAttention ? t("tabs.attention") : isUnread ? t("tabs.unread") : undefined;

  return {
    ...(wantsAttention && state === "open" ? { icon: "bell", tone: "waiting" } : stateLooks[state]),
    news: state === "open" ? mark : stateName,
    needsIcon: wantsAttention || state !== "open",
    isUnread: isUnread && !wantsAttention,
    isProduction,
    windowTitle: useStore(signals.title),
    accessibleName: [session.title, stateName, isProduction && t("hosts.production.name"), mark]
      .filter(Boolean)
      .join(", "),
  };
}
