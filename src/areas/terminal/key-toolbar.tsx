import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import { Unfocusable } from "~/components/unfocusable";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useSetting } from "~/hooks/use-stored";
import type { Modifier } from "~/terminal/latches";
import type { Terminal } from "~/terminal/terminal";
import { splitKeys } from "~/terminal/toolbar-layout";
import { ComposeLine } from "./compose-line";
import { FontSizeStepper } from "./font-size-stepper";
import { KEY_SIZE, MainKeys, OtherKeys } from "./key-row";
import { KeyboardIcon } from "./keyboard-icon";
import { SearchLine } from "./search-line";
import { type Tool, ToolTile } from "./tool-tile";
import { useShortcuts } from "./use-shortcuts";
import { useTerminalPaste } from "./use-terminal-paste";

/** From this width, Search has a button in the row, and a text field shares the row with the keys. */
const WIDE = 640;
const LEAST_TILE_WIDTH = 84;

type Mode = "mainKeys" | "otherKeys" | "tools" | "fontSize" | "compose" | "search";

interface KeyToolbarProps {
  terminal: Terminal;
  /** These tools follow the terminal's own in the panel. */
  tools: Tool[];
}

/**
 * Draws one row with the keys that a soft keyboard lacks. Its last button shows the other keys in that row, and a panel
 * of tools. The panel lies over the foot of the toolbar's parent, so that opening it resizes no terminal.
 */
export function KeyToolbar({ terminal, tools }: KeyToolbarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const hasKeyboard = useKeyboardState((keyboard) => keyboard.isVisible);
  const paste = useTerminalPaste(terminal);
  const [chosenKeys] = useSetting("toolbarKeys");
  const [mode, setMode] = useState<Mode>("mainKeys");

  const isWide = width >= WIDE;
  const isExpanded = mode === "tools" || mode === "otherKeys";
  const hasField = mode === "compose" || mode === "search";
  const hasLine = hasField || mode === "fontSize";
  // A composed line still needs Tab and Ctrl-C, so it alone takes a second row on a narrow screen.
  const hasKeys = isWide || !hasLine || mode === "compose";
  const hasSearchButton = isWide && !hasLine;
  const rowWidth = isWide && hasLine ? width / 2 : width;
  const keys = splitKeys(chosenKeys, Math.floor(rowWidth / KEY_SIZE) - (hasSearchButton ? 3 : 2));

  useBackHandler(mode !== "mainKeys", close);
  useShortcuts((shortcut) => shortcut === "search" && setMode("search"));
  // Typing closes the panel. Enter also brings Ctrl-C back, unless that would let go of a locked modifier.
  const noteTyping = useEffectEvent((typed: string) => {
    const isLocked = keys.other.some(
      (key) => (key === "ctrl" || key === "alt") && terminal.latches.state.getState()[key] === "locked",
    );
    setMode(keys.other.length === 0 || (typed === "\r" && !isLocked) ? "mainKeys" : "otherKeys");
  });
  useEffect(
    () => (isExpanded ? terminal.typed.subscribe((typed) => noteTyping(typed)) : undefined),
    [isExpanded, terminal],
  );
  useLatchRelease(terminal, "ctrl", isExpanded || (hasKeys && keys.main.includes("ctrl")));
  useLatchRelease(terminal, "alt", isExpanded || (hasKeys && keys.main.includes("alt")));

  function close() {
    if (hasField) terminal.setKeyboard(true);
    setMode("mainKeys");
  }

  const ownTools: Tool[] = [
    { icon: "search", label: t("common.search"), run: () => setMode("search") },
    { icon: "edit-3", label: t("toolbar.compose"), run: () => setMode("compose") },
    { icon: "type", label: t("toolbar.fontSize"), run: () => setMode("fontSize") },
    { icon: <KeyboardIcon />, label: t("toolbar.keyboard"), run: () => terminal.setKeyboard(!hasKeyboard) },
  ];

  return (
    <>
      <View className={`border-t border-line bg-ground ${isWide ? "flex-row items-center" : ""}`}>
        {hasLine ? (
          <View className={`flex-row items-center justify-between ${isWide ? "flex-1 border-r border-line" : ""}`}>
            <Unfocusable>
              <IconButton compact icon="x" label={t("common.close")} onPress={close} />
            </Unfocusable>
            {mode === "compose" ? <ComposeLine terminal={terminal} /> : null}
            {mode === "search" ? <SearchLine terminal={terminal} onClose={close} /> : null}
            {mode === "fontSize" ? (
              <Unfocusable className="flex-1 flex-row items-center">
                <Text variant="label" numberOfLines={1} className="flex-1 px-1">
                  {t("terminal.fontSize.title")}
                </Text>
                <FontSizeStepper />
              </Unfocusable>
            ) : null}
          </View>
        ) : null}
        {hasKeys ? (
          <Unfocusable role="toolbar" aria-label={t("toolbar.keys")} className={`flex-row ${isWide ? "flex-1" : ""}`}>
            {isExpanded && keys.other.length > 0 ? (
              <OtherKeys terminal={terminal} keys={keys.other} onLatched={() => setMode("otherKeys")} />
            ) : (
              <MainKeys terminal={terminal} keys={keys.main} />
            )}
            <View className="my-3 -mr-px w-px bg-line" />
            {hasSearchButton ? (
              <IconButton compact icon="search" label={t("terminal.search.open")} onPress={() => setMode("search")} />
            ) : null}
            <IconButton compact icon="clipboard" label={t("common.paste")} onPress={() => paste()} />
            <IconButton
              compact
              icon={isExpanded ? "x" : "grid"}
              tone={isExpanded ? "accent" : "ink"}
              label={t(isExpanded ? "toolbar.less" : "toolbar.more")}
              onPress={() => {
                close();
                if (!isExpanded) setMode("tools");
              }}
            />
          </Unfocusable>
        ) : null}
      </View>
      {mode === "tools" ? <ToolPanel tools={[...ownTools, ...tools]} width={width} onChosen={close} /> : null}
    </>
  );
}

/** Lets go of a latch once its key has left the toolbar, where nothing would show it or turn it off. */
function useLatchRelease(terminal: Terminal, modifier: Modifier, isOffered: boolean): void {
  useEffect(() => (isOffered ? () => terminal.latches.release(modifier) : undefined), [terminal, modifier, isOffered]);
}

function ToolPanel({ tools, width, onChosen }: { tools: Tool[]; width: number; onChosen: () => void }) {
  const { t } = useTranslation();
  const rows = Math.ceil(tools.length / Math.floor(width / LEAST_TILE_WIDTH));
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 justify-end" style={{ bottom: KEY_SIZE + 1 }}>
      <Unfocusable role="group" aria-label={t("toolbar.tools")} className="shrink border-t-2 border-ink bg-ground">
        <ScrollView keyboardShouldPersistTaps="always">
          <View className="flex-row flex-wrap pt-1">
            {tools.map((tool) => (
              <ToolTile
                key={tool.label}
                {...tool}
                columns={Math.ceil(tools.length / rows)}
                run={() => {
                  onChosen();
                  tool.run();
                }}
              />
            ))}
          </View>
          <Text variant="detail" maxFontSizeMultiplier={1.3} className="px-4 pb-2 pt-1 text-center">
            {t("toolbar.slideHint")}
          </Text>
        </ScrollView>
      </Unfocusable>
    </View>
  );
}
