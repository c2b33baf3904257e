import { useTranslation } from "react-i18next";
import { useConfirmLines } from "~/areas/terminal/use-confirm-lines";
import { showToast } from "~/hooks/use-toast";
import type { Dialogue } from "~/snippets/send";
import { showSnippetValues } from "./snippet-values-sheet";

export function useSnippetDialogue(): Dialogue {
  const { t } = useTranslation();
  const confirmLines = useConfirmLines();
  return {
    askValues: ({ session, snippet, delivery, signal }) =>
      showSnippetValues({ snippet, delivery, target: session.title }, signal),
    confirm({ session, snippet, signal }, text, doubt) {
      const message =
        doubt === "insertWouldRun"
          ? t("terminal.paste.message")
          : t(`snippets.confirm.${doubt}`, { name: snippet.name, target: session.title });
      return confirmLines(text, message, signal);
    },
    sayNotConnected: () => showToast(t("terminal.notConnected"), "danger"),
  };
}
