import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { Icon } from "~/components/icon";
import { stateLooks } from "~/components/session-looks";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useSessions, useSessionStatus } from "~/hooks/use-sessions";
import type { Session } from "~/session/session";
import { shownState } from "~/session/status";

/** How much of the tab before the selected one stays in view. */
const PEEK = 48;

interface SessionTabsProps {
  selected?: Session;
  onSelect: (session: Session) => void;
}

export function SessionTabs({ selected, onSelect }: SessionTabsProps) {
  const { t } = useTranslation();
  const { all } = useSessions();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const { width } = useWindowDimensions();
  const offset = selected && offsets[selected.id];

  useEffect(() => {
    if (offset !== undefined) scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [offset, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label={t("session.tabs")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="flex-1"
    >
      {all.map((session) => (
        <Tab
          key={session.id}
          session={session}
          selected={session === selected}
          onPress={() => onSelect(session)}
          onPlaced={(x) => setOffsets((known) => ({ ...known, [session.id]: x }))}
        />
      ))}
    </ScrollView>
  );
}

interface TabProps {
  session: Session;
  selected: boolean;
  onPress: () => void;
  onPlaced: (x: number) => void;
}

function Tab({ session, selected, onPress, onPlaced }: TabProps) {
  const { t } = useTranslation();
  const state = shownState(useSessionStatus(session));
  const { icon, tone } = stateLooks[state];
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={`${session.title}, ${t(`session.states.${state}`)}`}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.x)}
      className={`min-h-12 max-w-52 flex-row items-center gap-2 border-b-2 px-3 ${selected ? "border-ink" : "border-ground"}`}
    >
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="label" tone={selected ? "ink" : "muted"} numberOfLines={1} className="shrink">
        {session.title}
      </Text>
    </Touchable>
  );
}
