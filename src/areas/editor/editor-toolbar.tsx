import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { IconSwitch } from "~/components/icon-switch";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { Unfocusable } from "~/components/unfocusable";
import type { EditorCommand, History } from "~/files/text/protocol";
import { useCore } from "~/hooks/use-core";
import type { Page } from "~/hooks/use-page";

interface EditorToolbarProps {
  page: Page<EditorCommand> | null;
  history: History;
  onSearch: () => void;
}

export function EditorToolbar({ page, history, onSearch }: EditorToolbarProps) {
  const { t } = useTranslation();
  const { state } = useCore().editor;
  const wrap = useStore(state, (editor) => editor.wrap);
  const press = (key: "undo" | "redo" | "tab") => ({
    label: t(`editor.${key}`),
    onPress: () => page?.post({ type: "key", key }),
  });

  async function goToLine() {
    const line = await showTextPrompt({
      title: t("editor.goToLine.title"),
      label: t("editor.goToLine.label"),
      confirm: t("common.go"),
      inputMode: "numeric",
      submit: (text) => (/^0*[1-9]\d*$/.test(text.trim()) ? undefined : t("editor.goToLine.invalid")),
    });
    if (line === undefined) return;
    page?.focus();
    page?.post({ type: "goToLine", line: Math.min(Number(line), Number.MAX_SAFE_INTEGER) });
  }

  return (
    <Unfocusable className="max-w-md flex-1 flex-row justify-between">
      <IconButton icon="corner-up-left" disabled={!history.canUndo} {...press("undo")} />
      <IconButton icon="corner-up-right" disabled={!history.canRedo} {...press("redo")} />
      <IconButton icon="chevrons-right" {...press("tab")} />
      <IconButton icon="search" label={t("common.search")} onPress={onSearch} />
      <IconButton icon="hash" label={t("editor.goToLine.title")} onPress={() => void goToLine()} />
      <IconSwitch
        icon="align-left"
        label={t("editor.wrap")}
        value={wrap}
        onChange={(on) => state.setState({ wrap: on })}
      />
    </Unfocusable>
  );
}
