import { useTranslation } from "react-i18next";
import { useSudo } from "~/areas/sudo/use-sudo";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { sudoMayHelp } from "~/files/sudo";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import type { Viewer } from "~/viewer/viewer";

interface ViewerActions {
  retry: () => void;
  /** Gives the button that leads on from a failure. */
  remedyFor: (error: unknown) => { label: string; onPress: () => void };
  /** This is undefined for a command's output. */
  download?: () => void;
}

export function useViewerActions(viewer: Viewer): ViewerActions {
  const { t } = useTranslation();
  const { files, viewers } = useCore();
  const attempt = useAttempt();
  const offerSudo = useSudo();
  const transfers = useTransferActions();
  const { subject } = viewer;

  function continueAs(access: FileAccess | undefined): void {
    if (access === subject.access) viewer.retry();
    else if (access) viewers.open({ ...subject, access });
  }

  const retry = (): void => continueAs(files.forRetry(subject.access));
  const reopen = (): void => void viewers.open(subject);
  const sudo = (): void => attempt(async () => continueAs(await offerSudo(subject.access.connection)));
  const file = "path" in subject ? { path: subject.path, size: null } : undefined;

  return {
    retry,
    remedyFor: (error) =>
      sudoMayHelp(subject.access, error)
        ? { label: t("files.sudo.continue"), onPress: sudo }
        : { label: t("common.retry"), onPress: hasCode(error, "sourceChanged") ? reopen : retry },
    download: file && (() => transfers.download(subject.access, [file])),
  };
}
