import type { Reason } from "../plan";
import type { Line } from "./lines";
import { PatternList } from "./patterns";

export interface Condition {
  /** `name` is what a `Host` line tests. The others are criteria of `Match`. */
  subject: "name" | "host" | "originalhost" | "user" | "final";
  negated: boolean;
  patterns: PatternList;
}

interface Conditions {
  conditions: Condition[];
  /** This says why a part of the line cannot be tested. The block may or may not apply where `conditions` hold. */
  untestable?: Reason;
}

/** Reads what a `Host` or `Match` line asks of a host. */
export function readConditions({ keyword, words, text }: Line): Conditions {
  const malformed = words.length === 0 || words.includes("");
  let untestable: Reason | undefined = malformed ? "badValue" : undefined;
  if (keyword === "host") {
    const names = malformed ? (text.match(/[^\s="']+/g) ?? []).slice(1) : words;
    return { conditions: [{ subject: "name", negated: false, patterns: new PatternList(names) }], untestable };
  }

  const conditions: Condition[] = [];
  const rest = words
    .flatMap((word) =>
      word
        .replace(/^(!?\w*)=/, "$1\n")
        .split("\n")
        .filter(Boolean),
    )
    .reverse();
  for (let word; (word = rest.pop()?.toLowerCase());) {
    const negated = word.startsWith("!");
    const subject = negated ? word.slice(1) : word;
    if (subject === "all") {
      conditions.push({ subject: "name", negated, patterns: new PatternList(["*"]) });
    } else if (subject === "final" || subject === "canonical") {
      conditions.push({ subject: "final", negated, patterns: new PatternList([]) });
    } else if (subject === "host" || subject === "originalhost" || subject === "user") {
      const list = subject === "user" ? rest.pop() : rest.pop()?.toLowerCase();
      if (list) conditions.push({ subject, negated, patterns: new PatternList(list.split(",")) });
      else untestable ??= "badValue";
    } else {
      untestable ??= subject === "exec" ? "command" : "condition";
      rest.pop();
    }
  }
  return { conditions, untestable: untestable ?? (conditions.length > 0 ? undefined : "badValue") };
}
