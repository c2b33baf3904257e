import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "~/components/icon-button";
import { Unfocusable } from "~/components/unfocusable";
import { useBackHandler } from "~/hooks/use-back-handler";
import type { Terminal } from "~/terminal/terminal";
import { ComposeLine } from "./compose-line";
import { FontSizeStepper } from "./font-size-stepper";
import { KeyRow } from "./key-row";
import { KeyboardButton } from "./keyboard-button";
import { SearchLine } from "./search-line";
import { useTerminalPaste } from "./use-terminal-paste";

/** From a phone on its side upward, where height is scarce, the keys and the tools share a row. */
const ONE_ROW_WIDTH = 640;

interface KeyToolbarProps {
  terminal: Terminal;
  /** The session's `IconButton`s. Five fit on the narrowest phone. */
  children?: ReactNode;
}

/** The keys that a soft keyboard lacks, and the terminal's tools. */
export function KeyToolbar({ terminal, children }: KeyToolbarProps) {
  const { t } = useTranslation();
  const oneRow = useWindowDimensions().width >= ONE_ROW_WIDTH;
  const paste = useTerminalPaste(terminal);
  const [tools, setTools] = useState<"session" | "text" | "compose" | "search">("session");
  const hasField = tools === "compose" || tools === "search";
  // In React Native, a growing child makes a row that should fit its content take all the room.
  const buttons = `shrink flex-row flex-wrap items-center justify-between ${oneRow ? "" : "grow"}`;

  useBackHandler(tools !== "session", () => setTools("session"));

  function close() {
    if (hasField) terminal.setKeyboard(true);
    setTools("session");
  }

  return (
    <View className={`border-t border-line bg-ground ${oneRow ? "flex-row items-center" : "flex-col-reverse"}`}>
      <KeyRow terminal={terminal} className={`border-line ${oneRow ? "flex-1 border-r" : "border-t"}`} />
      <View className={`flex-row items-center ${oneRow && hasField ? "flex-1" : ""}`}>
        {tools === "session" ? (
          <Unfocusable className={buttons}>
            <KeyboardButton terminal={terminal} />
            <IconButton icon="type" label={t("terminal.toolbar.textTools")} onPress={() => setTools("text")} />
            {children}
          </Unfocusable>
        ) : (
          <Unfocusable>
            <IconButton icon="x" label={t("terminal.toolbar.closeTools")} onPress={close} />
          </Unfocusable>
        )}
        {tools === "text" ? (
          <Unfocusable className={buttons}>
            <IconButton icon="clipboard" label={t("terminal.paste.action")} onPress={() => paste()} />
            <IconButton icon="edit-3" label={t("terminal.compose.open")} onPress={() => setTools("compose")} />
            <IconButton icon="search" label={t("terminal.search.open")} onPress={() => setTools("search")} />
            <FontSizeStepper />
          </Unfocusable>
        ) : null}
        {tools === "compose" ? <ComposeLine terminal={terminal} /> : null}
        {tools === "search" ? <SearchLine terminal={terminal} /> : null}
      </View>
    </View>
  );
}
