import { isPlainLine } from "~/utils/plain-text";

/** Of a longer output, this much of the start and as much of the end are shown. */
const MOST_AT_EACH_END = 4000;
const STYLE_SEQUENCE = /\x1b\[[\d;]*[mK]/g;

/** Makes plain text, short enough to draw, of what a check command printed. */
export function readableOutput(printed: string): string {
  const plain = printed
    .replace(STYLE_SEQUENCE, "")
    .replace(/[^\t\n -~]/g, (character) => (isPlainLine(character) ? character : ""))
    .trimEnd();
  if (plain.length <= 2 * MOST_AT_EACH_END) return plain;
  return `${plain.slice(0, MOST_AT_EACH_END)}\n…\n${plain.slice(-MOST_AT_EACH_END)}`;
}

/** Finds the line of the file `name` that an output complains of, as in `name:12` or `name: line 12`. */
export function findLineNumber(output: string, name: string): number | undefined {
  const parts = output.split(name);
  for (let index = 1; index < parts.length; index++) {
    const isWholeName = !/[\w.-]/.test(parts[index - 1]!.slice(-1));
    const found = /^["']?(?:: ?|[:,]? line )([1-9]\d{0,6})\b/.exec(parts[index]!);
    if (isWholeName && found) return Number(found[1]);
  }
  return undefined;
}
