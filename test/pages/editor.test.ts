import { palettes } from "~/constants/theme";
import { decodeText, encodeText } from "~/files/text/codec";
import { html } from "~/webviews/generated/editor";
import { expect, test } from "./support";
import type { WebView } from "./support/web-view";

/** Opens `contents` with the cursor at its start. `saved` polls for what a save would write. */
async function openFile(view: WebView, contents: string) {
  const file = decodeText(Buffer.from(contents));
  let matches;
  view.messages.subscribe((event) => {
    if (event.type === "matches") ({ matches } = event);
    for (const [from, to, insert] of event.edits?.toReversed() ?? []) {
      file.text = file.text.slice(0, from) + insert + file.text.slice(to);
    }
  });
  await view.load(html);
  view.post({ type: "look", look: { palette: palettes.light, dark: false, fontSize: 14, wrap: true, label: "Text" } });
  view.post({ type: "load", version: 1, path: "/etc/app.conf", text: file.text, cursor: 0 });
  view.post({ type: "goToLine", line: 1 });
  await expect.poll(() => view.boxes(".cm-focused")).toHaveLength(1);
  return { saved: () => expect.poll(() => Buffer.from(encodeText(file)).toString()), matches: () => matches };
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
