import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { showConfirm } from "~/sheets/confirm";
import type { Terminal } from "~/terminal/terminal";
import { inertText } from "~/terminal/text";
import { useAttempt } from "./use-attempt";
import { showToast } from "./use-toast";

const PREVIEW = { lines: 8, characters: 400 };

/** Returns a function that pastes `text`, or else the clipboard, and asks first if that would run anything. */
export function useTerminalPaste(terminal: Terminal): (text?: string) => void {
  const { t } = useTranslation();
  const attempt = useAttempt();

  function confirm(text: string) {
    const whole = inertText(text, "\n").replace(/\n$/, "");
    const lines = whole.split("\n");
    const start = lines.slice(0, PREVIEW.lines).join("\n").slice(0, PREVIEW.characters);
    return showConfirm({
      title: t("terminal.paste.title", { count: lines.length }),
      message: t("terminal.paste.message"),
      detail: <CodeBlock>{start === whole ? whole : `${start}\n…`}</CodeBlock>,
      confirm: t("terminal.paste.confirm"),
    });
  }

  return (given) =>
    attempt(async () => {
      const text = given ?? (await Clipboard.getStringAsync());
      if (!text) return showToast(t("terminal.paste.empty"), "danger");
      if (terminal.live && terminal.pasteWouldRun(text) && !(await confirm(text))) return;
      if (!terminal.live) return showToast(t("terminal.notConnected"), "danger");
      terminal.paste(text);
    });
}
