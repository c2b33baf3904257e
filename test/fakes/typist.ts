import { Terminal } from "@xterm/xterm";
import { vi } from "vitest";
import { Predictor } from "~/webviews/terminal/prediction/predictor";
import { readScreen } from "~/webviews/terminal/prediction/screen";

export const ROUND_TRIP_MS = 250;
export const [LEFT, RIGHT, BACKSPACE] = ["\x1b[D", "\x1b[C", "\x7f"];
export const PROMPT = "\x1b[?2004h$ ";
export const ACCEPTED = "\r\n\x1b[?2004l";
/** From version 3.4, tmux leaves bracketed paste on whatever runs in it. */
export const IN_TMUX = "\x1b[?1049h\x1b[?2004h";

export const wait = (ms = ROUND_TRIP_MS) => vi.advanceTimersByTime(ms);

/** Starts a predictor on a real emulator with no page, at `prompt`. The test plays the user, the server and the fake clock. */
export function start(prompt = PROMPT, cols = 40) {
  const term = new Terminal({ cols, rows: 5, allowProposedApi: true });
  let guess = null;
  const predictor = new Predictor(readScreen(term), (next) => {
    guess = next;
    if (guess) user.everShown += guess.cells.map((cell) => (cell.unconfirmed ? cell.text : "")).join("");
  });

  const user = {
    everShown: "",
    type: (...keys) => keys.forEach((key) => predictor.noteInput(key)),
    print(output) {
      term.write(output, () => predictor.noteOutput(readScreen(term)));
      wait(1);
    },
    /** Sends `keys`, and a round trip later gets `answer`. */
    exchange(keys, answer = keys, ms = ROUND_TRIP_MS) {
      user.type(keys);
      wait(ms);
      user.print(answer);
      wait(50);
    },
    echo: (text, ms = ROUND_TRIP_MS) => [...text].forEach((key) => user.exchange(key, key, ms)),
    /** The cursor's row with the guess drawn over it and `|` at the cursor, or null if there is no guess. */
    sees() {
      if (!guess) return null;
      const { row } = readScreen(term);
      for (const { column, text, width } of guess.cells) row.splice(column, width, ...[text, ""].slice(0, width));
      return row.toSpliced(guess.cursor, 0, "|").join("").trimEnd();
    },
  };
  user.print(prompt);
  wait();
  return user;
}
