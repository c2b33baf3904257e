import { redoDepth, undoDepth } from "@codemirror/commands";
import type { EditorState, Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import type { Edit, History } from "~/files/text/protocol";
import { post } from "./post";

function historyOf(state: EditorState): History {
  return { canUndo: undoDepth(state) > 0, canRedo: redoDepth(state) > 0 };
}

export function reportHistory(state: EditorState): void {
  post({ type: "history", history: historyOf(state) });
}

/** Tells the app of each change at once, since the system may end this page at any moment. */
export function reportEdits(version: number): Extension {
  return EditorView.updateListener.of(({ docChanged, changes, state, startState }) => {
    if (!docChanged) return;
    const edits: Edit[] = [];
    changes.iterChanges((from, to, _newFrom, _newTo, inserted) => edits.push([from, to, inserted.toString()]));
    post({ type: "edited", version, edits });

    const [before, now] = [historyOf(startState), historyOf(state)];
    if (before.canUndo !== now.canUndo || before.canRedo !== now.canRedo) reportHistory(state);
  });
}
