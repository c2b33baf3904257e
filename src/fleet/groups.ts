import { groupBy } from "~/utils/group-by";
import type { Output } from "./output";
import { hasSucceeded, type HostResult, isPending, NO_OUTPUT, type Outcome } from "./result";

/** The hosts of a group have the same outcome and the same output. */
export interface ResultGroup {
  /** This is the id of its first host or, for hosts that are under way and have printed nothing, their stage. */
  id: string;
  outcome: Outcome;
  output: Output;
  results: readonly HostResult[];
  /** This is the most usual group, for one that ran to its end and differs from it. */
  differsFrom?: ResultGroup;
}

/** Groups are ranked by only this many last lines, since that is done anew as output arrives. */
const RANKED_LINES = 100;

/** The most usual result has a place of its own, after all else that has ended. */
const ORDER: readonly (Outcome["is"] | "usual")[] = [
  "needsAnswer",
  "needsPassword",
  "unknown",
  "exited",
  "notRun",
  "stopped",
  "stalled",
  "running",
  "usual",
  "connecting",
  "queued",
  "skipped",
];

/** Folds equal results together, and puts the odd ones first. */
export function groupResults(results: readonly HostResult[]): ResultGroup[] {
  const groups = [...groupBy(results, ({ outcome }) => JSON.stringify(outcome)).values()]
    .flatMap((alike) => [...groupBy(alike, outputKeyOf).values()])
    .map((same): ResultGroup => {
      const { host, outcome, output } = same[0]!;
      const id = isPending(outcome) && output.digest === NO_OUTPUT.digest ? outcome.is : host.id;
      return { id, outcome, output, results: same };
    });

  const exited = groups.filter(({ outcome }) => outcome.is === "exited");
  const oddness = measureOddness(exited);
  const oddFirst = (a: ResultGroup, b: ResultGroup): number =>
    a.results.length - b.results.length || failedFirst(a, b) || (oddness.get(b) ?? 0) - (oddness.get(a) ?? 0);
  const [usual, ...odd] = exited.sort((a, b) => oddFirst(b, a));
  for (const group of odd) group.differsFrom = usual;

  const placeOf = (group: ResultGroup): number => ORDER.indexOf(group === usual ? "usual" : group.outcome.is);
  return groups.sort((a, b) => placeOf(a) - placeOf(b) || failedFirst(a, b) || oddFirst(a, b));
}

function failedFirst(a: ResultGroup, b: ResultGroup): number {
  return Number(hasSucceeded(a.outcome)) - Number(hasSucceeded(b.outcome));
}

const keys = new WeakMap<Output, string>();

/** Output that is still arriving is compared by its digest, so that only what is on screen has to be decoded. */
function outputKeyOf({ outcome, output }: HostResult): string {
  if (isPending(outcome)) return output.digest;
  if (!keys.has(output)) keys.set(output, [output.cut ? output.digest : "", ...output.lines].join("\n"));
  return keys.get(output)!;
}

/** Counts for each group the lines that it has and most hosts lack, and those that it lacks and most hosts have. */
function measureOddness(groups: readonly ResultGroup[]): Map<ResultGroup, number> {
  const half = groups.reduce((sum, { results }) => sum + results.length, 0) / 2;
  const distinct = groups.map((group) => ({ group, lines: [...new Set(group.output.lines.slice(-RANKED_LINES))] }));
  const hostsWith = new Map<string, number>();
  for (const { group, lines } of distinct) {
    for (const line of lines) hostsWith.set(line, (hostsWith.get(line) ?? 0) + group.results.length);
  }
  const commonCount = [...hostsWith.values()].filter((count) => count > half).length;
  return new Map(
    distinct.map(({ group, lines }) => {
      const shared = lines.filter((line) => hostsWith.get(line)! > half).length;
      return [group, lines.length - shared + (commonCount - shared)];
    }),
  );
}
