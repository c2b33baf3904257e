// ==WhelkPlugin==
// @id          whelk.screen-diff
// @name        Screen diff
// @version     1.0.0
// @description Remembers a screen and shows what differs later, after a change or on another server.
// @permissions readActiveSession, storage
// @license     MIT
// ==/WhelkPlugin==

/* global whelk */

/** The lines of `lines` that `others` lacks, or has fewer times. Spacing is ignored, since columns shift. */
function without(lines, others) {
  const squeeze = (line) => line.trim().replace(/\s+/g, " ");
  const left = others.map(squeeze);
  return lines.filter((line) => {
    const index = left.indexOf(squeeze(line));
    if (index >= 0) left.splice(index, 1);
    return index < 0;
  });
}

async function readLines() {
  const { title, screen } = await whelk.readActiveSession();
  return { title, lines: screen.split("\n").filter((line) => line.trim()) };
}

whelk.addCommand("Remember this screen", async () => {
  const { title, lines } = await readLines();
  await whelk.storage.set("screen", { title, lines, at: Date.now() });
  return `Remembered the screen of ${title}.`;
});

whelk.addCommand("Compare with remembered screen", async () => {
  const before = await whelk.storage.get("screen");
  if (!before) return 'Choose "Remember this screen" first.';
  const now = await readLines();
  const changes = [
    ...without(before.lines, now.lines).map((line) => `- ${line}`),
    ...without(now.lines, before.lines).map((line) => `+ ${line}`),
  ];
  return [
    `--- ${before.title}, ${new Date(before.at).toLocaleString()}`,
    `+++ ${now.title}, now`,
    changes.join("\n") || "No line differs.",
  ].join("\n");
});

whelk.addCommand("Forget remembered screen", async () => {
  await whelk.storage.remove("screen");
  return "No screen is remembered now.";
});
