import type { HostProgress } from "~/connections/fleet-run";
import { ConnectionFailure } from "~/connections/failure";
import { hasCode } from "~/errors/app-error";
import type { Sample } from "~/status/sample";
import type { Host } from "~/store/hosts";
import { findProblems, fullestDisk, type Problem } from "./problems";

/** Rows are sorted by these ranks. A host that is still connecting keeps the place that it will have if it is healthy. */
const RANKS = { critical: 0, unreachable: 1, high: 2, needsAnswer: 3, unknown: 4, connecting: 5, healthy: 5 };

export type Condition = keyof typeof RANKS;

/** This is all that the overview knows of one host. */
export interface Observation {
  host: Host;
  progress: HostProgress<never>;
  /** The latest sample is kept after the host has gone. */
  sample?: Sample;
  /** This is true once a host that gave figures has stopped giving them. */
  isSilent: boolean;
}

export interface OverviewRow extends Observation {
  condition: Condition;
  problems: readonly Problem[];
}

const FILTER_CONDITIONS = {
  trouble: ["critical", "high"],
  unreachable: ["unreachable"],
  needsAnswer: ["needsAnswer"],
  healthy: ["healthy"],
  noFigures: ["unknown", "connecting"],
} satisfies Record<string, Condition[]>;

export type Filter = "all" | keyof typeof FILTER_CONDITIONS;

export const FILTERS = ["all", ...Object.keys(FILTER_CONDITIONS)] as Filter[];

export function rowOf(observation: Observation): OverviewRow {
  const problems = observation.sample ? findProblems(observation.sample) : [];
  return { ...observation, problems, condition: conditionOf(observation, problems) };
}

function conditionOf({ progress, sample, isSilent }: Observation, [worst]: readonly Problem[]): Condition {
  if (progress.state === "needsAnswer") return "needsAnswer";
  if (progress.state === "failed") {
    if (hasCode(progress.error, "cancelled", "closed")) return "needsAnswer";
    const isDown = progress.error instanceof ConnectionFailure || hasCode(progress.error, "stalled");
    return progress.wasStarted && !isDown && !sample ? "unknown" : "unreachable";
  }
  if (!sample) return "connecting";
  if (isSilent) return "unreachable";
  if (worst) return worst.level === "critical" ? "critical" : "high";
  return (sample.cpu ?? sample.memory ?? sample.load ?? fullestDisk(sample)) === undefined ? "unknown" : "healthy";
}

/** Tells whether the host signed in, but its account runs no commands. Trying again would not help. */
export function hasNoShell({ condition, progress }: OverviewRow): boolean {
  return condition === "unknown" && "error" in progress && hasCode(progress.error, "shellRefused");
}

/** Rows in the same condition keep their order, so that a row moves only when its condition changes. */
export function sortRows(rows: readonly OverviewRow[]): OverviewRow[] {
  return [...rows].sort((one, other) => RANKS[one.condition] - RANKS[other.condition]);
}

export function filterRows(rows: readonly OverviewRow[], filter: Filter): readonly OverviewRow[] {
  if (filter === "all") return rows;
  const conditions: readonly Condition[] = FILTER_CONDITIONS[filter];
  return rows.filter(({ condition }) => conditions.includes(condition));
}
