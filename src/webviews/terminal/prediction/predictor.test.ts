import { Terminal } from "@xterm/xterm";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { readScreen } from "./line";
import { Predictor } from "./predictor";

const ROUND_TRIP_MS = 250;
const [LEFT, RIGHT, BACKSPACE] = ["\x1b[D", "\x1b[C", "\x7f"];
const PROMPT = "\x1b[?2004h$ ";
const ACCEPTED = "\r\n\x1b[?2004l";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const wait = (ms = ROUND_TRIP_MS) => vi.advanceTimersByTime(ms);

/** A real emulator with no page, at `prompt`. The test plays the user, the server and the clock. */
function start(prompt = PROMPT, cols = 40) {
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

describe("on a slow link", () => {
  test("keys show at once after the first echo, until their own comes", () => {
    const user = start();
    user.type("l", "s");
    expect(user.sees()).toBe(null);
    wait();
    user.print("l");
    user.type(" ", "-");
    expect(user.sees()).toBe("$ ls -|");
    user.print("s -");
    expect(user.sees()).toBe(null);
  });

  test.each([
    [[BACKSPACE], "$ a你|"],
    [[BACKSPACE, BACKSPACE, "é"], "$ aé|"],
    [[LEFT, LEFT], "$ a|你c"],
    [["\x1bOD", LEFT, RIGHT, "好"], "$ a你好|c"],
    [[LEFT, BACKSPACE], "$ a|c"],
    [Array(6).fill(BACKSPACE), "$ |"],
    [[RIGHT, "d"], null],
    [["😀", "d"], null],
    [["d", "\r", "e"], "$ a你cd|"],
  ])("%j gives %j", (keys, line) => {
    const user = start();
    user.echo("a你c");
    user.type(...keys);
    expect(user.sees()).toBe(line);
  });

  test.each(["web:~$ ", "# ", "router#", "mysql> ", ">>> ", "\x1b[?2004h➜  ~ ", "left pane │$ "])(
    "it predicts at the prompt %j",
    (prompt) => {
      const user = start(prompt);
      user.echo("s");
      user.type("h");
      expect(user.sees()).toMatch(/sh\|$/);
    },
  );

  test.each([
    ["a suggestion", "\x1b[90mit log\x1b[m\x1b[6D", "$ gi|t log"],
    ["a right-hand prompt", "\x1b[s   12:00\x1b[u", "$ gi|  12:00"],
    ["another pane", "\x1b[s  │top\x1b[u", "$ gi| │top"],
  ])("%s stays where it is", (_, decoration, line) => {
    const user = start();
    user.exchange("g", `g${decoration}`);
    user.type("i");
    expect(user.sees()).toBe(line);
  });

  test.each([
    ["waits to wrap", "f"],
    ["is wrapped by the shell", "f \r"],
  ])("a run goes on past the right margin where the cursor %s", (_, echo) => {
    const user = start(PROMPT, 8);
    user.echo("abcde");
    user.type("f", "g");
    expect(user.sees()).toBe("$ abcdefg|");
    user.print(echo);
    expect(user.sees()).toBe("g|");
  });

  test("a wide character that does not fit moves to the next row", () => {
    const user = start(PROMPT, 8);
    user.echo("abcde");
    user.type("你", "好");
    expect(user.sees()).toBe("$ abcde 你好|");
    user.print("你");
    expect(user.sees()).toBe("你好|");
  });

  test("a redraw that comes in two packets does not end the run", () => {
    const user = start();
    user.echo("l");
    user.type("s", " ");
    user.print("\x1b[H\x1b[2J");
    expect(user.sees()).toBe(null);
    user.print("$ \x1b[32mls");
    expect(user.sees()).toBe("$ ls |");
  });

  test("keys typed ahead of the next prompt are found again in it", () => {
    const user = start();
    user.echo("w");
    user.type("\r", "c", "a", "t");
    user.exchange("", `${ACCEPTED}${PROMPT}c`);
    user.print("a");
    expect(user.sees()).toBe("$ cat|");
  });

  test("a quick typist is predicted again after a completion", () => {
    const user = start();
    user.echo("e");
    user.type(..."\thos");
    user.exchange("", "tc/");
    user.print("h");
    expect(user.sees()).toBe("$ etc/hos|");
  });

  test.each([
    ["other output", (user) => user.exchange("q", "Q")],
    ["silence", (user) => (user.type("q"), wait(1.7 * ROUND_TRIP_MS))],
  ])("%s ends a wrong guess, and pauses prediction", (_, guessWrong) => {
    const user = start();
    user.echo("a");
    guessWrong(user);
    expect(user.sees()).toBe(null);
    user.echo("bcd");
    expect(user.everShown).toBe("q");
    user.echo("e");
    user.type("f");
    expect(user.sees()).toMatch(/bcdef\|$/);
  });
});

test("prediction follows the speed of the link", () => {
  const user = start();
  user.echo("abcdefghi", 10);
  expect(user.everShown).toBe("");
  user.echo("jklmnop");
  expect(user.everShown).toBe("op");
  user.echo("qrstuvw", 10);
  expect(user.everShown).not.toContain("w");
});

describe("a secret never shows", () => {
  test.each(["\r", "\x03", "\t", "\x1b", "\x1b[A", "\x1bb", "\x02", null])("after the input %j", (control) => {
    const user = start();
    user.echo("a");
    user.type(control, ..."secret");
    wait(5000);
    expect(user.everShown).toBe("");
  });

  test.each(["*", "x", "X", "•", "."])("at a prompt that echoes %s, even if the password starts with it", (mask) => {
    const user = start();
    user.echo("a");
    user.exchange("\r", "\r\nPassword> ");
    for (const key of `${mask}${mask}secret`) user.exchange(key, mask);
    expect(user.everShown).toBe("");
  });

  test.each([
    ["in a shell", ACCEPTED],
    ["after a progress line", `${ACCEPTED}Working, 50% done... `],
    ["in a tmux that leaves bracketed paste on", "\r\n"],
    ["on a row that once held a wrapped line", `${"a".repeat(38)}\r \r\x1b[?2004l`],
    ["in tmux's right pane", "\r\n$ top   │"],
  ])("when the system echoes its start ahead of the prompt, %s", (_, answer) => {
    const user = start();
    user.echo("a");
    user.exchange("\r", answer);
    user.echo("se#$c");
    user.type(..."ret");
    expect(user.everShown).toBe("");
  });

  test.each([
    ["after the text", " Password: "],
    ["in place of the text", "\r\x1b[KPIN"],
    ["elsewhere, with the cursor put back", "\x1b[s\x1b[4HPassword:\x1b[u"],
  ])("at a prompt that appears in mid-line, %s", (_, prompt) => {
    const user = start();
    user.echo("a");
    wait(1000);
    user.print(prompt);
    for (const key of "secret") user.exchange(key, "", 10);
    expect(user.everShown).toBe("");
  });

  test("when a typo in it is corrected while other output comes", () => {
    const user = start();
    user.echo("a");
    user.exchange("\r", "\r\nPassword> ");
    user.exchange(`z${BACKSPACE}`, "\x07");
    user.type(..."secret");
    expect(user.everShown).toBe("");
  });

  test("when it starts like the end of its command, whose echo is late", () => {
    const user = start();
    user.echo("l");
    user.type("s", "\r");
    wait(2000);
    user.exchange("", "\r(redrawn) $ l", 0);
    user.type(..."s123");
    user.print("s");
    expect(user.everShown).not.toMatch(/\d/);
  });

  test("whatever the pace of the user, the link and the command", () => {
    const times = (most) => fc.array(fc.nat(most), { minLength: 30, maxLength: 30 });
    const world = fc.record({
      gaps: times(400),
      delays: times(900),
      startsInMs: fc.nat(1200),
      mask: fc.constantFrom("", "*"),
    });
    fc.assert(
      fc.property(world, ({ gaps, delays, startsInMs, mask }) => {
        const user = start();
        const keys = [..."sudo ls\rs1s23456"];
        const enter = keys.indexOf("\r");
        const timeOf = (index) => gaps.slice(0, index + 1).reduce((sum, gap) => sum + gap);
        const asksAt = timeOf(enter) + startsInMs;
        const answerTo = (key, index) => (index === enter ? ACCEPTED : timeOf(index) > asksAt ? mask : key);
        const answers = [...keys.map((key, index) => [timeOf(index), answerTo(key, index)]), [asksAt, "Password: "]];

        let arrival = 0;
        const events = [
          ...keys.map((key, index) => [timeOf(index), () => user.type(key)]),
          ...answers
            .sort(([a], [b]) => a - b)
            .map(([at, text], index) => [
              (arrival = Math.max(arrival, at + delays[index])),
              () => text && user.print(text),
            ]),
        ];
        const began = performance.now();
        for (const [at, happen] of events.sort(([a], [b]) => a - b)) {
          wait(Math.max(began + at - performance.now(), 0));
          happen();
        }
        expect(user.everShown).not.toMatch(/\d/);
      }),
      { seed: 14, numRuns: 300 },
    );
  });
});
