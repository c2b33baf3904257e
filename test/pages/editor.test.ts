import { palettes } from "~/constants/theme";
import { decodeText, encodeText } from "~/files/text/codec";
import { html } from "~/webviews/generated/editor";
import { expect, test } from "./support";
import type { WebView } from "./support/web-view";

/** Opens `contents` with the cursor at its start. `saved` polls for what a save would write. */
async function openFile(view: WebView, contents: string, options = {}) {
  const file = await decodeText(Buffer.from(contents));
  const events = {};
  view.messages.subscribe((event) => {
    events[event.type] = event;
    for (const [from, to, insert] of event.edits?.toReversed() ?? []) {
      file.text = file.text.slice(0, from) + insert + file.text.slice(to);
    }
  });
  await view.load(html);
  view.post({ type: "look", look: { palette: palettes.light, dark: false, fontSize: 14, wrap: true, label: "Text" } });
  view.post({ type: "load", version: 1, path: "/etc/app.conf", text: file.text, cursor: 0, ...options });
  view.post({ type: "goToLine", line: 1 });
  await expect.poll(() => view.boxes(".cm-focused")).toHaveLength(1);
  return {
    saved: () => expect.poll(async () => Buffer.from(await encodeText(file)).toString()),
    matches: () => events.matches?.matches,
    events,
  };
}

test.for([
  ["LF", "\n"],
  ["CRLF", "\r\n"],
  ["CR", "\r"],
])("typing, joining and pasting lines keeps %s endings", async ([, ending], { view }) => {
  const { saved } = await openFile(view, ["  one", "join", "ed", ""].join(ending));
  await view.press("End", ..." A  b ", "Enter", "c", "ArrowDown", "ArrowDown", "Home", "Backspace", "End");
  await view.paste("\nunix\r\ndos");
  await saved().toBe(["  one A  b ", "  c", "joined", "unix", "dos", ""].join(ending));
});

test("typing in a file of mixed line endings changes no other byte, and undo restores all", async ({ view }) => {
  const original = "\ufeff\tdos \r\nunix\nlone\rcr\r\njoin\r\ned\nlast";
  const { saved } = await openFile(view, original);
  const [{ y, height }] = await view.boxes(".cm-line");
  await view.click({ x: 300, y: y + height / 2 });
  await view.press("1", "Enter", "2", "ArrowRight", "End", "Enter", "3");
  await view.press("ArrowDown", "End", "4", "ArrowDown", "ArrowDown", "Home", "Backspace");
  await saved().toBe("\ufeff\tdos 1\r\n\t2\r\nunix\n3\nlone\rcr4\r\njoined\nlast");

  await view.press(...Array(10).fill("Control+z"));
  await saved().toBe(original);
});

test("a soft keyboard's spaces, quotes and composed text arrive as typed", async ({ view }) => {
  const { saved } = await openFile(view, "\nend\n");
  await view.tapOut(`a  = "x `);
  await view.compose("n", "ni");
  await view.commit("你");
  await saved().toBe(`a  = "x 你\nend\n`);
});

test("a wrapped line continues under its first word, whether spaces or tabs indent it", async ({ view }) => {
  const indentations = ["", "  ", "\t", "\t\t", "  \t", " ".repeat(20), "\t".repeat(5)];
  const lines = indentations.map((indentation) => indentation + "word ".repeat(12));
  await openFile(view, lines.join("\n"), { path: "/notes.txt" });
  const startColumns = () => {
    const rowsOfLines = Array.from(document.querySelectorAll(".cm-line"), ({ firstChild }) => {
      const words = new Range();
      words.selectNodeContents(firstChild);
      words.setStart(firstChild, firstChild.textContent.indexOf("word"));
      return [...new Map([...words.getClientRects()].reverse().map(({ x, y }) => [y, x])).values()].reverse();
    });
    const [[margin], [afterTwoSpaces]] = rowsOfLines;
    const columnAt = (x) => Math.round((2 * (x - margin)) / (afterTwoSpaces - margin));
    return rowsOfLines.map((rows) => rows.slice(0, 2).map(columnAt));
  };
  await expect.poll(async () => (await view.evaluate(startColumns)).join(" ")).toBe("0,0 2,2 4,4 8,8 4,4 20,12 20,12");
});

test("a search finds a word with or without its accents", async ({ view }) => {
  const { matches } = await openFile(view, "München\nMu\u0308nchen\nmunchen\n");
  view.post({ type: "search", query: "munchen" });
  await expect.poll(matches).toEqual({ index: 1, count: 3 });
});

test("searches and edits the middle of a file of 1 MB", async ({ view }) => {
  const lines = Array.from({ length: 16_384 }, (_, index) => `host[${index + 1}] = `.padEnd(63, "x"));
  const { saved, matches } = await openFile(view, lines.join("\n"));
  view.post({ type: "search", query: "HOST[1600" });
  await expect.poll(matches).toEqual({ index: 1, count: 11 });
  view.post({ type: "goToLine", line: 9000 });
  await expect
    .poll(() => view.evaluate(() => document.querySelector(".cm-activeLineGutter")?.textContent))
    .toBe("9000");
  await view.type("#");
  await saved().toSatisfy((text) => text === lines.with(8999, `#${lines[8999]}`).join("\n"));
});

const showDiff = (view: WebView, before: string, after: string) =>
  view.post({ type: "showDiff", diff: { before, after, words: { label: "Changes", unchanged: "$ unchanged" } } });
const textsOf = (view: WebView, selector: string) =>
  expect.poll(() =>
    view.evaluate((all) => [...document.querySelectorAll(all)].map((each) => each.textContent), selector),
  );

test("a diff shows changed lines and words as text, unfolds, and leaves the editor as it was", async ({ view }) => {
  const { saved, events } = await openFile(view, "text");
  await view.type("1");
  const same = Array.from({ length: 10 }, (_, index) => `same ${index}\n`).join("");
  showDiff(view, `port 80\ngone\n${same}`, `port <b>\n${same}`);
  await textsOf(view, ".diff-removed").toEqual(["port 80", "gone"]);
  await textsOf(view, ".diff-added").toEqual(["port <b>"]);
  await textsOf(view, ".diff-word, .diff-fold").toEqual(["80", "<b>", "8 unchanged"]);
  await expect.poll(() => events.diff?.summary).toEqual({ added: 1, removed: 2, places: 1 });

  const [{ x, y, height }] = await view.boxes(".diff-fold");
  expect(height).toBeGreaterThanOrEqual(44);
  await view.click({ x: x + 20, y: y + 20 });
  await textsOf(view, ".diff .cm-line").toContain("same 9");
  await view.press("x", "Enter");

  view.post({ type: "hideDiff" });
  await textsOf(view, ".cm-line").toEqual(["1text"]);
  view.post({ type: "key", key: "undo" });
  await saved().toBe("text");
});

test("a diff of 1 MB draws only what is in view, and steps between its changes", async ({ view }) => {
  const lines = Array.from({ length: 16_384 }, (_, index) => `host[${index}] = `.padEnd(63, "x"));
  const { events } = await openFile(view, "");
  showDiff(view, lines.join("\n"), lines.join(";\n"));
  await expect.poll(() => events.diff?.summary).toEqual({ added: 16_383, removed: 16_383, places: 1 });
  await textsOf(view, ".diff .cm-line").toSatisfy(({ length }) => length > 5 && length < 300);

  showDiff(view, lines.join("\n"), lines.filter((_, index) => index % 16 !== 0).join("\n"));
  await expect.poll(() => events.diff.summary).toEqual({ added: 0, removed: 1024, places: 1024 });
  const firstInView = () =>
    view.evaluate(
      () =>
        [...document.querySelectorAll(".diff-removed")].find((row) => row.getBoundingClientRect().top >= 0).textContent,
    );
  for (const [step, index] of [
    ["next", 16],
    ["next", 32],
    ["previous", 16],
  ]) {
    view.post({ type: "stepDiff", step });
    await expect.poll(firstInView).toBe(lines[index]);
  }
});

test("a snapshot gives a new page the cursor and the undo history, and keeps each CR", async ({ view }) => {
  const { saved, events } = await openFile(view, "a\r\nb\nc");
  await view.press("1", "ArrowDown", "End");
  view.post({ type: "takeSnapshot" });
  await expect.poll(() => events.snapshot).toBeDefined();

  await view.load(html);
  view.post({
    type: "load",
    version: 1,
    path: "/a",
    text: "1a\r\nb\nc",
    cursor: 0,
    snapshot: events.snapshot.snapshot,
  });
  view.post({ type: "key", key: "tab" });
  await saved().toBe("1a\r\nb\t\nc");
  view.post({ type: "key", key: "undo" });
  view.post({ type: "key", key: "undo" });
  await saved().toBe("a\r\nb\nc");
});

test("a read-only file takes no edit, and can be searched", async ({ view }) => {
  const { events, matches } = await openFile(view, "text", { readOnly: true });
  await view.press("x", "Enter", "Delete");
  view.post({ type: "key", key: "tab" });
  view.post({ type: "search", query: "text" });
  await expect.poll(matches).toEqual({ index: 1, count: 1 });
  expect(events.edited).toBeUndefined();
});
