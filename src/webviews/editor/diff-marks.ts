import type { Extension, Range } from "@codemirror/state";
import { Decoration, type DecorationSet, EditorView } from "@codemirror/view";
import { diffWordsWithSpace } from "diff";
import type { LineDiff, Place } from "./diff-lines";

/** Past these, a line is too long or too different for marks on its words to help. */
const MOST_COMPARED_CHARACTERS = 2000;
const MOST_CHANGED_WORDS = 20;

const ROWS = { removed: Decoration.line({ class: "diff-removed" }), added: Decoration.line({ class: "diff-added" }) };
const WORD = Decoration.mark({ class: "diff-word" });

/** Marks the changed rows and the words that differ within them. Only the rows in view are looked at. */
export function markChanges({ rows, places }: LineDiff): Extension {
  const placeOfRow = new Array<Place | undefined>(rows.length);
  for (const place of places) placeOfRow.fill(place, place.start, place.start + place.removed + place.added);

  function marksOfRow(row: number, position: number): Range<Decoration>[] {
    const place = placeOfRow[row];
    if (!place) return [];
    const kind = row < place.start + place.removed ? "removed" : "added";
    const oldRow = kind === "removed" ? row : row - place.removed;
    const isPaired = oldRow - place.start < Math.min(place.removed, place.added);
    const words = isPaired ? changedWords(rows[oldRow]!, rows[oldRow + place.removed]!, kind, position) : [];
    return [ROWS[kind].range(position), ...words];
  }

  return EditorView.decorations.of(({ state: { doc }, visibleRanges }): DecorationSet => {
    const marks: Range<Decoration>[] = [];
    let lastMarked = 0;
    for (const { from, to } of visibleRanges) {
      const first = Math.max(doc.lineAt(from).number, lastMarked + 1);
      lastMarked = doc.lineAt(to).number;
      for (let line = first; line <= lastMarked; line++) marks.push(...marksOfRow(line - 1, doc.line(line).from));
    }
    return Decoration.set(marks, true);
  });
}

function changedWords(before: string, after: string, kind: keyof typeof ROWS, start: number): Range<Decoration>[] {
  if (before.length + after.length > MOST_COMPARED_CHARACTERS) return [];
  const parts = diffWordsWithSpace(before, after, { maxEditLength: MOST_CHANGED_WORDS }) ?? [];
  if (!parts.some(({ added, removed, value }) => !added && !removed && /\w/.test(value))) return [];

  const marks: Range<Decoration>[] = [];
  let position = start;
  for (const part of parts) {
    if (part[kind]) marks.push(WORD.range(position, position + part.value.length));
    if (part[kind] || !(part.added || part.removed)) position += part.value.length;
  }
  return marks;
}
