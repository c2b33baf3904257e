import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/icon-button";
import { showActions } from "~/components/sheets/choices";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import type { TransferState } from "~/transfers/transfer";

export function TransfersMenu() {
  const { t } = useTranslation();
  const { transfers } = useCore();
  const attempt = useAttempt();

  const forAll = (verb: "retry" | "remove" | "cancel", ...states: TransferState[]) => ({
    label: t(`transfers.all.${verb}`),
    disabled: transfers.idsIn(...states).length === 0,
    run: () => transfers.idsIn(...states).forEach((id) => transfers[verb](id)),
  });
  const show = () =>
    showActions(t("transfers.title"), [
      { icon: "rotate-cw", ...forAll("retry", "failed") },
      { icon: "trash-2", detail: t("transfers.all.removeHelp"), ...forAll("remove", "done", "failed", "cancelled") },
      { icon: "x", destructive: true, ...forAll("cancel", "queued", "running") },
    ]);

  return (
    <IconButton
      icon="more-vertical"
      label={t("common.moreFor", { name: t("transfers.title") })}
      onPress={() => attempt(show)}
    />
  );
}
