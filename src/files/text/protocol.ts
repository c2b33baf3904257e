import type { Palette } from "~/constants/theme";

/** The search stops counting here. */
export const MOST_MATCHES = 1000;

/** Replaces `from` to `to`, counted in UTF-16 units of the text as it was before any edit of the same message. */
export type Edit = [from: number, to: number, insert: string];

export interface EditorLook {
  palette: Palette;
  dark: boolean;
  fontSize: number;
  wrap: boolean;
  /** The text's accessible name. */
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

/** From the app to the editor's page. */
export type EditorCommand =
  | { type: "load"; version: number; path: string; text: string; cursor: number }
  | { type: "look"; look: EditorLook }
  | { type: "key"; key: "undo" | "redo" | "tab" }
  | { type: "search"; query: string; step?: "next" | "previous" }
  | { type: "goToLine"; line: number }
  | { type: "blur" };

/** From the page to the app. Only what changed is sent, never the whole text. */
export type EditorEvent =
  | { type: "edited"; version: number; edits: Edit[] }
  | { type: "history"; history: History }
  | { type: "matches"; matches: Matches };
