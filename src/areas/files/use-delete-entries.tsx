import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { showConfirm } from "~/components/sheets/confirm";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { RemovalError } from "~/files/remove";
import { displayPath } from "~/ssh/remote-path";
import { pathsText } from "./paths-text";

const PATHS_SHOWN = 6;

/** Asks, then deletes at least one entry. A retry asks again, since it may run as root. */
export function useDeleteEntries(browser: FileBrowser): (entries: readonly ListedEntry[]) => Promise<void> {
  const { t } = useTranslation();

  return async function confirmAndDelete(entries) {
    const has = (wanted: ListedEntry["kind"]) => entries.some(({ kind }) => kind === wanted);
    const warnings = [
      has("directory") && t("files.delete.folders"),
      has("symlink") && t("files.delete.links"),
      t("common.cannotUndo"),
    ];
    const paths = entries.map(({ path }) => path);
    const shown = paths.slice(0, PATHS_SHOWN).map(displayPath);
    if (entries.length > PATHS_SHOWN) shown.push("…");
    const confirmed = await showConfirm({
      aboutHostIds: [browser.access.connection.host.id],
      title: t("files.delete.title", { what: pathsText(t, paths) }),
      message: warnings.filter(Boolean).join(" "),
      detail: <CodeBlock>{shown.join("\n")}</CodeBlock>,
      confirm: t(browser.access.isRoot ? "files.delete.asRoot" : "common.delete"),
      destructive: true,
    });
    if (!confirmed) return;

    await browser.remove(entries).catch((error: unknown) => {
      const { path, cause } = error instanceof RemovalError ? error : { path: entries[0]!.path, cause: error };
      browser.set({ problem: { operation: "delete", path, error: cause, retry: () => confirmAndDelete(entries) } });
    });
  };
}
