import { onTestFinished } from "vitest";
import type { Query } from "~/viewer/search/pattern";

/** Gives the lines `line FROM` to `line TO`. */
export function numberedLines(from: number, to: number): string {
  return Array.from({ length: to - from + 1 }, (_, index) => `line ${from + index}\n`).join("");
}

/** Opens a viewer for one test, and waits until it shows something or has failed. */
export async function openViewer(core, subject) {
  const viewer = core.viewers.open(subject);
  onTestFinished(() => core.viewers.close(viewer));
  await new Promise<void>((resolve) => viewer.state.subscribe(({ shown, failure }) => (shown ?? failure) && resolve()));

  const state = () => viewer.state.getState();
  const rows = () => state().shown.window.state.getState().rows;
  const matches = () => state().search.state.getState().matches;
  return {
    viewer,
    state,
    rows,
    matches,
    /** Gives the text of the last rows, with any gap's cause in brackets. */
    tail: (count: number) =>
      rows()
        .slice(-count)
        .map(({ gap, text }) => (gap ? `[${gap}] ${text}` : text)),
    ending: () => state().shown.window.state.getState().ending,
    async find(text: string, options: Partial<Query> = {}) {
      await viewer.find({ text, matchCase: false, problemsOnly: false, ...options });
      if (state().failure) throw state().failure.error;
      return matches().map((match) => match.text);
    },
  };
}
