import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useBrowseAsRoot } from "~/areas/sudo/use-sudo";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { type Action, showChoices } from "~/components/sheets/choices";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { type FileBrowser, HOME } from "~/files/file-browser";
import { sortOrders } from "~/files/listing";
import { typedPath } from "~/files/names";
import { createEntry, locate } from "~/files/operations";
import { displayPath, joinPath } from "~/ssh/remote-path";
import type { FolderListing } from "./use-listing";
import { useNamePrompt } from "./use-name-prompt";
import { useTerminalActions } from "./use-terminal-actions";

interface FolderActions {
  goTo: () => Promise<unknown>;
  menu: () => Action[];
}

export function useFolderActions(browser: FileBrowser, { location, refresh }: FolderListing): FolderActions {
  const { t } = useTranslation();
  const router = useRouter();
  const terminalActions = useTerminalActions(browser);
  const askName = useNamePrompt();
  const sudo = useBrowseAsRoot();
  const { upload, uploadFolder } = useTransferActions();
  const folder = location ?? HOME;

  const goTo = () =>
    showTextPrompt({
      title: t("files.goTo.title"),
      message: t("files.goTo.help"),
      label: t("files.path"),
      initial: location && displayPath(location),
      confirm: t("common.go"),
      submit: (text) => {
        const path = typedPath(text, location) || "~";
        return browser.perform("open", path, async (access) => {
          const found = await locate(access, folder, path);
          browser.open(found.folder, found.name && displayPath(found.name));
        });
      },
    });

  const create = (kind: "file" | "directory") =>
    askName({
      title: t(`files.create.${kind}`),
      confirm: t("files.create.confirm"),
      submit: (name) => {
        const path = joinPath(folder, name);
        return browser.perform("create", path, async (access) => {
          await createEntry(access, path, kind);
          browser.reveal(name);
        });
      },
    });

  const sort = async () => {
    const choice = await showChoices({
      title: t("files.sort.title"),
      choices: sortOrders.map((value) => ({ value, label: t(`files.sort.${value}`) })),
      selected: { value: browser.state.getState().order },
    });
    if (choice) browser.set({ order: choice.value });
  };

  const menu = () => {
    const { access, order, showHidden } = browser.state.getState();
    const actions: Action[] = [
      { icon: "upload", label: t("files.upload"), run: () => upload(access, folder) },
      { icon: "upload-cloud", label: t("transfers.uploadFolder"), run: () => uploadFolder(access, folder) },
      { icon: "folder-plus", label: t("files.create.directory"), run: () => create("directory") },
      { icon: "file-plus", label: t("files.create.file"), run: () => create("file") },
      {
        icon: "check-square",
        label: t("files.select.start"),
        startsGroup: true,
        run: () => browser.set({ selection: new Set() }),
      },
      { icon: "list", label: t("files.sort.title"), detail: t(`files.sort.${order}`), run: sort },
      {
        icon: showHidden ? "eye-off" : "eye",
        label: t(showHidden ? "files.hideHidden" : "files.showHidden"),
        run: () => browser.set({ showHidden: !showHidden }),
      },
      { icon: "refresh-cw", label: t("files.refresh"), run: refresh },
      { icon: "corner-down-right", label: t("files.goTo.title"), startsGroup: true, run: goTo },
      ...(location ? terminalActions(location, true) : []),
      { icon: "repeat", label: t("transfers.title"), startsGroup: true, run: () => router.navigate("/transfers") },
    ];
    if (!access.isRoot && access.connection.allowsShell) {
      actions.push({ icon: "hash", label: t("files.sudo.start"), run: () => sudo(browser) });
    }
    return actions;
  };

  return { goTo, menu };
}
