import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmLines } from "~/areas/terminal/use-confirm-lines";
import { showConfirm } from "~/components/sheets/confirm";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { Dialogue } from "~/snippets/send";
import { placeholder } from "~/snippets/variables";
import { showSnippetValues } from "./snippet-values-sheet";

export function useSnippetDialogue(): Dialogue {
  const { t } = useTranslation();
  const confirmLines = useConfirmLines();
  const router = useRouter();
  return {
    askValues: ({ session, snippet, delivery, signal }) =>
      showSnippetValues({ snippet, delivery, target: session.title, aboutHostIds: [session.host.id] }, signal),
    confirm({ session, snippet, signal }, text, reason) {
      const message =
        reason === "insertWouldRun"
          ? t("terminal.paste.message")
          : t(`snippets.confirm.${reason}`, { name: snippet.name, target: session.title });
      return confirmLines(text, message, signal, [session.host.id]);
    },
    sayNotConnected: () => showToast(t("terminal.notConnected"), "danger"),
    async sayUnsafe({ snippet, signal }, { name, line, hazard }) {
      const place = t("snippets.place", { line, variable: placeholder(name) });
      const title = t("snippets.notSent", { name: snippet.name });
      const message = `${place} ${t(`snippets.hazards.${hazard}`)}`;
      const wantsToEdit = await showConfirm({ title, message, confirm: t("snippets.edit") }, signal);
      if (wantsToEdit) router.navigate(`/snippets/${snippet.id}`);
    },
  };
}

/** Shows the questions of startup snippets while the screens are mounted. */
export function useStartupDialogue(): void {
  const { startupSnippets } = useCore();
  const dialogue = useSnippetDialogue();
  useEffect(() => startupSnippets.attach(dialogue), [startupSnippets, dialogue]);
}
