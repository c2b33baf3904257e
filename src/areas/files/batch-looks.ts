import type { TFunction } from "i18next";
import type { IconName } from "~/components/icon";
import type { Action } from "~/components/sheets/choices";
import type { RunningBatch } from "~/files/batches";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { baseName, displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

export const batchIcons: Record<RunningBatch["kind"], IconName> = {
  delete: "trash-2",
  move: "corner-up-right",
  copy: "copy",
};

/** Gives one entry's name, or the number of several. */
export function pathsText(t: TFunction, paths: readonly RemotePath[]): string {
  return paths.length === 1 ? displayPath(baseName(paths[0]!)) : t("files.count.all", { count: paths.length });
}

/** Gives the two menu rows that begin a move and a copy. */
export function relocationActions(t: TFunction, browser: FileBrowser, entries: readonly ListedEntry[]): Action[] {
  return (["move", "copy"] as const).map((kind) => ({
    icon: batchIcons[kind],
    label: t(`files.${kind}.start`),
    run: () => browser.set({ pending: { kind, entries }, selection: undefined, filter: undefined }),
  }));
}
