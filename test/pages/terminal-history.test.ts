import { test as base, expect } from "./support";

const lines = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => `line ${from + index}\n`).join("");

const test = base.extend({
  /** This plays tmux: it takes the alternate screen, and answers a request for its history when the test says so. */
  async tmux({ view, terminal, screen, shell }, provide) {
    const requests = [];
    terminal.history.setSource(
      (request, send, signal) => new Promise((end, fail) => requests.push({ ...request, send, signal, end, fail })),
    );
    await shell.draw("\x1b[?1049hlive $ ");
    const [{ height }] = await view.boxes(".xterm-rows > div");
    await provide({
      requests,
      async nextRequest() {
        await expect.poll(() => requests.length).toBe(1);
        return requests.pop();
      },
      /** A positive number of rows leads to older lines. */
      async drag(rows) {
        await view.touch.drag({ x: 100, y: 340 }, { x: 100, y: 340 + (rows + Math.sign(rows) / 2) * height });
        await screen.catchUp();
      },
      hasStatus: (status) => expect.poll(terminal.history.status.getState).toBe(status),
    });
  },
});

test("a drag shows the history, which keeps its place as older lines arrive, and closes at its end", async ({
  terminal,
  screen,
  shell,
  tmux,
}) => {
  await tmux.drag(10);
  const request = await tmux.nextRequest();
  expect(request).toMatchObject({ lines: 5000, draggedAt: { column: expect.toBeOneOf([11, 12]) } });
  request.send(lines(941, 1000));
  const top = 1002 - terminal.size.rows - 10;
  await screen.shows(new RegExp(`^line ${top}\n`));
  await tmux.hasStatus("shown");

  request.send(lines(1, 1000).replace(`line ${top}`, "whole"));
  await screen.shows(/^whole\n/);
  await shell.draw("more");
  await tmux.drag(15);
  await screen.shows(new RegExp(`^line ${top - 15}\n`));

  await tmux.drag(-15);
  await tmux.drag(-15);
  await screen.shows(/^live \$ more$/);
  await tmux.hasStatus("closed");
  expect([shell.input, tmux.requests]).toEqual(["", []]);
});

test("the history is searched and copied from, and a key leaves it", async ({
  view,
  terminal,
  screen,
  shell,
  tmux,
}) => {
  terminal.search("nee");
  terminal.search("needle");
  const request = await tmux.nextRequest();
  request.send(lines(901, 1000));
  request.send(`needle-one\n${lines(1, 500)}needle-two\n${lines(501, 1000)}`);
  await expect.poll(() => terminal.state.getState().matches).toEqual({ index: 1, count: 2 });
  terminal.search("needle");
  await screen.shows("needle-one");
  terminal.search("");

  await view.touch.down(await screen.pointOf("needle-one"));
  await expect.poll(() => view.boxes(".handle")).toHaveLength(2);
  await view.touch.up();
  view.post({ type: "selection", action: "copy" });
  await expect.poll(() => screen.eventsOf("copy")).toEqual([{ type: "copy", text: "needle-one" }]);

  await view.type("x");
  await shell.receives("x");
  await screen.shows(/^live \$$/);
});

test("an answer that comes after a key is dropped", async ({ terminal, screen, shell, tmux }) => {
  await tmux.drag(5);
  const request = await tmux.nextRequest();
  terminal.type("q");
  await expect.poll(() => request.signal.aborted).toBe(true);
  request.send(lines(1, 100));
  request.end("program");
  await shell.draw("q");
  await screen.shows(/^live \$ q$/);
  expect(shell.input).toBe("q");
});

test("a full-screen program gets arrows, until a key may have ended it", async ({ terminal, shell, tmux }) => {
  await tmux.drag(-3);
  (await tmux.nextRequest()).end("program");
  await shell.receives("\x1b[B".repeat(3));
  terminal.type("q");
  await tmux.drag(3);
  await tmux.nextRequest();
  await shell.receives("q");
});

test("without the server, a search covers the screen, a drag asks again, and a key ends the warning", async ({
  terminal,
  tmux,
}) => {
  terminal.search("live");
  (await tmux.nextRequest()).fail(new Error("down"));
  await tmux.hasStatus("failed");
  await expect.poll(() => terminal.state.getState().matches).toEqual({ index: 0, count: 1 });
  await tmux.drag(3);
  (await tmux.nextRequest()).fail(new Error("down"));
  await tmux.hasStatus("failed");
  terminal.type("x");
  await tmux.hasStatus("closed");
});

test("a wheel scrolls the history too", async ({ view, screen, shell, tmux }) => {
  await view.evaluate(() => {
    const wheel = new WheelEvent("wheel", { deltaY: -100, bubbles: true, cancelable: true });
    document.querySelector(".xterm-screen").dispatchEvent(wheel);
  });
  (await tmux.nextRequest()).send(lines(1, 100));
  await screen.shows("line 80");
  expect(shell.input).toBe("");
});
