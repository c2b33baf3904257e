// The rules of prediction are tested beside it. These cases cover how the page feeds and draws it.
import { test as base, expect, numberedLines } from "./support";
import { watchGuesses } from "./support/guesses";

/** A prompt below some output, at which the server has echoed `l`. */
const test = base.extend({
  async guesses({ view, screen, shell }, provide) {
    const guesses = await watchGuesses(view);
    await shell.draw(`${numberedLines(100)}\x1b[?2004h$ `);
    await view.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
    await view.type("l");
    await shell.receives("l");
    await shell.draw("l");
    await screen.shows("$ l");
    await provide(guesses);
  },
});

test.for([
  ["hardware", ({ view }) => view.type("s")],
  ["soft", ({ view }) => view.tapOut("s")],
  ["composed", ({ view }) => view.compose("s")],
  ["toolbar", ({ terminal }) => terminal.type("s")],
])(
  "a %s key shows at once, exactly where its echo then does",
  async ([, press], { view, terminal, screen, shell, guesses }) => {
    await press({ view, terminal });
    await expect.poll(guesses.current).toBe("s");
    const [guessed] = await view.boxes("#prediction > .cursor-block");

    await shell.draw("s");
    await screen.shows("$ ls");
    expect(await guesses.cells()).toEqual([]);
    const [real] = await view.boxes(".xterm-cursor");
    for (const side of ["x", "y", "width", "height"]) expect(guessed[side]).toBeCloseTo(real[side], 0);
  },
);

test("a guess enters no copy, search or reading of the screen", async ({ view, terminal, screen, guesses }) => {
  terminal.type("zebra");
  await expect.poll(guesses.current).toBe("zebra");

  expect(await terminal.readScreen()).toMatch(/\$ l$/);
  terminal.search("zebra");
  await expect.poll(() => terminal.state.getState().matches?.count).toBe(0);
  view.post({ type: "selection", action: "all" });
  view.post({ type: "selection", action: "copy" });
  await expect.poll(() => screen.eventsOf("copy")[0]?.text).toMatch(/\$ l$/);
});

test("a guess that is never echoed goes, and leaves the screen as it was", async ({ view, screen, guesses }) => {
  await view.type("s");
  await expect.poll(guesses.current).toBe("s");
  await guesses.pass(250);
  await expect.poll(guesses.cells).toEqual([]);
  await screen.shows(/\$ l$/);
});

test("a guess scrolls away with its line", async ({ view, terminal, guesses }) => {
  await view.type("s");
  await expect.poll(guesses.current).toBe("s");
  terminal.scrollPage("older");
  await expect.poll(guesses.cells).toEqual([]);
  terminal.scrollPage("newer");
  await expect.poll(guesses.current).toBe("s");
});

test.for([
  ["a paste", ({ terminal }) => terminal.paste("secret")],
  ["a latched Ctrl", ({ terminal }) => terminal.latches.step("ctrl")],
  ["Enter from the compose line", ({ terminal }) => terminal.type("\r")],
  [
    "a tap that tmux may take to another pane",
    ({ view, shell }) => shell.draw("\x1b[?1000;1006h").then(() => view.touch.tap({ x: 50, y: 50 })),
  ],
  ["turning the setting off", ({ screen }) => screen.setLook({ predictEcho: false })],
])("nothing is guessed after %s", async ([, act], { view, terminal, screen, shell, guesses }) => {
  await act({ view, terminal, screen, shell });
  await screen.catchUp();
  // Otherwise the guesses would be dropped for being late.
  await guesses.pass(-5000);
  await view.type("secret");
  await shell.receives(/ecret$/);
  await screen.catchUp();
  expect(await guesses.take()).toEqual([]);
});
