// The terminal inside the app. What the page does by itself is in test/pages/, where it runs in WebKit too.
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { startRelay } from "../harness";
import { PROMPT, terminalOf } from "./terminal-driver";
import { expect, test } from "./terminal-support";

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const writeClipboard = (page: Page, text: string) => page.evaluate((it) => navigator.clipboard.writeText(it), text);

test("the compose line keeps an input method's text until it is sent", async ({
  app,
  page,
  cdp,
  terminal,
  practice,
}) => {
  await terminal.type("echo ");
  await app.tool("Compose");
  const line = page.getByRole("textbox", { name: "Type or dictate" });
  await expect(line).toBeFocused();
  await cdp.send("Input.imeSetComposition", { text: "shi jie", selectionStart: 7, selectionEnd: 7 });
  await cdp.send("Input.insertText", { text: "世界" });
  await app.button("Send with Enter").tap();
  await terminal.expectText(/^世界$/m);
  await expect(line).toHaveValue("");
  expect(practice.input().toString()).not.toContain("shi");
});

test.describe("on the narrowest phone", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("the toolbar latches, repeats and leaves the focus alone", async ({ app, page, terminal, touch, listen }) => {
    const toolbar = page.getByRole("toolbar", { name: "Keys" });
    for (const name of ["Esc", "Ctrl", "Tab", "Ctrl-C", "Dash", "Pipe", "Paste", "More keys and tools"]) {
      const key = toolbar.getByLabel(name, { exact: true });
      await expect(key).toBeInViewport({ ratio: 1 });
      const { width, height } = await key.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }

    const received = await listen(String.raw`\033[?1h`);
    const ctrl = toolbar.getByRole("switch", { name: "Ctrl" });
    await app.button("Esc").tap();
    await app.button("More keys and tools").tap();
    for (const name of ["Alt", "Left arrow", "Down arrow", "Up arrow", "Right arrow"]) {
      await expect(toolbar.getByLabel(name, { exact: true })).toBeInViewport({ ratio: 1 });
    }
    await app.button("Up arrow").click();
    await expect(page.getByRole("group", { name: "Tools" })).toBeHidden();
    await page.keyboard.type("q");
    await received("\x1b\x1bOAq");
    await app.button("Up arrow").click();
    await page.keyboard.press("Enter");
    await received("\x1bOA\r");
    await expect(terminal.field).toBeFocused();

    await ctrl.tap();
    await page.keyboard.type("cc");
    await received("\x03c");

    await ctrl.tap();
    await ctrl.tap();
    await expect(ctrl).toHaveAccessibleName("Ctrl, locked");
    await app.button("More keys and tools").tap();
    await toolbar.getByRole("switch", { name: "Alt" }).tap();
    await app.button("Left arrow").tap();
    await page.keyboard.type("ae");
    await received("\x1b[1;7D\x01\x05");
    await app.button("Back to the main keys").tap();
    await ctrl.tap();

    const { x, y } = await app.button("Ctrl-C").boundingBox();
    await touch.drag({ x: x + 20, y: y + 20 }, { x: x - 30, y: y + 20 });
    await touch.drag({ x: x + 20, y: y + 20 }, { x: x + 20, y: y - 30 });
    await received("\x1bOD\x1bOD\x1bOD\x1bOA");

    await app.button("More keys and tools").tap();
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

test("a full screen survives another tab, Hosts, rotation and a killed page, and is told nothing twice", async ({
  app,
  page,
  terminal,
  practice,
}) => {
  // What vim does as it starts: the alternate screen, its input modes, and two queries.
  await terminal.run(
    String.raw`seq 300; stty raw -echo; printf '\033[?1049h\033[?1h\033[c\033[6n\033[5;9Hediting'; cat >/dev/null`,
  );
  await terminal.expectText(/^\n{4} {8}editing$/);
  await expect.poll(() => practice.input().toString()).toMatch(/c.\[\d+;\d+R$/);
  const sent = practice.input().toString();

  const trips = [
    async () => {
      await app.button("New tab").click();
      await page.getByRole("button", { name: /^Practice/ }).click();
      await terminal.expectText(PROMPT);
      await page.getByRole("tab").first().click();
    },
    async () => {
      await app.button("Back").click();
      await expect(terminal.element).toHaveCount(0);
      await page.getByRole("tab").first().click();
    },
    async () => {
      await page.setViewportSize({ width: 844, height: 390 });
      await expect.poll(() => practice.eventsOf("window-change").at(-1).cols).toBeGreaterThan(100);
    },
    () => terminal.kill(),
  ];
  for (const trip of trips) {
    await trip();
    await terminal.expectText(/^\n{4} {8}editing$/);
    await terminal.press("ArrowUp");
  }
  await expect.poll(() => practice.input().toString()).toBe(sent + "\x1bOA".repeat(trips.length));
});

test("20 MB of output completes with the page removed", async ({ app, page, terminal, practice }) => {
  await terminal.run(
    `until [ -e go ]; do sleep 0.05; done; yes ${"x".repeat(39)} | head -c 20000000; touch finished; echo the end`,
  );
  await app.button("Back").click();
  await expect(page.locator("iframe")).toHaveCount(0);
  await writeFile(path.join(practice.home, "go"), "");
  await expect.poll(() => existsSync(path.join(practice.home, "finished"))).toBe(true);
  await page.getByRole("tab").click();
  await terminal.expectText(/x\nthe end\n.*\$$/);
});

test("output causes no React render", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await app.openSession();
  const terminal = terminalOf(page);
  const commits = () => page.evaluate(() => window.commits);
  await terminal.run("read; seq 100000; echo half; read; seq 200000");
  await terminal.press("Enter");
  await terminal.expectText(/^half$/m);

  const before = await commits();
  await terminal.press("Enter");
  await terminal.expectText(/^200000$/m);
  expect(before).toBeGreaterThan(0);
  expect(await commits()).toBe(before);
});

test("on a slow link, keys show before their echo with no setting changed", async ({ app, page, practice }) => {
  const relay = await startRelay({ port: practice.port, delayMs: 60 });
  await app.openSession({ hosts: [{ port: relay.port }], knownHosts: [{ port: relay.port }] });
  const terminal = terminalOf(page);
  await terminal.expectText(PROMPT);
  await terminal.frame.locator("#prediction").evaluate((overlay) => {
    const record = () => (overlay.dataset.drawn += overlay.textContent);
    new MutationObserver(record).observe(overlay, { childList: true });
  });
  // A late echo pauses prediction for three keys, so any key after the first will do.
  const keys = "123456789";
  for (const [index, key] of [...keys].entries()) {
    await terminal.type(key);
    await terminal.expectText(`$ ${keys.slice(0, index + 1)}`);
  }
  await expect(terminal.frame.locator("#prediction")).toHaveAttribute("data-drawn", /^[^1]*[2-9]/);
  await relay.stop();
});

test("Ctrl-C stops a flood", async ({ app, terminal }) => {
  await terminal.run("yes");
  await terminal.expectText(/^(y\n){20}/);
  await app.button("Ctrl-C").tap();
  await terminal.run("echo calm");
  await terminal.expectText(/^calm$/m);
});

test("a long press copies a word, Search finds one, and a pinch changes the font size", async ({
  app,
  page,
  terminal,
  touch,
  practice,
}) => {
  await terminal.run("seq 1000");
  await terminal.expectText(/^1000\n.*\$$/m);
  await touch.down(await terminal.pointOf("990"));
  await expect(terminal.frame.locator(".handle").last()).toBeVisible();
  await touch.up();
  await page.getByRole("menuitem", { name: "Copy" }).tap();
  await expect.poll(() => readClipboard(page)).toBe("990");

  await app.tool("Search");
  await page.getByRole("searchbox").fill("42");
  await expect(page.getByText("20/20")).toBeVisible();
  await app.button("Later match").tap();
  await expect(page.getByText("1/20")).toBeVisible();
  await terminal.expectText(/^41\n42\n43$/m);

  await touch.down({ x: 150, y: 300 }, { x: 250, y: 300 });
  await touch.move({ x: 100, y: 300 }, { x: 300, y: 300 });
  await touch.up();
  await expect.poll(async () => (await app.stored()).store.settings.get().fontSize).toBe(26);
  await expect.poll(() => practice.eventsOf("window-change").at(-1)?.cols).toBeLessThan(26);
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

test("a paste that would run asks first, and 2,000 lines arrive in order", async ({
  app,
  page,
  terminal,
  practice,
}) => {
  const lines = Array.from({ length: 2000 }, (_, index) => `line ${index} é\n`).join("");
  await terminal.run("printf wait; echo ing; cat > pasted");
  await terminal.expectText("waiting");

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

test("on the alternate screen, where tmux may hide any shell, a paste of several lines asks and then runs", async ({
  app,
  page,
  listen,
}) => {
  await writeClipboard(page, "one\ntwo");
  const received = await listen(String.raw`\033[?1049h\033[?2004h`);
  await app.button("Paste").tap();
  await app.button("Paste and run").click();
  await received("\x1b[200~one\rtwo\x1b[201~\r");
});
