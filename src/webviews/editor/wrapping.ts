import { countColumn, type Extension, RangeSetBuilder } from "@codemirror/state";
import { Decoration, type DecorationSet, EditorView, ViewPlugin, type ViewUpdate } from "@codemirror/view";

/** A deeper indentation would leave a phone too little room. This is a whole number of tabs, so tab stops stay put. */
const MOST_COLUMNS = 12;

function indentWrappedRows({ state, visibleRanges }: EditorView): DecorationSet {
  const lines = new RangeSetBuilder<Decoration>();
  let position = 0;
  for (const { from, to } of visibleRanges) {
    position = Math.max(position, from);
    while (position <= to) {
      const line = state.doc.lineAt(position);
      const [indentation] = /^[ \t]*/.exec(line.text.slice(0, MOST_COLUMNS))!;
      const style = `--indent: ${Math.min(countColumn(indentation, state.tabSize), MOST_COLUMNS)}ch`;
      if (indentation) lines.add(line.from, line.from, Decoration.line({ attributes: { style } }));
      position = line.to + 1;
    }
  }
  return lines.finish();
}

/** Wraps long lines, and starts each further row under the line's first word, so that nesting stays readable. */
export const wrapping: Extension = [
  EditorView.lineWrapping,
  ViewPlugin.define(
    (view) => ({
      lines: indentWrappedRows(view),
      update({ docChanged, viewportChanged }: ViewUpdate) {
        if (docChanged || viewportChanged) this.lines = indentWrappedRows(view);
      },
    }),
    { decorations: ({ lines }) => lines },
  ),
];
