import { useTranslation } from "react-i18next";
import type { FileAccess } from "~/files/file-access";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { RemotePath } from "~/ssh/sftp";
import { askInTurn } from "~/transfers/questions";
import type { RemoteFile } from "~/transfers/download";
import { showSaveQuestion } from "./save-question-sheet";

interface TransferActions {
  download(access: FileAccess, files: readonly RemoteFile[]): void;
  /** Opens the device's picker, and asks before replacing anything. */
  upload(access: FileAccess, folder: RemotePath): void;
}

export function useTransferActions(): TransferActions {
  const { t } = useTranslation();
  const { transfers, services } = useCore();
  const attempt = useAttempt();

  return {
    download(access, files) {
      transfers.download(access, files);
      if (files.length > 1) showToast(t("transfers.downloading", { count: files.length }));
    },

    upload: (access, folder) =>
      attempt(async () => {
        const files = await services.files.pick({ multiple: true });
        const ask = askInTurn(async (question, path, signal) => {
          const answer = await showSaveQuestion({ question, path, several: files.length > 1 }, signal);
          // Whoever dismisses the sheet does not want the same one again for every other file.
          return { yes: answer?.choice === "yes", forAll: answer?.forAll ?? !signal.aborted };
        });
        transfers.upload(access, folder, files, ask);
      }),
  };
}
