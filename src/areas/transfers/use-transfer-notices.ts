import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useOpenSheets } from "~/components/sheets/registry";
import { showSaveOrShare } from "~/components/sheets/save-or-share";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useLocked } from "~/hooks/use-lock";
import { showToast } from "~/hooks/use-toast";
import { baseName, displayPath } from "~/ssh/remote-path";
import type { Transfer } from "~/transfers/transfer";
import { newUploadQuestions } from "./upload-questions";

/**
 * Tells of transfers that end, and lets restored uploads ask their questions, over whichever screen is in front. A lone
 * download offers Save and Share.
 */
export function useTransferNotices(): void {
  const { t } = useTranslation();
  const { transfers } = useCore();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const listInView = usePathname() === "/transfers";
  const locked = useLocked();
  const offering = useRef(false);

  const tell = useEffectEvent(({ id, state, direction, alone, remotePath, error, files }: Transfer) => {
    const name = displayPath(baseName(remotePath));
    if (state === "failed" && !listInView)
      showToast(t("transfers.failed", { name, cause: errorText(error) }), "danger");
    if (state === "done" && files?.failed) {
      return listInView ? undefined : showToast(t("transfers.failures.toast", { name, count: files.failed }), "danger");
    }
    if (state !== "done" || !alone) return;
    if (direction === "up") return showToast(t("transfers.uploaded", { name }));

    const covered = locked || AppState.currentState !== "active" || useOpenSheets.getState().sheets.length > 0;
    if (covered || offering.current) return showToast(t("transfers.downloaded", { name }));
    offering.current = true;
    const file = {
      save: () => transfers.save(id),
      share() {
        if (files) showToast(t("transfers.zipping"));
        return transfers.share(id);
      },
    };
    attempt(() => showSaveOrShare(t, t("transfers.ready", { name }), file).finally(() => (offering.current = false)));
  });

  useEffect(() => transfers.setQuestionsOfRestored(newUploadQuestions), [transfers]);
  useEffect(() => transfers.ended.subscribe((transfer) => tell(transfer)), [transfers]);
}
