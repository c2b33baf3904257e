import { VARIABLE_NAME } from "~/store/snippets";
import { utf8Length } from "~/utils/plain-text";
import { type Hazard, scanHazards } from "./hazards";

const BRACED = /\{\{([^{}]+)\}\}/g;
/** A Linux terminal with no line editor drops the rest of a longer line, and with it a closing quote. */
const LONGEST_LINE_BYTES = 4095;

interface Template {
  body: string;
  variables: readonly { name: string }[];
}

export function placeholder(name: string): string {
  return `{{${name}}}`;
}

/** Finds each place where a declared variable is written. `position` is its index among the variables. */
function findUses({ body, variables }: Template) {
  return [...body.matchAll(BRACED)].flatMap(({ 0: written, 1: name = "", index: start }) => {
    const position = variables.findIndex((variable) => variable.name === name);
    return position < 0 ? [] : { name, position, start, end: start + written.length };
  });
}

/** Finds the first name in braces that could be declared and is not. */
export function findUndeclared({ body, variables }: Template): string | undefined {
  return [...body.matchAll(BRACED)]
    .map(([, name = ""]) => name)
    .find((name) => VARIABLE_NAME.test(name) && !variables.some((variable) => variable.name === name));
}

export interface MisplacedVariable {
  name: string;
  line: number;
  hazard: Hazard;
}

/** Finds the first variable that is written where quoting might not keep its value text. */
export function findMisplaced(template: Template): MisplacedVariable | undefined {
  const uses = findUses(template);
  if (uses.length === 0) return undefined;
  const hazardAt = scanHazards(template.body);
  for (const { name, start } of uses) {
    const hazard = hazardAt(start);
    if (hazard) return { name, hazard, line: template.body.slice(0, start).split("\n").length };
  }
  return undefined;
}

/**
 * Unlike POSIX quoting, this means the same at a bash, zsh or fish prompt. Fish reads a backslash inside single quotes
 * and history expansion can miss them, so \ and ! go outside. A plain word is quoted too, or it could be a keyword, an
 * alias, an assignment or the end of a variable's name.
 */
export function quoteWord(value: string): string {
  return value.replace(/(['\\!])|[^'\\!]+/g, (text, special) => (special ? `\\${text}` : `'${text}'`)) || "''";
}

/** With zsh's RC_QUOTES, two single quotes that touch stand for an apostrophe. */
function joinApart(pieces: string[]): string {
  return pieces
    .filter(Boolean)
    .map((piece, index, all) => (piece.startsWith("'") && all[index - 1]?.endsWith("'") ? `""${piece}` : piece))
    .join("");
}

/** Gives the body with each variable's value quoted in its place. `values` are in the order of the variables. */
export function fillIn(template: Template, values: readonly string[]): string {
  const pieces: string[] = [];
  let done = 0;
  for (const { position, start, end } of findUses(template)) {
    pieces.push(template.body.slice(done, start), quoteWord(values[position] ?? ""));
    done = end;
  }
  return joinApart([...pieces, template.body.slice(done)]);
}

/** Tells whether any line would be too long to arrive whole, once the values are in. */
export function overflowsLine(template: Template, values: readonly string[]): boolean {
  const lines = fillIn(template, values).split("\n");
  return lines.some((line) => utf8Length(line) > LONGEST_LINE_BYTES);
}
