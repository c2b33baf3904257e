import type { TFunction } from "i18next";
import { showConfirm } from "./confirm";

/** Resolves with true when the user agrees to lose what `message` names. */
export function askToDiscard(t: TFunction, message: string, signal?: AbortSignal): Promise<true | undefined> {
  const labels = { confirm: t("common.discard.confirm"), cancel: t("common.discard.cancel") };
  return showConfirm({ title: t("common.discard.title"), message, ...labels, destructive: true }, signal);
}
