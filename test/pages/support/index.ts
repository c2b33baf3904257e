import { test as base, expect, inject } from "vitest";
import { Terminal } from "~/terminal/terminal";
import { FakeShell } from "../../fakes/transport-shell";
import type { Browser } from "./browser";
import { showTerminal } from "./terminal-screen";
import { startWebView, type WebView } from "./web-view";

export { expect };

/** Which engine this run of the cases uses. */
export const engineName: "chromium" | "webkit" = inject("browser") ?? "chromium";

/** What `seq COUNT` prints on a terminal. */
export function numberedLines(count: number): string {
  return Array.from({ length: count }, (_, index) => `${index + 1}\r\n`).join("");
}

interface Fixtures {
  browser: Browser;
  /** A web view with no page yet, and its keyboards and touch screen. An error in its page fails the test. */
  view: WebView;
  /** The app's side of `screen`. */
  terminal: Terminal;
  /** The terminal page, shown in `view` and holding the keyboard. */
  screen: Awaited<ReturnType<typeof showTerminal>> & {
    /** Waits until the screen matches. Each row but the last ends in `\n`. */
    shows(expected: string | RegExp): Promise<void>;
  };
  /** A shell that runs in `terminal` and is played by the test. */
  shell: FakeShell & {
    /** Prints `output`, and waits until the page has taken it in. */
    draw(output: string | Uint8Array): Promise<void>;
    /** Waits until the shell has been sent exactly `input` since the last call. */
    receives(input: string | RegExp): Promise<void>;
  };
}

export const test = base.extend<Fixtures>({
  browser: [
    async ({}, provide) => {
      // Playwright is slow to import, and WebKit does without it.
      const browser = await (engineName === "webkit"
        ? (await import("./webkit")).startWebKit()
        : (await import("./chromium")).startChromium());
      await provide(browser);
      await browser.stop();
    },
    { scope: "file" },
  ],

  async view({ browser }, provide) {
    const view = await startWebView(browser);
    await provide(view);
    await view.stop();
    expect(view.errors, "errors in the page").toEqual([]);
  },

  terminal: ({}, provide) => provide(new Terminal()),

  async screen({ view, terminal }, provide) {
    const screen = await showTerminal(view, terminal);
    await provide({ ...screen, shows: (expected) => expect.poll(screen.text).toMatch(expected) });
  },

  async shell({ terminal, screen }, provide) {
    const shell = new FakeShell(terminal.size);
    terminal.run(shell).catch(() => {});
    let seen = 0;
    await provide(
      Object.assign(shell, {
        async draw(output) {
          const printed = new Promise((resolve) => terminal.printed.subscribe(resolve));
          shell.print(output);
          await printed;
          await expect.poll(() => shell.unread === 0 && screen.hasDrawnAll()).toBe(true);
        },
        async receives(input) {
          const received = expect.poll(() => shell.input.slice(seen));
          await (typeof input === "string" ? received.toBe(input) : received.toMatch(input));
          seen = shell.input.length;
        },
      }),
    );
  },
});
