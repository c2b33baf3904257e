import { runInNewContext } from "node:vm";
import { build } from "esbuild";
import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";
import { drawings, HeadlessScreen } from "../../test/harness/headless-screen";
import { Screen } from "./screen";

const size = { cols: 12, rows: 5 };
/** This draws nothing, and is long enough to make the next diff take a snapshot. */
const FILLER = "\0".repeat(9000);

let now = 0;
beforeEach(() => void vi.spyOn(performance, "now").mockImplementation(() => now));

const after = (screen: Screen, output: string) => screen.after({ output, size });

test("a screen that is repainted from its snapshot has the same cells, cursor and pen", async () => {
  const property = fc.asyncProperty(fc.array(drawings(size), { maxLength: 60, size: "max" }), async (parts) => {
    // The server ends each diff with the cursor in a cell, and never past the margin.
    const first = `${parts.join("")}\x1b[2;3H`;
    const screen = after(after(new Screen(), first + FILLER), "pen");
    const [repainted, direct] = [new HeadlessScreen(size), new HeadlessScreen(size)];
    const output = screen.outputFrom(new Screen(), true);
    await Promise.all([repainted.write(`\x1b[44mstale${output}`), direct.write(`${first}pen`)]);
    expect(output).not.toContain("\0");
    expect(repainted.cells()).toEqual(direct.cells());
  });
  await fc.assert(property, { seed: 14, numRuns: 150 });
});

test("a line that wraps is still one line after a snapshot", async () => {
  const terminal = new HeadlessScreen(size);
  const screen = after(after(new Screen(), `https://example.org/a/path${FILLER}`), "\r\nnext");
  await terminal.write(screen.outputFrom(new Screen(), true));
  expect(terminal.text()).toBe("https://example.org/a/path\nnext");
});

test("a diff from an older screen undoes newer modes, and neither rings nor copies again", () => {
  const effects = "\x07\x1b]52;c;aGk=\x07\x1b]0;title\x07";
  const old = after(new Screen(), "\x1b[?2004h");
  const shown = after(old, `${effects}\x1b[?25l\x1b[?1002h`);
  expect(shown.outputFrom(old, false)).toBe("\x1b[?25l\x1b[?1002h\x1b]52;c;aGk=\x07\x1b]0;title\x07\x07");
  expect(after(old, `${effects}text`).outputFrom(shown, false).split("text")[1]).toBe("\x1b[?1002l\x1b[?25h");
});

test("a flood that outruns a slow emulator is refused until that has rested", () => {
  vi.spyOn(performance, "now").mockImplementation(() => (now += 10));
  const screen = after(after(new Screen(), FILLER), FILLER.repeat(4));
  expect(after(screen, "more")).toBeUndefined();
  now += 1000;
  expect(after(screen, "more").outputFrom(screen, false)).toBe("more");
});

test("snapshots work with React Native's globals, and with timers that never fire", async () => {
  const { outputFiles } = await build({
    entryPoints: [`${import.meta.dirname}/screen.ts`],
    mainFields: ["react-native", "browser", "main"],
    globalName: "screen",
    bundle: true,
    write: false,
  });
  const phone = {
    performance,
    navigator: { product: "ReactNative" },
    process: { env: {} },
    setTimeout() {},
    clearTimeout() {},
  };
  const loaded = runInNewContext(`window = self = globalThis; ${outputFiles[0].text}; screen`, phone);
  const screen = after(after(after(new loaded.Screen(), `a${FILLER}`), `b${FILLER}`), "c");
  expect(screen.outputFrom(screen, true)).toMatch(/^[^\0]*ab[^\0]*c$/);
});
