import type { CDPSession } from "@playwright/test";
import { test as base, expect } from "./support";
import { PROMPT, terminalOf } from "./terminal-driver";

export { expect };

interface Point {
  x: number;
  y: number;
}

function touchscreen(cdp: CDPSession) {
  // Touches carry their own clock, so that a busy machine cannot turn a fling into a drag.
  let timestamp = 0;
  const send = (type: "touchStart" | "touchMove" | "touchEnd", touchPoints: Point[], afterMs = 10) =>
    cdp.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: (timestamp += afterMs / 1000) });

  return {
    down(...points: Point[]) {
      timestamp = Math.max(timestamp, Date.now() / 1000);
      return send("touchStart", points);
    },
    move: (...points: Point[]) => send("touchMove", points),
    up: () => send("touchEnd", []),
    async drag(from: Point, to: Point, { fling = false, steps = 5 } = {}) {
      const at = (step: number) => ({
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      });
      await Promise.all([this.down(from), this.move(at(1))]);
      for (let step = 2; step <= steps; step++) await this.move(at(step));
      await send("touchEnd", [], fling ? 5 : 200);
    },
  };
}

interface Fixtures {
  /** The terminal of a session that is at its first prompt. */
  terminal: ReturnType<typeof terminalOf>;
  cdp: CDPSession;
  touch: ReturnType<typeof touchscreen>;
  /**
   * Prints `output` with printf, then swallows all input. The result waits until the server has received exactly
   * `bytes` since it was last called.
   */
  listen: (output?: string) => Promise<(bytes: string | RegExp) => Promise<void>>;
}

export const test = base.extend<Fixtures>({
  practiceOptions: { recordInput: true },
  permissions: ({}, provide) => provide(["clipboard-read", "clipboard-write"]),

  async terminal({ app, page }, provide) {
    await app.openSession();
    const terminal = terminalOf(page);
    await terminal.expectText(PROMPT);
    await provide(terminal);
  },

  cdp: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),
  touch: ({ cdp }, provide) => provide(touchscreen(cdp)),

  listen: ({ terminal, practice }, provide) =>
    provide(async (output = "") => {
      await terminal.run(`stty raw -echo; printf '${output}%s' listen; printf ing; cat >/dev/null`);
      await terminal.expectText("listening");
      await expect.poll(() => practice.input().toString()).toMatch(/null\r$/);
      let seen = practice.input().length;
      return async (bytes) => {
        const received = expect.poll(() => practice.input().subarray(seen).toString());
        await (typeof bytes === "string" ? received.toBe(bytes) : received.toMatch(bytes));
        seen = practice.input().length;
      };
    }),
});
