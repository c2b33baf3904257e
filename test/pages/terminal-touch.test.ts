import { expect, numberedLines, test } from "./support";

const HIGH = { x: 200, y: 250 };
const LOW = { x: 200, y: 450 };

test("history scrolls with a drag, coasts after a fling, and can be searched", async ({
  view,
  terminal,
  screen,
  shell,
}) => {
  await shell.draw(numberedLines(1000));
  await screen.shows(/^1000$/m);
  const top = async () => Number((await screen.rows())[0]);
  const start = await top();

  await view.touch.drag(HIGH, LOW);
  await expect.poll(top).toBeLessThan(start - 8);
  expect(await top()).toBeGreaterThan(start - 16);
  await view.touch.drag(HIGH, LOW, { fling: true });
  await expect.poll(top).toBeLessThan(start - 60);
  await view.touch.tap(HIGH);

  terminal.search("42");
  await expect.poll(() => terminal.state.getState().matches).toEqual({ index: 19, count: 20 });
  terminal.search("42", "newer");
  await expect.poll(() => terminal.state.getState().matches).toEqual({ index: 0, count: 20 });
  await screen.shows(/^41\n42\n43$/m);
});

test("a search takes its text literally, and finds it with or without accents", async ({ terminal, screen, shell }) => {
  await shell.draw("[München] [Mu\u0308nchen] [munchen] munchen");
  await screen.shows(/munchen$/m);
  terminal.search("[munchen]");
  await expect.poll(() => terminal.state.getState().matches).toEqual({ index: 2, count: 3 });
});

test("a drag sends arrow keys on the alternate screen", async ({ view, shell }) => {
  await shell.draw("\x1b[?1049h\x1b[?1h");
  await view.touch.drag(HIGH, LOW);
  await view.touch.drag(LOW, HIGH);
  await view.type("x");
  await shell.receives(/^(.OA){9,15}(.OB){9,15}x$/);
});

test("a drag sends nothing once alternate scrolling is off, as it is under Mosh", async ({ view, shell }) => {
  await shell.draw("\x1b[?1049h\x1b[?1007l");
  await view.touch.drag(HIGH, LOW);
  await view.type("x");
  await shell.receives(/^x$/);
});

test("a drag sends wheel reports and a tap clicks when the mouse is tracked", async ({ view, shell }) => {
  await shell.draw("\x1b[?1049h\x1b[?1000;1006h");
  await view.touch.drag(HIGH, LOW);
  await view.touch.drag(LOW, HIGH);
  await view.touch.tap(HIGH);
  await shell.receives(/^(.\[<64;\d+;\d+M){3,5}(.\[<65;\d+;\d+M){3,5}.\[<0;(\d+;\d+)M.\[<0;\3m$/);
});

test("a tap takes the keyboard back", async ({ view, terminal, screen, shell }) => {
  await view.tapOut("cd");
  terminal.setKeyboard(false);
  await screen.catchUp();
  await view.touch.tap(HIGH);
  await expect.poll(() => screen.eventsOf("tapped")).toHaveLength(1);
  await view.tapOut(" Docs");
  await shell.receives("cd Docs");
});

test("a long press selects, its handles extend, and a wrapped line copies as one", async ({ view, screen, shell }) => {
  const word = `/srv/${"0".repeat(70)}/app.conf`;
  await shell.draw(`\n\n\n\n\nsee ${word} now\r\nsecond line`);
  await screen.shows("second line");
  const handles = () => view.boxes(".handle");

  async function selectWord() {
    await view.touch.down(await screen.pointOf("app.conf"));
    await expect.poll(handles).toHaveLength(2);
    await view.touch.up();
  }

  async function copy() {
    await expect.poll(() => screen.eventsOf("selected").at(-1)?.bounds).toBeTruthy();
    view.post({ type: "selection", action: "copy" });
    await screen.catchUp();
    return screen.eventsOf("copy").at(-1).text;
  }

  await selectWord();
  expect(await copy()).toBe(word);
  await expect.poll(handles).toEqual([]);

  await selectWord();
  const [, handle] = await handles();
  const [from, to] = [await screen.pointOf("f now"), await screen.pointOf("d line")];
  const grip = { x: handle.x + 22, y: handle.y + 10 };
  await view.touch.drag(grip, { x: grip.x + to.x - from.x, y: grip.y + to.y - from.y });
  expect(await copy()).toBe(`${word} now\nsecond`);
});

test("a pinch asks for another font size, and the shell hears of the new width", async ({ view, screen, shell }) => {
  await view.touch.down({ x: 150, y: 300 }, { x: 250, y: 300 });
  await view.touch.move({ x: 100, y: 300 }, { x: 300, y: 300 });
  await view.touch.up();
  await expect.poll(() => screen.eventsOf("pinched").at(-1)?.fontSize).toBe(26);
  await screen.setLook({ fontSize: 26 });
  expect(shell.sizes.at(-1).cols).toBeLessThan(26);
});

test("a tapped link is offered by where it really leads", async ({ view, screen, shell }) => {
  await shell.draw("\x1b]8;;https://evil.test/\x07https://bank.test\x1b]8;;\x07\r\nsee https://docs.test/a");
  await screen.shows("docs");
  await view.touch.tap(await screen.pointOf("bank"));
  await view.touch.tap(await screen.pointOf("docs"));
  await expect
    .poll(() => screen.eventsOf("link").map(({ url }) => url))
    .toEqual(["https://evil.test/", "https://docs.test/a"]);
});
