import { strFromU8 } from "fflate";
import { LEVEL_WORDS } from "../line-text";

export interface Query {
  /** This is found as it stands. No character in it has a special meaning. */
  text: string;
  matchCase: boolean;
  /** Only errors and warnings match. */
  problemsOnly: boolean;
}

export interface Pattern {
  /** This means the same to `grep -E` in the C locale as it does to JavaScript. */
  expression: string;
  ignoreCase: boolean;
  /** This matches a string that has one character for each byte, and so finds just what grep does. */
  inBytes: RegExp;
  /** This finds the query's text in a row. It is undefined if the query has none. */
  inText?: RegExp;
}

export function toPattern({ text: typed, matchCase }: Query): Pattern {
  // Pasted text may bring a line break, at which grep would start a second pattern.
  const text = typed.replace(/[\0\r\n]/g, "");
  const escaped = text.replace(/[$()*+.?[\\^{|]/g, "\\$&");
  const expression = (matchCase ? escaped : escaped.replace(/[^\0-\x7f]/gu, inEitherCase)) || LEVEL_WORDS;
  const ignoreCase = !matchCase || !text;
  const flags = ignoreCase ? "gi" : "g";
  return {
    expression,
    ignoreCase,
    inBytes: new RegExp(strFromU8(new TextEncoder().encode(expression), true), flags),
    inText: text ? new RegExp(expression, flags) : undefined,
  };
}

/** In the C locale, `grep -i` knows only the cases of ASCII. */
function inEitherCase(character: string): string {
  const forms = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  const letters = [...forms].filter((form) => form.length === character.length && form > "\x7f");
  return letters.length > 1 ? `(${letters.join("|")})` : character;
}
