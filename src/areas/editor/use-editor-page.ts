import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useOpenSheets } from "~/components/sheets/registry";
import type { EditorCommand, EditorEvent, History, Matches } from "~/files/text/protocol";
import type { TextFile } from "~/files/text/text-file";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import { type Page, usePage } from "~/hooks/use-page";
import { usePalette, useScheme } from "~/hooks/use-theme";
import { html } from "~/webviews/generated/editor";

const FONT_SIZE = 14;

interface EditorPage {
  view: ReactElement;
  page: Page<EditorCommand> | null;
  history: History;
  matches: Matches | undefined;
}

/** Joins a file to the editor's page, each time that either of them loads. Typing causes no render. */
export function useEditorPage(file: TextFile): EditorPage {
  const { t } = useTranslation();
  const palette = usePalette();
  const dark = useScheme() === "dark";
  const fontSize = FONT_SIZE * useWindowDimensions().fontScale;
  const wrap = useStore(useCore().editor.state, (state) => state.wrap);
  const version = useStore(file.state, (state) => state.version);
  const underSheet = useOpenSheets((state) => state.sheets.length > 0);
  const inFront = useIsFocused();
  const covered = useLocked() || underSheet || !inFront;
  const [history, setHistory] = useState({ canUndo: false, canRedo: false });
  const [matches, setMatches] = useState<Matches>();
  const label = t("editor.text");

  const { view, page } = usePage<EditorCommand, EditorEvent>({
    html,
    label: t("editor.title"),
    onMessage(event) {
      if (event.type === "edited") file.edit(event.version, event.edits);
      else if (event.type === "history") setHistory(event.history);
      else setMatches(event.matches);
    },
  });

  useEffect(() => {
    page?.post({ type: "look", look: { palette, dark, fontSize, wrap, label } });
  }, [page, palette, dark, fontSize, wrap, label]);

  useEffect(() => {
    if (version > 0) page?.post({ type: "load", version, path: file.path, text: file.text, cursor: file.cursor });
  }, [page, file, version]);

  useEffect(() => {
    if (covered) page?.post({ type: "blur" });
  }, [page, covered]);

  return { view, page, history, matches };
}
