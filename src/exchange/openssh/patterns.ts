import type { Budget } from "./budget";

export const WILDCARD = /[*?]/;

/** Patterns with `*` and `?`. A name matches when one of them fits it, and none that starts with `!` does. */
export class PatternList {
  readonly positive: string[];
  private readonly literals: Set<string>;
  private readonly wild: string[];

  constructor(patterns: string[]) {
    this.positive = patterns.filter((pattern) => !pattern.startsWith("!"));
    this.literals = new Set(patterns);
    this.wild = patterns.filter((pattern) => WILDCARD.test(pattern));
  }

  matches(name: string, budget: Budget): boolean {
    if (this.literals.has(`!${name}`)) return false;
    let found = this.literals.has(name);
    budget.spend(this.wild.length);
    for (const pattern of this.wild) {
      if (!pattern.startsWith("!")) found ||= fits(pattern, name, budget);
      else if (fits(pattern.slice(1), name, budget)) return false;
    }
    return found;
  }
}

/** Only the latest `*` is ever retried. A regular expression would retry them all, in exponential time. */
function fits(pattern: string, name: string, budget: Budget): boolean {
  let afterStar = -1;
  let retryAt = 0;
  for (let inPattern = 0, inName = 0; inName < name.length || inPattern < pattern.length; budget.spend(1)) {
    const wanted = pattern[inPattern];
    if (wanted === "*") {
      afterStar = ++inPattern;
      if (afterStar === pattern.length) return true;
      retryAt = inName;
    } else if (inName < name.length && (wanted === "?" || wanted === name[inName])) {
      inPattern++;
      inName++;
    } else if (afterStar >= 0 && retryAt < name.length) {
      inPattern = afterStar;
      inName = ++retryAt;
    } else {
      return false;
    }
  }
  return true;
}
