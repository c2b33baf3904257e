import { EditorState, Text } from "@codemirror/state";
import { EditorView, highlightSpecialChars, lineNumbers } from "@codemirror/view";
import type { DiffRequest, DiffSummary } from "~/files/text/protocol";
import { foldUnchanged } from "./diff-folds";
import { diffLines } from "./diff-lines";
import { markChanges } from "./diff-marks";
import { wrapping } from "./wrapping";

/** A step leaves this many lines in view above its change. */
const LINES_ABOVE = 3;

/** This class draws a unified diff over the editor, which keeps its text, history and scroll position beneath. */
export class DiffView {
  private view: EditorView | undefined;
  /** Each changed place begins at one of these positions. */
  private starts: number[] = [];

  constructor(private readonly editor: EditorView) {}

  show({ before, after = this.editor.state.doc.toString(), words }: DiffRequest): DiffSummary {
    const diff = diffLines(before, after);
    const doc = diff.rows.length > 0 ? Text.of(diff.rows) : Text.empty;

    this.view?.destroy();
    this.editor.contentDOM.blur();
    this.editor.dom.style.visibility = "hidden";
    this.starts = diff.places.map(({ start }) => doc.line(start + 1).from);
    this.view = new EditorView({
      parent: document.body,
      doc,
      extensions: [
        EditorState.readOnly.of(true),
        EditorView.editable.of(false),
        wrapping,
        EditorView.editorAttributes.of({ class: "diff" }),
        EditorView.contentAttributes.of({ "aria-label": words.label, tabindex: "0" }),
        lineNumbers({ formatNumber: (line) => String(diff.numbers[line - 1] ?? line) }),
        highlightSpecialChars(),
        foldUnchanged(doc, diff.places, words.unchanged),
        markChanges(diff),
      ],
    });

    const total = (kind: "added" | "removed"): number => diff.places.reduce((sum, place) => sum + place[kind], 0);
    return { added: total("added"), removed: total("removed"), places: diff.places.length };
  }

  /** Scrolls to the nearest change below or above the one at the top. */
  step(toward: "next" | "previous"): void {
    const { view, starts } = this;
    if (!view) return;
    const yMargin = LINES_ABOVE * view.defaultLineHeight;
    const linesAway = (start: number): number =>
      Math.round((view.lineBlockAt(start).top - view.scrollDOM.scrollTop - yMargin) / view.defaultLineHeight);
    const target =
      toward === "next"
        ? starts.find((start) => linesAway(start) > 0)
        : starts.filter((start) => linesAway(start) < 0).at(-1);
    if (target !== undefined) view.dispatch({ effects: EditorView.scrollIntoView(target, { y: "start", yMargin }) });
  }

  hide(): void {
    this.view?.destroy();
    this.view = undefined;
    this.editor.dom.style.visibility = "";
  }
}
