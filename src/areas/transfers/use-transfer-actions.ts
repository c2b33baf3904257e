import { useTranslation } from "react-i18next";
import type { FileAccess } from "~/files/file-access";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { RemotePath } from "~/ssh/sftp";
import type { RemoteFile } from "~/transfers/download";
import { MOST_ENTRIES } from "~/transfers/folder/plan";
import { newUploadQuestions } from "./upload-questions";

interface TransferActions {
  download(access: FileAccess, files: readonly RemoteFile[]): void;
  /** Opens the device's picker, and asks before replacing anything. */
  upload(access: FileAccess, folder: RemotePath): void;
  uploadFolder(access: FileAccess, parent: RemotePath): void;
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
        transfers.upload(
          access,
          folder,
          files,
          newUploadQuestions(access.connection.host.id, files.length > 1).aboutFile,
        );
      }),

    uploadFolder: (access, parent) =>
      attempt(async () => {
        const onChosen = () => showToast(t("transfers.listing"));
        const folder = await services.files.pickFolder({ mostEntries: MOST_ENTRIES, onChosen });
        if (folder) transfers.uploadFolder(access, parent, folder, newUploadQuestions(access.connection.host.id, true));
      }),
  };
}
