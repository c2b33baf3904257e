import type { TFunction } from "i18next";
import { baseName, displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

/** Gives one entry's name, or the number of several. */
export function pathsText(t: TFunction, paths: readonly RemotePath[]): string {
  return paths.length === 1 ? displayPath(baseName(paths[0]!)) : t("files.count.all", { count: paths.length });
}
