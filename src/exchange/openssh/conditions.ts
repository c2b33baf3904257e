import type { Reason } from "../plan";
import type { Line } from "./lines";
import { PatternList } from "./patterns";

export interface Condition {
  /** `name` is what a `Host` line tests. The others are criteria of `Match`. */
  subject: "name" | "host" | "originalhost" | "user" | "final";
  negated: boolean;
  patterns: PatternList;
}

/** What a `Host` or `Match` line asks, or why its block is left out. */
export function readConditions({ keyword, words }: Line): Condition[] | Reason {
  if (words.length === 0 || words.includes("")) return "badValue";
  if (keyword === "host") return [{ subject: "name", negated: false, patterns: new PatternList(words) }];

  const conditions: Condition[] = [];
  const rest = words.flatMap((word) => word.split("=").filter(Boolean)).reverse();
  for (let word; (word = rest.pop()?.toLowerCase());) {
    const negated = word.startsWith("!");
    const subject = negated ? word.slice(1) : word;
    if (subject === "all") {
      conditions.push({ subject: "name", negated, patterns: new PatternList(["*"]) });
    } else if (subject === "final" || subject === "canonical") {
      conditions.push({ subject: "final", negated, patterns: new PatternList([]) });
    } else if (subject === "host" || subject === "originalhost" || subject === "user") {
      const list = subject === "user" ? rest.pop() : rest.pop()?.toLowerCase();
      if (!list) return "badValue";
      conditions.push({ subject, negated, patterns: new PatternList(list.split(",")) });
    } else {
      return subject === "exec" ? "command" : "condition";
    }
  }
  return conditions.length > 0 ? conditions : "badValue";
}
