import * as Haptics from "expo-haptics";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "~/components/icon";
import { Touchable } from "~/components/touchable";
import { Unfocusable } from "~/components/unfocusable";
import { useSetting } from "~/hooks/use-stored";
import type { Modifier, Terminal } from "~/terminal/terminal";
import { KEY_CAPS, repeatsWhenHeld, TMUX_PREFIX_CODES, type ToolbarKey } from "~/terminal/toolbar-keys";
import { KeyCap, useKeyName } from "./key-cap";

const REPEAT = { afterMs: 300, everyMs: 50 };
const HALF_A_KEY = 22;
const KEY_BOX = "h-11 min-w-11 grow items-center justify-center rounded-lg px-1";
const LATCHES = {
  off: { box: "", tone: "ink" },
  once: { box: "bg-ink", tone: "ground" },
  locked: { box: "border-b-4 border-ink bg-accent", tone: "ground" },
} as const;

function tick() {
  // A device with no vibrator is no reason to lose a key.
  Haptics.selectionAsync().catch(() => {});
}

function ModifierKey({ terminal, name }: { terminal: Terminal; name: Modifier }) {
  const { t } = useTranslation();
  const latch = useStore(terminal.state, (state) => state[name]);
  // Once its key has left the screen, nothing would show a latch or let it go.
  useEffect(() => () => terminal.unlatch(name), [terminal, name]);
  return (
    <Touchable
      role="switch"
      aria-checked={latch !== "off"}
      aria-label={latch === "locked" ? t("terminal.toolbar.locked", { key: KEY_CAPS[name] }) : KEY_CAPS[name]}
      className={`${KEY_BOX} ${LATCHES[latch].box}`}
      onPress={() => {
        terminal.latch(name);
        tick();
      }}
    >
      <KeyCap name={name} tone={LATCHES[latch].tone} />
    </Touchable>
  );
}

function Key({ terminal, name }: { terminal: Terminal; name: Exclude<ToolbarKey, Modifier> }) {
  const keyName = useKeyName();
  const [tmuxPrefix] = useSetting("tmuxPrefix");
  const [held, setHeld] = useState(false);

  const send = () => (name === "tmuxPrefix" ? terminal.type(TMUX_PREFIX_CODES[tmuxPrefix]) : terminal.press(name));
  const repeat = useEffectEvent(send);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT.everyMs);
    return () => clearInterval(timer);
  }, [held]);

  function press() {
    send();
    tick();
  }

  return (
    <Touchable
      aria-label={keyName(name)}
      className={KEY_BOX}
      delayLongPress={REPEAT.afterMs}
      onPress={press}
      onLongPress={() => {
        press();
        setHeld(repeatsWhenHeld(name));
      }}
      onPressOut={() => setHeld(false)}
    >
      <KeyCap name={name} />
    </Touchable>
  );
}

/** The keys that the user chose. Eight fit on the narrowest phone, and the rest scroll in. */
export function KeyRow({ terminal, className }: { terminal: Terminal; className?: string }) {
  const { t } = useTranslation();
  const [keys] = useSetting("toolbarKeys");
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <Unfocusable role="toolbar" aria-label={t("terminal.toolbar.keys")} className={className}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(full) => setContentWidth(full)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      >
        {keys.map((name) =>
          name === "ctrl" || name === "alt" ? (
            <ModifierKey key={name} terminal={terminal} name={name} />
          ) : (
            <Key key={name} terminal={terminal} name={name} />
          ),
        )}
      </ScrollView>
      {contentWidth - width - offset > HALF_A_KEY ? (
        <View className="pointer-events-none absolute inset-y-0 right-0 justify-center bg-ground">
          <Icon name="chevron-right" tone="muted" size={12} />
        </View>
      ) : null}
    </Unfocusable>
  );
}
