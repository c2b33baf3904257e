import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useAttempt } from "~/hooks/use-attempt";
import { showToast } from "~/hooks/use-toast";
import type { Terminal } from "~/terminal/terminal";
import { useConfirmLines } from "./use-confirm-lines";

/** Returns a function that pastes `text`, or else the clipboard, and asks first if that would run anything. */
export function useTerminalPaste(terminal: Terminal): (text?: string) => void {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirmLines = useConfirmLines();
  const confirm = (text: string) => confirmLines(text, t("terminal.paste.message"));

  return (given) =>
    attempt(async () => {
      const text = given ?? (await Clipboard.getStringAsync());
      if (!text) return showToast(t("terminal.paste.empty"), "danger");
      const mayRun = terminal.live && terminal.pasteMayRun(text);
      if (mayRun && !(await confirm(text))) return;
      if (!terminal.live) return showToast(t("terminal.notConnected"), "danger");
      if (mayRun) terminal.runText(text);
      else terminal.paste(text);
    });
}
