import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  ACCEPTED,
  BACKSPACE,
  IN_TMUX,
  LEFT,
  PROMPT,
  RIGHT,
  ROUND_TRIP_MS,
  start,
  wait,
} from "../../../../test/fakes/typist";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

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

  const shellPrompts = ["web:~$ ", "# ", "web ~ % ", "router(config)#", "me@web ~> ", "❯ ", "➜  ~ ", "left pane │$ "];
  test.each([
    ...shellPrompts,
    ...shellPrompts.map((prompt) => IN_TMUX + prompt),
    ...["mysql> ", ">>> ", "(gdb) "].map((prompt) => `\x1b[?2004h${prompt}`),
    ...["-- INSERT --", "-- 插入 --", " INSERT  main", "^X Exit"].map((footer) => `${IN_TMUX}\x1b[5H${footer}\x1b[H`),
  ])("it predicts at %j", (prompt) => {
    const user = start(prompt);
    user.echo("s");
    user.type("h");
    expect(user.sees()).toMatch(/sh\|$/);
  });

  test.each([
    ["the next prompt, which comes with a key's echo", "echo $x\rl", "echo $x\r\n/etc$ l"],
    ["a line from the history that wraps twice", "\x1b[A", "long ".repeat(18)],
    ["a paste", null, "grep "],
  ])("in tmux, it goes on at %s", (_, keys, answer) => {
    const user = start(`${IN_TMUX}~$ `);
    user.exchange(keys, answer);
    user.echo("s");
    user.type("h");
    expect(user.sees()).toMatch(/sh\|$/);
  });

  test("it starts again after a program has read every letter", () => {
    const user = start();
    user.exchange("\r", ACCEPTED);
    user.echo("abcdefghijklmnopqrstuvwxyz");
    user.exchange("\r", `\r\n${PROMPT}`);
    user.echo("ls");
    user.type(" ");
    expect(user.sees()).toBe("$ ls |");
  });

  test.each([
    ["a suggestion", "\x1b[90mit log\x1b[m\x1b[6D", "$ gi|t log"],
    ["a right-hand prompt", "\x1b[s   12:00\x1b[u", "$ gi|  12:00"],
    ["another pane", "\x1b[s  │top\x1b[u", "$ gi| │top"],
    ["a pane below", "\x1b[s\r\n────\r\ntop\x1b[u", "$ gi|"],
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
