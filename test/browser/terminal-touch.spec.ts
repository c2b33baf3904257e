import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { expect, test } from "./terminal-support";

const HIGH = { x: 200, y: 250 };
const LOW = { x: 200, y: 450 };

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const writeClipboard = (page: Page, text: string) => page.evaluate((it) => navigator.clipboard.writeText(it), text);

test("history scrolls with a drag, coasts after a fling, and can be searched", async ({
  app,
  page,
  terminal,
  touch,
}) => {
  await terminal.run("seq 1000");
  await terminal.expectText(/^1000\n.*\$$/m);
  const top = async () => Number((await terminal.rows())[0]);
  const start = await top();

  await touch.drag(HIGH, LOW);
  await expect.poll(top).toBeLessThan(start - 8);
  expect(await top()).toBeGreaterThan(start - 16);
  await touch.drag(HIGH, LOW, { fling: true });
  await expect.poll(top).toBeLessThan(start - 60);

  await app.button("Font size and text tools").tap();
  await app.button("Search output").tap();
  await page.getByRole("searchbox").fill("42");
  await expect(page.getByText("20/20")).toBeVisible();
  await app.button("Later match").tap();
  await expect(page.getByText("1/20")).toBeVisible();
  await terminal.expectText(/^41\n42\n43$/m);
});

test("a drag sends arrow keys on the alternate screen", async ({ page, touch, listen }) => {
  const received = await listen(String.raw`\033[?1049h\033[?1h`);
  await touch.drag(HIGH, LOW);
  await touch.drag(LOW, HIGH);
  await page.keyboard.type("x");
  await received(/^(.OA){9,15}(.OB){9,15}x$/);
});

test("a drag sends wheel reports and a tap clicks when the mouse is tracked", async ({ page, touch, listen }) => {
  const received = await listen(String.raw`\033[?1049h\033[?1000;1006h`);
  await touch.drag(HIGH, LOW);
  await touch.drag(LOW, HIGH);
  await page.touchscreen.tap(HIGH.x, HIGH.y);
  await received(/^(.\[<64;\d+;\d+M){3,5}(.\[<65;\d+;\d+M){3,5}.\[<0;(\d+;\d+)M.\[<0;\3m$/);
});

test("a long press selects, its handles extend, and a wrapped line copies as one", async ({
  page,
  terminal,
  touch,
}) => {
  const word = `/srv/${"0".repeat(70)}/app.conf`;
  await terminal.run(String.raw`clear; printf '\n\n\n\n\nsee /srv/%070d/app.conf now\nsecond line\n' 0`);
  await terminal.expectText(/^second line$/m);
  const copy = page.getByRole("menuitem", { name: "Copy" });
  const handles = terminal.frame.locator(".handle");

  async function selectWord() {
    await touch.down(await terminal.pointOf("app.conf"));
    await expect(handles.last()).toBeVisible();
    await touch.up();
  }

  await selectWord();
  await copy.tap();
  await expect.poll(() => readClipboard(page)).toBe(word);
  await expect(handles.last()).toBeHidden();

  await selectWord();
  const handle = await handles.last().boundingBox();
  const [from, to] = [await terminal.pointOf("f now"), await terminal.pointOf("d line")];
  const grip = { x: handle.x + 22, y: handle.y + 10 };
  await touch.drag(grip, { x: grip.x + to.x - from.x, y: grip.y + to.y - from.y });
  await copy.tap();
  await expect.poll(() => readClipboard(page)).toBe(`${word} now\nsecond`);
});

test("a pinch changes the font size, and the server hears of the new width", async ({
  app,
  terminal,
  touch,
  practice,
}) => {
  const rows = (await terminal.rows()).length;
  await touch.down({ x: 150, y: 300 }, { x: 250, y: 300 });
  await touch.move({ x: 100, y: 300 }, { x: 300, y: 300 });
  await touch.up();
  await expect.poll(async () => (await app.stored()).store.settings.get().fontSize).toBe(26);
  await expect.poll(() => practice.eventsOf("window-change").at(-1)?.cols).toBeLessThan(26);
  await expect.poll(async () => (await terminal.rows()).length).toBeLessThan(rows * 0.6);
});

test("a tapped link shows where it really leads before it opens", async ({ app, page, context, terminal, baseURL }) => {
  const target = `${baseURL}/landing`;
  await context.route(target, (route) => route.fulfill({ body: "landed" }));
  await terminal.run(String.raw`clear; printf '\033]8;;${target}\007https://bank.example\033]8;;\007\n'`);
  await terminal.expectText(/^https:\/\/bank.example\n/);
  const link = await terminal.pointOf("bank");
  await page.touchscreen.tap(link.x, link.y);

  await expect(page.getByText(target)).toBeVisible();
  expect(context.pages()).toHaveLength(1);
  const opened = context.waitForEvent("page");
  await app.button("Open in browser").click();
  await expect(await opened).toHaveURL(target);
});

test("a paste is bracketed and disarmed, and a server cannot read the clipboard", async ({
  app,
  page,
  terminal,
  listen,
}) => {
  await writeClipboard(page, "one\x1b[201~\ntwo");
  const received = await listen(String.raw`\033[?2004h\033]52;c;?\007`);
  await terminal.type("x");
  await received("x");
  await app.button("Font size and text tools").tap();
  await app.button("Paste").tap();
  await received("\x1b[200~one[201~\rtwo\x1b[201~");
});

test("a paste that would run asks first, and 2,000 lines arrive in order", async ({
  app,
  page,
  terminal,
  practice,
}) => {
  const lines = Array.from({ length: 2000 }, (_, index) => `line ${index} é\n`).join("");
  await terminal.run("printf wait; echo ing; cat > pasted");
  await terminal.expectText("waiting");
  await app.button("Font size and text tools").tap();

  await writeClipboard(page, "not\nthis");
  await app.button("Paste").tap();
  await app.button("Cancel").click();
  await writeClipboard(page, lines);
  await app.button("Paste").tap();
  await expect(page.getByText("Paste and run 2000 lines?")).toBeVisible();
  await app.button("Paste and run").click();
  await expect.poll(() => readFile(path.join(practice.home, "pasted"), "utf8")).toBe(lines);
  await expect(terminal.field).toBeFocused();
});

test("a paste of several lines asks on the alternate screen, where tmux may be hiding a plain shell", async ({
  app,
  page,
  listen,
}) => {
  await writeClipboard(page, "one\ntwo");
  const received = await listen(String.raw`\033[?1049h\033[?2004h`);
  await app.button("Font size and text tools").tap();
  await app.button("Paste").tap();
  await app.button("Paste and run").click();
  await received("\x1b[200~one\rtwo\x1b[201~");
});
