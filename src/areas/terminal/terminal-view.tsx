import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { showLink } from "~/components/sheets/link";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { usePage } from "~/hooks/use-page";
import { useSetting } from "~/hooks/use-stored";
import { clampFontSize } from "~/terminal/look";
import type { PageCommand, PageEvent, SelectionBounds } from "~/terminal/protocol";
import type { Terminal } from "~/terminal/terminal";
import { html } from "~/webviews/generated/terminal";
import { SelectionMenu } from "./selection-menu";
import { shortcutPressed } from "./use-shortcuts";
import { useTerminalLook } from "./use-terminal-look";
import { useTerminalPage } from "./use-terminal-page";
import { useTerminalPaste } from "./use-terminal-paste";

interface TerminalViewProps {
  terminal: Terminal;
  /** False while another tab or screen covers it. */
  visible: boolean;
  /** Whether it should have the keyboard. */
  focused: boolean;
  /** The user tapped into it. */
  onFocus?: () => void;
  /** The accessible name, if not "Terminal". */
  label?: string;
}

/** Shows a terminal, filling its parent. It can be unmounted at any time: the next one rebuilds the screen. */
export function TerminalView(props: TerminalViewProps) {
  return <TerminalPage key={props.terminal.id} {...props} />;
}

function TerminalPage({ terminal, visible, focused, onFocus, label }: TerminalViewProps) {
  const { t } = useTranslation();
  const look = useTerminalLook();
  const attempt = useAttempt();
  const copy = useCopy();
  const paste = useTerminalPaste(terminal);
  const [, setFontSize] = useSetting("fontSize");
  const [selection, setSelection] = useState<SelectionBounds | null>(null);
  const { view, page } = usePage<PageCommand, PageEvent>({ html, label: label ?? t("terminal.title"), onMessage });
  useTerminalPage(terminal, page, { look, visible, focused });

  function onMessage(event: PageEvent) {
    switch (event.type) {
      case "focused":
        return onFocus?.();
      case "tapped":
        return page?.focus();
      case "paste":
        return paste(event.text);
      case "copy":
        return event.text && copy(event.text);
      case "share":
        return event.text && attempt(() => Share.share({ message: event.text }));
      case "shortcut":
        return event.shortcut === "paste" ? paste() : shortcutPressed.emit(event.shortcut);
      case "link":
        return void showLink(event);
      case "pinched":
        return setFontSize(clampFontSize(event.fontSize));
      case "selected":
        return setSelection(event.bounds);
      default:
        return terminal.receive(event);
    }
  }

  function act(action: "copy" | "paste" | "share" | "all") {
    if (action !== "all") setSelection(null);
    page?.post({ type: "selection", action: action === "paste" ? "clear" : action });
    if (action === "paste") paste();
  }

  return (
    <View className="flex-1 overflow-hidden" style={{ backgroundColor: look.palette.background }}>
      {view}
      {selection ? <SelectionMenu bounds={selection} onAction={act} /> : null}
    </View>
  );
}
