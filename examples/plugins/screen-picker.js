// ==WhelkPlugin==
// @id          whelk.screen-picker
// @name        Screen picker
// @version     1.0.0
// @description Finds the links, IP addresses, paths and hashes on screen, so that you need not type them.
// @permissions readActiveSession, insertText
// @license     MIT
// ==/WhelkPlugin==

/* global whelk */

const BYTE = String.raw`(?:25[0-5]|2[0-4]\d|1?\d?\d)`;
const LINK = /^https?:\/\/\S+$/;
const ADDRESS = new RegExp(String.raw`(?<![\w.])(?:${BYTE}\.){3}${BYTE}(?!\.?\w)`);
const PATH = /^(?:~|\.{1,2})?\/[^:]+/;
const HASH = /^(?=\d*[a-f])(?=[a-f]*\d)[\da-f]{7,64}$/;

/** What matches `pattern` in each word on screen, from top to bottom. */
function find(screen, pattern) {
  return screen
    .split(/[\s"'<>()[\],]+/)
    .map((word) => word.replace(/[.:;]+$/, ""))
    .flatMap((word) => pattern.exec(word)?.[0] ?? []);
}

/** A server wrote the text, so the shell must see it as one plain word. */
function quote(text) {
  return /^[\w~./:@%+=-]+$/.test(text) ? text : text.replace(/^(~\/)?(.*)$/, "$1'$2'");
}

function addInsertCommand(what, pattern) {
  whelk.addCommand(`Insert last ${what}`, async () => {
    const { screen } = await whelk.readActiveSession();
    const last = find(screen, pattern).at(-1);
    if (!last) return `There is no ${what} on screen.`;
    await whelk.insertText(quote(last));
  });
}

addInsertCommand("IP address", ADDRESS);
addInsertCommand("path", PATH);
addInsertCommand("hash", HASH);

whelk.addCommand("List what is on screen", async () => {
  const { screen } = await whelk.readActiveSession();
  const sections = Object.entries({ Links: LINK, "IP addresses": ADDRESS, Paths: PATH, Hashes: HASH })
    .map(([heading, pattern]) => [heading, ...new Set(find(screen, pattern))])
    .filter((lines) => lines.length > 1)
    .map((lines) => lines.join("\n  "));
  return sections.join("\n\n") || "There is no link, IP address, path or hash on screen.";
});
