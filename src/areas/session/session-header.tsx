import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useShortcuts } from "~/areas/terminal/use-shortcuts";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { Icon } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useCore } from "~/hooks/use-core";
import { useGoBack } from "~/hooks/use-go-back";
import { useOnline } from "~/hooks/use-online";
import { useSessions } from "~/hooks/use-sessions";
import type { Session } from "~/session/session";
import type { Pane } from "~/session/workspace";
import { tabFor } from "~/terminal/shortcuts";
import { SessionTabs } from "./session-tabs";
import { showTabSwitcher } from "./tab-switcher-sheet";
import { useCanSplit } from "./use-layout";
import { useSessionMenu } from "./use-session-menu";
import { useTabActions } from "./use-tab-actions";
import { useTabLook } from "./use-tab-look";

/** With a hardware keyboard, the system may report a strip of suggestions as a keyboard that is lower than this. */
const LEAST_KEYBOARD_HEIGHT = 120;
/** A phone on its side with the keyboard up has a few rows left, and they all go to the terminal. */
const CRAMPED_HEIGHT = 260;
/** On a narrower screen, further tabs take the places of New tab and the menu, which the switcher and toolbar also have. */
const WIDE = 640;

/** Draws the tabs. While a phone's keyboard is up in a terminal, they shrink to one line of text. */
export function SessionHeader({ pane: { session, view } }: { pane: Pane }) {
  const { t } = useTranslation();
  const { workspace } = useCore();
  const { all } = useSessions();
  const { newTab, disconnect } = useTabActions();
  const showMenu = useSessionMenu(session);
  const goBack = useGoBack();
  const online = useOnline();
  const isTablet = useCanSplit();
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const select = useCallback((tab: Session) => workspace.show(tab), [workspace]);

  useShortcuts((shortcut) => {
    const target = tabFor(shortcut, all, session);
    if (target) workspace.show(target);
    else if (shortcut === "newTab" && online) newTab();
    else if (shortcut === "closeTab") disconnect(session);
    else if (shortcut === "switcher") void showTabSwitcher({});
  });

  if (keyboardHeight >= LEAST_KEYBOARD_HEIGHT) {
    if (height - keyboardHeight < CRAMPED_HEIGHT) return null;
    if (view === "terminal" && !isTablet) return <TitleLine session={session} all={all} />;
  }

  return (
    <View className="flex-row items-center border-b border-line">
      <IconButton compact icon="arrow-left" label={t("common.back")} onPress={goBack} />
      <SessionTabs selected={session} onSelect={select} />
      <TransfersButton compact />
      {all.length < 2 || width >= WIDE ? (
        <IconButton compact icon="plus" label={t("session.newTab")} disabled={!online} onPress={newTab} />
      ) : null}
      <Touchable
        aria-label={t("tabs.showAll", { amount: all.length })}
        className="h-11 w-11 items-center justify-center"
        onPress={() => void showTabSwitcher({})}
      >
        <View className="h-5 min-w-5 items-center justify-center rounded border-2 border-ink px-0.5">
          <Text variant="detail" tone="ink" maxFontSizeMultiplier={1}>
            {all.length}
          </Text>
        </View>
      </Touchable>
      {all.length < 3 || width >= WIDE || view !== "terminal" ? (
        <IconButton compact icon="more-vertical" label={t("session.menu")} onPress={showMenu} />
      ) : null}
    </View>
  );
}

/**
 * Says which server gets the keys, and which other tabs have news. The line is lower than a thumb needs, so its button
 * reaches down over the corner of what follows it.
 */
function TitleLine({ session, all }: { session: Session; all: readonly Session[] }) {
  const { t } = useTranslation();
  const { icon, tone, windowTitle, accessibleName } = useTabLook(session);

  function hideKeyboard() {
    session.terminal.setKeyboard(false);
    Keyboard.dismiss();
  }

  return (
    <View pointerEvents="box-none" className="z-10 -mb-5 pb-5">
      <View
        accessible
        role="heading"
        aria-label={accessibleName}
        className="min-h-6 flex-row items-center gap-2 overflow-hidden bg-wash pl-11 pr-3"
      >
        <Icon name={icon} tone={tone} size={12} />
        <Text variant="detail" tone="ink" numberOfLines={1} className="max-w-[60%]">
          {session.title}
        </Text>
        <Text variant="detail" numberOfLines={1} className="flex-1">
          {windowTitle}
        </Text>
        {all.map((other) => (other === session ? null : <OtherTabMark key={other.id} session={other} />))}
      </View>
      <Touchable
        aria-label={t("toolbar.hideKeyboard")}
        className="absolute inset-y-0 left-0 w-11 items-center justify-center pb-5"
        onPress={hideKeyboard}
      >
        <Icon name="chevron-down" size={20} />
      </Touchable>
    </View>
  );
}

function OtherTabMark({ session }: { session: Session }) {
  const { icon, tone, needsIcon, isUnread } = useTabLook(session);
  if (needsIcon) return <Icon name={icon} tone={tone} size={12} />;
  return isUnread ? <View className="h-2 w-2 rounded-full bg-accent" /> : null;
}
