import { indentMore } from "@codemirror/commands";
import { indentUnit } from "@codemirror/language";
import type { Extension, StateCommand } from "@codemirror/state";

/** A step of indentation is whatever the file's first indented line has. YAML forbids tabs. */
export function indentationOf(path: string, text: string): Extension {
  return indentUnit.of(/^(\t| {2,8}(?=\S))/m.exec(text)?.[0] ?? (/\.ya?ml$/i.test(path) ? "  " : "\t"));
}

/** Indents the selected lines, or types one step at the cursor. */
export const pressTab: StateCommand = ({ state, dispatch }) => {
  if (!state.selection.main.empty) return indentMore({ state, dispatch });
  dispatch(state.update(state.replaceSelection(state.facet(indentUnit)), { scrollIntoView: true, userEvent: "input" }));
  return true;
};
