import {
  closeSearchPanel,
  findNext,
  findPrevious,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from "@codemirror/search";
import type { EditorState, Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { type Matches, MOST_MATCHES } from "~/files/text/protocol";
import { searchPattern } from "~/utils/search";
import { post } from "./post";

export const searching: Extension = [
  search({
    // The field is the app's. CodeMirror marks matches only while a panel of its own is open, so it gets an empty one.
    createPanel: () => ({ dom: document.createElement("div") }),
    scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: "center" }),
  }),
  EditorView.updateListener.of(({ state, docChanged }) => {
    if (docChanged && searchPanelOpen(state)) post({ type: "matches", matches: countMatches(state) });
  }),
];

/** Finds `text` in any letter case. Without `step`, a match that is being typed out stays selected. */
export function find(view: EditorView, text: string, step?: "next" | "previous"): void {
  if (!text) return void closeSearchPanel(view);
  if (!searchPanelOpen(view.state)) openSearchPanel(view);

  const query = new SearchQuery({ search: searchPattern(text), regexp: true });
  const selection = step ? undefined : { anchor: view.state.selection.main.from };
  view.dispatch({ effects: setSearchQuery.of(query), selection });
  (step === "previous" ? findPrevious : findNext)(view);
  post({ type: "matches", matches: countMatches(view.state) });
}

function countMatches(state: EditorState): Matches {
  const { from, to } = state.selection.main;
  const cursor = getSearchQuery(state).getCursor(state);
  const matches = { index: 0, count: 0 };
  for (let match = cursor.next(); !match.done && matches.count < MOST_MATCHES; match = cursor.next()) {
    matches.count++;
    if (match.value.from === from && match.value.to === to) matches.index = matches.count;
  }
  return matches;
}
