import { matchesPatternList } from "~/utils/wildcard";
import type { Budget } from "./budget";

export const WILDCARD = /[*?]/;

/** A name matches a list when one of its patterns fits, and none that starts with `!` does. */
export class PatternList {
  /** These are the names that the list spells out. */
  readonly names: Set<string>;
  /** These patterns have a wildcard, or are negated. */
  private readonly others: string[];

  constructor(patterns: string[]) {
    const isName = (pattern: string): boolean => !pattern.startsWith("!") && !WILDCARD.test(pattern);
    this.names = new Set(patterns.filter(isName));
    this.others = patterns.filter((pattern) => !isName(pattern));
  }

  get matchesOnlyItsNames(): boolean {
    return this.others.every((pattern) => pattern.startsWith("!"));
  }

  matches(name: string, budget: Budget): boolean {
    for (const pattern of this.others) budget.spendOnMatch(pattern, name);
    return matchesPatternList(this.names.has(name) ? ["*", ...this.others] : this.others, name);
  }
}
