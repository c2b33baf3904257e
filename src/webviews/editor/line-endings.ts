// In a file that mixes line endings, each CR stays in the text, as in vim. These keep a CRLF in one piece.
import { EditorSelection, EditorState, type Extension, type StateCommand, Text } from "@codemirror/state";
import { Decoration, EditorView } from "@codemirror/view";

const PAIR = Decoration.mark({});

function outsidePair(doc: Text, position: number): number {
  return position > 0 && doc.sliceString(position - 1, position + 1) === "\r\n" ? position - 1 : position;
}

/** The cursor never rests between the two, where typing would part them. */
const cursorBeforePairs = EditorState.transactionFilter.of((transaction) => {
  const { newDoc, newSelection } = transaction;
  const { anchor, head } = newSelection.main;
  const selection = EditorSelection.single(outsidePair(newDoc, anchor), outsidePair(newDoc, head));
  return selection.eq(newSelection) ? transaction : [transaction, { selection, sequential: true }];
});

let byKey = false;
const inputKind = EditorView.domEventObservers({ keydown: () => (byKey = true), pointerdown: () => (byKey = false) });

/** Arrows and Backspace pass over both at once. Only the pairs on either side of the cursor's line can be reached. */
const atomicPairs = EditorView.atomicRanges.of(({ state: { doc, selection } }) => {
  // A tap at the end of a line would be pushed on to the next one.
  if (!byKey) return Decoration.none;
  const { from, to } = doc.lineAt(selection.main.head);
  const breaks = [from - 1, to].filter((position) => outsidePair(doc, position) !== position);
  return Decoration.set(breaks.map((position) => PAIR.range(position - 1, position + 1)));
});

export const wholeLineEndings: Extension = [cursorBeforePairs, inputKind, atomicPairs];

/** Repeats the line's own ending and indentation. CodeMirror's commands would also tidy the blanks around them. */
export const breakLine: StateCommand = ({ state, dispatch }) => {
  const { from } = state.selection.main;
  const line = state.doc.lineAt(from);
  const indentation = /^[ \t]*/.exec(line.text.slice(0, from - line.from))?.[0] ?? "";
  const ending = outsidePair(state.doc, line.to) === line.to ? "" : "\r";
  const lines = Text.of([ending, indentation]);
  dispatch(state.update(state.replaceSelection(lines), { scrollIntoView: true, userEvent: "input" }));
  return true;
};
