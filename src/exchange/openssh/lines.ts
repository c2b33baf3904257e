import { withoutInvisibleMarks } from "~/utils/plain-text";
import { ImportError } from "../import-error";
import { MOST_LINES, MOST_WORDS } from "../limits";
import type { Note, Reason } from "../plan";

export interface Line {
  file: string;
  number: number;
  text: string;
  /** The keyword is in lower case. */
  keyword: string;
  /** There are no words when a quote is left open. */
  words: string[];
}

/**
 * Lists the lines of a config, without blank ones and comments. The `ssh-config` package cannot do this: it imports
 * `node:child_process`, keeps no line numbers, and reads single quotes and `#` otherwise than ssh does.
 */
export function readLines(file: string, config: string): Line[] {
  const texts = config.split(/\r\n?|\n/, MOST_LINES + 1);
  if (texts.length > MOST_LINES) throw new ImportError("tooComplex");
  let wordCount = 0;
  return texts.flatMap((raw, index) => {
    // Text copied from a web page brings no-break spaces too.
    const text = withoutInvisibleMarks(raw).replaceAll("\u00a0", " ").trim();
    if (!text || text.startsWith("#")) return [];
    const [start = "", keyword = ""] = /^([^\s=]*)\s*=?\s*/.exec(text) ?? [];
    const words = splitWords(text.slice(start.length));
    wordCount += words.length;
    if (wordCount > MOST_WORDS) throw new ImportError("tooComplex");
    return { file, number: index + 1, text, keyword: keyword.replaceAll('"', "").toLowerCase(), words };
  });
}

/** These are not a shell's rules: a backslash escapes inside single quotes too, and stays before any ordinary character. */
function splitWords(text: string): string[] {
  const words: string[] = [];
  let parts: string[] = [];
  let quote = "";
  const endWord = () => {
    if (parts.length > 0) words.push(parts.join(""));
    parts = [];
  };

  for (const [token] of text.matchAll(/\\["'\\ ]|[^"'\\ \t]+|[^]/g)) {
    if (parts.length === 0 && token.startsWith("#")) break;
    if (!quote && (token === " " || token === "\t")) {
      endWord();
    } else if (quote ? token === quote : token === '"' || token === "'") {
      quote = quote ? "" : token;
      parts.push("");
    } else {
      const isEscape = token.startsWith("\\") && !(quote && token === "\\ ");
      parts.push(isEscape ? token.slice(-1) : token);
    }
  }
  endWord();
  return quote ? [] : words;
}

/** Makes a note that is named after the line's keyword, as it was written. */
export function noteOn(line: Line, reason: Reason): Note {
  return { reason, line, text: line.text.split(/[\s=]/, 1)[0] || line.text };
}

/** Tells whether `text` held bytes that are not UTF-8, each of which the decoder has replaced. */
export function isMisread(text: string): boolean {
  return text.includes("\ufffd");
}
