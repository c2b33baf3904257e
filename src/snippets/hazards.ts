/** A hazard says why a quoted value might not stay text. Each is a key under `snippets.hazards` in the locales. */
export type Hazard =
  "quoted" | "openQuote" | "hereDocument" | "comment" | "prefixed" | "expansion" | "history" | "tab" | "unsure";

interface Span {
  start: number;
  end: number;
  hazard: Hazard;
}

/** An opening is a quote or bracket that is not yet closed. One with no hazard holds commands. */
interface Opening {
  start: number;
  closer: string;
  hazard?: Hazard;
}

const SEPARATOR = /[\s;&|()<>]/;
const SHEBANG = /#!\/[\w/. -]*(?=\n)/y;
const SINGLE_QUOTED = /'[^'\n]*'/y;
/** Such a string ends at the same place when a backslash escapes, as it does in fish and in $'…'. */
const SINGLE_QUOTED_EVERYWHERE = /^'(?:[^\\]|\\[^])*'$/;
const NOT_HISTORY = /![ =]|!(?=\n|$)|\$!(?=;)/y;
const ESCAPE_OR_RECALL = /\\[^]|#!\/|(![^\s=";]|^\^)/gm;
const EXPANSION = /`|\$\$?[{[]|\$\$\(|\$\(\(/y;
/** These expansions hold nothing that could hide their end. */
const PLAIN_EXPANSION = /`[\w $%+,./:=@|~*-]*`|\$\{(?:[\w #%*+,./:=?@^~-]|\$\w|\[[\w@*]+\])*\}/y;
const PLAIN_ARITHMETIC = /\$?\(\((?:[\w $%*+,/;=>-]|<(?!<)|\([\w $%*+/-]*\))*\)\)/y;
const HERE_DOCUMENT = /<<-? *(?:\\|(['"]))?(\w+)\1(?=[ \n;&|<>]|$)/y;
const DESCRIPTOR_COPY = />& *(?:\d+|-)(?=[ \n;&|)<>]|$)/y;

/**
 * Reads the part of shell syntax on which sh, bash, zsh and fish agree when it is typed at their prompt, and gives up
 * on the rest of the text at anything else.
 *
 * A prompt drops a line that has an error, and a running command can swallow one, so any line may turn out to be the
 * first. That is why no quote may stay open at the end of a line.
 */
class Scanner {
  readonly spans: Span[] = [];
  private readonly open: Opening[] = [];
  /** These words end the here-documents that start after the current line. */
  private readonly delimiters: string[] = [];
  private doubleQuotes = 0;
  private at = 0;

  constructor(
    private readonly text: string,
    private readonly hasComments = true,
  ) {
    this.take(SHEBANG);
    while (this.at < text.length) this.step();
    for (const { start, hazard } of this.open) if (hazard) this.spans.push({ start, end: Infinity, hazard });
  }

  /** Says why text after this one could not be trusted, if it could not. */
  private get leftover(): Hazard | undefined {
    const unfinished = this.open.length + this.delimiters.length > 0;
    return unfinished ? "unsure" : this.spans.find((span) => span.end === Infinity)?.hazard;
  }

  /** Reads what means the same inside and outside double quotes. */
  private step(): void {
    const char = this.text[this.at];
    const quoted = this.open.at(-1)?.closer === '"';
    if (char === "\\") return this.escape(quoted);
    if (char === "\n") return this.endLine();
    if (char === '"') return this.doubleQuote(quoted);
    if (this.take(NOT_HISTORY) || this.take(PLAIN_EXPANSION)) return;
    if (char === "!") return this.giveUp("history");
    if (this.take(PLAIN_ARITHMETIC)) return;
    if (this.sees(EXPANSION)) return this.giveUp("expansion");
    if (this.take(/\$(?=\()/y)) return this.enter(")");
    if (!quoted) return this.stepUnquoted();
    // History expansion does not know that quotes nest, and would take this one to open a string.
    if (char === "'" && this.doubleQuotes > 1) return this.giveUp("unsure");
    this.at++;
  }

  private stepUnquoted(): void {
    const char = this.text[this.at];
    const before = this.text[this.at - 1] ?? " ";
    const startsWord = SEPARATOR.test(before);
    const nested = this.open.length > 0;

    if (char === "'") return this.singleQuote();
    if (char === "#" && startsWord && this.hasComments) return this.comment();
    if (this.sees(/\(\(/y)) return this.giveUp("expansion");
    // Attached to a word it starts an array, a pattern or a zsh glob qualifier.
    if (char === "(") return this.enter(")", startsWord && before !== ")" ? undefined : "expansion");
    // Subscripts and [[ … ]] evaluate text as arithmetic. The command [ does not.
    if (char === "[" && !(startsWord && this.sees(/\[ /y))) return this.enter("]", "expansion");
    if (char === this.open.at(-1)?.closer) return this.leave();
    // The patterns of a case end in a parenthesis that closes nothing.
    if (nested && (char === ")" || (startsWord && this.sees(/case\s/y)))) return this.giveUp("unsure");
    if (this.take(/<<<(?!<)/y) || this.take(DESCRIPTOR_COPY)) return;
    if (this.sees(/<</y)) return this.announceHereDocument();
    // Bash expands the word after it twice.
    if (this.sees(/>&/y)) return this.giveUp("unsure");
    this.at++;
  }

  private escape(quoted: boolean): void {
    if (this.sees(/\\\n/y)) {
      if (this.doubleQuotes > 0) return this.giveUp("openQuote");
      // Without the space, the two lines could join into an operator.
      if (this.text[this.at - 1] !== " ") return this.giveUp("unsure");
    }
    // In fish, \c takes a third character.
    if (this.sees(/\\$/y) || (!quoted && this.sees(/\\c\W/y))) return this.giveUp("unsure");
    this.at += 2;
  }

  private doubleQuote(closes: boolean): void {
    this.doubleQuotes += closes ? -1 : 1;
    if (closes) this.leave();
    else this.enter('"', "quoted");
  }

  private singleQuote(): void {
    const start = this.at;
    const string = this.take(SINGLE_QUOTED)?.[0];
    if (!string) return this.giveUp("openQuote");
    if (this.doubleQuotes === 0) this.mark(start, "quoted");
    if (!SINGLE_QUOTED_EVERYWHERE.test(string) || (this.doubleQuotes > 0 && /["!]/.test(string))) this.giveUp("unsure");
  }

  /** A zsh prompt has no comments by default, so the words have to be harmless as code too. */
  private comment(): void {
    const { leftover } = new Scanner(this.takeLine("comment"), false);
    if (leftover || this.open.length > 0) this.giveUp(leftover ?? "unsure");
  }

  private announceHereDocument(): void {
    const delimiter = this.take(HERE_DOCUMENT)?.[2];
    if (delimiter && this.open.length === 0) this.delimiters.push(delimiter);
    else this.giveUp("hereDocument");
  }

  private endLine(): void {
    if (this.doubleQuotes > 0) return this.giveUp("openQuote");
    if (this.delimiters.length > 0 && this.open.length > 0) return this.giveUp("hereDocument");
    this.at++;

    let leftover: Hazard | undefined;
    for (const delimiter of this.delimiters.splice(0)) {
      for (let line; line !== delimiter && this.at < this.text.length; this.at++) {
        line = this.takeLine("hereDocument");
        leftover ??= new Scanner(line).leftover;
      }
    }
    if (leftover) this.giveUp(leftover);
  }

  private enter(closer: string, hazard?: Hazard): void {
    this.open.push({ start: this.at++, closer, hazard });
  }

  private leave(): void {
    const opening = this.open.pop();
    this.at++;
    if (opening?.hazard) this.mark(opening.start, opening.hazard);
  }

  private giveUp(hazard: Hazard): void {
    this.spans.push({ start: this.at, end: Infinity, hazard });
    this.at = this.text.length;
  }

  private mark(start: number, hazard: Hazard): void {
    this.spans.push({ start, end: this.at, hazard });
  }

  private takeLine(hazard: Hazard): string {
    const start = this.at;
    this.take(/[^\n]*/y);
    this.mark(start, hazard);
    return this.text.slice(start, this.at);
  }

  private sees(sticky: RegExp): RegExpExecArray | null {
    sticky.lastIndex = this.at;
    return sticky.exec(this.text);
  }

  private take(sticky: RegExp): RegExpExecArray | null {
    const match = this.sees(sticky);
    this.at += match?.[0].length ?? 0;
    return match;
  }
}

/** Tells whether history expansion could bring back a line, values and all, and cut it or put it between other quotes. */
function recallsHistory(command: string, spans: readonly Span[]): boolean {
  const singleQuoted = spans.filter(({ start, hazard }) => hazard === "quoted" && command[start] === "'");
  return [...command.matchAll(ESCAPE_OR_RECALL)].some((match) => match[1] && !spanAt(singleQuoted, match.index));
}

function spanAt(spans: readonly Span[], index: number): Span | undefined {
  return spans.find(({ start, end }) => start <= index && index < end);
}

/** Returns a function that says why a quoted word could not safely start at an index of `command`, if it could not. */
export function scanHazards(command: string): (index: number) => Hazard | undefined {
  const { spans } = new Scanner(command);
  if (recallsHistory(command, spans)) spans.push({ start: 0, end: Infinity, hazard: "history" });
  // Without bracketed paste a tab starts completion, which can close a quote or swallow the keys after it.
  if (command.includes("\t")) spans.push({ start: command.indexOf("\t"), end: Infinity, hazard: "tab" });
  return (index) => (/[\\$~]/.test(command.charAt(index - 1)) ? "prefixed" : spanAt(spans, index)?.hazard);
}
