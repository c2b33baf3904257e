import { readFile } from "node:fs/promises";
import path from "node:path";
import { describe } from "vitest";
import { signIn, startEngine, startPracticeServer } from "../harness";
import { forTest } from "../harness/lifetimes";
import { expect, test } from "./support";

describe("a soft keyboard", () => {
  test("sends each character once, spaces and capitals too", async ({ view, shell }) => {
    await view.tapOut("ls -l\ncd Documents  x");
    await shell.receives("ls -l\rcd Documents  x");
  });

  test("sends Backspace from an empty field", async ({ view, shell }) => {
    await view.deleteBackward();
    await view.deleteBackward();
    await view.press("Backspace");
    await view.tapOut("ab");
    await view.deleteBackward();
    await shell.receives("\x7f\x7f\x7fab\x7f");
  });

  test("sends a word once when it is committed as Enter comes", async ({ view, shell }) => {
    await view.compose("l", "ls");
    await view.commit("ls");
    await view.press("Enter");
    await shell.receives("ls\r");
  });

  test("sends a word that is still being composed when Enter or Backspace comes", async ({ view, shell }) => {
    await view.compose("p", "pw", "pwd");
    await view.press("Enter");
    await shell.receives("pwd\r");
    await view.compose("c", "ca", "cat");
    await view.press("Backspace", "Enter");
    await shell.receives("cat\x7f\r");
  });

  test("sends updates that never commit", async ({ view, shell }) => {
    await view.compose("j");
    await shell.receives("j");
    await view.compose("jj");
    await shell.receives("j");
  });

  test("replaces Pinyin with its characters, and sends Chinese punctuation and emoji", async ({ view, shell }) => {
    await view.compose("n", "ni", "ni h", "ni ha", "ni hao");
    await view.commit("你好");
    await view.tapOut("，😀");
    await view.deleteBackward();
    await shell.receives(`ni hao${"\x7f".repeat(6)}你好，😀\x7f`);
  });

  test("takes a latched modifier and a toolbar key in the middle of a composition", async ({
    view,
    terminal,
    shell,
  }) => {
    terminal.latches.step("ctrl");
    await view.compose("b", "bd");
    await shell.receives("\x02d");
    terminal.press("tab");
    await view.commit("bd");
    await view.tapOut("x");
    await shell.receives("\tx");
  });
});

describe("a hardware keyboard", () => {
  test("sends what xterm does", async ({ view, shell }) => {
    await view.type("ls -l; cd Documents ~|");
    await shell.receives("ls -l; cd Documents ~|");
    await view.press(..."Escape Tab Shift+Tab Control+c Control+Space Alt+b ArrowUp Control+ArrowLeft F5".split(" "));
    await shell.receives("\x1b\t\x1b[Z\x03\0\x1bb\x1b[A\x1b[1;5D\x1b[15~");
  });

  test.for([
    ["Ctrl-C", { key: "c", code: "KeyC" }, "\x03"],
    ["Ctrl-C with Caps Lock", { key: "C", code: "KeyC" }, "\x03"],
    ["Ctrl-C on a Russian layout", { key: "с", code: "KeyC" }, "\x03"],
    ["Ctrl-C on Dvorak", { key: "c", code: "KeyI" }, "\x03"],
    ["Ctrl-Enter", { key: "Enter", code: "Enter" }, "\r"],
  ])("sends %s, to which iOS gives the key code of Enter", async ([, key, sent], { view, shell }) => {
    await view.evaluate((names) => {
      const init = { ...names, keyCode: 13, ctrlKey: true, bubbles: true, cancelable: true };
      document.activeElement.dispatchEvent(new KeyboardEvent("keydown", init));
    }, key);
    await view.type("x");
    await shell.receives(`${sent}x`);
  });

  test("sends each key once with a screen reader on", async ({ view, screen, shell }) => {
    await screen.setLook({ announceOutput: true });
    await view.press(..."cd Docs", "Backspace", "Enter");
    await shell.receives("cd Docs\x7f\r");
  });
});

describe("a paste", () => {
  test("goes to the app, which may ask first, and not to the shell", async ({ view, screen, shell }) => {
    await view.paste("from the\nsystem");
    await view.commit("from a keyboard's\nclipboard");
    await view.type("x");
    await shell.receives("x");
    expect(screen.eventsOf("paste").map(({ text }) => text)).toEqual([
      "from the\nsystem",
      "from a keyboard's\nclipboard",
    ]);
  });

  test("is bracketed and disarmed, and a server cannot read the clipboard", async ({ terminal, shell }) => {
    await shell.draw("\x1b[?2004h\x1b]52;c;?\x07");
    terminal.paste("one\x1b[201~\ntwo");
    await shell.receives("\x1b[200~one[201~\rtwo\x1b[201~");
  });
});

test("a line with spaces, capitals, quotes and a corrected typo runs on a real server as typed", async ({
  view,
  terminal,
  screen,
}) => {
  const [engine, server] = await Promise.all([forTest(startEngine()), forTest(startPracticeServer())]);
  const connection = await signIn(engine.transport, server);
  terminal.run(await connection.openShell(terminal.size)).catch(() => {});
  await screen.shows(/\$$/);

  await view.press(...`echo "Hello  Wrol`, "Backspace", "Backspace", "Backspace", ...`orld" 'It is' >> Typed`, "Enter");
  await view.tapOut(`echo "Grüße  Wlet`);
  for (let typo = 0; typo < 3; typo++) await view.deleteBackward();
  await view.tapOut(`elt" 'Es ist' >> Typed\n`);

  await expect
    .poll(() => readFile(path.join(server.home, "Typed"), "utf8"))
    .toBe("Hello  World It is\nGrüße  Welt Es ist\n");
});
