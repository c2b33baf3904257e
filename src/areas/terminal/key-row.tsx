import * as Haptics from "expo-haptics";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "~/components/icon";
import { Touchable } from "~/components/touchable";
import { useSetting } from "~/hooks/use-stored";
import { ArrowSlide } from "~/terminal/arrow-slide";
import type { Modifier } from "~/terminal/latches";
import type { Terminal } from "~/terminal/terminal";
import { KEY_CAPS, repeatsWhenHeld, TMUX_PREFIX_CODES, type ToolbarKey } from "~/terminal/toolbar-keys";
import { KeyCap, useKeyName } from "./key-cap";

const REPEAT = { afterMs: 300, everyMs: 50 };
export const KEY_SIZE = 44;
const KEY_BOX = "h-11 min-w-11 shrink grow items-center justify-center rounded-lg";
const LATCHES = {
  off: { box: "", tone: "ink" },
  once: { box: "bg-ink", tone: "ground" },
  locked: { box: "border-b-4 border-ink bg-accent", tone: "ground" },
} as const;

function tick() {
  // A device with no vibrator is no reason to lose a key.
  Haptics.selectionAsync().catch(() => {});
}

type KeyProps<Name> = Omit<KeysProps, "keys"> & { name: Name };

function ModifierKey({ terminal, name, onLatched }: KeyProps<Modifier>) {
  const { t } = useTranslation();
  const latch = useStore(terminal.latches.state, (state) => state[name]);
  return (
    <Touchable
      role="switch"
      aria-checked={latch !== "off"}
      aria-label={latch === "locked" ? t("toolbar.locked", { key: KEY_CAPS[name] }) : KEY_CAPS[name]}
      className={`${KEY_BOX} ${LATCHES[latch].box}`}
      onPress={() => {
        terminal.latches.step(name);
        onLatched?.();
        tick();
      }}
    >
      <KeyCap name={name} tone={LATCHES[latch].tone} />
    </Touchable>
  );
}

function Key({ terminal, name }: KeyProps<Exclude<ToolbarKey, Modifier>>) {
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

  function hold() {
    press();
    setHeld(true);
  }

  return (
    <Touchable
      aria-label={keyName(name)}
      className={KEY_BOX}
      delayLongPress={REPEAT.afterMs}
      onPress={press}
      // Any other key waits for the finger to lift, so that resting on Ctrl-C before a slide interrupts nothing.
      onLongPress={repeatsWhenHeld(name) ? hold : undefined}
      onPressOut={() => setHeld(false)}
    >
      <KeyCap name={name} />
    </Touchable>
  );
}

interface KeysProps {
  terminal: Terminal;
  keys: ToolbarKey[];
  onLatched?: () => void;
}

function Keys({ keys, ...props }: KeysProps) {
  return keys.map((name) =>
    name === "ctrl" || name === "alt" ? (
      <ModifierKey key={name} name={name} {...props} />
    ) : (
      <Key key={name} name={name} {...props} />
    ),
  );
}

/** Draws the keys that fit the row. A finger that slides over them sends arrow keys, as on a trackpad. */
export function MainKeys({ terminal, keys }: KeysProps) {
  const slide = useRef<ArrowSlide>(null);
  const pointOf = ({ nativeEvent }: GestureResponderEvent) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

  function start(event: GestureResponderEvent) {
    // Two thumbs that overlap in time are typing, and the distance between them is no slide.
    slide.current = event.nativeEvent.touches.length === 1 ? new ArrowSlide(pointOf(event)) : null;
    return false;
  }

  function move(event: GestureResponderEvent) {
    const arrows = slide.current?.moveTo(pointOf(event)) ?? [];
    for (const arrow of arrows) terminal.press(arrow);
    if (arrows.length > 0) tick();
  }

  return (
    <View
      className="flex-1 flex-row overflow-hidden"
      onStartShouldSetResponderCapture={start}
      onMoveShouldSetResponderCapture={(event) => Boolean(slide.current?.startsAt(pointOf(event)))}
      onResponderMove={move}
      onResponderTerminationRequest={() => false}
    >
      <Keys terminal={terminal} keys={keys} />
    </View>
  );
}

/** Draws the keys that do not fit the row, which scroll if they must. */
export function OtherKeys(props: KeysProps) {
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View className="flex-1 bg-wash">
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
        <View className="grow flex-row">
          <Keys {...props} />
        </View>
      </ScrollView>
      {contentWidth - width - offset > KEY_SIZE / 2 ? (
        <View className="pointer-events-none absolute inset-y-0 right-0 justify-center bg-wash">
          <Icon name="chevron-right" tone="muted" size={12} />
        </View>
      ) : null}
    </View>
  );
}
