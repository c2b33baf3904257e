import { FakeShell } from "../fakes/transport-shell";
import { expect, numberedLines, test } from "./support";

test("a full screen survives rotation and a killed page, and no query is answered twice", async ({
  view,
  screen,
  shell,
}) => {
  // What vim does as it starts: the alternate screen, its input modes, and two queries.
  await shell.draw(`${numberedLines(300)}\x1b[?1049h\x1b[?1h\x1b[c\x1b[6n\x1b[5;9Hediting`);
  await shell.receives(/c.\[\d+;\d+R$/);

  await view.resize(844, 390);
  await expect.poll(() => shell.sizes.at(-1).cols).toBeGreaterThan(100);
  await screen.shows(/^\n{4} {8}editing$/);
  await screen.reload();
  await screen.shows(/^\n{4} {8}editing$/);
  await view.press("ArrowUp");
  await shell.receives("\x1bOA");
});

test("scrollback and modes outlive the output that made them", async ({ view, screen, shell }) => {
  await shell.draw(`${numberedLines(3000)}\x1b[?1049h\x1b[?1000;1006h\x1b[1;1Htitle\x1b[2;20r`);
  await shell.draw(`${`\x1b[9;1Hbusy${"0".repeat(40)}`.repeat(70_000)}\r\nidle`);
  await expect.poll(() => screen.eventsOf("snapshot").length).toBeGreaterThan(0);
  await screen.shows("idle");
  const before = await screen.text();

  await screen.reload();
  await expect.poll(screen.text).toBe(before);
  await view.touch.tap({ x: 100, y: 300 });
  await shell.receives(/\[<0;\d+;\d+m$/);
  await shell.draw(`\r\n${numberedLines(50)}`);
  await screen.shows(/^title\n33\n[^]*\n50$/);
  await shell.draw("\x1b[?1049;1000l");
  await screen.shows(/\n3000$/);
  await view.touch.drag({ x: 100, y: 100 }, { x: 100, y: 650 });
  await screen.shows(/^2940$/m);
});

test("a flood fills the scrollback with its last lines, though a full-screen program follows it", async ({
  screen,
  shell,
}) => {
  await shell.draw(`${numberedLines(300_000)}\x1b[?1049h\x1b[Hediting`);
  await screen.shows(/^editing$/);
  await shell.draw(`\x1b[H${"\x1b[0m".repeat(250_000)}waiting`);
  const snapshot = () => screen.eventsOf("snapshot").at(-1)?.text;
  await expect.poll(snapshot).toContain("waiting");
  expect(snapshot().match(/\d{6}/g).slice(-5000).map(Number)).toEqual(
    Array.from({ length: 5000 }, (_, at) => 295_001 + at),
  );
});

test("a new shell keeps the scrollback and none of the dead one's modes", async ({ view, terminal, screen, shell }) => {
  await shell.draw("from before\r\n\x1b[?1049h\x1b[?1;1000;1006h");
  const next = new FakeShell(terminal.size);
  void terminal.run(next);
  next.print("$ ");
  await screen.shows(/^from before\n\$$/);
  await view.touch.tap({ x: 100, y: 300 });
  await view.press("ArrowLeft");
  await expect.poll(() => next.input).toBe("\x1b[D");
});

test.for([
  ["JetBrains Mono", 13],
  ["Hack", 9],
  ["Hack", 22],
])("%s at %i points fills the page and no more", async ([font, fontSize], { view, terminal, screen, shell }) => {
  await screen.setLook({ font, fontSize });
  const { cols, rows } = terminal.size;
  await shell.draw(`\x1b[${rows}H${"m".repeat(cols - 1)}\x1b[1m|`);
  await screen.shows("m|");
  const [{ right, bottom, width, height }] = await view.boxes(".xterm-rows .xterm-bold");
  expect(390 - right).toSatisfy((gap) => gap >= 3 && gap < width + 5);
  expect(700 - bottom).toSatisfy((gap) => gap >= 1 && gap < height + 3);
});

test("inverse text swaps the ink and the ground", async ({ view, screen, shell }) => {
  await shell.draw("\x1b[7mheading\x1b[m");
  await screen.shows("heading");
  const colors = await view.evaluate(() => {
    const { color, backgroundColor } = getComputedStyle(document.querySelector(".xterm-rows span"));
    return [color, backgroundColor];
  });
  expect(colors).toEqual(["rgb(255, 255, 255)", "rgb(0, 0, 0)"]);
});

test("a character split across packets shows whole, and wide ones take two cells", async ({ screen, shell }) => {
  const bytes = Buffer.from("a你😀\x1b[6n");
  await shell.draw(bytes.subarray(0, 3));
  await screen.shows(/^a$/);
  await shell.draw(bytes.subarray(3));
  await screen.shows(/^a你😀$/);
  await shell.receives("\x1b[1;6R");
});
