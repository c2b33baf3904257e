import type { CDPSession } from "@playwright/test";
import { PROMPT } from "./terminal-driver";
import { expect, test } from "./terminal-support";

/** Drives Chromium's own input method support, as a phone's keyboard does. */
function softKeyboard(cdp: CDPSession) {
  const key229 = () =>
    cdp.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Unidentified", windowsVirtualKeyCode: 229 });
  return {
    async compose(...updates: string[]) {
      for (const text of updates) {
        await key229();
        await cdp.send("Input.imeSetComposition", { text, selectionStart: text.length, selectionEnd: text.length });
      }
    },
    async commit(text: string) {
      await key229();
      await cdp.send("Input.insertText", { text });
    },
    deleteBackward: () =>
      cdp.send("Input.dispatchKeyEvent", {
        type: "rawKeyDown",
        windowsVirtualKeyCode: 229,
        commands: ["deleteBackward"],
      }),
  };
}

test("a soft keyboard's edits reach the server once each", async ({ app, page, cdp, listen }) => {
  const received = await listen();
  const keyboard = softKeyboard(cdp);

  await test.step("Backspace in an empty field", async () => {
    await keyboard.deleteBackward();
    await keyboard.deleteBackward();
    await page.keyboard.press("Backspace");
    await received("\x7f\x7f\x7f");
  });

  await test.step("a word that is committed as Enter comes", async () => {
    await keyboard.compose("l", "ls");
    await keyboard.commit("ls");
    await page.keyboard.press("Enter");
    await received("ls\r");
  });

  await test.step("a word that is still being composed when Enter or Backspace comes", async () => {
    await keyboard.compose("p", "pw", "pwd");
    await page.keyboard.press("Enter");
    await received("pwd\r");
    await keyboard.compose("c", "ca", "cat");
    await page.keyboard.press("Backspace");
    await page.keyboard.press("Enter");
    await received("cat\x7f\r");
  });

  await test.step("Enter as text", async () => {
    await keyboard.commit("\n");
    await received("\r");
  });

  await test.step("Chinese punctuation", async () => {
    await keyboard.commit("，");
    await received("，");
  });

  await test.step("a latched modifier in the middle of a composition", async () => {
    await page.getByRole("switch", { name: "Ctrl" }).tap();
    await keyboard.compose("b", "bd");
    await app.button("Tab").tap();
    await keyboard.commit("bd");
    await received("\x02d\t");
  });

  await test.step("updates that never commit", async () => {
    await keyboard.compose("j");
    await received("j");
    await keyboard.compose("jj");
    await received("j");
  });
});

test("Pinyin leaves only its characters on the line, typed directly or in the compose line", async ({
  app,
  page,
  cdp,
  terminal,
  practice,
}) => {
  const keyboard = softKeyboard(cdp);
  await terminal.type("echo ");
  await keyboard.compose("n", "ni", "ni h", "ni ha", "ni hao");
  await keyboard.commit("你好");
  await expect.poll(async () => (await terminal.text()).split("\n").at(-1)).toBe(`${PROMPT} echo 你好`);

  await app.button("Font size and text tools").tap();
  await app.button("Compose a line").tap();
  const line = page.getByRole("textbox", { name: "Type or dictate" });
  await expect(line).toBeFocused();
  await keyboard.compose("shi", "shi jie");
  await keyboard.commit("世界");
  await app.button("Send with Enter").tap();
  await terminal.expectText(/^你好世界$/m);
  await expect(line).toHaveValue("");
  expect(practice.input().toString()).not.toContain("shi");
});

test("a hardware keyboard sends what xterm does", async ({ page, listen }) => {
  const received = await listen();
  await page.keyboard.type("Hi there ~|");
  await received("Hi there ~|");
  for (const key of "Escape Tab Shift+Tab Control+c Control+Space Alt+b ArrowUp Control+ArrowLeft F5".split(" ")) {
    await page.keyboard.press(key);
  }
  await received("\x1b\t\x1b[Z\x03\0\x1bb\x1b[A\x1b[1;5D\x1b[15~");
});

test.describe("on the narrowest phone", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("the toolbar latches, repeats and leaves the focus alone", async ({ app, page, terminal, touch, listen }) => {
    const toolbar = page.getByRole("toolbar", { name: "Keys" });
    for (const name of ["Esc", "Ctrl", "Alt", "Tab", "Left arrow", "Down arrow", "Up arrow", "Right arrow"]) {
      const key = toolbar.getByLabel(name, { exact: true });
      await expect(key).toBeInViewport({ ratio: 1 });
      const { width, height } = await key.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }

    const received = await listen(String.raw`\033[?1h`);
    const ctrl = toolbar.getByRole("switch", { name: "Ctrl" });
    await app.button("Esc").tap();
    await app.button("Up arrow").click();
    await received("\x1b\x1bOA");
    await expect(terminal.field).toBeFocused();

    await ctrl.tap();
    await page.keyboard.type("cc");
    await received("\x03c");

    await ctrl.tap();
    await ctrl.tap();
    await expect(ctrl).toHaveAccessibleName("Ctrl, locked");
    await toolbar.getByRole("switch", { name: "Alt" }).tap();
    await app.button("Left arrow").tap();
    await page.keyboard.type("ae");
    await received("\x1b[1;7D\x01\x05");
    await ctrl.tap();

    const down = await app.button("Down arrow").boundingBox();
    await touch.down({ x: down.x + 20, y: down.y + 20 });
    await received(/^(.OB){4,}$/);
    await touch.up();
    await page.keyboard.type("x");
    await received(/^(.OB)*x$/);
    await app.button("tmux prefix").tap();
    await received("\x02");
  });
});
