import type { Palette } from "~/constants/theme";

/** The search stops counting here. */
export const MOST_MATCHES = 1000;

/** An edit replaces `from` to `to`, counted in UTF-16 units of the text as it was before any edit of the same message. */
export type Edit = [from: number, to: number, insert: string];

export interface EditorLook {
  palette: Palette;
  dark: boolean;
  fontSize: number;
  wrap: boolean;
  /** A screen reader names the text by this. */
  label: string;
}

/** `index` counts from 1, and is 0 when the selection is not one of the matches counted. */
export interface Matches {
  index: number;
  count: number;
}

export interface History {
  canUndo: boolean;
  canRedo: boolean;
}

/** A snapshot holds the selection, the undo history and the scroll position. Only the page reads it. */
export interface PageSnapshot {
  state: object;
  /** The line at this position was at the top of the page. */
  top: number;
}

export interface DiffRequest {
  before: string;
  /** Without this, the page compares with the text that it is editing. */
  after?: string;
  /** A screen reader names the diff by `label`. In `unchanged`, `$` stands for a number of lines. */
  words: { label: string; unchanged: string };
}

/** `added` and `removed` count lines, and `places` counts the runs of them. */
export interface DiffSummary {
  added: number;
  removed: number;
  places: number;
}

/** The app sends these to the editor's page. */
export type EditorCommand =
  | {
      type: "load";
      version: number;
      path: string;
      text: string;
      cursor: number;
      readOnly?: boolean;
      snapshot?: PageSnapshot;
    }
  | { type: "look"; look: EditorLook }
  | { type: "key"; key: "undo" | "redo" | "tab" }
  | { type: "search"; query: string; step?: "next" | "previous" }
  | { type: "goToLine"; line: number }
  | { type: "showDiff"; diff: DiffRequest }
  | { type: "stepDiff"; step: "next" | "previous" }
  | { type: "hideDiff" }
  | { type: "takeSnapshot" }
  | { type: "blur" };

/** The page sends these to the app. Only what changed is sent, never the whole text. */
export type EditorEvent =
  | { type: "edited"; version: number; edits: Edit[] }
  | { type: "history"; history: History }
  | { type: "matches"; matches: Matches }
  | { type: "diff"; summary: DiffSummary }
  | { type: "snapshot"; version: number; snapshot: PageSnapshot };
