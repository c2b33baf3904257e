import { expect, test } from "./terminal-support";

test("a program copies only with its host's consent, and can notify", async ({ app, page, terminal }) => {
  const clipboard = expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
  const question = page.getByRole("alert");
  async function copy(text) {
    await terminal.run(String.raw`clear; printf '\033]52;c;${btoa(text)}\a'; echo sent '${text}'`);
    await terminal.expectText(`sent ${text}`);
  }

  await copy("one");
  await expect(question).toContainText("wants to copy 3 characters");
  await app.button("Copy").tap();
  await clipboard.toBe("one");

  await copy("two");
  await app.button("No").tap();
  await expect(question).toBeHidden();
  await clipboard.toBe("one");

  await copy("three");
  await app.button("Always").tap();
  await copy("four");
  await clipboard.toBe("four");
  await expect(question).toBeHidden();

  await terminal.run(String.raw`printf '\033]9;build %s\a' finished`);
  await expect(page.getByRole("status")).toContainText("build finished");
});

test("Never refuses a host's later copies without a question", async ({ app, page, terminal }) => {
  await page.evaluate(() => navigator.clipboard.writeText("mine"));
  await terminal.run(String.raw`printf '\033]52;c;b25l\a'; read; printf '\033]52;c;dHdv\a'; echo sent 'both'`);
  await app.button("Never").tap();
  await terminal.type("\n");
  await terminal.expectText("sent both");
  await expect(page.getByRole("alert")).toBeHidden();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("mine");
});
