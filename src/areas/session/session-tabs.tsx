import { memo, useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, ScrollView, View } from "react-native";
import { Icon } from "~/components/icon";
import { ProductionTag } from "~/components/production";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useSessions } from "~/hooks/use-sessions";
import type { Session } from "~/session/session";
import { useTabLook } from "./use-tab-look";

/** At least this many tabs are in view at once. Any others scroll in. */
const TABS_IN_VIEW = 3;
/** With less room than this, a tab has smaller type and shows only what tells it from the others. */
const ROOMY_WIDTH = 130;
/** Names such as web-01 and web-02 differ at the end, so a name that is cut short keeps this many last characters. */
const KEPT_ENDING = 3;

interface SessionTabsProps {
  selected?: Session;
  /** While this function stays the same, a change in one tab does not draw the others again. */
  onSelect: (session: Session) => void;
}

export function SessionTabs({ selected, onSelect }: SessionTabsProps) {
  const { t } = useTranslation();
  const { all } = useSessions();
  const scroller = useRef<ScrollView>(null);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const [width, setWidth] = useState(0);
  const middle = selected && middles[selected.id];
  const share = width / Math.min(all.length, TABS_IN_VIEW);
  const isCompact = width > 0 && share < ROOMY_WIDTH;

  const place = useCallback(
    ({ id }: Session, box: LayoutRectangle) => setMiddles((known) => ({ ...known, [id]: box.x + box.width / 2 })),
    [],
  );

  useEffect(() => {
    if (middle !== undefined) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label={t("session.tabs")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="flex-1"
      contentContainerStyle={isCompact ? { width: share * all.length } : undefined}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {all.map((session) => (
        <Tab
          key={session.id}
          session={session}
          title={session.title}
          selected={session === selected}
          isCompact={isCompact}
          onSelect={onSelect}
          onPlaced={place}
        />
      ))}
    </ScrollView>
  );
}

interface TabProps {
  session: Session;
  /** The title is a prop of its own, since it can change within one session. */
  title: string;
  selected: boolean;
  isCompact: boolean;
  onSelect: (session: Session) => void;
  onPlaced: (session: Session, box: LayoutRectangle) => void;
}

const Tab = memo(function Tab({ session, title, selected, isCompact, onSelect, onPlaced }: TabProps) {
  const { icon, tone, needsIcon, isUnread, isProduction, windowTitle, accessibleName } = useTabLook(session);
  const name = Array.from(title.replaceAll(" ", "\u00a0"));
  const type = {
    variant: isCompact ? "detail" : "label",
    tone: selected ? "ink" : "muted",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={accessibleName}
      onPress={() => onSelect(session)}
      onLayout={({ nativeEvent }) => onPlaced(session, nativeEvent.layout)}
      className={`min-h-11 min-w-11 flex-row items-center border-b-2 ${selected ? "border-ink" : "border-ground"} ${
        isCompact ? "justify-center gap-1 px-1" : "max-w-56 gap-2 px-3"
      }`}
      // Compact tabs share the room by the length of their names, within limits.
      style={isCompact ? { flex: Math.min(Math.max(name.length, 6), 10) + (needsIcon ? 4 : 2) } : undefined}
    >
      {needsIcon || !isCompact ? <Icon name={icon} tone={tone} size={isCompact ? 12 : 16} /> : null}
      <View className="shrink">
        <View className="flex-row">
          <Text {...type} className="shrink">
            {name.slice(0, -KEPT_ENDING).join("")}
          </Text>
          <Text {...type} className="shrink-0">
            {name.slice(-KEPT_ENDING).join("")}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          {isProduction ? <ProductionTag /> : null}
          {windowTitle && !isCompact ? (
            <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1} className="shrink">
              {windowTitle}
            </Text>
          ) : null}
        </View>
      </View>
      {isUnread ? <View className="absolute right-1 top-1.5 h-2 w-2 rounded-full bg-accent" /> : null}
      {isCompact ? <View className="absolute inset-y-3.5 right-0 w-px bg-line" /> : null}
    </Touchable>
  );
});
