import { SearchAddon } from "@xterm/addon-search";
import type { Terminal } from "@xterm/xterm";
import { MOST_MATCHES } from "~/terminal/protocol";
import { searchPattern } from "~/utils/search";
import { post } from "./post";

/** Returns the function that moves to the next match. It starts from the newest output, and an empty query ends it. */
export function attachSearch(term: Terminal): (query: string, toward: "older" | "newer") => void {
  const addon = new SearchAddon({ highlightLimit: MOST_MATCHES });
  term.loadAddon(addon);
  addon.onDidChangeResults(({ resultIndex, resultCount }) =>
    post({ type: "matches", matches: { index: resultIndex, count: resultCount } }),
  );

  return (query, toward) => {
    if (!query) {
      addon.clearDecorations();
      return term.clearSelection();
    }
    const { cursor: accent = "", yellow = "" } = term.options.theme ?? {};
    const decorations = {
      matchBorder: yellow,
      matchOverviewRuler: yellow,
      activeMatchBorder: accent,
      activeMatchColorOverviewRuler: accent,
    };
    addon[toward === "older" ? "findPrevious" : "findNext"](searchPattern(query), { regex: true, decorations });
  };
}
