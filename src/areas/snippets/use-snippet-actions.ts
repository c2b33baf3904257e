import { useRouter } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type Action, showActions } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import { hostsStartingWith, removeSnippet, saveSnippet } from "~/snippets/changes";
import type { Delivery } from "~/snippets/send";
import { nameOfCopy } from "~/store/copy-name";
import type { Snippet } from "~/store/snippets";

/** What a list of snippets can do while it is a session's drawer. */
export interface Drawer {
  send: (snippet: Snippet, delivery: Delivery) => void;
  close: () => void;
}

export interface SnippetActions {
  /** Undefined outside a drawer. */
  send?: Drawer["send"];
  edit: (snippet: Snippet) => void;
  showMenu: (snippet: Snippet) => void;
}

/** One object for all the rows of a list, which keeps each row cheap to mount. */
export function useSnippetActions(drawer?: Drawer): SnippetActions {
  const { t } = useTranslation();
  const { store, services } = useCore();
  const router = useRouter();
  const attempt = useAttempt();

  return useMemo(() => {
    function edit(snippet: Snippet) {
      drawer?.close();
      router.navigate(`/snippets/${snippet.id}`);
    }

    function duplicate(snippet: Snippet) {
      const name = nameOfCopy(snippet.name, t("hosts.copySuffix"));
      saveSnippet(store, services.cipher.randomId(), { ...snippet, name });
      showToast(t("snippets.duplicated"));
    }

    async function remove(snippet: Snippet) {
      const count = hostsStartingWith(store, snippet.id).length;
      const confirmed = await showConfirm({
        title: t("common.deleteNamed", { name: snippet.name }),
        message: count > 0 ? t("snippets.delete.inUse", { count }) : t("common.cannotUndo"),
        confirm: t("common.delete"),
        destructive: true,
      });
      if (confirmed) removeSnippet(store, snippet.id);
    }

    function actions(snippet: Snippet): Action[] {
      const changes: Action[] = [
        { icon: "edit-2", label: t("common.edit"), run: () => edit(snippet) },
        { icon: "copy", label: t("common.duplicate"), run: () => duplicate(snippet) },
        { icon: "trash-2", label: t("common.delete"), destructive: true, run: () => remove(snippet) },
      ];
      if (!drawer) return changes;
      return [
        { icon: "play", label: t("snippets.run"), run: () => drawer.send(snippet, "run") },
        { icon: "type", label: t("snippets.insert"), run: () => drawer.send(snippet, "insert") },
        ...changes,
      ];
    }

    return {
      send: drawer?.send,
      edit,
      showMenu: (snippet) => attempt(() => showActions(snippet.name, actions(snippet))),
    };
  }, [attempt, drawer, router, services, store, t]);
}
