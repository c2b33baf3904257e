import { html as editor } from "~/webviews/generated/editor";
import { html as terminal } from "~/webviews/generated/terminal";
import { expect, test } from "./support";

test("the app's shortcuts reach the app and never the shell", async ({ view, screen, shell }) => {
  const shortcuts = {
    "Control+Shift+T": "newTab",
    "Control+Shift+W": "closeTab",
    "Control+Shift+A": "switcher",
    "Control+Shift+F": "search",
    "Control+Shift+V": "paste",
    "Control+Tab": "nextTab",
    "Control+Shift+Tab": "previousTab",
    "Meta+f": "search",
    "Meta+]": "nextTab",
    "Meta+2": 2,
  };
  await view.press(...Object.keys(shortcuts), "x");
  await shell.receives("x");
  expect(screen.eventsOf("shortcut").map(({ shortcut }) => shortcut)).toEqual(Object.values(shortcuts));
  expect(screen.eventsOf("paste")).toEqual([]);
});

test("the same letters with Ctrl alone belong to the shell", async ({ view, screen, shell }) => {
  await view.press("Control+t", "Control+w", "Control+a", "Control+f", "Control+v", "Control+]", "Tab");
  await shell.receives("\x14\x17\x01\x06\x16\x1d\t");
  expect(screen.eventsOf("shortcut")).toEqual([]);
});

test("a selection is handed over for sharing, and is not copied", async ({ view, screen, shell }) => {
  await shell.draw("one\r\ntwo");
  view.post({ type: "selection", action: "all" });
  view.post({ type: "selection", action: "share" });
  await screen.catchUp();
  expect(screen.eventsOf("share")).toMatchObject([{ text: "one\ntwo" }]);
  expect(screen.eventsOf("copy")).toEqual([]);
});

test.for(["terminal", "editor"])("the %s page takes its title and language from the app", async (name, { view }) => {
  await view.load({ terminal, editor }[name]);
  view.post({ type: "pageName", title: "终端", language: "zh" });
  await expect.poll(() => view.evaluate(() => [document.title, document.documentElement.lang])).toEqual(["终端", "zh"]);
});
