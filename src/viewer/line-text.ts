import { hexCode } from "~/utils/plain-text";

export type Level = "error" | "warning";

/** This matches the sequences that set a colour or erase to the line's end, which carry no text. */
const STYLING = /\x1b\[[0-9;:]{0,40}[mK]/g;
/** This matches each control character but the tab, and the marks that reorder text or break a line. */
const UNSEEN = /[\x00-\x08\x0a-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

const ERROR_WORDS = "emerg|alert|crit|critical|fatal|panic|severe|err|error";
const WARNING_WORDS = "warn|warning";
const FAILURE_WORDS = "failed|failure|exception|traceback|segfault|denied|out of memory";
/** A line that has a level holds one of these alternatives, in some case. */
export const LEVEL_WORDS = `${ERROR_WORDS}|${WARNING_WORDS}|${FAILURE_WORDS}|" 5[0-9][0-9] `;

/** A word in a path, a file name or a key, as in `/error.log` or `error=nil`, names no level. */
const alone = (words: string): string => `(?:^|[^\\w/-])(?:${words})(?![\\w/=-]|\\.\\w|":)`;
const NAMED_LEVEL = new RegExp(alone(`(${ERROR_WORDS})|(${WARNING_WORDS})|info|notice|debug`), "i");
/** Besides the words, this matches a name such as `KeyError` and an access log's status of 500 or more. */
const FAILURE = new RegExp(`${alone(FAILURE_WORDS)}|\\w(?:error|exception):|" 5\\d\\d `, "i");

const decoder = new TextDecoder();

/** Gives a line's bytes as text in which nothing acts or hides: colours are dropped, and other controls are spelled out. */
export function toLineText(bytes: Uint8Array): string {
  return decoder
    .decode(bytes)
    .replace(/\r?\n$|\r$/, "")
    .replace(STYLING, "")
    .replace(UNSEEN, (control) =>
      control < " " ? `^${String.fromCharCode(control.charCodeAt(0) + 64)}` : `\\u${hexCode(control)}`,
    );
}

/** The first level that a line names decides, so `INFO retrying after error` is no error. */
export function levelOf(text: string): Level | undefined {
  const named = NAMED_LEVEL.exec(text);
  if (named?.[2]) return "warning";
  return (named ? named[1] : FAILURE.test(text)) ? "error" : undefined;
}

/** A log may hold a few controls, and a long run of NULs where it was cut or the machine crashed. */
export function looksBinary(rows: readonly { text: string }[]): boolean {
  const text = rows.map((row) => row.text.replace(/(?:\^@){64,}/g, "")).join("\n");
  const controls = text.match(/\^[@-FN-Z]/g)?.length ?? 0;
  return controls > text.length / 50;
}
