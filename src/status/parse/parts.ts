import { isPlainLine, toPlainLine } from "~/utils/plain-text";

/** These are the lines that the script printed, by the heading that they came under. */
export type Parts = Partial<Record<string, string[]>>;

/** Splits the script's output at its headings. What a login script printed before the first one is left out. */
export function splitParts(output: string, mark: string): Parts {
  const parts: Parts = {};
  for (const part of output.split(`\n${mark} `).slice(1)) {
    const [heading, ...lines] = part.split("\n");
    parts[heading!] = lines.filter((line) => line.trim() !== "");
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
