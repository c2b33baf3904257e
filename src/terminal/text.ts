import type { IBuffer } from "@xterm/headless";

export const ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*\x07?|[ -/]*[0-~])/g;

/** Removes every control character but tab, and joins the lines with `newline`. */
export function inertText(text: string, newline: string): string {
  return text
    .split(/\r\n|\r|\n/)
    .map((line) => line.replace(/[^\t -~\u00a0-\uffff]/g, ""))
    .join(newline);
}

/** Gives the lines that `text` would run. A line break at its end starts no other. */
export function linesOf(text: string): string[] {
  return inertText(text, "\n").replace(/\n$/, "").split("\n");
}

/** Gives what a terminal sends for pasted text. With no ESC left in it, the text cannot end the bracket early. */
export function encodePaste(text: string, bracketed: boolean): string {
  const body = inertText(text, "\r");
  return bracketed && body ? `\x1b[200~${body}\x1b[201~` : body;
}

/** Gives the text of `count` rows of a terminal from the top of its viewport, with wrapped lines joined. */
export function textOfRows(buffer: IBuffer, count: number): string {
  let text = "";
  for (let row = 0; row < count; row++) {
    const line = buffer.getLine(buffer.viewportY + row);
    text += (row === 0 || line?.isWrapped ? "" : "\n") + (line?.translateToString(true) ?? "");
  }
  return text.trimEnd();
}
