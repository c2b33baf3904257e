import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useOpenSheets } from "~/components/sheets/registry";
import type { DiffSummary, EditorCommand, EditorEvent, History, Matches } from "~/files/text/protocol";
import type { TextFile } from "~/files/text/text-file";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import { type Page, usePage } from "~/hooks/use-page";
import { usePalette, useScheme } from "~/hooks/use-theme";
import { html } from "~/webviews/generated/editor";

const FONT_SIZE = 14;
/** A page that the system has ended never answers. */
const SNAPSHOT_TIMEOUT_MS = 1000;

interface EditorPage {
  view: ReactElement;
  page: Page<EditorCommand> | null;
  history: History;
  matches: Matches | undefined;
  /** This is undefined until the page has drawn the diff. */
  diffSummary: DiffSummary | undefined;
  /** Gives the file what a later page needs to carry on from here. */
  takeSnapshot: () => Promise<void>;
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
  const isReviewing = useStore(file.review.state, (state) => state.comparison !== undefined);
  const covered = useLocked() || underSheet || !inFront || isReviewing;
  const [history, setHistory] = useState({ canUndo: false, canRedo: false });
  const [matches, setMatches] = useState<Matches>();
  const before = useStore(file.review.state, (state) => state.comparison?.before);
  const after = useStore(file.review.state, (state) => state.comparison?.after);
  const [diffSummary, setDiffSummary] = useState<DiffSummary>();
  const onSnapshot = useRef<() => void>(undefined);
  const label = t("editor.text");

  const { view, page } = usePage<EditorCommand, EditorEvent>({
    html,
    label: t("editor.title"),
    onMessage(event) {
      if (event.type === "edited") file.edit(event.version, event.edits);
      else if (event.type === "history") setHistory(event.history);
      else if (event.type === "matches") setMatches(event.matches);
      else if (event.type === "diff") setDiffSummary(event.summary);
      else {
        file.keepSnapshot(event.version, event.snapshot);
        onSnapshot.current?.();
      }
    },
  });

  useEffect(() => {
    page?.post({ type: "look", look: { palette, dark, fontSize, wrap, label } });
  }, [page, palette, dark, fontSize, wrap, label]);

  useEffect(() => {
    const { path, text, cursor, snapshot } = file;
    const { readOnly } = file.state.getState();
    if (version > 0) page?.post({ type: "load", version, path, text, cursor, snapshot, readOnly });
  }, [page, file, version]);

  useEffect(() => {
    if (before === undefined || after === undefined) return;
    const words = { label: t("editor.review.label"), unchanged: t("editor.review.unchanged", { amount: "$" }) };
    const diff = { before, after: after === file.text ? undefined : after, words };
    // A large text takes long enough to send that it gets a task of its own.
    const sending = setTimeout(() => page?.post({ type: "showDiff", diff }));
    return () => {
      clearTimeout(sending);
      page?.post({ type: "hideDiff" });
      setDiffSummary(undefined);
    };
  }, [page, file, before, after, t]);

  useEffect(() => {
    if (covered) page?.post({ type: "blur" });
  }, [page, covered]);

  const takeSnapshot = () =>
    new Promise<void>((resolve) => {
      onSnapshot.current = resolve;
      setTimeout(resolve, SNAPSHOT_TIMEOUT_MS);
      page?.post({ type: "blur" });
      page?.post({ type: "takeSnapshot" });
    });

  return { view, page, history, matches, diffSummary, takeSnapshot };
}
