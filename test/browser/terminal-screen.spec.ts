import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { PROMPT, terminalOf } from "./terminal-driver";
import { expect, test } from "./terminal-support";

/** A shell command that waits for the test to create the file `go`. */
const AWAIT_GO = "until [ -e go ]; do sleep 0.05; done";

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

test("scrollback and modes outlive the output that made them", async ({ page, terminal, touch, practice }) => {
  const redrawForLong = String.raw`yes "$(printf '\033[9;1Hbusy%040d' 0)" | head -n 120000`;
  const enter = String.raw`\033[?1049h\033[?1000;1006h\033[1;1Htitle\033[2;20r`;
  await terminal.frame.locator("body").evaluate(() => {
    const { postMessage } = window.ReactNativeWebView;
    window.ReactNativeWebView.postMessage = (json) => {
      document.body.dataset.said = JSON.parse(json).type;
      postMessage(json);
    };
  });
  await terminal.run(
    String.raw`seq 3000; printf '${enter}'; ${redrawForLong}; printf %s- idle; read; seq 50; read; printf '\033[?1049;1000l'`,
  );
  await terminal.expectText("idle-");
  await expect(terminal.frame.locator("body")).toHaveAttribute("data-said", "snapshot");
  const before = await terminal.text();

  await terminal.kill();
  await expect.poll(terminal.text).toBe(before);
  await page.touchscreen.tap(100, 300);
  await expect.poll(() => practice.input().toString()).toMatch(/\[<0;\d+;\d+m$/);
  await terminal.press("Enter");
  await terminal.expectText(/^title\n33\n[^]*\n50$/);
  await terminal.press("Enter");
  await terminal.expectText(/\n3000\n.*\$$/);
  await touch.drag({ x: 100, y: 100 }, { x: 100, y: 700 });
  await terminal.expectText(/^2940$/m);
});

test("20 MB of output completes with the page removed", async ({ app, page, terminal, practice }) => {
  await terminal.run(`${AWAIT_GO}; yes ${"x".repeat(39)} | head -c 20000000; touch finished; echo the end`);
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

test("Ctrl-C stops a flood", async ({ app, terminal }) => {
  await terminal.run("yes");
  await terminal.expectText(/^(y\n){20}/);
  await app.button("Ctrl-C").tap();
  await terminal.run("echo calm");
  await terminal.expectText(/^calm$/m);
});

test("inverse text swaps the ink and the ground", async ({ terminal }) => {
  await terminal.run(String.raw`printf '\033[7m%s\033[m\n' head-$((1+1))`);
  const text = terminal.frame.locator(".xterm-rows").getByText("head-2", { exact: true });
  await expect(text).toHaveCSS("background-color", "rgb(0, 0, 0)");
  await expect(text).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("a character split across packets shows whole, and wide ones take two cells", async ({ terminal, practice }) => {
  await terminal.run(
    String.raw`clear; printf 'a\344\275'; ${AWAIT_GO}; stty -echo; printf '\240😀\033[6n'; read -rd R at; echo "$at" > at`,
  );
  await terminal.expectText(/^a$/);
  await writeFile(path.join(practice.home, "go"), "");
  await terminal.expectText(/^a你😀.*\$$/);
  expect(await readFile(path.join(practice.home, "at"), "utf8")).toBe("\x1b[1;6\n");
});

test("a new shell keeps the scrollback and none of the dead one's modes", async ({
  page,
  terminal,
  practice,
  listen,
}) => {
  await terminal.run("echo from before");
  const received = await listen(String.raw`\033[?1049h\033[?1;1000;1006h`);
  await practice.restart();
  await terminal.expectText(/^from before$[^]*\$$/m);
  await page.touchscreen.tap(100, 300);
  await terminal.press("ArrowLeft");
  await received("\x1b[D");
});
