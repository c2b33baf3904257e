import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { showActions } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { typedPaths } from "~/files/terminal-paths";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { PickedFile } from "~/services/device-files";
import type { Session } from "~/session/session";
import { SENT_FOLDER, sendToTerminal } from "~/transfers/send-to-terminal";
import { newUploadQuestions } from "./upload-questions";

/** Gives the action that lets the user pick photos or files, uploads them, and types their paths into the terminal. */
export function useSendToTerminal(session: Session): () => void {
  const { t } = useTranslation();
  const { files, transfers, services } = useCore();
  const attempt = useAttempt();

  async function send(picked: PickedFile[]): Promise<void> {
    if (picked.length === 0) return;
    showToast(t("files.send.sending", { folder: `~/${SENT_FOLDER}` }));
    await sendToTerminal(transfers, {
      session,
      access: files.on(session.connection).user,
      files: picked,
      askAboutFile: newUploadQuestions(session.host.id, picked.length > 1).aboutFile,
      mayInsertLate: (paths) =>
        showConfirm({
          aboutHostIds: [session.host.id],
          title: t("transfers.done.up"),
          message: t("files.send.late", { tab: session.title }),
          detail: <CodeBlock>{typedPaths(paths)}</CodeBlock>,
          confirm: t("files.insertPath"),
        }),
    });
  }

  return () =>
    attempt(() =>
      showActions(
        t("files.send.title"),
        [
          { icon: "image", label: t("files.send.photos"), run: () => services.files.pickPhotos().then(send) },
          {
            icon: "file",
            label: t("common.chooseFiles"),
            run: () => services.files.pick({ multiple: true }).then(send),
          },
        ],
        [session.host.id],
      ),
    );
}
