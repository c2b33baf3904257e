import { type Extension, type Range, StateEffect, StateField, type Text } from "@codemirror/state";
import { Decoration, type DecorationSet, EditorView, WidgetType } from "@codemirror/view";
import type { Place } from "./diff-lines";

const CONTEXT_LINES = 3;
/** A fold's button is about as high as two lines, so fewer than this are simply shown. */
const LEAST_FOLDED_LINES = 4;

const unfold = StateEffect.define<number>();

class FoldButton extends WidgetType {
  constructor(
    private readonly label: string,
    private readonly position: number,
  ) {
    super();
  }

  override get estimatedHeight(): number {
    return 44;
  }

  toDOM(view: EditorView): HTMLElement {
    const button = Object.assign(document.createElement("button"), { className: "diff-fold", textContent: this.label });
    button.addEventListener("click", () => view.dispatch({ effects: unfold.of(this.position) }));
    return button;
  }
}

/** Puts a button in place of the unchanged lines between `places`. In `label`, `$` stands for their number. */
export function foldUnchanged(doc: Text, places: readonly Place[], label: string): Extension {
  const folds: Range<Decoration>[] = [];
  const fold = (firstRow: number, endRow: number): void => {
    if (endRow - firstRow < LEAST_FOLDED_LINES) return;
    const { from } = doc.line(firstRow + 1);
    const widget = new FoldButton(label.replace("$", String(endRow - firstRow)), from);
    folds.push(Decoration.replace({ widget, block: true }).range(from, doc.line(endRow).to));
  };
  let firstRow = 0;
  for (const { start, removed, added } of places) {
    fold(firstRow, start - CONTEXT_LINES);
    firstRow = start + removed + added + CONTEXT_LINES;
  }
  fold(firstRow, doc.lines);

  return StateField.define<DecorationSet>({
    create: () => Decoration.set(folds),
    update(folded, { effects }) {
      const opened = effects.find((effect) => effect.is(unfold));
      return opened ? folded.update({ filter: (from) => from !== opened.value }) : folded;
    },
    provide: (field) => EditorView.decorations.from(field),
  });
}
