import { isPlainLine, toPlainLine } from "~/utils/plain-text";

/** These are the lines that the script printed, by the heading that they came under. */
export type Parts = Partial<Record<string, string[]>>;

export function splitParts(lines: readonly string[], mark: string): Parts {
  const parts: Parts = {};
  const prefix = `${mark} `;
  let part: string[] = [];
  for (const line of lines) {
    if (line.startsWith(prefix)) part = parts[line.slice(prefix.length)] = [];
    else if (line.trim() !== "") part.push(line);
  }
  return parts;
}

/** Any account on the server can name a process, so what could hide or reorder text on the screen is dropped. */
export function plainName(text: string): string {
  return isPlainLine(text) ? text : toPlainLine(text, text.length);
}

export function wordsOf(line = ""): string[] {
  return line.trim().split(/\s+/);
}

/** Unlike `Number`, this does not take missing or empty text for zero. */
export function numberOf(text: string | undefined): number | undefined {
  return text !== undefined && /^\d+(\.\d+)?$/.test(text) ? Number(text) : undefined;
}

export function firstNumber(lines: string[] | undefined): number | undefined {
  return numberOf(wordsOf(lines?.[0])[0]);
}
