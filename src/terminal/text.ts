export const ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*\x07?|[ -/]*[0-~])/g;

/** Removes every control character but tab, and joins the lines with `newline`. */
export function inertText(text: string, newline: string): string {
  return text
    .split(/\r\n|\r|\n/)
    .map((line) => line.replace(/[^\t -~\u00a0-\uffff]/g, ""))
    .join(newline);
}

/** The lines that `text` would run. A line break at its end starts no other. */
export function linesOf(text: string): string[] {
  return inertText(text, "\n").replace(/\n$/, "").split("\n");
}

/** What a terminal sends for pasted text. With no ESC left in it, the text cannot end the bracket early. */
export function encodePaste(text: string, bracketed: boolean): string {
  const body = inertText(text, "\r");
  return bracketed && body ? `\x1b[200~${body}\x1b[201~` : body;
}
