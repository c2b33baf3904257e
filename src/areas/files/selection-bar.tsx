import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { filesAndFolders } from "~/files/operations";
import { useAttempt } from "~/hooks/use-attempt";
import { showToast } from "~/hooks/use-toast";
import type { RemotePath } from "~/ssh/sftp";
import { useDeleteEntries } from "./use-delete-entries";

interface SelectionBarProps {
  browser: FileBrowser;
  selection: ReadonlySet<RemotePath>;
  entries: readonly ListedEntry[];
  /** The entries that are not hidden or filtered out. "Select all" takes only these. */
  rows: readonly ListedEntry[];
}

export function SelectionBar({ browser, selection, entries, rows }: SelectionBarProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const deleteEntries = useDeleteEntries(browser);
  const { download } = useTransferActions();
  const chosen = useMemo(() => entries.filter(({ path }) => selection.has(path)), [entries, selection]);
  const all = useMemo(() => rows.length > 0 && rows.every(({ path }) => selection.has(path)), [rows, selection]);
  const end = () => browser.set({ selection: undefined });

  const downloadChosen = async () => {
    const { access } = browser;
    end();
    const files = await filesAndFolders(access, chosen);
    if (files.length > 0) download(access, files);
    const count = chosen.length - files.length;
    if (count > 0) showToast(t("files.select.notFiles", { count }), "danger");
  };

  return (
    <>
      <IconButton icon="x" label={t("files.select.end")} onPress={end} />
      <Text aria-live="polite" variant="label" numberOfLines={2} className="flex-1 px-1">
        {t("files.select.count", { count: chosen.length })}
      </Text>
      <IconButton
        icon={all ? "minus-square" : "check-square"}
        label={t(all ? "files.select.none" : "files.select.all")}
        onPress={() => browser.set({ selection: new Set(all ? [] : rows.map(({ path }) => path)) })}
      />
      <IconButton
        icon="download"
        label={t("files.download")}
        disabled={chosen.length === 0}
        onPress={() => attempt(downloadChosen)}
      />
      <IconButton
        icon="corner-up-right"
        label={t("files.destination.start")}
        disabled={chosen.length === 0}
        onPress={() => browser.chooseDestinationFor(chosen)}
      />
      <IconButton
        icon="trash-2"
        tone="danger"
        label={t("common.delete")}
        disabled={chosen.length === 0}
        onPress={() => attempt(() => deleteEntries(chosen))}
      />
    </>
  );
}
