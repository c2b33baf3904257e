import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePage } from "~/hooks/use-page";
import type { PageCommand, PageEvent } from "~/terminal/protocol";
import { html } from "~/webviews/generated/terminal";
import { useTerminalLook } from "./use-terminal-look";

const paint = (style: string, text: string) => `\x1b[${style}m${text}\x1b[0m`;
const PROMPT = `${paint("1;32", "me@web")}:${paint("1;34", "~")}$ `;
const CLEAR = "\x1bc";
const SAMPLE = [
  `${CLEAR}${PROMPT}tree`,
  `├─ ${paint("1;34", "logs")}  ${paint("31", "old.tgz")}`,
  `└─ ${paint("32", "run.sh")}  0O 1lI {}`,
  [1, 2, 3, 4, 5, 6].map((color) => paint(`4${color}`, "   ")).join(""),
  PROMPT,
].join("\r\n");

/** The real terminal page with a few fixed lines, drawn as the settings say. */
export function TerminalPreview() {
  const { t } = useTranslation();
  const look = useTerminalLook();
  const { view, page } = usePage<PageCommand, PageEvent>({ html, label: t("terminal.settings.preview"), onMessage });

  function onMessage(event: PageEvent) {
    if (event.type !== "fitted") return;
    page?.post({ type: "draw", entries: [{ kind: "snapshot", text: SAMPLE, size: event.size, id: 0, at: 0 }] });
  }

  useEffect(() => page?.post({ type: "look", look }), [page, look]);

  return (
    <View
      className="mx-4 h-36 max-h-[35%] overflow-hidden rounded-lg border-2 border-line p-2"
      style={{ backgroundColor: look.palette.background, pointerEvents: "none" }}
    >
      {view}
    </View>
  );
}
