import type { TFunction } from "i18next";
import { showToast } from "~/hooks/use-toast";
import type { CachedFile } from "~/services/device-files";
import { showActions } from "./choices";

/** Runs `save`, and confirms it with a toast unless the user cancelled. */
export async function saveToDevice(t: TFunction, save: CachedFile["save"]): Promise<void> {
  if (await save()) showToast(t("transfers.saved"));
}

/** Offers both ways in which a file can leave the app, and resolves when the chosen one has ended. */
export function showSaveOrShare(t: TFunction, title: string, file: Pick<CachedFile, "save" | "share">): Promise<void> {
  return showActions(title, [
    { icon: "save", label: t("transfers.saveToDevice"), run: () => saveToDevice(t, () => file.save()) },
    { icon: "share-2", label: t("common.share"), run: () => file.share() },
  ]);
}
