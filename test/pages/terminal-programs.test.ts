import { SEPARATE_EMOJI_MODE } from "~/terminal/widths";
import { expect, test } from "./support";

/** Gives the column at which each `|` is drawn, measured in pixels and not taken from the emulator. */
function columnsOfBars(view, terminal) {
  return view.evaluate((cols) => {
    const screen = document.querySelector(".xterm-screen").getBoundingClientRect();
    const spans = [...document.querySelectorAll(".xterm-rows span")].filter((span) => span.textContent.includes("|"));
    return spans.map((span) => {
      const range = new Range();
      range.setStart(span.firstChild, span.textContent.indexOf("|"));
      range.setEnd(span.firstChild, span.textContent.indexOf("|") + 1);
      return Math.round(((range.getBoundingClientRect().left - screen.left) / screen.width) * cols);
    });
  }, terminal.size.cols);
}

test("Shift-Enter takes the form that the program asked for, from a keyboard and from the toolbar", async ({
  view,
  terminal,
  shell,
}) => {
  for (const [request, sent] of [
    ["$ ", "\x1b\r"],
    ["\x1b[>4;2m", "\x1b[27;2;13~"],
    ["\x1b[>1u", "\x1b[13;2u"],
    ["\x1b[<u\x1b[>4m", "\x1b\r"],
    ["\x1b[?1049h\x1b[>1u\x1b[?1049l", "\x1b\r"],
  ]) {
    await shell.draw(request);
    await view.press("Shift+Enter", "Enter");
    await shell.receives(`${sent}\r`);
    terminal.press("shiftEnter");
    await shell.receives(sent);
  }
});

test("flags and emoji sequences are drawn two cells wide", async ({ view, terminal, shell }) => {
  const sequences = ["ab", "🇩🇪", "👍🏽", "👨\u200d👩\u200d👧", "❤\ufe0f", "1\ufe0f\u20e3", "🫠"];
  await shell.draw(sequences.map((sequence) => `${sequence.repeat(5)}|\r\n`).join(""));
  await shell.draw(`\x1b[?${SEPARATE_EMOJI_MODE}h${"❤\ufe0f".repeat(5)}|`);
  await expect.poll(() => columnsOfBars(view, terminal)).toEqual([...sequences.map(() => 10), 5]);
});

test("the font of symbols loads when one is drawn, and each takes one cell", async ({ view, terminal, shell }) => {
  const status = () => view.evaluate(() => [...document.fonts].find(({ family }) => family.includes("Nerd")).status);
  await shell.draw("plain text\r\n");
  expect(await status()).toBe("unloaded");
  await shell.draw(
    ["\ue725", "\ue0b4", "\u{f0219}", "\x1b[1m\uf07b"].map((each) => `${each.repeat(30)}|\r\n`).join(""),
  );
  await expect.poll(status).toBe("loaded");
  await expect.poll(() => columnsOfBars(view, terminal)).toEqual([30, 30, 30, 30]);
});

test("a server cannot read the clipboard or the title, and a restored page repeats nothing", async ({
  terminal,
  screen,
  shell,
}) => {
  const { alerted, copyRequest, title } = terminal.signals;
  const heard = [];
  alerted.subscribe((text) => heard.push(text));
  copyRequest.subscribe(({ text }) => heard.push(text));
  await shell.draw("\x1b]2;build\x07\x1b]52;c;aGk=\x07\x1b]9;done\x07\x1b]52;c;?\x07\x1b[21t\x1b[5n$ ");
  await shell.receives("\x1b[0n");

  await screen.reload();
  await screen.shows(/^\$$/);
  expect([heard, title.getState(), shell.input]).toEqual([["hi", "done"], "build", "\x1b[0n"]);
});
