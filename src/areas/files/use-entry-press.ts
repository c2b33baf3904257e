import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";
import { showActions } from "~/components/sheets/choices";
import { AppError } from "~/errors/app-error";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { type LinkTarget, readLinkTarget } from "~/files/operations";
import { useErrorText } from "~/hooks/use-error-text";
import { showToast } from "~/hooks/use-toast";
import { joinPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { useEntryActions } from "./use-entry-actions";

/** `known` is a symlink's target, if its row has read it. */
export type EntryPress = (part: "row" | "menu", entry: ListedEntry, known?: LinkTarget) => void;

/** A folder's row opens it, and any other press shows the entry's actions. The function never changes. */
export function useEntryPress(browser: FileBrowser, location: RemotePath): EntryPress {
  const errorText = useErrorText();
  const actionsFor = useEntryActions(browser);

  const { mutate } = useMutation({
    onError: (error) => showToast(errorText(error), "danger"),
    mutationFn: ([part, entry, known]: Parameters<EntryPress>) =>
      browser.perform("open", entry.path, async (access) => {
        const target = entry.kind === "symlink" && !known?.stat ? await readLinkTarget(access, entry.path) : known;
        const content = target ? target.stat : entry;
        if (part === "row" && content?.kind === "directory") return browser.open(joinPath(location, entry.name));
        if (part === "row" && !content && !target?.broken) throw new AppError("permissionDenied");
        browser.places.noteVisit(location);
        await showActions(entry.label, actionsFor(entry, content));
      }),
  });
  return useCallback((...press) => mutate(press), [mutate]);
}
