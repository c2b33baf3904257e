import { expect, onTestFinished, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { RecentOutput } from "~/terminal/recent-output";
import { readLastLines } from "./last-lines";

function listen() {
  const visible = createStore(() => false);
  const recent = new RecentOutput(visible);
  const print = (output) => recent.noteOutput(Buffer.from(output).toString("base64"), { cols: 20, rows: 30 });
  return { visible, recent, print };
}

test.each([
  ["no output", [], []],
  ["colours and a prompt", ["a\r\n\x1b[32mdone\x1b[0m\r\n\r\n\x1b]0;title\x07$ "], ["done", "$"]],
  ["a progress bar", ["10%\r", "55%\r\x1b[K", "100%"], ["100%"]],
  ["a wrapped line", ["x".repeat(30)], ["x".repeat(30)]],
  ["a character in two pieces", [[0xe6, 0xb5], [0xb7]], ["海"]],
  ["a full-screen program that has ended", ["$ vi\r\n\x1b[?1049h\x1b[30;1Hfile\x1b[?1049l$ "], ["$ vi", "$"]],
  ["a column after an emoji", ["🐚 10%\x1b[4G99"], ["🐚 99%"]],
  ["a flood", ["y\r\n".repeat(300_000), "end"], ["y", "end"]],
])("the last lines of %s", async (_, pieces, lines) => {
  const { recent, print } = listen();
  pieces.forEach(print);
  expect(await readLastLines(recent, false)).toEqual(lines);
});

test("tmux's status line is left out", async () => {
  const { recent, print } = listen();
  print("\x1b[?1049h\x1b[Hbuilt\r\n$ \x1b[30;1H[whelk] 12:00");
  expect(await readLastLines(recent, true)).toEqual(["built", "$"]);
});

test("only a new line out of sight is unread, until the tab is shown", () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { visible, recent, print } = listen();
  print("\x1b[30;15H12:01");
  recent.noteResize();
  print("drawn\r\nagain");
  expect(recent.isUnread.getState()).toBe(false);

  vi.advanceTimersByTime(2000);
  print("news\r\n");
  expect(recent.isUnread.getState()).toBe(true);
  visible.setState(true);
  print("seen\r\n");
  expect(recent.isUnread.getState()).toBe(false);
});
