import { useTranslation } from "react-i18next";
import { useOpenEditor } from "~/areas/editor/use-open-editor";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { useOpenViewer } from "~/areas/viewer/use-open-viewer";
import type { Action } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import type { FileBrowser } from "~/files/file-browser";
import { type ListedEntry, ownerText } from "~/files/listing";
import { formatMode } from "~/files/mode";
import { changeMode, renameEntry } from "~/files/operations";
import { useCopy } from "~/hooks/use-copy";
import { displayPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat } from "~/ssh/sftp";
import { showPermissions } from "./file-permissions-sheet";
import { useDeleteEntries } from "./use-delete-entries";
import { useNamePrompt } from "./use-name-prompt";
import { useTerminalActions } from "./use-terminal-actions";

/** `content` is the entry itself, or what a symlink leads to: undefined if that is nothing. */
export function useEntryActions(browser: FileBrowser): (entry: ListedEntry, content?: RemoteStat) => Action[] {
  const { t } = useTranslation();
  const copy = useCopy();
  const terminalActions = useTerminalActions(browser);
  const askName = useNamePrompt();
  const deleteEntries = useDeleteEntries(browser);
  const openEditor = useOpenEditor();
  const openViewer = useOpenViewer();
  const { download } = useTransferActions();

  const mayReplace = (name: RemotePath) =>
    showConfirm({
      title: t("files.replace.title", { name: displayPath(name) }),
      message: t("files.replace.message"),
      confirm: t("common.replace"),
      destructive: true,
    });

  const rename = ({ path, name: original }: ListedEntry) =>
    askName({
      title: t("common.rename"),
      confirm: t("common.rename"),
      original,
      submit: (name) =>
        browser.perform("rename", path, async (access) => {
          await renameEntry(access, path, name, () => mayReplace(name));
          browser.reveal(name);
        }),
    });

  const chmod = ({ path, label }: ListedEntry, { kind, mode }: RemoteStat) =>
    showPermissions({
      name: label,
      kind,
      mode,
      submit: (wanted) => browser.perform("chmod", path, (access) => changeMode(access, path, mode, wanted)),
    });

  return (entry, content) => {
    const { path } = entry;
    const actions: Action[] = [];
    if (content?.kind === "file") {
      const { size } = content;
      actions.push(
        { icon: "eye", label: t("viewer.view"), run: () => openViewer({ access: browser.access, path, listed: true }) },
        {
          icon: "file-text",
          label: t("files.openInEditor"),
          run: () => openEditor(browser.access, path, { listed: true }),
        },
        { icon: "download", label: t("files.download"), run: () => download(browser.access, [{ path, size }]) },
      );
    }
    if (content?.kind === "directory") {
      const folder = { path, size: null, isFolder: true };
      actions.push({ icon: "download", label: t("files.download"), run: () => download(browser.access, [folder]) });
    }
    actions.push(
      { icon: "edit-2", label: t("common.rename"), startsGroup: true, run: () => rename(entry) },
      {
        icon: "corner-up-right",
        label: t("files.destination.start"),
        run: () => browser.chooseDestinationFor([entry]),
      },
    );
    if (content)
      actions.push({
        icon: "lock",
        label: t("files.permissions.title"),
        detail: content === entry ? `${formatMode(entry)} ${ownerText(entry)}` : undefined,
        run: () => chmod(entry, content),
      });
    actions.push(
      { icon: "clipboard", label: t("files.copyPath"), startsGroup: true, run: () => copy(displayPath(path)) },
      ...terminalActions(path, content?.kind === "directory"),
      { icon: "trash-2", label: t("common.delete"), destructive: true, run: () => deleteEntries([entry]) },
    );
    return actions;
  };
}
