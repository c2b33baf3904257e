import { useTranslation } from "react-i18next";
import { useSudo } from "~/areas/sudo/use-sudo";
import { showSaveQuestion } from "~/areas/transfers/save-question-sheet";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { askToDiscard } from "~/components/sheets/discard";
import type { TextFile } from "~/files/text/text-file";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";

interface EditorActions {
  save(): Promise<void>;
  /** Asks first if there are unsaved changes. */
  reload(): Promise<void>;
  /** Asks first, and resolves with whether the user let go of the changes. */
  discard(): Promise<boolean>;
  /** Does what has just failed again, as root. */
  continueWithSudo(): Promise<void>;
  download(): void;
}

export function useEditorActions(file: TextFile): EditorActions {
  const { t } = useTranslation();
  const { editor } = useCore();
  const offerSudo = useSudo();
  const transfers = useTransferActions();

  async function save() {
    let wantsReload = false;
    const saved = await file.save(async (question) => {
      const answer = await showSaveQuestion({ question, path: file.path });
      wantsReload = answer?.choice === "reload";
      return answer?.choice === "yes";
    });
    if (saved) showToast(t("editor.saved"));
    if (wantsReload) await reload();
  }

  async function reload() {
    const agreed = !file.state.getState().dirty || (await askToDiscard(t, t("editor.reloadHelp")));
    if (agreed) await file.load();
  }

  async function discard() {
    // A save that ran on behind the question could make it untrue.
    const wasSaving = file.stopSaving();
    const agreed = await askToDiscard(t, t(file.mayBeSaved ? "editor.mayBeSaved" : "common.discard.message"));
    if (agreed) editor.close(file);
    else if (wasSaving) void file.whenIdle().then(() => (editor.state.getState().file === file ? save() : undefined));
    return agreed === true;
  }

  async function continueWithSudo() {
    const { access, failure } = file.state.getState();
    const root = await offerSudo(access.connection);
    if (!root) return;
    file.actAs(root);
    await (failure?.of === "save" ? save() : reload());
  }

  const download = () => transfers.download(file.state.getState().access, [{ path: file.path, size: null }]);
  return { save, reload, discard, continueWithSudo, download };
}
