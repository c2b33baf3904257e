/** This matches control characters, line separators, and the marks that change the order in which text is shown. */
const NOT_PLAIN = /[^ -~\u00a0-\u2027\u202f-\u2065\u206a-\uffff]/;

/** Tells whether `text` is one line that holds nothing but what it shows. */
export function isPlainLine(text: string): boolean {
  return !NOT_PLAIN.test(text);
}

/** Makes one plain line of `text`, with at most `limit` characters. */
export function toPlainLine(text: string, limit: number): string {
  const start = Array.from(text.slice(0, 2 * limit)).slice(0, limit);
  return start.join("").split(NOT_PLAIN).filter(Boolean).join(" ").trim();
}

/** Drops the zero-width and direction marks that come with text copied from a web page. */
export function withoutInvisibleMarks(text: string): string {
  return text.replace(/[\u200b-\u200f\ufeff]/g, "");
}

/** Gives a character's number as Unicode writes it, such as `202E`. */
export function hexCode(character: string): string {
  return character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, "0");
}

export function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}
